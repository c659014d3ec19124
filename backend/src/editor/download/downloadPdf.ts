import { InvalidDataError } from '@salname/dataset/node/dataDirectory';

import { checkPdfContent, checkPdfSize } from '../files/importPdfs';
import type { ThrottledFetch } from './hostThrottle';

const MAXIMUM_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

/** The host asked for fewer requests. */
export class RateLimitError extends InvalidDataError {}

function createRequestOptions(): RequestInit {
  return {
    // Followed manually, so that each hop is throttled.
    redirect: 'manual',
    headers: { 'user-agent': 'Salname document mirror', accept: 'application/pdf' },
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  };
}

async function fetchSuccessfulResponse(url: string, fetchThrottled: ThrottledFetch): Promise<Response> {
  let requestUrl = new URL(url);
  for (let redirectCount = 0; redirectCount <= MAXIMUM_REDIRECT_COUNT; redirectCount += 1) {
    const response = await fetchThrottled(requestUrl, createRequestOptions);
    if (response.ok) return response;
    await response.body?.cancel();
    if (response.status === 429)
      throw new RateLimitError([`${url}: Status 429; the host's other files are left for later`]);
    const location = response.headers.get('location');
    if (!REDIRECT_STATUSES.includes(response.status) || location === null) {
      throw new InvalidDataError([`${url}: Status ${response.status}`]);
    }
    requestUrl = new URL(location, requestUrl);
  }
  throw new InvalidDataError([`${url}: More than ${MAXIMUM_REDIRECT_COUNT} redirects`]);
}

async function readBody(url: string, response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    checkPdfSize(url, Math.max(byteCount, Number(response.headers.get('content-length'))));
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Returns a complete PDF, or throws InvalidDataError with the URL and the cause. */
export async function downloadPdf(url: string, fetchThrottled: ThrottledFetch): Promise<Buffer> {
  try {
    const content = await readBody(url, await fetchSuccessfulResponse(url, fetchThrottled));
    checkPdfContent(url, content);
    return content;
  } catch (error) {
    if (error instanceof InvalidDataError) throw error;
    const { message, cause } = error as Error;
    throw new InvalidDataError([`${url}: ${(cause instanceof Error && cause.message) || message}`]);
  }
}
