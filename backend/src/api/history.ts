import type { DatasetState } from '@salname/dataset/sync/protocol';

import type { Database } from '../database/database';

/** The state that a snapshot starts from. */
export const EMPTY_STATE: DatasetState = { version: 0, contentHash: '' };

export interface History {
  latest: DatasetState;
  previous: DatasetState;
  states: Map<number, DatasetState>;
}

async function readHistory(database: Database): Promise<History> {
  const states = await database
    .selectFrom('versions')
    .select(['version', 'contentHash'])
    .orderBy('version', 'desc')
    .execute();
  return {
    latest: states[0] ?? EMPTY_STATE,
    previous: states[1] ?? EMPTY_STATE,
    states: new Map([...states, EMPTY_STATE].map((state) => [state.version, state])),
  };
}

/** Concurrent requests share one query. */
export function createHistoryLoader(database: Database): () => Promise<History> {
  let pendingHistory: Promise<History> | undefined;
  return () => {
    pendingHistory ??= readHistory(database).finally(() => (pendingHistory = undefined));
    return pendingHistory;
  };
}
