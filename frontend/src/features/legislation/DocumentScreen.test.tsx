import type { LegalDocument } from '@salname/dataset/records/documents';
import type { Database } from '@salname/dataset/sqlite/database';
import { writeDelta } from '@salname/dataset/sqlite/rowWriter';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';

import { useSettings } from '@/state/settings';

import { createFictionalLaw, FICTIONAL_LAW_TEXT } from '../../../../dev/testing/fictionalLaw';
import { createNodeApi } from '../../../../dev/testing/nodeApi';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createDelta } from '../../../../dev/testing/syncFixtures';
import { useTextSize } from './reader/textSize';
import { useBulkDownloadState } from './useBulkDownload';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const LAW_ROUTE = '/documents/kanun-9901';
const AS_OF_TEXT = 'Metin tarihi: 2 Oca 2027';

beforeEach(() => {
  useTextSize.setState(useTextSize.getInitialState());
  useBulkDownloadState.setState(useBulkDownloadState.getInitialState());
});

function insertDocument(database: Database, document: LegalDocument) {
  return writeDelta(database, createDelta(1, 1, { documents: { changed: [document] } }));
}

/** Launches the app with the fictional law in its dataset. `server.text` is the body that a download receives. */
async function renderWithLaw(
  url: string,
  { isOnline = true, ...fields }: Partial<LegalDocument> & { isOnline?: boolean } = {},
) {
  const server = { text: FICTIONAL_LAW_TEXT };
  async function fetchText(requestUrl: string) {
    if (!requestUrl.includes('/texts/')) throw new Error(`No route for ${requestUrl}`);
    const chunks = [new TextEncoder().encode(server.text)];
    const read = async () => ({ done: chunks.length === 0, value: chunks.pop() });
    return { ok: true, body: { getReader: () => ({ read }) } } as unknown as Response;
  }
  const app = await renderApp(url, {
    isOnline,
    services: { api: { ...createNodeApi('http://127.0.0.1'), fetch: fetchText } },
    async editDataset(database) {
      await insertDocument(database, createFictionalLaw(fields));
      await insertDocument(
        database,
        createFictionalLaw({ id: 'rg-9901', duplicateOfId: 'kanun-9901', textSha256: null }),
      );
    },
  });
  return { ...app, server };
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

describe('reader', () => {
  test('a text is downloaded when it is opened', async () => {
    await renderWithLaw(LAW_ROUTE);
    expect(
      await screen.findByText('Bu Kanunun amacı, uçurtma şenliklerinin güvenle yapılmasını sağlamaktır.'),
    ).toBeOnTheScreen();
  });

  test('a duplicate gazette row shows the text of its original', async () => {
    await renderWithLaw('/documents/rg-9901');
    expect(await screen.findByText(AS_OF_TEXT)).toBeOnTheScreen();
  });

  test('a machine-read text is labelled', async () => {
    await renderWithLaw(LAW_ROUTE, { textQuality: 'ocr_model_corrected' });
    expect(await screen.findByText('Makine okuması')).toBeOnTheScreen();
  });

  test('a missing article is named', async () => {
    await renderWithLaw(`${LAW_ROUTE}?article=gecici-9`);
    expect(await screen.findByText(/^Geçici Madde 9 bu metinde bulunamadı/)).toBeOnTheScreen();
  });

  test('an article is copied with its citation', async () => {
    await renderWithLaw(LAW_ROUTE);
    await pressButton('Kopyala: Madde 1');
    await waitFor(() =>
      expect(setStringAsync).toHaveBeenCalledWith(
        expect.stringContaining('9901 sayılı Uçurtma Şenlikleri Kanunu, Madde 1 ('),
      ),
    );
  });

  test('an article is shared', async () => {
    const { services } = await renderWithLaw(LAW_ROUTE);
    await pressButton('Paylaş: Madde 1');
    await waitFor(() =>
      expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringMatching(/^Madde 1 – Amaç\n/)),
    );
  });

  test('a reference opens the law that it names', async () => {
    await renderWithLaw(LAW_ROUTE);
    await fireEvent.press(await screen.findByRole('link', { name: '2559 sayılı' }));
    expect(await screen.findByText('Polis Vazife ve Salahiyet Kanunu')).toBeOnTheScreen();
  });

  test('find wraps from the first match to the last', async () => {
    await renderWithLaw(LAW_ROUTE);
    await pressButton('Metinde bul');
    await fireEvent.changeText(screen.getByPlaceholderText('Metinde bul'), 'FENER');
    await screen.findByText('1 / 2 paragraf');
    await pressButton('Önceki eşleşme');
    expect(await screen.findByText('2 / 2 paragraf')).toBeOnTheScreen();
  });

  test('the text size applies to the body', async () => {
    await renderWithLaw(LAW_ROUTE);
    await pressButton('Yazı boyutu');
    await fireEvent.press(screen.getByRole('radio', { name: '20' }));
    expect(await screen.findByText(/^Bu Kanunun amacı/)).toHaveStyle({ fontSize: 20 });
  });
});

