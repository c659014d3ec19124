import { computeTenure, isHandover } from './career';

function meetOn(date, title = 'governor') {
  return isHandover({ personId: 'first', title, endDate: date }, { personId: 'second', title, startDate: date });
}

test('holders whose dates meet on a day are predecessor and successor', () => {
  expect(meetOn('2026-11-25')).toBe(true);
});

test.each(['2016', '2016-05', 'unknown'])('a shared date of %s is no handover', (date) => {
  expect(meetOn(date)).toBe(false);
});

test('deputy governors have no predecessor, since a province has several', () => {
  expect(meetOn('2026-11-25', 'deputy_governor')).toBe(false);
});

test('time in a current post runs to today', () => {
  expect(computeTenure({ startDate: '2024-08-16', endDate: null }, '2027-01-11')).toEqual({
    years: 2,
    months: 4,
    days: 26,
    isApproximate: false,
  });
});

test('time in post is approximate when a date has only a year', () => {
  expect(computeTenure({ startDate: '2016', endDate: '2020-06-10' }, '2027-01-11')).toEqual({
    years: 4,
    months: 0,
    days: 0,
    isApproximate: true,
  });
});

test('an unknown date gives no time in post', () => {
  expect(computeTenure({ startDate: 'unknown', endDate: null }, '2027-01-11')).toBeNull();
});
