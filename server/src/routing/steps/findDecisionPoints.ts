import type { RouteAnalysis } from './analyzeRoute';
import type { Corner } from './findCorners';
import type { Facility } from './findFacilities';
import { findForkSide } from './findForkSide';
import { computeGapM, getLengthM, type Interval } from './intervals';
import { findNameChangesM } from './labels';

/** Corners closer together than this are one instruction. */
export const MIN_STEP_LENGTH_M = 15;
/** One instruction cannot describe a longer chain of corners, or a wider crossing and its turn. */
const MAX_CORNER_GROUP_LENGTH_M = 24;
/** A fork or a name change this near to another decision point is part of it. */
const MIN_MINOR_POINT_GAP_M = 20;
/** The curve out of a roundabout belongs to the roundabout's instruction. */
const ROUNDABOUT_EXIT_LENGTH_M = 10;

/** A stretch of the route at which the traveller may need an instruction. */
export interface DecisionPoint extends Interval {
  corners: Corner[];
  facility: Facility | null;
  /** The end of a connector or of a long facility gets an instruction even without a turn. */
  isRequired: boolean;
}

const createPoint = (startM: number, endM = startM): DecisionPoint => ({
  startM,
  endM,
  corners: [],
  facility: null,
  isRequired: false,
});

/** Splits `corners` at the widest gap until one instruction can describe each group. */
function groupCorners(corners: Corner[], crossings: RouteAnalysis['crossings']): DecisionPoint[] {
  if (corners.length === 0) {
    return [];
  }
  const interval = { startM: corners[0]!.offsetM, endM: corners.at(-1)!.offsetM };
  // Each gap as a fraction of the longest that a group may contain.
  const gapRatios = corners.slice(1).map((corner, index) => {
    const gap = { startM: corners[index]!.offsetM, endM: corner.offsetM };
    const hasCrossing = crossings.some(({ offsetM }) => computeGapM(gap, offsetM) === 0);
    return getLengthM(gap) / (hasCrossing ? MAX_CORNER_GROUP_LENGTH_M : MIN_STEP_LENGTH_M);
  });
  const maxGapRatio = Math.max(0, ...gapRatios);
  if (maxGapRatio < 1 && getLengthM(interval) <= MAX_CORNER_GROUP_LENGTH_M) {
    return [{ ...createPoint(interval.startM, interval.endM), corners }];
  }
  const splitIndex = gapRatios.indexOf(maxGapRatio) + 1;
  return [corners.slice(0, splitIndex), corners.slice(splitIndex)].flatMap(part =>
    groupCorners(part, crossings),
  );
}

/** Whether the way after `facility` has a decision point of its own. */
export const hasSeparateExit = (facility: Facility) =>
  facility.kind !== 'roundabout' && getLengthM(facility) >= MIN_STEP_LENGTH_M;

/** A facility's instruction covers the turn into it and, when it is short, the turn after it. */
function createFacilityPoint(facility: Facility, corners: readonly Corner[]): DecisionPoint {
  const exitLengthM = facility.kind === 'roundabout' ? ROUNDABOUT_EXIT_LENGTH_M : 0;
  const ownCorners = corners.filter(
    ({ offsetM }) =>
      offsetM > facility.startM - MIN_STEP_LENGTH_M &&
      offsetM < Math.max(facility.startM + MIN_STEP_LENGTH_M, facility.endM + exitLengthM),
  );
  const offsetsM = [facility.startM, facility.endM, ...ownCorners.map(corner => corner.offsetM)];
  return {
    startM: Math.min(...offsetsM),
    endM: Math.max(...offsetsM),
    corners: ownCorners,
    facility,
    isRequired: true,
  };
}

/** Returns the points at which a step may start, in the order of travel. */
export function findDecisionPoints(analysis: RouteAnalysis): DecisionPoint[] {
  const { path, segments, crossings, facilities, junctions, connectorLengthM } = analysis;
  const points: DecisionPoint[] = [];

  let corners = analysis.corners;
  for (const [index, facility] of facilities.entries()) {
    const limits = {
      startM: facilities[index - 1]?.endM ?? 0,
      endM: facilities[index + 1]?.startM ?? path.lengthM,
    };
    const point = createFacilityPoint(
      facility,
      corners.filter(({ offsetM }) => computeGapM(limits, offsetM) === 0),
    );
    corners = corners.filter(corner => !point.corners.includes(corner));
    points.push(point);
  }
  points.push(...groupCorners(corners, crossings));

  const exitsM = facilities.filter(hasSeparateExit).map(facility => facility.endM);
  for (const offsetM of connectorLengthM > 0 ? [connectorLengthM, ...exitsM] : exitsM) {
    const point = points.find(
      ({ startM, endM, facility }) =>
        facility?.endM !== offsetM && computeGapM({ startM, endM }, offsetM) < MIN_STEP_LENGTH_M,
    );
    if (point) {
      point.isRequired = true;
    } else if (offsetM < path.lengthM) {
      points.push({ ...createPoint(offsetM), isRequired: true });
    }
  }

  const forksM = junctions.filter(findForkSide).map(junction => junction.offsetM);
  for (const offsetM of [...findNameChangesM(segments), ...forksM]) {
    const isSeparate = points.every(point => computeGapM(point, offsetM) >= MIN_MINOR_POINT_GAP_M);
    if (offsetM > connectorLengthM && isSeparate) {
      points.push(createPoint(offsetM));
    }
  }
  return points.sort((left, right) => left.startM - right.startM);
}
