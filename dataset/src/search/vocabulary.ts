/**
 * Finds the indexed words near a misspelt term. Each word is indexed by its length and by three
 * two-letter segments. A letter separates the segments, so one edit, even a transposition, damages
 * at most one of them: a word within n edits has one of its first n + 1 segments intact.
 */
import type { SqlExecutor } from '../sqlite/database';
import { getAllowedEditCount, isWithinEdits } from './editDistance';

const SEGMENT_OFFSETS = [0, 3, 6];
const SEGMENT_LENGTH = 2;
const MAX_UNTYPED_LENGTH = 11;

function listSegmentKeysSql(word: string): string[] {
  return SEGMENT_OFFSETS.map(
    (offset) => `'${offset}:' || length(${word}) || substr(${word}, ${offset + 1}, ${SEGMENT_LENGTH})`,
  );
}

export const VOCABULARY_TABLES_SQL = `
  CREATE VIRTUAL TABLE searchTextTerms USING fts5vocab(searchText, row);
  CREATE TABLE searchWords (word TEXT PRIMARY KEY) WITHOUT ROWID;
  CREATE TABLE searchSegments (segmentKey TEXT, word TEXT, PRIMARY KEY (segmentKey, word)) WITHOUT ROWID;
  CREATE TRIGGER insertSearchSegments AFTER INSERT ON searchWords BEGIN
    INSERT INTO searchSegments VALUES (${listSegmentKeysSql('new.word').join(', new.word), (')}, new.word);
  END;
  CREATE TRIGGER deleteSearchSegments AFTER DELETE ON searchWords BEGIN
    DELETE FROM searchSegments WHERE segmentKey IN (${listSegmentKeysSql('old.word').join(', ')}) AND word = old.word;
  END;
`;

/** The words of the FTS index. Numbers and name keys sort below `a`, and are left out. */
const INDEXED_WORDS_SQL = "SELECT term FROM searchTextTerms WHERE term >= 'a' AND length(term) >= 4";

export async function addNewWords(transaction: SqlExecutor): Promise<void> {
  await transaction.query(
    `INSERT INTO searchWords ${INDEXED_WORDS_SQL} EXCEPT SELECT word FROM searchWords ORDER BY 1`,
  );
}

export async function removeUnusedWords(transaction: SqlExecutor): Promise<void> {
  await transaction.query(`DELETE FROM searchWords WHERE word NOT IN (${INDEXED_WORDS_SQL})`);
}

/**
 * If segment i is the first intact one, i edits precede it and shift it, and the rest follow it.
 * The words may have up to `untypedLength` further letters.
 */
function listSegmentKeys(term: string, untypedLength = 0): string[] {
  const editCount = getAllowedEditCount(term);
  return SEGMENT_OFFSETS.slice(0, editCount + 1).flatMap((offset, precedingEditCount) => {
    const followingEditCount = editCount - precedingEditCount;
    const keys: string[] = [];
    for (let shift = -precedingEditCount; shift <= precedingEditCount; shift++) {
      const segment = term.slice(offset + shift, offset + shift + SEGMENT_LENGTH);
      for (let growth = -followingEditCount; growth <= followingEditCount + untypedLength; growth++) {
        keys.push(`${offset}:${term.length - shift + growth}${segment}`);
      }
    }
    return keys;
  });
}

/** Maps a term to the other indexed words within its typo budget. */
export type Corrections = Map<string, string[]>;

/** Runs one statement, or none when no term is long enough for a typo. */
export async function findCorrections(database: SqlExecutor, terms: string[]): Promise<Corrections> {
  const correctableTerms = [...new Set(terms)].filter((term) => getAllowedEditCount(term) > 0);
  if (correctableTerms.length === 0) return new Map();

  const rows = await database.query<{ words: string | null }>(
    `SELECT (SELECT group_concat(word) FROM json_each(term.value) AS segment
        CROSS JOIN searchSegments ON segmentKey = segment.value) AS words
      FROM json_each(?) AS term`,
    [JSON.stringify(correctableTerms.map((term) => listSegmentKeys(term)))],
  );
  return new Map(
    correctableTerms.map((term, index) => {
      const editCount = getAllowedEditCount(term);
      const candidates = rows[index]?.words?.split(',') ?? [];
      return [term, [...new Set(candidates.filter((word) => word !== term && isWithinEdits(term, word, editCount)))]];
    }),
  );
}

/** Finds the words that begin with `term`, within its typo budget: `diyrab` gives `diyarbakir`. */
export async function findCompletions(database: SqlExecutor, term: string): Promise<string[]> {
  const editCount = getAllowedEditCount(term);
  if (editCount === 0) return [];

  const rows = await database.query<{ word: string }>(
    'SELECT DISTINCT word FROM json_each(?) CROSS JOIN searchSegments ON segmentKey = value ORDER BY word',
    [JSON.stringify(listSegmentKeys(term, MAX_UNTYPED_LENGTH))],
  );
  const prefixLengths = Array.from({ length: 2 * editCount + 1 }, (_, index) => term.length - editCount + index);
  return rows
    .map(({ word }) => word)
    .filter((word) => prefixLengths.some((length) => isWithinEdits(term, word.slice(0, length), editCount)));
}
