import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import { type Dataset, getRecordKey, type TableName } from '@salname/dataset/tables';

import type { Change } from '../../publishing/changes';
import { foldKey } from './foldName';

export function createRemovals(table: TableName, keys: string[], dataset: Dataset): Change[] {
  const existingKeys = new Set(dataset[table].map((record) => getRecordKey(table, record)));
  const unknownKeys = keys.filter((key) => !existingKeys.has(foldKey(key)));
  if (unknownKeys.length > 0) throw new InvalidDataError(unknownKeys.map((key) => `No record ${key} in ${table}`));
  return keys.map((key) => ({ table, key: foldKey(key), record: null, origin: 'remove' }));
}
