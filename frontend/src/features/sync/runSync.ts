import type { Database } from '@salname/dataset/sqlite/database';
import { readDatasetState } from '@salname/dataset/sqlite/rowReader';
import { type DatasetState, isSameState } from '@salname/dataset/sync/protocol';
import type { QueryClient } from '@tanstack/react-query';

import { listUnitsByIds } from '@/database/units';
import { invalidateDatasetQueries } from '@/database/useDatasetQuery';
import type { ApiService } from '@/services/api';
import { removeFavourite, useFavourites } from '@/state/favourites';
import { useSettings } from '@/state/settings';

import { syncDataset, type SyncResult } from './syncDataset';
import { useLastSync, useSyncProgress } from './syncStores';

/** Only the published data proves that a unit is gone: a restored bundle may predate the unit. */
async function removeOrphanFavourites(database: Database, publishedState: DatasetState): Promise<void> {
  const unitIds = useFavourites.getState().favourites.map(({ unitId }) => unitId);
  const units = await listUnitsByIds(database, unitIds);
  if (!isSameState(await readDatasetState(database), publishedState)) return;
  for (const unitId of unitIds) {
    if (!units.some(({ id }) => id === unitId)) removeFavourite(unitId);
  }
}

/** Syncs the dataset, then updates the favourites, the open screens and `lastSyncAt`. */
export async function runSync(api: ApiService, database: Database, queryClient: QueryClient): Promise<SyncResult> {
  const result = await syncDataset(api, database, { onProgress: (progress) => useSyncProgress.setState({ progress }) });
  if (result.outcome === 'updated') await invalidateDatasetQueries(queryClient);
  if (result.outcome !== 'ahead') await removeOrphanFavourites(database, result);
  useLastSync.setState({ contentHash: result.contentHash });
  useSettings.setState({ lastSyncAt: Date.now() });
  return result;
}
