import fc from 'fast-check';
import {
  formatClockDirection,
  formatOpening,
  formatSpokenDistance,
  formatTurn,
  formatUpcomingStep,
  joinSentences,
} from '../../../src/guidance/cues/phrases';

const buildStep = (instruction, maneuver = 'left') => ({ instruction, maneuver });

test.each([
  [204, 'metric', '200 meters'],
  [2, 'metric', '10 meters'],
  [995, 'metric', '1 kilometer'],
  [1240, 'metric', '1.2 kilometers'],
  [2000, 'metric', '2 kilometers'],
  [61, 'imperial', '200 feet'],
  [1610, 'imperial', '1 mile'],
  [4000, 'imperial', '2.5 miles'],
])('speaks %d m in %s units as "%s"', (distanceM, units, expected) => {
  expect(formatSpokenDistance(distanceM, units)).toBe(expected);
});

test('never speaks a zero, a ".0" or an abbreviation', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 0, max: 1e6, noNaN: true }),
      fc.constantFrom('metric', 'imperial'),
      (distanceM, units) => {
        expect(formatSpokenDistance(distanceM, units)).toMatch(
          /^[1-9]\d*(\.[1-9])? (meters|kilometers?|feet|miles?)$/,
        );
      },
    ),
  );
});

test.each([
  [0, 0, 12],
  [0, 90, 3],
  [0, 180, 6],
  [90, 0, 9],
  [350, 20, 1],
  [10, 0, 12],
  [10, 340, 11],
])("facing %d°, a bearing of %d° is at %d o'clock", (facingDeg, bearingDeg, hour) => {
  expect(formatClockDirection(facingDeg, bearingDeg)).toBe(`${hour} o'clock`);
});

test('ends each sentence with one full stop', () => {
  expect(joinSentences('Turn left onto Main St.', null, 'Go on')).toBe(
    'Turn left onto Main St. Go on.',
  );
});

test.each([
  ['Walk northeast on Harbour Road', 'Walk 60 meters northeast on Harbour Road'],
  ['Cycle west to the path', 'Cycle 60 meters west to the path'],
  ['Take the stairs down', 'Take the stairs down'],
])('opens "%s" as "%s"', (text, expected) => {
  expect(formatOpening({ step: buildStep(text), distanceM: 60 }, 'metric')).toBe(expected);
});

test.each([
  ['arrive', 'Your destination is in 60 meters'],
  ['arrive_right', 'Your destination is in 60 meters, on your right'],
])('previews the maneuver %s as "%s"', (maneuver, expected) => {
  const step = buildStep('Your destination is ahead', maneuver);

  expect(formatUpcomingStep({ step, distanceM: 60 }, 'metric')).toBe(expected);
});

test('does not say "then" twice in one sentence', () => {
  const step = buildStep('Cross Mill Street, then turn left');

  expect(formatTurn({ step, thenStep: buildStep('Take the stairs up') })).toBe(
    'Cross Mill Street, then turn left. After that, take the stairs up',
  );
});

test.each([
  ['IKEA is on your left', 'arrive_left', 'Turn left, then IKEA is on your left'],
  ['Arrive at IKEA', 'arrive', 'Turn left, then arrive at IKEA'],
])('keeps only the capitals of the name in "%s"', (text, maneuver, expected) => {
  const thenStep = buildStep(text, maneuver);

  expect(formatTurn({ step: buildStep('Turn left'), thenStep })).toBe(expected);
});
