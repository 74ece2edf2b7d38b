import {
  buildPath,
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  computeTurnAngleDeg,
  decodePolyline,
  projectOntoPath,
  routeOptionSchema,
  TRAVEL_MODES,
} from '@northstep/core';
import * as town from '@northstep/dev/town/landmarks';
import { sampleTown } from '../support/sampleTown';
import { getInstructions, openPlanner } from './support/openPlanner';

const CAFE_TRIP = { from: town.SAMPLE_TOWN_START, to: town.DESTINATION_CAFE };

let planner;
beforeAll(async () => {
  planner = await openPlanner(sampleTown);
});
afterAll(() => planner.close());

const getPoints = route => decodePolyline(route.polyline);
const sumField = (steps, field) => steps.reduce((sum, step) => sum + step[field], 0);

describe.each(TRAVEL_MODES)('%s routes', mode => {
  let routes;
  beforeAll(async () => {
    routes = await planner.planRoutes({ mode, from: town.OFF_PATH_POINT, to: CAFE_TRIP.from });
  });

  test('match the schema', () => {
    expect(routeOptionSchema.array().min(2).max(3).parse(routes)).toEqual(routes);
  });

  test('are ordered fastest first', () => {
    const durationsSec = routes.map(route => route.durationSec);

    expect(durationsSec).toEqual(durationsSec.toSorted((left, right) => left - right));
  });

  test.each(['id', 'viaStreet'])('differ in %s', field => {
    expect(new Set(routes.map(route => route[field])).size).toBe(routes.length);
  });

  test.each(['distanceM', 'durationSec'])('have steps whose %s adds up to the route', field => {
    for (const route of routes) {
      expect(sumField(route.steps, field)).toBe(route[field]);
    }
  });

  test('are as long as their polylines', () => {
    for (const route of routes) {
      expect(route.distanceM).toBe(Math.round(buildPath(getPoints(route)).lengthM));
    }
  });

  test('have steps that start on polyline vertices', () => {
    for (const route of routes) {
      const starts = route.steps.map(step => ({ lat: step.startLat, lon: step.startLon }));

      expect(getPoints(route)).toEqual(expect.arrayContaining(starts));
    }
  });

  test('do not exist from a point outside the data', async () => {
    const request = { mode, from: town.OUTSIDE_TOWN_POINT, to: CAFE_TRIP.to };

    expect(await planner.planRoutes(request)).toEqual([]);
  });

  test('consist of the arrival when origin and destination coincide', async () => {
    const route = await planner.planRoute({ mode, from: CAFE_TRIP.from, to: CAFE_TRIP.from });

    expect(route).toMatchObject({ distanceM: 0, durationSec: 0, steps: [{ maneuver: 'arrive' }] });
    expect(getPoints(route)).toHaveLength(2);
  });
});

describe('steps', () => {
  test('a straight 600 m with three 4 m jogs at crossings has no turn', async () => {
    const route = await planner.planRoute(town.STRAIGHT_WITH_JOGS_TRIP);

    expect(getInstructions(route).slice(0, -1)).toEqual(['Walk east along Long Row']);
  });

  test('a change to the opposite sidewalk is a "Cross" step', async () => {
    const route = await planner.planRoute(town.OPPOSITE_SIDEWALK_TRIP);

    expect(getInstructions(route).slice(0, -1)).toEqual([
      'Walk east along Station Road',
      'Cross Station Road and continue',
    ]);
  });

  test.each([
    ['over the bridge', town.FOOTBRIDGE_TRIP],
    ['through the underpass', town.UNDERPASS_TRIP],
    ['Take the stairs up', town.AVOIDABLE_STAIRS_TRIP],
  ])('a walk says "%s"', async (phrase, trip) => {
    expect(getInstructions(await planner.planRoute(trip)).join('\n')).toContain(phrase);
  });

  test("a car route keeps the engine's roundabout exit", async () => {
    const route = await planner.planRoute({ ...town.ROUNDABOUT_TRIP, mode: 'car' });

    expect(route.steps[1]).toMatchObject({
      maneuver: 'roundabout',
      instruction: 'Enter Castle Circus and take the 3rd exit onto Castle Road',
    });
  });
});

