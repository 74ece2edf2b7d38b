import fc from 'fast-check';
import {
  formatDate,
  formatDistance,
  formatDuration,
  joinDetails,
  roundDistance,
} from '../../src/utils/format';

const METERS_PER_UNIT = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 };
const HALF_ROUNDING_STEPS = { m: 5, km: 0.05, ft: 5, mi: 0.05 };

const distanceArbitrary = fc.double({ min: 0, max: 2e6, noNaN: true });
const unitsArbitrary = fc.constantFrom('metric', 'imperial');

test.each([
  [0, '0 m'],
  [44, '40 m'],
  [45, '50 m'],
  [994, '990 m'],
  [995, '1.0 km'],
  [2449, '2.4 km'],
  [2450, '2.5 km'],
])('formats %d m as %s in metric units', (distanceM, expected) => {
  expect(formatDistance(distanceM, 'metric')).toBe(expected);
});

test.each([
  [30, '100 ft'],
  [1607, '5270 ft'],
  [1608, '1.0 mi'],
  [4023, '2.5 mi'],
])('formats %d m as %s in imperial units', (distanceM, expected) => {
  expect(formatDistance(distanceM, 'imperial')).toBe(expected);
});

test('rounds a distance by at most half a rounding step', () => {
  fc.assert(
    fc.property(distanceArbitrary, unitsArbitrary, (distanceM, units) => {
      const { amount, unit } = roundDistance(distanceM, units);

      expect(Math.abs(Number(amount) - distanceM / METERS_PER_UNIT[unit])).toBeLessThanOrEqual(
        HALF_ROUNDING_STEPS[unit] + 1e-9,
      );
    }),
  );
});

test.each([
  [0, '1 min'],
  [540, '9 min'],
  [3570, '1 h'],
  [3900, '1 h 5 min'],
])('formats %d s as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test('formats a date as day, month and year', () => {
  expect(formatDate(new Date(2027, 0, 10))).toBe('10 Jan 2027');
});

test('omits absent parts from joined details', () => {
  expect(joinDetails('Café', null, '', false, '40 m')).toBe('Café · 40 m');
});
