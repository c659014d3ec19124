import type { LegalDocument } from '@salname/dataset/records/documents';
import { SCHEMA_VERSION } from '@salname/dataset/sqlite/schema';
import { mapTables } from '@salname/dataset/tables';
import type { Route } from 'playwright-core';

import { computeSha256 } from '../../dev/testing/nodeApi';
import type { PageOptions } from './preview';

const API_URL = 'http://127.0.0.1:3000';
const HEADERS = { 'access-control-allow-origin': '*' };

export interface PublishedText {
  document: LegalDocument;
  /** Null leaves the request pending. */
  text: string | null;
}

/** Page options whose requests are answered as by a backend that has just published `texts`. */
export function createTextBackend(texts: PublishedText[]): PageOptions {
  const header = { schemaVersion: SCHEMA_VERSION, contentHash: 'a'.repeat(64) };
  const tables = mapTables((table) => ({
    changed: table === 'documents' ? texts.map(({ document }) => document) : [],
    removed: [],
  }));
  const createDelta = (from: number): string => JSON.stringify({ ...header, from, to: from + 1, tables });

  async function respond(route: Route): Promise<void> {
    const { pathname, searchParams } = new URL(route.request().url());
    const [, resource, name = ''] = pathname.split('/');
    if (resource === 'manifest') {
      const from = Number(searchParams.get('from'));
      const delta = { deltaUrl: `/delta/${from}-${from + 1}.json`, sha256: computeSha256(createDelta(from)) };
      return route.fulfill({ headers: HEADERS, json: { ...header, ...delta, version: from + 1 } });
    }
    if (resource === 'delta') return route.fulfill({ headers: HEADERS, body: createDelta(parseInt(name, 10)) });
    const text = texts.find(({ document }) => document.textSha256 === name)?.text;
    if (text !== null) await route.fulfill({ headers: HEADERS, status: text ? 200 : 404, body: text });
  }

  return { apiUrl: API_URL, beforeLoad: (page) => page.route(`${API_URL}/**`, respond) };
}
