import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { GENERATED_ASSETS_DIRECTORY } from '@salname/dataset/node/paths';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { getDrawnCamera, listDrawnIds, panMap, pinchMap, tapMap } from '../../../../dev/testing/mapGestures';
import { renderApp, TABLET_WINDOW } from '../../../../dev/testing/renderApp';
import { BUYUKORHAN_POSITION as BUYUKORHAN } from '../../../../dev/testing/services/location';
import { getZoom } from './model/camera';

const BLACK_SEA = { latitude: 42.5, longitude: 30 };

async function renderMap(...parameters: Parameters<typeof renderApp>) {
  const app = await renderApp(...parameters);
  await screen.findByTestId('svg-map');
  return app;
}

function findCardTitle(name: string) {
  return screen.findByRole('heading', { name });
}

function pressButton(name: string) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

/** Fails the first read of an asset whose path contains `name`. */
function createFailingAssets(name: string) {
  let hasFailed = false;
  return {
    async readText(assetPath: string) {
      if (hasFailed || !assetPath.includes(name))
        return readFile(path.join(GENERATED_ASSETS_DIRECTORY, assetPath), 'utf8');
      hasFailed = true;
      throw new Error('EIO');
    },
  };
}

afterEach(() => jest.restoreAllMocks());

describe('gestures', () => {
  test('acceptance check 1: an offline first launch shows the 81 province boundaries', async () => {
    await renderMap('/');
    expect(listDrawnIds('province')).toHaveLength(81);
  });

  test('acceptance check 2: zooming in shows districts, and tapping one shows its district governor', async () => {
    await renderMap('/');
    await pinchMap(BUYUKORHAN, 12);
    await waitFor(() => expect(listDrawnIds('district')).toContain('1783'));
    await tapMap(BUYUKORHAN);
    await findCardTitle('Büyükorhan');
    expect(screen.getByRole('link', { name: /Kaymakam/ })).toHaveTextContent(/Elif Çelik/);
  });

  test('tapping a province shows its districts', async () => {
    await renderMap('/');
    await tapMap(BUYUKORHAN);
    await findCardTitle('Bursa');
    await waitFor(() => expect(listDrawnIds('district')).toContain('1783'));
  });

  test('panning at district zoom loads the districts that come into view', async () => {
    await renderMap('/');
    await pinchMap(BUYUKORHAN, 12);
    await waitFor(() => expect(listDrawnIds('borders')).toContain('16'));
    expect(listDrawnIds('borders')).not.toContain('06');
    await panMap(-600, 0);
    await waitFor(() => expect(listDrawnIds('borders')).toContain('06'));
  });

  test('tapping the sea closes the card', async () => {
    await renderMap('/?unit=16');
    await findCardTitle('Bursa');
    await tapMap(BLACK_SEA);
    await waitFor(() => expect(screen.queryByTestId('map-card')).toBeNull());
  });

  test('the reset control returns to the whole country', async () => {
    await renderMap('/');
    await pinchMap(BUYUKORHAN, 12);
    await fireEvent.press(await screen.findByRole('button', { name: 'Tüm Türkiye’yi göster' }));
    await waitFor(() => expect(listDrawnIds('province')).toHaveLength(81));
  });
});

