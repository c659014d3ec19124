import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser, Page } from 'playwright-core';
import { onTestFinished } from 'vitest';

import { startLoopbackServer } from '../dev/testing/loopbackServer';
import { createSamplePdf } from '../dev/testing/samplePdf';
import { createTemporaryDirectory } from '../dev/testing/temporaryDirectory';
import { launchWebViewBrowser, measureInkRatio, openInViewer } from './lib/pdfViewerPage';

const POLL_OPTIONS = { timeout: 20_000 };

let browser: Browser;
beforeAll(async () => {
  browser = await launchWebViewBrowser();
});
afterAll(() => browser.close());

async function openPdf(content: Buffer | string) {
  const filePath = path.join(createTemporaryDirectory(), 'sample.pdf');
  writeFileSync(filePath, content);
  const viewer = await openInViewer(browser, filePath);
  onTestFinished(() => viewer.page.close());
  return viewer;
}

async function openDrawnPdf(options: Parameters<typeof createSamplePdf>[0] = {}) {
  const viewer = await openPdf(createSamplePdf(options));
  await measureInkRatio(viewer.page, 1);
  return viewer;
}

/** Moves two fingers apart around (`x`, `y`), to `factor` times their distance. */
async function pinch(page: Page, x: number, y: number, factor: number) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (radius: number) => [
    { id: 0, x: x - radius, y },
    { id: 1, x: x + radius, y },
  ];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(40) });
  await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(40 * factor) });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function getFirstPageBox(page: Page) {
  return (await page.locator('.page').first().boundingBox())!;
}

it('draws a page whose font is not embedded, without a warning', async () => {
  const { page, consoleMessages } = await openDrawnPdf();

  expect(await measureInkRatio(page, 1)).toSatisfy((ratio: number) => ratio > 0.01 && ratio < 0.2);
  expect(consoleMessages).toEqual([]);
});

it('reports the page number and count after a jump', async () => {
  const { events, sendCommand } = await openDrawnPdf({ pageCount: 104 });
  await sendCommand({ type: 'goToPage', pageNumber: 57 });

  await expect.poll(() => events.at(-1), POLL_OPTIONS).toEqual({ type: 'position', pageNumber: 57, pageCount: 104 });
});

it('keeps a canvas only for pages near the viewport', async () => {
  const { page, sendCommand } = await openDrawnPdf({ pageCount: 104 });
  await sendCommand({ type: 'goToPage', pageNumber: 57 });
  await measureInkRatio(page, 57);

  const pageNumbers = await page
    .locator('.page:has(canvas)')
    .evaluateAll((elements) => elements.map((element) => Number(element.dataset.pageNumber)));
  expect(pageNumbers.filter((pageNumber) => Math.abs(pageNumber - 57) > 2)).toEqual([]);
});

it('redraws at the screen resolution after a pinch', async () => {
  const { page } = await openDrawnPdf();
  await pinch(page, 195, 300, 2);

  const topCanvas = page.locator('.page').first().locator('canvas').last();
  const measurePixelRatio = () => topCanvas.evaluate((canvas: HTMLCanvasElement) => canvas.width / canvas.clientWidth);
  await expect.poll(async () => (await getFirstPageBox(page)).width, POLL_OPTIONS).toBeCloseTo(2 * 390, -1);
  await expect.poll(measurePixelRatio, POLL_OPTIONS).toBeCloseTo(2, 1);
});

it('keeps the pinched point under the fingers', async () => {
  const { page } = await openDrawnPdf();
  await pinch(page, 150, 300, 3);

  await expect.poll(async () => (await getFirstPageBox(page)).width, POLL_OPTIONS).toBeCloseTo(3 * 390, -1);
  const { x, y } = await getFirstPageBox(page);
  expect(x + 3 * 150).toBeCloseTo(150, -1);
  expect(y + 3 * 300).toBeCloseTo(300, -1);
});

it('does not zoom out below the width of the screen', async () => {
  const { page } = await openDrawnPdf();
  await pinch(page, 195, 300, 0.4);

  expect((await getFirstPageBox(page)).width).toBeCloseTo(390, -1);
});

it('zooms in on a double tap', async () => {
  const { page } = await openDrawnPdf();
  await page.mouse.dblclick(195, 20);

  expect((await getFirstPageBox(page)).width).toBeCloseTo(2.5 * 390, -1);
});

it('fits the new width after a rotation', async () => {
  const { page } = await openDrawnPdf();
  await page.setViewportSize({ width: 700, height: 390 });

  await expect.poll(async () => (await getFirstPageBox(page)).width, POLL_OPTIONS).toBeCloseTo(700, -1);
});

it("exposes a page's text to screen readers under the app's label", async () => {
  const { page } = await openDrawnPdf();

  expect(await page.getByRole('region', { name: 'Page 1', exact: true }).textContent()).toContain('Sample, page 1');
});

it('runs no script from a PDF', async () => {
  const { page } = await openPdf(
    createSamplePdf({ catalogEntries: '/OpenAction << /S /JavaScript /JS (app.alert\\(1\\)) >>' }),
  );
  const handleDialog = vi.fn((dialog) => dialog.dismiss());
  page.on('dialog', handleDialog);
  await measureInkRatio(page, 1);

  expect(handleDialog).not.toHaveBeenCalled();
});

it("does not follow a PDF's web link", async () => {
  const { page } = await openDrawnPdf({
    pageEntries: '/Annots [<< /Subtype /Link /Rect [0 0 595 842] /A << /S /URI /URI (http://127.0.0.1:9/) >> >>]',
  });
  await page.locator('.linkAnnotation').first().click();

  expect(page.url()).toMatch(/pdfViewer\.html$/);
});

it('blocks requests from the page and from its worker', async () => {
  const handleRequest = vi.fn((_request, response) => response.end());
  const server = await startLoopbackServer(handleRequest);
  onTestFinished(server.close);
  const { page } = await openDrawnPdf();
  const sendRequest = (url: string) => fetch(url, { mode: 'no-cors' }).catch(() => undefined);
  await page.evaluate(sendRequest, server.url);
  await page.workers()[0]!.evaluate(sendRequest, server.url);

  expect(handleRequest).not.toHaveBeenCalled();
});

it('reports a damaged file', async () => {
  const { events } = await openPdf('%PDF-1.7\nnot a document\n%%EOF');

  await expect.poll(() => events.at(-1), POLL_OPTIONS).toEqual({ type: 'failure', reason: 'damagedPdf' });
});
