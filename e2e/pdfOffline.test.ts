import type { Page } from 'playwright-core';
import { onTestFinished } from 'vitest';

import { createSamplePdf } from '../dev/testing/samplePdf';
import { stubPdfResponses } from './lib/pdfResponses';
import { measureInkRatio } from './lib/pdfViewerPage';
import { type Preview, setOnline, startPreview } from './lib/preview';

let preview: Preview;
beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview.close());

async function openPdfOnline() {
  const beforeLoad = (page: Page) => stubPdfResponses(page, createSamplePdf({ pageCount: 104 }));
  const page = await preview.openPage('/documents/kanun-5442/pdf', { beforeLoad });
  onTestFinished(() => page.context().close());
  await measureInkRatio(page.frameLocator('iframe'), 1);
  return page;
}

/** Navigates without a reload, which would empty the preview's file cache. */
async function navigate(page: Page, route: string) {
  await page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, route);
}

async function leaveViewerAndGoOffline(page: Page) {
  await page.getByRole('button', { name: 'Geri' }).click();
  await page.locator('iframe').waitFor({ state: 'detached' });
  await page.route('**/*.pdf', (route) => route.abort());
  await setOnline(page, false);
}

it('acceptance check 10: a PDF that was opened online is drawn offline', async () => {
  const page = await openPdfOnline();
  await leaveViewerAndGoOffline(page);
  await navigate(page, '/documents/kanun-5442/pdf');

  expect(await measureInkRatio(page.frameLocator('iframe'), 1)).toBeGreaterThan(0.01);
});

it('acceptance check 10: a PDF that was never opened shows the offline message', async () => {
  const page = await openPdfOnline();
  await leaveViewerAndGoOffline(page);
  await navigate(page, '/documents/kanun-3071/pdf');

  await page.getByText('Bu PDF çevrimdışı kullanılamıyor').waitFor();
  expect(await page.locator('iframe').count()).toBe(0);
});

it('draws the page that the user jumps to', async () => {
  const page = await openPdfOnline();
  await page.getByRole('button', { name: 'Sayfa 1 / 104' }).click();
  await page.getByRole('button', { name: 'Son sayfa' }).click();

  await page.getByRole('button', { name: 'Sayfa 104 / 104' }).waitFor();
  expect(await measureInkRatio(page.frameLocator('iframe'), 104)).toBeGreaterThan(0.01);
});
