import type { PostingTitle } from '../records/people';
import { getAllowedEditCount, isWithinEdits } from './editDistance';

export interface OfficeQuery {
  title: PostingTitle;
  /** The remaining terms, which name a unit. */
  subjectTerms: string[];
  /** Directly after a leading title, the subject can be a person instead. */
  canNamePerson: boolean;
}

/** Longer phrases come first, since `governor` is part of `deputy governor`. */
const TITLE_PHRASES: [PostingTitle, string[]][] = [
  ['deputy_governor', ['vali', 'yardimcisi']],
  ['deputy_governor', ['vali', 'yardimcilari']],
  ['deputy_governor', ['vali', 'yrd']],
  ['deputy_governor', ['vali', 'muavini']],
  ['deputy_governor', ['deputy', 'governor']],
  ['district_governor', ['district', 'governor']],
  ['district_governor', ['kaymakami']],
  ['district_governor', ['kaymakam']],
  ['district_governor', ['kaymakamlari']],
  ['governor', ['valisi']],
  ['governor', ['vali']],
  ['governor', ['governor']],
];

const LEADING_FILLER_PATTERN = /^(who is )?(the )?/;
const TRAILING_FILLER_PATTERN = / (kim|kimdir)$/;

function isTitleWord(term: string, word: string): boolean {
  // `valilik` and `kaymakamlik` name the institution, however close they are to a title.
  return !/^(vali|kaymakam)l(?!ar)/.test(term) && isWithinEdits(term, word, getAllowedEditCount(term));
}

/** The query's last term may be unfinished, provided that it is distinctive: `valis`, `vali yar`. */
function endsWithPhrase(terms: string[], phrase: string[]): boolean {
  const tail = terms.slice(-phrase.length);
  return phrase.every((word, index) => {
    const term = tail[index] ?? '';
    const isUnfinished = index === phrase.length - 1 && word.startsWith(term) && tail.join(' ').length >= 5;
    return isUnfinished || isTitleWord(term, word);
  });
}

export function getUnitGroup(title: PostingTitle): 'provinces' | 'districts' {
  return title === 'district_governor' ? 'districts' : 'provinces';
}

/** Reads normalized text such as `urfa valisi`, `governor of urfa` or `vali davut gul`. */
export function parseOfficeQuery(text: string): OfficeQuery | null {
  const terms = text.replace(LEADING_FILLER_PATTERN, '').replace(TRAILING_FILLER_PATTERN, '').split(' ');
  for (const [title, phrase] of TITLE_PHRASES) {
    if (terms.length <= phrase.length) continue;
    if (endsWithPhrase(terms, phrase))
      return { title, subjectTerms: terms.slice(0, -phrase.length), canNamePerson: false };
    if (phrase.every((word, index) => isTitleWord(terms[index] ?? '', word))) {
      const subjectTerms = terms.slice(phrase.length);
      // Of is also a district.
      const hasPreposition = subjectTerms[0] === 'of' && subjectTerms.length > 1;
      return { title, subjectTerms: subjectTerms.slice(hasPreposition ? 1 : 0), canNamePerson: !hasPreposition };
    }
  }
  return null;
}
