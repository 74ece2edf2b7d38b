import { computeDistanceM, computeTurnAngleDeg, interpolatePoint } from '@northstep/core';
import type { Action } from './Action';
import type { RouteAnalysis } from './analyzeRoute';
import { isWayLabel } from './describeSegments';
import { MIN_TURN_ANGLE_DEG } from './findCorners';
import { MIN_STEP_LENGTH_M, type DecisionPoint } from './findDecisionPoints';
import type { Facility } from './findFacilities';
import { findForkSide } from './findForkSide';
import { computeGapM, getLengthM } from './intervals';
import {
  computeChordBearingDeg,
  computeLateralDistanceM,
  computeNetTurnDeg,
  getSide,
  type Side,
} from './pathAngles';
import type { SelectedCrossing, Transition } from './selectCrossing';

/** A way that bends less than this needs no instruction unless another way goes straight on. */
const MIN_UNFORCED_BEND_DEG = 55;
const BEND_WINDOW_M = 25;
const MIN_SIDE_TURN_DEG = 45;
/** A smaller sideways shift between two opposite corners is a jog. */
const MIN_DOUBLE_TURN_SHIFT_M = 9;
const MIN_REVERSAL_DEG = 130;
/** Two branches that diverge less than this over BEND_WINDOW_M still follow the same street. */
const MIN_STREET_FORK_BEND_DEG = 20;
const MAX_JUNCTION_GAP_M = 10;
/** A facility's direction is that of its first or last metres. */
const FACILITY_BEARING_WINDOW_M = 2;
/** Gives a direction to an elevator, which has no length. */
const FACILITY_MARGIN_M = 0.5;

function findTurnSide(fromBearingDeg: number, toBearingDeg: number): Side | null {
  const angleDeg = computeTurnAngleDeg(fromBearingDeg, toBearingDeg);
  return Math.abs(angleDeg) >= MIN_SIDE_TURN_DEG ? getSide(angleDeg) : null;
}

function measureBearings({ path }: RouteAnalysis, { startM, endM }: DecisionPoint) {
  return {
    inDeg: computeChordBearingDeg(path, startM - MIN_STEP_LENGTH_M, startM),
    outDeg: computeChordBearingDeg(path, endM, endM + MIN_STEP_LENGTH_M),
  };
}

function chooseFacilityAction(
  analysis: RouteAnalysis,
  point: DecisionPoint,
  facility: Facility,
): Action {
  const { path } = analysis;
  const { startM, endM } = facility;
  const { inDeg, outDeg } = measureBearings(analysis, point);
  if (facility.kind === 'roundabout') {
    return { type: 'roundabout', side: endM < path.lengthM ? findTurnSide(inDeg, outDeg) : null };
  }
  const entryDeg = computeChordBearingDeg(
    path,
    startM - FACILITY_MARGIN_M,
    Math.min(endM, startM + FACILITY_BEARING_WINDOW_M),
  );
  const exitDeg = computeChordBearingDeg(
    path,
    Math.max(startM, endM - FACILITY_BEARING_WINDOW_M),
    endM + FACILITY_MARGIN_M,
  );
  const hasExit = getLengthM(facility) < MIN_STEP_LENGTH_M && point.endM < path.lengthM;
  return {
    type: 'facility',
    facility,
    entrySide: point.startM > 0 ? findTurnSide(inDeg, entryDeg) : null,
    exitSide: hasExit && facility.kind !== 'elevator' ? findTurnSide(exitDeg, outDeg) : null,
  };
}

function chooseCrossingAction(
  analysis: RouteAnalysis,
  point: DecisionPoint,
  { crossing, isWholeStep }: SelectedCrossing,
): Action {
  const { inDeg, outDeg } = measureBearings(analysis, point);
  return {
    type: 'cross',
    crossing,
    isWholeStep,
    entrySide: crossing.offsetM > point.startM ? findTurnSide(inDeg, crossing.bearingDeg) : null,
    exitSide: crossing.offsetM < point.endM ? findTurnSide(crossing.bearingDeg, outDeg) : null,
  };
}

