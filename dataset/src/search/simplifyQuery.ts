const FILLER_WORDS = [
  't c|sayin|sn|prof|doc|dr|mr|mrs',
  'kim|kimdir|acaba|adi|nedir|nerede|neresi|kac|yeni|vekili|who is|what is|where is|the|in|on',
  'ili|ilcesi(?= )|ilceleri|nufus|nufusu|plaka|plakasi|kodu|haritasi',
  '(?:province|population|plate code|map)(?: of)?',
  '(?:e|k|esas|no)(?= \\d)|uyarinca|geregince',
];

/** Applied in order, to normalized text. */
const REWRITE_RULES: [pattern: RegExp, replacement: string][] = [
  [new RegExp(`\\b(?:${FILLER_WORDS.join('|')})(?: |$)`, 'g'), ''],
  [/^(.+?) of (.+)$/, '$2 $1'],
  // A name pasted with its office: `bolu valisi ege deneme`.
  [/^.+ (?:valisi|kaymakami|vali yardimcisi) (?=\S+ \S)/, ''],
  // Former holders are listed on the unit's page.
  [/^(?:eski|onceki|former) (.+?) (?:valisi|valileri|kaymakami|kaymakamlari|(?:district )?governors?)$/, '$1'],
  [/ (?:(?:eski|onceki|former) (?:vali|kaymakam|(?:district )?governor)[a-z]*|valileri)$/, ''],
  // The dataset has no mayors; the municipality is the nearest answer.
  [/\b(?:belediye baskan[a-z]*|mayor)\b/, 'belediyesi'],
  [/\b(valisi|kaymakami)nin\b/, '$1'],
];

/** Removes the words that ask about a record without being part of it: `bolu nufusu` gives `bolu`. */
export function simplifyQuery(text: string): string {
  const simplifiedText = REWRITE_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement).trim(),
    text,
  );
  return simplifiedText || text;
}
