import { sha256 } from '@salname/dataset/records/fields';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { RouteOptions } from '../app';
import { computeSha256 } from '../publishing/files';
import { createDeltaLoader } from './deltaLoader';
import { sendError } from './errors';
import { createHistoryLoader, EMPTY_STATE } from './history';
import { applyCaching, sendImmutableBody } from './immutableBody';
import { createManifest } from './manifest';
import type { ResponseCache } from './responseCache';

const JSON_TYPE = 'application/json; charset=utf-8';

const versionNumber = z
  .string()
  .regex(/^\d{1,9}$/, 'Expected a version number')
  .transform(Number);
const manifestQuerySchema = z.object({ from: versionNumber.optional(), fromHash: sha256.optional() });
const deltaQuerySchema = z.object({ sha256: sha256.optional() });
const deltaParametersSchema = z
  .object({ from: versionNumber, to: versionNumber })
  .refine(({ from, to }) => from < to, { path: ['from'], error: 'Expected a version lower than "to"' });

export async function syncRoutes(
  app: FastifyInstance,
  { database, responseCache }: RouteOptions & { responseCache: ResponseCache },
): Promise<void> {
  const loadHistory = createHistoryLoader(database);
  const loadDelta = createDeltaLoader(database);
  app.addHook('onSend', responseCache.storeResponse);

  app.get('/manifest', async (request, reply) => {
    const phoneState = manifestQuerySchema.parse(request.query);
    const history = await loadHistory();
    if (history.latest === EMPTY_STATE) return sendError(reply, 503, 'No dataset version is published yet');

    const body = Buffer.from(JSON.stringify(await createManifest(loadDelta, history, phoneState)));
    if (applyCaching(request, reply, computeSha256(body), 'no-cache')) return reply.code(304).send();
    return reply.type(JSON_TYPE).send(body);
  });

  app.get('/delta/:from-:to.json', async (request, reply) => {
    const { from, to } = deltaParametersSchema.parse(request.params);
    const { sha256: expectedSha256 } = deltaQuerySchema.parse(request.query);
    const { states } = await loadHistory();
    const start = states.get(from);
    const end = states.get(to);
    const delta = start && end && (await loadDelta(start, end));
    if (!delta || (expectedSha256 !== undefined && expectedSha256 !== delta.sha256)) {
      return sendError(reply, 404, `No such delta from version ${from} to ${to}; request /manifest again`);
    }
    return sendImmutableBody(request, reply, delta, JSON_TYPE);
  });
}
