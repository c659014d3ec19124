import type { Database } from '@salname/dataset/sqlite/database';
import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { renderApp } from '../../../../dev/testing/renderApp';
import { resetNewsFilters } from './newsFilters';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));

const ITEM_ROUTE = '/news/dundar-koyu-dogansara-baglandi';
const ITEM_TITLE = "Dündar köyü Doğanşar'a bağlandı";
const NOTICE = /bir yapay zekâ modeli yazdı/;

function runSql(sql: string) {
  return { editDataset: (database: Database) => database.query(sql) };
}

async function searchNews(query: string) {
  await fireEvent.changeText(await screen.findByLabelText('Haber ve makalelerde ara'), query);
}

beforeEach(resetNewsFilters);

describe('the list', () => {
  test('a card shows the date, the summary and the model-written label', async () => {
    await renderApp('/news');
    await searchNews('dundar');

    const card = await screen.findByRole('link', { name: /Dündar köyü Doğanşar/ });
    expect(card).toHaveTextContent(/Hafik'ten Doğanşar ilçesine.*8 Kas 2025.*Yapay zekâ metni/);
  });

  test('a card opens its item', async () => {
    const { router } = await renderApp('/news');
    await searchNews('DOĞANŞAR');
    await fireEvent.press(await screen.findByText(ITEM_TITLE));

    expect(router.getPathname()).toBe(ITEM_ROUTE);
  });

  test('the article filter hides the news items', async () => {
    await renderApp('/news');
    await screen.findByText("2027 bütçesi Resmî Gazete'de");
    await fireEvent.press(screen.getByRole('radio', { name: 'Makaleler' }));

    expect(screen.queryByText("2027 bütçesi Resmî Gazete'de")).toBeNull();
    expect(screen.getByText('Gelişmişlik kademeleri ve nüfus')).toBeOnTheScreen();
  });

  test('a query without matches can be removed', async () => {
    await renderApp('/news');
    await searchNews('zzzz');
    await fireEvent.press(await screen.findByRole('button', { name: 'Süzgeçleri kaldır' }));

    expect(await screen.findByText("2027 bütçesi Resmî Gazete'de")).toBeOnTheScreen();
  });

  test('a dataset without news says so', async () => {
    await renderApp('/news', runSql('DELETE FROM news'));

    expect(await screen.findByText('Henüz haber yok')).toBeOnTheScreen();
  });
});

describe('an item', () => {
  test('a model-written item says so', async () => {
    await renderApp(ITEM_ROUTE);

    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
  });

  test("an editor's own item has no such label", async () => {
    await renderApp(ITEM_ROUTE, runSql('UPDATE news SET isModelWritten = 0'));
    await screen.findByText(ITEM_TITLE);

    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  test.each([
    ['Hafik', '/districts/1376'],
    [/^Sivas İli, Hafik İlçesi/, '/documents/karar-20251108-11'],
  ])('the related record %s opens %s', async (text, pathname) => {
    const { router } = await renderApp(ITEM_ROUTE);
    await fireEvent.press(await screen.findByText(text));

    expect(router.getPathname()).toBe(pathname);
  });

  test('a source opens in the browser', async () => {
    await renderApp(ITEM_ROUTE);
    await fireEvent.press(await screen.findByText('resmigazete.gov.tr'));

    expect(openURL).toHaveBeenCalledWith('https://www.resmigazete.gov.tr/eskiler/2025/11/20251108-11.pdf');
  });

  test('a long list of units expands', async () => {
    await renderApp('/news/41-ile-vali-atandi');
    await fireEvent.press(await screen.findByText('Tümünü göster (41)'));

    expect(screen.getByText('Zonguldak')).toBeOnTheScreen();
  });

  test('shared text keeps the model-written label', async () => {
    const { services } = await renderApp(ITEM_ROUTE);
    await fireEvent.press(await screen.findByRole('button', { name: 'Paylaş' }));

    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('Yapay zekâ metni'));
  });

  test('the text is English in the English interface', async () => {
    await renderApp(ITEM_ROUTE, { language: 'en' });

    expect(await screen.findByText('Dündar village moves to Doğanşar')).toBeOnTheScreen();
  });

  test('a missing English text falls back to Turkish', async () => {
    await renderApp(ITEM_ROUTE, { language: 'en', ...runSql('UPDATE news SET titleEn = NULL, bodyEn = NULL') });

    expect(await screen.findByText(ITEM_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('This text is available in Turkish only.')).toBeOnTheScreen();
  });

  test('an unknown id says so', async () => {
    await renderApp('/news/unknown');

    expect(await screen.findByText('Kayıt bulunamadı')).toBeOnTheScreen();
  });
});

describe("a unit's page", () => {
  test('it lists the news about the unit', async () => {
    await renderApp('/districts/1376');

    expect(await screen.findByText(ITEM_TITLE)).toBeOnTheScreen();
  });

  test('it has no news section without news', async () => {
    await renderApp('/districts/1376', runSql('DELETE FROM news'));
    await screen.findAllByText('Hafik');

    expect(screen.queryByLabelText('Haberler ve makaleler')).toBeNull();
  });
});
