import type { LegalDocument } from '@salname/dataset/records/documents';
import type { NewsItem } from '@salname/dataset/records/news';
import type { SqlExecutor } from '@salname/dataset/sqlite/database';
import { readRecord, readRecords } from '@salname/dataset/sqlite/rowReader';

import { listUnitsByIds, type Unit } from '@/database/units';

const NEWEST_FIRST = 'ORDER BY publishedAt DESC, id';

export interface NewsDetail {
  item: NewsItem;
  units: Unit[];
  documents: LegalDocument[];
}

export function listNews(database: SqlExecutor): Promise<NewsItem[]> {
  return readRecords(database, 'news', NEWEST_FIRST);
}

export function listNewsOfUnit(database: SqlExecutor, unitId: string): Promise<NewsItem[]> {
  return readRecords(database, 'news', `WHERE ? IN (SELECT value FROM json_each(unitIds)) ${NEWEST_FIRST}`, [unitId]);
}

export async function getNewsDetail(database: SqlExecutor, id: string): Promise<NewsDetail | null> {
  const item = await readRecord(database, 'news', id);
  if (!item) return null;
  const documentClause = 'JOIN json_each(?) AS related ON related.value = documents.id ORDER BY related.key';
  return {
    item,
    units: await listUnitsByIds(database, item.unitIds),
    documents: await readRecords(database, 'documents', documentClause, [JSON.stringify(item.documentIds)]),
  };
}
