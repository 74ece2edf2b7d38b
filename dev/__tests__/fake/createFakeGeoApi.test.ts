import {
  buildPath,
  CATEGORIES,
  computeDistanceM,
  decodePolyline,
  placeSchema,
  routeOptionSchema,
  TRAVEL_MODES,
} from '@northstep/core';
import { createFakeGeoApi } from '../../fake/createFakeGeoApi';
import { CHAIN_BRANCHES, DESTINATION_CAFE, SAMPLE_TOWN_START } from '../../town/landmarks';

const near = SAMPLE_TOWN_START;
const routeRequest = {
  mode: 'walk',
  from: SAMPLE_TOWN_START,
  to: DESTINATION_CAFE,
  avoidStairs: false,
  preferLit: false,
};

const sendEveryRequest = geoApi => [
  geoApi.searchPlaces({ query: 'cafe', near }),
  geoApi.findPlacesByCategory({ category: 'cafe', near }),
  geoApi.reverseGeocode(near),
  geoApi.planRoutes(routeRequest),
  geoApi.getCoverage(),
];

afterEach(() => jest.useRealTimers());

describe('places', () => {
  test('finds a name typed without its accents', async () => {
    const places = await createFakeGeoApi().searchPlaces({ query: 'cafe solstrale', near: null });

    expect(places).toMatchObject([DESTINATION_CAFE]);
  });

  test('lists the branches of a chain nearest first', async () => {
    const places = await createFakeGeoApi().searchPlaces({ query: 'bean', near });

    expect(places).toMatchObject(CHAIN_BRANCHES);
  });

  test('returns no place for an unknown name', async () => {
    expect(await createFakeGeoApi().searchPlaces({ query: 'zzzz', near })).toEqual([]);
  });

  test.each(CATEGORIES)('has a valid place in category %s', async category => {
    const [place] = await createFakeGeoApi().findPlacesByCategory({ category, near });

    expect(placeSchema.parse(place)).toMatchObject({ category, source: 'category' });
  });

  test('keeps the coordinates of a reverse-geocoded point', async () => {
    expect(placeSchema.parse(await createFakeGeoApi().reverseGeocode(near))).toMatchObject(near);
  });
});

describe('route', () => {
  test.each(TRAVEL_MODES)('is valid in mode %s', async mode => {
    const routes = await createFakeGeoApi().planRoutes({ ...routeRequest, mode });

    expect(routeOptionSchema.array().parse(routes)).toMatchObject([{ mode }]);
  });

  test('starts each step on a polyline vertex', async () => {
    const [route] = await createFakeGeoApi().planRoutes(routeRequest);
    const vertices = decodePolyline(route.polyline);

    const gapsM = route.steps.map(({ startLat: lat, startLon: lon }) =>
      Math.min(...vertices.map(vertex => computeDistanceM(vertex, { lat, lon }))),
    );

    expect(Math.max(...gapsM)).toBeLessThan(0.2);
  });

  test('is as long as its polyline', async () => {
    const [route] = await createFakeGeoApi().planRoutes(routeRequest);

    expect(route.distanceM).toBeCloseTo(buildPath(decodePolyline(route.polyline)).lengthM, -1);
  });

  test('ends within the 20 m arrival radius of the destination', async () => {
    const [route] = await createFakeGeoApi().planRoutes(routeRequest);

    expect(computeDistanceM(decodePolyline(route.polyline).at(-1), DESTINATION_CAFE)).toBeLessThan(
      20,
    );
  });
});

describe('modes', () => {
  test.each([
    ['offline', 'no_connection'],
    ['client_error', 'rate_limited'],
    ['server_error', 'unavailable'],
  ])('%s rejects every request with reason %s', async (mode, reason) => {
    const geoApi = createFakeGeoApi();
    geoApi.setMode(mode);

    const results = await Promise.allSettled(sendEveryRequest(geoApi));

    expect(results.map(result => result.reason?.reason)).toEqual(Array(5).fill(reason));
  });

  test('slow rejects with no_connection after exactly 8 s', async () => {
    jest.useFakeTimers();
    const geoApi = createFakeGeoApi();
    const onError = jest.fn();
    geoApi.setMode('slow');
    geoApi.getCoverage().catch(onError);

    await jest.advanceTimersByTimeAsync(7999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'no_connection' }));
  });

  test('normal answers again after a failing mode', async () => {
    const geoApi = createFakeGeoApi();
    geoApi.setMode('offline');
    geoApi.setMode('normal');

    await expect(geoApi.planRoutes(routeRequest)).resolves.toHaveLength(1);
  });
});
