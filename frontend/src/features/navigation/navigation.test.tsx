import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';

test('a tab button opens its tab', async () => {
  const { router } = await renderApp('/explore');
  await fireEvent.press(await screen.findByRole('tab', { name: 'Ayarlar' }));
  expect(router.getPathname()).toBe('/settings');
});

test('an unknown route says so', async () => {
  await renderApp('/no/such/route');
  expect(await screen.findByText('Kayıt bulunamadı')).toBeOnTheScreen();
});
