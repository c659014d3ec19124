import type { LegalDocument } from '@salname/dataset/records/documents';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/services';

import { downloadText, hasPublishedText } from '../store/downloadTexts';
import type { StoredText } from '../store/types';
import { invalidateTextQueries, useStoredText, useTextDatabase } from '../textQueries';

export type MissingText =
  { status: 'unpublished' | 'notDownloaded' | 'downloading' } | { status: 'failed'; error: Error; retry: () => void };

export type DocumentText = { status: 'loading' } | { status: 'stored'; text: StoredText } | MissingText;

/** Downloads a text that is missing or has changed. A stored version stays readable until the new one replaces it. */
export function useDocumentText(document: LegalDocument): DocumentText {
  const { api } = useServices();
  const textDatabase = useTextDatabase();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const stored = useStoredText(document.id);
  const needsDownload = hasPublishedText(document) && stored.isSuccess && stored.data?.sha256 !== document.textSha256;
  const download = useQuery({
    queryKey: ['textDownload', document.id, document.textSha256],
    queryFn:
      needsDownload && isOnline
        ? async () => {
            await downloadText({ api, textDatabase }, document);
            await invalidateTextQueries(queryClient);
            return null;
          }
        : skipToken,
    // Runs again after the text is removed in Settings or the network returns.
    staleTime: 0,
    gcTime: 0,
  });

  if (stored.isPending) return { status: 'loading' };
  if (stored.isError) return { status: 'failed', error: stored.error, retry: () => void stored.refetch() };
  if (stored.data) return { status: 'stored', text: stored.data };
  if (!needsDownload) return { status: 'unpublished' };
  if (!isOnline) return { status: 'notDownloaded' };
  if (download.isError && !download.isFetching) {
    return { status: 'failed', error: download.error, retry: () => void download.refetch() };
  }
  return { status: 'downloading' };
}
