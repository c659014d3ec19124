import { randomUUID } from 'node:crypto';
import { copyFile, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openNodeConnection } from '@salname/dataset/node/sqliteConnection';
import type { Page } from 'playwright-core';

import { BUNDLED_DATABASE_PATH } from '../../../dev/testing/databases';
import type { Scene } from '../scene';

const FAVOURITES = { favourites: { favourites: [{ unitType: 'province', unitId: '63', addedAt: 1 }] } };

async function serveDatasetWithoutDecrees(page: Page): Promise<void> {
  const filePath = path.join(tmpdir(), `salname-${randomUUID()}.db`);
  await copyFile(BUNDLED_DATABASE_PATH, filePath);
  const connection = openNodeConnection(filePath);
  await connection.executeScript('DELETE FROM decreeEntries; DELETE FROM decrees');
  await connection.close();
  const body = await readFile(filePath);
  await rm(filePath);
  await page.route(/dataset.*\.db$/, (route) => route.fulfill({ body }));
}

export const scenes: Scene[] = [
  { name: 'appointments', route: '/appointments', height: 1100 },
  {
    name: 'appointments-favourites',
    route: '/appointments?decree=2026-398',
    options: { stores: FAVOURITES },
    height: 1100,
  },
  {
    name: 'appointments-province',
    route: '/appointments',
    height: 1100,
    prepare: async (page, pickText) => {
      await page.getByRole('button', { name: pickText('İl: Tümü', 'Province: All') }).click();
      await page.getByRole('radio', { name: /^Antalya/ }).click();
    },
  },
  {
    name: 'appointments-decrees',
    route: '/appointments',
    prepare: (page) => page.getByRole('button', { name: '2026/440' }).click(),
  },
  {
    name: 'appointments-cancellations',
    route: '/appointments',
    prepare: (page) => page.getByRole('textbox').fill('iptal'),
  },
  {
    name: 'appointments-no-matches',
    route: '/appointments',
    prepare: (page) => page.getByRole('textbox').fill('qqqq'),
  },
  { name: 'appointments-empty', route: '/appointments', options: { beforeLoad: serveDatasetWithoutDecrees } },
  { name: 'appointments-unknown', route: '/appointments?decree=1900-1' },
  { name: 'appointments-profile', route: '/people/ali-basturk' },
];
