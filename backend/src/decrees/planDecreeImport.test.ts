import type { Posting } from '@salname/dataset/records/people';
import type { Dataset } from '@salname/dataset/tables';

import { importRows, listPostings, planRows, type TableCells, UNITS_ONLY_DATASET } from '../../../dev/testing/decrees';

const FIRST = { number: '2030/1', date: '2030-02-01' };
const SECOND = { number: '2030/2', date: '2030-06-01' };
const INSPECTOR = 'Mülkiye Müfettişi';
const ADA_TO_KARS: TableCells = ['Ada DENEME', INSPECTOR, 'Kars Valisi'];
const ADA_TO_VAN: TableCells = ['Ada DENEME', 'Kars Valisi', 'Van Valisi'];

/** Ada Deneme is the governor of Kars (36) since 2030-02-01. Van is 65. */
const BASE = importRows(UNITS_ONLY_DATASET, FIRST, [ADA_TO_KARS]);

function changePosting(fields: Partial<Posting>): Dataset {
  return { ...BASE, decreeEntries: [], postings: BASE.postings.map((posting) => ({ ...posting, ...fields })) };
}

function getProblems(...parameters: Parameters<typeof planRows>) {
  return planRows(...parameters).rows.flatMap((row) => (row.status === 'unresolved' ? row.problem : []));
}

describe('postings', () => {
  it('ends the previous posting and starts the new one', () => {
    expect(listPostings(importRows(BASE, SECOND, [ADA_TO_VAN]))).toEqual([
      'ada-deneme 36 2030-02-01..2030-06-01',
      'ada-deneme 65 2030-06-01..',
    ]);
  });

  it('ends a replaced holder whom the decree does not name, without a date', () => {
    expect(listPostings(importRows(BASE, SECOND, [['Bora SINAMA', INSPECTOR, 'Kars Valisi']]))).toEqual([
      'ada-deneme 36 2030-02-01..unknown',
      'bora-sinama 36 2030-06-01..',
    ]);
  });

  it('dates the end of a replaced holder whom a later row names', () => {
    const dataset = importRows(BASE, SECOND, [['Bora SINAMA', INSPECTOR, 'Kars Valisi'], ADA_TO_VAN]);
    expect(listPostings(dataset)).toContain('ada-deneme 36 2030-02-01..2030-06-01');
  });

  it('ends the recorded holder of an office that someone else leaves', () => {
    const dataset = importRows(BASE, SECOND, [['Bora SINAMA', 'Kars Valisi', INSPECTOR]]);
    expect(listPostings(dataset)).toContain('ada-deneme 36 2030-02-01..unknown');
  });

  it('lets a province have several deputy governors', () => {
    const earlier = importRows(UNITS_ONLY_DATASET, FIRST, [['Ada DENEME', INSPECTOR, 'Kars Vali Yardımcısı']]);
    const dataset = importRows(earlier, SECOND, [['Bora SINAMA', INSPECTOR, 'Kars Vali Yardımcısı']]);
    expect(listPostings(dataset)).toEqual(['ada-deneme 36 2030-02-01..', 'bora-sinama 36 2030-06-01..']);
  });

  it('records a move between ministry posts as an entry with no posting', () => {
    const dataset = importRows(UNITS_ONLY_DATASET, FIRST, [['Ada DENEME', INSPECTOR, 'Hukuk Müşaviri']]);
    expect(dataset.postings).toEqual([]);
    expect(dataset.decreeEntries).toMatchObject([{ personId: 'ada-deneme', newPost: 'Hukuk Müşaviri' }]);
  });

  it('adds the holder from an older decree to history', () => {
    const dataset = importRows(BASE, { number: '2029/9', date: '2029-03-01' }, [
      ['Bora SINAMA', INSPECTOR, 'Kars Valisi'],
    ]);
    expect(listPostings(dataset)).toEqual(['ada-deneme 36 2030-02-01..', 'bora-sinama 36 2029-03-01..unknown']);
  });

  it('gives a start date to a holder who is only known from a later source, and keeps that source', () => {
    const laterSource = { observedDate: '2030-09-09', sourceId: 'news' };
    const dataset = importRows(changePosting({ startDate: 'unknown', ...laterSource }), FIRST, [ADA_TO_KARS]);
    expect(dataset.postings).toMatchObject([{ startDate: '2030-02-01', endDate: null, ...laterSource }]);
  });

  it('refines a start date that only had its month', () => {
    const dataset = importRows(changePosting({ startDate: '2030-02' }), FIRST, [ADA_TO_KARS]);
    expect(listPostings(dataset)).toEqual(['ada-deneme 36 2030-02-01..']);
  });

  it('reports a posting that is confirmed after the decree ends it', () => {
    const [problem] = getProblems(changePosting({ observedDate: '2030-09-09' }), SECOND, [ADA_TO_VAN]);
    expect(problem?.message).toContain('is confirmed after');
  });

  it('reports a posting whose start date disagrees with the decree', () => {
    const dataset = changePosting({ startDate: '2030-02-09', observedDate: '2030-02-09' });
    expect(getProblems(dataset, FIRST, [ADA_TO_KARS])[0]?.message).toContain('does not start on');
  });

  it('reports a current holder with no date, who may be newer than the decree', () => {
    const dataset = changePosting({ startDate: 'unknown', observedDate: null });
    const [problem] = getProblems(dataset, SECOND, [['Bora SINAMA', INSPECTOR, 'Kars Valisi']]);
    expect(problem?.message).toContain('cannot be ordered');
  });

  it('reports a holder who is only dated to the month of the decree', () => {
    const dataset = changePosting({ observedDate: '2030-06' });
    const [problem] = getProblems(dataset, SECOND, [['Bora SINAMA', INSPECTOR, 'Kars Valisi']]);
    expect(problem?.message).toContain('cannot be ordered');
  });
});

