import { Readable } from 'node:stream';

import { sha256 as sha256Schema } from '@salname/dataset/records/fields';
import type { FastifyInstance } from 'fastify';
import { type RawBuilder, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import type { RouteOptions } from '../app';
import type { Database, FileKind } from '../database/database';
import { sendError } from './errors';
import {
  applyCaching,
  createImmutableBody,
  getBodyByteCount,
  IMMUTABLE,
  type ImmutableBody,
  sendImmutableBody,
} from './immutableBody';

const TEXT_CACHE_BYTE_COUNT = 64 * 1024 * 1024;
const CHUNK_BYTE_COUNT = 1024 * 1024;

const STREAMED_ROUTES = [
  { url: '/pdfs/:sha256.pdf', kind: 'pdf', contentType: 'application/pdf' },
  { url: '/images/:sha256', kind: 'image', contentType: 'image/webp' },
] as const;

const parametersSchema = z.object({ sha256: sha256Schema });

async function selectFromFile<Value>(
  database: Database,
  kind: FileKind,
  sha256: string,
  expression: RawBuilder<Value>,
): Promise<Value | undefined> {
  const { rows } = await sql<{ value: Value }>`
    SELECT ${expression} AS value FROM files WHERE kind = ${kind} AND sha256 = ${sha256}
  `.execute(database);
  return rows[0]?.value;
}

/** One query for each chunk, so that a slow phone holds neither a connection nor the whole file. */
async function* readChunks(
  database: Database,
  kind: FileKind,
  sha256: string,
  byteCount: number,
): AsyncGenerator<Buffer | undefined> {
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    yield selectFromFile(database, kind, sha256, sql<Buffer>`substr(content, ${offset + 1}, ${CHUNK_BYTE_COUNT})`);
  }
}

export async function fileRoutes(app: FastifyInstance, { database }: RouteOptions): Promise<void> {
  const texts = new LRUCache<string, ImmutableBody>({
    maxSize: TEXT_CACHE_BYTE_COUNT,
    sizeCalculation: getBodyByteCount,
    ignoreFetchAbort: true,
    async fetchMethod(sha256) {
      const content = await selectFromFile(database, 'text', sha256, sql<Buffer>`content`);
      return content && createImmutableBody(content);
    },
  });

  app.get('/texts/:sha256', async (request, reply) => {
    const { sha256 } = parametersSchema.parse(request.params);
    const body = await texts.fetch(sha256);
    if (!body) return sendError(reply, 404, `No text has the digest ${sha256}`);
    return sendImmutableBody(request, reply, body, 'text/plain; charset=utf-8');
  });

  for (const { url, kind, contentType } of STREAMED_ROUTES) {
    app.get(url, async (request, reply) => {
      const { sha256 } = parametersSchema.parse(request.params);
      const byteCount = await selectFromFile(database, kind, sha256, sql<number>`octet_length(content)`);
      if (byteCount === undefined) return sendError(reply, 404, `No ${kind} has the digest ${sha256}`);
      if (applyCaching(request, reply, sha256, IMMUTABLE)) return reply.code(304).send();
      const stream = Readable.from(readChunks(database, kind, sha256, byteCount), { objectMode: false });
      return reply.type(contentType).header('content-length', byteCount).send(stream);
    });
  }
}
