import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDatabase } from '@/database/useDatasetQuery';
import { useServices } from '@/services/services';

import { runSync } from './runSync';
import type { SyncResult } from './syncDataset';

/** The state of the latest sync since launch. As a query, it is shared and never runs twice at once. */
export function useSyncQuery(): UseQueryResult<SyncResult> {
  const { api } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useQuery({ queryKey: ['sync'], queryFn: () => runSync(api, database, queryClient), enabled: false });
}

/** Returns a function that syncs now, or joins the running sync. It never rejects. */
export function useSyncNow(): () => Promise<void> {
  const { refetch } = useSyncQuery();
  return useCallback(async () => {
    await refetch({ cancelRefetch: false });
  }, [refetch]);
}
