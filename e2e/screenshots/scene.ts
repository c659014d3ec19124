import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from 'playwright-core';

import type { PageOptions, Preview } from '../lib/preview';

const SETTLE_DELAY_MS = 700;

/** One screen in one state. Each file in `scenes/` exports `scenes: Scene[]`. */
export interface Scene {
  name: string;
  route: string;
  options?: PageOptions;
  /** Brings the page into the state. `pickText` chooses the label in the page's language. */
  prepare?: (page: Page, pickText: (turkish: string, english: string) => string) => Promise<unknown>;
  /** Lengthens the window to show a page that scrolls. */
  height?: number;
}

export async function loadScenes(): Promise<Scene[]> {
  const directory = path.join(import.meta.dirname, 'scenes');
  const modules: { scenes: Scene[] }[] = await Promise.all(
    readdirSync(directory).map((fileName) => import(path.join(directory, fileName))),
  );
  return modules.flatMap(({ scenes }) => scenes);
}

export async function openScene(preview: Preview, scene: Scene, variant: PageOptions): Promise<Page> {
  const context = { ...variant.context, ...scene.options?.context };
  const page = await preview.openPage(scene.route, { ...variant, ...scene.options, context });
  const viewport = page.viewportSize();
  if (scene.height && viewport) await page.setViewportSize({ width: viewport.width, height: scene.height });
  await scene.prepare?.(page, (turkish, english) => (variant.language === 'en' ? english : turkish));
  await page.waitForTimeout(SETTLE_DELAY_MS);
  return page;
}
