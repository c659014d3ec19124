import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useDatasetQuery } from '@/database/useDatasetQuery';
import { setViewedSnapshot, useFavourites } from '@/state/favourites';

import { listUnitStatuses, type UnitStatus } from './unitStatus';

export function useFavouriteStatuses(): UseQueryResult<UnitStatus[]> {
  const unitIds = useFavourites(({ favourites }) => favourites).map(({ unitId }) => unitId);
  return useDatasetQuery(['unitStatuses', unitIds], (database) => listUnitStatuses(database, unitIds), {
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Gives a new favourite its first snapshot, wherever it was starred. */
export function useInitialSnapshots(): void {
  const favourites = useFavourites((state) => state.favourites);
  const { data: statuses, isPlaceholderData } = useFavouriteStatuses();
  useEffect(() => {
    if (isPlaceholderData) return;
    for (const { unitId, viewedSnapshot } of favourites) {
      const status = statuses?.find(({ unit }) => unit.id === unitId);
      if (status && !viewedSnapshot) setViewedSnapshot(unitId, status.snapshot);
    }
  }, [favourites, statuses, isPlaceholderData]);
}

/** While a favourite's page is open, what it shows counts as seen. */
export function useMarkUnitViewed(unitId: string): void {
  const isFocused = useIsFocused();
  const snapshot = useFavouriteStatuses().data?.find(({ unit }) => unit.id === unitId)?.snapshot;
  useEffect(() => {
    if (isFocused && snapshot) setViewedSnapshot(unitId, snapshot);
  }, [isFocused, unitId, snapshot]);
}
