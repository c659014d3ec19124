import type { RequestListener } from 'node:http';

import type { Delta, Manifest } from '@salname/dataset/sync/protocol';

import { computeSha256 } from './nodeApi';

export interface DeltaServerFaults {
  manifest?: Partial<Manifest>;
  respondWithManifest?: RequestListener;
  respondWithDelta?: RequestListener;
}

export function createManifest(delta: Delta): Manifest {
  return {
    version: delta.to,
    deltaUrl: `/delta/${delta.from}-${delta.to}.json`,
    sha256: computeSha256(JSON.stringify(delta)),
    contentHash: delta.contentHash,
    schemaVersion: delta.schemaVersion,
  };
}

/** Answers as a backend whose latest change is `delta`, except where `faults` differs. */
export function createDeltaHandler(delta: Delta, faults: DeltaServerFaults = {}): RequestListener {
  const manifest = { ...createManifest(delta), ...faults.manifest };
  const {
    respondWithManifest = (_, response) => response.end(JSON.stringify(manifest)),
    respondWithDelta = (_, response) => response.end(JSON.stringify(delta)),
  } = faults;
  return (request, response) =>
    (request.url?.startsWith('/manifest') ? respondWithManifest : respondWithDelta)(request, response);
}
