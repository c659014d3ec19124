const MAX_KEY_LENGTH = 80;

/**
 * Turns a whole normalized name into one FTS token, so that `sanli urfa` equals `sanliurfa`.
 * The leading `_` keeps it apart from words. Numbers stay separated: `657 4` is not `6574`.
 */
export function createNameKey(normalizedName: string): string {
  const name = normalizedName.slice(0, MAX_KEY_LENGTH);
  return `_${name.replace(/(\d) (?=\d)/g, '$1_').replaceAll(' ', '')}`;
}
