import { isKnownDate } from '@salname/dataset/partialDate';

import type { PostingDetail } from '@/database/postings';
import type { CsvTable } from '@/hooks/useCsvExport';

import type { Formatter } from './formatter';
import { translators } from './i18n';

const COLUMNS = ['name', 'title', 'unit', 'start', 'end', 'confirmed', 'source', 'url'] as const;

/** Dates stay in ISO form at their own precision. */
export function buildPostingTable(title: string, postings: PostingDetail[], formatter: Formatter): CsvTable {
  const { t } = translators[formatter.language];
  const describeDate = (date: string | null): string => (isKnownDate(date) ? date : t('people:table.unknown'));
  const rows = postings.map((posting) => [
    posting.fullName,
    t(`titles.${posting.title}`),
    formatter.formatFullUnitName(posting.unit),
    describeDate(posting.startDate),
    posting.endDate === null ? t('posting.present') : describeDate(posting.endDate),
    describeDate(posting.observedDate),
    posting.sourcePublisher,
    posting.sourceUrl,
  ]);
  const sources = [...new Set(postings.map((posting) => posting.sourcePublisher))].join(', ');
  return { title, rows: [COLUMNS.map((column) => t(`people:table.${column}`)), ...rows], sources };
}
