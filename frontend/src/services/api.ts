export interface ApiService {
  /** The backend's origin without a trailing slash; null in a development build that has none. */
  baseUrl: string | null;
  /** A `fetch` whose response body can be read as a stream. */
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  /** Returns the digest in lower-case hex. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}
