import { getNextPaneLayout, INITIAL_PANE_LAYOUT } from './paneLayout';

function visitPaths(...pathnames) {
  return pathnames.reduce(getNextPaneLayout, INITIAL_PANE_LAYOUT);
}

test('a deep link opens beside the list of its kind', () => {
  expect(visitPaths('/documents/kanun-5442/pdf')).toMatchObject({
    list: 'legislation',
    detailPath: '/documents/kanun-5442',
  });
});

test('a detail keeps the list and tab that it was opened from', () => {
  expect(visitPaths('/search', '/provinces/63', '/people/x')).toMatchObject({ list: 'search', tab: 'search' });
});

test('a screen with no list takes the whole width', () => {
  expect(visitPaths('/provinces', '/provinces/63', '/compare').list).toBeNull();
});
