import type { FastifyInstance } from 'fastify';

import type { RouteOptions } from '../app';

export async function deviceRoutes(_app: FastifyInstance, _options: RouteOptions): Promise<void> {}
