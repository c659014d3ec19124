import { fireEvent, screen } from '@testing-library/react-native';

import { useFavourites } from '@/state/favourites';

import { renderApp, TABLET_WINDOW } from '../../../../dev/testing/renderApp';

test('a tab button opens its tab', async () => {
  const { router } = await renderApp('/explore');
  await fireEvent.press(await screen.findByRole('tab', { name: 'Ayarlar' }));
  expect(router.getPathname()).toBe('/settings');
});

test('an unknown route says so', async () => {
  await renderApp('/no/such/route');
  expect(await screen.findByText('Kayıt bulunamadı')).toBeOnTheScreen();
});

test('back from a deep link leads to the map', async () => {
  const { router } = await renderApp('/people/erol-ayyildiz');
  await fireEvent.press(await screen.findByLabelText('Geri'));
  expect(router.getPathname()).toBe('/');
});

test('a deep link on a tablet opens beside its list', async () => {
  await renderApp('/provinces/63', { windowSize: TABLET_WINDOW });
  expect(await screen.findByRole('heading', { name: 'Şanlıurfa' })).toBeOnTheScreen();
  expect(await screen.findByText('81 il')).toBeOnTheScreen();
});

test('a failed query shows its cause and a retry', async () => {
  await renderApp('/institutions', { editDataset: (database) => database.query('DROP TABLE institutions') });
  expect(await screen.findByText(/no such table: institutions/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Yeniden dene' })).toBeOnTheScreen();
});

test('a failed launch can be retried', async () => {
  const { databaseStorage } = (await renderApp('/about')).services;
  await screen.findByText('Hakkında');
  await screen.unmount();
  const openConnection = jest.fn(databaseStorage.openConnection).mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp('/about', { services: { databaseStorage: { ...databaseStorage, openConnection } } });
  await fireEvent.press(await screen.findByRole('button', { name: 'Yeniden dene' }));
  expect(await screen.findByText('Hakkında')).toBeOnTheScreen();
});

test('a render error shows the error screen', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  useFavourites.setState({ favourites: null });
  await renderApp('/favourites');
  expect(await screen.findByText('Bu sayfa açılamadı')).toBeOnTheScreen();
  logError.mockRestore();
});
