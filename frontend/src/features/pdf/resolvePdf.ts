import type { TransferOptions } from '@/services/fileCache';

import { PdfDownloadError, type PdfDownloadFailureReason } from './downloadPdf';
import type { PdfCache } from './pdfCache';
import type { PdfSource } from './pdfSource';

export type PdfUnavailableReason = PdfDownloadFailureReason | 'offline' | 'noPdf';

export type PdfResolution =
  | { status: 'available'; fileName: string; isOutdated: boolean }
  | { status: 'unavailable'; reason: PdfUnavailableReason };

/** Prefers a current cached copy, then a download, then an outdated cached copy. */
export async function resolvePdf(
  cache: PdfCache,
  source: PdfSource,
  { isOnline, ...transferOptions }: TransferOptions & { isOnline: boolean },
): Promise<PdfResolution> {
  const cachedPdf = await cache.findPdf(source.cacheKey);
  if (cachedPdf && (source.currentSha256 === null || source.currentSha256 === cachedPdf.sha256)) {
    return { status: 'available', fileName: cachedPdf.fileName, isOutdated: false };
  }

  function resolveWithoutDownload(reason: PdfUnavailableReason): PdfResolution {
    return cachedPdf
      ? { status: 'available', fileName: cachedPdf.fileName, isOutdated: true }
      : { status: 'unavailable', reason };
  }
  if (source.locations.length === 0) return resolveWithoutDownload('noPdf');
  if (!isOnline) return resolveWithoutDownload('offline');
  try {
    const { fileName } = await cache.downloadPdf(source, transferOptions);
    return { status: 'available', fileName, isOutdated: false };
  } catch (error) {
    if (error instanceof PdfDownloadError) return resolveWithoutDownload(error.reason);
    throw error;
  }
}
