import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type GeometryAssetName, getGeometryAssetPath } from '../../geometry/assets';
import { InvalidDataError } from '../dataDirectory';
import { REPOSITORY_ROOT } from '../paths';
import { buildBackdrop } from './backdrop';
import { readBoundaryFile } from './boundaryFile';
import type { AreaFeature } from './features';
import { matchDistricts, type Units } from './matchDistricts';
import { buildUnitAssets } from './unitAssets';

export interface BoundarySource {
  isSchematic: boolean;
  /** The files that determine the result of `readFeatures`. */
  inputPaths: string[];
  /** District polygons in degrees. */
  readFeatures(units: Units): Promise<AreaFeature[]>;
}

const BUILDER_DIRECTORIES = ['dataset/src/geometry', 'dataset/src/node/geometry'];

export function createFileSource(filePath: string): BoundarySource {
  return { isSchematic: false, inputPaths: [filePath], readFeatures: async () => readBoundaryFile(filePath) };
}

export function listFilePaths(directory: string): string[] {
  return readdirSync(directory).map((name) => path.join(directory, name));
}

function computeFingerprint(source: BoundarySource, units: Units): string {
  const builderPaths = BUILDER_DIRECTORIES.flatMap((directory) => listFilePaths(path.join(REPOSITORY_ROOT, directory)));
  const hash = createHash('sha256').update(JSON.stringify([source.isSchematic, units.provinces, units.districts]));
  for (const filePath of [...source.inputPaths, ...builderPaths]) hash.update(readFileSync(filePath));
  return hash.digest('hex');
}

function removeGeometry(assetsDirectory: string): void {
  rmSync(path.join(assetsDirectory, 'geometry'), { recursive: true, force: true });
}

/** Writes `geometry/` under `assetsDirectory`, unless it is current. Returns a report for the console. */
export async function buildGeometry(source: BoundarySource, units: Units, assetsDirectory: string): Promise<string> {
  const fingerprintPath = path.join(assetsDirectory, 'geometry/fingerprint.txt');
  const fingerprint = computeFingerprint(source, units);
  if (existsSync(fingerprintPath) && readFileSync(fingerprintPath, 'utf8') === fingerprint) {
    return 'The geometry is up to date.';
  }

  // Removed first, so that a failed build leaves no files from other boundaries.
  removeGeometry(assetsDirectory);
  const { matchedFeatures, unmatchedIds } = matchDistricts(await source.readFeatures(units), units);
  if (matchedFeatures.length === 0)
    throw new InvalidDataError([`${source.inputPaths[0]}: No feature matches a district`]);

  const assets = { ...(await buildUnitAssets(matchedFeatures, source.isSchematic)), backdrop: await buildBackdrop() };
  mkdirSync(path.dirname(fingerprintPath), { recursive: true });
  for (const [name, asset] of Object.entries(assets)) {
    writeFileSync(path.join(assetsDirectory, getGeometryAssetPath(name as GeometryAssetName)), JSON.stringify(asset));
  }
  writeFileSync(fingerprintPath, fingerprint);

  const unmatchedDistricts = units.districts.filter(({ id }) => unmatchedIds.includes(id));
  return [
    `Built the geometry of ${units.districts.length - unmatchedIds.length} of ${units.districts.length} districts.`,
    ...unmatchedDistricts.map(
      ({ id, name, provinceId }) => `No polygon matches ${id} ${name} (province ${provinceId}).`,
    ),
  ].join('\n');
}
