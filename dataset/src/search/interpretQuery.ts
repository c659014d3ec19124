import { expandAbbreviations } from './abbreviations';
import { translateEnglishTerms } from './englishTerms';
import { type ArticleReference, SEARCH_GROUPS, type SearchGroup } from './groups';
import { parseLegalCitation, restoreClauseLetter } from './legalCitation';
import { getUnitGroup, type OfficeQuery } from './officeQuery';

/** One reading of a query: the terms to look for, and where. */
export interface Interpretation {
  groups: readonly SearchGroup[];
  terms: string[];
  /** Replaces the usual matching by words, prefixes and typos. */
  matching?: 'wholeName' | 'stems';
  reference?: ArticleReference;
}

const UNIT_TYPE_WORDS: [SearchGroup, string[]][] = [
  ['provinces', ['ili', 'il', 'province']],
  ['districts', ['ilcesi', 'ilce', 'ilceleri', 'district', 'districts']],
];

/** `pendik ilcesi` looks for `pendik` among the districts. */
function interpretUnitType(terms: string[]): Interpretation[] {
  return UNIT_TYPE_WORDS.filter(([, words]) => terms.length > 1 && words.includes(terms.at(-1) ?? '')).map(
    ([group]) => ({ groups: [group], terms: terms.slice(0, -1) }),
  );
}

function interpretOffice({ title, subjectTerms, canNamePerson }: OfficeQuery): Interpretation[] {
  const groups: SearchGroup[] = canNamePerson ? [getUnitGroup(title), 'people'] : [getUnitGroup(title)];
  const interpretations = [{ groups, terms: subjectTerms }, ...interpretUnitType(subjectTerms)];
  // `kadikoy governor` asks about the district. `merkez valisi` is a title of its own.
  if (title === 'governor' && !canNamePerson && subjectTerms.join() !== 'merkez') {
    interpretations.push({ groups: ['districts'], terms: subjectTerms, matching: 'wholeName' });
  }
  return interpretations;
}

/**
 * `text` is `query`, normalized. The literal reading comes first and wins a tie: `2026/15` is a
 * circular before it is article 15 of law 2026.
 */
export function interpretQuery(query: string, text: string, office: OfficeQuery | null): Interpretation[] {
  const terms = text.split(' ');
  const interpretations: Interpretation[] = [{ groups: SEARCH_GROUPS, terms }, ...interpretUnitType(terms)];
  const expandedText = expandAbbreviations(text);
  const translation = translateEnglishTerms(expandedText) ?? expandedText;
  if (translation !== text) interpretations.push({ groups: SEARCH_GROUPS, terms: translation.split(' ') });
  if (office) interpretations.push(...interpretOffice(office));
  const citation = parseLegalCitation(expandedText);
  if (citation && citation.subject !== text) {
    const { subject, isNumber } = citation;
    const reference = citation.reference && restoreClauseLetter(citation.reference, query);
    const subjectTerms = (translateEnglishTerms(subject) ?? subject).split(' ');
    interpretations.push({
      groups: ['legislation'],
      terms: subjectTerms,
      matching: isNumber ? 'wholeName' : undefined,
      reference,
    });
  }
  return interpretations;
}

/** A single letter is read as a prefix only in a person's name, as an initial: `e devlet` is not `emekli devlet`. */
function createStemmedInterpretation(reading: Interpretation): Interpretation {
  const hasInitial = reading.terms.some((term) => /^[a-z]$/.test(term));
  const groups = hasInitial ? reading.groups.filter((group) => group === 'people') : reading.groups;
  return { ...reading, groups, matching: 'stems' };
}

export function addStemmedInterpretations(interpretations: Interpretation[]): Interpretation[] {
  const stemmable = interpretations.filter(({ matching }) => matching !== 'wholeName');
  return [...interpretations, ...stemmable.map(createStemmedInterpretation)];
}
