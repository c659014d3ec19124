import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';

test('the text filter matches an institution by its name and its province', async () => {
  await renderApp('/institutions');
  await fireEvent.changeText(await screen.findByLabelText('Kurum, il veya ilçe adı'), 'bursa keles adliye');
  expect(await screen.findByText('1 kurum')).toBeOnTheScreen();
});

test('an institution has an English name, with the Turkish one beside it', async () => {
  await renderApp('/institutions/adana-valiligi', { language: 'en' });
  expect(await screen.findByText('Adana Governorship')).toBeOnTheScreen();
  expect(screen.getByText('Adana Valiliği')).toBeOnTheScreen();
});

test('a website built from a pattern is marked as unverified', async () => {
  await renderApp('/institutions/adana-valiligi');
  expect(await screen.findByRole('link', { name: /adana\.gov\.tr.*doğrulanmadı/ })).toBeOnTheScreen();
});
