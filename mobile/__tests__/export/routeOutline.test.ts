import { encodePolyline } from '@northstep/core';
import fc from 'fast-check';
import { computeRouteOutline } from '../../src/export/routeOutline';
import { buildPoint, START } from '../support/builders';

const computeOutline = points =>
  computeRouteOutline(encodePolyline(points), { width: 60, height: 60 });

test('draws north upward and keeps the proportions', () => {
  const points = [START, buildPoint({ northM: 200 }), buildPoint({ northM: 200, eastM: 100 })];

  expect(computeOutline(points).pathData).toBe('M20 50L20 10L40 10');
});

test('centres a route whose vertices coincide', () => {
  expect(computeOutline([START, START]).start).toEqual({ x: 30, y: 30 });
});

test('draws a route across the 180th meridian eastward', () => {
  const points = [179.99, -179.99].map(lon => ({ lat: 0, lon }));

  expect(computeOutline(points).pathData).toBe('M10 30L50 30');
});

test('stays inside the margin for any route', () => {
  const point = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(point, { minLength: 2 }), points => {
      const ordinates = computeOutline(points).pathData.slice(1).split(/[L ]/).map(Number);

      expect(Math.min(...ordinates)).toBeGreaterThanOrEqual(10);
      expect(Math.max(...ordinates)).toBeLessThanOrEqual(50);
    }),
  );
});
