import { filterByText } from './textFilter';

const filterNames = (query: string) => filterByText(['sanliurfa', 'izmir', 'bolu merkez'], query, (name) => name);

it('folds the query as the search index does', () => {
  expect(filterNames("İZMİR'in")).toEqual(['izmir']);
});

it('matches inside a word', () => {
  expect(filterNames('urfa')).toEqual(['sanliurfa']);
});

it('requires every word, in any order', () => {
  expect([filterNames('merkez bolu'), filterNames('merkez izmir')]).toEqual([['bolu merkez'], []]);
});

it('keeps every item for a blank query', () => {
  expect(filterNames(' ')).toHaveLength(3);
});
