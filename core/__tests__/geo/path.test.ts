import fc from 'fast-check';
import {
  buildPath,
  computeDestination,
  computeDistanceM,
  findSegmentIndex,
  interpolatePoint,
  projectOntoPath,
  projectOntoSegment,
  slicePath,
} from '../../src';
import {
  bearingArbitrary,
  createUniformArbitrary,
  routePointsArbitrary,
} from '../support/arbitraries';

const START = { lat: 60, lon: 25 };
const CORNER = computeDestination(START, 0, 100);
const END = computeDestination(CORNER, 90, 50);
/** 100 m north, then 50 m east. */
const path = buildPath([START, CORNER, END]);

const pathArbitrary = routePointsArbitrary.map(buildPath);
const fractionArbitrary = createUniformArbitrary(0, 1);

test('buildPath gives each point its distance from the start', () => {
  expect(path).toMatchObject({
    offsetsM: [0, expect.closeTo(100), expect.closeTo(150)],
    lengthM: expect.closeTo(150),
  });
});

test.each([
  [-5, 0],
  [99, 0],
  [101, 1],
  [500, 1],
])('findSegmentIndex puts offset %d m in segment %d', (offsetM, expected) => {
  expect(findSegmentIndex(path, offsetM)).toBe(expected);
});

describe('interpolatePoint', () => {
  test('returns the point at an offset within a segment', () => {
    const expected = computeDestination(CORNER, 90, 20);

    expect(computeDistanceM(interpolatePoint(path, 120), expected)).toBeLessThan(0.01);
  });

  test.each([
    [-10, START],
    [999, END],
  ])('clamps offset %d m to the path', (offsetM, expected) => {
    expect(computeDistanceM(interpolatePoint(path, offsetM), expected)).toBeLessThan(0.01);
  });

  test('returns the only position of a path of length zero', () => {
    expect(interpolatePoint(buildPath([START, START]), 5)).toEqual(START);
  });

  test('takes the short way across the 180th meridian', () => {
    const crossingPath = buildPath([
      { lat: 0, lon: 179.999 },
      { lat: 0, lon: -179.997 },
    ]);

    expect(interpolatePoint(crossingPath, crossingPath.lengthM / 2).lon).toBeCloseTo(-179.999, 6);
  });
});

describe('slicePath', () => {
  test('keeps the vertices between the two offsets', () => {
    expect(slicePath(path, 50, 120)).toEqual([
      interpolatePoint(path, 50),
      CORNER,
      interpolatePoint(path, 120),
    ]);
  });

  test('returns a path as long as the difference of the offsets', () => {
    fc.assert(
      fc.property(pathArbitrary, fractionArbitrary, fractionArbitrary, (anyPath, first, second) => {
        const startM = Math.min(first, second) * anyPath.lengthM;
        const endM = Math.max(first, second) * anyPath.lengthM;

        expect(buildPath(slicePath(anyPath, startM, endM)).lengthM).toBeCloseTo(endM - startM, 1);
      }),
    );
  });
});

describe('projectOntoSegment', () => {
  test('measures the offset and the perpendicular distance', () => {
    const point = computeDestination(computeDestination(START, 0, 40), 270, 12);

    expect(projectOntoSegment(path, 0, point)).toEqual({
      offsetM: expect.closeTo(40),
      distanceM: expect.closeTo(12),
    });
  });

  test('measures to the endpoint for a point beyond the segment', () => {
    expect(projectOntoSegment(path, 0, computeDestination(START, 180, 30))).toEqual({
      offsetM: 0,
      distanceM: expect.closeTo(30),
    });
  });

  test('measures to the vertex of a segment of length zero', () => {
    expect(projectOntoSegment(buildPath([START, START]), 0, CORNER)).toEqual({
      offsetM: 0,
      distanceM: expect.closeTo(100),
    });
  });
});

describe('projectOntoPath', () => {
  test('selects the nearest segment', () => {
    const point = computeDestination(computeDestination(CORNER, 90, 30), 180, 5);

    expect(projectOntoPath(path, point).offsetM).toBeCloseTo(130);
  });

  test('finds a point of the path at distance zero', () => {
    fc.assert(
      fc.property(pathArbitrary, fractionArbitrary, (anyPath, fraction) => {
        const point = interpolatePoint(anyPath, fraction * anyPath.lengthM);

        expect(projectOntoPath(anyPath, point).distanceM).toBeLessThan(0.001);
      }),
    );
  });

  test('agrees with the spherical distance to the projected point within 5 cm', () => {
    fc.assert(
      fc.property(pathArbitrary, bearingArbitrary, fc.nat(100), (anyPath, bearingDeg, offsetM) => {
        const point = computeDestination(anyPath.points[0], bearingDeg, offsetM);

        const projection = projectOntoPath(anyPath, point);

        const projectedPoint = interpolatePoint(anyPath, projection.offsetM);
        expect(projection.distanceM).toBeCloseTo(computeDistanceM(point, projectedPoint), 1);
      }),
    );
  });
});
