import type { UnitType } from '@salname/dataset/records/units';
import type { UseQueryResult } from '@tanstack/react-query';

import { listUnits, type Unit } from '@/database/units';
import { useDatasetQuery } from '@/database/useDatasetQuery';

export function useUnitsByType(): UseQueryResult<Record<UnitType, Unit[]>> {
  return useDatasetQuery(['unitsByType'], async (database) => ({
    province: await listUnits(database, 'province'),
    district: await listUnits(database, 'district'),
  }));
}