describe('without a text', () => {
  test('an unknown id says that the record was not found', async () => {
    await renderApp('/documents/kanun-0');
    expect(await screen.findByText('Kayıt bulunamadı')).toBeOnTheScreen();
  });

  test('before the first sync, a text is not called unpublished', async () => {
    await renderApp('/documents/kanun-5442');
    expect(await screen.findByText('Metin henüz indirilmedi')).toBeOnTheScreen();
  });

  test('an unpublished text without a PDF offers the official page', async () => {
    useSettings.setState({ lastSyncAt: Date.now() });
    await renderApp('/documents/rg-20251028-1');
    expect(await screen.findByText('Metin yayımlanmadı')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resmî sayfada oku' })).toBeOnTheScreen();
  });

  test('a text that is opened offline arrives when the network returns', async () => {
    const { services } = await renderWithLaw(LAW_ROUTE, { isOnline: false });
    await screen.findByText(/^Çevrimdışısınız/);
    await services.network.setOnline(true);
    expect(await screen.findByText(AS_OF_TEXT)).toBeOnTheScreen();
  });

  test('a damaged download can be retried', async () => {
    const { server, services } = await renderWithLaw(LAW_ROUTE, { isOnline: false });
    server.text = 'Bozuk.';
    await services.network.setOnline(true);
    await screen.findByText(/^İnen metin doğrulanamadı/);
    server.text = FICTIONAL_LAW_TEXT;
    await pressButton('Yeniden dene');
    expect(await screen.findByText(AS_OF_TEXT)).toBeOnTheScreen();
  });
});

describe('offline texts', () => {
  test('a core text is stored after a sync and reads offline', async () => {
    const { services } = await renderWithLaw('/settings', { isCore: true });
    await screen.findByText('İndirilebilecek metin: 1');
    await act(async () => useSettings.setState({ lastSyncAt: Date.now() }));
    await screen.findByText('Cihazdaki metin: 1');
    await services.network.setOnline(false);
    await act(async () => router.push(LAW_ROUTE));
    expect(await screen.findByText(AS_OF_TEXT)).toBeOnTheScreen();
  });

  test('Settings downloads every text', async () => {
    await renderWithLaw('/settings');
    await pressButton(/^Tümünü indir/);
    expect(await screen.findByText('Yayımlanan bütün metinler indirildi')).toBeOnTheScreen();
  });

  test('Settings says why a download failed', async () => {
    const { server } = await renderWithLaw('/settings');
    server.text = 'Bozuk.';
    await pressButton(/^Tümünü indir/);
    expect(await screen.findByText(/^İnen metin doğrulanamadı/)).toBeOnTheScreen();
  });

  test('Settings removes the texts after a confirmation', async () => {
    await renderWithLaw('/settings');
    await pressButton(/^Tümünü indir/);
    await pressButton('Metinleri kaldır');
    await pressButton('Kaldır');
    expect(await screen.findByText('Cihazda metin yok')).toBeOnTheScreen();
  });
});
