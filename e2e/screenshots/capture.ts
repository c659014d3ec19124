/** Usage: capture.ts [scene name pattern] [variant name pattern]. Writes `screenshots/<variant>/<scene>.png`. */
import path from 'node:path';

import { REPOSITORY_ROOT } from '@salname/dataset/node/paths';
import pMap from 'p-map';

import { type PageOptions, startPreview } from '../lib/preview';
import { loadScenes, openScene } from './scene';

const VARIANTS: Record<string, PageOptions> = {
  'tr-light': {},
  'tr-dark': { theme: 'dark' },
  'en-light': { language: 'en' },
  'en-dark': { language: 'en', theme: 'dark' },
  'small-tr': { viewport: 'small' },
  'small-en': { viewport: 'small', language: 'en', theme: 'dark' },
  'large-text-tr': { fontScale: 2 },
  'large-text-en': { fontScale: 2, language: 'en', theme: 'dark' },
  'tablet-tr': { viewport: 'tablet' },
  'tablet-en': { viewport: 'tablet', language: 'en', theme: 'dark' },
};

const [scenePattern = '', variantPattern = ''] = process.argv.slice(2);
const scenes = (await loadScenes()).filter(({ name }) => name.match(scenePattern));
const variants = Object.entries(VARIANTS).filter(([name]) => name.match(variantPattern));
const preview = await startPreview();

await pMap(
  variants.flatMap(([variantName, variant]) => scenes.map((scene) => ({ variantName, variant, scene }))),
  async ({ variantName, variant, scene }) => {
    const outputPath = path.join('screenshots', variantName, `${scene.name}.png`);
    try {
      const page = await openScene(preview, scene, { ...variant, context: { deviceScaleFactor: 2 } });
      await page.screenshot({ path: path.join(REPOSITORY_ROOT, outputPath) });
      await page.context().close();
      console.log(outputPath);
    } catch (error) {
      console.error(`${outputPath} failed: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  },
  { concurrency: 3 },
);
await preview.close();
