/** English phrases, normalized, with the Turkish words that the records use for them. */
const TURKISH_TERMS: Record<string, string> = {
  'central district': 'merkez',
  'district governorship': 'kaymakamligi',
  'district governor office': 'kaymakamligi',
  'governor office': 'valiligi',
  'special provincial administration': 'il ozel idaresi',
  'provincial administration': 'il idaresi',
  'provincial disaster and emergency directorate': 'il afet ve acil durum mudurlugu',
  'water and sewerage administration': 'su ve kanalizasyon idaresi',
  'regional court of appeal': 'bolge adliye mahkemesi',
  'development agency': 'kalkinma ajansi',
  'state hospital': 'devlet hastanesi',
  'constitutional court': 'anayasa mahkemesinin',
  'civil servants': 'devlet memurlari',
  'presidential decree': 'cumhurbaskanligi kararnamesi',
  'turkish penal code': 'turk ceza kanunu',
  'penal code': 'ceza kanunu',
  'civil code': 'medeni kanunu',
  central: 'merkez',
  governorship: 'valiligi',
  governorate: 'valiligi',
  metropolitan: 'buyuksehir',
  municipality: 'belediye',
  municipalities: 'belediye',
  university: 'universitesi',
  universities: 'universitesi',
  hospital: 'hastanesi',
  hospitals: 'hastanesi',
  courthouse: 'adliyesi',
  constitution: 'anayasa',
  law: 'kanunu',
  regulation: 'yonetmeli',
  circular: 'genelge',
  village: 'koy',
  earthquake: 'deprem',
};

const ENGLISH_TERM_PATTERN = new RegExp(`\\b(?:${Object.keys(TURKISH_TERMS).join('|')})\\b`, 'g');

const MIN_UNFINISHED_LENGTH = 4;

/** `pendik munic` gives `pendik municipality`. The first word is never completed, since it is usually a name. */
function completeLastTerm(text: string): string {
  for (const { index } of text.matchAll(/ /g)) {
    const tail = text.slice(index + 1);
    if (tail.length < MIN_UNFINISHED_LENGTH || Object.hasOwn(TURKISH_TERMS, tail)) break;
    const term = Object.keys(TURKISH_TERMS).find((candidate) => candidate.startsWith(tail));
    if (term) return text.slice(0, index + 1) + term;
  }
  return text;
}

/** `governorship of ankara` gives `ankara valiligi`. Returns null for text without a known English term. */
export function translateEnglishTerms(text: string): string | null {
  const translation = completeLastTerm(text).replace(ENGLISH_TERM_PATTERN, (term) => TURKISH_TERMS[term] ?? term);
  return translation === text ? null : translation.replace(/^(.+?) of (.+)$/, '$2 $1');
}
