import type { GeometryLoader, ProvinceAsset, Shape } from './assets';

/** A unit's shape, with its province and that province's districts. For a province, `shape` is `province`. */
export interface UnitGeometry extends ProvinceAsset {
  shape: Shape;
}

/** Returns null when the assets have no shape for `unitId`. */
export async function loadUnitGeometry(unitId: string, loadGeometry: GeometryLoader): Promise<UnitGeometry | null> {
  const provinceId = (await loadGeometry('summaries'))[unitId]?.provinceId;
  if (!provinceId) return null;
  const { province, districts } = await loadGeometry(`province-${provinceId}`);
  const shape = [province, ...districts].find(({ id }) => id === unitId);
  return shape ? { shape, province, districts } : null;
}
