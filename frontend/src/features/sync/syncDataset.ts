import type { Database } from '@salname/dataset/sqlite/database';
import { readDatasetState } from '@salname/dataset/sqlite/rowReader';
import { SCHEMA_VERSION } from '@salname/dataset/sqlite/schema';
import { applyDelta } from '@salname/dataset/sync/applyDelta';
import { parseDelta, parseManifest } from '@salname/dataset/sync/parsePayload';
import {
  type DatasetState,
  type Delta,
  InvalidPayloadError,
  isSameState,
  type Manifest,
} from '@salname/dataset/sync/protocol';

import { downloadBytes } from '@/lib/download';
import type { ApiService } from '@/services/api';

const MAX_MANIFEST_BYTE_COUNT = 16 * 1024;
export const MAX_DELTA_BYTE_COUNT = 80 * 1024 * 1024;

export type SyncProgress =
  { phase: 'checking' } | { phase: 'downloading'; receivedByteCount: number } | { phase: 'applying' };

/** The state is the one that the phone holds afterwards. */
export interface SyncResult extends DatasetState {
  /** `ahead`: the phone holds a higher version than the server, and keeps it. */
  outcome: 'updated' | 'current' | 'ahead';
}

export interface SyncOptions {
  onProgress?: (progress: SyncProgress) => void;
  timeoutMs?: number;
}

export class UnsupportedSchemaError extends Error {
  override name = 'UnsupportedSchemaError';
}

async function downloadManifest(api: ApiService, state: DatasetState, { timeoutMs }: SyncOptions): Promise<Manifest> {
  const path = `/manifest?from=${state.version}&fromHash=${state.contentHash}`;
  return parseManifest(await downloadBytes(api, path, { maxByteCount: MAX_MANIFEST_BYTE_COUNT, timeoutMs }));
}

async function downloadDelta(api: ApiService, manifest: Manifest, options: SyncOptions): Promise<Delta> {
  const { deltaUrl, sha256, version } = manifest;
  if (deltaUrl === null || sha256 === null) {
    throw new InvalidPayloadError(`The manifest of version ${version} lacks deltaUrl or sha256`);
  }
  const { onProgress, timeoutMs } = options;
  const bytes = await downloadBytes(api, deltaUrl, {
    expectedSha256: sha256,
    maxByteCount: MAX_DELTA_BYTE_COUNT,
    timeoutMs,
    onProgress: (receivedByteCount) => onProgress?.({ phase: 'downloading', receivedByteCount }),
  });
  onProgress?.({ phase: 'applying' });
  return parseDelta(bytes);
}

function checkDeltaRange({ from, to, contentHash }: Delta, localState: DatasetState, manifest: Manifest): void {
  const startsAtLocalState = from === 0 || from === localState.version;
  if (startsAtLocalState && isSameState({ version: to, contentHash }, manifest)) return;
  throw new InvalidPayloadError(
    `Delta ${from}-${to} does not lead from version ${localState.version} to ${manifest.version} (${manifest.contentHash})`,
  );
}

/** Brings the database to the published version. On any error it is left as it was. */
export async function syncDataset(api: ApiService, database: Database, options: SyncOptions = {}): Promise<SyncResult> {
  options.onProgress?.({ phase: 'checking' });
  const localState = await readDatasetState(database);
  const manifest = await downloadManifest(api, localState, options);
  if (manifest.version < localState.version) return { outcome: 'ahead', ...localState };
  if (isSameState(manifest, localState)) return { outcome: 'current', ...localState };
  if (manifest.schemaVersion > SCHEMA_VERSION) {
    throw new UnsupportedSchemaError(`schemaVersion ${manifest.schemaVersion} is newer than ${SCHEMA_VERSION}`);
  }

  const delta = await downloadDelta(api, manifest, options);
  checkDeltaRange(delta, localState, manifest);
  const isApplied = await applyDelta(database, localState, delta);
  if (isApplied) return { outcome: 'updated', version: delta.to, contentHash: delta.contentHash };

  // The delta no longer fits: corruption recovery restored the bundle during this sync.
  return syncDataset(api, database, options);
}
