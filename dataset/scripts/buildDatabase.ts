import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildDatabase } from '../src/node/buildDatabase';
import { InvalidDataError, readDataDirectory } from '../src/node/dataDirectory';
import { DATA_DIRECTORY, GENERATED_ASSETS_DIRECTORY } from '../src/node/paths';

try {
  const { dataset, version } = readDataDirectory(DATA_DIRECTORY);
  mkdirSync(GENERATED_ASSETS_DIRECTORY, { recursive: true });
  const state = await buildDatabase(dataset, version, path.join(GENERATED_ASSETS_DIRECTORY, 'dataset.db'));
  writeFileSync(path.join(GENERATED_ASSETS_DIRECTORY, 'datasetState.json'), JSON.stringify(state));
  console.log(`Built dataset version ${version}.`);
} catch (error) {
  if (!(error instanceof InvalidDataError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
