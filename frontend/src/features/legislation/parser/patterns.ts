export const LOWER_CASE = 'a-zçğıöşüâîû';
export const UPPER_CASE = 'A-ZÇĞİÖŞÜÂÎÛ';
export const DASHES = '‒–—-';

const LETTERS = LOWER_CASE + UPPER_CASE;
const LOWER_CASE_PATTERN = new RegExp(`[${LOWER_CASE}]`);
const LOWER_CASE_START_PATTERN = new RegExp(`^[${LOWER_CASE}]`);
const UPPER_CASE_WORD_PATTERN = new RegExp(`[${UPPER_CASE}]{2}`);

/** `(1)`, `(a)`, `C)`, `aa)`, `3.`, `b.`, `2 –`, `A –`, `IV -`. */
const CLAUSE_MARKER_PATTERN = new RegExp(
  `^(?:\\((?:\\d{1,3}|[${LETTERS}])\\)|(?:\\d{1,3}|[${LETTERS}]|([${LOWER_CASE}])\\1{1,3}|[IVX]{2,5}) ?\\)` +
    `|(?:\\d{1,3}|[${LETTERS}]|[IVX]{2,5})(?:\\.(?= |$)| ?[${DASHES}](?= |$|[${UPPER_CASE}(])))`,
);

/** The opening of `(Değişik: 12/5/1964-469/1 md.)` and its variants. */
export const AMENDMENT_NOTE_START =
  '\\( ?(?:Ek|Değişik|Mülga|İptal|Yeniden|Başlığı|Hükümsüz|Danıştay|Son|Fıkra|[A-ZİÜ][a-zçıöü]+nc[ıiuü] )';

export const FOOTNOTE_MARK_PATTERN = /\[(\d{1,3})\]/g;

export function matchClauseMarker(text: string): string | null {
  return CLAUSE_MARKER_PATTERN.exec(text)?.[0] ?? null;
}

export function removeFootnoteMarks(text: string): string {
  return text.includes('[') ? text.replace(/ ?\[\d{1,3}\]/g, '').trim() : text;
}

export function startsWithLowerCase(text: string): boolean {
  return LOWER_CASE_START_PATTERN.test(text);
}

export function isUpperCase(text: string): boolean {
  return !LOWER_CASE_PATTERN.test(text) && UPPER_CASE_WORD_PATTERN.test(text);
}
