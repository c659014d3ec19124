import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import type { TransferOptions } from '@/services/fileCache';
import type { ViewerEvent } from '@/services/pdfViewerProtocol';

import { renderApp } from '../../../../dev/testing/renderApp';
import { createSamplePdf } from '../../../../dev/testing/samplePdf';
import { createFakeFileCache } from '../../../../dev/testing/services/fileCache';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));

const ROUTE = '/documents/kanun-5442/pdf';

async function renderPdfScreen({ isOnline = true } = {}) {
  const fetch = jest.fn(async () => new Response(createSamplePdf()));
  const fileCache = createFakeFileCache(fetch);
  const { services } = await renderApp(ROUTE, { isOnline, services: { fileCache } });
  return { ...services, fetch };
}

/** The download reports `totalByteCount` and then waits for its abort. */
async function renderStalledDownload(totalByteCount: number) {
  const downloadFile = jest.fn((_url: string, _fileName: string, { signal, onProgress }: TransferOptions) => {
    return new Promise<void>((_resolve, reject) => {
      signal.addEventListener('abort', reject);
      onProgress({ receivedByteCount: 1_000_000, totalByteCount });
    });
  });
  await renderApp(ROUTE, { isOnline: true, services: { fileCache: { ...createFakeFileCache(), downloadFile } } });
  return downloadFile;
}

async function emitViewerEvent(event: ViewerEvent) {
  await fireEvent(await screen.findByTestId('pdf-view'), 'event', event);
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function jumpToPage(text: string) {
  await emitViewerEvent({ type: 'position', pageNumber: 3, pageCount: 104 });
  await pressButton('Sayfa 3 / 104');
  await fireEvent.changeText(screen.getByLabelText('Sayfa numarası (1–104)'), text);
  await pressButton('Git');
}

test('the viewer is given the cached file when it is ready', async () => {
  const { pdfView } = await renderPdfScreen();
  await emitViewerEvent({ type: 'ready' });

  expect(pdfView.sendCommand).toHaveBeenCalledWith({
    type: 'open',
    fileUri: 'memory:///kanun-5442.pdf',
    pageLabel: 'Sayfa',
  });
});

test('a typed page number moves the viewer', async () => {
  const { pdfView } = await renderPdfScreen();
  await jumpToPage('57');

  expect(pdfView.sendCommand).toHaveBeenCalledWith({ type: 'goToPage', pageNumber: 57 });
});

test.each(['', '0', '105', '1.5', 'abc'])('the page number "%s" is refused with the valid range', async (text) => {
  await renderPdfScreen();
  await jumpToPage(text);

  expect(screen.getByText('1 ile 104 arasında bir sayı yazın.')).toBeOnTheScreen();
});

test('the share button shares the file', async () => {
  const { fileCache } = await renderPdfScreen();
  await pressButton('Paylaş');

  expect(fileCache.sharePdf).toHaveBeenCalledWith('kanun-5442.pdf', 'İl İdaresi Kanunu');
});

test('a download shows its progress', async () => {
  await renderStalledDownload(4_000_000);

  expect(await screen.findByText('1,0 MB / 4,0 MB')).toBeOnTheScreen();
});

test('a cancelled download can be started again', async () => {
  const downloadFile = await renderStalledDownload(4_000_000);
  await pressButton('Vazgeç');
  await pressButton('Yeniden dene');

  await waitFor(() => expect(downloadFile).toHaveBeenCalledTimes(2));
});

test('leaving the screen cancels the download', async () => {
  const downloadFile = await renderStalledDownload(4_000_000);
  await screen.findByText('PDF indiriliyor');
  await pressButton('Geri');

  await waitFor(() => expect(downloadFile.mock.calls[0]![2].signal.aborted).toBe(true));
});

test('a PDF over 200 MB is refused with a link to the browser', async () => {
  await renderStalledDownload(260_000_000);
  await screen.findByText('Bu PDF çok büyük');
  await pressButton('Tarayıcıda aç');

  expect(openURL).toHaveBeenCalledWith('https://www.mevzuat.gov.tr/MevzuatMetin/1.3.5442.pdf');
});

test('a failed download succeeds on retry', async () => {
  const fetch = jest.fn(async () => new Response(createSamplePdf())).mockRejectedValueOnce(new Error('No route'));
  await renderApp(ROUTE, { isOnline: true, services: { fileCache: createFakeFileCache(fetch) } });
  await screen.findByText('PDF indirilemedi');
  await pressButton('Yeniden dene');

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

test('the offline message gives way to the PDF when the connection returns', async () => {
  const { network } = await renderPdfScreen({ isOnline: false });
  await screen.findByText('Bu PDF çevrimdışı kullanılamıyor');
  await network.setOnline(true);

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

test.each([
  ['damagedPdf', 2],
  ['viewerFailure', 1],
] as const)('a retry after %s makes %d downloads in all', async (reason, downloadCount) => {
  const { fetch } = await renderPdfScreen();
  await emitViewerEvent({ type: 'failure', reason });
  await pressButton('Yeniden dene');
  await screen.findByTestId('pdf-view');

  expect(fetch).toHaveBeenCalledTimes(downloadCount);
});

test('the offline message leads to the document', async () => {
  const { router } = await renderApp(ROUTE);
  await pressButton('Belge sayfasına git');

  expect(router.getPathname()).toBe('/documents/kanun-5442');
});

test('an outdated copy is labelled', async () => {
  const { databaseStorage, fileCache } = await renderPdfScreen();
  await screen.findByTestId('pdf-view');
  await screen.unmount();
  await renderApp(ROUTE, {
    services: { databaseStorage, fileCache },
    editDataset: (database) => database.query('UPDATE documents SET pdfSha256 = ?', ['a'.repeat(64)]),
  });

  expect(await screen.findByText(/daha yeni bir sürümü var/)).toBeOnTheScreen();
});

test('a document without a PDF says so', async () => {
  await renderApp(ROUTE, { editDataset: (database) => database.query('UPDATE documents SET pdfUrl = NULL') });

  expect(await screen.findByText('Bu belgenin PDF’i yok')).toBeOnTheScreen();
});

test('an unknown document says so', async () => {
  await renderApp('/documents/unknown/pdf');

  expect(await screen.findByText('Kayıt bulunamadı')).toBeOnTheScreen();
});
