import type { PostingDetail } from '@/database/postings';

import type { Formatter } from './formatter';
import { translators } from './i18n';

/** `Kaynak: aa.com.tr, 3 Ara 2026 · Son teyit: 19 Ara 2026`. */
export function describeProvenance(
  posting: PostingDetail,
  { language, formatDate }: Formatter,
  separator = ' · ',
): string {
  const { t } = translators[language];
  const { sourcePublisher, sourceDate, observedDate, endDate } = posting;
  const hasOwnDate = sourceDate !== null && (endDate !== null || sourceDate !== observedDate);
  const source = t('posting.source', {
    source: hasOwnDate ? `${sourcePublisher}, ${formatDate(sourceDate)}` : sourcePublisher,
  });
  if (endDate !== null) return source;
  return `${source}${separator}${observedDate ? t('posting.confirmed', { date: formatDate(observedDate) }) : t('posting.unconfirmed')}`;
}
