import { DISTRICT_POSTING, GOVERNOR, GOVERNOR_POSTING, SAMPLE_DATASET } from '../../dev/testing/syncFixtures';
import { findIntegrityViolations } from './integrity';
import type { Dataset } from './tables';

const [province] = SAMPLE_DATASET.provinces;
const [document] = SAMPLE_DATASET.documents;
const [populationRecord] = SAMPLE_DATASET.population;
const centralDistrict = SAMPLE_DATASET.districts.find(({ isCentral }) => isCentral)!;

function listViolations(tables: Partial<Dataset>) {
  const violations = findIntegrityViolations({ ...SAMPLE_DATASET, ...tables });
  return violations.map(({ table, column, message }) => `${table}.${column}: ${message}`);
}

test.each<[string, Partial<Dataset>]>([
  ['a consistent dataset', {}],
  [
    'a former holder beside the current one',
    { postings: [GOVERNOR_POSTING, { ...GOVERNOR_POSTING, id: 'former', endDate: 'unknown' }] },
  ],
  [
    'several current deputy governors',
    { postings: ['first', 'second'].map((id) => ({ ...GOVERNOR_POSTING, id, title: 'deputy_governor' })) },
  ],
  [
    'an end date that equals the start at a coarser precision',
    { postings: [{ ...GOVERNOR_POSTING, endDate: '2024' }] },
  ],
  ['a text with no as-of date', { documents: [{ ...document, textSha256: 'a'.repeat(64), textQuality: 'digital' }] }],
])('accepts %s', (_name, tables) => {
  expect(listViolations(tables)).toEqual([]);
});

test.each<[string, Partial<Dataset>, string]>([
  ['a duplicate id', { people: [...SAMPLE_DATASET.people, GOVERNOR] }, 'people.id: Duplicate key deniz-ornek'],
  [
    'a duplicate unit and year',
    { population: [populationRecord, populationRecord] },
    'population.year: Duplicate key 14:2007',
  ],
  [
    'an orphan posting',
    { postings: [{ ...GOVERNOR_POSTING, personId: 'nobody' }] },
    'postings.personId: No record nobody in people',
  ],
  [
    'a unit type that contradicts the id',
    { population: [{ ...populationRecord, unitType: 'district' }] },
    'population.unitType: Unit 14 is a province',
  ],
  [
    'a governor of a district',
    { postings: [{ ...DISTRICT_POSTING, title: 'governor' }] },
    'postings.title: A district has no governor',
  ],
  [
    'an end before the start',
    { postings: [{ ...GOVERNOR_POSTING, endDate: '2023' }] },
    'postings.endDate: endDate precedes',
  ],
  [
    'two current holders',
    { postings: [GOVERNOR_POSTING, { ...GOVERNOR_POSTING, id: 'second' }] },
    'two current holders: deniz-ornek-14 and second',
  ],
  [
    'a current governor of a central district',
    { postings: [{ ...DISTRICT_POSTING, unitId: centralDistrict.id }] },
    'A central district has no',
  ],
  [
    'sexes that do not sum to the total',
    { population: [{ ...populationRecord, population: 1 }] },
    'femalePopulation sum to',
  ],
  [
    'a headline population that differs from the series',
    { provinces: [{ ...province, population: 1 }] },
    'The population table has',
  ],
  ['legislation without a type', { documents: [{ ...document, docType: null }] }, 'requires docType'],
  ['a text without a quality', { documents: [{ ...document, textSha256: 'a'.repeat(64) }] }, 'requires textQuality'],
])('rejects %s', (_name, tables, expectedMessage) => {
  expect(listViolations(tables)).toEqual([expect.stringContaining(expectedMessage)]);
});
