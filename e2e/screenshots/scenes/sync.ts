import { createHash } from 'node:crypto';

import { SCHEMA_VERSION } from '@salname/dataset/sqlite/schema';
import type { Manifest } from '@salname/dataset/sync/protocol';
import { mapTables } from '@salname/dataset/tables';
import type { Route } from 'playwright-core';

import { setOnline } from '../../lib/preview';
import type { Scene } from '../scene';

const API_URL = 'http://127.0.0.1:3000';
const CONTENT_HASH = 'a'.repeat(64);
const HEADERS = { 'access-control-allow-origin': '*' };

/** Answers the manifest with `manifestFields` applied, and the delta with one that changes no record. */
function createResponder(manifestFields: Partial<Manifest> = {}): (route: Route) => Promise<void> {
  let body = '';
  return (route) => {
    const from = new URL(route.request().url()).searchParams.get('from');
    if (from === null) return route.fulfill({ headers: HEADERS, body });

    const header = { schemaVersion: SCHEMA_VERSION, contentHash: CONTENT_HASH };
    const version = Number(from) + 1;
    const tables = mapTables(() => ({ changed: [], removed: [] }));
    body = JSON.stringify({ ...header, from: Number(from), to: version, tables });
    const sha256 = createHash('sha256').update(body).digest('hex');
    const json = { ...header, version, sha256, deltaUrl: `/delta/${from}-${version}.json`, ...manifestFields };
    return route.fulfill({ headers: HEADERS, json });
  };
}

function createScene(name: string, respond: (route: Route) => unknown, prepare?: Scene['prepare']): Scene {
  return {
    name: `sync-${name}`,
    route: '/settings',
    options: {
      apiUrl: API_URL,
      stores: { settings: { lastSyncAt: Date.UTC(2026, 11, 28, 6, 41) } },
      beforeLoad: (page) => page.route(`${API_URL}/**`, respond),
    },
    prepare,
    height: 1500,
  };
}

export const scenes: Scene[] = [
  createScene('updated', createResponder()),
  createScene('running', () => {}),
  createScene('unreachable', (route) => route.abort()),
  createScene('app-outdated', createResponder({ schemaVersion: SCHEMA_VERSION + 1 })),
  createScene('offline', createResponder(), (page) => setOnline(page, false)),
];
