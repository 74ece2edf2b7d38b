import { computeNavigationZoom, shouldRecenter } from '../../src/guidance/camera';
import { computeMetersPerPoint, computeScreenOffset } from '../../src/utils/mapCamera';
import { START } from '../support/builders';
import { locate } from './support';

test.each([
  ['walk', 0, 35],
  ['walk', 60, 35],
  ['bike', 52, 18],
  ['car', -34, 6],
])('by %s at latitude %i, navigation opens where 10 m is %i pt', (mode, lat, expectedPt) => {
  const center = { lat, lon: 5 };
  const camera = { center, zoom: computeNavigationZoom(mode, lat) };

  expect(computeScreenOffset(camera, locate([10, 0], center)).x).toBeCloseTo(expectedPt, 1);
});

test.each([
  [0.29, false],
  [0.31, true],
])('at %d of the half-screen height from the centre, recentering is %s', (ratio, expected) => {
  const distanceM = ratio * 422 * computeMetersPerPoint(START.lat, 18);

  expect(shouldRecenter({ center: START, zoom: 18 }, locate([distanceM, 0]), 844)).toBe(expected);
});

test('a step across the 180th meridian does not recenter', () => {
  const camera = { center: { lat: 0, lon: 179.99999 }, zoom: 19 };

  expect(shouldRecenter(camera, { lat: 0, lon: -179.99999 }, 844)).toBe(false);
});
