/** Turkish plural, possessive and case suffixes, in that order, as normalization folds them. */
const SUFFIX_PATTERN = /^(?:l[ae]r)?(?:s?[iu])?(?:n?[iu]n|[ny]?[aeiu]|n?[dt][ae](?:n|ki)?)?$/;
const MIN_STEM_LENGTH = 3;
/** A shorter term is matched as typed, as it is for typos. */
const MIN_INFLECTED_LENGTH = 5;
const MIN_PREFIX_STEM_LENGTH = 5;

/** Each way to read the term as a stem plus suffixes, shortest first: `vanda` gives `van` and `vand`. */
export function listStems(term: string): string[] {
  if (term.length < MIN_INFLECTED_LENGTH) return [];
  const stems: string[] = [];
  for (let length = MIN_STEM_LENGTH; length < term.length; length++) {
    if (SUFFIX_PATTERN.test(term.slice(length))) stems.push(term.slice(0, length));
  }
  return stems;
}

/** What every inflection of the term begins with. A suffix turns a final k into ğ: valilik, valiliği. */
export function getStemPrefix(term: string): string {
  const stem = listStems(term).find(({ length }) => length >= MIN_PREFIX_STEM_LENGTH) ?? term;
  return stem.length > MIN_PREFIX_STEM_LENGTH ? stem.replace(/[kg]$/, '') : stem;
}
