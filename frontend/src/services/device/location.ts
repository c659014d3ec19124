import type { LocationService } from '../location';

export const deviceLocation: LocationService = {};
