import { computeRemaining, getInstruction } from '../../src/guidance/instruction';
import { buildCornerRoute, createTracker, L_CORNERS } from './support';

function walkRoute(route, ...corners) {
  const tracker = createTracker(route);
  tracker.walk(...corners);
  return {
    instruction: getInstruction(route, tracker.geometry, tracker.progress),
    remaining: computeRemaining(tracker.geometry, tracker.progress),
  };
}

const route = buildCornerRoute(L_CORNERS);

describe('getInstruction', () => {
  test('opens with the first step until the user has set off', () => {
    const { instruction } = walkRoute(route, [0, 0], [0, 6]);

    expect(instruction).toMatchObject({ phase: 'opening', step: { index: 0 } });
  });

  test('opens with the first step although the second starts within the step radius', () => {
    // prettier-ignore
    const { instruction } = walkRoute(buildCornerRoute([[0, 0], [0, 8], [99, 8]]), [0, 0]);

    expect(instruction).toMatchObject({ step: { index: 0 }, thenStep: { index: 1 } });
  });

  test('gives the next turn and the distance to it after setting off', () => {
    const { instruction } = walkRoute(route, [0, 0], [0, 60]);

    expect(instruction).toMatchObject({ phase: 'ahead', step: { index: 1 }, thenStep: null });
    expect(instruction.distanceM).toBeCloseTo(240, -0.5);
  });

  test.each([
    ['14 m before', [0, 286]],
    ['3 m after', [3, 300]],
  ])('keeps the turn with phase "now" %s the corner', (_position, offset) => {
    const { instruction } = walkRoute(route, [0, 0], [0, offset[1]], offset);

    expect(instruction).toMatchObject({ phase: 'now', step: { index: 1 } });
  });

  test('moves on once the corner is passed', () => {
    const { instruction } = walkRoute(route, [0, 0], [0, 300], [12, 300]);

    expect(instruction).toMatchObject({ phase: 'ahead', step: { index: 2 } });
  });

  test('gives the first of two turns that are both within the step radius', () => {
    // prettier-ignore
    const closeTurns = buildCornerRoute([[0, 0], [0, 100], [8, 100], [8, 200]]);

    expect(walkRoute(closeTurns, [0, 0], [0, 96]).instruction.step.index).toBe(1);
  });

  test.each([
    ['walk', 50, 2],
    ['walk', 51, undefined],
    ['bike', 100, 2],
    ['car', 200, 2],
  ])('by %s, a turn %i m after the next has thenStep index %s', (mode, gapM, expectedIndex) => {
    // prettier-ignore
    const twoTurns = buildCornerRoute([[0, 0], [0, 100], [gapM, 100], [gapM, 400]], { mode });

    expect(walkRoute(twoTurns, [0, 0], [0, 50]).instruction.thenStep?.index).toBe(expectedIndex);
  });
});

describe('computeRemaining', () => {
  test('measures the distance along the route', () => {
    expect(walkRoute(route, [0, 0], [0, 150]).remaining.distanceM).toBeCloseTo(350, -0.5);
  });

  test("uses each step's own duration", () => {
    const durationsSec = [200, 1000, 0];
    const steps = route.steps.map(step => ({ ...step, durationSec: durationsSec[step.index] }));

    const { remaining } = walkRoute({ ...route, steps }, [0, 0], [0, 150]);

    expect(remaining.durationSec).toBeCloseTo(1100, -0.5);
  });

  test('is zero after arrival', () => {
    expect(walkRoute(route, ...L_CORNERS).remaining).toEqual({ distanceM: 0, durationSec: 0 });
  });
});
