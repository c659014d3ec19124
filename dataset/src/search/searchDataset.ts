import type { PostingTitle } from '../records/people';
import type { SqlExecutor } from '../sqlite/database';
import { normalizeSearchText } from '../text/normalize';
import { findMatches } from './findMatches';
import type { GroupResult } from './groups';
import { interpretQuery } from './interpretQuery';
import { joinTerms } from './matchTiers';
import { addOfficeHolders } from './officeHolders';
import { parseOfficeQuery } from './officeQuery';
import { findCorrections } from './vocabulary';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;
export const DEFAULT_HIT_LIMIT = 4;
/** Enough for every district of a province, as in `istanbul kaymakami`. */
const OFFICE_UNIT_LIMIT = 50;

export interface SearchResults {
  /** The group with the best match comes first. */
  groups: GroupResult[];
  /** The normalized terms and their corrections, for `findHighlightRanges`. */
  matchedTerms: string[];
  /** The office that the query asks about, as in `urfa valisi`. */
  officeTitle?: PostingTitle;
}

function normalizeQuery(query: string): string {
  return normalizeSearchText(query.trim().slice(0, MAX_QUERY_LENGTH));
}

/** Punctuation alone is not too short: more of it would not help, so it gives no results. */
export function isQueryTooShort(query: string): boolean {
  const { length } = normalizeQuery(query);
  return length > 0 && length < MIN_QUERY_LENGTH;
}

/** Runs one statement, plus one for typos and one for an office holder. Any `query` is safe. */
export async function searchDataset(
  database: SqlExecutor,
  query: string,
  hitLimit = DEFAULT_HIT_LIMIT,
): Promise<SearchResults> {
  const text = normalizeQuery(query);
  if (text.length < MIN_QUERY_LENGTH) return { groups: [], matchedTerms: [] };

  const office = parseOfficeQuery(text);
  const interpretations = interpretQuery(text, office);
  const terms = interpretations.flatMap((reading) => reading.terms.concat(joinTerms(reading.terms) ?? []));
  const corrections = await findCorrections(database, terms);
  const matchedTerms = [...new Set(terms.concat(...corrections.values()))];
  if (!office) return { groups: await findMatches(database, interpretations, corrections, hitLimit), matchedTerms };

  const matches = await findMatches(database, interpretations, corrections, Math.max(hitLimit, OFFICE_UNIT_LIMIT));
  const groups = await addOfficeHolders(database, office.title, matches);
  const limitedGroups = groups.map((result) => ({ ...result, hits: result.hits.slice(0, hitLimit) }));
  return { groups: limitedGroups, matchedTerms, officeTitle: office.title };
}
