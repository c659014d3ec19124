import type { SqlExecutor } from '../sqlite/database';
import { findMatches } from './findMatches';
import type { GroupResult, SearchHit } from './groups';

/** Above the number of people who share a name. */
const CANDIDATE_LIMIT = 200;
const MAX_TERM_COUNT = 6;

interface TermSplit {
  personTerms: string[];
  unitTerms: string[];
}

/** The unit is one or two terms, after or before the person's name. */
function listTermSplits(terms: string[]): TermSplit[] {
  return [1, 2]
    .filter((unitTermCount) => unitTermCount < terms.length && terms.length <= MAX_TERM_COUNT)
    .flatMap((unitTermCount) => [
      { personTerms: terms.slice(0, -unitTermCount), unitTerms: terms.slice(-unitTermCount) },
      { personTerms: terms.slice(unitTermCount), unitTerms: terms.slice(0, unitTermCount) },
    ]);
}

/** Each hit keeps only its postings in the unit. A province includes its districts. */
async function findPeople(database: SqlExecutor, { personTerms, unitTerms }: TermSplit): Promise<SearchHit[]> {
  const groups = await findMatches(
    database,
    [
      { groups: ['people'], terms: personTerms },
      { groups: ['provinces', 'districts'], terms: unitTerms, matching: 'wholeName' },
    ],
    new Map(),
    CANDIDATE_LIMIT,
  );
  const hits = groups.flatMap((result) => result.hits);
  const unitIds = new Set(hits.filter(({ group }) => group !== 'people').map(({ id }) => id));
  return hits.flatMap((hit) => {
    if (hit.group !== 'people') return [];
    const postings = hit.details.postings.filter(({ unit }) => unitIds.has(unit.id) || unitIds.has(unit.provinceId));
    return postings.length > 0 ? [{ ...hit, details: { ...hit.details, postings } }] : [];
  });
}

/** Reads normalized `terms` as a person and a unit in which that person serves or served. */
export async function findPeopleByUnit(
  database: SqlExecutor,
  terms: string[],
  hitLimit: number,
): Promise<GroupResult[]> {
  for (const split of listTermSplits(terms)) {
    const hits = await findPeople(database, split);
    if (hits.length > 0) return [{ group: 'people', totalCount: hits.length, hits: hits.slice(0, hitLimit) }];
  }
  return [];
}
