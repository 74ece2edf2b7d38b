import { computeDestination } from '@northstep/core';
import fc from 'fast-check';
import {
  computeFittedCamera,
  computeMetersPerPoint,
  computeScreenOffset,
} from '../../src/utils/mapCamera';
import { buildPoint, START } from '../support/builders';

const VIEWPORT = { width: 390, height: 400 };

const buildNumber = (min, max) => fc.double({ min, max, noNaN: true });
const pointsArbitrary = fc
  .tuple(
    fc.record({ lat: buildNumber(-70, 70), lon: buildNumber(-180, 180) }),
    fc.array(fc.tuple(buildNumber(0, 360), buildNumber(0, 200_000)), { minLength: 1 }),
  )
  .map(([origin, legs]) =>
    legs.map(([bearingDeg, distanceM]) => computeDestination(origin, bearingDeg, distanceM)),
  );

test('fits every point inside the viewport', () => {
  fc.assert(
    fc.property(pointsArbitrary, points => {
      const camera = computeFittedCamera({ points, maxZoom: 18 }, VIEWPORT);

      for (const { x, y } of points.map(point => computeScreenOffset(camera, point))) {
        expect(Math.abs(x)).toBeLessThan(VIEWPORT.width / 2);
        expect(Math.abs(y)).toBeLessThan(VIEWPORT.height / 2);
      }
    }),
  );
});

test('centres a single point at the maximum zoom', () => {
  expect(computeFittedCamera({ points: [START], maxZoom: 17 }, VIEWPORT)).toEqual({
    center: { lat: expect.closeTo(START.lat, 8), lon: expect.closeTo(START.lon, 8) },
    zoom: 17,
  });
});

test('lowers a single point so that its pin fits a low viewport', () => {
  const camera = computeFittedCamera({ points: [START], maxZoom: 17 }, { width: 320, height: 60 });

  expect(computeScreenOffset(camera, START).y + 60 / 2).toBeCloseTo(52);
});

test('fits points across the 180th meridian the short way', () => {
  const points = [
    { lat: -17, lon: 179.99 },
    { lat: -17, lon: -179.99 },
  ];

  expect(computeFittedCamera({ points, maxZoom: 18 }, VIEWPORT).zoom).toBeGreaterThan(14);
});

test('places a point 100 m north above the centre by 100 m at the map scale', () => {
  const { y } = computeScreenOffset({ center: START, zoom: 18 }, buildPoint({ northM: 100 }));

  expect(y * computeMetersPerPoint(START.lat, 18)).toBeCloseTo(-100, 1);
});
