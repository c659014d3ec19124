import { sha256 } from '@salname/dataset/records/fields';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { RouteOptions } from '../app';
import { computeSha256 } from '../publishing/files';
import { sendError } from './errors';
import { applyCaching, sendImmutableBody } from './immutableBody';
import { createManifest } from './manifest';
import { createSyncCache, EMPTY_STATE, type History } from './syncCache';

const JSON_TYPE = 'application/json; charset=utf-8';
const MEMOIZED_URL_LIMIT = 1000;

const versionNumber = z
  .string()
  .regex(/^\d{1,9}$/, 'Expected a version number')
  .transform(Number);
const manifestQuerySchema = z.object({ from: versionNumber.optional(), fromHash: sha256.optional() });
const deltaQuerySchema = z.object({ sha256: sha256.optional() });
const deltaParametersSchema = z
  .object({ from: versionNumber, to: versionNumber })
  .refine(({ from, to }) => from < to, { path: ['from'], error: 'Expected a version lower than "to"' });

type Resolver<Value> = (request: FastifyRequest, history: History) => Promise<Value>;

/** Phones request the same few URLs, so each is resolved once for as long as `history` is cached. */
function memoizeByUrl<Value>(resolve: Resolver<Value>): Resolver<Value> {
  let memo = { history: undefined as History | undefined, values: new Map<string, Promise<Value>>() };
  return (request, history) => {
    if (memo.history !== history || memo.values.size >= MEMOIZED_URL_LIMIT) memo = { history, values: new Map() };
    const value = memo.values.get(request.url) ?? resolve(request, history);
    memo.values.set(request.url, value);
    return value;
  };
}

export async function syncRoutes(app: FastifyInstance, { database, settings }: RouteOptions): Promise<void> {
  const cache = createSyncCache(database, settings.manifestCacheMs);

  const getManifest = memoizeByUrl(async (request, history) => {
    const json = JSON.stringify(await createManifest(cache, history, manifestQuerySchema.parse(request.query)));
    return { json, tag: computeSha256(Buffer.from(json)) };
  });

  const findDelta = memoizeByUrl(async (request, { states }) => {
    const { from, to } = deltaParametersSchema.parse(request.params);
    const { sha256: expectedSha256 } = deltaQuerySchema.parse(request.query);
    const start = states.get(from);
    const end = states.get(to);
    const delta = start && end && (await cache.getDelta(start, end));
    return expectedSha256 === undefined || expectedSha256 === delta?.sha256 ? delta : undefined;
  });

  app.get('/manifest', async (request, reply) => {
    const history = await cache.getHistory();
    if (history.latest === EMPTY_STATE) return sendError(reply, 503, 'No dataset version is published yet');
    const { json, tag } = await getManifest(request, history);
    if (applyCaching(request, reply, tag, 'no-cache')) return reply.code(304).send();
    reply.header('content-type', JSON_TYPE);
    return json;
  });

  app.get('/delta/:from-:to.json', async (request, reply) => {
    // Another instance may have announced a version that this one has not read yet.
    const delta =
      (await findDelta(request, await cache.getHistory())) ?? (await findDelta(request, await cache.reloadHistory()));
    if (!delta) return sendError(reply, 404, 'No such delta; request /manifest again');
    return sendImmutableBody(request, reply, delta, JSON_TYPE);
  });
}
