import axe from 'axe-core';

import { startPreview } from './lib/preview';
import { loadScenes, openScene } from './screenshots/scene';

const MIN_TARGET_SIZE = 44;
const THEME_CHANGE_DELAY_MS = 400;
const scenes = await loadScenes();

let preview;
beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview.close());

async function findSeriousViolations(page) {
  await page.evaluate(axe.source);
  // A phone scrolls by touch, so a scroll view needs no keyboard focus.
  const { violations } = await page.evaluate(
    "axe.run({ iframes: false, rules: { 'scrollable-region-focusable': { enabled: false } } })",
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
    );
}

/** A link inside running text is exempt, as in WCAG. */
function findSmallTargets(page) {
  return page
    .locator('a, button, input, [role=button], [role=link], [role=tab], [role=radio], [role=switch]')
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter((element) => element.checkVisibility() && getComputedStyle(element).display !== 'inline')
          .filter(({ offsetWidth, offsetHeight }) => offsetWidth > 1 && Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            (element) => `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth}×${element.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

async function findProblems(page) {
  return [...(await findSeriousViolations(page)), ...(await findSmallTargets(page))];
}

test.concurrent.for(scenes)('$name has no serious axe finding and no target under 44 pt', async (scene, { expect }) => {
  const page = await openScene(preview, scene, {});
  const lightProblems = await findProblems(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.waitForFunction("matchMedia('(prefers-color-scheme: dark)').matches");
  await page.waitForTimeout(THEME_CHANGE_DELAY_MS);
  const darkProblems = await findProblems(page);
  await page.context().close();
  expect({ lightProblems, darkProblems }).toEqual({ lightProblems: [], darkProblems: [] });
});
