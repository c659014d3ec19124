import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services/services';

import { openCacheDatabase, PdfCache } from './pdfCache';

/** Returns a function that resolves to the app's one PdfCache, which opens on first use. */
export function usePdfCache(): () => Promise<PdfCache> {
  const queryClient = useQueryClient();
  const { databaseStorage, fileCache } = useServices();
  return () =>
    queryClient.ensureQueryData({
      queryKey: ['pdfCache'],
      queryFn: async () => new PdfCache(await openCacheDatabase(databaseStorage), fileCache),
      gcTime: Infinity,
    });
}
