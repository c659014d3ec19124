/** `npm run dev`: prepares the database, then runs the backend, Metro for a phone and the browser preview. */
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { loadEnvironmentFile } from '@salname/dataset/node/environment';
import { EXTERNAL_DATA_DIRECTORY, REPOSITORY_ROOT } from '@salname/dataset/node/paths';
import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { renderUnicodeCompact } from 'uqr';

import { describeFailure } from '../../backend/src/describeFailure';
import { readSettings, type Settings } from '../../backend/src/settings';
import { prepareDatabase } from './developmentDatabase.mjs';
import { findLanAddress } from './lanAddress.mjs';
import { getDevelopmentDatabaseUrl } from './postgres.mjs';

/** Without these, `expo start` needs the network. Headless mode also hides Expo's QR code, so this script prints one. */
const EXPO_VARIABLES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Returns null when the backend cannot run. */
async function prepareBackend(): Promise<Settings | null> {
  try {
    const settings = readSettings({ ...process.env, DATABASE_URL: getDevelopmentDatabaseUrl() });
    await prepareDatabase(settings.databaseUrl, EXTERNAL_DATA_DIRECTORY);
    return settings;
  } catch (error) {
    console.warn(`\n${describeFailure(error)}`);
    console.warn('The app starts on its bundled data, without sync, document texts or push registration.');
    console.warn('To run the backend, start PostgreSQL and set DATABASE_URL in .env (see .env.example).');
    return null;
  }
}

loadEnvironmentFile();
for (const [name, value] of Object.entries(EXPO_VARIABLES)) process.env[name] ||= value;

const backend = await prepareBackend();
const lanAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || findLanAddress(networkInterfaces());

function getApiUrl(hostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL || (backend ? `http://${hostname}:${backend.port}` : '');
}

const commands: ConcurrentlyCommandInput[] = [
  {
    name: 'phone',
    command: 'expo start --port 8081',
    cwd: path.join(REPOSITORY_ROOT, 'dev/phone'),
    env: { EXPO_PUBLIC_API_URL: getApiUrl(lanAddress), REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
    // With EXPO_UNSTABLE_HEADLESS=0, Expo reads its keyboard shortcuts from the terminal.
    raw: true,
  },
  {
    name: 'preview',
    command: 'npm run --silent start --workspace dev/preview',
    env: { EXPO_PUBLIC_API_URL: getApiUrl('localhost') },
  },
];
if (backend) {
  commands.push({ name: 'backend', command: 'tsx backend/src/server.ts', env: { DATABASE_URL: backend.databaseUrl } });
}

const phoneUrl = `exp://${lanAddress}:8081`;
console.log(`
${renderUnicodeCompact(phoneUrl, { border: 2 })}
Phone (QR code)  ${phoneUrl}
Browser preview  http://localhost:8082
API              ${getApiUrl(lanAddress) || 'not running; the reason is above the QR code'}
`);

// The first process to end decides the exit code: after Ctrl-C, the others end by a signal.
const { result } = concurrently(commands, {
  cwd: REPOSITORY_ROOT,
  killOthersOn: ['success', 'failure'],
  successCondition: 'first',
});
await result.catch(() => {
  process.exitCode = 1;
});
