import type { Page } from 'playwright-core';

import { listDocuments, PAGE_SIZE } from '@/features/legislation/library/libraryQueries';

import { openBundledDatabase } from '../dev/testing/databases';
import { createFictionalLaw, FICTIONAL_LAW_TEXT } from '../dev/testing/fictionalLaw';
import { type Preview, setOnline, startPreview } from './lib/preview';
import { createTextBackend } from './lib/textBackend';

/** An article that a jump has reached starts within this distance of the window's top. */
const TOP_AREA_HEIGHT = 200;
const POLL_OPTIONS = { timeout: 15_000 };

let preview: Preview;

beforeAll(async () => {
  preview = await startPreview();
});

afterAll(() => preview.close());

/** The fictional act takes the id of the first core law, so that the library's tile opens it. */
function openPage(route: string) {
  const document = createFictionalLaw({ id: 'kanun-5442', isCore: true });
  return preview.openPage(route, {
    ...createTextBackend([{ document, text: FICTIONAL_LAW_TEXT }]),
    context: { permissions: ['clipboard-read', 'clipboard-write'] },
  });
}

function getCopyButton(page: Page, name: string) {
  return page.getByRole('button', { name: `Kopyala: ${name}`, exact: true });
}

async function expectArticleAtTop(page: Page, label: string) {
  async function isAtTop() {
    const top = (await getCopyButton(page, label).boundingBox())?.y ?? NaN;
    return top > 0 && top < TOP_AREA_HEIGHT;
  }
  await expect.poll(isAtTop, POLL_OPTIONS).toBe(true);
}

test('article 11 of a core law is two taps from the library, offline', async () => {
  const page = await openPage('/settings');
  await page.getByText('Cihazdaki metin: 1').waitFor();
  await setOnline(page, false);
  await page.getByRole('tab', { name: 'Keşfet' }).click();
  await page.getByRole('link', { name: /^Mevzuat/ }).click();

  await page.getByRole('link', { name: 'Maddeler: Uçurtma' }).click();
  await page.getByRole('button', { name: 'Madde 11', exact: true }).click();
  await expectArticleAtTop(page, 'Madde 11');
});

test('a link opens a distant article at the top of the screen', async () => {
  await expectArticleAtTop(await openPage('/documents/kanun-5442?article=60'), 'Madde 60');
});

test('scrolling up from a distant article reaches the header', async () => {
  const page = await openPage('/documents/kanun-5442?article=60');
  await expectArticleAtTop(page, 'Madde 60');
  await page.mouse.move(200, 400);
  async function scrollUp() {
    await page.mouse.wheel(0, -1500);
    return page.getByText('PDF’yi aç').isVisible();
  }
  await expect.poll(scrollUp, { ...POLL_OPTIONS, interval: 200 }).toBe(true);
});

test('the contents open an article that is not loaded yet', async () => {
  const page = await openPage('/documents/kanun-5442?contents=open');
  await page.getByRole('textbox').fill('70');
  await page.getByRole('button', { name: 'Madde 70', exact: true }).click();
  await expectArticleAtTop(page, 'Madde 70');
});

test('a linked clause is copied with its citation', async () => {
  const page = await openPage('/documents/kanun-5442?article=11&clause=C');
  await getCopyButton(page, 'Madde 11/C').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()), POLL_OPTIONS)
    .toMatch(/^Madde 11\[2\]\nC\) [^]*Uçurtma Şenlikleri Kanunu, Madde 11\/C/);
});

test('a search match opens its paragraph', async () => {
  const page = await openPage('/search?q=kayıp eşya çadırı');
  await page.getByRole('link', { name: /Madde 11/ }).click();
  await page.getByRole('heading', { name: 'Madde 11 · 9901' }).waitFor();
});

test('scrolling the library loads documents beyond its first page', async () => {
  const documents = await listDocuments(openBundledDatabase(), { section: 'legislation', kind: null, query: null }, 2);
  const page = await preview.openPage('/legislation');
  await page.mouse.move(200, 600);
  async function scrollDown() {
    await page.mouse.wheel(0, 500);
    return page.locator(`a[href="/documents/${documents[PAGE_SIZE + 5]?.id}"]`).count();
  }
  await expect.poll(scrollDown, { ...POLL_OPTIONS, timeout: 30_000, interval: 200 }).toBe(1);
});
