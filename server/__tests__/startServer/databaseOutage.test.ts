import request from 'supertest';
import { waitUntil } from '../support/asyncHelpers';
import { REQUEST_PATHS } from '../support/requestPaths';
import { sampleTown } from '../support/sampleTown';
import { startTcpProxy } from '../support/startTcpProxy';
import { startTestServer } from '../support/startTestServer';

const ALL_PATHS = Object.values(REQUEST_PATHS);

let proxy, server;

beforeEach(async () => {
  proxy = await startTcpProxy(sampleTown.databaseUrl);
  server = await startTestServer({ ...sampleTown, databaseUrl: proxy.databaseUrl });
});

afterEach(async () => {
  await server.close();
  await proxy.stop();
});

const getStatus = async path => (await request(server.url).get(path)).status;
const listDistinctStatuses = async () => [...new Set(await Promise.all(ALL_PATHS.map(getStatus)))];

test('every endpoint answers 503 while the database is down', async () => {
  await listDistinctStatuses();

  await proxy.stop();

  expect(await listDistinctStatuses()).toEqual([503]);
});

test('every endpoint recovers after a database restart', async () => {
  await listDistinctStatuses();
  await proxy.stop();
  await listDistinctStatuses();

  await proxy.start();

  expect(await listDistinctStatuses()).toEqual([200]);
});

test('a server that has never reached the database serves once it is up', async () => {
  await proxy.stop();
  await listDistinctStatuses();

  await proxy.start();

  expect(await listDistinctStatuses()).toEqual([200]);
});

test('a query that loses its connection answers 503', async () => {
  await getStatus(REQUEST_PATHS.search);
  proxy.discardQueries();
  const status = getStatus(REQUEST_PATHS.search);
  await waitUntil(() => proxy.getDiscardedChunkCount() > 0);

  await proxy.stop();

  expect(await status).toBe(503);
});

test('a query that the database never answers times out with 503', async () => {
  await getStatus(REQUEST_PATHS.search);

  proxy.discardQueries();

  expect(await getStatus(REQUEST_PATHS.search)).toBe(503);
});
