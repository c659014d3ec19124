import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from 'playwright-core';
import { onTestFinished } from 'vitest';

import { createSeededDatabase, runEditor, startTestServer } from '../dev/testing/backend';
import { createSamplePdf } from '../dev/testing/samplePdf';
import { createTemporaryDirectory } from '../dev/testing/temporaryDirectory';
import { stubPdfResponses } from './lib/pdfResponses';
import { measureInkRatio } from './lib/pdfViewerPage';
import { type Preview, setOnline, startPreview } from './lib/preview';

const MIN_INK_RATIO = 0.01;

let preview: Preview;
beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview.close());

async function openDocument() {
  const beforeLoad = (page: Page) => stubPdfResponses(page, createSamplePdf({ pageCount: 104 }));
  const page = await preview.openPage('/documents/kanun-5442', { beforeLoad });
  onTestFinished(() => page.context().close());
  return page;
}

function openPdf(page: Page) {
  return page.getByRole('link', { name: 'PDF’yi aç' }).first().click();
}

async function goOffline(page: Page) {
  await page.route('**/*.pdf', (route) => route.abort());
  await setOnline(page, false);
}

/** Publishes a PDF for `documentId` with the editor CLI, and returns the backend's URL. */
async function startBackendWithMirror(documentId: string) {
  const testDatabase = await createSeededDatabase();
  onTestFinished(testDatabase.drop);
  const directory = createTemporaryDirectory();
  writeFileSync(path.join(directory, `${documentId}.pdf`), createSamplePdf());
  expect(await runEditor(testDatabase.url, ['import-pdfs', directory])).toMatchObject({ exitCode: 0 });
  expect(await runEditor(testDatabase.url, ['publish'])).toMatchObject({ exitCode: 0 });
  const server = await startTestServer(testDatabase.url);
  onTestFinished(server.stop);
  return server.url;
}

it('acceptance check 10: a PDF that was opened online is drawn offline', async () => {
  const page = await openDocument();
  await openPdf(page);
  await measureInkRatio(page.frameLocator('iframe'), 1);
  await page.getByRole('button', { name: 'Geri' }).last().click();
  await page.locator('iframe').waitFor({ state: 'detached' });
  await goOffline(page);
  await openPdf(page);

  expect(await measureInkRatio(page.frameLocator('iframe'), 1)).toBeGreaterThan(MIN_INK_RATIO);
});

it('acceptance check 10: a PDF that was never opened shows the offline message', async () => {
  const page = await openDocument();
  await goOffline(page);
  await openPdf(page);

  await page.getByText('Bu PDF çevrimdışı kullanılamıyor').waitFor();
  expect(await page.locator('iframe').count()).toBe(0);
});

it('draws the page that the user jumps to', async () => {
  const page = await openDocument();
  await openPdf(page);
  await page.getByRole('button', { name: 'Sayfa 1 / 104' }).click();
  await page.getByRole('button', { name: 'Son sayfa' }).click();

  await page.getByRole('button', { name: 'Sayfa 104 / 104' }).waitFor();
  expect(await measureInkRatio(page.frameLocator('iframe'), 104)).toBeGreaterThan(MIN_INK_RATIO);
});

it("draws a PDF that the editor published, from the backend's mirror", { timeout: 180_000 }, async () => {
  // This document has no official PDF, so only the mirror can supply one.
  const documentId = 'yonetmelik-20261120-1';
  const page = await preview.openPage(`/documents/${documentId}/pdf`, {
    apiUrl: await startBackendWithMirror(documentId),
  });
  onTestFinished(() => page.context().close());

  expect(await measureInkRatio(page.frameLocator('iframe'), 1)).toBeGreaterThan(MIN_INK_RATIO);
});
