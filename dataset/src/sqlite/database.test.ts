import { setImmediate } from 'node:timers/promises';

import { openNodeConnection } from '../node/sqliteConnection';
import { createDatabase, type Database } from './database';

let database: Database;

beforeEach(async () => {
  database = createDatabase(openNodeConnection(':memory:'));
  await database.executeScript('CREATE TABLE numbers (value INTEGER)');
});

afterEach(() => database.close());

function readNumbers() {
  return database.query('SELECT value FROM numbers');
}

function runFailingTransaction() {
  return database.runTransaction(async (transaction) => {
    await transaction.query('INSERT INTO numbers VALUES (1)');
    await setImmediate();
    throw new Error('Failed');
  });
}

test('an error rolls the transaction back', async () => {
  await expect(runFailingTransaction()).rejects.toThrow('Failed');
  expect(await readNumbers()).toEqual([]);
});

test('a read during a transaction sees all of its writes', async () => {
  void database.runTransaction(async (transaction) => {
    await transaction.query('INSERT INTO numbers VALUES (1)');
    await setImmediate();
    await transaction.query('INSERT INTO numbers VALUES (2)');
  });
  expect(await readNumbers()).toEqual([{ value: 1 }, { value: 2 }]);
});

test('an unrelated write survives a concurrent rollback', async () => {
  await Promise.allSettled([runFailingTransaction(), database.query('INSERT INTO numbers VALUES (2)')]);
  expect(await readNumbers()).toEqual([{ value: 2 }]);
});
