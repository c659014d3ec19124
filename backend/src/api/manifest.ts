import { SCHEMA_VERSION } from '@salname/dataset/sqlite/schema';
import type { DatasetState, Manifest } from '@salname/dataset/sync/protocol';

import type { DeltaLoader } from './deltaLoader';
import { EMPTY_STATE, type History } from './history';

export interface PhoneState {
  from?: number;
  fromHash?: string;
}

/** Returns the state that the phone's delta starts from, or null when the phone is current or ahead. */
function findDeltaStart({ states, latest, previous }: History, { from, fromHash }: PhoneState): DatasetState | null {
  if (from === undefined) return previous;
  if (from > latest.version) return null;
  const state = states.get(from);
  if (state === undefined || (fromHash !== undefined && fromHash !== state.contentHash)) return EMPTY_STATE;
  return state === latest ? null : state;
}

export async function createManifest(
  loadDelta: DeltaLoader,
  history: History,
  phoneState: PhoneState,
): Promise<Manifest> {
  const { latest } = history;
  const start = findDeltaStart(history, phoneState);
  const delta = start && (await loadDelta(start, latest));
  return {
    version: latest.version,
    deltaUrl: delta && `/delta/${start.version}-${latest.version}.json?sha256=${delta.sha256}`,
    sha256: delta && delta.sha256,
    contentHash: latest.contentHash,
    schemaVersion: SCHEMA_VERSION,
  };
}
