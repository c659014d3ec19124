import { findIntegrityViolations } from '@salname/dataset/integrity';

import { importRows, listPostings, type TableCells, UNITS_ONLY_DATASET } from '../../../dev/testing/decrees';

const APPOINTMENT = { number: '2030/1', date: '2030-02-01' };
const CANCELLATION = { number: '2030/2', date: '2030-06-01' };
const CLAUSE =
  'Kars Valisi iken, 01/02/2030 tarihli ve 2030/1 sayılı Karar ile Van Valiliğine atanmasına ilişkin satır iptal oldu.';
const MOVE: TableCells = ['Ada DENEME', 'Kars Valisi', 'Van Valisi'];
const CANCEL: TableCells = ['Ada DENEME', CLAUSE, ''];
const SUCCESSION: TableCells = ['Bora SINAMA', 'Mülkiye Müfettişi', 'Kars Valisi'];

/** Ada Deneme has moved from Kars (36) to Van (65). */
const APPOINTED = importRows(UNITS_ONLY_DATASET, APPOINTMENT, [MOVE]);

it('removes the cancelled posting and reopens the earlier one', () => {
  expect(listPostings(importRows(APPOINTED, CANCELLATION, [CANCEL]))).toEqual(['ada-deneme 36 unknown..']);
});

it('leaves no entry that refers to the removed posting', () => {
  expect(findIntegrityViolations(importRows(APPOINTED, CANCELLATION, [CANCEL]))).toEqual([]);
});

it('accepts a merged cell that repeats the clause in both columns', () => {
  const dataset = importRows(APPOINTED, CANCELLATION, [['Ada DENEME', CLAUSE, CLAUSE]]);
  expect(dataset).toEqual(importRows(APPOINTED, CANCELLATION, [CANCEL]));
});

it('moves a person whose row cancels one appointment and makes another', () => {
  expect(listPostings(importRows(APPOINTED, CANCELLATION, [['Ada DENEME', CLAUSE, 'Muş Valisi']]))).toEqual([
    'ada-deneme 36 unknown..2030-06-01',
    'ada-deneme 49 2030-06-01..',
  ]);
});

it('starts no posting for a cancelled appointment that is imported after its cancellation', () => {
  const cancelled = importRows(UNITS_ONLY_DATASET, CANCELLATION, [CANCEL]);
  expect(listPostings(importRows(cancelled, APPOINTMENT, [MOVE]))).toEqual(['ada-deneme 36 unknown..']);
});

it('keeps the successor who has taken the earlier office', () => {
  const succeeded = importRows(UNITS_ONLY_DATASET, APPOINTMENT, [MOVE, SUCCESSION]);
  expect(listPostings(importRows(succeeded, CANCELLATION, [CANCEL]))).toEqual([
    'ada-deneme 36 unknown..2030-02-01',
    'bora-sinama 36 2030-02-01..',
  ]);
});

it('does not let the cancelled decree displace the retained holder', () => {
  const cancelled = importRows(UNITS_ONLY_DATASET, CANCELLATION, [CANCEL]);
  expect(listPostings(importRows(cancelled, APPOINTMENT, [MOVE, SUCCESSION]))).toContain('ada-deneme 36 unknown..');
});

it('reports a cancelled posting that a later source confirms', () => {
  const postings = APPOINTED.postings.map((row) => (row.endDate ? row : { ...row, observedDate: '2030-04-04' }));
  expect(() => importRows({ ...APPOINTED, postings }, CANCELLATION, [CANCEL])).toThrow('has a source other than');
});
