import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { GENERATED_ASSETS_DIRECTORY, REPOSITORY_ROOT } from '@salname/dataset/node/paths';
import type { Database } from '@salname/dataset/sqlite/database';
import { act, configure, render } from '@testing-library/react-native';
import { ExpoRoot, usePathname, useUnstableGlobalHref } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { useLayoutEffect } from 'react';
import { Dimensions } from 'react-native';

import { openDataset } from '@/database/openDataset';
import { deviceBackButton } from '@/services/device/backButton';
import { type Services, ServicesContext } from '@/services/services';
import { useFavourites } from '@/state/favourites';
import { type Settings, useSettings } from '@/state/settings';

import RootLayout, { ErrorBoundary, unstable_settings } from '../../frontend/app/_layout';
import { BUNDLED_DATABASE_PATH } from './databases';
import { createFileStorage } from './fileStorage';
import { createNodeApi } from './nodeApi';
import { createFakeBaseMap } from './services/baseMap';
import { createFakeFileCache } from './services/fileCache';
import { createFakeLocation } from './services/location';
import { createFakePdfView } from './services/pdfView';
import { createFakePush } from './services/push';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };

configure({ asyncUtilTimeout: 20_000 });

const route = { pathname: '', href: '' };

function ObservedRootLayout() {
  const pathname = usePathname();
  const href = useUnstableGlobalHref();
  useLayoutEffect(() => void Object.assign(route, { pathname, href }));
  return <RootLayout />;
}

const routeContext = getMockContext({
  appDir: path.join(REPOSITORY_ROOT, 'frontend/app'),
  overrides: { _layout: { default: ObservedRootLayout, ErrorBoundary, unstable_settings } },
});
// On a cold cache Babel needs a minute for the routes, which must not count against a test's timeout.
routeContext.keys().forEach(routeContext);

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'salname-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true, force: true }));

beforeEach(async () => {
  useFavourites.setState(useFavourites.getInitialState());
  useSettings.setState(useSettings.getInitialState());
  await AsyncStorage.clear();
});

function readAsset(relativePath: string) {
  return readFileSync(path.join(GENERATED_ASSETS_DIRECTORY, relativePath), 'utf8');
}

function createFakeNetwork(isOnline: boolean) {
  const listeners = new Set<() => void>();
  return {
    isOnline: () => isOnline,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async setOnline(value: boolean) {
      isOnline = value;
      await act(async () => listeners.forEach((listener) => listener()));
    },
  };
}

export function setWindowSize(size: { width: number; height: number }) {
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
}

interface RenderOptions {
  language?: Settings['language'];
  isOnline?: boolean;
  windowSize?: { width: number; height: number };
  services?: Partial<Services>;
  /** Edits the app's copy of the bundled dataset before the launch. */
  editDataset?: (database: Database) => Promise<unknown>;
}

/** Launches the whole app at `url`, offline and in Turkish by default, on the bundled dataset in real SQLite. */
export async function renderApp(url: string, options: RenderOptions = {}) {
  const { language = 'tr', isOnline = false, windowSize = PHONE_WINDOW, editDataset } = options;
  const bundle = { filePath: BUNDLED_DATABASE_PATH, state: JSON.parse(readAsset('datasetState.json')) };
  const services = {
    api: createNodeApi(null),
    assets: { readText: async (relativePath: string) => readAsset(relativePath) },
    backButton: deviceBackButton,
    baseMap: createFakeBaseMap(),
    databaseStorage: createFileStorage(mkdtempSync(path.join(temporaryDirectory, 'app-')), bundle),
    fileCache: createFakeFileCache(),
    location: createFakeLocation(),
    network: createFakeNetwork(isOnline),
    pdfView: createFakePdfView(),
    push: createFakePush(),
    sharing: { shareText: jest.fn(async () => {}), shareCsv: jest.fn(async () => {}) },
    systemTheme: { setTheme: jest.fn() },
    ...options.services,
  };
  if (editDataset) {
    const database = await openDataset(services.databaseStorage);
    await editDataset(database);
    await database.close();
  }
  useSettings.setState({ language });
  setWindowSize(windowSize);

  // expo-router's renderRouter turns fake timers on, but SQLite files and loopback servers run in real time.
  const { unmount } = await render(
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} location={url} />
    </ServicesContext>,
  );
  return { router: { getPathname: () => route.pathname, getPathnameWithParams: () => route.href }, services, unmount };
}
