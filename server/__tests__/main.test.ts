import { startServerProcess } from '@northstep/dev/testing/startServerProcess';
import { DESTINATION_CAFE, SAMPLE_TOWN_START } from '@northstep/dev/town/landmarks';
import request from 'supertest';
import { createDeferred, waitUntil } from './support/asyncHelpers';
import { REQUEST_PATHS } from './support/requestPaths';
import { sampleTown } from './support/sampleTown';
import { startNominatimStandIn } from './support/startNominatimStandIn';
import { startTcpProxy } from './support/startTcpProxy';
import { buildEnvironment } from './support/startTestServer';

const CLIENT_ADDRESS = '192.0.2.77';

test('exits with code 1 and one message on an invalid configuration', async () => {
  await expect(startServerProcess(buildEnvironment(sampleTown, { PORT: 'http' }))).rejects.toThrow(
    /exited with code 1: Invalid configuration: PORT must [^\n]+$/,
  );
});

test('on SIGTERM answers the request in progress and then exits with code 0', async () => {
  const nominatim = await startNominatimStandIn();
  const results = createDeferred();
  nominatim.getBody.mockReturnValue(results.promise);
  const server = await startServerProcess(
    buildEnvironment(sampleTown, { NOMINATIM_URL: nominatim.url }),
  );
  await request(server.url).get('/health').expect(200);
  const response = fetch(`${server.url}/places/search?q=cafe`);
  await waitUntil(() => nominatim.listRequests().length > 0);

  const exitCode = server.stop();
  const isRefusingConnections = () =>
    request(server.url)
      .get('/health')
      .then(
        () => false,
        () => true,
      );
  await waitUntil(isRefusingConnections);
  results.resolve([]);

  expect([(await response).status, await exitCode]).toEqual([200, 0]);
  await nominatim.close();
});

describe('the output of a process that served, refused and failed requests', () => {
  const outputLines = [];

  beforeAll(async () => {
    const proxy = await startTcpProxy(sampleTown.databaseUrl);
    const server = await startServerProcess(
      buildEnvironment({ ...sampleTown, databaseUrl: proxy.databaseUrl }, { TRUST_PROXY: '1' }),
      line => outputLines.push(line),
    );
    const invalidPaths = [`${REQUEST_PATHS.search}&lat=x`, `/${SAMPLE_TOWN_START.lat}`];
    const sendRequests = () =>
      Promise.all(
        [...Object.values(REQUEST_PATHS), ...invalidPaths].map(path =>
          request(server.url)
            .get(path)
            .set({ 'X-Forwarded-For': CLIENT_ADDRESS, Forwarded: `for=${CLIENT_ADDRESS}` }),
        ),
      );
    await sendRequests();
    await proxy.stop();
    await sendRequests();
    await server.stop();
  });

  test('is one JSON object per line, with an entry for each outcome', () => {
    const statuses = outputLines.map(line => JSON.parse(line).status);

    expect(statuses).toEqual(expect.arrayContaining([200, 400, 404, 503]));
  });

  test('contains no query', () => {
    const lastWord = DESTINATION_CAFE.name.split(' ').at(-1);

    expect(outputLines.join('\n')).not.toMatch(
      new RegExp(`${lastWord}|${encodeURI(lastWord)}`, 'i'),
    );
  });

  test('contains no coordinate', () => {
    expect(outputLines.join('\n')).not.toMatch(/\d\.\d{4}/);
  });

  test('contains no IP address', () => {
    expect(outputLines.join('\n')).not.toMatch(/\d+\.\d+\.\d+\.\d+/);
  });
});

test('does not print a rejected database password', async () => {
  const databaseUrl = new URL(sampleTown.databaseUrl);
  databaseUrl.username = 'unknown_role';
  databaseUrl.password = 'wrong-password';
  const outputLines = [];
  const server = await startServerProcess(
    buildEnvironment({ ...sampleTown, databaseUrl: databaseUrl.href }),
    line => outputLines.push(line),
  );

  await request(server.url).get('/health');
  await server.stop();

  expect(outputLines.join('\n')).toContain('Request failed');
  expect(outputLines.join('\n')).not.toContain('wrong-password');
});
