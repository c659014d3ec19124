import type { DatasetState } from '@salname/dataset/sync/protocol';
import { LRUCache } from 'lru-cache';

import type { Database } from '../database/database';
import { serializeDelta } from '../publishing/delta';
import { createImmutableBody, getBodyByteCount, type ImmutableBody } from './immutableBody';

const DELTA_CACHE_BYTE_COUNT = 256 * 1024 * 1024;

/** The state that a snapshot starts from. */
export const EMPTY_STATE: DatasetState = { version: 0, contentHash: '' };

export interface History {
  latest: DatasetState;
  previous: DatasetState;
  states: Map<number, DatasetState>;
}

export interface SyncCache {
  getHistory(): Promise<History>;
  reloadHistory(): Promise<History>;
  getDelta(from: DatasetState, to: DatasetState): Promise<ImmutableBody>;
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

/** Holds only what the database can rebuild. Concurrent requests share one query. */
export function createSyncCache(database: Database, historyLifetimeMs: number): SyncCache {
  let cachedHistory: { promise: Promise<History>; expiryTime: number } | undefined;
  const deltas = new LRUCache<string, ImmutableBody, { from: number; to: DatasetState }>({
    maxSize: DELTA_CACHE_BYTE_COUNT,
    sizeCalculation: getBodyByteCount,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context }) =>
      createImmutableBody(await serializeDelta(database, context.from, context.to)),
  });

  function reloadHistory(): Promise<History> {
    cachedHistory = { promise: readHistory(database), expiryTime: performance.now() + historyLifetimeMs };
    return cachedHistory.promise;
  }

  return {
    reloadHistory,
    getHistory: () =>
      cachedHistory && performance.now() < cachedHistory.expiryTime ? cachedHistory.promise : reloadHistory(),
    getDelta(from, to) {
      // The key has the hashes because a restored database can reuse a version number for other content.
      const key = `${from.version}:${from.contentHash}:${to.version}:${to.contentHash}`;
      return deltas.forceFetch(key, { context: { from: from.version, to } });
    },
  };
}
