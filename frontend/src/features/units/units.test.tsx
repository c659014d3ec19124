import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';
import { unitListStores } from './unitList';

beforeEach(() => Object.values(unitListStores).forEach((store) => store.setState(store.getInitialState())));

function getExportedLines(services) {
  return services.sharing.shareCsv.mock.calls[0][1].split('\r\n');
}

test('acceptance check 1: Explore > Provinces lists 81 provinces on an offline first launch', async () => {
  await renderApp('/explore');
  await fireEvent.press(await screen.findByRole('link', { name: /İller/ }));
  expect(await screen.findByRole('link', { name: /Adana/ })).toBeOnTheScreen();
  expect(screen.getByText('81 il')).toBeOnTheScreen();
});

test('the district filter ignores Turkish letters', async () => {
  await renderApp('/districts');
  await fireEvent.changeText(await screen.findByLabelText('İlçe veya il adı'), 'buyukorhan');
  expect(await screen.findByRole('link', { name: /Büyükorhan.*Bursa ili/ })).toBeOnTheScreen();
});

test('the export holds the rows that the list shows, in their order, and a citation', async () => {
  const { services } = await renderApp('/provinces');
  await fireEvent.changeText(await screen.findByLabelText('İl adı veya plaka'), 'kara');
  await fireEvent.press(screen.getByRole('radio', { name: 'Nüfus' }));
  await screen.findByText('4 il · Nüfus, 2025');
  await fireEvent.press(screen.getByLabelText('CSV olarak dışa aktar'));
  await waitFor(() => expect(services.sharing.shareCsv).toHaveBeenCalled());

  const lines = getExportedLines(services);
  expect(lines.slice(1, 6).map((line) => line.split(';')[1])).toEqual([
    'Ankara',
    'Afyonkarahisar',
    'Karaman',
    'Karabük',
    undefined,
  ]);
  expect(lines.at(-1)).toMatch(/^Atıf: Salname.*Veri sürümü \d+/);
});

test('a province shows its figures, national rank and sourced governor', async () => {
  await renderApp('/provinces/63');
  expect(await screen.findByText('117,8')).toBeOnTheScreen();
  expect(screen.getByText('81 il içinde 8.')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /Gökmen Çiçek/ })).toBeOnTheScreen();
  expect(screen.getByText(/Kaynak: T.C. Resmî Gazete.*Son teyit: 25 Kas 2026/)).toBeOnTheScreen();
});

test('a central district names the governor in place of a district governor', async () => {
  await renderApp('/districts/1199');
  expect(await screen.findByText(/ilçeyi valilik yönetir/)).toBeOnTheScreen();
  expect(screen.getByText(/^Bolu Valisi/)).toBeOnTheScreen();
});

test('a district with no confirmed holder says so and shows the last one as former', async () => {
  await renderApp('/districts/1783', {
    editDataset: (database) =>
      database.query("UPDATE postings SET endDate = 'unknown' WHERE unitId = '1783' AND endDate IS NULL"),
  });
  expect(await screen.findByText(/doğrulanmış kayıt yok/)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /Elif Çelik.*Eski Kaymakam/ })).toBeOnTheScreen();
});

test('an unknown unit id says that the record is missing', async () => {
  await renderApp('/provinces/99');
  expect(await screen.findByText('Kayıt bulunamadı')).toBeOnTheScreen();
});

test('office history names the holder on a date', async () => {
  await renderApp('/provinces/16/history');
  await fireEvent.changeText(await screen.findByLabelText(/^Tarih/), '01012025');
  expect(screen.getByText('Kayıtlara göre 1 Ocak 2025 tarihinde görevde olan:')).toBeOnTheScreen();
});

test('office history says when the record has a gap', async () => {
  await renderApp('/provinces/16/history');
  await fireEvent.changeText(await screen.findByLabelText(/^Tarih/), '01011990');
  expect(screen.getByText(/Kayıtlarda boşluk var/)).toBeOnTheScreen();
});
