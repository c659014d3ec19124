import type { BaseMapService } from '@/services/baseMap';

/** An Android phone without a Google key, which always uses the SVG renderer. */
export function createFakeBaseMap(): BaseMapService {
  return { components: null };
}
