import { readdirSync } from 'node:fs';
import path from 'node:path';

import { EXTERNAL_DATA_DIRECTORY } from '@salname/dataset/node/paths';
import type { Browser } from 'playwright-core';
import { onTestFinished } from 'vitest';

import { launchWebViewBrowser, measureInkRatio, openInViewer } from './lib/pdfViewerPage';

const PDF_DIRECTORY = path.join(EXTERNAL_DATA_DIRECTORY, 'pdfs');
const fileNames = readdirSync(PDF_DIRECTORY);

let browser: Browser;
beforeAll(async () => {
  browser = await launchWebViewBrowser();
});
afterAll(() => browser.close());

it('has the 8 official PDFs', () => {
  expect(fileNames).toHaveLength(8);
});

it.each(fileNames)('draws every page of %s', { timeout: 300_000 }, async (fileName) => {
  const { page, sendCommand, consoleMessages } = await openInViewer(browser, path.join(PDF_DIRECTORY, fileName));
  onTestFinished(() => page.close());
  await measureInkRatio(page, 1);
  const pageCount = await page.locator('.page').count();

  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    await sendCommand({ type: 'goToPage', pageNumber });
    const inkRatio = await measureInkRatio(page, pageNumber);
    expect(inkRatio, `page ${pageNumber} is blank`).toBeGreaterThan(0);
    expect(inkRatio, `page ${pageNumber} is black`).toBeLessThan(0.5);
  }
  // pdf.js skips an image or font that it cannot decode, with a warning. "TT" is about font hinting only.
  expect(consoleMessages.filter((message) => !message.startsWith('Warning: TT:'))).toEqual([]);
});
