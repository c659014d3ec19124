import { openNodeConnection } from '../node/sqliteConnection';
import { createDatabase } from './database';
import { migrateDatabase } from './migrate';
import { DATASET_MIGRATIONS } from './schema';

// The first migration derives its columns from the zod schemas, so editing one would change it unnoticed.
test('the first migration still creates the released schema', async () => {
  const database = createDatabase(openNodeConnection(':memory:'));
  await migrateDatabase(database, DATASET_MIGRATIONS.slice(0, 1));
  const rows = await database.query(
    "SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL AND name NOT GLOB 'searchText_*'",
  );
  await expect(rows.map(({ sql }) => `${sql};\n`).join('')).toMatchFileSnapshot('schemaVersion1.sql');
});
