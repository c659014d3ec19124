import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { REPOSITORY_ROOT } from '@salname/dataset/node/paths';
import type { BrowserContextOptions, Page } from 'playwright-core';
import sirv from 'sirv';

import { launchChromium } from './chromium';
import { buildFontScaleScript } from './fontScale';

export const VIEWPORTS = {
  small: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

export interface PageOptions {
  language?: 'tr' | 'en';
  theme?: 'light' | 'dark';
  viewport?: keyof typeof VIEWPORTS;
  fontScale?: number;
  /** Leave out for a build with no backend. */
  apiUrl?: string;
  /** Initial states of persisted stores, by store name. */
  stores?: Record<string, object>;
  /** Playwright's options, such as `geolocation` and `permissions`. */
  context?: BrowserContextOptions;
  beforeLoad?: (page: Page) => Promise<unknown>;
}

export interface Preview {
  url: string;
  /** Opens the app at `route` in a new browser context, as after a fresh install. */
  openPage(route: string, options?: PageOptions): Promise<Page>;
  close(): Promise<void>;
}

/** Serves the built preview on a free port and starts Chromium. */
export async function startPreview(chromiumArguments: string[] = []): Promise<Preview> {
  const server = createServer(
    sirv(path.join(REPOSITORY_ROOT, 'dev/dist'), { single: true, dev: true, dotfiles: true }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const browser = await launchChromium(chromiumArguments);

  async function openPage(route: string, options: PageOptions = {}): Promise<Page> {
    const { language = 'tr', theme = 'light', viewport = 'phone', fontScale, apiUrl, stores = {} } = options;
    const localStorage = Object.entries(stores).map(([name, state]) => ({
      name: `salname.${name}`,
      value: JSON.stringify({ state, version: 1 }),
    }));
    const context = await browser.newContext({
      viewport: VIEWPORTS[viewport],
      hasTouch: true,
      locale: language === 'tr' ? 'tr-TR' : 'en-GB',
      colorScheme: theme,
      storageState: {
        cookies: [],
        origins: [
          { origin: url, localStorage: [...localStorage, { name: 'salname.preview.apiUrl', value: apiUrl ?? '' }] },
        ],
      },
      ...options.context,
    });
    if (fontScale) await context.addInitScript(buildFontScaleScript(fontScale));
    const page = await context.newPage();
    page.on('pageerror', (error) => console.error(`Uncaught error at ${route}: ${error.stack}`));
    await options.beforeLoad?.(page);
    await page.goto(url + route);
    await page.locator('[role=heading], [role=tab], [role=button]').filter({ visible: true }).first().waitFor();
    return page;
  }

  return {
    url,
    openPage,
    async close() {
      await browser.close();
      server.close();
    },
  };
}

/** Tells the app that the network is gone, while its bundled files stay readable as on a phone. */
export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(navigator, 'onLine', { value, configurable: true });
    window.dispatchEvent(new Event(value ? 'online' : 'offline'));
  }, isOnline);
}
