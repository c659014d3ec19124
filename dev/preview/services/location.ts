import type { LocationService } from '@/services/location';

export const previewLocation: LocationService = {};
