import { comparePartialDates, isPartialDate } from './partialDate';

test.each(['2019', '2019-08', '2019-08-31', '2024-02-29'])('%s is a partial date', (value) => {
  expect(isPartialDate(value)).toBe(true);
});

test.each(['19', '2019-13', '2019-8-8', '2023-02-29', '2019-04-31'])('%s is no partial date', (value) => {
  expect(isPartialDate(value)).toBe(false);
});

test('dates compare at the coarser precision', () => {
  expect(comparePartialDates('2019', '2019-08-08')).toBe(0);
});
