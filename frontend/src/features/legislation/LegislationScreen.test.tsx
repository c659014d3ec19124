import { readRecords } from '@salname/dataset/sqlite/rowReader';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openBundledDatabase } from '../../../../dev/testing/databases';
import { renderApp } from '../../../../dev/testing/renderApp';
import { useLibraryFilters } from './library/libraryFilters';

const documents = readRecords(openBundledDatabase(), 'documents');

beforeEach(() => useLibraryFilters.setState(useLibraryFilters.getInitialState()));

async function getListedDocuments() {
  const documentsByPath = new Map((await documents).map((document) => [`/documents/${document.id}`, document]));
  return screen.getAllByRole('link').flatMap(({ props }) => documentsByPath.get(props.href) ?? []);
}

test('acceptance check 9: the regulation filter lists only regulations, newest first', async () => {
  await renderApp('/legislation', { language: 'en' });
  await screen.findByText('İl İdaresi Kanunu');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Regulation 71' }));
  await waitFor(() => expect(screen.queryByText('İl İdaresi Kanunu')).toBeNull());

  const regulationDates = (await documents)
    .filter(({ section, docType }) => section === 'legislation' && docType === 'regulation')
    .map(({ date }) => date ?? '')
    .sort()
    .reverse();
  const listedDocuments = await getListedDocuments();
  expect(new Set(listedDocuments.map(({ docType }) => docType))).toEqual(new Set(['regulation']));
  expect(listedDocuments.map(({ date }) => date)).toEqual(regulationDates.slice(0, listedDocuments.length));
});

test('the gazette is grouped by day', async () => {
  await renderApp('/legislation');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Resmî Gazete' }));
  expect(await screen.findByLabelText('2 Ocak 2027 · Sayı 33478')).toBeOnTheScreen();
});

test('the filter field finds a law by its number', async () => {
  await renderApp('/legislation');
  await fireEvent.press(await screen.findByRole('button', { name: 'Ad ya da numarayla süz' }));
  await fireEvent.changeText(screen.getByPlaceholderText('Ad ya da numarayla süz'), '5442 idare');
  expect(await screen.findByText('Kanun · No. 5442 · 18 Haz 1949')).toBeOnTheScreen();
});

test('a filter that matches nothing can be removed', async () => {
  useLibraryFilters.setState({ query: 'uçurtma' });
  await renderApp('/legislation');
  await fireEvent.press(await screen.findByRole('button', { name: 'Süzgeçleri kaldır' }));
  expect(await screen.findByText('İl İdaresi Kanunu')).toBeOnTheScreen();
});
