import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { addFavourite } from '@/state/favourites';

import { renderApp } from '../../../../dev/testing/renderApp';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));

async function pressByRole(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

test('opens on the newest decree', async () => {
  await renderApp('/appointments');
  expect(await screen.findByText('121 ilçeye kaymakam atandı')).toBeOnTheScreen();
});

test('the decree picker switches the decree', async () => {
  await renderApp('/appointments');
  await pressByRole('button', /Karar seçin/);
  await pressByRole('radio', /2026\/398/);
  expect(await screen.findByText('Ziya Polat')).toBeOnTheScreen();
});

test('a row opens the profile', async () => {
  const { router } = await renderApp('/appointments?decree=2026-398');
  await pressByRole('link', /Ziya Polat/);
  expect(router.getPathname()).toBe('/people/ziya-polat');
});

test('the rows of a favourite come first', async () => {
  await renderApp('/appointments?decree=2026-398');
  await act(async () => addFavourite('63'));
  await screen.findByRole('heading', { name: 'Favorilerinizde · 2' });
  expect(screen.getAllByText(/Gökmen Çiçek|Ziya Polat/)[0]).toHaveTextContent('Gökmen Çiçek');
});

test('the export holds the rows of the chosen province', async () => {
  const { services } = await renderApp('/appointments?decree=2026-398');
  await pressByRole('button', 'İl: Tümü');
  await pressByRole('radio', /^Amasya/);
  await pressByRole('button', 'CSV olarak dışa aktar');
  await waitFor(() => expect(services.sharing.shareCsv).toHaveBeenCalled());
  expect(jest.mocked(services.sharing.shareCsv).mock.lastCall?.[1].split('\r\n').slice(1, 4)).toEqual([
    '11;Önder Bakan;Amasya Valisi;İçişleri Bakanlığı emrine;',
    '50;Sezer Işıktaş;İçişleri Bakanlığı Avrupa Birliği ve Dış İlişkiler Dairesi Başkanı;Amasya Valisi;',
    '',
  ]);
});

test('the search field finds a name without Turkish letters', async () => {
  await renderApp('/appointments');
  await fireEvent.changeText(await screen.findByLabelText('Ad veya görev ara'), 'kursathan');
  expect(await screen.findByText('Kürşathan Atamer')).toBeOnTheScreen();
});

test('the gazette button opens the source', async () => {
  await renderApp('/appointments');
  await pressByRole('link', 'Resmî Gazete');
  expect(openURL).toHaveBeenCalledWith('https://www.resmigazete.gov.tr/eskiler/2026/12/20261225.pdf');
});

test('posts are in English when the app is', async () => {
  await renderApp('/appointments?decree=2026-398', { language: 'en' });
  expect(await screen.findByText('Governor of Kars')).toBeOnTheScreen();
});

test('an unknown decree says so', async () => {
  await renderApp('/appointments?decree=1900-1');
  expect(await screen.findByText('Kayıt bulunamadı')).toBeOnTheScreen();
});

test('a dataset with no decree says so', async () => {
  await renderApp('/appointments', { editDataset: (database) => database.executeScript('DELETE FROM decrees') });
  expect(await screen.findByText('Henüz atama kararı yok')).toBeOnTheScreen();
});

test('Explore links to a recent decree', async () => {
  const { router } = await renderApp('/explore');
  await pressByRole('link', /41 ile vali atandı/);
  expect(router.getPathnameWithParams()).toBe('/appointments?decree=2026-398');
});

test('a profile shows a move between ministry posts', async () => {
  await renderApp('/people/ali-basturk');
  expect(await screen.findByRole('link', { name: /Karar 2026\/398.*Teftiş Kurulu Başkanı/ })).toBeOnTheScreen();
});
