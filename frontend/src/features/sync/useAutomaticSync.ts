import type { Database } from '@salname/dataset/sqlite/database';
import { readDatasetState } from '@salname/dataset/sqlite/rowReader';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDatabase } from '@/database/useDatasetQuery';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/services';
import { useSettings } from '@/state/settings';

import { isSyncDue } from './isSyncDue';
import { useLastSync } from './syncStores';
import { useSyncNow } from './useSyncNow';

async function needsSync(database: Database): Promise<boolean> {
  if (isSyncDue(useSettings.getState().lastSyncAt, Date.now())) return true;
  if (!useLastSync.persist.hasHydrated()) await useLastSync.persist.rehydrate();
  const { contentHash } = await readDatasetState(database);
  return contentHash !== useLastSync.getState().contentHash;
}

/** Syncs when it is due: on launch, on returning to the foreground and on regaining a connection. */
export function useAutomaticSync(): void {
  const database = useDatabase();
  const syncNow = useSyncNow();
  const hasApiUrl = useServices().api.baseUrl !== null;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!hasApiUrl || !isOnline) return;
    async function syncIfNeeded(): Promise<void> {
      // A database that cannot be read fails the sync too, which reports it in Settings.
      if (await needsSync(database).catch(() => true)) await syncNow();
    }
    void syncIfNeeded();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void syncIfNeeded();
    });
    return () => subscription.remove();
  }, [database, hasApiUrl, isOnline, syncNow]);
}
