import type { PostingTitle } from '../records/people';
import type { SqlExecutor } from '../sqlite/database';
import { normalizeSearchText } from '../text/normalize';
import { findMatches } from './findMatches';
import type { GroupResult } from './groups';
import { addStemmedInterpretations, interpretQuery } from './interpretQuery';
import { joinTerms } from './matchTiers';
import { addOfficeHolders } from './officeHolders';
import { parseOfficeQuery } from './officeQuery';
import { findPeopleByUnit } from './peopleByUnit';
import { simplifyQuery } from './simplifyQuery';
import { getStemPrefix, listStems } from './stems';
import { findCompletions, findCorrections } from './vocabulary';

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

/** Each is tried only when those before it find nothing, so a looser match never hides a closer one. */
const SEARCH_PASSES = ['literal', 'stems', 'completions'] as const;

type SearchPass = (typeof SEARCH_PASSES)[number];

/** Text pasted from a PDF can hold ligatures such as `ﬁ`, and soft hyphens. */
function normalizeQuery(query: string): string {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH);
  return normalizeSearchText(
    text.replace(/[\ufb00-\ufb06]/g, (ligature) => ligature.normalize('NFKC')).replaceAll('\u00ad', ''),
  );
}

/** Punctuation alone is not too short: more of it would not help, so it gives no results. */
export function isQueryTooShort(query: string): boolean {
  const { length } = normalizeQuery(query);
  return length > 0 && length < MIN_QUERY_LENGTH;
}

/** At the same rank, an institution comes before the regulations and decisions that carry its name. */
function promoteInstitutions(groups: GroupResult[]): GroupResult[] {
  const firstHit = groups[0]?.hits[0];
  const institutions = groups.find(({ group }) => group === 'institutions');
  const isSecondaryDocument = firstHit?.group === 'legislation' && firstHit.details.docType !== 'law';
  if (!isSecondaryDocument || institutions?.hits[0]?.rank !== firstHit.rank) return groups;
  return [institutions, ...groups.filter((result) => result !== institutions)];
}

async function runSearchPass(
  database: SqlExecutor,
  query: string,
  pass: SearchPass,
  hitLimit: number,
): Promise<SearchResults> {
  const text = pass === 'literal' ? normalizeQuery(query) : simplifyQuery(normalizeQuery(query));
  const office = parseOfficeQuery(text);
  const readings = interpretQuery(query, text, office);
  const interpretations = pass === 'stems' ? addStemmedInterpretations(readings) : readings;
  const terms = readings.flatMap((reading) => reading.terms.concat(joinTerms(reading.terms) ?? []));
  const corrections = await findCorrections(database, terms);
  if (pass === 'completions') {
    const lastTerm = text.slice(text.lastIndexOf(' ') + 1);
    corrections.set(lastTerm, await findCompletions(database, lastTerm));
  }
  const stems = pass === 'stems' ? terms.flatMap((term) => [getStemPrefix(term), ...listStems(term)]) : [];
  const matchedTerms = [...new Set(terms.concat(stems, ...corrections.values()))];
  if (!office) {
    return {
      groups: promoteInstitutions(await findMatches(database, interpretations, corrections, hitLimit)),
      matchedTerms,
    };
  }

  const matches = await findMatches(database, interpretations, corrections, Math.max(hitLimit, OFFICE_UNIT_LIMIT));
  const officeTitle =
    office.title === 'governor' && matches[0]?.group === 'districts' ? 'district_governor' : office.title;
  const groups = await addOfficeHolders(database, officeTitle, matches);
  const limitedGroups = groups.map((result) => ({ ...result, hits: result.hits.slice(0, hitLimit) }));
  return { groups: limitedGroups, matchedTerms, officeTitle };
}

function isSummaryMatch({ group, hits }: GroupResult): boolean {
  return (group === 'articles' || group === 'news') && (hits[0]?.tier === 'context' || hits[0]?.tier === 'typo');
}

/** News that only mentions the terms must not hide the record that they name in another inflection. */
async function searchBeyondSummaries(database: SqlExecutor, query: string, hitLimit: number): Promise<SearchResults> {
  const results = await runSearchPass(database, query, 'stems', hitLimit);
  const otherGroups = results.groups.filter((result) => !isSummaryMatch(result));
  return { ...results, groups: otherGroups.concat(results.groups.filter(isSummaryMatch)) };
}

/** A pass runs one statement, plus one for typos and one for an office holder. Any `query` is safe. */
export async function searchDataset(
  database: SqlExecutor,
  query: string,
  hitLimit = DEFAULT_HIT_LIMIT,
): Promise<SearchResults> {
  const text = normalizeQuery(query);
  if (text.length < MIN_QUERY_LENGTH) return { groups: [], matchedTerms: [] };

  for (const pass of SEARCH_PASSES) {
    const results = await runSearchPass(database, query, pass, hitLimit);
    if (results.groups.length === 0) continue;
    if (!results.groups.every(isSummaryMatch)) return results;
    const widerResults = await searchBeyondSummaries(database, query, hitLimit);
    return widerResults.groups.every(isSummaryMatch) ? results : widerResults;
  }
  const terms = simplifyQuery(text).split(' ');
  return { groups: await findPeopleByUnit(database, terms, hitLimit), matchedTerms: terms };
}
