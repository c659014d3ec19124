// Explicit mappings, because `toLocaleLowerCase('tr')` crosses into platform code on Hermes.

export function toTurkishLowerCase(text: string): string {
  return text.replace(/İ/g, 'i').replace(/I/g, 'ı').toLowerCase();
}

export function toTurkishUpperCase(text: string): string {
  return text.replace(/i/g, 'İ').toUpperCase();
}
