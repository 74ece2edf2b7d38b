import { createNode, createWay } from '../features';
import {
  createPoint,
  createRectangle,
  findNearestPoint,
  translatePoint,
  type Point,
} from '../geometry';
import { STATION_ROAD_Y, TOWN_HALF_WIDTH_M } from '../layout';
import { findHalfEdge, locateRoadside, traceBlock, traceRoadside } from '../streetGraph';
import { HALF_WIDTH_M } from '../streets';
import { buildCrossing } from '../streetWays';
import type { Site } from './Site';

export const NORTH_SIDEWALK_Y = STATION_ROAD_Y + HALF_WIDTH_M.secondary;
export const SOUTH_SIDEWALK_Y = STATION_ROAD_Y - HALF_WIDTH_M.secondary;
const CORRIDOR_Y = STATION_ROAD_Y + 5;
const RAILWAY_Y = -530;
const PATH_TAGS = { highway: 'footway', lit: 'yes' };

export const MUSEUM_NAME = 'Museum of Navigation';
export const MUSEUM_DEPTH_M = 40;
export const MUSEUM_ENTRANCE = locateRoadside('E9 D9', 0.5, MUSEUM_DEPTH_M + 3);

export const STATION_NAME = 'Eldermark Central';
export const STATION_ENTRANCE = createPoint(-70, SOUTH_SIDEWALK_Y - 12);
export const TUNNEL_POINT = createPoint(-100, CORRIDOR_Y);
export const CORRIDOR_POINT = createPoint(-50, CORRIDOR_Y);

export const UNDERPASS_NORTH_END = createPoint(240, SOUTH_SIDEWALK_Y);
export const UNDERPASS_SOUTH_END = createPoint(240, -585);
export const MID_BLOCK_CROSSING = createPoint(600, STATION_ROAD_Y);

/** The back wall is 3 m from Station Road's sidewalk. The entrance faces a garden to the north. */
export function buildMuseum(): Site {
  const outline = traceBlock('E9 D9', 2);
  const forecourt = translatePoint(MUSEUM_ENTRANCE, 0, 10);
  const locateGate = (edgeId: string) =>
    findNearestPoint(traceRoadside(findHalfEdge(edgeId)), forecourt);
  return {
    reservedAreas: [outline],
    features: [
      createWay(outline, { leisure: 'garden' }),
      createWay(createRectangle(MUSEUM_ENTRANCE, 72, MUSEUM_DEPTH_M), {
        building: 'museum',
        tourism: 'museum',
        name: MUSEUM_NAME,
        alt_name: 'Compass House',
      }),
      createNode(MUSEUM_ENTRANCE, { entrance: 'main' }),
      createWay([locateGate('D9 D8'), forecourt, locateGate('E8 E9')], PATH_TAGS),
    ],
  };
}

/** A tunnel and then an indoor corridor run under Station Road, with stairs at both ends. */
export function buildStation(): Site {
  const building = createRectangle(STATION_ENTRANCE, 130, 34);
  const tunnelStart = createPoint(-127, CORRIDOR_Y);
  const corridorStart = createPoint(-75, CORRIDOR_Y);
  const corridorEnd = createPoint(-25, SOUTH_SIDEWALK_Y + 5);
  const undergroundTags = { layer: '-1', level: '-1', lit: 'yes' };
  const stairsTags = { highway: 'steps', level: '-1;0' };
  const traceTrack = (y: number) => [
    createPoint(-TOWN_HALF_WIDTH_M, y),
    createPoint(TOWN_HALF_WIDTH_M, y),
  ];
  return {
    reservedAreas: [createRectangle(createPoint(STATION_ENTRANCE.x, STATION_ROAD_Y), 170, 60)],
    features: [
      createWay(traceTrack(RAILWAY_Y + 3), { railway: 'rail' }),
      createWay(traceTrack(RAILWAY_Y - 3), { railway: 'rail' }),
      createWay(building, { building: 'train_station', railway: 'station', name: STATION_NAME }),
      createNode(STATION_ENTRANCE, { entrance: 'main' }),
      createWay([createPoint(STATION_ENTRANCE.x, SOUTH_SIDEWALK_Y), STATION_ENTRANCE], PATH_TAGS),
      createWay([createPoint(-135, NORTH_SIDEWALK_Y), tunnelStart], stairsTags),
      createWay([tunnelStart, corridorStart], {
        highway: 'footway',
        tunnel: 'yes',
        ...undergroundTags,
      }),
      createWay([corridorStart, createPoint(corridorEnd.x, CORRIDOR_Y), corridorEnd], {
        highway: 'corridor',
        indoor: 'yes',
        ...undergroundTags,
      }),
      createWay([corridorEnd, createPoint(-17, SOUTH_SIDEWALK_Y)], stairsTags),
    ],
  };
}

/** The underpass below the railway is the only way to the allotments. */
export function buildAllotments(): Site {
  const northPortal = createPoint(UNDERPASS_NORTH_END.x, RAILWAY_Y + 14);
  const southPortal = createPoint(UNDERPASS_NORTH_END.x, RAILWAY_Y - 14);
  const locateGardenPoint = (deltaX: number): Point =>
    translatePoint(UNDERPASS_SOUTH_END, deltaX, 0);
  return {
    reservedAreas: [],
    features: [
      createWay(createRectangle(translatePoint(southPortal, 0, -8), 320, 62), {
        landuse: 'allotments',
        name: 'Sunnyside Allotments',
      }),
      createWay([UNDERPASS_NORTH_END, northPortal], PATH_TAGS),
      createWay([northPortal, southPortal], { ...PATH_TAGS, tunnel: 'yes', layer: '-1' }),
      createWay([southPortal, UNDERPASS_SOUTH_END], PATH_TAGS),
      createWay([-140, 140].map(locateGardenPoint), { highway: 'path', lit: 'no' }),
    ],
  };
}

/** The meadow has no paths. Along it Station Road has one crossing and no side street. */
export function buildMeadow(): Site {
  const outline = traceBlock('J7 K7', 2);
  return {
    reservedAreas: [outline],
    features: [
      createWay(outline, { landuse: 'meadow', name: 'Goose Meadow' }),
      ...buildCrossing(findHalfEdge('K9 L9'), MID_BLOCK_CROSSING),
    ],
  };
}
