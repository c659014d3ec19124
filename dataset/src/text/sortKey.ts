import { toTurkishLowerCase } from './turkishCase';

// `~` sorts after `z`, which puts each letter directly after its predecessor in the alphabet.
const LETTER_KEYS: Record<string, string> = {
  ç: 'c~',
  ğ: 'g~',
  ı: 'h~',
  ö: 'o~',
  ş: 's~',
  ü: 'u~',
  â: 'a',
  î: 'i',
  û: 'u',
};

/** Returns a key whose binary order is Turkish alphabetical order. */
export function createSortKey(text: string): string {
  return toTurkishLowerCase(text.normalize('NFC')).replace(/[çğıöşüâîû]/g, (letter) => LETTER_KEYS[letter] ?? letter);
}
