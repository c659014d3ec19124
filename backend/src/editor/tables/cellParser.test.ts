import type { TableName } from '@salname/dataset/tables';
import fc from 'fast-check';

import { createCellParser } from './cellParser';

function createParser(columnPath: string, ...rest: [(string | number)[]?, (',' | '.')?]) {
  const [table, column] = columnPath.split('.');
  return createCellParser(table as TableName, column, ...rest);
}

test.each([
  ['provinces.areaKm2', '1.234,5', 1234.5],
  ['provinces.areaKm2', '1,234.5', 1234.5],
  ['provinces.areaKm2', '1\u00a0234,5', 1234.5],
  ['provinces.areaKm2', '0,125', 0.125],
  ['provinces.areaKm2', 1.234, 1.234],
  ['provinces.population', '15.000', 15_000],
  ['provinces.population', '2.283.609', 2_283_609],
  ['provinces.population', '120,00', 120],
  ['provinces.seatLatitude', '37.123', 37.123],
  ['provinces.id', 6, '06'],
  ['provinces.isCoastal', 'DOĞRU', true],
  ['provinces.isCoastal', 'YANLIŞ', false],
  ['provinces.isCoastal', 'Hayır', false],
  ['provinces.isCoastal', 1, true],
  ['provinces.aliases', 'Urfa; Edessa', ['Urfa', 'Edessa']],
  ['provinces.aliases', '', []],
  ['news.unitIds', '6, 1783', ['06', '1783']],
  ['news.body', 'Bir.\n\nİki.', 'Bir.\n\nİki.'],
  ['people.fullName', 'Deniz\u00a0 \nÖrnek', 'Deniz Örnek'],
  ['people.fullName', "'=Deniz", '=Deniz'],
  ['postings.personId', 'DENİZ-ORNEK', 'deniz-ornek'],
  ['postings.title', 'DİSTRİCT_GOVERNOR', 'district_governor'],
  ['postings.title', 'Vali Yardımcısı', 'deputy_governor'],
  ['postings.startDate', '25.11.2026', '2026-11-25'],
  ['postings.startDate', '1.2.2026 00:00', '2026-02-01'],
  ['postings.startDate', '25/11/2026', '2026-11-25'],
  ['postings.startDate', '25 Kasım 2026', '2026-11-25'],
  ['postings.startDate', '08.2019', '2019-08'],
  ['postings.startDate', 2019, '2019'],
  ['postings.startDate', 'Bilinmiyor', 'unknown'],
  ['postings.endDate', '', null],
])('%s reads %j as %j', (columnPath, cell, expectedValue) => {
  expect(createParser(columnPath)(cell)).toEqual(expectedValue);
});

test.each([
  ['provinces.areaKm2', '1.234', 'Ambiguous number. Pass --decimal-separator "," to read 1234, or "." to read 1.234'],
  ['provinces.areaKm2', '1.23.4', 'Expected a number'],
  ['provinces.population', '2,28E+06', 'Scientific notation'],
  ['provinces.isCoastal', '-1', 'Expected true or false'],
  ['postings.startDate', '01/02/2026', 'Ambiguous date. Write 2026-02-01 or 2026-01-02'],
  ['people.fullName', '#YOK', 'spreadsheet error'],
  ['people.fullName', 'AyÅŸe', 'garbled'],
  ['people.fullName', 'Ada\u0000', 'control characters'],
])('%s refuses %j', (columnPath, cell, expectedMessage) => {
  expect(() => createParser(columnPath)(cell)).toThrow(expectedMessage);
});

test("the column's other cells settle an ambiguous number", () => {
  expect(createParser('provinces.areaKm2', ['1.234', '87,5'])('1.234')).toBe(1234);
});

test('cells that disagree settle nothing', () => {
  expect(() => createParser('provinces.areaKm2', ['87.5', '87,5'])('1.234')).toThrow('Ambiguous');
});

test('the decimal separator option settles an ambiguous number', () => {
  expect(createParser('provinces.areaKm2', [], '.')('1.234')).toBe(1.234);
});

test('a number in Turkish or English format is read exactly or refused as ambiguous', () => {
  const property = fc.property(
    fc.nat(99_999_999),
    fc.constantFrom(1, 10, 1000),
    fc.constantFrom('tr', 'en'),
    (digits, divisor, locale) => {
      const value = digits / divisor;
      const cell = value.toLocaleString(locale);
      const parseCell = createParser('provinces.areaKm2');
      if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(cell)) expect(() => parseCell(cell)).toThrow('Ambiguous');
      else expect(parseCell(cell)).toBe(value);
    },
  );
  fc.assert(property, { seed: 4, numRuns: 1000 });
});

test('any date in a Turkish format is read exactly', () => {
  const dates = fc.date({ min: new Date('1923-01-01'), max: new Date('2099-12-31'), noInvalidDate: true });
  const property = fc.property(dates, fc.constantFrom('short', 'medium', 'long'), (date, dateStyle) => {
    const cell = date.toLocaleDateString('tr', { dateStyle, timeZone: 'UTC' });
    expect(createParser('postings.startDate')(cell)).toBe(date.toISOString().slice(0, 10));
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});
