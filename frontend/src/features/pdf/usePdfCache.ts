import type { DatabaseStorage } from '@/services/databaseStorage';
import { useServices } from '@/services/services';

import { createPdfDatabase, PdfCache } from './pdfCache';

const cachesByStorage = new WeakMap<DatabaseStorage, PdfCache>();

export function usePdfCache(): PdfCache {
  const { databaseStorage, fileCache } = useServices();
  const cache = cachesByStorage.get(databaseStorage) ?? new PdfCache(createPdfDatabase(databaseStorage), fileCache);
  cachesByStorage.set(databaseStorage, cache);
  return cache;
}
