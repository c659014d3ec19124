import type { BaseMapService } from '../baseMap';

export const deviceBaseMap: BaseMapService = {};
