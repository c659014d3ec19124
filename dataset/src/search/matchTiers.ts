import { isWithinEdits } from './editDistance';
import { createNameKey } from './nameKey';
import { getStemPrefix, listStems } from './stems';
import type { Corrections } from './vocabulary';

/** Best first. */
export const MATCH_TIERS = [
  'wholeName',
  'phrase',
  'wholeWords',
  'phrasePrefix',
  'prefix',
  'joinedPrefix',
  'context',
  'wholeNameOneTypo',
  'wholeNameTwoTypos',
  'stemName',
  'typo',
  'stemPhrase',
  'stemPrefix',
  'stemContext',
] as const;

export type MatchTier = (typeof MATCH_TIERS)[number];

export interface TierExpressions {
  /** An FTS5 expression for each tier that applies to the terms. */
  byTier: Partial<Record<MatchTier, string>>;
  /** Matches the union of the tiers. */
  anyTier: string;
}

const MAX_JOINED_TERM_COUNT = 3;
/** Two letters are the start of a name far more often than a word such as `ve` or `an`. */
const MIN_WHOLE_WORD_LENGTH = 3;

/** The terms as one word, for a name typed with stray spaces: `sanli urf`. */
export function joinTerms(terms: string[]): string | null {
  const joinedTerm = terms.join('');
  return terms.length > 1 && terms.length <= MAX_JOINED_TERM_COUNT && !/\d/.test(joinedTerm) ? joinedTerm : null;
}

function buildUnion(expressions: string[]): string {
  return `(${expressions.join(' OR ')})`;
}

function buildWholeNameExpression(names: string[]): string | undefined {
  return names.length > 0 ? buildUnion(names.map(createNameKey)) : undefined;
}

/**
 * `terms` are normalized, so each is a lower-case FTS5 bareword and never an operator.
 * A single term matches context as a whole word only; `di` would otherwise list every district of Diyarbakır.
 */
export function buildTierExpressions(terms: string[], corrections: Corrections): TierExpressions {
  const text = terms.join(' ');
  const isSingleTerm = terms.length === 1;
  const joinedTerm = joinTerms(terms);
  const joinedPrefixes = joinedTerm ? [`name : ${joinedTerm}*`] : [];

  const wholeWord = joinedTerm ?? text;
  const nameCorrections = corrections.get(wholeWord) ?? [];
  const oneTypoNames = nameCorrections.filter((word) => isWithinEdits(wholeWord, word, 1));
  const twoTypoNames = nameCorrections.filter((word) => !oneTypoNames.includes(word));
  const correctedTerms = terms
    .map((term, index) =>
      buildUnion([index === terms.length - 1 ? `${term}*` : term, ...(corrections.get(term) ?? [])]),
    )
    .join(' AND ');
  const correctedExpression = isSingleTerm ? `name : ${correctedTerms}` : `(${correctedTerms})`;

  const wholeName = createNameKey(text);
  const stemNames = isSingleTerm ? listStems(text) : [];
  const byTier = {
    wholeName,
    phrase: isSingleTerm ? undefined : `name : "${text}"`,
    wholeWords: text.length < MIN_WHOLE_WORD_LENGTH ? undefined : `name : (${text})`,
    phrasePrefix: isSingleTerm ? undefined : `name : "${text}"*`,
    prefix: `name : (${text}*)`,
    joinedPrefix: joinedPrefixes[0],
    context: isSingleTerm ? text : `${text}*`,
    wholeNameOneTypo: buildWholeNameExpression(oneTypoNames),
    wholeNameTwoTypos: buildWholeNameExpression(twoTypoNames),
    stemName: buildWholeNameExpression(stemNames),
    typo: terms.some((term) => corrections.get(term)?.length) ? correctedExpression : undefined,
  };
  const otherExpressions = isSingleTerm ? [text] : joinedPrefixes;
  return {
    byTier,
    anyTier: buildUnion([
      wholeName,
      correctedExpression,
      ...otherExpressions,
      ...nameCorrections.concat(stemNames).map(createNameKey),
    ]),
  };
}

/** Matches the terms in any inflection: `ankara valilik`, `ozel idare kanunu`. A number matches only itself. */
export function buildStemExpressions(terms: string[]): TierExpressions {
  const inflections = terms
    .map((term) => (/\d/.test(term) ? term : buildUnion([`${getStemPrefix(term)}*`, ...listStems(term)])))
    .join(' AND ');
  const stemPhrase = `name : ^ ${terms.map((term) => (/\d/.test(term) ? term : `${getStemPrefix(term)}*`)).join(' + ')}`;
  const stemPrefix = `name : (${inflections})`;
  const stemContext = terms.length > 1 ? `(${inflections})` : undefined;
  return { byTier: { stemPhrase, stemPrefix, stemContext }, anyTier: stemContext ?? stemPrefix };
}
