const NORMALIZED_TEXT_PATTERN = /^(?:[a-z0-9]+(?: [a-z0-9]+)*)?$/;

/**
 * Folds text for matching: lower case, no diacritics, no apostrophe suffixes, and words
 * separated by single spaces. `İZMİR'in` and `izmir` both give `izmir`.
 */
export function normalizeSearchText(text: string): string {
  if (NORMALIZED_TEXT_PATTERN.test(text)) return text;
  const foldedText = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ı/g, 'i');
  if (NORMALIZED_TEXT_PATTERN.test(foldedText)) return foldedText;
  return foldedText
    .replace(/([a-z0-9])['’‘ʼ`´][a-z]*/g, '$1')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}
