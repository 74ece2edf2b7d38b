import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildPath, CATEGORIES, computeDistanceM, projectOntoPath } from '@northstep/core';
import { buildSampleTown } from '../../town/buildSampleTown';
import { isHighway } from '../../town/features';
import { containsPoint } from '../../town/geometry';
import * as landmarks from '../../town/landmarks';
import { convertToLatLon } from '../../town/layout';
import { serializeOsm } from '../../town/serializeOsm';
import { writeSampleTown } from '../../town/writeSampleTown';

const features = buildSampleTown();
const walkableWays = features
  .filter(isHighway)
  .filter(({ tags }) => tags.foot !== 'no' && tags.area !== 'yes')
  .map(({ points, tags }) => ({ tags, path: buildPath(points.map(convertToLatLon)) }));

function findNearestWay(point) {
  return walkableWays
    .map(way => ({ ...way, distanceM: projectOntoPath(way.path, point).distanceM }))
    .reduce((nearest, way) => (way.distanceM < nearest.distanceM ? way : nearest));
}

/** Returns the ways that share nodes, directly or through others, with the way nearest to `point`. */
function listConnectedWays(ways, point) {
  const listNodeKeys = way => way.path.points.map(({ lat, lon }) => `${lat},${lon}`);
  const waysByNodeKey = new Map();
  for (const way of ways) {
    listNodeKeys(way).forEach(key =>
      waysByNodeKey.set(key, [way, ...(waysByNodeKey.get(key) ?? [])]),
    );
  }
  const startPath = findNearestWay(point).path;
  const connectedWays = new Set(ways.filter(way => way.path === startPath));
  for (const way of connectedWays) {
    listNodeKeys(way)
      .flatMap(key => waysByNodeKey.get(key))
      .forEach(neighbor => connectedWays.add(neighbor));
  }
  return [...connectedWays];
}

function isReachableWithoutStairs({ from, to }) {
  const stairFreeWays = walkableWays.filter(({ tags }) => tags.highway !== 'steps');
  const endPath = findNearestWay(to).path;
  return listConnectedWays(stairFreeWays, from).some(way => way.path === endPath);
}

describe('extract', () => {
  let outputDirectory;
  let extractPath;

  beforeAll(async () => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'northstep-town-'));
    extractPath = await writeSampleTown(outputDirectory);
  }, 60_000);
  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  test('is the same on every run', () => {
    const xml = readFileSync(path.join(outputDirectory, 'sample-town.osm'), 'utf8');

    expect(xml === serializeOsm(features, landmarks.SAMPLE_TOWN_BOUNDS)).toBe(true);
  });

  test('is sorted and has valid references and areas', () => {
    const runOsmium = (...args) =>
      execFileSync('osmium', [...args, extractPath], { stdio: 'pipe', maxBuffer: 2 ** 26 });

    expect(() => runOsmium('check-refs', '--check-relations')).not.toThrow();
    expect(() => runOsmium('export', '--stop-on-error', '--output-format=text')).not.toThrow();
  });
});

describe('places', () => {
  test.each(CATEGORIES)('has at least three places of category %s', category => {
    const places = features.filter(({ tags }) => (tags.amenity ?? tags.shop) === category);

    expect(places.length).toBeGreaterThanOrEqual(3);
  });

  test('gives each house its own address', () => {
    const addresses = features
      .filter(({ tags }) => tags.building && tags['addr:street'])
      .map(({ tags }) => `${tags['addr:street']} ${tags['addr:housenumber']}`);

    expect(new Set(addresses).size).toBe(addresses.length);
  });

  test('lists the chain branches nearest first', () => {
    const distancesM = landmarks.CHAIN_BRANCHES.map(branch =>
      computeDistanceM(landmarks.SAMPLE_TOWN_START, branch),
    );

    expect(distancesM).toEqual([...distancesM].sort((first, second) => first - second));
  });

  test('gives one name to three street segments and a bus stop', () => {
    const namesakes = features.filter(
      ({ tags }) => tags.name === landmarks.SHARED_NAME_BUS_STOP.name,
    );

    expect(namesakes.map(({ type }) => type)).toEqual(['way', 'way', 'way', 'node']);
  });
});

describe('ways', () => {
  test('connects every walkable way but the island loop', () => {
    const connectedWays = new Set(listConnectedWays(walkableWays, landmarks.SAMPLE_TOWN_START));

    const disconnectedWays = walkableWays.filter(way => !connectedWays.has(way));

    expect(disconnectedWays.map(way => way.path)).toEqual([
      findNearestWay(landmarks.DISCONNECTED_ISLAND_POINT).path,
    ]);
  });

  test('builds no house on a way', () => {
    const vertices = features.filter(isHighway).flatMap(way => way.points);
    const houses = features.filter(({ tags }) => tags.building && tags['addr:street']);

    const obstructingHouses = houses.filter(({ points }) =>
      vertices.some(
        vertex =>
          (vertex.x - points[0].x) ** 2 < 3600 &&
          (vertex.y - points[0].y) ** 2 < 3600 &&
          containsPoint(points, vertex),
      ),
    );

    expect(obstructingHouses.map(house => house.tags)).toEqual([]);
  });

  test('has no path within 60 m of OFF_PATH_POINT', () => {
    expect(findNearestWay(landmarks.OFF_PATH_POINT).distanceM).toBeCloseTo(60, 0);
  });

  test('has a stair-free detour for AVOIDABLE_STAIRS_TRIP', () => {
    expect(isReachableWithoutStairs(landmarks.AVOIDABLE_STAIRS_TRIP)).toBe(true);
  });

  test('has no stair-free detour for UNAVOIDABLE_STAIRS_TRIP', () => {
    expect(isReachableWithoutStairs(landmarks.UNAVOIDABLE_STAIRS_TRIP)).toBe(false);
  });

  test.each(['ABOVE_TUNNEL_POINT', 'ABOVE_CORRIDOR_POINT'])(
    'has an underground way nearest to %s',
    name => {
      expect(findNearestWay(landmarks[name]).tags.level).toBe('-1');
    },
  );

  test('has the sidewalk behind the museum nearest to its centre', () => {
    expect(findNearestWay(landmarks.MUSEUM).tags.footway).toBe('sidewalk');
  });
});
