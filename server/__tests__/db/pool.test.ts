import { createTestDatabase } from '@northstep/dev/testing/createTestDatabase';
import { createPool, STATEMENT_TIMEOUT_MS } from '../../src/db/pool';

jest.setTimeout(60_000);

test('cancels a statement that runs longer than STATEMENT_TIMEOUT_MS', async () => {
  const database = await createTestDatabase();
  const pool = createPool(database.databaseUrl);
  try {
    const sleepSec = (10 * STATEMENT_TIMEOUT_MS) / 1000;

    await expect(pool.query('SELECT pg_sleep($1)', [sleepSec])).rejects.toThrow(/timeout/);
  } finally {
    await pool.end();
    await database.drop();
  }
});
