import fc from 'fast-check';
import { isOffRoute } from '../../src/guidance/progress';
import { buildCornerRoute, createTracker, L_CORNERS, sampleOffsets } from './support';

const trackCorners = (corners, options?) => createTracker(buildCornerRoute(corners, options));

// prettier-ignore
const STAIRCASE_CORNERS = [[0, 0], [0, 100], [100, 100], [100, 200], [200, 200], [200, 300]];
// prettier-ignore
const OUT_AND_BACK_CORNERS = [[0, 0], [0, 300], [8, 300], [8, 0]];

describe('steps', () => {
  test.each([
    [16, 0],
    [14, 1],
  ])('%i m before the next step, the step index is %i', (distanceM, expectedIndex) => {
    const tracker = trackCorners(L_CORNERS);

    tracker.walk([0, 0], [0, 300 - distanceM]);

    expect(tracker.progress.stepIndex).toBe(expectedIndex);
  });

  test('advances on a precise fix that moves into the 15 m radius faster than walking pace', () => {
    const tracker = trackCorners(L_CORNERS);
    tracker.walk([0, 0], [0, 260]);

    expect(tracker.sendFix([0, 286], { elapsedSec: 2 }).stepIndex).toBe(1);
  });

  test.each([
    [50, 1],
    [51, 0],
  ])('a fix with an accuracy of %i m on the second step gives step %i', (accuracyM, expected) => {
    expect(trackCorners(L_CORNERS).sendFix([100, 300], { accuracyM }).stepIndex).toBe(expected);
  });

  test('advances past a corner that was cut by more than 15 m', () => {
    const tracker = trackCorners(L_CORNERS);

    tracker.walk([0, 0], [0, 270], [30, 300], [40, 300]);

    expect(tracker.progress.stepIndex).toBe(1);
  });

  test('starts on step 4 of 6 when the first fix lies there', () => {
    const progress = trackCorners(STAIRCASE_CORNERS).sendFix([150, 200]);

    expect(progress).toMatchObject({ stepIndex: 3, offRouteFixCount: 0 });
  });

  test('advances several steps after a signal gap', () => {
    const tracker = trackCorners(STAIRCASE_CORNERS);
    tracker.walk([0, 0], [0, 80]);

    expect(tracker.sendFix([100, 150], { elapsedSec: 120 }).stepIndex).toBe(2);
  });

  test('returns to the right step after one outlier on a later step', () => {
    const tracker = trackCorners(STAIRCASE_CORNERS);
    tracker.walk([0, 0], [0, 50]);
    tracker.sendFix([100, 150]);

    expect(tracker.sendFix([0, 60]).stepIndex).toBe(0);
  });
});

describe('a route that doubles back 8 m beside itself', () => {
  test('skips no step while outbound fixes drift onto the return leg', () => {
    const history = trackCorners(OUT_AND_BACK_CORNERS).walk([0, 0], [8, 60], [9, 275]);

    expect(history.filter(({ stepIndex, hasArrived }) => stepIndex > 0 || hasArrived)).toEqual([]);
  });

  test('stays on the outbound leg after a long stop', () => {
    const tracker = trackCorners(OUT_AND_BACK_CORNERS);
    tracker.walk([0, 0], [0, 200]);

    expect(tracker.sendFix([6, 204], { elapsedSec: 140 }).stepIndex).toBe(0);
  });

  test('moves to the return leg when the user turns back early', () => {
    const tracker = trackCorners(OUT_AND_BACK_CORNERS);

    tracker.walk([0, 0], [0, 200], [4, 200], [4, 130]);

    expect(tracker.progress.stepIndex).toBe(2);
  });

  test('arrives after the return leg', () => {
    const tracker = trackCorners(OUT_AND_BACK_CORNERS);

    tracker.walk(...OUT_AND_BACK_CORNERS);

    expect(tracker.progress.hasArrived).toBe(true);
  });
});

describe('standing still', () => {
  test('keeps the offset while fixes scatter around one point', () => {
    const tracker = trackCorners(L_CORNERS);
    tracker.walk([0, 0], [0, 250]);

    for (let index = 0; index < 100; index++) {
      tracker.sendFix([5 * Math.cos(index * 2), 250 + 5 * Math.sin(index * 2)]);
    }

    expect(Math.abs(tracker.progress.estimate.offsetM - 250)).toBeLessThan(6);
  });
});

describe('walking backwards', () => {
  test('returns to the previous step', () => {
    const tracker = trackCorners(L_CORNERS);

    tracker.walk([0, 0], [0, 300], [50, 300], [0, 300], [0, 250]);

    expect(tracker.progress.stepIndex).toBe(0);
  });

  test('follows the offset back without leaving the route', () => {
    const tracker = trackCorners(L_CORNERS);

    const history = tracker.walk([0, 0], [0, 200], [0, 80]);

    expect(history.some(isOffRoute)).toBe(false);
    expect(Math.abs(tracker.progress.estimate.offsetM - 80)).toBeLessThan(5);
  });
});

