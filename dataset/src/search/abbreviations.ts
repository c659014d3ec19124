/** Abbreviations and everyday synonyms, normalized, with the words that the records use for them. */
const EXPANSIONS: Record<string, string> = {
  cmk: 'ceza muhakemesi kanunu',
  dmk: 'devlet memurlari kanunu',
  hmk: 'hukuk muhakemeleri kanunu',
  iyuk: 'idari yargilama usulu kanunu',
  kvkk: 'kisisel verilerin korunmasi kanunu',
  pvsk: 'polis vazife ve salahiyet kanunu',
  tbk: 'turk borclar kanunu',
  tck: 'turk ceza kanunu',
  tmk: 'turk medeni kanunu',
  vuk: 'vergi usul kanunu',
  yukk: 'yabancilar ve uluslararasi koruma kanunu',
  ohal: 'olaganustu hal',
  yasasi: 'kanunu',
  aym: 'anayasa mahkemesinin',
  afad: 'afet ve acil durum',
  istinaf: 'bolge adliye mahkemesi',
  ibb: 'istanbul buyuksehir belediyesi',
  aski: 'ankara su ve kanalizasyon idaresi',
  iski: 'istanbul su ve kanalizasyon idaresi',
  izsu: 'izmir su ve kanalizasyon idaresi',
  itu: 'istanbul teknik universitesi',
  ktu: 'karadeniz teknik universitesi',
  odtu: 'orta dogu teknik universitesi',
  ytu: 'yildiz teknik universitesi',
};

const ABBREVIATION_PATTERN = new RegExp(`\\b(?:${Object.keys(EXPANSIONS).join('|')})\\b`, 'g');

/** A title ends in `Kanunu`, and a court decision's title has `E: 2026/9, K: 2026/197`. */
const REWRITE_RULES: [pattern: RegExp, replacement: string][] = [
  [/([a-z]) (?:kanun|yasa)$/, '$1 kanunu'],
  [/^(\d{4} \d+) (?:e|esas) (\d{4} \d+) (?:k|karar)$/, 'e $1 k $2'],
  [/^(\d{4} \d+) (?:e|esas)(?: sayili| no)?$/, 'e $1'],
  [/^(\d{4} \d+) (?:k|karar)(?: sayili| no)?$/, 'k $1'],
  [/\b(?:(e)sas|(k)arar)(?: no| sayisi)? (?=\d{4} \d)/g, '$1$2 '],
];

/** `tck 125` gives `turk ceza kanunu 125`. */
export function expandAbbreviations(text: string): string {
  return REWRITE_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.replace(ABBREVIATION_PATTERN, (abbreviation) => EXPANSIONS[abbreviation] ?? abbreviation),
  );
}
