import {
  applyPreferences,
  findViaStreet,
  selectDistinctRoutes,
} from '../../src/routing/selectAlternatives';
import { buildEngineRoute } from './support/buildScene';

describe('selectDistinctRoutes', () => {
  const straight = buildEngineRoute('0,0 1000,0');

  test.each([
    ['on the other sidewalk', '0,0 0,20 1000,20 1000,0', 1],
    ['that differs for one block', '0,0 400,0 400,60 500,60 500,0 1000,0', 1],
    ['along a parallel street', '0,0 0,100 1000,100 1000,0', 2],
  ])('with an alternative %s (%s), keeps %d', (_description, line, expectedCount) => {
    expect(selectDistinctRoutes([straight, buildEngineRoute(line)])).toHaveLength(expectedCount);
  });
});

describe('applyPreferences', () => {
  const request = { mode: 'walk', avoidStairs: false, preferLit: false };
  const stepFree = { durationSec: 300, hasStairs: false };
  const withStairs = { durationSec: 200, hasStairs: true };

  test('avoidStairs drops an alternative with stairs', () => {
    const options = applyPreferences([stepFree, withStairs], { ...request, avoidStairs: true });

    expect(options).toEqual([stepFree]);
  });

  test('avoidStairs keeps the routes when all have stairs', () => {
    expect(applyPreferences([withStairs], { ...request, avoidStairs: true })).toHaveLength(1);
  });

  test('preferLit drops an alternative that would be listed before the lit route', () => {
    const options = applyPreferences([stepFree, withStairs], { ...request, preferLit: true });

    expect(options).toEqual([stepFree]);
  });

  test('walking preferences do not apply to cycling', () => {
    const bikeRequest = { mode: 'bike', avoidStairs: true, preferLit: true };

    expect(applyPreferences([stepFree, withStairs], bikeRequest)).toHaveLength(2);
  });
});

describe('findViaStreet', () => {
  const buildSteps = distancesM =>
    Object.entries(distancesM).map(([streetName, distanceM]) => ({ streetName, distanceM }));

  test('a single route goes via its longest street', () => {
    expect(findViaStreet(buildSteps({ Short: 100, Long: 500 }), [])).toBe('Long');
  });

  test('a street that an alternative shares does not tell the routes apart', () => {
    const otherSteps = buildSteps({ Shared: 500, Other: 200 });

    expect(findViaStreet(buildSteps({ Shared: 500, Own: 200 }), [otherSteps])).toBe('Own');
  });

  test('a route without named streets has none', () => {
    expect(findViaStreet([{ streetName: null, distanceM: 100 }], [])).toBeNull();
  });
});
