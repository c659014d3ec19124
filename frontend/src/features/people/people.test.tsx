import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';

test('acceptance check 3: a profile lists postings newest first, and the top one reads "present"', async () => {
  await renderApp('/provinces/16', { language: 'en' });
  await fireEvent.press(await screen.findByRole('link', { name: /Erol Ayyıldız/ }));
  const [first, second, third] = await screen.findAllByTestId('timeline-step');
  expect(first).toHaveTextContent(/^Bursa.*16 Aug 2024 – present/);
  expect(second).toHaveTextContent(/^Eskişehir.*10 Jun 2020/);
  expect(third).toHaveTextContent(/^İzmir.*2016 – 2020/);
});

test('a unit in the timeline opens its page', async () => {
  const { router } = await renderApp('/people/erol-ayyildiz');
  await fireEvent.press(await screen.findByRole('link', { name: /^Çayeli, Rize/ }));
  expect(router.getPathname()).toBe('/districts/1241');
});

test('a holder is shared as a sentence with its source and confirmation date', async () => {
  const { services } = await renderApp('/people/gokmen-cicek');
  await fireEvent.press(await screen.findByLabelText('Paylaş'));
  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(
      /^Şanlıurfa Valisi: Gökmen Çiçek \(25 Kas 2026 – halen\)\. Kaynak: T\.C\. Resmî Gazete · Son teyit: 25 Kas 2026\. https:/,
    ),
  );
});

test('the title filter leaves the 81 governors', async () => {
  await renderApp('/people');
  await fireEvent.press(await screen.findByLabelText('Unvan: Tümü'));
  await fireEvent.press(await screen.findByRole('radio', { name: 'Vali' }));
  expect(await screen.findByText(/^81 kişi/)).toBeOnTheScreen();
});
