import { fireEvent, screen } from '@testing-library/react-native';

import { insertFavourite } from '@/state/favourites';

import { renderApp } from '../../../../dev/testing/renderApp';

test('acceptance check 11: English applies to labels and unit names at once', async () => {
  insertFavourite({ unitType: 'district', unitId: '1199', addedAt: 1 });
  await renderApp('/favourites');
  await screen.findByRole('link', { name: /Merkez.*Bolu ili/ });
  await fireEvent.press(screen.getByRole('tab', { name: 'Ayarlar' }));
  await fireEvent.press(await screen.findByRole('radio', { name: 'English' }));
  await fireEvent.press(screen.getByRole('tab', { name: 'Favourites' }));
  expect(await screen.findByRole('link', { name: /Central District.*Bolu Province/ })).toBeOnTheScreen();
});

test('the chosen theme also applies to what the system draws', async () => {
  const { services } = await renderApp('/settings');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Koyu' }));
  expect(services.systemTheme.setTheme).toHaveBeenLastCalledWith('dark');
});

test('About says that Salname is not an official publication', async () => {
  await renderApp('/about', { language: 'en' });
  expect(await screen.findByText(/not an official publication/)).toBeOnTheScreen();
});
