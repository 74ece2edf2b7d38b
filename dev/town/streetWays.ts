import { createNode, createWay, type Feature, type Tags, type TownWay } from './features';
import {
  createEllipse,
  findNearestPoint,
  interpolateLine,
  interpolateSegment,
  listSegments,
  measureDistance,
  type Line,
  type Point,
} from './geometry';
import { computeRiverY, locateJunction, RIVER_HALF_WIDTH_M } from './layout';
import {
  findOppositeEdge,
  HALF_EDGES,
  listOutgoingEdges,
  traceRoadside,
  type HalfEdge,
} from './streetGraph';
import { hasSidewalks, ROUNDABOUT_JUNCTION_ID, type Street } from './streets';

/** A walker who goes straight over a side street jogs sideways by this distance and back. */
const CROSSING_SETBACK_M = 4;
const ROUNDABOUT_RADIUS_M = 14;
const BRIDGE_ABUTMENT_M = 8;
const VERTEX_SNAP_DISTANCE_M = 1.5;

const ROUNDABOUT_CENTER = locateJunction(ROUNDABOUT_JUNCTION_ID);
const ROUNDABOUT_RING = createEllipse(ROUNDABOUT_CENTER, ROUNDABOUT_RADIUS_M, ROUNDABOUT_RADIUS_M);

const getLitTag = ({ isUnlit }: Street) => (isUnlit ? 'no' : 'yes');

const isOverRiver = ({ x, y }: Point) =>
  Math.abs(y - computeRiverY(x)) < RIVER_HALF_WIDTH_M + BRIDGE_ABUTMENT_M;

/** Returns one way, or three where the middle one is a bridge. */
function splitAtRiver(line: Line, tags: Tags, { bridgeName }: Street): TownWay[] {
  const bridgeIndexes = listSegments(line).flatMap((segment, index) =>
    isOverRiver(interpolateSegment(...segment, 0.5)) ? [index] : [],
  );
  if (bridgeIndexes.length === 0) {
    return [createWay(line, tags)];
  }
  const startIndex = bridgeIndexes[0]!;
  const endIndex = bridgeIndexes.at(-1)! + 1;
  const bridgeTags = { ...tags, bridge: 'yes', layer: '1', 'bridge:name': bridgeName };
  return [
    createWay(line.slice(0, startIndex + 1), tags),
    createWay(line.slice(startIndex, endIndex + 1), bridgeTags),
    createWay(line.slice(endIndex), tags),
  ];
}

function trimAtRoundabout({ centerLine, fromId, toId }: HalfEdge): Line {
  const outerPoints = centerLine.filter(
    point => measureDistance(point, ROUNDABOUT_CENTER) > ROUNDABOUT_RADIUS_M + 2,
  );
  if (fromId === ROUNDABOUT_JUNCTION_ID) {
    return [snapToLine(ROUNDABOUT_RING, outerPoints[0]!), ...outerPoints];
  }
  if (toId === ROUNDABOUT_JUNCTION_ID) {
    return [...outerPoints, snapToLine(ROUNDABOUT_RING, outerPoints.at(-1)!)];
  }
  return centerLine;
}

function buildRoadway(edge: HalfEdge): TownWay[] {
  const { street } = edge;
  const tags = {
    highway: street.highway,
    name: street.name,
    lit: getLitTag(street),
    oneway: street.isOneWay ? 'yes' : undefined,
    // foot=no keeps routes on the sidewalks, which are the case that walking directions must name.
    ...(hasSidewalks(street) && { sidewalk: 'separate', foot: 'no' }),
    ...(street.highway === 'pedestrian' && { bicycle: 'yes' }),
  };
  return splitAtRiver(trimAtRoundabout(edge), tags, street);
}

function buildSidewalk(edge: HalfEdge): TownWay[] {
  const tags = { highway: 'footway', footway: 'sidewalk', lit: getLitTag(edge.street) };
  return splitAtRiver(traceRoadside(edge), tags, edge.street);
}

/** Returns the nearest point of `line`, or a vertex within VERTEX_SNAP_DISTANCE_M of that point. */
function snapToLine(line: Line, point: Point): Point {
  const nearestPoint = findNearestPoint(line, point);
  return (
    line.find(vertex => measureDistance(vertex, nearestPoint) < VERTEX_SNAP_DISTANCE_M) ??
    nearestPoint
  );
}

/** Joins the two sidewalks of `edge` through the point of its centre line nearest to `near`. */
export function buildCrossing(edge: HalfEdge, near: Point): Feature[] {
  const center = snapToLine(edge.centerLine, near);
  const rightEnd = snapToLine(traceRoadside(edge), center);
  const leftEnd = snapToLine(traceRoadside(findOppositeEdge(edge)), center);
  const crossing = edge.street.highway === 'secondary' ? 'traffic_signals' : 'uncontrolled';
  const lit = getLitTag(edge.street);
  return [
    createWay([rightEnd, center, leftEnd], {
      highway: 'footway',
      footway: 'crossing',
      crossing,
      lit,
    }),
    createNode(center, { highway: 'crossing', crossing }),
  ];
}

/** Joins the two corners at the start of `edge`. */
function buildJunctionLink(edge: HalfEdge): Feature[] {
  const junctionEdges = listOutgoingEdges(edge.fromId);
  const corners = [traceRoadside(edge)[0]!, traceRoadside(findOppositeEdge(edge)).at(-1)!];
  if (!hasSidewalks(edge.street)) {
    return junctionEdges.some(({ street }) => hasSidewalks(street))
      ? [createWay(corners, { highway: 'footway', footway: 'sidewalk', lit: 'yes' })]
      : [];
  }
  if (junctionEdges.length < 3) {
    return [];
  }
  const cornerOffsetsM = corners.map(corner =>
    measureDistance(edge.centerLine[0]!, findNearestPoint(edge.centerLine, corner)),
  );
  const offsetM = Math.max(...cornerOffsetsM) + CROSSING_SETBACK_M;
  return buildCrossing(edge, interpolateLine(edge.centerLine, offsetM));
}

export function buildStreetWays(): Feature[] {
  return [
    ...HALF_EDGES.filter(edge => edge.isForward).flatMap(buildRoadway),
    ...HALF_EDGES.filter(edge => hasSidewalks(edge.street)).flatMap(buildSidewalk),
    ...HALF_EDGES.flatMap(buildJunctionLink),
    createWay(ROUNDABOUT_RING, {
      highway: 'secondary',
      junction: 'roundabout',
      name: 'Castle Circus',
      foot: 'no',
      lit: 'yes',
    }),
    createWay(createEllipse(ROUNDABOUT_CENTER, 9, 9), { landuse: 'grass' }),
  ];
}
