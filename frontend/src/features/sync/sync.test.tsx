import { applyDelta } from '@salname/dataset/sync/applyDelta';
import type { Delta } from '@salname/dataset/sync/protocol';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { addFavourite, useFavourites } from '@/state/favourites';
import { useSettings } from '@/state/settings';

import { createManifest } from '../../../../dev/testing/deltaServer';
import { createNodeApi } from '../../../../dev/testing/nodeApi';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createDelta, GEREDE } from '../../../../dev/testing/syncFixtures';
import bundledState from '../../../assets/generated/datasetState.json';
import { useLastSync } from './syncStores';

const HOUR_MS = 3_600_000;
const NEW_DISTRICT = { ...GEREDE, id: '9001', name: 'Örnekova' };
const NEXT_VERSION = bundledState.version + 1;
const DELTA = createDelta(bundledState.version, NEXT_VERSION, { districts: { changed: [NEW_DISTRICT] } });
const UPDATED_MESSAGE = 'The data has been updated.';
const WAIT_OPTIONS = { timeout: 20_000 };

beforeEach(() => {
  useLastSync.setState(useLastSync.getInitialState());
  jest.mocked(AppState.addEventListener).mockClear();
});

/** `pause` holds every response until the returned function is called. */
function createBackend(delta: Delta) {
  let responseGate = Promise.resolve();
  const fetch = jest.fn(async (url: string) => {
    await responseGate;
    return new Response(JSON.stringify(url.includes('/manifest') ? createManifest(delta) : delta));
  });
  function pause() {
    let resume = () => {};
    responseGate = new Promise((resolve) => (resume = resolve));
    return resume;
  }
  return { api: { ...createNodeApi('http://127.0.0.1'), fetch }, fetch, pause };
}

async function openSettings(backend = createBackend(DELTA), options: Parameters<typeof renderApp>[1] = {}) {
  const app = await renderApp('/settings', {
    language: 'en',
    isOnline: true,
    services: { api: backend.api },
    ...options,
  });
  await screen.findByText(/^Dataset version \d+$/, {}, WAIT_OPTIONS);
  return { ...app, ...backend };
}

function setLastSync(ageMs: number, contentHash = bundledState.contentHash) {
  useSettings.setState({ lastSyncAt: Date.now() - ageMs });
  useLastSync.setState({ contentHash });
}

function waitForText(text: string | RegExp) {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

function pressSyncNow() {
  return fireEvent.press(screen.getByRole('button', { name: 'Sync now' }));
}

async function returnToForeground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([event, listener]) => event === 'change' && listener('active')));
}

function getFavouriteIds() {
  return useFavourites.getState().favourites.map(({ unitId }) => unitId);
}

describe('automatic sync', () => {
  test('the first online launch syncs, and Settings shows the new version and time', async () => {
    await openSettings();
    await waitForText(UPDATED_MESSAGE);
    expect(screen.getByText(`Dataset version ${NEXT_VERSION}`)).toBeOnTheScreen();
    expect(screen.getByText(/^Last sync: \d+ \w+ \d{4}, \d\d:\d\d$/)).toBeOnTheScreen();
  });

  test('a launch within 24 hours of the last sync sends no request', async () => {
    setLastSync(23 * HOUR_MS);
    const { fetch } = await openSettings();
    await returnToForeground();
    expect(fetch).not.toHaveBeenCalled();
  });

  test('returning to the foreground after 24 hours syncs', async () => {
    setLastSync(HOUR_MS);
    await openSettings();
    await act(async () => setLastSync(25 * HOUR_MS));
    await returnToForeground();
    expect(await waitForText(UPDATED_MESSAGE)).toBeOnTheScreen();
  });

  test('an offline launch syncs once the connection returns', async () => {
    const { fetch, services } = await openSettings(undefined, { isOnline: false });
    expect(screen.getByText(/^You are offline and using the data/)).toBeOnTheScreen();
    expect(fetch).not.toHaveBeenCalled();
    await services.network.setOnline(true);
    expect(await waitForText(UPDATED_MESSAGE)).toBeOnTheScreen();
  });

  test('sync fault 11: a database restored from the bundle syncs without waiting 24 hours', async () => {
    setLastSync(HOUR_MS, DELTA.contentHash);
    await openSettings();
    expect(await waitForText(UPDATED_MESSAGE)).toBeOnTheScreen();
  });

  test('sync fault 12: a lastSyncAt in the future syncs and is corrected', async () => {
    setLastSync(-1000 * HOUR_MS);
    await openSettings();
    await waitForText(UPDATED_MESSAGE);
    expect(useSettings.getState().lastSyncAt).toBeLessThanOrEqual(Date.now());
  });
});

