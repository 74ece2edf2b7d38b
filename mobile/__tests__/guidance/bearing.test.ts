import { computeBearingDeg, computeDistanceM, computeTurnAngleDeg } from '@northstep/core';
import fc from 'fast-check';
import {
  computeAheadDots,
  computeDeclinationDeg,
  computeTrueHeadingDeg,
  shouldRedrawHeading,
  updateCourse,
} from '../../src/guidance/bearing';
import { locate } from './support';

const computeCourseDeg = (...offsets) =>
  offsets.map(offset => locate(offset)).reduce(updateCourse, null).bearingDeg;

test('the course is unknown for fixes under 3 m apart', () => {
  expect(computeCourseDeg([0, 0], [2.9, 0])).toBeNull();
});

test('the course joins the last two fixes that are at least 3 m apart', () => {
  expect(computeCourseDeg([0, 0], [0, 20], [3.1, 20], [3.1, 21])).toBeCloseTo(90, 1);
});

test.each([
  [null, 0, true],
  [100, 114.9, false],
  [100, 115, true],
  [355, 5, false],
  [5, 350, true],
])('from a drawn heading of %s°, %s° redraws: %s', (drawnDeg, headingDeg, expected) => {
  expect(shouldRedrawHeading(drawnDeg, headingDeg)).toBe(expected);
});

test('the last dot is 10 m along the bearing, anywhere on Earth', () => {
  const position = fc.record({
    lat: fc.double({ min: -85, max: 85, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(position, fc.integer({ min: 0, max: 359 }), (start, bearingDeg) => {
      const end = computeAheadDots(start, bearingDeg, 5)[4];

      expect(computeDistanceM(start, end)).toBeCloseTo(10, 4);
      expect(computeTurnAngleDeg(bearingDeg, computeBearingDeg(start, end))).toBeCloseTo(0, 3);
    }),
  );
});

test.each([
  ['Helsinki', { lat: 60.17, lon: 24.94 }, 10],
  ['Cape Town', { lat: -33.92, lon: 18.42 }, -27],
])('the declination in %s is right to a degree', (_city, position, expectedDeg) => {
  const declinationDeg = computeDeclinationDeg(position, Date.UTC(2026, 0));

  expect(Math.abs(declinationDeg - expectedDeg)).toBeLessThan(1);
});

test.each([1970, 2040])(
  "a clock set to %i, outside the model's period, gives a declination",
  year => {
    expect(computeDeclinationDeg({ lat: 60.17, lon: 24.94 }, Date.UTC(year, 0))).toBeGreaterThan(9);
  },
);

test('a western declination wraps the true heading past north', () => {
  expect(computeTrueHeadingDeg(10, -27)).toBe(343);
});
