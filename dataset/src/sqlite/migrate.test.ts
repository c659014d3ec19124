import { openNodeConnection } from '../node/sqliteConnection';
import { createDatabase, type Database } from './database';
import { getSchemaVersion, migrateDatabase, type Migration } from './migrate';

const createTable: Migration = (transaction) => transaction.executeScript('CREATE TABLE numbers (value INTEGER)');
const insertRow: Migration = (transaction) => transaction.executeScript('INSERT INTO numbers VALUES (1)');

let database: Database;

beforeEach(() => {
  database = createDatabase(openNodeConnection(':memory:'));
});

afterEach(() => database.close());

test('runs only the pending migrations', async () => {
  await migrateDatabase(database, [createTable]);
  await migrateDatabase(database, [createTable, insertRow]);
  expect(await database.query('SELECT value FROM numbers')).toEqual([{ value: 1 }]);
});

test('a failed migration leaves the previous version and its rows', async () => {
  const insertThenFail: Migration = (transaction) => insertRow(transaction).then(() => createTable(transaction));
  await expect(migrateDatabase(database, [createTable, insertThenFail])).rejects.toThrow('already exists');
  expect(await getSchemaVersion(database)).toBe(1);
  expect(await database.query('SELECT value FROM numbers')).toEqual([]);
});

test('rejects a database with a newer schema', async () => {
  await migrateDatabase(database, [createTable, insertRow]);
  await expect(migrateDatabase(database, [createTable])).rejects.toThrow('Schema version 2 is newer');
});
