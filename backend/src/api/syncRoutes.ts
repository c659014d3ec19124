import { sha256 } from '@salname/dataset/records/fields';
import { SCHEMA_VERSION } from '@salname/dataset/sqlite/schema';
import type { DatasetState, Manifest } from '@salname/dataset/sync/protocol';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { RouteOptions } from '../app';
import { sendError } from './errors';
import { applyCaching, type ImmutableBody, sendImmutableBody } from './immutableBody';
import { createSyncCache, EMPTY_STATE, type History } from './syncCache';

const JSON_TYPE = 'application/json; charset=utf-8';

const versionNumber = z.string().regex(/^\d{1,9}$/, 'Expected a version number');
const manifestQuerySchema = z.object({ from: versionNumber.optional(), fromHash: sha256.optional() });
const deltaParametersSchema = z.object({ from: versionNumber, to: versionNumber });
const deltaQuerySchema = z.object({ sha256: sha256.optional() });

/** Returns the state that the phone's delta starts from, or null when the phone is current or ahead. */
function findDeltaStart(
  { states, previous }: History,
  latest: DatasetState,
  { from, fromHash }: z.infer<typeof manifestQuerySchema>,
): DatasetState | null {
  if (from === undefined) return previous;
  if (Number(from) > latest.version) return null;
  const state = states.get(Number(from));
  if (state === undefined || (fromHash !== undefined && fromHash !== state.contentHash)) return EMPTY_STATE;
  return state === latest ? null : state;
}

export async function syncRoutes(app: FastifyInstance, { database, settings }: RouteOptions): Promise<void> {
  const cache = createSyncCache(database, settings.manifestCacheMs);

  app.get('/manifest', async (request, reply) => {
    const query = manifestQuerySchema.parse(request.query);
    const history = await cache.getHistory();
    const { latest } = history;
    if (!latest) return sendError(reply, 503, 'No dataset version is published yet');

    const start = findDeltaStart(history, latest, query);
    const delta = start && (await cache.getDelta(start, latest));
    const manifest: Manifest = {
      version: latest.version,
      deltaUrl: delta && `/delta/${start.version}-${latest.version}.json?sha256=${delta.sha256}`,
      sha256: delta && delta.sha256,
      contentHash: latest.contentHash,
      schemaVersion: SCHEMA_VERSION,
    };
    const tag = delta?.sha256 ?? `${SCHEMA_VERSION}-${latest.version}-${latest.contentHash}`;
    if (applyCaching(request, reply, tag, 'no-cache')) return reply.code(304).send();
    return manifest;
  });

  app.get('/delta/:from-:to.json', async (request, reply) => {
    const { from, to } = deltaParametersSchema.parse(request.params);
    const { sha256: expectedSha256 } = deltaQuerySchema.parse(request.query);
    if (Number(from) >= Number(to)) return sendError(reply, 400, `from (${from}) must be lower than to (${to})`);

    async function findDelta({ states }: History): Promise<ImmutableBody | undefined> {
      const start = states.get(Number(from));
      const end = states.get(Number(to));
      const delta = start && end && (await cache.getDelta(start, end));
      return expectedSha256 === undefined || expectedSha256 === delta?.sha256 ? delta : undefined;
    }
    // Another instance may have announced a version that this one has not read yet.
    const delta = (await findDelta(await cache.getHistory())) ?? (await findDelta(await cache.reloadHistory()));
    if (!delta) return sendError(reply, 404, `No such delta from version ${from} to ${to}; request /manifest again`);
    return sendImmutableBody(request, reply, delta, JSON_TYPE);
  });
}
