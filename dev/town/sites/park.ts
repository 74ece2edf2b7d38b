import { createNode, createWay } from '../features';
import {
  createCurve,
  createEllipse,
  createPoint,
  interpolateSegment,
  translatePoint,
} from '../geometry';
import type { Point } from '../geometry';
import { locateRoadside, traceBlock } from '../streetGraph';
import type { Site } from './Site';

export const PARK_NAME = 'Rosendal Park';
export const PARK_CENTER = createPoint(365, 140);
export const ISLAND_CENTER = translatePoint(PARK_CENTER, -35, 0);
export const VIEWPOINT = translatePoint(PARK_CENTER, 62, 0);

const LOOP_PATH = createEllipse(PARK_CENTER, 120, 75);
const PATH_TAGS = { highway: 'footway', surface: 'gravel', lit: 'no' };

/** Each gate is on a sidewalk and has a path to one vertex of LOOP_PATH. */
const GATES = [
  { edgeId: 'K4 K5', ratio: 0.1, loopIndex: 0 },
  { edgeId: 'K3 K4', ratio: 0, loopIndex: 4 },
  { edgeId: 'I3 J3', ratio: 0.2, loopIndex: 9 },
  { edgeId: 'H3 I3', ratio: 0, loopIndex: 12 },
  { edgeId: 'H4 H3', ratio: 0.1, loopIndex: 16 },
  { edgeId: 'H5 H4', ratio: 0, loopIndex: 20 },
  { edgeId: 'J5 I5', ratio: 0.2, loopIndex: 25 },
  { edgeId: 'K5 J5', ratio: 0, loopIndex: 28 },
];

function buildGatePath(gate: Point, loopPoint: Point) {
  const bend = translatePoint(interpolateSegment(gate, loopPoint, 0.5), 0, -4);
  return createWay(createCurve([gate, bend, loopPoint]), PATH_TAGS);
}

export function buildPark(): Site {
  const outline = traceBlock('H3 I3', 2);
  const stairsBottom = translatePoint(LOOP_PATH[0]!, -10, 0);
  const stairsTop = translatePoint(LOOP_PATH[0]!, -34, 0);
  return {
    reservedAreas: [outline],
    features: [
      createWay(outline, { leisure: 'park', name: PARK_NAME, alt_name: 'The Rose Garden' }),
      createWay(LOOP_PATH, PATH_TAGS),
      ...GATES.map(({ edgeId, ratio, loopIndex }) =>
        buildGatePath(locateRoadside(edgeId, ratio), LOOP_PATH[loopIndex]!),
      ),
      {
        type: 'multipolygon',
        outerRing: createEllipse(ISLAND_CENTER, 62, 42),
        innerRing: createEllipse(ISLAND_CENTER, 20, 14),
        tags: { natural: 'water', water: 'pond', name: 'Swan Pond' },
      },
      createWay(createEllipse(ISLAND_CENTER, 11, 7), PATH_TAGS),
      createWay([LOOP_PATH[0]!, stairsBottom], PATH_TAGS),
      createWay([stairsBottom, stairsTop], { highway: 'steps', incline: 'up', lit: 'no' }),
      createWay([stairsTop, VIEWPOINT], PATH_TAGS),
      createNode(VIEWPOINT, { tourism: 'viewpoint', name: 'Belvédère' }),
      createNode(translatePoint(LOOP_PATH[20]!, 6, 6), {
        historic: 'memorial',
        name: 'Poets Stone',
      }),
    ],
  };
}
