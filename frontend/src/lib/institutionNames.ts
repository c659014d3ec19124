import type { Language } from './i18n';

/** Standard suffixes, longest first. A name with none of them stays Turkish. */
const ENGLISH_SUFFIXES = [
  [' İl Afet ve Acil Durum Müdürlüğü', ' Provincial Disaster and Emergency Directorate'],
  [' Su ve Kanalizasyon İdaresi', ' Water and Sewerage Administration'],
  [' Bölge Adliye Mahkemesi', ' Regional Court of Appeal'],
  [' Büyükşehir Belediyesi', ' Metropolitan Municipality'],
  [' İl Özel İdaresi', ' Special Provincial Administration'],
  [' Kaymakamlığı', ' District Governorship'],
  [' Belediyesi', ' Municipality'],
  [' Valiliği', ' Governorship'],
  [' Adliyesi', ' Courthouse'],
] as const;

export function getInstitutionName(nameTr: string, language: Language): string {
  const suffixes = language === 'en' && ENGLISH_SUFFIXES.find(([turkish]) => nameTr.endsWith(turkish));
  return suffixes ? nameTr.slice(0, -suffixes[0].length) + suffixes[1] : nameTr;
}
