import { findCurrentHolder } from '../postingOrder';
import type { Posting, PostingTitle } from '../records/people';
import type { SqlExecutor } from '../sqlite/database';
import { type DetailsByGroup, getGroupIndex, type GroupResult, type SearchHit } from './groups';
import { getUnitGroup } from './officeQuery';

type HolderRow = Pick<Posting, 'id' | 'personId' | 'title' | 'unitId' | 'startDate' | 'endDate'> & {
  name: string;
  details: string;
};

/** The hit keeps only the posting that was asked for. */
function createHolderHit({ id: postingId, personId, name, details }: HolderRow, { rank, tier }: SearchHit): SearchHit {
  const { photoUrl, postings } = JSON.parse(details) as DetailsByGroup['people'];
  const heldPostings = postings.filter(({ id }) => id === postingId);
  return { group: 'people', id: personId, name, details: { photoUrl, postings: heldPostings }, rank, tier };
}

async function readHolders(database: SqlExecutor, title: PostingTitle, units: SearchHit[]): Promise<SearchHit[]> {
  const rows = await database.query<HolderRow>(
    `SELECT postings.id, personId, title, unitId, startDate, endDate, name, details
      FROM postings JOIN searchEntries ON groupIndex = ${getGroupIndex('people')} AND searchEntries.id = personId
      WHERE unitId IN (SELECT value FROM json_each(?)) AND title = ? AND endDate IS NULL
      ORDER BY personId`,
    [JSON.stringify(units.map(({ id }) => id)), title],
  );
  const holders = units.flatMap((unit) => {
    const postings = rows.filter((row) => row.unitId === unit.id);
    const holder = findCurrentHolder(postings);
    return (holder ? [holder] : postings).map((posting) => createHolderHit(posting, unit));
  });
  // One person can act in a second district.
  return holders.filter((holder, index) => holders.findIndex(({ id }) => id === holder.id) === index);
}

/**
 * Puts the holders of `title` in the best-matching units above those units. When a unit has no
 * holder, the unit leads: a namesake, or the holder of a similarly spelt unit, would be a wrong answer.
 */
export async function addOfficeHolders(
  database: SqlExecutor,
  title: PostingTitle,
  results: GroupResult[],
): Promise<GroupResult[]> {
  const unitGroup = getUnitGroup(title);
  const hits = results
    .filter(({ group }) => group === unitGroup || group === 'people')
    .flatMap((result) => result.hits);
  const units = hits.filter(({ group, rank }) => group === unitGroup && rank === hits[0]?.rank);
  if (units.length === 0) return results;

  const holders = await readHolders(database, title, units);
  const otherResults = results.filter(({ group }) => group !== 'people');
  if (holders.length === 0) return otherResults;
  return [{ group: 'people', totalCount: holders.length, hits: holders }, ...otherResults];
}
