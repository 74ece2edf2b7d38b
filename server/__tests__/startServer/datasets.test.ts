import { cp } from 'node:fs/promises';
import { importSampleTown } from '@northstep/dev/testing/createSampleTownDatabase';
import { createTestDatabase } from '@northstep/dev/testing/createTestDatabase';
import request from 'supertest';
import { REQUEST_PATHS } from '../support/requestPaths';
import { sampleTown } from '../support/sampleTown';
import { startTestServer } from '../support/startTestServer';

const IMPORT_TEST_TIMEOUT_MS = 120_000;

let database, server;

beforeEach(async () => {
  database = await createTestDatabase();
});

afterEach(async () => {
  await server.close();
  await database.drop();
});

test('every endpoint answers 503 with the import command while nothing is imported', async () => {
  server = await startTestServer(database);

  for (const path of Object.values(REQUEST_PATHS)) {
    const { body } = await request(server.url).get(path).expect(503);

    expect(body.error.message).toContain('npm run import');
  }
});

test(
  'every endpoint answers after the first import, without a restart',
  async () => {
    server = await startTestServer(database);
    await request(server.url).get('/health').expect(503);

    await importSampleTown(database);

    for (const path of Object.values(REQUEST_PATHS)) {
      await request(server.url).get(path).expect(200);
    }
  },
  IMPORT_TEST_TIMEOUT_MS,
);

test('a replica is unhealthy until the tiles arrive in its data directory', async () => {
  server = await startTestServer({ ...sampleTown, dataDirectory: database.dataDirectory });
  await request(server.url).get('/health').expect(503);

  await cp(sampleTown.dataDirectory, database.dataDirectory, { recursive: true });

  await request(server.url).get('/health').expect(200);
});
