import { createHttpGeoApi } from '../../src/services/createHttpGeoApi';
import { buildPlace, START } from '../support/builders';

jest.useFakeTimers();

const geoApi = createHttpGeoApi('https://maps.example/api/');

function mockResponse(status, body) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  global.fetch = jest.fn(async () => ({ ok: status === 200, text: async () => text }));
}

const getRequestedUrl = () => fetch.mock.calls[0][0];

test('returns the places of a response', async () => {
  mockResponse(200, [buildPlace()]);

  await expect(geoApi.findPlacesByCategory({ category: 'cafe', near: START })).resolves.toEqual([
    buildPlace(),
  ]);
});

test('encodes the search text as one parameter', async () => {
  mockResponse(200, []);

  await geoApi.searchPlaces({ query: 'Tom & Jö#1', near: null });

  expect(getRequestedUrl()).toBe(
    'https://maps.example/api/places/search?q=Tom%20%26%20J%C3%B6%231',
  );
});

test('sends only the coordinates of a route’s ends', async () => {
  mockResponse(200, []);
  const to = buildPlace({ lat: 52.1, lon: 5.2 });

  await geoApi.planRoutes({ mode: 'walk', from: START, to, avoidStairs: true, preferLit: false });

  expect(getRequestedUrl()).toBe(
    'https://maps.example/api/routes?mode=walk&avoidStairs=true&preferLit=false&from=52.090000%2C5.110000&to=52.100000%2C5.200000',
  );
});

test('aborts a request after exactly 8 s', async () => {
  global.fetch = jest.fn(() => new Promise(() => {}));
  void geoApi.getCoverage();
  const { signal } = fetch.mock.calls[0][1];

  jest.advanceTimersByTime(7999);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
});

test('reports a failed or aborted request as no_connection', async () => {
  global.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));

  await expect(geoApi.getCoverage()).rejects.toMatchObject({ reason: 'no_connection' });
});

test('reports the error code of a refusal', async () => {
  mockResponse(429, { error: { code: 'rate_limited', message: 'Too many requests' } });

  await expect(geoApi.reverseGeocode(START)).rejects.toMatchObject({ reason: 'rate_limited' });
});

test.each([
  [502, '<html>Bad Gateway</html>'],
  [200, [{ name: 'No coordinates' }]],
])('reports status %d with a foreign body as unavailable', async (status, body) => {
  mockResponse(status, body);

  await expect(geoApi.searchPlaces({ query: 'cafe', near: START })).rejects.toMatchObject({
    reason: 'unavailable',
  });
});
