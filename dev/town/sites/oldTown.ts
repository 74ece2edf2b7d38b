import { createNode, createWay } from '../features';
import { computeCentroid, createRectangle, interpolateSegment, translatePoint } from '../geometry';
import { TOWN_NAME } from '../layout';
import { locateRoadside, traceBlock } from '../streetGraph';
import type { Site } from './Site';

export const SQUARE_NAME = 'Market Square';
export const SQUARE_CENTER = computeCentroid(traceBlock('F4 G4'));
export const CASTLE_PATH_BOTTOM = locateRoadside('B4 A4', 0.15);
export const CASTLE_PATH_TOP = locateRoadside('A3 B3', 0.8);

export function buildSquare(): Site {
  const outline = traceBlock('F4 G4', 2);
  const corners = ['F4 G4', 'G4 G5', 'G5 F5', 'F5 F4'].map(edgeId => locateRoadside(edgeId, 0));
  // The corner at F4 lies between two streets without sidewalks, so its path goes on to the junction.
  const pathEnds = [locateRoadside('F4 G4', 0, -4), ...corners.slice(1)];
  return {
    reservedAreas: [outline],
    features: [
      createWay(outline, {
        highway: 'pedestrian',
        area: 'yes',
        place: 'square',
        name: SQUARE_NAME,
      }),
      ...pathEnds.map(end => createWay([end, SQUARE_CENTER], { highway: 'footway', lit: 'yes' })),
      createNode(translatePoint(SQUARE_CENTER, 0, 12), {
        amenity: 'fountain',
        name: 'Otter Fountain',
      }),
      createNode(SQUARE_CENTER, { place: 'town', name: TOWN_NAME }),
    ],
  };
}

export function buildChurch(): Site {
  const outline = traceBlock('G3 H3', 2);
  const door = translatePoint(computeCentroid(outline), 0, 14);
  return {
    reservedAreas: [outline],
    features: [
      createWay(outline, { leisure: 'garden' }),
      createWay(createRectangle(door, 58, 26), {
        building: 'church',
        amenity: 'place_of_worship',
        name: 'St. Brigid’s Church',
      }),
      createWay([locateRoadside('G3 H3', 0.5), door], { highway: 'footway', lit: 'yes' }),
      createNode(door, { entrance: 'main' }),
    ],
  };
}

/** Stairs cut across the hill. The stair-free way leads around the block. */
export function buildCastleHill(): Site {
  const outline = traceBlock('A3 B3', 2);
  const stairsBottom = interpolateSegment(CASTLE_PATH_BOTTOM, CASTLE_PATH_TOP, 0.35);
  const stairsTop = interpolateSegment(CASTLE_PATH_BOTTOM, CASTLE_PATH_TOP, 0.65);
  return {
    reservedAreas: [outline],
    features: [
      createWay(outline, { leisure: 'park', name: 'Castle Hill' }),
      createWay(createRectangle(locateRoadside('B3 C3', 0.35, 14), 56, 40), {
        building: 'castle',
        historic: 'castle',
        name: 'Schloß Eldermark',
      }),
      createWay([CASTLE_PATH_BOTTOM, stairsBottom], { highway: 'footway', lit: 'yes' }),
      createWay([stairsBottom, stairsTop], { highway: 'steps', incline: 'up', lit: 'yes' }),
      createWay([stairsTop, CASTLE_PATH_TOP], { highway: 'footway', lit: 'yes' }),
    ],
  };
}
