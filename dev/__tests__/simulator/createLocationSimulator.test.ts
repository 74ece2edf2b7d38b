import { buildPath, computeDestination, computeDistanceM, projectOntoPath } from '@northstep/core';
import { createLocationSimulator } from '../../simulator/createLocationSimulator';

const START = { lat: 53.1, lon: 10.1 };
const END = computeDestination(START, 90, 100);
const PROFILE = { accuracy: 'high', distanceFilterM: 5, minIntervalMs: 2000 };

/** Returns a simulator whose watches have already reported their initial values. */
async function createWatchedSimulator() {
  const simulator = createLocationSimulator(START);
  const fixes = [];
  const errors = [];
  const headingsDeg = [];
  const stopWatch = simulator.location.watchPosition(
    PROFILE,
    fix => fixes.push(fix),
    error => errors.push(error),
  );
  simulator.compass.watchHeading(headingDeg => headingsDeg.push(headingDeg));
  await jest.advanceTimersByTimeAsync(0);
  return { simulator, fixes, errors, headingsDeg, stopWatch };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends one initial fix and no more while stationary', async () => {
  const { fixes } = await createWatchedSimulator();

  jest.advanceTimersByTime(60_000);

  expect(fixes).toMatchObject([{ ...START, accuracyM: 5, headingDeg: null }]);
});

test('sends a set position with its accuracy', async () => {
  const { simulator, fixes } = await createWatchedSimulator();

  simulator.setPosition(END, 80);

  expect(fixes.at(-1)).toMatchObject({ ...END, accuracyM: 80 });
});

test('sends no fix to a stopped watch', async () => {
  const { simulator, fixes, stopWatch } = await createWatchedSimulator();

  stopWatch();
  simulator.setPosition(END);

  expect(fixes).toHaveLength(1);
});

test('follows a path at the given speed', async () => {
  const { simulator, fixes } = await createWatchedSimulator();

  simulator.followPath([START, END], 3);
  jest.advanceTimersByTime(10_000);

  expect(computeDistanceM(START, fixes.at(-1))).toBeCloseTo(30, 1);
});

test('stops at the end of a path', async () => {
  const { simulator, fixes } = await createWatchedSimulator();

  simulator.followPath([START, END], 30);
  jest.advanceTimersByTime(10_000);

  expect(computeDistanceM(END, fixes.at(-1))).toBeCloseTo(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('resumes where it paused', async () => {
  const { simulator, fixes } = await createWatchedSimulator();
  simulator.followPath([START, END], 2);
  jest.advanceTimersByTime(5000);

  simulator.pause();
  jest.advanceTimersByTime(60_000);
  simulator.resume();
  jest.advanceTimersByTime(5000);

  expect(computeDistanceM(START, fixes.at(-1))).toBeCloseTo(20, 1);
});

test('leaves the route by more than 50 m for at least 10 fixes', async () => {
  const { simulator, fixes } = await createWatchedSimulator();
  simulator.followPath([START, END]);
  jest.advanceTimersByTime(5000);
  fixes.length = 0;

  simulator.leaveRoute();
  jest.advanceTimersByTime(60_000);

  const distancesM = fixes.map(fix => projectOntoPath(buildPath([START, END]), fix).distanceM);
  expect(distancesM.length).toBeGreaterThanOrEqual(10);
  expect(Math.min(...distancesM)).toBeGreaterThan(50);
});

test('turns the compass to the course while moving', async () => {
  const { simulator, headingsDeg } = await createWatchedSimulator();

  simulator.followPath([START, END]);
  jest.advanceTimersByTime(1000);

  expect(headingsDeg.at(-1)).toBeCloseTo(90, 1);
});

test('reports no heading while moving without a compass', async () => {
  const { simulator, headingsDeg } = await createWatchedSimulator();
  headingsDeg.length = 0;

  simulator.setCompassHeading(null);
  simulator.followPath([START, END]);
  jest.advanceTimersByTime(5000);

  expect(headingsDeg).toEqual([]);
});

test.each(['denied', 'blocked'])(
  'rejects a precise fix when permission is %s',
  async permission => {
    const simulator = createLocationSimulator(START);

    simulator.setPermission(permission);

    await expect(simulator.location.getPreciseFix()).rejects.toMatchObject({
      reason: 'permission',
    });
  },
);

test('fails a watch when location is switched off', async () => {
  const { simulator, errors } = await createWatchedSimulator();

  simulator.setLocationEnabled(false);

  expect(errors.map(error => error.reason)).toEqual(['disabled']);
});
