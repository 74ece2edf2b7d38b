import { cp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { importSampleTown } from '@northstep/dev/testing/createSampleTownDatabase';
import { createTestDatabase } from '@northstep/dev/testing/createTestDatabase';
import request from 'supertest';
import { importExtract } from '../../src/import/importExtract';
import { REQUEST_PATHS } from '../support/requestPaths';
import { sampleTown } from '../support/sampleTown';
import { startTestServer } from '../support/startTestServer';

const IMPORT_TEST_TIMEOUT_MS = 120_000;

let database, server;

async function importOneStreet(streetName) {
  const extractPath = join(database.dataDirectory, 'street.osm');
  await writeFile(
    extractPath,
    `<osm version="0.6">
      <node id="1" version="1" lat="48.000" lon="11.000"/>
      <node id="2" version="1" lat="48.002" lon="11.002"/>
      <way id="1" version="1">
        <nd ref="1"/><nd ref="2"/>
        <tag k="highway" v="residential"/><tag k="name" v="${streetName}"/>
      </way>
    </osm>`,
  );
  await importExtract({ ...database, extractPath, reportProgress: () => {} });
}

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

test(
  'routes use the tiles of a re-import, without a restart',
  async () => {
    server = await startTestServer(database);
    // More requests than libuv has threads, because each thread has its own engine.
    const listViaStreets = async () => {
      const responses = await Promise.all(
        Array.from({ length: 16 }, () =>
          request(server.url).get('/routes?mode=car&from=48,11&to=48.002,11.002').expect(200),
        ),
      );
      return [...new Set(responses.map(({ body }) => body[0].viaStreet))];
    };
    await importOneStreet('Old Road');
    expect(await listViaStreets()).toEqual(['Old Road']);

    await importOneStreet('New Road');

    expect(await listViaStreets()).toEqual(['New Road']);
  },
  IMPORT_TEST_TIMEOUT_MS,
);

test('a replica is unhealthy until the tiles arrive in its data directory', async () => {
  server = await startTestServer({ ...sampleTown, dataDirectory: database.dataDirectory });
  await request(server.url).get('/health').expect(503);

  await cp(sampleTown.dataDirectory, database.dataDirectory, { recursive: true });

  await request(server.url).get('/health').expect(200);
});
