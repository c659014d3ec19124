import { readDatasetState } from '@salname/dataset/sqlite/rowReader';
import { normalizeSearchText } from '@salname/dataset/text/normalize';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '@/database/useDatasetQuery';
import { buildCsv, type CsvCell } from '@/lib/csv';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/services';

import { useFormatter } from './useFormatter';

export interface CsvTable {
  title: string;
  /** The header row first. Pass figures as numbers. */
  rows: CsvCell[][];
  sources: string;
}

/** Returns a function that shares a table as a CSV file, followed by its sources and a citation. */
export function useCsvExport(): (table: CsvTable) => Promise<void> {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { sharing } = useServices();
  const database = useDatabase();

  return async function exportCsv({ title, rows, sources }) {
    try {
      const { version } = await readDatasetState(database);
      const citation = t('csv.citation', { title, version, date: formatDateTime(Date.now()) });
      const fileName = `salname-${normalizeSearchText(title).replaceAll(' ', '-')}.csv`;
      await sharing.shareCsv(fileName, buildCsv([...rows, [], [t('csv.sources', { sources })], [citation]]));
    } catch {
      showToast(t('shareFailed'));
    }
  };
}
