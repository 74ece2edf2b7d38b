import {
  boundsSchema,
  computeDistanceM,
  formatCoordinates,
  placeSchema,
  routeOptionSchema,
  TRAVEL_MODES,
} from '@northstep/core';
import {
  DESTINATION_CAFE,
  OUTSIDE_TOWN_POINT,
  SAMPLE_TOWN_START,
} from '@northstep/dev/town/landmarks';
import request from 'supertest';
import { formatPoint, REQUEST_PATHS } from '../support/requestPaths';
import { sampleTown } from '../support/sampleTown';
import { buildNominatimResult, startNominatimStandIn } from '../support/startNominatimStandIn';
import { startTestServer } from '../support/startTestServer';

let server;

const getBody = async (path, query = {}) =>
  (await request(server.url).get(path).query(query).expect(200)).body;

describe('with the PostGIS index', () => {
  beforeAll(async () => {
    server = await startTestServer(sampleTown);
  });
  afterAll(() => server.close());

  test('/places/search puts the named place first', async () => {
    const places = placeSchema.array().parse(await getBody(REQUEST_PATHS.search));

    expect(places[0]).toMatchObject({ name: DESTINATION_CAFE.name, source: 'search' });
  });

  test('/places/search works without a position', async () => {
    const places = await getBody('/places/search', { q: DESTINATION_CAFE.name });

    expect(places[0].name).toBe(DESTINATION_CAFE.name);
  });

  test('/places/search returns [] without a match', async () => {
    expect(await getBody('/places/search', { q: 'zzqxv' })).toEqual([]);
  });

  test('/places/search returns the point of pasted coordinates', async () => {
    const places = await getBody('/places/search', { q: formatCoordinates(SAMPLE_TOWN_START) });

    expect(places).toHaveLength(1);
    expect(computeDistanceM(places[0], SAMPLE_TOWN_START)).toBeLessThan(1);
  });

  test('/places/category lists places of the category, nearest first', async () => {
    const places = placeSchema.array().parse(await getBody(REQUEST_PATHS.category));

    const distancesM = places.map(place => computeDistanceM(place, SAMPLE_TOWN_START));
    expect(new Set(places.map(place => place.category))).toEqual(new Set(['cafe']));
    expect(distancesM).toEqual(distancesM.toSorted((first, second) => first - second));
  });

  test('/places/reverse names the point after its street', async () => {
    expect(placeSchema.parse(await getBody(REQUEST_PATHS.reverse))).toMatchObject({
      ...SAMPLE_TOWN_START,
      name: expect.stringContaining('Abbey Street'),
    });
  });

  test.each(TRAVEL_MODES)('/routes returns one to three routes for mode=%s', async mode => {
    const query = { mode, from: formatPoint(SAMPLE_TOWN_START), to: formatPoint(DESTINATION_CAFE) };

    const routes = routeOptionSchema
      .array()
      .min(1)
      .max(3)
      .parse(await getBody('/routes', query));

    expect(routes[0].mode).toBe(mode);
  });

  test('/routes returns [] for a destination outside the coverage', async () => {
    const trip = { from: formatPoint(SAMPLE_TOWN_START), to: formatPoint(OUTSIDE_TOWN_POINT) };

    expect(await getBody('/routes', { mode: 'walk', ...trip })).toEqual([]);
  });

  test('/coverage contains the town', async () => {
    const { south, west, north, east } = boundsSchema.parse(await getBody('/coverage'));

    const { lat, lon } = SAMPLE_TOWN_START;
    expect(south < lat && lat < north && west < lon && lon < east).toBe(true);
  });

  test('/health reports ok', async () => {
    expect(await getBody('/health')).toEqual({ status: 'ok' });
  });
});

describe('with NOMINATIM_URL', () => {
  let nominatim;

  beforeEach(async () => {
    nominatim = await startNominatimStandIn();
    const result = buildNominatimResult({ name: 'Corner Cafe' });
    nominatim.getBody.mockImplementation(({ endpoint }) =>
      endpoint === 'reverse' ? result : [result],
    );
    server = await startTestServer(sampleTown, { NOMINATIM_URL: nominatim.url });
  });
  afterEach(() => Promise.all([server.close(), nominatim.close()]));

  test("/places/search returns Nominatim's results", async () => {
    expect(await getBody(REQUEST_PATHS.search)).toMatchObject([{ name: 'Corner Cafe' }]);
  });

  test('/places/search returns the point of pasted coordinates', async () => {
    expect(await getBody('/places/search', { q: '60.5, 24.5' })).toMatchObject([
      { name: 'Mill Street 4', lat: 60.5, lon: 24.5 },
    ]);
  });

  test('/routes names the origin through Nominatim', async () => {
    expect((await getBody(REQUEST_PATHS.routes))[0].origin.name).toBe('Mill Street 4');
  });

  test('/places/search answers 503 when Nominatim fails', async () => {
    nominatim.getBody.mockImplementation((_parameters, response) => {
      response.status(500);
      return { title: '500 Internal Server Error' };
    });

    await request(server.url).get(REQUEST_PATHS.search).expect(503);
  });
});
