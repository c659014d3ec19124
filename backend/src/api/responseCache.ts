import type { IncomingMessage, OutgoingHttpHeaders, RequestListener } from 'node:http';

import type { onSendHookHandler } from 'fastify';
import { LRUCache } from 'lru-cache';

export const MAX_ENTRY_COUNT = 1000;
const MAX_BYTE_COUNT = 64 * 1024 * 1024;

interface CachedResponse {
  statusCode: number;
  headers: OutgoingHttpHeaders;
  body: Buffer | undefined;
}

export interface ResponseCache {
  /** An `onSend` hook for routes that send a Buffer which may be repeated. */
  storeResponse: onSendHookHandler<Buffer | undefined>;
  /** Returns a listener that answers from the cache, and passes every other request to `listener`. */
  wrapListener(listener: RequestListener): RequestListener;
}

/** Has every part of a request that a cached route reads. */
function getCacheKey({ method, url, headers }: IncomingMessage): string {
  return `${method} ${url}\n${headers['accept-encoding']}\n${headers['if-none-match']}`;
}

/**
 * Phones request the same few URLs. Repeating a response for up to `lifetimeMs`, ahead of routing,
 * keeps that load off PostgreSQL and halves the work of a request.
 */
export function createResponseCache(lifetimeMs: number): ResponseCache {
  const responses = new LRUCache<string, CachedResponse>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_BYTE_COUNT,
    sizeCalculation: ({ body }, key) => key.length + (body?.length ?? 0),
    ttl: lifetimeMs,
  });

  return {
    storeResponse(request, reply, body, done) {
      // To LRUCache, a `ttl` of 0 means no expiry.
      if (lifetimeMs > 0 && request.method === 'GET' && reply.statusCode < 400) {
        const headers = {
          ...reply.getHeaders(),
          ...(body && { 'content-length': body.length }),
        } as OutgoingHttpHeaders;
        responses.set(getCacheKey(request.raw), { statusCode: reply.statusCode, headers, body });
      }
      done();
    },

    wrapListener: (listener) => (request, response) => {
      const cached = responses.get(getCacheKey(request));
      if (cached) response.writeHead(cached.statusCode, cached.headers).end(cached.body);
      else listener(request, response);
    },
  };
}
