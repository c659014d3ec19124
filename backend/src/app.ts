import { createServer } from 'node:http';

import cors from '@fastify/cors';
import Fastify, { type FastifyInstance, LogController } from 'fastify';

import { handleError, sendError } from './api/errors';
import { fileRoutes } from './api/fileRoutes';
import { healthRoute } from './api/healthRoute';
import { createResponseCache } from './api/responseCache';
import { syncRoutes } from './api/syncRoutes';
import type { Database } from './database/database';
import { deviceRoutes } from './push/deviceRoutes';
import { redactAddresses } from './redactAddresses';
import type { Settings } from './settings';

export interface RouteOptions {
  database: Database;
  settings: Settings;
}

/** Keep-alive outlasts the 60 s after which common load balancers close an idle connection. */
const SERVER_TIMEOUTS = { requestTimeout: 30_000, keepAliveTimeout: 72_000 };

export async function buildApp(options: RouteOptions): Promise<FastifyInstance> {
  const { logLevel, trustedProxies, manifestCacheMs } = options.settings;
  const responseCache = createResponseCache(manifestCacheMs);
  const app = Fastify({
    // Only the route pattern is logged: the default has the client's address, and a URL can hold an install id.
    logger: {
      level: logLevel,
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
      hooks: { streamWrite: redactAddresses },
    },
    logController: new LogController({ disableRequestLogging: logLevel !== 'debug' }),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    serverFactory: (listener) => createServer(SERVER_TIMEOUTS, responseCache.wrapListener(listener)),
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) => sendError(reply, 404, `No route for ${request.method} ${request.url}`));

  // The data is public and no request carries credentials.
  await app.register(cors, { origin: '*', methods: ['GET', 'HEAD', 'POST', 'DELETE'] });
  await app.register(syncRoutes, { ...options, responseCache });
  for (const routes of [healthRoute, fileRoutes, deviceRoutes]) await app.register(routes, options);
  return app;
}
