import { act, screen, waitFor } from '@testing-library/react-native';
import { router as appRouter } from 'expo-router';

import { createFakePush } from '../../../../dev/push/fakePush';
import { SAMPLE_ALERT } from '../../../../dev/push/sampleAlert';
import { createNodeApi } from '../../../../dev/testing/nodeApi';
import { renderApp } from '../../../../dev/testing/renderApp';

const NEWS_PATH = '/news/iklim-kanunu-yayimlandi';

/** Launches offline, so that only an alert can start a sync. */
async function launchApp(push = createFakePush()) {
  const fetch = jest.fn(async (_url: string) => new Response(null, { status: 503 }));
  const api = { ...createNodeApi('http://127.0.0.1'), fetch };
  const { router } = await renderApp('/settings', { services: { api, push } });
  return {
    router,
    push,
    countSyncs: () => fetch.mock.calls.filter(([url]) => url.includes('/manifest')).length,
    waitForPath: (path: string) => waitFor(() => expect(router.getPathname()).toBe(path)),
    async tapAlert(payload: unknown) {
      await screen.findByText('Bildirim al', { includeHiddenElements: true });
      await act(async () => push.emitOpen(payload));
    },
  };
}

async function goBack() {
  await act(async () => appRouter.back());
}

test.each([
  [SAMPLE_ALERT.data, NEWS_PATH],
  [{ type: 'document', id: 'kanun-5442' }, '/documents/kanun-5442'],
  [{ type: 'unit', id: '63' }, '/provinces/63'],
  [{ type: 'unit', id: '1783' }, '/districts/1783'],
])('a tap on %j opens %s', async (payload, path) => {
  const app = await launchApp();

  await app.tapAlert(payload);

  await app.waitForPath(path);
});

test('a tap that launches the app opens the item, and back leads into the app', async () => {
  const push = createFakePush();
  push.emitOpen(SAMPLE_ALERT.data);
  const app = await launchApp(push);

  await app.waitForPath(NEWS_PATH);
  await goBack();

  await app.waitForPath('/settings');
});

test('a tap on an alert for the open item does not stack it twice', async () => {
  const app = await launchApp();
  await app.tapAlert(SAMPLE_ALERT.data);
  await app.waitForPath(NEWS_PATH);

  await app.tapAlert(SAMPLE_ALERT.data);
  await waitFor(() => expect(app.countSyncs()).toBe(2));
  await goBack();

  await app.waitForPath('/settings');
});

test('an alert that arrives in the foreground starts a sync and opens nothing', async () => {
  const app = await launchApp();
  await screen.findByText('Bildirim al');

  await act(async () => app.push.emitReceive(SAMPLE_ALERT.data));

  await waitFor(() => expect(app.countSyncs()).toBe(1));
  expect(app.router.getPathname()).toBe('/settings');
});

test('a record that is still missing after a sync is said to be unavailable', async () => {
  const app = await launchApp();

  await app.tapAlert({ type: 'news', id: 'n1' });

  expect(await screen.findByText('Bildirimdeki kayda şu an ulaşılamıyor.')).toBeOnTheScreen();
  expect(app.countSyncs()).toBe(1);
});

test.each([[{ type: 'poll', id: 'n1' }], [{ type: 'news', id: '../explore' }], [{ type: 'news' }], ['news'], [null]])(
  'the app opens normally from an alert with the data %j',
  async (payload) => {
    const push = createFakePush();
    push.emitOpen(payload);

    const app = await launchApp(push);

    expect(await screen.findByText('Bildirim al')).toBeOnTheScreen();
    expect(app.router.getPathname()).toBe('/settings');
  },
);
