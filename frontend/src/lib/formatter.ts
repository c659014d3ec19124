import { isKnownDate, splitPartialDate } from '@salname/dataset/partialDate';
import type { Posting, PostingTitle } from '@salname/dataset/records/people';
import { toTurkishUpperCase } from '@salname/dataset/text/turkishCase';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';

import { type Language, translators } from './i18n';
import type { Figure } from './unitFigures';

export const MISSING_VALUE = '—';

/** A word with a Turkish letter keeps Turkish casing in English text: TÜRKİYE. */
const TURKISH_WORD_PATTERN = /\S*[çğıöşüÇĞİÖŞÜ]\S*/g;

export interface UnitNames {
  id: string;
  name: string;
  provinceId: string;
  provinceName: string;
}

/** Every method returns `MISSING_VALUE` for null. */
export interface Formatter {
  language: Language;
  formatNumber(value: number | null, fractionDigits?: 0 | 1): string;
  /** `86,1 mn`, `86.1M`. */
  formatCompactNumber(value: number): string;
  /** `%48,8`, `48.8%`. */
  formatPercent(percent: number): string;
  formatSignedPercent(percent: number | null): string;
  formatByteCount(byteCount: number): string;
  /** A unit figure without its unit of measure. */
  formatFigure(figure: Figure, value: number | null): string;
  /** An ISO date at its own precision: `2019`, `Ağu 2019` or `8 Ağu 2019`. */
  formatDate(date: string | null, monthStyle?: 'short' | 'long'): string;
  /** An instant, in the device's time zone. */
  formatDateTime(timestamp: number): string;
  formatPeriod(posting: Pick<Posting, 'startDate' | 'endDate'>): string;
  /** `Merkez` becomes `Central District` in English. */
  formatUnitName(unit: Pick<UnitNames, 'name'>): string;
  /** `Bursa`, or `Büyükorhan, Bursa`. */
  formatFullUnitName(unit: UnitNames): string;
  formatRegion(unit: { region: string; regionEnglish: string }): string;
  /** `Bursa Valisi`, `District Governor of Büyükorhan, Bursa`. */
  formatOffice(title: PostingTitle, unit: UnitNames): string;
  formatUpperCase(text: string): string;
}

function createFormatter(language: Language): Formatter {
  const { t } = translators[language];
  const isTurkish = language === 'tr';
  const locale = isTurkish ? tr : enGB;
  const integerFormat = new Intl.NumberFormat(locale.code, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(locale.code, { minimumFractionDigits: 1, maximumFractionDigits: 1 });

  const formatter: Formatter = {
    language,
    formatNumber(value, fractionDigits = 0) {
      if (value === null) return MISSING_VALUE;
      return (fractionDigits === 0 ? integerFormat : decimalFormat).format(value);
    },
    formatCompactNumber(value) {
      if (value >= 999_500) return `${decimalFormat.format(value / 1e6)}${isTurkish ? ' mn' : 'M'}`;
      if (value >= 10_000) return `${integerFormat.format(value / 1e3)}${isTurkish ? ' bin' : 'k'}`;
      return integerFormat.format(value);
    },
    formatPercent: (percent) => (isTurkish ? `%${decimalFormat.format(percent)}` : `${decimalFormat.format(percent)}%`),
    formatSignedPercent(percent) {
      if (percent === null) return MISSING_VALUE;
      const sign = percent > 0 ? '+' : percent < 0 ? '−' : '';
      return sign + formatter.formatPercent(Math.abs(percent));
    },
    formatByteCount(byteCount) {
      if (byteCount < 1e6) return `${integerFormat.format(Math.ceil(byteCount / 1e3))} kB`;
      return `${decimalFormat.format(byteCount / 1e6)} MB`;
    },
    formatFigure(figure, value) {
      if (figure === 'change') return formatter.formatSignedPercent(value);
      return formatter.formatNumber(value, figure === 'density' ? 1 : 0);
    },
    formatDate(date, monthStyle = 'short') {
      if (!isKnownDate(date)) return MISSING_VALUE;
      const { year, month, day } = splitPartialDate(date);
      const monthName =
        month && locale.localize.month((month - 1) as 0, { width: monthStyle === 'long' ? 'wide' : 'abbreviated' });
      return [day, monthName, year].filter(Boolean).join(' ');
    },
    formatDateTime: (timestamp) => format(timestamp, 'd MMM yyyy, HH:mm', { locale }),
    formatPeriod({ startDate, endDate }) {
      if (startDate === 'unknown' && endDate === 'unknown') return t('posting.unknownPeriod');
      const start = isKnownDate(startDate) ? formatter.formatDate(startDate) : t('posting.unknownStart');
      if (endDate === null) return `${start} – ${t('posting.present')}`;
      return `${start} – ${isKnownDate(endDate) ? formatter.formatDate(endDate) : t('posting.unknownEnd')}`;
    },
    formatUnitName: ({ name }) => (name === 'Merkez' ? t('unit.central') : name),
    formatFullUnitName: (unit) =>
      unit.id === unit.provinceId ? unit.name : `${formatter.formatUnitName(unit)}, ${unit.provinceName}`,
    formatRegion: (unit) => (isTurkish ? unit.region : unit.regionEnglish),
    formatOffice(title, unit) {
      const isTurkishDistrict = isTurkish && unit.id !== unit.provinceId;
      const unitName = isTurkishDistrict ? `${unit.provinceName} ${unit.name}` : formatter.formatFullUnitName(unit);
      return t(`offices.${title}`, { unit: unitName });
    },
    formatUpperCase: (text) =>
      isTurkish ? toTurkishUpperCase(text) : text.replace(TURKISH_WORD_PATTERN, toTurkishUpperCase).toUpperCase(),
  };
  return formatter;
}

export const formatters: Record<Language, Formatter> = { tr: createFormatter('tr'), en: createFormatter('en') };