describe('people', () => {
  const NAMESAKE_ROW: TableCells = ['Ada DENEME', 'Van Valiliği Kaymakam Adayı', 'Bolu - Seben Kaymakamı'];

  it('lists a namesake with both ways to resolve it', () => {
    expect(getProblems(BASE, SECOND, [NAMESAKE_ROW])[0]?.resolutions).toEqual([
      '--person 1=ada-deneme for Ada Deneme (Kars Valisi, 2030-02-01 to present)',
      '--person 1=new for a different person',
    ]);
  });

  it('adds a namesake that the editor marks as new', () => {
    const dataset = importRows(BASE, SECOND, [NAMESAKE_ROW], { personByRow: { 1: 'new' } });
    expect(dataset.people.map(({ id }) => id)).toEqual(['ada-deneme', 'ada-deneme-2']);
  });

  it('ends the outdated posting of a person that the editor identifies', () => {
    const dataset = importRows(BASE, SECOND, [NAMESAKE_ROW], { personByRow: { 1: 'ada-deneme' } });
    expect(listPostings(dataset)).toContain('ada-deneme 36 2030-02-01..unknown');
  });

  it('needs no resolution for a row that is already imported', () => {
    const dataset = importRows(BASE, SECOND, [NAMESAKE_ROW], { personByRow: { 1: 'new' } });
    expect(importRows(dataset, SECOND, [NAMESAKE_ROW])).toEqual(dataset);
  });

  it.each(['Ada DENME', 'Ada Nur DENEME'])('asks whether %s is the recorded holder', (name) => {
    const [problem] = getProblems(BASE, SECOND, [[name, 'Kars Valisi', 'Van Valisi']]);
    expect(problem?.resolutions[0]).toContain('--person 1=ada-deneme');
  });

  it('recognizes a person by the ministry post of an earlier decree', () => {
    const earlier = importRows(UNITS_ONLY_DATASET, FIRST, [['Ada DENEME', 'Hukuk Müşaviri', INSPECTOR]]);
    expect(importRows(earlier, SECOND, [ADA_TO_KARS]).people).toHaveLength(1);
  });

  it('reports an id that no person has', () => {
    expect(getProblems(BASE, SECOND, [ADA_TO_VAN], { personByRow: { 1: 'nobody' } })[0]?.message).toContain('"nobody"');
  });
});

describe('the table', () => {
  const MISSPELT_ROW: TableCells = ['Bora SINAMA', INSPECTOR, 'Trabzn Valisi'];

  it('changes nothing while a row is unresolved', () => {
    expect(planRows(BASE, SECOND, [ADA_TO_VAN, MISSPELT_ROW]).dataset).toBe(BASE);
  });

  it('imports a skipped row in a later run', () => {
    const partial = importRows(BASE, SECOND, [MISSPELT_ROW, ADA_TO_VAN], { skippedRows: [1] });
    const { rows } = planRows(partial, SECOND, [['Bora SINAMA', INSPECTOR, 'Trabzon Valisi'], ADA_TO_VAN]);
    expect(rows.map(({ status }) => status)).toEqual(['planned', 'imported']);
  });

  it('accepts an unknown title that the editor marks as another post', () => {
    const row: TableCells = ['Ada DENEME', 'Kars Valisi', 'Büyükelçi'];
    expect(getProblems(BASE, SECOND, [row], { otherPosts: ['Büyükelçi'] })).toEqual([]);
  });

  it.each<[string, TableCells, string]>([
    ['a second appointment to one office', ['Bora SINAMA', INSPECTOR, 'Kars Valisi'], 'has one holder'],
    ['a repeated name', ['Ada DENEME', INSPECTOR, 'Van Valisi'], 'also names'],
    ['an empty new post', ['Bora SINAMA', INSPECTOR, ''], 'is empty'],
    ['a move to the same office', ['Bora SINAMA', 'Van Valisi', 'Van Valisi'], 'are both'],
    ['an unknown form of cancellation', ['Bora SINAMA', 'Van Valiliğine atanması İPTAL', ''], 'cancellation'],
  ])('reports %s', (_, row, message) => {
    expect(getProblems(UNITS_ONLY_DATASET, FIRST, [ADA_TO_KARS, row])[0]?.message).toContain(message);
  });

  it('reports a row that differs from the imported one', () => {
    expect(getProblems(BASE, FIRST, [['Bora SINAMA', INSPECTOR, 'Van Valisi']])[0]?.message).toContain(
      'already has row 1',
    );
  });
});

it.each([
  [{ number: '440', date: '2030-06-01' }, '--number'],
  [{ number: '2030/2', date: '2030-02-30' }, 'calendar date'],
  [{ number: '2030/2', date: '2003-06-01' }, 'does not match the year'],
  [{ number: '2030/1', date: '2030-02-02' }, 'dates decree 2030/1 2030-02-01'],
  [{ ...SECOND, sourceUrl: 'gazette.pdf' }, '--source-url'],
])('rejects the citation %o', (citation, message) => {
  expect(() => planRows(BASE, citation, [ADA_TO_VAN])).toThrow(message);
});
