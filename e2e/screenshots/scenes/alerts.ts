import type { Page } from 'playwright-core';

import type { PageOptions } from '../../lib/preview';
import type { Scene } from '../scene';

const API_URL = 'http://127.0.0.1:3000';
const INSTALL_ID = '00000000-0000-4000-8000-000000000000';

/** Intercepts every request to the backend, and answers those to /devices with `status`. */
function createOptions(status: number, alerts: object = {}): PageOptions {
  return {
    apiUrl: API_URL,
    stores: { alerts },
    beforeLoad: (page) =>
      page.route(`${API_URL}/**`, (route) =>
        route.fulfill({ status: route.request().url().includes('/devices') ? status : 503 }),
      ),
  };
}

async function denyPermission(page: Page, pickText: (turkish: string, english: string) => string): Promise<void> {
  await page.evaluate(() => localStorage.setItem('salname.preview.pushDenied', 'true'));
  await page.reload();
  await page.getByRole('switch', { name: pickText('Bildirim al', 'Get alerts') }).click();
}

async function openUnknownTarget(page: Page, pickText: (turkish: string, english: string) => string): Promise<void> {
  await page.evaluate(() => emitAlert({ title: 'Unknown target', data: { type: 'news', id: 'no-such-item' } }));
  await page.getByText('Unknown target').click();
  await page.getByText(pickText('kayda şu an ulaşılamıyor', 'is unavailable right now')).waitFor();
}

const SETTINGS = { route: '/settings', height: 1300 };

export const scenes: Scene[] = [
  { ...SETTINGS, name: 'alerts-off', options: createOptions(204) },
  { ...SETTINGS, name: 'alerts-on', options: createOptions(204, { pushEnabled: true, topics: ['appointments'] }) },
  { ...SETTINGS, name: 'alerts-no-topics', options: createOptions(204, { pushEnabled: true, topics: [] }) },
  { ...SETTINGS, name: 'alerts-denied', options: createOptions(204), prepare: denyPermission },
  { ...SETTINGS, name: 'alerts-unavailable' },
  { ...SETTINGS, name: 'alerts-registration-failed', options: createOptions(503, { pushEnabled: true }) },
  { ...SETTINGS, name: 'alerts-unregistration-failed', options: createOptions(503, { installId: INSTALL_ID }) },
  { route: '/settings', name: 'alerts-unknown-target', options: createOptions(204), prepare: openUnknownTarget },
];
