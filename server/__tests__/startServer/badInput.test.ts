import { errorResponseSchema, placeSchema } from '@northstep/core';
import { DESTINATION_CAFE, SAMPLE_TOWN_START } from '@northstep/dev/town/landmarks';
import fc from 'fast-check';
import request from 'supertest';
import { formatPoint } from '../support/requestPaths';
import { sampleTown } from '../support/sampleTown';
import { startTestServer } from '../support/startTestServer';

let server;

beforeAll(async () => {
  server = await startTestServer(sampleTown);
});
afterAll(() => server.close());

const search = q =>
  request(server.url)
    .get('/places/search')
    .query({ q, ...SAMPLE_TOWN_START });

describe('gets 400 invalid_parameter', () => {
  test.each([
    '/places/search',
    '/places/search?q=a',
    '/places/search?q=%00%00',
    '/places/search?q=cafe&q=bank',
    '/places/search?q[]=cafe',
    '/places/search?q=cafe&lat=NaN&lon=24',
    '/places/search?q=cafe&lat=60',
    '/places/category?category=cafe&lat=90.1&lon=24',
    '/places/category?category=cafe%00&lat=60&lon=24',
    '/places/category?category=__proto__&lat=60&lon=24',
    '/places/reverse?lat=60&lon=-180.1',
    '/places/reverse?lat=60&lat=61&lon=24',
    '/places/reverse?lat=Infinity&lon=1e999',
    '/places/reverse?lat=60%00&lon=24',
    '/places/reverse?lat=&lon=',
    '/routes?mode=fly&from=60,24&to=60,24',
    '/routes?mode=walk&mode=car&from=60,24&to=60,24',
    '/routes?mode=walk&from=NaN,NaN&to=60,24',
    '/routes?mode=walk&from=60,24&to=60,181',
    '/routes?mode=walk&from=60,24&to=60,24&headingDeg=NaN',
  ])('%s', async path => {
    const { body } = await request(server.url).get(path).expect(400);

    expect(errorResponseSchema.parse(body).error.code).toBe('invalid_parameter');
  });

  test.each([
    ['letters', 'a'.repeat(10_000)],
    ['emoji', '☕'.repeat(3_334)],
  ])('a 10 kB query of %s', async (_description, q) => {
    const { body } = await search(q).expect(400);

    expect(body.error.code).toBe('invalid_parameter');
  });
});

describe('is searched as plain text', () => {
  test.each([
    ['a NUL byte', `${DESTINATION_CAFE.name}\0`],
    ['quotes', `"${DESTINATION_CAFE.name}'`],
    ['a backslash', `${DESTINATION_CAFE.name}\\`],
    ['LIKE wildcards', `%${DESTINATION_CAFE.name}_`],
    ['tsquery operators', `!(${DESTINATION_CAFE.name}:* & | <->`],
    ['an emoji', `${DESTINATION_CAFE.name} ☕🥐`],
  ])('a name with %s finds the place', async (_description, q) => {
    const { body } = await search(q).expect(200);

    expect(body[0].name).toBe(DESTINATION_CAFE.name);
  });

  test.each(['%%', '__', `''`, '""', '\\\\', ':*', '&|!', '☕🥐', "zzqxv' OR '1'='1"])(
    '%s matches nothing',
    async q => {
      await search(q).expect(200, []);
    },
  );

  test('a malformed percent escape matches nothing', async () => {
    await request(server.url).get('/places/search?q=%E0%A4%ED%A0%80').expect(200, []);
  });

  test('any text within the length limit gets a list of places', async () => {
    const textArbitrary = fc.oneof(
      fc.string({ maxLength: 190, size: 'max' }),
      fc.string({ unit: 'grapheme', maxLength: 15 }),
      fc.string({ unit: 'binary', maxLength: 90, size: 'max' }),
    );

    await fc.assert(
      fc.asyncProperty(textArbitrary, async text => {
        const { body } = await search(`c${text}e`).expect(200);

        expect(placeSchema.array().safeParse(body).error).toBeUndefined();
      }),
    );
  });
});

describe.each([
  { lat: 90, lon: 180 },
  { lat: -90, lon: -180 },
  { lat: 0, lon: 0 },
  { lat: 5e-324, lon: -5e-324 },
])('the valid extreme position %j gets 200', point => {
  test.each([
    ['/places/search', { q: 'cafe', ...point }],
    ['/places/category', { category: 'cafe', ...point }],
    ['/places/reverse', point],
    ['/routes', { mode: 'walk', from: formatPoint(point), to: formatPoint(point) }],
  ])('from %s', async (path, query) => {
    await request(server.url).get(path).query(query).expect(200);
  });
});

test.each([
  ['the origin as the destination', { to: formatPoint(SAMPLE_TOWN_START) }],
  ['headingDeg=360', { headingDeg: 360 }],
  ['a fractional heading', { headingDeg: 359.9 }],
])('a route request with %s gets 200', async (_description, overrides) => {
  const trip = { from: formatPoint(SAMPLE_TOWN_START), to: formatPoint(DESTINATION_CAFE) };

  await request(server.url)
    .get('/routes')
    .query({ mode: 'car', ...trip, ...overrides })
    .expect(200);
});
