import type { Dataset } from '@salname/dataset/tables';

import { computeChanges } from '../../backend/src/publishing/changes';
import { editDraft } from '../../backend/src/publishing/draft';
import { publishDraft } from '../../backend/src/publishing/publish';
import { createSeededDatabase, startTestServer } from './backend';
import { createNodeApi } from './nodeApi';

/** The real backend on its own PostgreSQL database, with `seedDataset` as version 1. */
export async function startTestPublisher(seedDataset: Dataset) {
  const { url, database, drop } = await createSeededDatabase(seedDataset);
  const server = await startTestServer(url);
  return {
    api: createNodeApi(server.url),
    /** Publishes `dataset` as the next version. Returns false when it equals the latest one. */
    async publish(dataset: Dataset) {
      const changes = await editDraft(database, (published) => computeChanges(published, dataset, 'test'));
      if (changes.length > 0) await publishDraft(database);
      return changes.length > 0;
    },
    stop: () => server.stop().then(drop),
  };
}
