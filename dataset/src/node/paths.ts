import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

function findRepositoryRoot(directory: string): string {
  if (existsSync(path.join(directory, 'dataset/data/manifest.json'))) return directory;
  const parentDirectory = path.dirname(directory);
  if (parentDirectory === directory) throw new Error(`${process.cwd()} is outside the Salname repository`);
  return findRepositoryRoot(parentDirectory);
}

export const REPOSITORY_ROOT = findRepositoryRoot(process.cwd());
export const DATA_DIRECTORY = path.join(REPOSITORY_ROOT, 'dataset/data');
export const GENERATED_ASSETS_DIRECTORY = path.join(REPOSITORY_ROOT, 'frontend/assets/generated');
export const ENVIRONMENT_FILE_PATH = path.join(REPOSITORY_ROOT, '.env');

// Build scripts and tests need this one setting without loading the rest of `.env`.
const fileVariables = existsSync(ENVIRONMENT_FILE_PATH) ? parseEnv(readFileSync(ENVIRONMENT_FILE_PATH, 'utf8')) : {};

export const EXTERNAL_DATA_DIRECTORY = path.resolve(
  REPOSITORY_ROOT,
  process.env.EXTERNAL_DATA_DIRECTORY || fileVariables.EXTERNAL_DATA_DIRECTORY || '../shared/external-data',
);
