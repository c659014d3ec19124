import { findHoldersOnDate, maskDateInput, parseDateInput } from './officeHistory';

function getCertainty(dates, date) {
  const [holder] = findHoldersOnDate([{ observedDate: null, ...dates }], date);
  return holder ? holder.isCertain : 'gap';
}

test.each([
  ['inside a dated span', { startDate: '2020-06-10', endDate: '2023-06-26' }, '2021-01-01', true],
  ['after a dated span', { startDate: '2020-06-10', endDate: '2023-06-26' }, '2023-06-27', 'gap'],
  ['after the start of a current posting', { startDate: '2024-08-16', endDate: null }, '2026-01-01', true],
  ['between two year-only dates', { startDate: '2016', endDate: '2020' }, '2018-05-05', true],
  ['in a year-only start', { startDate: '2016', endDate: '2020' }, '2016-05-05', false],
  [
    'before all that is known of an unknown start',
    { startDate: 'unknown', endDate: '2023-08-10' },
    '2023-01-01',
    'gap',
  ],
  ['after all that is known of an unknown end', { startDate: '2019-01-01', endDate: 'unknown' }, '2019-06-01', 'gap'],
  [
    'up to the confirmation of an unknown end',
    { startDate: '2019-01-01', endDate: 'unknown', observedDate: '2020-01-01' },
    '2019-06-01',
    true,
  ],
  ['for an undated posting', { startDate: 'unknown', endDate: 'unknown' }, '2019-06-01', 'gap'],
])('a date %s', (_case, dates, date, expectedCertainty) => {
  expect(getCertainty(dates, date)).toBe(expectedCertainty);
});

test.each(['05032024', '5.3.2024', '05/03/2024', '2024-03-05'])('the input %s is 5 March 2024', (input) => {
  expect(parseDateInput(maskDateInput(input))).toBe('2024-03-05');
});

test('a day that does not exist is refused', () => {
  expect(parseDateInput('30.02.2024')).toBeNull();
});
