import type { GeometryAssetName, GeometryAssets, GeometryLoader } from '@salname/dataset/geometry/assets';
import { createGeometryLoader } from '@salname/dataset/geometry/loader';
import { loadUnitGeometry, type UnitGeometry } from '@salname/dataset/geometry/unitGeometry';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type AssetService, useServices } from '@/services/services';

const loaders = new WeakMap<AssetService, GeometryLoader>();

function getLoader(assets: AssetService): GeometryLoader {
  if (!loaders.has(assets)) loaders.set(assets, createGeometryLoader(assets.readText));
  return loaders.get(assets)!;
}

export function useGeometryLoader(): GeometryLoader {
  return getLoader(useServices().assets);
}

export function useGeometry<Name extends GeometryAssetName>(name: Name): UseQueryResult<GeometryAssets[Name]> {
  const loadGeometry = useGeometryLoader();
  return useQuery({ queryKey: ['geometry', name], queryFn: () => loadGeometry(name) });
}

/** The data is null for a unit that a sync added after the app's geometry was built. */
export function useUnitGeometry(unitId: string): UseQueryResult<UnitGeometry | null> {
  const loadGeometry = useGeometryLoader();
  return useQuery({ queryKey: ['geometry', 'unit', unitId], queryFn: () => loadUnitGeometry(unitId, loadGeometry) });
}
