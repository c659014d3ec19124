import { z } from 'zod';

import { decreeEntrySchema, decreeSchema } from './records/decrees';
import { documentSchema } from './records/documents';
import { institutionSchema } from './records/institutions';
import { newsSchema } from './records/news';
import { personSchema, postingSchema, sourceSchema } from './records/people';
import { districtSchema, populationSchema, provinceSchema } from './records/units';

/** Every published table, in canonical order. */
export const tableSchemas = {
  provinces: provinceSchema,
  districts: districtSchema,
  population: populationSchema,
  sources: sourceSchema,
  people: personSchema,
  postings: postingSchema,
  institutions: institutionSchema,
  documents: documentSchema,
  news: newsSchema,
  decrees: decreeSchema,
  decreeEntries: decreeEntrySchema,
};

export type TableName = keyof typeof tableSchemas;
export type RecordOf<Table extends TableName> = z.infer<(typeof tableSchemas)[Table]>;
export type Dataset = { [Table in TableName]: RecordOf<Table>[] };

/** A record of any table, for code that handles all tables alike. */
export type AnyRecord = Record<string, string | number | boolean | string[] | null>;

export const TABLE_NAMES = Object.keys(tableSchemas) as TableName[];

export function mapTables<Value>(getValue: (table: TableName) => Value): Record<TableName, Value> {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, getValue(table)])) as Record<TableName, Value>;
}

export interface Column {
  name: string;
  kind: 'text' | 'number' | 'boolean' | 'list';
  isNullable: boolean;
}

function getColumnKind(schema: unknown): Column['kind'] {
  if (schema instanceof z.ZodNullable) return getColumnKind(schema.unwrap());
  if (schema instanceof z.ZodNumber) return 'number';
  if (schema instanceof z.ZodBoolean) return 'boolean';
  if (schema instanceof z.ZodArray) return 'list';
  return 'text';
}

export const tableColumns: Record<TableName, Column[]> = mapTables((table) =>
  Object.entries(tableSchemas[table].shape).map(([name, schema]) => ({
    name,
    kind: getColumnKind(schema),
    isNullable: schema instanceof z.ZodNullable,
  })),
);

export function getKeyColumns(table: TableName): string[] {
  return table === 'population' ? ['unitId', 'year'] : ['id'];
}

/** The record's id; for population, `<unitId>:<year>`. */
export function getRecordKey(table: TableName, record: AnyRecord): string {
  return table === 'population' ? `${record.unitId}:${record.year}` : (record.id as string);
}

/** Returns one value for each of `getKeyColumns`. */
export function splitRecordKey(key: string): string[] {
  return key.split(':');
}
