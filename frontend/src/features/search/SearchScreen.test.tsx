import AsyncStorage from '@react-native-async-storage/async-storage';
import * as engine from '@salname/dataset/search/searchDataset';
import type { Database } from '@salname/dataset/sqlite/database';
import { writeDelta } from '@salname/dataset/sqlite/rowWriter';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router as appRouter } from 'expo-router';

import { renderApp, TABLET_WINDOW } from '../../../../dev/testing/renderApp';
import { createDelta, GOVERNOR, GOVERNOR_POSTING } from '../../../../dev/testing/syncFixtures';
import { MAX_RECENT_QUERY_COUNT, saveCurrentQuery, useRecentQueries } from './recentQueryStore';
import { startSearch, useSearchState } from './searchState';

jest.mock('@salname/dataset/search/searchDataset', () => {
  const actual = jest.requireActual('@salname/dataset/search/searchDataset');
  return { ...actual, searchDataset: jest.fn(actual.searchDataset) };
});

beforeEach(() => {
  useSearchState.setState(useSearchState.getInitialState());
  useRecentQueries.setState(useRecentQueries.getInitialState());
});

const findInput = () => screen.findByPlaceholderText('İl, ilçe, kişi, mevzuat ara');
const typeQuery = async (query: string) => fireEvent.changeText(await findInput(), query);
const findFirstLink = async () => (await screen.findAllByRole('link'))[0]!;
const getRecentTexts = () => useRecentQueries.getState().recentQueries.map(({ text }) => text);

/** Leaves one posting: the fictional governor of Bolu. */
async function replacePostings(database: Database) {
  await database.executeScript(`DELETE FROM postings;
    INSERT INTO sources VALUES ('sample-source', 'Örnek', 'https://example.org/', 'Örnek Yayın', NULL)`);
  const postings = { changed: [{ ...GOVERNOR_POSTING, observedDate: '2026-12-19' }] };
  await writeDelta(database, createDelta(1, 1, { people: { changed: [GOVERNOR] }, postings }));
}

