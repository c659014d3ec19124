import { normalizeSearchText } from '@salname/dataset/text/normalize';

/** Ignores case, diacritics and separators, so `START DATE` matches `startDate` and `İD` matches `id`. */
export function foldName(name: string): string {
  return normalizeSearchText(name).replaceAll(' ', '');
}

/** Lower-cases an id that was upper-cased under either Turkish or English rules. */
export function foldId(id: string): string {
  return id.replace(/[İı]/g, 'i').toLowerCase();
}

/** Reads a record key from an argument or a file name: any letter case, and plate code `6` for `06`. */
export function foldKey(key: string): string {
  return foldId(key.normalize('NFC').trim()).replace(/^\d(?=:|$)/, '0$&');
}
