import { computeDestination } from '@northstep/core';
import request from 'supertest';
import { listen } from '../../src/api/listen';
import { createDeferred, waitUntil } from '../support/asyncHelpers';
import { createStubApp, STUB_PLACE } from '../support/createStubApp';

const SEARCH_PATH = '/places/search?q=cafe';
const ROUTES_PATH = '/routes?mode=walk&from=60.17,24.94&to=60.18,24.95';

describe('errors', () => {
  test('names each invalid parameter', async () => {
    const { app } = createStubApp();

    await request(app)
      .get('/places/category?category=cafe&category=atm&lat=NaN')
      .expect(400, {
        error: {
          code: 'invalid_parameter',
          message: 'category: Expected one value; lat: Expected a decimal number; lon: Required',
        },
      });
  });

  test('states the format of a point with three values', async () => {
    const { body } = await request(createStubApp().app).get('/routes?mode=car&from=1,2,3&to=1,2');

    expect(body.error.message).toBe('from: Expected "lat,lon"');
  });

  test.each([
    ['get', '/places'],
    ['get', '/%E0%A4%A'],
    ['post', SEARCH_PATH],
  ])('answers %s %s with 404', async (method, path) => {
    const response = await request(createStubApp().app)[method](path).expect(404);

    expect(response.body.error.code).toBe('not_found');
  });

  test('answers a failure of the place source with 503 and none of its details', async () => {
    const { app, placeSource } = createStubApp();
    placeSource.searchPlaces.mockRejectedValue(new Error('relation "places" is corrupt'));

    await request(app)
      .get(SEARCH_PATH)
      .expect('Retry-After', '5')
      .expect(503, {
        error: { code: 'unavailable', message: 'The service is temporarily unavailable.' },
      });
  });

  test('answers /health with 503 when the tiles do not answer', async () => {
    const { app, routePlanner } = createStubApp();
    routePlanner.checkHealth.mockRejectedValue(new Error('No tiles'));

    await request(app).get('/health').expect(503);
  });
});

describe.each([
  ['walk', 50_000],
  ['bike', 150_000],
  ['car', 1_000_000],
])('the distance limit for mode=%s', (mode, limitM) => {
  function requestRoutes(distanceM) {
    const to = computeDestination({ lat: 0, lon: 0 }, 90, distanceM);
    return request(createStubApp().app).get(`/routes?mode=${mode}&from=0,0&to=${to.lat},${to.lon}`);
  }

  test(`allows ${limitM - 1} m`, async () => {
    await requestRoutes(limitM - 1).expect(200);
  });

  test(`refuses ${limitM + 1} m`, async () => {
    const { body } = await requestRoutes(limitM + 1).expect(400);

    expect(body.error.code).toBe('route_too_long');
  });
});

describe('rate limit', () => {
  const searchFrom = (app, forwardedFor) =>
    request(app).get(SEARCH_PATH).set('X-Forwarded-For', forwardedFor);

  test('answers a request over the limit with 429 and Retry-After', async () => {
    const { app } = createStubApp({ rateLimitPerMinute: 1 });
    await request(app).get(SEARCH_PATH).expect(200);

    const { body } = await request(app).get(SEARCH_PATH).expect(429).expect('Retry-After', /^\d+$/);

    expect(body.error.code).toBe('rate_limited');
  });

  test('does not apply to /health', async () => {
    const { app } = createStubApp({ rateLimitPerMinute: 1 });
    await request(app).get(SEARCH_PATH);

    await request(app).get('/health').expect(200);
  });

  test('ignores X-Forwarded-For without a trusted proxy', async () => {
    const { app } = createStubApp({ rateLimitPerMinute: 1 });
    await searchFrom(app, '192.0.2.1');

    await searchFrom(app, '192.0.2.2').expect(429);
  });

  test('counts each client separately behind a trusted proxy', async () => {
    const { app } = createStubApp({ rateLimitPerMinute: 1, trustedProxyCount: 1 });
    await searchFrom(app, '192.0.2.1');

    await searchFrom(app, '192.0.2.2').expect(200);
  });

  test('ignores addresses that precede the one added by the trusted proxy', async () => {
    const { app } = createStubApp({ rateLimitPerMinute: 1, trustedProxyCount: 1 });
    await searchFrom(app, '192.0.2.1');

    await searchFrom(app, '192.0.2.9, 192.0.2.1').expect(429);
  });
});

describe('with 64 route requests pending', () => {
  let server, plannedRoutes, pendingResponses;

  beforeEach(async () => {
    const { app, routePlanner } = createStubApp();
    plannedRoutes = createDeferred();
    routePlanner.planRoutes.mockReturnValue(plannedRoutes.promise);
    server = await listen(app, { host: '127.0.0.1', port: 0 });
    pendingResponses = Promise.all(
      Array.from({ length: 64 }, () => request(server.url).get(ROUTES_PATH)),
    );
    await waitUntil(() => routePlanner.planRoutes.mock.calls.length === 64);
  });

  afterEach(async () => {
    plannedRoutes.resolve([]);
    await pendingResponses;
    await server.close();
  });

  test('refuses another with 503 instead of queueing it', async () => {
    const { body } = await request(server.url).get(ROUTES_PATH).expect(503);

    expect(body.error.message).toContain('busy');
  });

  test('still answers a search', async () => {
    await request(server.url).get(SEARCH_PATH).expect(200);
  });
});

describe('response headers', () => {
  test('compress a full result list', async () => {
    const { app, placeSource } = createStubApp();
    placeSource.searchPlaces.mockResolvedValue(Array(20).fill(STUB_PLACE));

    await request(app)
      .get(SEARCH_PATH)
      .set('Accept-Encoding', 'gzip')
      .expect('Content-Encoding', 'gzip');
  });

  test.each([SEARCH_PATH, '/unknown'])('of %s include the security headers', async path => {
    const { headers } = await request(createStubApp().app).get(path);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
    });
  });

  test('grant no cross-origin access', async () => {
    const { app } = createStubApp();

    const { headers } = await request(app).get(SEARCH_PATH).set('Origin', 'https://example.org');

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });
});
