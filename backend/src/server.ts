import { loadEnvironmentFile } from '@salname/dataset/node/environment';
import closeWithGrace from 'close-with-grace';

import { buildApp } from './app';
import { openDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import { describeFailure } from './describeFailure';
import { startPushWorker } from './push/worker';
import { readSettings } from './settings';

const QUERY_TIMEOUT_MS = 10_000;
const SHUTDOWN_TIMEOUT_MS = 15_000;

async function startServer(): Promise<void> {
  loadEnvironmentFile();
  const settings = readSettings(process.env);

  // A migration may take longer than a request's query is allowed to.
  const migrationDatabase = openDatabase(settings.databaseUrl);
  await migrateDatabase(migrationDatabase);
  await migrationDatabase.destroy();

  const database = openDatabase(settings.databaseUrl, QUERY_TIMEOUT_MS);
  const app = await buildApp({ database, settings });
  const pushWorker = await startPushWorker({ database, settings, logger: app.log });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error, signal }) => {
    if (error) app.log.error({ stack: error.stack }, 'Stopping after an uncaught error');
    else app.log.info({ signal }, 'Stopping');
    // `close` ends only idle connections. One with a request in flight must not be kept alive afterwards.
    app.server.keepAliveTimeout = 1;
    await app.close();
    await pushWorker.stop();
    await database.destroy();
  });

  await app.listen({
    host: settings.host,
    port: settings.port,
    listenTextResolver: (address) => `Listening on port ${new URL(address).port}`,
  });
}

try {
  await startServer();
} catch (error) {
  console.error(describeFailure(error));
  process.exit(1);
}