describe('selection', () => {
  test('a link with a unit selects and frames it', async () => {
    await renderMap('/?unit=1186');
    await findCardTitle('Beyoğlu');
    await waitFor(() => expect(getZoom(getDrawnCamera())).toBeGreaterThan(10));
  });

  test('the same link works again after the card is closed', async () => {
    await renderMap('/?unit=1783');
    await findCardTitle('Büyükorhan');
    await pressButton('Kapat');
    await act(async () => router.navigate('/?unit=1783'));
    expect(await findCardTitle('Büyükorhan')).toBeOnTheScreen();
  });

  test.each(['9999', 'constructor', "1'--"])('a link with the unknown unit %s says so', async (unitId) => {
    await renderMap(`/?unit=${unitId}`);
    expect(await findCardTitle('Kayıt bulunamadı')).toBeOnTheScreen();
  });

  test('a district without bundled geometry gets a card that says the map omits it', async () => {
    await renderMap('/?unit=9001', {
      editDataset: (database) =>
        database.executeScript(`CREATE TEMP TABLE added AS SELECT * FROM districts WHERE id = '1783';
          UPDATE added SET id = '9001', name = 'Örnekköy'; INSERT INTO districts SELECT * FROM added`),
    });
    expect(await screen.findByText('Bu birimin sınırları henüz haritada yok.')).toBeOnTheScreen();
  });

  test('a central district shows the governor', async () => {
    await renderMap('/?unit=1199');
    expect(await screen.findByRole('link', { name: /Bolu Valisi/ })).toBeOnTheScreen();
  });

  test('"Open" leads to the unit', async () => {
    const { router: app } = await renderMap('/?unit=1783');
    await fireEvent.press(await screen.findByRole('link', { name: 'Aç' }));
    await waitFor(() => expect(app.getPathname()).toBe('/districts/1783'));
  });

  test('Android back steps from a district to its province, then to the country', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const pressBack = () => act(async () => addListener.mock.calls.at(-1)![1]({} as never));
    await renderMap('/?unit=1783');
    await waitFor(() => expect(listDrawnIds('selection')).toEqual(['1783']));
    await pressBack();
    await findCardTitle('Bursa');
    await pressBack();
    await waitFor(() => expect(listDrawnIds('province')).toHaveLength(81));
  });

  test('the title of the list keeps Turkish letter case in English', async () => {
    await renderMap('/?unit=35', { language: 'en' });
    await findCardTitle('İzmir');
    await pressButton('Show as a list');
    expect(await screen.findByText('DISTRICTS OF İZMİR')).toBeOnTheScreen();
  });

  test('the list selects a unit without the map', async () => {
    await renderMap('/?unit=16');
    await findCardTitle('Bursa');
    await pressButton('Liste olarak göster');
    await fireEvent.press(await screen.findByRole('button', { name: /Gemlik/ }));
    expect(await findCardTitle('Gemlik')).toBeOnTheScreen();
  });

  test('a wide window shows the card in a side panel', async () => {
    await renderMap('/?unit=16', { windowSize: TABLET_WINDOW });
    expect(await within(screen.getByTestId('map-side-panel')).findByTestId('map-card')).toBeOnTheScreen();
  });
});

describe('layers', () => {
  test("the card gives the unit's value and rank on the layer", async () => {
    await renderMap('/?unit=63');
    await fireEvent.press(screen.getByRole('radio', { name: 'Nüfus' }));
    expect(await screen.findByText('81 il içinde 8.')).toBeOnTheScreen();
    expect(screen.getByText('2.265.800 kişi')).toBeOnTheScreen();
  });

  test.each([
    ['/', 'percent · TÜİK 2007–2025'],
    ['/?unit=1783', 'percent · TÜİK 2018–2025'],
  ])('the change legend at %s reads "%s"', async (url, expectedText) => {
    await renderMap(url, { language: 'en' });
    await fireEvent.press(screen.getByRole('radio', { name: 'Change' }));
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('unreadable assets', () => {
  test('a retry recovers the map', async () => {
    await renderApp('/', { services: { assets: createFailingAssets('country') } });
    await fireEvent.press(await screen.findByRole('button', { name: 'Yeniden dene' }));
    expect(await screen.findByTestId('svg-map')).toBeOnTheScreen();
  });

  test("a retry recovers a province's districts", async () => {
    await renderMap('/?unit=16', { services: { assets: createFailingAssets('province-16') } });
    await fireEvent.press(await screen.findByRole('button', { name: 'Yeniden dene' }));
    await waitFor(() => expect(listDrawnIds('district')).toContain('1783'));
  });
});
