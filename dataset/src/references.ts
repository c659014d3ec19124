import type { TableName } from './tables';

/** Each non-null value of `column` (each item, in a list column) is an id in one of `targets`. */
export interface Reference {
  table: TableName;
  column: string;
  targets: TableName[];
}

const UNIT_TABLES: TableName[] = ['provinces', 'districts'];

export const REFERENCES: Reference[] = [
  { table: 'districts', column: 'provinceId', targets: ['provinces'] },
  { table: 'population', column: 'unitId', targets: UNIT_TABLES },
  { table: 'postings', column: 'personId', targets: ['people'] },
  { table: 'postings', column: 'unitId', targets: UNIT_TABLES },
  { table: 'postings', column: 'sourceId', targets: ['sources'] },
  { table: 'institutions', column: 'unitId', targets: UNIT_TABLES },
  { table: 'documents', column: 'duplicateOfId', targets: ['documents'] },
  { table: 'news', column: 'unitIds', targets: UNIT_TABLES },
  { table: 'news', column: 'documentIds', targets: ['documents'] },
  { table: 'decrees', column: 'sourceId', targets: ['sources'] },
  { table: 'decrees', column: 'documentId', targets: ['documents'] },
  { table: 'decreeEntries', column: 'decreeId', targets: ['decrees'] },
  { table: 'decreeEntries', column: 'personId', targets: ['people'] },
  { table: 'decreeEntries', column: 'endedPostingId', targets: ['postings'] },
  { table: 'decreeEntries', column: 'startedPostingId', targets: ['postings'] },
];
