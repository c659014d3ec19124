import type { Page } from 'playwright-core';

import { dragFingers } from '../../lib/gestures';
import type { PageOptions } from '../../lib/preview';
import type { Scene } from '../scene';

const CAMERA_DELAY_MS = 900;

function chooseLayer(turkish: string, english: string): Scene['prepare'] {
  return async (page, pickText) => {
    await page.getByRole('radio', { name: pickText(turkish, english) }).click();
    await page.waitForTimeout(CAMERA_DELAY_MS);
  };
}

const tapNearMe: Scene['prepare'] = async (page, pickText) => {
  await page.getByRole('button', { name: pickText('Yakınımda', 'Near me') }).click();
  await page.waitForTimeout(CAMERA_DELAY_MS);
};

function createLocationOptions(latitude: number, longitude: number, accuracy = 20): PageOptions {
  return { context: { permissions: ['geolocation'], geolocation: { latitude, longitude, accuracy } } };
}

const waitForCamera = (page: Page): Promise<void> => page.waitForTimeout(CAMERA_DELAY_MS);

export const scenes: Scene[] = [
  { name: 'map-country', route: '/', prepare: waitForCamera },
  { name: 'map-density', route: '/', prepare: chooseLayer('Yoğunluk', 'Density') },
  { name: 'map-population', route: '/', prepare: chooseLayer('Nüfus', 'Population') },
  { name: 'map-change', route: '/', prepare: chooseLayer('Değişim', 'Change') },
  { name: 'map-development', route: '/?unit=65', prepare: chooseLayer('Gelişmişlik', 'Development') },
  { name: 'map-province', route: '/?unit=63', prepare: waitForCamera },
  { name: 'map-small-district', route: '/?unit=1186', prepare: chooseLayer('Yoğunluk', 'Density') },
  { name: 'map-central-district', route: '/?unit=1199', prepare: waitForCamera },
  { name: 'map-long-name', route: '/?unit=1535', prepare: waitForCamera },
  { name: 'map-unknown-unit', route: '/?unit=9999' },
  { name: 'map-near-me', route: '/', options: createLocationOptions(39.79, 28.9), prepare: tapNearMe },
  { name: 'map-near-me-at-sea', route: '/', options: createLocationOptions(40.85, 27.95), prepare: tapNearMe },
  { name: 'map-near-me-denied', route: '/', options: { context: { permissions: [] } }, prepare: tapNearMe },
  {
    name: 'map-panned',
    route: '/?unit=1783',
    async prepare(page, pickText) {
      await waitForCamera(page);
      await page.getByRole('button', { name: pickText('Kapat', 'Close') }).click();
      const { width, height } = page.viewportSize()!;
      await dragFingers(page, [{ from: { x: width - 60, y: height * 0.3 }, to: { x: width - 120, y: height * 0.55 } }]);
      await waitForCamera(page);
    },
  },
  {
    name: 'map-list',
    route: '/',
    options: { viewport: 'phone' },
    async prepare(page, pickText) {
      await chooseLayer('Yoğunluk', 'Density')?.(page, pickText);
      await page.getByRole('button', { name: pickText('Liste olarak göster', 'Show as a list') }).click();
    },
  },
  {
    name: 'map-error',
    route: '/',
    options: { beforeLoad: (page) => page.route(/\/country\..*geo/, (route) => route.abort()) },
  },
  { name: 'map-loading', route: '/', options: { beforeLoad: (page) => page.route(/\/country\..*geo/, () => {}) } },
];
