import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addFavourite, insertFavourite, useFavourites } from '@/state/favourites';

import { renderApp } from '../../../../dev/testing/renderApp';

const STALE_FAVOURITE = {
  unitType: 'province',
  unitId: '16',
  addedAt: 1,
  viewedSnapshot: { holderId: 'deneme-kisi', population: 1, populationYear: 2024, newsIds: [] },
};

function getFavouriteIds() {
  return useFavourites.getState().favourites.map(({ unitId }) => unitId);
}

async function removeRow(name) {
  await fireEvent(await screen.findByRole('link', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
}

test('acceptance check 4: a starred district is listed, and removing it clears the list and the star', async () => {
  await renderApp('/districts/1783');
  await fireEvent.press(await screen.findByLabelText('Favorilere ekle'));
  await fireEvent.press(screen.getByLabelText('Geri'));
  await fireEvent.press(await screen.findByRole('tab', { name: 'Favoriler' }));
  await removeRow(/Büyükorhan/);
  expect(await screen.findByText('Henüz favoriniz yok')).toBeOnTheScreen();
  expect(getFavouriteIds()).toEqual([]);
});

test('undo returns a favourite to its position', async () => {
  ['01', '16', '63'].forEach((unitId, addedAt) => insertFavourite({ unitType: 'province', unitId, addedAt }));
  await renderApp('/favourites');
  await removeRow(/Bursa/);
  await fireEvent.press(await screen.findByText('Geri al'));
  expect(getFavouriteIds()).toEqual(['63', '16', '01']);
});

test('a unit cannot be added twice', () => {
  addFavourite('16');
  addFavourite('16');
  expect(getFavouriteIds()).toEqual(['16']);
});

test('a favourite shows what changed since it was last viewed', async () => {
  insertFavourite(STALE_FAVOURITE);
  await renderApp('/favourites');
  expect(await screen.findByText('Yeni yönetici: Erol Ayyıldız')).toBeOnTheScreen();
  expect(screen.getByText('Yeni nüfus (2025): 3.263.011')).toBeOnTheScreen();
});

test('opening a favourite marks its changes as seen', async () => {
  insertFavourite(STALE_FAVOURITE);
  await renderApp('/provinces/16');
  await waitFor(() => expect(useFavourites.getState().favourites[0].viewedSnapshot.holderId).toBe('erol-ayyildiz'));
});
