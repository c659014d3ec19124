import { findIntegrityViolations } from '@salname/dataset/integrity';
import type { Dataset } from '@salname/dataset/tables';
import fc from 'fast-check';

import { importRows, listPostings, type TableCells, UNITS_ONLY_DATASET } from '../../../dev/testing/decrees';

const PARAMETERS = { seed: 5442, numRuns: 200 };
const NAMES = ['Ada DENEME', 'Bora SINAMA', 'Ceren ÖRNEKLİ', 'Doruk TASLAK'];
const MINISTRY_POST = 'Mülkiye Müfettişi';
const POSTS = ['Kars Valisi', 'Van Valisi', 'Kars - Digor Kaymakamı', 'Van Vali Yardımcısı', MINISTRY_POST];
const PROVINCE_IDS = ['36', '65'];

const INITIAL_DATASET: Dataset = {
  ...UNITS_ONLY_DATASET,
  provinces: UNITS_ONLY_DATASET.provinces.filter(({ id }) => PROVINCE_IDS.includes(id)),
  districts: UNITS_ONLY_DATASET.districts.filter(({ provinceId }) => PROVINCE_IDS.includes(provinceId)),
  people: [
    { id: 'person-0', fullName: 'Ada Deneme', photoUrl: null },
    { id: 'person-1', fullName: 'Bora Sınama', photoUrl: null },
    { id: 'person-2', fullName: 'Ceren Örnekli', photoUrl: null },
    { id: 'person-3', fullName: 'Doruk Taslak', photoUrl: null },
  ],
};

interface TestDecree {
  number: string;
  date: string;
  table: TableCells[];
}

/** Each decree moves the people whose post differs between two consecutive assignments. Nobody returns to a post. */
function createDecrees(assignments: string[][]): TestDecree[] {
  const decrees: TestDecree[] = [];
  const [initialPosts = [], ...laterAssignments] = assignments;
  const careers = initialPosts.map((post) => [post]);
  for (const posts of laterAssignments) {
    if (careers.some((career, index) => career.slice(0, -1).includes(posts[index]!))) continue;
    const table: TableCells[] = [];
    for (const [index, career] of careers.entries()) {
      if (career.at(-1) === posts[index]) continue;
      table.push([NAMES[index]!, career.at(-1)!, posts[index]!]);
      career.push(posts[index]!);
    }
    const month = decrees.length + 1;
    if (table.length > 0) decrees.push({ number: `2030/${month}`, date: `2030-0${month}-15`, table });
  }
  return decrees;
}

/** Identifies every person, as an editor would where a missing decree hides the link. */
function importDecrees(decrees: TestDecree[], initialDataset = INITIAL_DATASET) {
  return decrees.reduce((dataset, decree) => {
    const personByRow = Object.fromEntries(
      decree.table.map(([name], index) => [index + 1, `person-${NAMES.indexOf(name)}`]),
    );
    return importRows(dataset, decree, decree.table, { personByRow });
  }, initialDataset);
}

const assignment = fc.shuffledSubarray(POSTS, { minLength: NAMES.length, maxLength: NAMES.length });
const chronologicalDecrees = fc.array(assignment, { minLength: 4, maxLength: 9 }).map(createDecrees);
const shuffledDecrees = chronologicalDecrees.chain((decrees) =>
  fc.shuffledSubarray(decrees, { minLength: decrees.length }),
);
const incompleteDecrees = chronologicalDecrees.chain((decrees) => fc.shuffledSubarray(decrees));

function sortByDate(decrees: TestDecree[]) {
  return decrees.toSorted((first, second) => first.date.localeCompare(second.date));
}

it('changes nothing when the decrees are imported twice', () => {
  fc.assert(
    fc.property(incompleteDecrees, (decrees) => {
      const dataset = importDecrees(decrees);
      expect(importDecrees(decrees, dataset)).toEqual(dataset);
    }),
    PARAMETERS,
  );
});

it('never lets an older decree displace a newer holder', () => {
  fc.assert(
    fc.property(incompleteDecrees, (decrees) => {
      const olderDecrees = sortByDate(decrees).slice(0, 1);
      const newerDataset = importDecrees(decrees.filter((decree) => !olderDecrees.includes(decree)));
      const currentPostings = listPostings(newerDataset).filter((line) => line.endsWith('..'));
      expect(listPostings(importDecrees(olderDecrees, newerDataset))).toEqual(expect.arrayContaining(currentPostings));
    }),
    PARAMETERS,
  );
});

it('gives the same postings in any import order', () => {
  fc.assert(
    fc.property(fc.oneof(shuffledDecrees, incompleteDecrees), (decrees) => {
      expect(listPostings(importDecrees(decrees))).toEqual(listPostings(importDecrees(sortByDate(decrees))));
    }),
    PARAMETERS,
  );
});

it('gives the same postings in any row order', () => {
  fc.assert(
    fc.property(incompleteDecrees, (decrees) => {
      const reversedDecrees = decrees.map((decree) => ({ ...decree, table: decree.table.toReversed() }));
      expect(listPostings(importDecrees(reversedDecrees))).toEqual(listPostings(importDecrees(decrees)));
    }),
    PARAMETERS,
  );
});

it('writes only dates that the complete record confirms', () => {
  fc.assert(
    fc.property(shuffledDecrees, (decrees) => {
      const completePostings = importDecrees(decrees).postings;
      for (const { personId, title, unitId, startDate, endDate } of importDecrees(decrees.slice(1)).postings) {
        const expectedPosting = completePostings.find(
          (row) => row.personId === personId && row.title === title && row.unitId === unitId,
        );
        expect(['unknown', expectedPosting?.startDate]).toContain(startDate);
        expect(['unknown', null, expectedPosting?.endDate]).toContain(endDate);
      }
    }),
    PARAMETERS,
  );
});

it('passes the integrity rules when decrees are missing or out of order', () => {
  fc.assert(
    fc.property(incompleteDecrees, (decrees) => {
      expect(findIntegrityViolations(importDecrees(decrees))).toEqual([]);
    }),
    PARAMETERS,
  );
});
