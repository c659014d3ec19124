import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { RouteOptions } from '../app';

export async function healthRoute(app: FastifyInstance, { database }: RouteOptions): Promise<void> {
  app.get('/health', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    try {
      await sql`SELECT 1`.execute(database);
      return { server: 'up', database: 'up' };
    } catch {
      return reply.code(503).send({ server: 'up', database: 'down' });
    }
  });
}
