import type { Page } from 'playwright-core';

import { createSamplePdf } from '../../../dev/testing/samplePdf';
import { stubPdfResponses } from '../../lib/pdfResponses';
import { measureInkRatio } from '../../lib/pdfViewerPage';
import type { PageOptions } from '../../lib/preview';
import type { Scene } from '../scene';

const route = '/documents/kanun-5442/pdf';

function respondWith(body: Buffer | string, status?: number): PageOptions {
  return { beforeLoad: (page) => stubPdfResponses(page, body, status) };
}

/** Playwright cannot stall a body, so `fetch` is replaced for PDFs. */
function stallAfterOneMegabyte(totalByteCount: number): PageOptions {
  const script = `{
    const originalFetch = fetch;
    window.fetch = async (url, init) => {
      if (!String(url).endsWith('.pdf')) return originalFetch(url, init);
      const body = new ReadableStream({
        start(controller) {
          controller.enqueue(new Uint8Array(1e6));
          init.signal.onabort = () => controller.error(init.signal.reason);
        },
      });
      return new Response(body, { headers: { 'content-length': '${totalByteCount}' } });
    };
  }`;
  return { beforeLoad: (page) => page.addInitScript(script) };
}

function waitForFirstPage(page: Page): Promise<unknown> {
  return measureInkRatio(page.frameLocator('iframe'), 1);
}

const samplePdf = respondWith(createSamplePdf({ pageCount: 104 }));

export const scenes: Scene[] = [
  { name: 'pdf', route, options: samplePdf, prepare: waitForFirstPage },
  {
    name: 'pdf-jump',
    route,
    options: samplePdf,
    async prepare(page, pickText) {
      await page.getByRole('button', { name: '1 / 104' }).click();
      await page.getByRole('textbox', { name: '1–104' }).fill('120');
      await page.getByRole('button', { name: pickText('Git', 'Go'), exact: true }).click();
    },
  },
  { name: 'pdf-downloading', route, options: stallAfterOneMegabyte(2_600_000) },
  { name: 'pdf-too-large', route, options: stallAfterOneMegabyte(260_000_000) },
  { name: 'pdf-download-failed', route, options: respondWith('', 503) },
  { name: 'pdf-invalid-response', route, options: respondWith('<html></html>') },
  {
    name: 'pdf-damaged',
    route,
    options: respondWith('%PDF-1.7\n%%EOF'),
    prepare: (page, pickText) => page.getByText(pickText('PDF okunamadı', 'The PDF could not be read')).waitFor(),
  },
  {
    name: 'pdf-offline',
    route,
    options: {
      beforeLoad: (page) => page.addInitScript("Object.defineProperty(navigator, 'onLine', { value: false })"),
    },
  },
  { name: 'pdf-missing', route: '/documents/yonetmelik-20261120-1/pdf' },
  {
    name: 'cache-clear',
    route: '/settings',
    prepare: (page, pickText) =>
      page.getByRole('button', { name: pickText('Önbelleği temizle', 'Clear cache') }).click(),
  },
];
