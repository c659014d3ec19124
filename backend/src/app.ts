import cors from '@fastify/cors';
import Fastify, { type FastifyInstance, LogController } from 'fastify';

import { handleError, sendError } from './api/errors';
import { fileRoutes } from './api/fileRoutes';
import { healthRoute } from './api/healthRoute';
import { syncRoutes } from './api/syncRoutes';
import type { Database } from './database/database';
import { deviceRoutes } from './push/deviceRoutes';
import type { Settings } from './settings';

export interface RouteOptions {
  database: Database;
  settings: Settings;
}

const REQUEST_TIMEOUT_MS = 30_000;

export async function buildApp(options: RouteOptions): Promise<FastifyInstance> {
  const { logLevel, trustedProxies } = options.settings;
  const app = Fastify({
    // Only the route pattern is logged: the default has the client's address, and a URL can hold an install id.
    logger: {
      level: logLevel,
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
    },
    logController: new LogController({ disableRequestLogging: logLevel !== 'debug' }),
    // A child logger for each request only adds a request id, at a cost that shows on /manifest.
    childLoggerFactory: (logger) => logger,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) => sendError(reply, 404, `No route for ${request.method} ${request.url}`));

  // The data is public and no request carries credentials.
  await app.register(cors, { origin: '*', methods: ['GET', 'HEAD', 'POST', 'DELETE'] });
  for (const routes of [healthRoute, syncRoutes, fileRoutes, deviceRoutes]) await app.register(routes, options);
  return app;
}