describe('"Sync now"', () => {
  beforeEach(() => setLastSync(HOUR_MS));

  test('records the time when the data is already current', async () => {
    const startTime = Date.now();
    await openSettings(createBackend({ ...DELTA, to: bundledState.version, contentHash: bundledState.contentHash }));
    await pressSyncNow();
    await waitForText('Your data is up to date.');
    expect(useSettings.getState().lastSyncAt).toBeGreaterThanOrEqual(startTime);
  });

  test('announces its result to a screen reader', async () => {
    await openSettings();
    await pressSyncNow();
    await waitForText(UPDATED_MESSAGE);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(UPDATED_MESSAGE);
  });

  test('sync fault 10: a second press and an automatic trigger join the running sync', async () => {
    const { fetch, pause } = await openSettings();
    const resume = pause();
    const button = screen.getByRole('button', { name: 'Sync now' });
    await fireEvent.press(button);
    await fireEvent.press(button);
    await act(async () => setLastSync(25 * HOUR_MS));
    await returnToForeground();
    await waitForText('Checking for a new version…');
    resume();

    await waitForText(UPDATED_MESSAGE);
    expect(fetch.mock.calls.filter(([url]) => url.includes('/manifest'))).toHaveLength(1);
  });

  test('a failure is explained and keeps the version, the last sync time and the favourites', async () => {
    addFavourite(GEREDE.id);
    const { lastSyncAt } = useSettings.getState();
    await openSettings(
      createBackend(createDelta(bundledState.version, NEXT_VERSION, { districts: { removed: [GEREDE.id] } })),
    );
    await pressSyncNow();

    await waitForText(/^The update could not be verified/);
    expect(screen.getByText(`Dataset version ${bundledState.version}`)).toBeOnTheScreen();
    expect(useSettings.getState().lastSyncAt).toBe(lastSyncAt);
    expect(getFavouriteIds()).toEqual([GEREDE.id]);
  });

  test('succeeds after a failure', async () => {
    const { fetch } = await openSettings();
    fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
    await pressSyncNow();
    await waitForText(/^The server could not be reached/);
    await pressSyncNow();
    expect(await waitForText(UPDATED_MESSAGE)).toBeOnTheScreen();
  });

  test('is replaced by an explanation in a build with no API URL', async () => {
    await openSettings(undefined, { services: {} });
    expect(screen.getByText(/^This build has no server address/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sync now' })).toBeNull();
  });
});

describe('favourites', () => {
  beforeEach(() => addFavourite(NEW_DISTRICT.id));

  test('a sync removes the favourite of a removed unit and keeps the others', async () => {
    addFavourite(GEREDE.id);
    const removal = createDelta(NEXT_VERSION, NEXT_VERSION + 1, { districts: { removed: [NEW_DISTRICT.id] } });
    await openSettings(createBackend(removal), {
      editDataset: (database) => applyDelta(database, bundledState, DELTA),
    });
    await waitForText(UPDATED_MESSAGE);
    expect(getFavouriteIds()).toEqual([GEREDE.id]);
  });

  test('sync fault 11: a favourite newer than the restored bundle survives the next sync', async () => {
    await openSettings();
    await waitForText(UPDATED_MESSAGE);
    expect(getFavouriteIds()).toEqual([NEW_DISTRICT.id]);
  });

  test('a server with an older version removes no favourite', async () => {
    await openSettings(createBackend(createDelta(0, bundledState.version - 1, {})));
    await waitForText('Your data is up to date.');
    expect(getFavouriteIds()).toEqual([NEW_DISTRICT.id]);
  });
});
