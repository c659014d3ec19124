import type { RequestListener } from 'node:http';

import type { Delta, Manifest } from '@salname/dataset/sync/protocol';

import { computeSha256 } from './nodeApi';

export interface DeltaServerFaults {
  manifest?: Partial<Manifest>;
  respondWithManifest?: RequestListener;
  respondWithDelta?: RequestListener;
}

/** Answers as a backend whose latest change is `delta`, except where `faults` differs. */
export function createDeltaHandler(delta: Delta, faults: DeltaServerFaults = {}): RequestListener {
  const body = JSON.stringify(delta);
  const manifest: Manifest = {
    version: delta.to,
    deltaUrl: `/delta/${delta.from}-${delta.to}.json`,
    sha256: computeSha256(body),
    contentHash: delta.contentHash,
    schemaVersion: delta.schemaVersion,
    ...faults.manifest,
  };
  const {
    respondWithManifest = (_, response) => response.end(JSON.stringify(manifest)),
    respondWithDelta = (_, response) => response.end(body),
  } = faults;
  return (request, response) =>
    (request.url?.startsWith('/manifest') ? respondWithManifest : respondWithDelta)(request, response);
}
