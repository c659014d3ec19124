import type { ApiService } from '@/services/api';

const DEFAULT_TIMEOUT_MS = 15_000;

export type DownloadFailureReason =
  'noApiUrl' | 'network' | 'timeout' | 'httpStatus' | 'tooLarge' | 'checksumMismatch' | 'aborted';

export class DownloadError extends Error {
  constructor(
    readonly reason: DownloadFailureReason,
    message: string,
    /** Set when `reason` is `httpStatus`. */
    readonly status: number | null = null,
  ) {
    super(message);
    this.name = 'DownloadError';
  }
}

export interface DownloadOptions {
  /** Limit on the body after decompression. */
  maxByteCount: number;
  expectedSha256?: string;
  /** Limit on the wait for the headers and for each chunk, not on the whole download. */
  timeoutMs?: number;
  onProgress?: (receivedByteCount: number) => void;
  signal?: AbortSignal;
}

function joinChunks(chunks: Uint8Array[], byteCount: number): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function readBody(
  response: Response,
  maxByteCount: number,
  onChunk: (receivedByteCount: number) => void,
): Promise<Uint8Array<ArrayBuffer>> {
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  while (reader) {
    const { done, value } = await reader.read();
    if (done) break;
    byteCount += value.length;
    if (byteCount > maxByteCount) {
      throw new DownloadError('tooLarge', `The body of ${response.url} exceeds maxByteCount ${maxByteCount}`);
    }
    chunks.push(value);
    onChunk(byteCount);
  }
  return joinChunks(chunks, byteCount);
}

async function fetchBytes(api: ApiService, url: string, options: DownloadOptions): Promise<Uint8Array<ArrayBuffer>> {
  const { maxByteCount, timeoutMs = DEFAULT_TIMEOUT_MS, onProgress, signal } = options;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, timeoutMs);
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, timeoutMs);
  }
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);

  try {
    const response = await api.fetch(url, { signal: controller.signal });
    if (!response.ok) {
      throw new DownloadError('httpStatus', `GET ${url} returned status ${response.status}`, response.status);
    }
    restartTimer();
    return await readBody(response, maxByteCount, (receivedByteCount) => {
      restartTimer();
      onProgress?.(receivedByteCount);
    });
  } catch (error) {
    const hasTimedOut = controller.signal.aborted;
    abortRequest();
    if (error instanceof DownloadError) throw error;
    if (signal?.aborted) throw new DownloadError('aborted', `GET ${url} was aborted`);
    if (hasTimedOut) throw new DownloadError('timeout', `GET ${url} received nothing for ${timeoutMs} ms`);
    throw new DownloadError('network', `GET ${url} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Downloads `path` from the backend into memory. Throws DownloadError. */
export async function downloadBytes(
  api: ApiService,
  path: string,
  options: DownloadOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  if (api.baseUrl === null) throw new DownloadError('noApiUrl', `GET ${path} needs EXPO_PUBLIC_API_URL`);
  const bytes = await fetchBytes(api, api.baseUrl + path, options);
  if (options.expectedSha256 === undefined) return bytes;

  const sha256 = await api.computeSha256(bytes);
  if (sha256 !== options.expectedSha256) {
    throw new DownloadError('checksumMismatch', `${path} has SHA-256 ${sha256}, expected ${options.expectedSha256}`);
  }
  return bytes;
}
