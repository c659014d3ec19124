import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listDrawnIds } from '../../../../dev/testing/mapGestures';
import { renderApp } from '../../../../dev/testing/renderApp';
import { BUYUKORHAN_POSITION, createFakeLocation } from '../../../../dev/testing/services/location';

async function renderMap(overrides: Partial<ReturnType<typeof createFakeLocation>> = {}) {
  const location = Object.assign(createFakeLocation(), overrides);
  await renderApp('/', { language: 'en', services: { location } });
  await screen.findByTestId('svg-map');
  return location;
}

function pressButton(name: string) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

test('permission is not requested before the tap', async () => {
  expect((await renderMap()).permissionRequestCount).toBe(0);
});

test('acceptance check 7: a denied permission shows the explanation and a link to settings', async () => {
  const location = await renderMap({ permission: 'denied' });
  await pressButton('Near me');
  await screen.findByText(/Your position is read once/);
  await pressButton('Open settings');
  expect(location.openedSettingsPages).toEqual(['app']);
});

test('acceptance check 8: the district at the position is highlighted with "You are here"', async () => {
  await renderMap();
  await pressButton('Near me');
  await screen.findByText('You are here');
  await waitFor(() => expect(listDrawnIds('selection')).toEqual(['1783']));
});

test.each([
  [{ permission: 'blocked' as const }, 'Location permission is off', 'app'],
  [{ isServiceEnabled: false }, 'Location services are off', 'locationServices'],
])('%o has its own explanation and settings link', async (overrides, expectedTitle, expectedPage) => {
  const location = await renderMap(overrides);
  await pressButton('Near me');
  await screen.findByText(expectedTitle);
  await pressButton('Open settings');
  expect(location.openedSettingsPages).toEqual([expectedPage]);
});

test('a position abroad gives the nearest district and its distance', async () => {
  await renderMap({ position: { latitude: 52.52, longitude: 13.405, accuracyMetres: 20 } });
  await pressButton('Near me');
  await screen.findByText('Nearest');
  expect(screen.getByText(/^1,5\d\d km away$/)).toBeOnTheScreen();
});

test('a coarse position is marked approximate', async () => {
  await renderMap({ position: { ...BUYUKORHAN_POSITION, accuracyMetres: 20_000 } });
  await pressButton('Near me');
  expect(await screen.findByText('Approximate')).toBeOnTheScreen();
});

test('a failed reading shows "Location unavailable."', async () => {
  await renderMap({ readPosition: () => Promise.reject(new Error('No fix')) });
  await pressButton('Near me');
  expect(await screen.findByText('Location unavailable.')).toBeOnTheScreen();
});

test('the position is not stored', async () => {
  await renderMap();
  await pressButton('Near me');
  await screen.findByText('You are here');
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toContain(String(BUYUKORHAN_POSITION.latitude));
});
