import type { DatasetState } from '@salname/dataset/sync/protocol';
import { LRUCache } from 'lru-cache';

import type { Database } from '../database/database';
import { serializeDelta } from '../publishing/delta';
import { createImmutableBody, getBodyByteCount, type ImmutableBody } from './immutableBody';

const CACHE_BYTE_COUNT = 256 * 1024 * 1024;

export type DeltaLoader = (from: DatasetState, to: DatasetState) => Promise<ImmutableBody>;

/** Each delta is serialized and compressed once, however many requests wait for it. */
export function createDeltaLoader(database: Database): DeltaLoader {
  const deltas = new LRUCache<string, ImmutableBody, { from: number; to: DatasetState }>({
    maxSize: CACHE_BYTE_COUNT,
    sizeCalculation: getBodyByteCount,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context }) =>
      createImmutableBody(await serializeDelta(database, context.from, context.to)),
  });

  return (from, to) => {
    // The key has the hashes because a restored database can reuse a version number for other content.
    const key = `${from.version}:${from.contentHash}:${to.version}:${to.contentHash}`;
    return deltas.forceFetch(key, { context: { from: from.version, to } });
  };
}
