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

/** `tck 125` gives `turk ceza kanunu 125`. */
export function expandAbbreviations(text: string): string {
  return text.replace(ABBREVIATION_PATTERN, (abbreviation) => EXPANSIONS[abbreviation] ?? abbreviation);
}
