import type { BaseMapService } from '@/services/baseMap';

export const previewBaseMap: BaseMapService = { components: null };
