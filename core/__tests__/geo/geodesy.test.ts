import fc from 'fast-check';
import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  computeTurnAngleDeg,
  EARTH_RADIUS_M,
  getCompassDirection,
  latLonSchema,
  wrapDegrees,
} from '../../src';
import {
  bearingArbitrary,
  createDoubleArbitrary,
  nonPolarPointArbitrary,
  pointArbitrary,
} from '../support/arbitraries';

const ORIGIN = { lat: 0, lon: 0 };

describe('wrapDegrees', () => {
  test.each([
    [0, 0],
    [180, -180],
    [-180, -180],
    [190, -170],
    [-190, 170],
    [725, 5],
  ])('wraps %d to %d', (angleDeg, expected) => {
    expect(wrapDegrees(angleDeg)).toBe(expected);
  });

  test('leaves every angle in [-180, 180) unchanged', () => {
    fc.assert(
      fc.property(fc.double({ min: -180, max: 180, maxExcluded: true, noNaN: true }), angleDeg => {
        expect(wrapDegrees(angleDeg)).toBe(angleDeg);
      }),
      { examples: [[179.99999999999997]] },
    );
  });

  test('returns an angle in [-180, 180)', () => {
    fc.assert(
      fc.property(createDoubleArbitrary(-1080, 1080), angleDeg => {
        expect(wrapDegrees(angleDeg)).toBeGreaterThanOrEqual(-180);
        expect(wrapDegrees(angleDeg)).toBeLessThan(180);
      }),
    );
  });
});

describe('computeDistanceM', () => {
  test('measures one degree of latitude on a sphere of radius 6,371 km', () => {
    expect(computeDistanceM(ORIGIN, { lat: 1, lon: 0 })).toBeCloseTo(111_194.93, 2);
  });

  test('measures the short way across the 180th meridian', () => {
    expect(computeDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(
      111_194.93,
      2,
    );
  });

  test('measures half the circumference between antipodes', () => {
    fc.assert(
      fc.property(pointArbitrary, point => {
        const antipode = { lat: -point.lat, lon: wrapDegrees(point.lon + 180) };

        expect(computeDistanceM(point, antipode)).toBeCloseTo(Math.PI * EARTH_RADIUS_M, -1);
      }),
      { numRuns: 1000 },
    );
  });

  test('is symmetric', () => {
    fc.assert(
      fc.property(pointArbitrary, pointArbitrary, (first, second) => {
        expect(computeDistanceM(first, second)).toBeCloseTo(computeDistanceM(second, first), 3);
      }),
    );
  });
});

describe('computeBearingDeg', () => {
  test.each([
    [{ lat: 1, lon: 0 }, 0],
    [{ lat: 0, lon: 1 }, 90],
    [{ lat: -1, lon: 0 }, 180],
    [{ lat: 0, lon: -1 }, 270],
  ])('points from 0,0 to %j at %d°', (target, expected) => {
    expect(computeBearingDeg(ORIGIN, target)).toBeCloseTo(expected);
  });

  test('returns 0 instead of 360 for a target imperceptibly west of north', () => {
    expect(computeBearingDeg(ORIGIN, { lat: 1, lon: -1e-17 })).toBe(0);
  });
});

describe('computeDestination', () => {
  test('follows the destination-point formula with δ = 10 / 6,371,000', () => {
    const [latRad, bearingRad, delta] = [Math.PI / 3, Math.PI / 4, 10 / 6_371_000];
    const expectedLatRad = Math.asin(
      Math.sin(latRad) * Math.cos(delta) +
        Math.cos(latRad) * Math.sin(delta) * Math.cos(bearingRad),
    );

    const { lat } = computeDestination({ lat: 60, lon: 25 }, 45, 10);

    expect(lat).toBeCloseTo((expectedLatRad * 180) / Math.PI, 11);
  });

  test('ends at the requested distance and bearing', () => {
    fc.assert(
      fc.property(
        nonPolarPointArbitrary,
        bearingArbitrary,
        fc.integer({ min: 1, max: 100_000 }),
        (start, bearingDeg, distanceM) => {
          const end = computeDestination(start, bearingDeg, distanceM);

          expect(computeDistanceM(start, end)).toBeCloseTo(distanceM, 3);
          expect(computeTurnAngleDeg(bearingDeg, computeBearingDeg(start, end))).toBeCloseTo(0, 3);
        },
      ),
    );
  });

  test('returns valid coordinates, at the poles and the 180th meridian too', () => {
    fc.assert(
      fc.property(pointArbitrary, bearingArbitrary, (start, bearingDeg) => {
        expect(latLonSchema.safeParse(computeDestination(start, bearingDeg, 10)).success).toBe(
          true,
        );
      }),
    );
  });
});

describe('computeTurnAngleDeg', () => {
  test('is positive for a right turn through north', () => {
    expect(computeTurnAngleDeg(350, 20)).toBe(30);
  });

  test('is negative for a left turn through north', () => {
    expect(computeTurnAngleDeg(20, 350)).toBe(-30);
  });
});

test.each([
  [0, 'north'],
  [22, 'north'],
  [23, 'northeast'],
  [90, 'east'],
  [135, 'southeast'],
  [180, 'south'],
  [225, 'southwest'],
  [-90, 'west'],
  [315, 'northwest'],
  [359, 'north'],
])('getCompassDirection names %d° %s', (bearingDeg, expected) => {
  expect(getCompassDirection(bearingDeg)).toBe(expected);
});
