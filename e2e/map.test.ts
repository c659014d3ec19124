import { doBoundsIntersect } from '@salname/dataset/geometry/bounds';
import type { Page } from 'playwright-core';

import { isDistrictZoom } from '@/features/map/model/visibleShapes';

import { dragFingers, type Point } from './lib/gestures';
import { type PageOptions, type Preview, setOnline, startPreview } from './lib/preview';

let preview: Preview;
let page: Page;

beforeAll(async () => {
  preview = await startPreview();
});
afterEach(() => page.context().close());
afterAll(() => preview.close());

/** Waits until the sharp canvas is shown at its own scale and stays there. */
async function waitForCamera() {
  let previousBox = '';
  await vi.waitUntil(
    async () => {
      const box = (await page.getByTestId('map-canvas').last().boundingBox())!;
      const isSettled =
        Math.abs(box.x - (await page.getByTestId('svg-map').boundingBox())!.x + 80) < 0.5 &&
        JSON.stringify(box) === previousBox;
      previousBox = JSON.stringify(box);
      return isSettled;
    },
    { interval: 400, timeout: 30_000 },
  );
}

async function openMap(route: string, options?: PageOptions) {
  page = await preview.openPage(route, { language: 'en', ...options });
  // The camera rests on the country until the unit's geometry has loaded.
  if (route.includes('unit=')) await page.getByTestId(/^map-focus-/).waitFor();
  await waitForCamera();
}

/** The canvas is placed on a plane of 100 map units to the point. */
function getDrawnCamera() {
  return page
    .getByTestId('map-canvas')
    .last()
    .evaluate((canvas) => {
      const { a: scale, e: x, f: y } = new DOMMatrix(getComputedStyle(canvas).transform);
      return { x: 100 * x, y: 100 * y, resolution: 100 * scale };
    });
}

async function getShapeBox(testId: string) {
  const { x, y, width, height } = (await page.getByTestId(testId).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2, width };
}

async function pinchOpen({ x, y }: Point) {
  await dragFingers(page, [
    { from: { x, y: y - 20 }, to: { x, y: y - 110 } },
    { from: { x, y: y + 20 }, to: { x, y: y + 110 } },
  ]);
  await waitForCamera();
}

async function tapShape(testId: string) {
  const { x, y } = await getShapeBox(testId);
  await page.touchscreen.tap(x, y);
}

function waitForCard(name: string) {
  return page.getByTestId('map-card').getByRole('heading', { name }).waitFor();
}

test('acceptance check 1: offline, the map shows 81 province boundaries', async () => {
  await openMap('/');
  await setOnline(page, false);
  expect(await page.getByTestId(/^map-province-/).count()).toBe(81);
});

test('acceptance check 2: pinching into Bursa shows its districts, and a tap shows the district governor', async () => {
  await openMap('/');
  while (!isDistrictZoom(await getDrawnCamera())) await pinchOpen(await getShapeBox('map-province-16'));
  await tapShape('map-district-1783');
  await waitForCard('Büyükorhan');
  expect(await page.getByTestId('map-card').innerText()).toMatch(/Elif Çelik\s+District Governor/);
});

test('a pinch keeps the point between the fingers in position', async () => {
  await openMap('/');
  const boxBefore = await getShapeBox('map-province-06');
  await pinchOpen(boxBefore);
  const boxAfter = await getShapeBox('map-province-06');
  expect(boxAfter.width).toBeGreaterThan(2 * boxBefore.width);
  expect(Math.hypot(boxAfter.x - boxBefore.x, boxAfter.y - boxBefore.y)).toBeLessThan(20);
});

test('a double tap zooms in and selects nothing', async () => {
  await openMap('/');
  const { x, y, width } = await getShapeBox('map-province-06');
  await page.mouse.dblclick(x, y);
  await waitForCamera();
  expect((await getShapeBox('map-province-06')).width / width).toBeCloseTo(2.5, 0);
  expect(await page.getByTestId('map-card').count()).toBe(0);
});

