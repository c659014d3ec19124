import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { GENERATED_ASSETS_DIRECTORY } from '@salname/dataset/node/paths';
import { type Browser, type Locator, type Page } from 'playwright-core';

import { buildCommandScript, type ViewerCommand, type ViewerEvent } from '@/services/pdfViewerProtocol';

import { launchChromium } from './chromium';

const VIEWER_URL = pathToFileURL(path.join(GENERATED_ASSETS_DIRECTORY, 'pdfViewer.html')).href;

export interface ViewerPage {
  page: Page;
  events: ViewerEvent[];
  consoleMessages: string[];
  sendCommand(command: ViewerCommand): Promise<void>;
}

/** The flag is Chromium's form of the WebView's `allowFileAccessFromFileURLs`. */
export async function launchWebViewBrowser(): Promise<Browser> {
  return launchChromium(['--allow-file-access-from-files']);
}

/** Opens `filePath` as the phone does: from a `file:` page, with react-native-webview's bridge object. */
export async function openInViewer(browser: Browser, filePath: string): Promise<ViewerPage> {
  const page = await browser.newPage({
    viewport: { width: 390, height: 700 },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
  });
  const events: ViewerEvent[] = [];
  const consoleMessages: string[] = [];
  page.on('console', (message) => consoleMessages.push(message.text()));
  await page.exposeFunction('recordEvent', (message: string) => events.push(JSON.parse(message)));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (message) => window.recordEvent(message) }');
  await page.goto(VIEWER_URL);

  async function sendCommand(command: ViewerCommand): Promise<void> {
    await page.evaluate(buildCommandScript(command));
  }
  await sendCommand({ type: 'open', fileUri: pathToFileURL(filePath).href, pageLabel: 'Page' });
  return { page, events, consoleMessages, sendCommand };
}

/** Waits until the page is drawn, and returns the fraction of its canvas that is dark. */
export async function measureInkRatio(viewer: Pick<Page, 'locator'>, pageNumber: number): Promise<number> {
  const pageElement: Locator = viewer.locator(`.page[data-page-number="${pageNumber}"]`);
  // pdf.js adds the text layer's end marker after it has drawn the canvas.
  await pageElement.locator('.endOfContent').waitFor({ state: 'attached' });
  return pageElement
    .locator('canvas')
    .first()
    .evaluate((canvas: HTMLCanvasElement) => {
      const pixels = canvas.getContext('2d')?.getImageData(0, 0, canvas.width, canvas.height).data ?? [];
      let darkPixelCount = 0;
      for (let offset = 0; offset < pixels.length; offset += 4) if ((pixels[offset] ?? 0) < 160) darkPixelCount += 1;
      return darkPixelCount / (canvas.width * canvas.height);
    });
}
