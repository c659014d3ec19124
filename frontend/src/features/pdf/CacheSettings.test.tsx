import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '../../../../dev/testing/renderApp';
import { createSamplePdf } from '../../../../dev/testing/samplePdf';
import { createFakeFileCache } from '../../../../dev/testing/services/fileCache';

/** Opens Settings, then a PDF of 10 kB, and returns to Settings. */
async function renderSettingsAfterDownload() {
  const fileCache = {
    ...createFakeFileCache(async () => new Response(createSamplePdf())),
    getImageByteCount: async () => 2_500_000,
  };
  await renderApp('/settings', { isOnline: true, services: { fileCache } });
  await screen.findByText(/Dosya sayısı: 0/);
  await act(async () => router.push('/documents/kanun-5442/pdf'));
  await screen.findByTestId('pdf-view');
  await act(async () => router.back());
  await screen.findByText(/Dosya sayısı: 1/);
  return fileCache;
}

async function answerConfirmation(name: string) {
  await fireEvent.press(screen.getByRole('button', { name: 'Önbelleği temizle' }));
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('Settings shows the size of the cached PDFs and images', async () => {
  await renderSettingsAfterDownload();

  expect(screen.getByText('10 kB')).toBeOnTheScreen();
  expect(screen.getByText('2,5 MB')).toBeOnTheScreen();
});

test('clearing the cache deletes the PDFs and images', async () => {
  const fileCache = await renderSettingsAfterDownload();
  await answerConfirmation('Temizle');

  await screen.findByText(/Dosya sayısı: 0/);
  expect(await fileCache.listFiles()).toEqual([]);
  expect(fileCache.clearImages).toHaveBeenCalled();
});

test('declining the confirmation keeps the PDFs', async () => {
  const fileCache = await renderSettingsAfterDownload();
  await answerConfirmation('Vazgeç');

  expect(await fileCache.listFiles()).toHaveLength(1);
});

test('a failure to clear is shown', async () => {
  const fileCache = await renderSettingsAfterDownload();
  fileCache.clearImages.mockRejectedValue(new Error('I/O error'));
  await answerConfirmation('Temizle');

  await waitFor(() => expect(screen.getByText('Önbellek temizlenemedi. Yeniden deneyin.')).toBeOnTheScreen());
});
