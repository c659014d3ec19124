import pg from 'pg';

import { createTestDatabase } from '../testing/backend';

test('a database is dropped although a client is connected', async () => {
  const { url, drop } = await createTestDatabase();
  await new pg.Client(url).on('error', () => {}).connect();
  await drop();
  await expect(new pg.Client(url).connect()).rejects.toThrow('does not exist');
});
