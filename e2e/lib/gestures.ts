import type { Page } from 'playwright-core';

export interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 12;
const STEP_DELAY_MS = 16;

/** Moves each finger from `from` to `to` with real touch events. One finger swipes; two pinch. */
export async function dragFingers(page: Page, fingers: { from: Point; to: Point }[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const progress = step / STEP_COUNT;
    const touchPoints = fingers.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
    await page.waitForTimeout(STEP_DELAY_MS);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
