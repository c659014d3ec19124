import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDatabase } from '@/database/useDatasetQuery';

import { findTextMatches, type TextMatch } from './textMatches';
import { STORED_TEXTS_KEY, useTextDatabase } from './textQueries';

/** Searches the bodies that are stored on the device. The result is empty for a query that is too short. */
export function useTextMatches(query: string): UseQueryResult<TextMatch[]> {
  const dataset = useDatabase();
  const textDatabase = useTextDatabase();
  return useQuery({
    queryKey: [STORED_TEXTS_KEY, 'matches', query],
    queryFn: () => findTextMatches(dataset, textDatabase, query),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
