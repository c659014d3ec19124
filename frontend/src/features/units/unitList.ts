import type { UnitType } from '@salname/dataset/records/units';
import { normalizeSearchText } from '@salname/dataset/text/normalize';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { Unit } from '@/database/units';
import { type AreaFilter, isInArea, WHOLE_COUNTRY } from '@/lib/areaFilter';
import type { Formatter } from '@/lib/formatter';
import { filterByText } from '@/lib/textFilter';
import { type Figure, sortByFigure } from '@/lib/unitFigures';

export type UnitSort = 'name' | 'plate' | Figure;

export interface UnitListFilters {
  query: string;
  area: AreaFilter;
  sort: UnitSort;
}

const INITIAL_FILTERS: UnitListFilters = { query: '', area: WHOLE_COUNTRY, sort: 'name' };

export const unitListStores: Record<UnitType, UseBoundStore<StoreApi<UnitListFilters>>> = {
  province: create(() => INITIAL_FILTERS),
  district: create(() => INITIAL_FILTERS),
};

export function isFigure(sort: UnitSort): sort is Figure {
  return sort !== 'name' && sort !== 'plate';
}

/** Filters and sorts `units`, which arrive in alphabetical order. */
export function arrangeUnits(units: Unit[], { query, area, sort }: UnitListFilters, formatter: Formatter): Unit[] {
  const centralName = normalizeSearchText(formatter.formatUnitName({ name: 'Merkez' }));
  const matches = filterByText(
    units.filter((unit) => isInArea(unit, area)),
    query,
    (unit) =>
      unit.type === 'province'
        ? `${unit.filterText} ${unit.id}`
        : `${unit.filterText} ${unit.isCentral ? centralName : ''}`,
  );
  if (sort === 'plate') return matches.sort((first, second) => Number(first.id) - Number(second.id));
  return isFigure(sort) ? sortByFigure(matches, sort) : matches;
}
