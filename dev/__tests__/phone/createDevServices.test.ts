import { computeDestination, computeDistanceM } from '@northstep/core';
import { LINE_Z_INDEXES } from '@northstep/mobile/src/components/map/zIndexes';
import { act, createElement } from 'react';
import { create } from 'react-test-renderer';
import { createDevServices } from '../../phone/createDevServices';
import { SAMPLE_TOWN_BOUNDS, SAMPLE_TOWN_START } from '../../town/landmarks';

const ROUTE_END = computeDestination(SAMPLE_TOWN_START, 180, 100);
const BROWSING_PROFILE = { accuracy: 'balanced', distanceFilterM: 25, minIntervalMs: 10_000 };
const NAVIGATION_PROFILE = { accuracy: 'high', distanceFilterM: 5, minIntervalMs: 2000 };
const OTHER_CITY_BOUNDS = { south: 60, west: 24, north: 61, east: 25 };

async function createPhone(coverage = SAMPLE_TOWN_BOUNDS) {
  const nativeServices = {
    geoApi: { getCoverage: async () => coverage },
    map: { View: () => null, Line: () => null, Marker: () => null },
  };
  const { services, menuItems } = createDevServices(nativeServices);
  await jest.advanceTimersByTimeAsync(0);
  return {
    services,
    menuItems,
    drawLine: (end, kind = 'selected') =>
      act(() => {
        const points = [SAMPLE_TOWN_START, end];
        create(createElement(services.map.Line, { points, zIndex: LINE_Z_INDEXES[kind] }));
      }),
    startWatch: profile => services.location.watchPosition(profile, jest.fn(), jest.fn()),
    async measureDistanceAfterWalkM(point) {
      await jest.advanceTimersByTimeAsync(300_000);
      return computeDistanceM(await services.location.getPreciseFix(), point);
    },
  };
}

beforeAll(() => {
  // React Native sets both; the second one turns off react-test-renderer's deprecation notice.
  Object.assign(globalThis, {
    IS_REACT_ACT_ENVIRONMENT: true,
    IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
  });
});
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('walks the selected route during navigation', async () => {
  const phone = await createPhone();
  phone.drawLine(ROUTE_END);
  phone.drawLine(computeDestination(SAMPLE_TOWN_START, 90, 100), 'alternative');

  phone.startWatch(NAVIGATION_PROFILE);

  expect(await phone.measureDistanceAfterWalkM(ROUTE_END)).toBeCloseTo(0);
});

test('stays in place while browsing a route', async () => {
  const phone = await createPhone();
  phone.startWatch(BROWSING_PROFILE);

  phone.drawLine(ROUTE_END);

  expect(await phone.measureDistanceAfterWalkM(SAMPLE_TOWN_START)).toBe(0);
});

test('walks the new route after a reroute', async () => {
  const phone = await createPhone();
  const rerouteEnd = computeDestination(SAMPLE_TOWN_START, 90, 100);
  phone.drawLine(ROUTE_END);
  phone.startWatch(NAVIGATION_PROFILE);

  phone.drawLine(rerouteEnd);

  expect(await phone.measureDistanceAfterWalkM(rerouteEnd)).toBeCloseTo(0);
});

test('stops walking when navigation stops', async () => {
  const phone = await createPhone();
  phone.drawLine(ROUTE_END);
  const stopWatch = phone.startWatch(NAVIGATION_PROFILE);

  stopWatch();

  expect(await phone.measureDistanceAfterWalkM(SAMPLE_TOWN_START)).toBeCloseTo(0);
});

test('starts at the centre of a coverage that excludes the sample town', async () => {
  const { services } = await createPhone(OTHER_CITY_BOUNDS);

  expect(await services.location.getPreciseFix()).toMatchObject({ lat: 60.5, lon: 24.5 });
});

test('moves to the sample town when the fake GeoApi is selected', async () => {
  const phone = await createPhone(OTHER_CITY_BOUNDS);

  phone.menuItems['GeoApi: fake, normal']();

  expect(await phone.measureDistanceAfterWalkM(SAMPLE_TOWN_START)).toBe(0);
});

test('applies the selected mode of the fake GeoApi', async () => {
  const { services, menuItems } = await createPhone();

  menuItems['GeoApi: fake, offline']();

  await expect(services.geoApi.getCoverage()).rejects.toMatchObject({ reason: 'no_connection' });
});

test('returns from the fake GeoApi to the server', async () => {
  const { services, menuItems } = await createPhone(OTHER_CITY_BOUNDS);
  menuItems['GeoApi: fake, normal']();

  menuItems['GeoApi: server']();

  expect(await services.geoApi.getCoverage()).toEqual(OTHER_CITY_BOUNDS);
});