describe('off route', () => {
  test('starts with the third consecutive fix beyond 40 m', () => {
    const tracker = trackCorners(L_CORNERS);

    const flags = [100, 106, 112].map(northM => isOffRoute(tracker.sendFix([41, northM])));

    expect(flags).toEqual([false, false, true]);
  });

  test('does not start 39 m from the polyline', () => {
    expect(trackCorners(L_CORNERS).walk([39, 100], [39, 200]).some(isOffRoute)).toBe(false);
  });

  test('counts again after a fix on the route', () => {
    const tracker = trackCorners(L_CORNERS);

    const history = [50, 50, 0, 50, 50].map(eastM => tracker.sendFix([eastM, 100]));

    expect(history.some(isOffRoute)).toBe(false);
  });

  test('does not count a fix with an accuracy worse than 50 m', () => {
    const progress = trackCorners(L_CORNERS).sendFix([90, 100], { accuracyM: 51 });

    expect(progress.offRouteFixCount).toBe(0);
  });
});

describe('arrival', () => {
  test.each([
    [21, false],
    [19, true],
  ])('%i m before the destination, hasArrived is %s', (distanceM, expected) => {
    const tracker = trackCorners(L_CORNERS);

    tracker.walk([0, 0], [0, 300], [200 - distanceM, 300]);

    expect(tracker.progress.hasArrived).toBe(expected);
  });

  test("happens at the polyline's end when the destination is 45 m beyond it", () => {
    const tracker = trackCorners(L_CORNERS, { destination: [245, 300] });

    tracker.walk(...L_CORNERS);

    expect(tracker.progress.hasArrived).toBe(true);
  });

  test('waits while the route passes the destination before a loop', () => {
    // prettier-ignore
    const tracker = trackCorners([[0, 0], [0, 200], [100, 200], [100, 100], [10, 100]]);

    expect(tracker.walk([0, 0], [0, 200]).some(({ hasArrived }) => hasArrived)).toBe(false);
  });

  test('happens on a fix that jumps to the destination', () => {
    const tracker = trackCorners(L_CORNERS);
    tracker.walk([0, 0], [0, 30]);

    expect(tracker.sendFix([200, 300]).hasArrived).toBe(true);
  });

  test('happens after a shortcut to a destination that is far from the polyline', () => {
    const tracker = trackCorners(L_CORNERS, { destination: [200, 230] });

    tracker.walk([0, 0], [0, 230], [185, 230]);

    expect(tracker.progress.hasArrived).toBe(true);
  });

  test('happens after a 30 m shortcut across a U-shaped route', () => {
    // prettier-ignore
    const tracker = trackCorners([[0, 0], [0, 300], [30, 300], [30, 100]]);

    tracker.walk([0, 0], [0, 100], [30, 100]);

    expect(tracker.progress.hasArrived).toBe(true);
  });

  test('happens when a car passes the destination between two fixes', () => {
    // prettier-ignore
    const tracker = trackCorners([[0, 0], [0, 525]], { speedMps: 25, mode: 'car' });

    for (let northM = 0; northM <= 550; northM += 50) {
      tracker.sendFix([0, northM], { elapsedSec: 2 });
    }

    expect(tracker.progress.hasArrived).toBe(true);
  });

  test('ignores a fix with an accuracy worse than 50 m', () => {
    expect(trackCorners(L_CORNERS).sendFix([200, 300], { accuracyM: 51 }).hasArrived).toBe(false);
  });

  test('happens on the first fix of a route without length', () => {
    // prettier-ignore
    expect(trackCorners([[0, 0], [0, 0]]).sendFix([3, 0]).hasArrived).toBe(true);
  });
});

test('follows a route across the 180th meridian', () => {
  const origin = { lat: -16.8, lon: 179.999 };
  const tracker = createTracker(buildCornerRoute(L_CORNERS, { origin }), origin);

  const history = tracker.walk(...L_CORNERS);

  expect(history.some(({ offRouteFixCount }) => offRouteFixCount > 0)).toBe(false);
  expect([...new Set(history.map(({ stepIndex }) => stepIndex))]).toEqual([0, 1, 2]);
});

const offsetArbitrary = fc.tuple(
  fc.integer({ min: -150, max: 150 }),
  fc.integer({ min: -150, max: 150 }),
);
const cornersArbitrary = fc.array(offsetArbitrary, { minLength: 2, maxLength: 6 });

test('walking any route exactly ends in arrival without an off-route fix', () => {
  fc.assert(
    fc.property(cornersArbitrary, corners => {
      const tracker = trackCorners(corners);

      const history = sampleOffsets(corners).map(offset => tracker.sendFix(offset));

      expect(history.some(({ offRouteFixCount }) => offRouteFixCount > 0)).toBe(false);
      expect(tracker.progress.hasArrived).toBe(true);
    }),
  );
});

test('any fixes keep the offset and the step index within the route', () => {
  const fixArbitrary = fc.record({
    offset: offsetArbitrary,
    accuracyM: fc.integer({ min: 0, max: 60 }),
    elapsedSec: fc.integer({ min: -10, max: 600 }),
  });
  fc.assert(
    fc.property(cornersArbitrary, fc.array(fixArbitrary), (corners, fixes) => {
      const tracker = trackCorners(corners);

      fixes.forEach(({ offset, ...options }) => tracker.sendFix(offset, options));

      const { estimate, stepIndex } = tracker.progress;
      expect(estimate.offsetM).toBeGreaterThanOrEqual(0);
      expect(estimate.offsetM).toBeLessThanOrEqual(tracker.geometry.path.lengthM + 1e-6);
      expect(corners[stepIndex]).toBeDefined();
    }),
  );
});
