/**
 * Turns a whole normalized name into one FTS token, so that `sanli urfa` equals `sanliurfa`.
 * The leading `_` keeps it apart from words. Numbers stay separated: `657 4` is not `6574`.
 */
export function createNameKey(normalizedName: string): string {
  return `_${normalizedName.replace(/(\d) (?=\d)/g, '$1_').replaceAll(' ', '')}`;
}

/** The key of two names in a row. The arguments are SQL expressions that give their keys. */
export function buildJoinedNameKeySql(firstKey: string, secondKey: string): string {
  return `${firstKey} || substr(${secondKey}, 2)`;
}
