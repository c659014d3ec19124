import { translateEnglishTerms } from './englishTerms';
import { type ArticleReference, SEARCH_GROUPS, type SearchGroup } from './groups';
import { parseLegalCitation } from './legalCitation';
import { getUnitGroup, type OfficeQuery } from './officeQuery';

/** One reading of a query: the terms to look for, and where. */
export interface Interpretation {
  groups: readonly SearchGroup[];
  terms: string[];
  isWholeNameOnly?: boolean;
  reference?: ArticleReference;
}

const UNIT_TYPE_WORDS: [SearchGroup, string[]][] = [
  ['provinces', ['ili', 'province']],
  ['districts', ['ilcesi', 'ilce', 'district']],
];

/** `pendik ilcesi` looks for `pendik` among the districts. */
function interpretUnitType(terms: string[]): Interpretation[] {
  return UNIT_TYPE_WORDS.filter(([, words]) => terms.length > 1 && words.includes(terms.at(-1) ?? '')).map(
    ([group]) => ({ groups: [group], terms: terms.slice(0, -1) }),
  );
}

/** The literal reading comes first and wins a tie: `2026/15` is a circular before it is article 15 of law 2026. */
export function interpretQuery(text: string, office: OfficeQuery | null): Interpretation[] {
  const terms = text.split(' ');
  const interpretations: Interpretation[] = [{ groups: SEARCH_GROUPS, terms }, ...interpretUnitType(terms)];
  const translation = translateEnglishTerms(text);
  if (translation) interpretations.push({ groups: SEARCH_GROUPS, terms: translation.split(' ') });
  if (office) {
    const { title, subjectTerms, isTitleFirst } = office;
    const groups: SearchGroup[] = isTitleFirst ? [getUnitGroup(title), 'people'] : [getUnitGroup(title)];
    interpretations.push({ groups, terms: subjectTerms }, ...interpretUnitType(subjectTerms));
  }
  const citation = parseLegalCitation(text);
  if (citation && citation.subject !== text) {
    const { subject, isNumber, reference } = citation;
    const subjectTerms = (translateEnglishTerms(subject) ?? subject).split(' ');
    interpretations.push({ groups: ['legislation'], terms: subjectTerms, isWholeNameOnly: isNumber, reference });
  }
  return interpretations;
}
