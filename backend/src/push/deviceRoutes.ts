import rateLimit from '@fastify/rate-limit';
import { deviceRegistrationSchema } from '@salname/dataset/alerts';
import type { FastifyInstance } from 'fastify';

import type { RouteOptions } from '../app';
import { deleteRegistration, saveRegistration } from './devices';

const MAX_BODY_BYTE_COUNT = 4096;

/** For each client address and server instance. A mobile carrier puts thousands of phones behind one address. */
export const MAX_REQUESTS_PER_MINUTE = 1200;

const parametersSchema = deviceRegistrationSchema.pick({ installId: true });

export async function deviceRoutes(app: FastifyInstance, { database }: RouteOptions): Promise<void> {
  await app.register(rateLimit, { max: MAX_REQUESTS_PER_MINUTE, timeWindow: '1 minute' });

  app.post('/devices', { bodyLimit: MAX_BODY_BYTE_COUNT }, async (request, reply) => {
    await saveRegistration(database, deviceRegistrationSchema.parse(request.body));
    return reply.code(204).send();
  });

  app.delete('/devices/:installId', { bodyLimit: MAX_BODY_BYTE_COUNT }, async (request, reply) => {
    await deleteRegistration(database, parametersSchema.parse(request.params).installId);
    return reply.code(204).send();
  });
}
