import { THUMBNAIL_SIZE } from '../../geometry/assets';
import { getBoundsCenter, getLongestSide } from '../../geometry/bounds';
import { type AreaFeature, createRegion, runMapshaper, transformFeature } from './features';
import type { UnitProperties } from './matchDistricts';

const SIMPLIFY_COMMANDS = '-simplify dp planar interval=1.2 no-repair keep-shapes';

function fitToThumbnail(feature: AreaFeature<UnitProperties>): AreaFeature<UnitProperties> {
  const { bounds } = createRegion(feature);
  const center = getBoundsCenter(bounds);
  const scale = THUMBNAIL_SIZE / getLongestSide(bounds);
  return transformFeature(feature, ({ x, y }) => ({
    x: (x - center.x) * scale + THUMBNAIL_SIZE / 2,
    y: (y - center.y) * scale + THUMBNAIL_SIZE / 2,
  }));
}

export async function buildThumbnails(features: AreaFeature<UnitProperties>[]): Promise<Record<string, string>> {
  const thumbnails: Record<string, string> = {};
  for (const feature of await runMapshaper<UnitProperties>(features.map(fitToThumbnail), SIMPLIFY_COMMANDS)) {
    thumbnails[feature.properties.id] = createRegion(feature).path;
  }
  return thumbnails;
}
