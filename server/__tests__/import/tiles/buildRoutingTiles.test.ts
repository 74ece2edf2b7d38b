import { mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Actor } from '@valhallajs/valhallajs';
import { buildRoutingTiles } from '../../../src/import/tiles/buildRoutingTiles';
import { createValhallaClient } from '../../../src/routing/valhalla/createValhallaClient';
import { getGraphDirectory, readTileManifest } from '../../../src/routing/valhalla/tileManifest';

jest.setTimeout(120_000);

const UTRECHT = { lat: 52.09, lon: 5.12 };
const BERLIN = { lat: 52.52, lon: 13.4 };
const LONDON = { lat: 51.5, lon: -0.12 };
const NICOSIA = { lat: 35.14, lon: 33.36 };
const WAY_LENGTH_DEG = 0.003;

let directory;
beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'northstep-tiles-'));
});
afterEach(() => rm(directory, { recursive: true }));

/** Builds tiles from one way that runs north from `from`. `extraLines` are OPL objects by type. */
async function buildOneWay(from, highway, { extraLines = {}, signal } = {}) {
  const to = { lat: from.lat + WAY_LENGTH_DEG, lon: from.lon };
  const extractPath = path.join(directory, 'extract.opl');
  const lines = [
    `n1 x${from.lon} y${from.lat}`,
    `n2 x${to.lon} y${to.lat}`,
    ...(extraLines.nodes ?? []),
    `w1 Thighway=${highway} Nn1,n2`,
    ...(extraLines.waysAndRelations ?? []),
  ];
  await writeFile(extractPath, lines.join('\n'));
  const outputDirectory = path.join(directory, 'tiles');
  const coverage = { south: from.lat, west: from.lon, north: to.lat, east: to.lon };
  await buildRoutingTiles({ extractPath, outputDirectory, coverage, signal });
  return { outputDirectory, trip: { from, to } };
}

async function countWalkingRoutes({ outputDirectory, trip }) {
  const client = await createValhallaClient(outputDirectory);
  return (await client.findRoutes({ ...trip, mode: 'walk' })).length;
}

// Referenced until the process ends, for the reason given at createPermanentActor.
const actors = [];
setInterval(() => actors, 2 ** 31 - 1).unref();

async function readDrivingSide({ outputDirectory, trip }) {
  actors.push(new Actor((await readTileManifest(outputDirectory)).valhallaConfig));
  const query = { locations: [trip.from, trip.to], costing: 'auto', format: 'osrm' };
  return (await actors.at(-1).route(query)).routes[0].legs[0].steps[0].driving_side;
}

test.each([
  ['the Netherlands', 1, UTRECHT],
  ['Germany', 0, BERLIN],
])('a cycleway in %s gives %d walking routes', async (_country, expectedCount, point) => {
  expect(await countWalkingRoutes(await buildOneWay(point, 'cycleway'))).toBe(expectedCount);
});

test.each([
  ['Berlin', 'right', BERLIN],
  ['London', 'left', LONDON],
  ['Nicosia', 'left', NICOSIA],
])('traffic in %s keeps %s', async (_city, expectedSide, point) => {
  expect(await readDrivingSide(await buildOneWay(point, 'residential'))).toBe(expectedSide);
});

test("the extract's own country boundary takes precedence", async () => {
  const extraLines = {
    nodes: ['n3 x13 y52', 'n4 x14 y52', 'n5 x14 y53', 'n6 x13 y53'],
    waysAndRelations: [
      'w2 Tboundary=administrative Nn3,n4,n5,n6,n3',
      'r1 Ttype=boundary,boundary=administrative,admin_level=2,name=Japan,ISO3166-1=JP Mw2@outer',
    ],
  };

  const tiles = await buildOneWay(BERLIN, 'residential', { extraLines });

  expect(await readDrivingSide(tiles)).toBe('left');
});

test.each([
  [0, 1],
  [3, 0],
])('a footway with level=%d gives %d routes that start on it', async (level, expectedCount) => {
  expect(await countWalkingRoutes(await buildOneWay(BERLIN, `footway,level=${level}`))).toBe(
    expectedCount,
  );
});

test('tiles work after their directory has moved', async () => {
  const { outputDirectory, trip } = await buildOneWay(BERLIN, 'footway');
  const movedDirectory = path.join(directory, 'moved');

  await rename(outputDirectory, movedDirectory);

  expect(await countWalkingRoutes({ outputDirectory: movedDirectory, trip })).toBe(1);
});

test('the health check fails once the tiles are deleted', async () => {
  const { outputDirectory } = await buildOneWay(BERLIN, 'footway');
  const client = await createValhallaClient(outputDirectory);
  await client.checkHealth();

  await rm(getGraphDirectory(outputDirectory), { recursive: true });

  await expect(client.checkHealth()).rejects.toThrow('No routing tiles');
});

test('an aborted build leaves no files', async () => {
  const build = buildOneWay(BERLIN, 'footway', { signal: AbortSignal.abort() });

  await expect(build).rejects.toThrow('aborted');
  expect(await readdir(path.join(directory, 'tiles'))).toEqual([]);
});
