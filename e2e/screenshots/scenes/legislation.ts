import type { LegalDocument } from '@salname/dataset/records/documents';
import type { Page } from 'playwright-core';

import { createFictionalLaw, FICTIONAL_LAW_TEXT } from '../../../dev/testing/fictionalLaw';
import { setOnline } from '../../lib/preview';
import { createTextBackend } from '../../lib/textBackend';
import type { Scene } from '../scene';

const LAW_ROUTE = '/documents/kanun-9901';

function createLawBackend(
  fields: Partial<LegalDocument> = {},
  text: string | null = FICTIONAL_LAW_TEXT,
): Scene['options'] {
  return createTextBackend([{ document: createFictionalLaw(fields), text }]);
}

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

function selectOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name }).first().click();
}

function createReaderScene(
  name: string,
  query: string,
  prepare?: Scene['prepare'],
  fields?: Partial<LegalDocument>,
): Scene {
  return {
    name: `reader-${name}`,
    route: LAW_ROUTE + query,
    options: createLawBackend(fields),
    async prepare(page, pickText) {
      await page.getByText(pickText('Metin tarihi', 'Text as of')).waitFor();
      await prepare?.(page, pickText);
    },
  };
}

async function showTextSettings(page: Page, text: string): Promise<void> {
  await page.getByText(text).scrollIntoViewIfNeeded();
}

const SETTINGS_TEXTS = [
  { document: createFictionalLaw({ isCore: true }), text: FICTIONAL_LAW_TEXT },
  { document: createFictionalLaw({ id: 'kanun-9902' }, 'İpler sarılır.'), text: 'İpler sarılır.' },
  { document: createFictionalLaw({ id: 'kanun-9903', textByteCount: 2_400_000 }, 'Fener yakılır.'), text: null },
];

export const scenes: Scene[] = [
  { name: 'library', route: '/legislation' },
  {
    name: 'library-regulations',
    route: '/legislation',
    prepare: (page, pickText) => selectOption(page, pickText('Yönetmelik', 'Regulation')),
  },
  {
    name: 'library-case-law',
    route: '/legislation',
    prepare: (page, pickText) => selectOption(page, pickText('İçtihat', 'Case Law')),
  },
  { name: 'library-gazette', route: '/legislation', prepare: (page) => selectOption(page, /Gazet/) },
  {
    name: 'library-no-matches',
    route: '/legislation',
    async prepare(page, pickText) {
      await pressButton(page, pickText('Ad ya da numarayla süz', 'Filter by title or number'));
      await page.getByRole('textbox').fill('uçurtma');
    },
  },
  createReaderScene('top', ''),
  createReaderScene('article', '?article=1'),
  createReaderScene('clause', '?article=11&clause=C'),
  createReaderScene('missing-article', '?article=gecici-9'),
  createReaderScene('machine-read', '', undefined, { textQuality: 'ocr_model_corrected' }),
  createReaderScene('contents', '?contents=open'),
  createReaderScene('text-size', '?article=11', (page, pickText) =>
    pressButton(page, pickText('Yazı boyutu', 'Text size')),
  ),
  createReaderScene('find', '', async (page, pickText) => {
    await pressButton(page, pickText('Metinde bul', 'Find in text'));
    await page.getByRole('textbox').fill('senlik baskan');
  }),
  {
    name: 'reader-search-matches',
    route: '/search?q=şenlik başkanı',
    options: createLawBackend({ isCore: true }),
    prepare: (page) => page.getByRole('link', { name: /Madde 11/ }).scrollIntoViewIfNeeded(),
  },
  { name: 'reader-unsynced', route: '/documents/kanun-5442' },
  { name: 'reader-unknown', route: '/documents/kanun-0' },
  {
    name: 'reader-unpublished',
    route: '/documents/rg-20251028-1',
    options: { stores: { settings: { lastSyncAt: Date.UTC(2027, 0, 2) } } },
  },
  {
    name: 'reader-downloading',
    route: LAW_ROUTE,
    options: createLawBackend({}, null),
    prepare: (page, pickText) => page.getByText(pickText('Metin indiriliyor', 'Downloading the text')).waitFor(),
  },
  {
    name: 'reader-offline',
    route: LAW_ROUTE,
    options: createLawBackend({}, null),
    async prepare(page, pickText) {
      await page.getByText(pickText('Metin indiriliyor', 'Downloading the text')).waitFor();
      await setOnline(page, false);
    },
  },
  {
    name: 'reader-download-failed',
    route: LAW_ROUTE,
    options: createLawBackend({}, 'Bozuk.'),
    prepare: (page, pickText) => page.getByText(pickText('Metin alınamadı', 'Could not get the text')).waitFor(),
  },
  {
    name: 'offline-texts',
    route: '/settings',
    options: createTextBackend(SETTINGS_TEXTS),
    height: 1500,
    prepare: (page, pickText) => showTextSettings(page, pickText('Metinleri kaldır', 'Remove texts')),
  },
  {
    name: 'offline-texts-downloading',
    route: '/settings',
    options: createTextBackend(SETTINGS_TEXTS),
    height: 1500,
    async prepare(page, pickText) {
      await showTextSettings(page, pickText('Metinleri kaldır', 'Remove texts'));
      await pressButton(page, pickText('Tümünü indir', 'Download all'));
    },
  },
  {
    name: 'offline-texts-removal',
    route: '/settings',
    options: createTextBackend(SETTINGS_TEXTS),
    prepare: (page, pickText) => pressButton(page, pickText('Metinleri kaldır', 'Remove texts')),
  },
];
