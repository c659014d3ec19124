import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { create } from 'zustand';

import { useDatabase } from '@/database/useDatasetQuery';
import { useServices } from '@/services/services';

import { type DownloadScope, downloadTexts, listPendingDocuments, removeOrphanedTexts } from './store/downloadTexts';
import { invalidateTextQueries, useTextDatabase } from './textQueries';

interface BulkDownloadState {
  /** Non-null while a download runs. */
  controller: AbortController | null;
  completedCount: number;
  totalCount: number;
  /** Why the last download stopped; null after a success or a cancellation. */
  error: unknown;
}

export const useBulkDownloadState = create<BulkDownloadState>(() => ({
  controller: null,
  completedCount: 0,
  totalCount: 0,
  error: null,
}));

/** Returns the function that starts a download, unless one is running. The download outlives the calling screen. */
export function useBulkDownload(): (scope: DownloadScope) => Promise<void> {
  const { api } = useServices();
  const dataset = useDatabase();
  const textDatabase = useTextDatabase();
  const queryClient = useQueryClient();

  return useCallback(
    async (scope) => {
      const { getState, setState } = useBulkDownloadState;
      if (getState().controller) return;
      const controller = new AbortController();
      setState({ controller, completedCount: 0, totalCount: 0, error: null });

      function recordProgress(completedCount: number): void {
        setState({ completedCount });
        void invalidateTextQueries(queryClient);
      }

      let error: unknown = null;
      try {
        await removeOrphanedTexts(dataset, textDatabase);
        const documents = await listPendingDocuments(dataset, textDatabase, scope);
        setState({ totalCount: documents.length });
        await downloadTexts({ api, textDatabase }, documents, {
          signal: controller.signal,
          onProgress: recordProgress,
        });
      } catch (failure) {
        if (!controller.signal.aborted) error = failure;
      }
      setState({ controller: null, error });
      await invalidateTextQueries(queryClient);
    },
    [api, dataset, queryClient, textDatabase],
  );
}
