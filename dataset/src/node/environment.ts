import { existsSync } from 'node:fs';

import { ENVIRONMENT_FILE_PATH } from './paths';

/** Loads the repository's `.env`, if there is one. Variables that are already set win. */
export function loadEnvironmentFile(): void {
  if (existsSync(ENVIRONMENT_FILE_PATH)) process.loadEnvFile(ENVIRONMENT_FILE_PATH);
}
