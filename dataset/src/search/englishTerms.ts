/** English phrases, normalized, with the Turkish words that the records use for them. */
const TURKISH_TERMS: Record<string, string> = {
  'central district': 'merkez',
  'district governorship': 'kaymakamligi',
  'district governor office': 'kaymakamligi',
  'governor office': 'valiligi',
  'special provincial administration': 'il ozel idaresi',
  'provincial administration': 'il idaresi',
  'development agency': 'kalkinma ajansi',
  'state hospital': 'devlet hastanesi',
  'constitutional court': 'anayasa mahkemesinin',
  'civil servants': 'devlet memurlari',
  'presidential decree': 'cumhurbaskanligi kararnamesi',
  central: 'merkez',
  governorship: 'valiligi',
  metropolitan: 'buyuksehir',
  municipality: 'belediye',
  university: 'universitesi',
  hospital: 'hastanesi',
  courthouse: 'adliyesi',
  constitution: 'anayasa',
  law: 'kanunu',
  regulation: 'yonetmeli',
  circular: 'genelge',
  village: 'koy',
};

const ENGLISH_TERM_PATTERN = new RegExp(`\\b(?:${Object.keys(TURKISH_TERMS).join('|')})\\b`, 'g');

/** `governorship of ankara` gives `ankara valiligi`. Returns null for text without a known English term. */
export function translateEnglishTerms(text: string): string | null {
  const translation = text.replace(ENGLISH_TERM_PATTERN, (term) => TURKISH_TERMS[term] ?? term);
  return translation === text ? null : translation.replace(/^(.+?) of (.+)$/, '$2 $1');
}