describe('snapping', () => {
  test('an origin 60 m from the nearest path starts with a step that leads to it', async () => {
    const route = await planner.planRoute({ from: town.OFF_PATH_POINT, to: CAFE_TRIP.to });

    expect(computeDistanceM(getPoints(route)[0], town.OFF_PATH_POINT)).toBeLessThan(0.2);
    expect(route.steps[0]).toMatchObject({
      instruction: 'Walk south to Station Road',
      distanceM: 60,
    });
  });

  test.each([
    ['a tunnel', town.ABOVE_TUNNEL_POINT],
    ['an indoor corridor', town.ABOVE_CORRIDOR_POINT],
  ])('an origin above %s starts at street level', async (_description, from) => {
    const route = await planner.planRoute({ from, to: CAFE_TRIP.to });

    expect(route.steps[0].streetName).toBe('Station Road');
    expect(route.hasStairs).toBe(false);
  });

  test('a destination on a disconnected island is approached on the connected network', async () => {
    const route = await planner.planRoute({ ...CAFE_TRIP, to: town.DISCONNECTED_ISLAND_POINT });

    const remainingM = computeDistanceM(getPoints(route).at(-1), town.DISCONNECTED_ISLAND_POINT);
    expect(remainingM).toBeGreaterThan(30);
    expect(remainingM).toBeLessThan(100);
  });

  test('a point 300 m beyond the edge of the data has no route', async () => {
    const edge = { lat: CAFE_TRIP.from.lat, lon: town.SAMPLE_TOWN_BOUNDS.west };

    const request = { ...CAFE_TRIP, from: computeDestination(edge, 270, 300) };

    expect(await planner.planRoutes(request)).toEqual([]);
  });

  test('a large building is reached at its main entrance', async () => {
    const route = await planner.planRoute({ ...CAFE_TRIP, to: town.MUSEUM });

    expect(computeDistanceM(getPoints(route).at(-1), town.MUSEUM.entrance)).toBeLessThan(2);
  });
});

describe('options', () => {
  test('avoidStairs takes a longer route without stairs', async () => {
    const direct = await planner.planRoute(town.AVOIDABLE_STAIRS_TRIP);

    const detour = await planner.planRoute({ ...town.AVOIDABLE_STAIRS_TRIP, avoidStairs: true });

    expect([direct.hasStairs, detour.hasStairs]).toEqual([true, false]);
  });

  test('a route that cannot avoid stairs reports them', async () => {
    const route = await planner.planRoute({ ...town.UNAVOIDABLE_STAIRS_TRIP, avoidStairs: true });

    expect(route.hasStairs).toBe(true);
  });

  test('preferLit goes around an unlit park', async () => {
    const measureDistanceToParkM = async preferLit => {
      const route = await planner.planRoute({ ...town.UNLIT_PARK_TRIP, preferLit });
      return projectOntoPath(buildPath(getPoints(route)), town.PARK).distanceM;
    };

    expect(await measureDistanceToParkM(true)).toBeGreaterThan(await measureDistanceToParkM(false));
  });

  test.each([0, 180])('a car sets off in headingDeg %d', async headingDeg => {
    const route = await planner.planRoute({ ...CAFE_TRIP, mode: 'car', headingDeg });

    const [first, second] = getPoints(route);
    const deviationDeg = computeTurnAngleDeg(headingDeg, computeBearingDeg(first, second));
    expect(Math.abs(deviationDeg)).toBeLessThan(60);
  });
});

test('concurrent requests get the same routes as sequential ones', async () => {
  const requests = TRAVEL_MODES.flatMap(mode =>
    [CAFE_TRIP, town.CYCLE_PATH_TRIP, town.UNLIT_PARK_TRIP].map(trip => ({ ...trip, mode })),
  );
  const expected = [];
  for (const request of requests) {
    expected.push(await planner.planRoutes(request));
  }

  expect(await Promise.all(requests.map(planner.planRoutes))).toEqual(expected);
});
