import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId, useRef, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import type { TransferProgress } from '@/services/fileCache';
import { useServices } from '@/services/services';

import type { PdfSource } from './pdfSource';
import { type PdfResolution, resolvePdf } from './resolvePdf';
import { usePdfCache } from './usePdfCache';

interface PdfFile {
  query: UseQueryResult<PdfResolution>;
  /** Null unless a download is running. */
  progress: TransferProgress | null;
  cancelDownload: () => void;
}

/** Finds or downloads the PDF. Leaving the screen cancels the download; reconnecting starts it. */
export function usePdfFile(source: PdfSource): PdfFile {
  const { network } = useServices();
  const pdfCache = usePdfCache();
  const activeController = useRef<AbortController>(null);
  const [progress, setProgress] = useState<TransferProgress | null>(null);

  // A result is not shared between screens, because the file can be evicted in between.
  const query = useQuery({
    queryKey: ['pdfFile', useId(), source.cacheKey, source.currentSha256],
    gcTime: 0,
    queryFn({ signal }) {
      const controller = new AbortController();
      activeController.current = controller;
      signal.addEventListener('abort', () => controller.abort());
      setProgress(null);
      const options = { isOnline: network.isOnline(), signal: controller.signal, onProgress: setProgress };
      return resolvePdf(pdfCache, source, options);
    },
  });

  const { data, refetch } = query;
  const hasReconnected = useIsOnline() && data?.status === 'unavailable' && data.reason === 'offline';
  useEffect(() => {
    if (hasReconnected) void refetch();
  }, [hasReconnected, refetch]);

  return {
    query,
    progress: query.isFetching ? progress : null,
    cancelDownload: () => activeController.current?.abort(),
  };
}
