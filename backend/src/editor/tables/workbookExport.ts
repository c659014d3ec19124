import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { sortRecordsByKey } from '@salname/dataset/node/contentHash';
import { LIST_SEPARATOR } from '@salname/dataset/node/csvCell';
import { type AnyRecord, type Dataset, TABLE_NAMES, tableColumns } from '@salname/dataset/tables';
import ExcelJS from 'exceljs';

const COLUMN_WIDTH = 22;
const TEXT_FORMAT = '@';

/** Writes one workbook for each table. Text columns are formatted as text, so Excel leaves `06` and `2024/7` alone. */
export async function writeWorkbooks(directory: string, dataset: Dataset): Promise<void> {
  await mkdir(directory, { recursive: true });
  for (const table of TABLE_NAMES) {
    const workbook = new ExcelJS.Workbook();
    const sheet = workbook.addWorksheet(table, { views: [{ state: 'frozen', ySplit: 1 }] });
    sheet.columns = tableColumns[table].map(({ name, kind }) => ({
      header: name,
      width: COLUMN_WIDTH,
      style: kind === 'text' || kind === 'list' ? { numFmt: TEXT_FORMAT } : {},
    }));
    sheet.getRow(1).font = { bold: true };
    for (const record of sortRecordsByKey<AnyRecord>(table, dataset[table])) {
      const values = tableColumns[table].map(({ name }) => record[name]);
      sheet.addRow(values.map((value) => (Array.isArray(value) ? value.join(LIST_SEPARATOR) : value)));
    }
    await workbook.xlsx.writeFile(path.join(directory, `${table}.xlsx`));
  }
}
