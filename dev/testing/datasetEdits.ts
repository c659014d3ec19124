import { type Dataset } from '@salname/dataset/tables';
import fc from 'fast-check';

import { GEREDE, GOVERNOR_POSTING } from './syncFixtures';

/** Few names, so that edits collide and undo each other. */
export const EDIT_NAMES = ['Işıklı', 'İncirliova', 'Çağlayan Deresi', 'Gerede', 'Şölen Örnek'];

interface EditInput {
  index: number;
  name: string;
}

function replaceAt<Row>(rows: Row[], index: number, fields: Partial<Row>) {
  return rows.map((row, rowIndex) => (rowIndex === index % rows.length ? { ...row, ...fields } : row));
}

function removeAt<Row>(rows: Row[], index: number) {
  return rows.filter((_, rowIndex) => rowIndex !== index % rows.length);
}

function upsert<Row extends { id: string }>(rows: Row[], newRow: Row) {
  return [...rows.filter(({ id }) => id !== newRow.id), newRow];
}

/** Each edit of the sample dataset keeps the integrity rules. */
const EDITS = {
  renameProvince: ({ provinces }, { index, name }) => ({ provinces: replaceAt(provinces, index, { name }) }),
  renameDistrict: ({ districts }, { index, name }) => ({ districts: replaceAt(districts, index, { name }) }),
  setAlias: ({ districts }, { index, name }) => ({ districts: replaceAt(districts, index, { aliases: [name] }) }),
  addDistrict: ({ districts }, { index, name }) => ({
    districts: upsert(districts, { ...GEREDE, id: `900${index % 3}`, name }),
  }),
  removeDistrict({ districts, postings }, { index }) {
    const removedId = districts[index % districts.length]?.id;
    return { districts: removeAt(districts, index), postings: postings.filter(({ unitId }) => unitId !== removedId) };
  },
  renamePerson: ({ people }, { index, name }) => ({ people: replaceAt(people, index, { fullName: name }) }),
  removePerson({ people, postings }, { index }) {
    const removedId = people[index % people.length]?.id;
    return { people: removeAt(people, index), postings: postings.filter(({ personId }) => personId !== removedId) };
  },
  appointDeputy({ people, postings }, { index, name }) {
    const id = `vekil-${index % 3}`;
    return {
      people: upsert(people, { id, fullName: name, photoUrl: null }),
      postings: upsert(postings, { ...GOVERNOR_POSTING, id, personId: id, title: 'deputy_governor' }),
    };
  },
  endPosting: ({ postings }, { index }) => ({ postings: replaceAt(postings, index, { endDate: '2026-11' }) }),
  removePosting: ({ postings }, { index }) => ({ postings: removeAt(postings, index) }),
  removePopulation: ({ population }, { index }) => ({ population: removeAt(population, index) }),
  renameInstitution: ({ institutions }, { index, name }) => ({
    institutions: replaceAt(institutions, index, { nameTr: name }),
  }),
  removeInstitution: ({ institutions }, { index }) => ({ institutions: removeAt(institutions, index) }),
  retitleDocument: ({ documents }, { index, name }) => ({ documents: replaceAt(documents, index, { title: name }) }),
  removeDocument: ({ documents }, { index }) => ({ documents: removeAt(documents, index) }),
  publishNews: ({ news }, { index, name }) => ({
    news: upsert(news, {
      id: `haber-${index % 3}`,
      kind: index % 2 === 0 ? 'news' : 'article',
      category: 'meeting',
      title: name,
      summary: name,
      body: name,
      titleEn: null,
      summaryEn: null,
      bodyEn: null,
      publishedAt: '2026-11-25',
      sourceUrls: [],
      unitIds: ['14'],
      documentIds: [],
      isModelWritten: false,
      coverUrl: null,
    }),
  }),
  removeNews: ({ news }, { index }) => ({ news: removeAt(news, index) }),
} satisfies Record<string, (dataset: Dataset, input: EditInput) => Partial<Dataset>>;

export type Edit = EditInput & { kind: keyof typeof EDITS };

export const editArbitrary: fc.Arbitrary<Edit> = fc.record({
  kind: fc.constantFrom(...(Object.keys(EDITS) as Edit['kind'][])),
  index: fc.nat(20),
  name: fc.constantFrom(...EDIT_NAMES),
});

export function applyEdit(dataset: Dataset, edit: Edit): Dataset {
  return { ...dataset, ...EDITS[edit.kind](dataset, edit) };
}
