import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { getPersistOptions } from '@/state/persistence';

import type { SyncProgress } from './syncDataset';

/** Meaningful only while a sync runs. */
export const useSyncProgress = create<{ progress: SyncProgress }>()(() => ({ progress: { phase: 'checking' } }));

interface LastSync {
  /** What the last sync left in the database. It differs after the bundle has replaced the database. */
  contentHash: string | null;
}

export const useLastSync = create<LastSync>()(
  persist((): LastSync => ({ contentHash: null }), getPersistOptions('lastSync')),
);
