import path from 'node:path';
import { computeDistanceM, decodePolyline } from '@northstep/core';
import { createTestDatabase } from '@northstep/dev/testing/createTestDatabase';
import { importExtract } from '../../src/import/importExtract';
import {
  buildNode,
  buildSquareArea,
  buildWay,
  locatePoint,
  writeExtract,
} from '../support/writeExtract';
import { parseOffsets } from './support/buildScene';
import { getInstructions, openPlanner } from './support/openPlanner';

const IMPORT_TIMEOUT_MS = 120_000;

const buildFootway = (line, tags = {}) =>
  buildWay(parseOffsets(line), { highway: 'footway', ...tags });

const FEATURES = [
  buildFootway('0,0 100,0 200,0 300,0 400,0 500,0 500,130 300,130'),
  // An escalator, and a ramp around it.
  buildFootway('0,0 0,-50'),
  buildFootway('0,-50 0,-60', { highway: 'steps', conveying: 'yes' }),
  buildFootway('0,-60 0,-100'),
  buildFootway('0,-50 -150,-50 -150,-60 0,-60'),
  // A ferry.
  buildFootway('200,0 200,-50'),
  buildWay(parseOffsets('200,-50 200,-500'), { route: 'ferry', foot: 'yes' }),
  buildFootway('200,-500 200,-600'),
  // A park whose main entrance is on the north side, with a kiosk near the south side.
  buildSquareArea(300, 10, 110, { leisure: 'park', name: 'Elm Park' }),
  buildNode(350, 120, { entrance: 'main' }),
  // A station on the tracks, and its main entrance.
  buildNode(20, 40, { railway: 'station', name: 'Central' }),
  buildNode(100, 5, { railway: 'subway_entrance', entrance: 'main' }),
  // A station whose entrance is across the footway.
  buildNode(450, 40, { railway: 'station', name: 'East' }),
  buildNode(450, -8, { railway: 'subway_entrance', entrance: 'main' }),
];

let database;
let planner;
beforeAll(async () => {
  database = await createTestDatabase();
  const extractPath = path.join(database.dataDirectory, 'tags.osm');
  await writeExtract(extractPath, FEATURES);
  await importExtract({ ...database, extractPath, reportProgress: () => {} });
  planner = await openPlanner(database);
}, IMPORT_TIMEOUT_MS);
afterAll(async () => {
  await planner.close();
  await database.drop();
}, IMPORT_TIMEOUT_MS);

const planRouteTo = (offset, options = {}) =>
  planner.planRoute({ from: locatePoint(0, 0), to: locatePoint(...offset), ...options });

test('an escalator is announced', async () => {
  expect(getInstructions(await planRouteTo([0, -100]))[1]).toBe('Take the escalator');
});

test('an escalator counts as stairs', async () => {
  expect((await planRouteTo([0, -100])).hasStairs).toBe(true);
});

test('avoidStairs avoids an escalator', async () => {
  expect((await planRouteTo([0, -100], { avoidStairs: true })).hasStairs).toBe(false);
});

test('a ferry is announced', async () => {
  expect(getInstructions(await planRouteTo([200, -600]))).toContain('Take the ferry');
});

test.each([
  ['the centre of a park', [355, 65], [350, 120]],
  ['another point in the park', [330, 25], [330, 0]],
  ['a station node', [20, 40], [100, 5]],
])('a route to %s at %j ends at %j', async (_description, offset, expectedOffset) => {
  const end = decodePolyline((await planRouteTo(offset)).polyline).at(-1);

  expect(computeDistanceM(end, locatePoint(...expectedOffset))).toBeLessThan(1);
});

test('the arrival gives the side of the entrance, not of the station node', async () => {
  const route = await planRouteTo([450, 40]);

  expect(route.steps.at(-1).maneuver).toBe('arrive_right');
});

test('a walker who stands at the entrance has arrived', async () => {
  const route = await planRouteTo([20, 40], { from: locatePoint(100, 3) });

  expect(getInstructions(route)).toEqual(['You are at your destination']);
});
