import { formatters } from './formatter';
import { getFigure } from './unitFigures';

const { tr, en } = formatters;
const sanliurfa = { population: 2_265_800, areaKm2: 19_242, basePopulation: null, developmentRank: null };

afterEach(() => vi.unstubAllEnvs());

test.each(['America/New_York', 'Europe/Istanbul', 'Pacific/Auckland'])('a date keeps its day in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  expect(en.formatDate('2026-11-25', 'long')).toBe('25 November 2026');
});

test.each([
  ['2019', '2019'],
  ['2019-08', 'Ağu 2019'],
  ['2019-08-08', '8 Ağu 2019'],
])('the date %s keeps its precision', (date, expectedText) => {
  expect(tr.formatDate(date)).toBe(expectedText);
});

test('upper case follows the language', () => {
  expect([tr.formatUpperCase('Valiler'), en.formatUpperCase('Districts')]).toEqual(['VALİLER', 'DISTRICTS']);
});

test('a Turkish name keeps its dotted İ in English upper case', () => {
  expect(en.formatUpperCase('Districts of Türkiye')).toBe('DISTRICTS OF TÜRKİYE');
});

test('density has one decimal, with the separator of the language', () => {
  const density = getFigure(sanliurfa, 'density');
  expect([tr.formatFigure('density', density), en.formatFigure('density', density)]).toEqual(['117,8', '117.8']);
});

test.each([0, null])('density is a dash when the area is %s', (areaKm2) => {
  expect(tr.formatFigure('density', getFigure({ ...sanliurfa, areaKm2 }, 'density'))).toBe('—');
});

test.each([
  ['2024-08-16', null, '16 Aug 2024 – present'],
  ['unknown', null, 'start unknown – present'],
  ['2016', 'unknown', '2016 – end unknown'],
  ['unknown', 'unknown', 'dates unknown'],
])('the period from %s to %s reads "%s"', (startDate, endDate, expectedText) => {
  expect(en.formatPeriod({ startDate, endDate })).toBe(expectedText);
});