test('a small district of İstanbul can be tapped', async () => {
  await openMap('/?unit=1186');
  await tapShape('map-district-1327');
  await waitForCard('Fatih');
});

test.each([
  ['pan', [{ from: { x: 200, y: 400 }, to: { x: 120, y: 300 } }]],
  [
    'pinch',
    [
      { from: { x: 200, y: 380 }, to: { x: 200, y: 300 } },
      { from: { x: 200, y: 420 }, to: { x: 200, y: 500 } },
    ],
  ],
])('a %s causes no React commit until it ends', async (_name, fingers) => {
  // React reports each commit to this hook, in a production build too.
  const script = `window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = { supportsFiber: true, inject: () => 1, onCommitFiberRoot: () => commitCount++ };
    addEventListener('pointerdown', () => (commitCount = 0), { capture: true, once: true });
    addEventListener('pointerup', () => (window.commitCountAtRelease = commitCount), { capture: true, once: true });`;
  await openMap('/', { beforeLoad: (newPage) => newPage.addInitScript(script) });
  await dragFingers(page, fingers);
  await page.waitForFunction('commitCount > 0');
  expect(await page.evaluate('commitCountAtRelease')).toBe(0);
});

test.each([
  ['/', 'phone'],
  ['/', 'tablet'],
  ['/?unit=34', 'phone'],
  ['/?unit=1783', 'tablet'],
] as const)('the rendered labels at %s on a %s do not overlap', async (route, viewport) => {
  await openMap(route, { viewport });
  const boxes = await page
    .getByTestId(/^map-label-/)
    .evaluateAll((labels) => labels.map((label) => label.getBoundingClientRect().toJSON()));
  expect(boxes.length).toBeGreaterThan(5);
  expect(boxes.filter((box, index) => boxes.slice(0, index).some((other) => doBoundsIntersect(box, other)))).toEqual(
    [],
  );
});

test('acceptance check 7: with location denied, "Near me" explains and links to settings', async () => {
  await openMap('/', { context: { permissions: [] } });
  await page.getByRole('button', { name: 'Near me' }).tap();
  await page.getByText('Location permission is needed').waitFor();
  expect(await page.getByRole('button', { name: 'Open settings' }).isVisible()).toBe(true);
});

test('acceptance check 8: "Near me" highlights the district at the position of the browser', async () => {
  await openMap('/', { context: { permissions: ['geolocation'], geolocation: { latitude: 39.79, longitude: 28.9 } } });
  await page.getByRole('button', { name: 'Near me' }).tap();
  await page.getByText('You are here').waitFor();
  await waitForCamera();
  expect((await getShapeBox('map-selection-1783')).width).toBeGreaterThan(44);
});

test.each([
  ['a small phone', { viewport: 'small' }],
  ['large text', { fontScale: 2 }],
] as const)('the longest district name fits on one line of the card with %s', async (_name, options) => {
  await openMap('/?unit=1535', options);
  const heading = page.getByTestId('map-card').getByRole('heading', { name: 'Mustafakemalpaşa' });
  const lineHeight = await heading.evaluate((element) => parseFloat(getComputedStyle(element).lineHeight));
  expect((await heading.boundingBox())!.height).toBeCloseTo(lineHeight, 0);
});

test('turning a tablet keeps the selection', async () => {
  await openMap('/?unit=1783', { viewport: 'tablet' });
  await page.setViewportSize({ width: 820, height: 1180 });
  await page.getByTestId('map-side-panel').waitFor({ state: 'detached' });
  await waitForCard('Büyükorhan');
});

test('"Open" leads to the unit, and its "Show on map" leads back to a framed selection', async () => {
  await openMap('/?unit=1783');
  await page.getByRole('link', { name: 'Open', exact: true }).tap();
  await page.waitForURL('**/districts/1783');
  await page.getByRole('link', { name: 'Show on map' }).tap();
  await page.getByTestId('map-selection-1783').filter({ visible: true }).waitFor();
});
