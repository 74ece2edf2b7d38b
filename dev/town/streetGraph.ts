import {
  computeCentroid,
  interpolateLine,
  intersectLines,
  measureAngle,
  measureDistance,
  measureLength,
  moveToward,
  offsetPoint,
  sampleSpline,
  type Line,
  type Point,
  type Segment,
} from './geometry';
import { locateJunction } from './layout';
import { HALF_WIDTH_M, ROUNDABOUT_JUNCTION_ID, STREETS, type Street } from './streets';

/** Below this turn angle two offset lines would intersect far from their junction. */
const MIN_CORNER_ANGLE_RAD = 0.5;
const ROUNDABOUT_CORNER_RADIUS_M = 27;

/** One direction of a street between two junctions. It owns the roadside to its right. */
export interface HalfEdge {
  street: Street;
  fromId: string;
  toId: string;
  centerLine: Line;
  /** Whether it runs in the order of `street.junctionIds`. */
  isForward: boolean;
}

export const HALF_EDGES: readonly HalfEdge[] = STREETS.flatMap(street =>
  street.junctionIds.slice(1).flatMap((toId, index) => {
    const fromId = street.junctionIds[index]!;
    const centerLine = sampleSpline(street.junctionIds.map(locateJunction), index);
    const reversedLine = [...centerLine].reverse();
    return [
      { street, fromId, toId, centerLine, isForward: true },
      { street, fromId: toId, toId: fromId, centerLine: reversedLine, isForward: false },
    ];
  }),
);

/** `edgeId` names two neighbouring junctions, such as "C4 C5". */
export function findHalfEdge(edgeId: string): HalfEdge {
  const edge = HALF_EDGES.find(({ fromId, toId }) => `${fromId} ${toId}` === edgeId);
  if (!edge) {
    throw new Error(`No street connects the junctions of edgeId=${edgeId}`);
  }
  return edge;
}

export const findOppositeEdge = (edge: HalfEdge): HalfEdge =>
  findHalfEdge(`${edge.toId} ${edge.fromId}`);

const measureStartAngle = ({ centerLine }: HalfEdge) =>
  measureAngle(centerLine[0]!, centerLine[1]!);

const measureEndAngle = ({ centerLine }: HalfEdge) =>
  measureAngle(centerLine.at(-2)!, centerLine.at(-1)!);

/** Returns a junction's outgoing edges in counterclockwise order. */
export const listOutgoingEdges = (junctionId: string): HalfEdge[] =>
  HALF_EDGES.filter(edge => edge.fromId === junctionId).sort(
    (first, second) => measureStartAngle(first) - measureStartAngle(second),
  );

/** Returns the edge that continues clockwise around the block to the right of `edge`. */
function findNextEdge(edge: HalfEdge): HalfEdge {
  const edges = listOutgoingEdges(edge.toId);
  return edges[(edges.indexOf(findOppositeEdge(edge)) + 1) % edges.length]!;
}

export function findPreviousEdge(edge: HalfEdge): HalfEdge {
  const edges = listOutgoingEdges(edge.fromId);
  return findOppositeEdge(edges.at(edges.indexOf(edge) - 1)!);
}

const getOffsetM = ({ street }: HalfEdge, setbackM: number) =>
  HALF_WIDTH_M[street.highway] + setbackM;

function offsetSegment([start, end]: Segment, offsetM: number): Segment {
  const angleRad = measureAngle(start, end);
  return [offsetPoint(start, angleRad, offsetM), offsetPoint(end, angleRad, offsetM)];
}

function locateCorner(incoming: HalfEdge, outgoing: HalfEdge, setbackM: number): Point {
  const junction = outgoing.centerLine[0]!;
  const before = offsetSegment(
    [incoming.centerLine.at(-2)!, junction],
    getOffsetM(incoming, setbackM),
  );
  const after = offsetSegment([junction, outgoing.centerLine[1]!], getOffsetM(outgoing, setbackM));
  const turnRad = measureStartAngle(outgoing) - measureEndAngle(incoming);
  const corner =
    Math.cos(turnRad) > Math.cos(MIN_CORNER_ANGLE_RAD)
      ? computeCentroid([before[1], after[0]])
      : intersectLines(before, after)!;
  return outgoing.fromId === ROUNDABOUT_JUNCTION_ID
    ? moveToward(junction, corner, ROUNDABOUT_CORNER_RADIUS_M + setbackM * Math.SQRT2)
    : corner;
}

/** Traces the right side of `edge` from corner to corner, `setbackM` behind the sidewalk line. */
export function traceRoadside(edge: HalfEdge, setbackM = 0): Line {
  const { centerLine } = edge;
  const startCorner = locateCorner(findPreviousEdge(edge), edge, setbackM);
  const endCorner = locateCorner(edge, findNextEdge(edge), setbackM);
  const isPastCorner = (point: Point, junction: Point, corner: Point) =>
    measureDistance(junction, point) > measureDistance(junction, corner) + 3;
  const innerPoints = centerLine
    .slice(1, -1)
    .map((point, index) => {
      const angleRad = measureAngle(centerLine[index]!, centerLine[index + 2]!);
      return offsetPoint(point, angleRad, getOffsetM(edge, setbackM));
    })
    .filter(
      point =>
        isPastCorner(point, centerLine[0]!, startCorner) &&
        isPastCorner(point, centerLine.at(-1)!, endCorner),
    );
  return [startCorner, ...innerPoints, endCorner];
}

/** Returns the closed outline of the block to the right of `edgeId`. */
export function traceBlock(edgeId: string, setbackM = 0): Line {
  const firstEdge = findHalfEdge(edgeId);
  const ring = [...traceRoadside(firstEdge, setbackM)];
  for (let edge = findNextEdge(firstEdge); edge !== firstEdge; edge = findNextEdge(edge)) {
    ring.push(...traceRoadside(edge, setbackM).slice(1));
  }
  return ring;
}

/** Returns the point at `ratio` (0 to 1) of the right side of `edgeId`. */
export function locateRoadside(edgeId: string, ratio: number, setbackM = 0): Point {
  const roadside = traceRoadside(findHalfEdge(edgeId), setbackM);
  return interpolateLine(roadside, measureLength(roadside) * ratio);
}
