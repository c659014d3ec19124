import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import { normalizeSearchText } from '@salname/dataset/text/normalize';

import type { Cell, TableRow } from '../editor/tables/tableFile';

export interface DecreeRow {
  /** The 1-based position among the table's data rows. */
  rowNumber: number;
  /** The line of the file, or the row of the sheet. */
  lineNumber: number;
  name: string;
  previousPost: string;
  newPost: string;
}

const NAME_HEADER_PATTERN = /^adi? (ve )?soyadi?$/;
const PREVIOUS_POST_HEADER_PATTERN = /^(mevcut|eski|onceki|bulundugu) gorevi?( yeri)?$/;
const NEW_POST_HEADER_PATTERN = /^(yeni|atandigi) gorevi?( yeri)?$/;

/** Joins the lines of a wrapped cell and drops the invisible characters that a paste brings. */
function cleanCell(cell: Cell = ''): string {
  return String(cell)
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the indexes of the name, previous post and new post columns, or null when `cells` is no header. */
function findColumnIndexes(cells: Cell[]): number[] | null {
  const indexes = [NAME_HEADER_PATTERN, PREVIOUS_POST_HEADER_PATTERN, NEW_POST_HEADER_PATTERN].map((pattern) =>
    cells.findIndex((cell) => pattern.test(normalizeSearchText(cleanCell(cell)))),
  );
  return indexes.includes(-1) ? null : indexes;
}

/** Ignores title rows, empty rows, other columns and the header that each page of the gazette repeats. */
export function parseDecreeTable(table: TableRow[]): DecreeRow[] {
  const rows: DecreeRow[] = [];
  let columnIndexes: number[] | null = null;
  for (const { rowNumber: lineNumber, cells } of table) {
    const headerIndexes = findColumnIndexes(cells);
    columnIndexes = headerIndexes ?? columnIndexes;
    if (headerIndexes || !columnIndexes) continue;
    const [name = '', previousPost = '', newPost = ''] = columnIndexes.map((index) => cleanCell(cells[index]));
    if (name || previousPost || newPost)
      rows.push({ rowNumber: rows.length + 1, lineNumber, name, previousPost, newPost });
  }
  if (!columnIndexes) {
    throw new InvalidDataError([
      'No header row with the columns "ADI SOYADI", "MEVCUT GÖREVİ" (or "ESKİ GÖREVİ") and "ATANDIĞI GÖREV" (or "YENİ GÖREVİ")',
    ]);
  }
  if (rows.length === 0) throw new InvalidDataError(['The table has no rows below its header']);
  return rows;
}