/** A left turn of 200° has the bearings of a right turn of 160°, so the corners give the side. */
function computeTurnDeg({ path }: RouteAnalysis, { startM, endM, corners }: DecisionPoint): number {
  const angleDeg = computeNetTurnDeg(path, startM, endM, MIN_STEP_LENGTH_M);
  const cornerSumDeg = corners.reduce((sumDeg, corner) => sumDeg + corner.angleDeg, 0);
  const isOverturned = Math.abs(angleDeg) >= MIN_REVERSAL_DEG && angleDeg * cornerSumDeg < 0;
  return isOverturned ? -angleDeg : angleDeg;
}

function findDoubleTurn({ path }: RouteAnalysis, point: DecisionPoint, netAngleDeg: number) {
  const [first, last] = [point.corners[0], point.corners.at(-1)];
  if (!first || !last || first === last) {
    return null;
  }
  const [firstSide, secondSide] = [getSide(first.angleDeg), getSide(last.angleDeg)];
  const shiftM = computeLateralDistanceM(
    computeDistanceM(interpolatePoint(path, point.startM), interpolatePoint(path, point.endM)),
    Math.min(90, Math.abs(first.angleDeg)),
  );
  const isDoubleTurn =
    firstSide === secondSide
      ? Math.abs(netAngleDeg) >= MIN_REVERSAL_DEG
      : Math.abs(netAngleDeg) < MIN_SIDE_TURN_DEG && shiftM >= MIN_DOUBLE_TURN_SHIFT_M;
  return isDoubleTurn ? ({ type: 'double_turn', firstSide, secondSide } as const) : null;
}

/** Returns null where a traveller who just follows the way needs no instruction. */
export function chooseAction(
  analysis: RouteAnalysis,
  { point, labelBefore, labelAfter }: Transition,
  crossing: SelectedCrossing | null,
): Action | null {
  if (point.facility) {
    return chooseFacilityAction(analysis, point, point.facility);
  }
  if (crossing) {
    return chooseCrossingAction(analysis, point, crossing);
  }

  const { path } = analysis;
  const angleDeg = computeTurnDeg(analysis, point);
  const bendDeg = Math.abs(computeNetTurnDeg(path, point.startM, point.endM, BEND_WINDOW_M));
  const junctions = analysis.junctions.filter(
    ({ offsetM }) => computeGapM(point, offsetM) <= MAX_JUNCTION_GAP_M,
  );
  const isNewName = point.isRequired || labelBefore?.name !== labelAfter?.name;
  const isSameStreet = !isNewName && isWayLabel(labelAfter);

  const doubleTurn = findDoubleTurn(analysis, point, angleDeg);
  // A sidewalk steps aside at a crossing that is set back from the junction.
  const isSidewalkJog =
    !isNewName && labelAfter?.relation === 'along' && Math.abs(angleDeg) < MIN_SIDE_TURN_DEG;
  if (doubleTurn && !isSidewalkJog) {
    return doubleTurn;
  }

  const hasStraighterBranch = junctions.some(({ routeAngleDeg, branchAnglesDeg }) =>
    branchAnglesDeg.some(branchDeg => Math.abs(branchDeg) < Math.abs(routeAngleDeg)),
  );
  const isChoice = hasStraighterBranch && (!isSameStreet || bendDeg >= MIN_TURN_ANGLE_DEG);
  const isTurn = Math.abs(angleDeg) >= MIN_TURN_ANGLE_DEG;
  if (isTurn && (isNewName || isChoice || bendDeg >= MIN_UNFORCED_BEND_DEG)) {
    return { type: 'turn', angleDeg };
  }

  const forkSide = junctions.map(findForkSide).find(side => side !== null);
  const isStreetFork = hasStraighterBranch && bendDeg >= MIN_STREET_FORK_BEND_DEG;
  if (forkSide && (!isSameStreet || (isStreetFork && forkSide === getSide(angleDeg)))) {
    return { type: 'fork', side: forkSide };
  }
  return isNewName ? { type: 'continue' } : null;
}
