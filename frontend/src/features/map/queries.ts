import type { BackdropAsset, CountryAsset, ProvinceAsset } from '@salname/dataset/geometry/assets';
import type { Coordinates } from '@salname/dataset/geometry/projection';
import { loadUnitGeometry, type UnitGeometry } from '@salname/dataset/geometry/unitGeometry';
import type { UnitType } from '@salname/dataset/records/units';
import type { SqlExecutor } from '@salname/dataset/sqlite/database';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getUnitOffice, type UnitOffice } from '@/database/postings';
import { getUnit, listUnits, type Unit } from '@/database/units';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { useGeometryLoader } from '@/hooks/useGeometry';

export interface Atlas {
  country: CountryAsset;
  backdrop: BackdropAsset;
  provinces: Unit[];
}

export interface UnitCardData {
  unit: Unit;
  office: UnitOffice;
  seat: Coordinates;
}

/** Everything that the first picture needs. */
export function useAtlas(): UseQueryResult<Atlas> {
  const loadGeometry = useGeometryLoader();
  return useDatasetQuery(['map', 'atlas'], async (database) => {
    const [country, backdrop, provinces] = await Promise.all([
      loadGeometry('country'),
      loadGeometry('backdrop'),
      listUnits(database, 'province'),
    ]);
    return { country, backdrop, provinces };
  });
}

export function useUnits(type: UnitType, isEnabled = true): Unit[] | undefined {
  return useDatasetQuery(['map', 'units', type], (database) => listUnits(database, type), { enabled: isEnabled }).data;
}

// While the next result loads, these keep the previous one, so that the map and the card never blink.

export function useProvinceAssets(provinceIds: string[]): UseQueryResult<ProvinceAsset[]> {
  const loadGeometry = useGeometryLoader();
  return useQuery({
    queryKey: ['geometry', 'provinces', provinceIds],
    queryFn: () => Promise.all(provinceIds.map((id) => loadGeometry(`province-${id}`))),
    placeholderData: keepPreviousData,
  });
}

export function useSelectionGeometry(unitId: string | null): UseQueryResult<UnitGeometry | null> {
  const loadGeometry = useGeometryLoader();
  return useQuery({
    queryKey: ['geometry', 'selection', unitId],
    queryFn: () => (unitId === null ? null : loadUnitGeometry(unitId, loadGeometry)),
    placeholderData: keepPreviousData,
  });
}

async function getUnitCardData(database: SqlExecutor, unitId: string): Promise<UnitCardData | null> {
  const unit = await getUnit(database, unitId);
  if (!unit) return null;
  const [seat] = await database.query<Coordinates>(
    'SELECT seatLatitude AS latitude, seatLongitude AS longitude FROM units WHERE id = ?',
    [unitId],
  );
  return { unit, seat: seat!, office: await getUnitOffice(database, unit) };
}

export function useUnitCardData(unitId: string): UseQueryResult<UnitCardData | null> {
  return useDatasetQuery(['map', 'card', unitId], (database) => getUnitCardData(database, unitId), {
    placeholderData: keepPreviousData,
  });
}
