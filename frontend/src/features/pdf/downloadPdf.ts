import type { FileCacheService, TransferOptions, TransferProgress } from '@/services/fileCache';

import type { PdfLocation } from './pdfSource';

/** Readers accept the `%PDF-` and `%%EOF` markers within this distance of the file's ends. */
const MARKER_SEARCH_LENGTH = 1024;

export type PdfDownloadFailureReason = 'aborted' | 'transferFailure' | 'invalidResponse' | 'tooLarge';

export class PdfDownloadError extends Error {
  constructor(
    readonly reason: PdfDownloadFailureReason,
    message: string,
  ) {
    super(message);
    this.name = 'PdfDownloadError';
  }
}

export interface PdfDownloadOptions extends TransferOptions {
  maxByteCount: number;
  /** Limit on the wait for each progress event, not on the whole download. */
  timeoutMs: number;
}

export interface VerifiedFile {
  sha256: string;
  byteCount: number;
}

async function transferFile(
  files: FileCacheService,
  { url, byteCount }: PdfLocation,
  fileName: string,
  { maxByteCount, timeoutMs, signal, onProgress }: PdfDownloadOptions,
): Promise<void> {
  const controller = new AbortController();
  let failure: PdfDownloadError | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function abortTransfer(reason: PdfDownloadFailureReason, cause: string): void {
    failure ??= new PdfDownloadError(reason, `GET ${url} ${cause}`);
    controller.abort();
  }
  function handleProgress({ receivedByteCount, totalByteCount }: TransferProgress): void {
    clearTimeout(timer);
    timer = setTimeout(() => abortTransfer('transferFailure', `received nothing for ${timeoutMs} ms`), timeoutMs);
    const expectedByteCount = byteCount ?? totalByteCount;
    if (Math.max(receivedByteCount, expectedByteCount ?? 0) > maxByteCount) {
      abortTransfer('tooLarge', `exceeds maxByteCount ${maxByteCount}`);
    } else {
      onProgress({ receivedByteCount, totalByteCount: expectedByteCount });
    }
  }
  const handleAbort = (): void => abortTransfer('aborted', 'was aborted');

  if (signal.aborted) handleAbort();
  signal.addEventListener('abort', handleAbort);
  handleProgress({ receivedByteCount: 0, totalByteCount: null });
  try {
    await files.downloadFile(url, fileName, { signal: controller.signal, onProgress: handleProgress });
  } catch (error) {
    abortTransfer('transferFailure', `failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', handleAbort);
  }
  if (failure) throw failure;
}

/** The official sites answer a wrong URL with an HTML page and status 200, and can end a body early. */
async function hasPdfMarkers(files: FileCacheService, fileName: string, byteCount: number): Promise<boolean> {
  const head = await files.readBytes(fileName, 0, MARKER_SEARCH_LENGTH);
  const tail = await files.readBytes(fileName, Math.max(0, byteCount - MARKER_SEARCH_LENGTH), MARKER_SEARCH_LENGTH);
  return String.fromCharCode(...head).includes('%PDF-') && String.fromCharCode(...tail).includes('%%EOF');
}

async function verifyFile(files: FileCacheService, location: PdfLocation, fileName: string): Promise<VerifiedFile> {
  const byteCount = (await files.listFiles()).find(({ name }) => name === fileName)?.byteCount ?? 0;
  const sha256 = await files.computeSha256(fileName);
  const isValid =
    location.sha256 === null ? await hasPdfMarkers(files, fileName, byteCount) : sha256 === location.sha256;
  if (!isValid) throw new PdfDownloadError('invalidResponse', `${location.url} did not return the complete PDF`);
  return { sha256, byteCount };
}

/** Writes the first of `locations` that yields a complete PDF to `fileName`. Throws PdfDownloadError. */
export async function downloadPdf(
  files: FileCacheService,
  locations: PdfLocation[],
  fileName: string,
  options: PdfDownloadOptions,
): Promise<VerifiedFile> {
  let lastError: unknown = new PdfDownloadError('transferFailure', `${fileName} has no locations`);
  for (const location of locations) {
    try {
      await transferFile(files, location, fileName, options);
      return await verifyFile(files, location, fileName);
    } catch (error) {
      if (error instanceof PdfDownloadError && ['aborted', 'tooLarge'].includes(error.reason)) throw error;
      lastError = error;
    }
  }
  throw lastError;
}
