import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { FastifyReply, FastifyRequest } from 'fastify';

import { computeSha256 } from '../publishing/files';

const gzipAsync = promisify(gzip);

/** Matches `gzip` in Accept-Encoding, unless its quality is 0. */
const ACCEPTS_GZIP_PATTERN = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** A response body that is compressed once and sent many times. */
export interface ImmutableBody {
  sha256: string;
  plain: Buffer;
  gzipped: Buffer;
}

export async function createImmutableBody(plain: Buffer): Promise<ImmutableBody> {
  return { sha256: computeSha256(plain), plain, gzipped: await gzipAsync(plain) };
}

export function getBodyByteCount({ plain, gzipped }: ImmutableBody): number {
  return plain.length + gzipped.length;
}

export const IMMUTABLE = 'public, max-age=31536000, immutable';

/** Sets the caching headers. Returns true when the client's copy is current, so that 304 is the answer. */
export function applyCaching(request: FastifyRequest, reply: FastifyReply, tag: string, cacheControl: string): boolean {
  // Weak, because the gzipped and plain bodies share it.
  reply.header('etag', `W/"${tag}"`).header('cache-control', cacheControl);
  return request.headers['if-none-match']?.includes(`"${tag}"`) ?? false;
}

export function sendImmutableBody(
  request: FastifyRequest,
  reply: FastifyReply,
  body: ImmutableBody,
  contentType: string,
): FastifyReply {
  reply.header('vary', 'accept-encoding');
  if (applyCaching(request, reply, body.sha256, IMMUTABLE)) return reply.code(304).send();
  reply.header('content-type', contentType);
  if (!ACCEPTS_GZIP_PATTERN.test(request.headers['accept-encoding'] ?? '')) return reply.send(body.plain);
  return reply.header('content-encoding', 'gzip').send(body.gzipped);
}