describe('results', () => {
  test('acceptance check 5: sanliurfa shows Şanlıurfa first in the Provinces group', async () => {
    await renderApp('/search', { isOnline: true });
    await typeQuery('sanliurfa');
    expect(await findFirstLink()).toHaveTextContent(/Şanlıurfa/);
    expect(screen.getAllByRole('heading')[0]).toHaveTextContent('İLLER');
  });

  test('acceptance check 6: diyarbakr leads to Diyarbakır', async () => {
    const { router } = await renderApp('/search');
    await typeQuery('diyarbakr');
    await fireEvent.press(await findFirstLink());
    await waitFor(() => expect(router.getPathname()).toBe('/provinces/21'));
  });

  test('the matched part of a name is highlighted', async () => {
    await renderApp('/search?q=diyar');
    expect((await screen.findAllByText('Diyar'))[0]).toHaveStyle({ backgroundColor: '#F1EAFE' });
  });

  test('each district of one name shows its province', async () => {
    await renderApp('/search?q=yenisehir');
    for (const name of ['Mersin', 'Diyarbakır', 'Bursa']) {
      expect(await screen.findByText(new RegExp(`^${name} · .* kişi$`))).toBeOnTheScreen();
    }
  });

  test('a former name appears beside the current one', async () => {
    await renderApp('/search?q=icel');
    expect(await findFirstLink()).toHaveTextContent(/Mersin \(İçel\)/);
  });

  test('an article reference opens the law at that article', async () => {
    const { router } = await renderApp('/search');
    await typeQuery('5442 11/C');
    await fireEvent.press(await screen.findByText('Madde 11/C'));
    await waitFor(() => expect(router.getPathnameWithParams()).toBe('/documents/kanun-5442?article=11&clause=C'));
  });

  test('an office holder shows the source and the confirmation date', async () => {
    await renderApp('/search?q=bolu%20valisi', { editDataset: replacePostings });
    expect(await screen.findByText('Kaynak: Örnek Yayın · Son teyit: 19 Ara 2026')).toBeOnTheScreen();
    expect(await findFirstLink()).toHaveTextContent(/Deniz Örnek.*Bolu Valisi/);
  });

  test('an office without a confirmed holder says so', async () => {
    await renderApp('/search?q=gerede%20kaymakami', { editDataset: replacePostings });
    expect(await screen.findByText('Görevdeki kaymakama ilişkin doğrulanmış kayıt yok.')).toBeOnTheScreen();
  });

  test('an English query finds a central district under its English name', async () => {
    await renderApp('/search?q=bolu%20central%20district', { language: 'en' });
    expect(await findFirstLink()).toHaveTextContent(/Central District.*Bolu/);
  });

  test('the offline banner follows the network', async () => {
    const { services } = await renderApp('/search?q=bolu');
    expect(await screen.findByText('Çevrimdışı sonuçlar')).toBeOnTheScreen();
    await services.network.setOnline(true);
    expect(screen.queryByText('Çevrimdışı sonuçlar')).toBeNull();
  });

  test('a late response does not replace a newer one', async () => {
    await renderApp('/search');
    let resolveLateResponse!: (results: engine.SearchResults) => void;
    jest.mocked(engine.searchDataset).mockReturnValueOnce(new Promise((resolve) => (resolveLateResponse = resolve)));
    await typeQuery('zzyzx');
    await typeQuery('pendik');
    await findFirstLink();
    await act(async () => {
      resolveLateResponse({ groups: [], matchedTerms: [] });
      await new Promise((resolve) => setTimeout(resolve, 20));
    });
    expect(await findFirstLink()).toHaveTextContent(/Pendik/);
  });

  test('on a tablet the results stay beside the opened record', async () => {
    const { router } = await renderApp('/search?q=pendik', { windowSize: TABLET_WINDOW });
    await fireEvent.press(await screen.findByText(/^İstanbul · .* kişi$/));
    await waitFor(() => expect(router.getPathname()).toMatch(/^\/districts\//));
    expect(await findInput()).toHaveDisplayValue('pendik');
  });
});

describe('groups', () => {
  test('a chip with its count shows only its group', async () => {
    await renderApp('/search?q=yenisehir');
    await fireEvent.press(await screen.findByRole('radio', { name: 'İlçeler 3' }));
    expect(await screen.findAllByRole('link')).toHaveLength(3);
  });

  test('"show all" lists the rest of a group', async () => {
    await renderApp('/search?q=bolu%20ilcesi');
    await fireEvent.press(await screen.findByText('Tümünü göster (9)'));
    expect(await screen.findByText('Kıbrıscık')).toBeOnTheScreen();
  });

  test('a selected group without results offers the other groups', async () => {
    await renderApp('/search?q=bolu');
    await fireEvent.press(await screen.findByRole('radio', { name: 'İller 1' }));
    await typeQuery('pendik');
    await fireEvent.press(await screen.findByText('Tüm sonuçları göster'));
    expect(await findFirstLink()).toHaveTextContent(/Pendik/);
  });
});

describe('states', () => {
  test('an example fills the field', async () => {
    await renderApp('/search');
    await fireEvent.press(await screen.findByText('bolu merkez'));
    expect(await findInput()).toHaveDisplayValue('bolu merkez');
  });

  test('one letter shows the minimum length', async () => {
    await renderApp('/search?q=a');
    expect(await screen.findByText('Aramak için en az 2 karakter yazın.')).toBeOnTheScreen();
  });

  test.each(['zzyzx', '*'])('%s shows the empty state', async (query) => {
    await renderApp('/search');
    await typeQuery(query);
    expect(await screen.findByText('Sonuç bulunamadı')).toBeOnTheScreen();
  });

  test('a failed read can be retried', async () => {
    jest.mocked(engine.searchDataset).mockRejectedValueOnce(new Error('disk I/O error'));
    await renderApp('/search?q=pendik');
    await fireEvent.press(await screen.findByText('Yeniden dene'));
    expect(await findFirstLink()).toHaveTextContent(/Pendik/);
  });

  test('the same link restores its query after an edit', async () => {
    await renderApp('/search?q=bolu');
    await typeQuery('pendik');
    await act(async () => appRouter.navigate('/search?q=bolu'));
    expect(await screen.findByDisplayValue('bolu')).toBeOnTheScreen();
  });
});

describe('recent queries', () => {
  function saveQueries(...queries: string[]) {
    for (const query of queries) {
      startSearch(query);
      saveCurrentQuery();
    }
    startSearch('');
  }

  test('opening a result stores its query on the device', async () => {
    await renderApp('/search?q=pendik');
    await fireEvent.press(await findFirstLink());
    expect(await AsyncStorage.getItem('salname.recentQueries')).toContain('"text":"pendik"');
  });

  test('typing alone stores nothing', async () => {
    await renderApp('/search?q=pendik');
    await findFirstLink();
    expect(getRecentTexts()).toEqual([]);
  });

  test('one can be removed', async () => {
    saveQueries('bolu', 'pendik');
    await renderApp('/search');
    await fireEvent.press(await screen.findByLabelText('Son aramalardan çıkar: bolu'));
    expect(getRecentTexts()).toEqual(['pendik']);
  });

  test('another spelling replaces the earlier entry and leads the list', () => {
    saveQueries('izmir', 'bolu', 'İZMİR');
    expect(getRecentTexts()).toEqual(['İZMİR', 'bolu']);
  });

  test('the oldest is dropped beyond the limit', () => {
    saveQueries('bolu', ...Array.from({ length: MAX_RECENT_QUERY_COUNT }, (_, index) => `kanun ${index}`));
    expect(getRecentTexts()).not.toContain('bolu');
  });
});
