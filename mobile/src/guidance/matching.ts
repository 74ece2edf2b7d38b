import {
  clamp,
  computeBearingDeg,
  computeDistanceM,
  computeTurnAngleDeg,
  findSegmentIndex,
  type Path,
  type Projection,
} from '@northstep/core';
import type { Fix } from '../services/location';
import { findMinimum, type RouteGeometry } from './routeGeometry';

/** A one-dimensional Kalman filter over the offset along the route. */
export interface OffsetEstimate {
  offsetM: number;
  varianceM2: number;
  /** Negative while the user travels against the route. */
  speedMps: number;
  /** The largest offset since the last jump. */
  furthestOffsetM: number;
  /** The last fix that matched the route. */
  fix: Fix | null;
}

export interface RouteMatch {
  estimate: OffsetEstimate;
  /** The fix's own, unsmoothed position on the route. */
  projection: Projection;
}

interface Prediction {
  offsetM: number;
  varianceM2: number;
  elapsedSec: number;
}

/** Smoothing keeps the offset of a fix this precise within the fix's accuracy. */
export const PRECISE_ACCURACY_M = 10;

/** A route normally starts where the user is, but a reroute or a resumed trip may start behind them. */
const INITIAL_DEVIATION_M = 50;
/** A sidewalk can lie this far from the mapped line, however accurate the fix is. */
const MAP_DEVIATION_M = 8;
/** Standard deviation of the true speed around the estimate, as a share of the planned speed. */
const SPEED_DEVIATION_RATIO = 0.4;
const SPEED_TIME_CONSTANT_SEC = 30;
const MAX_SPEED_RATIO = 4;
/** Bounds the distance along the route by the straight distance between two fixes. */
const MAX_DETOUR_RATIO = 2;
/** Degrees of freedom of the offset error's t-distribution. Its heavy tail lets a shortcut win. */
const OFFSET_ERROR_DEGREES_OF_FREEDOM = 4;
/** An offset error of more standard deviations than this restarts the filter at the match. */
const JUMP_DEVIATION_COUNT = 5;
/** After travelling this far against the route, the user is matched to an opposite leg if one is near. */
const MAX_BACKTRACK_M = 25;
const MIN_OPPOSITE_ANGLE_DEG = 135;

export function createOffsetEstimate({ plannedSpeedMps }: RouteGeometry): OffsetEstimate {
  return {
    offsetM: 0,
    varianceM2: INITIAL_DEVIATION_M ** 2,
    speedMps: plannedSpeedMps,
    furthestOffsetM: 0,
    fix: null,
  };
}

function predictOffset(estimate: OffsetEstimate, route: RouteGeometry, fix: Fix): Prediction {
  const previousFix = estimate.fix ?? fix;
  const elapsedSec = Math.max(0, fix.ts - previousFix.ts) / 1000;
  // A stationary phone sends no fixes, so elapsed time alone does not imply travel.
  const maxTravelM = computeDistanceM(previousFix, fix) * MAX_DETOUR_RATIO;
  const travelM = clamp(estimate.speedMps * elapsedSec, -maxTravelM, maxTravelM);
  // A user who is slower or faster than planned may return to the planned speed at any moment.
  const speedDeviationMps =
    SPEED_DEVIATION_RATIO * route.plannedSpeedMps +
    Math.abs(estimate.speedMps - route.plannedSpeedMps);
  const deviationM = Math.min(speedDeviationMps * elapsedSec, maxTravelM);
  return {
    offsetM: estimate.offsetM + travelM,
    varianceM2: estimate.varianceM2 + deviationM ** 2,
    elapsedSec,
  };
}

/** Minimises the negative log-likelihood of the distance to the route and of the offset error. */
function selectMatch(candidates: Projection[], prediction: Prediction, fix: Fix) {
  const fixVarianceM2 = fix.accuracyM ** 2 + MAP_DEVIATION_M ** 2;
  const offsetScaleM2 = OFFSET_ERROR_DEGREES_OF_FREEDOM * (prediction.varianceM2 + fixVarianceM2);
  return findMinimum(
    candidates,
    ({ distanceM, offsetM }) =>
      distanceM ** 2 / fixVarianceM2 +
      OFFSET_ERROR_DEGREES_OF_FREEDOM *
        Math.log1p((offsetM - prediction.offsetM) ** 2 / offsetScaleM2),
  );
}

function computeRouteBearingDeg(path: Path, offsetM: number): number {
  const index = findSegmentIndex(path, offsetM);
  return computeBearingDeg(path.points[index]!, path.points[index + 1]!);
}

/** Finds a leg that runs opposite to `match` and fits the fix about as well. */
function findOppositeLeg(path: Path, candidates: Projection[], match: Projection) {
  const bearingDeg = computeRouteBearingDeg(path, match.offsetM);
  const oppositeLegs = candidates.filter(
    ({ distanceM, offsetM }) =>
      distanceM <= match.distanceM + MAP_DEVIATION_M &&
      Math.abs(computeTurnAngleDeg(bearingDeg, computeRouteBearingDeg(path, offsetM))) >=
        MIN_OPPOSITE_ANGLE_DEG,
  );
  return findMinimum(oppositeLegs, ({ distanceM }) => distanceM);
}

function restartEstimate({ offsetM }: Projection, speedMps: number, fix: Fix): OffsetEstimate {
  return { offsetM, varianceM2: fix.accuracyM ** 2, speedMps, furthestOffsetM: offsetM, fix };
}

/**
 * Matches `fix` to one of `candidates`, its projections onto the route, and smooths the offset.
 * Returns null when there is no candidate.
 */
export function matchFix(
  estimate: OffsetEstimate,
  route: RouteGeometry,
  fix: Fix,
  candidates: Projection[],
): RouteMatch | null {
  const prediction = predictOffset(estimate, route, fix);
  const match = selectMatch(candidates, prediction, fix);
  if (!match) {
    return null;
  }

  const isBacktracking = estimate.furthestOffsetM - estimate.offsetM > MAX_BACKTRACK_M;
  const oppositeLeg = isBacktracking ? findOppositeLeg(route.path, candidates, match) : null;
  if (oppositeLeg) {
    return {
      estimate: restartEstimate(oppositeLeg, route.plannedSpeedMps, fix),
      projection: oppositeLeg,
    };
  }

  const errorM = match.offsetM - prediction.offsetM;
  const errorVarianceM2 = prediction.varianceM2 + Math.max(fix.accuracyM, 1) ** 2;
  if (errorM ** 2 > JUMP_DEVIATION_COUNT ** 2 * errorVarianceM2) {
    return { estimate: restartEstimate(match, estimate.speedMps, fix), projection: match };
  }

  const gain = prediction.varianceM2 / errorVarianceM2;
  const maxLagM = fix.accuracyM <= PRECISE_ACCURACY_M ? fix.accuracyM : Infinity;
  const lagM = clamp((1 - gain) * errorM, -maxLagM, maxLagM);
  const offsetM = clamp(match.offsetM - lagM, 0, route.path.lengthM);
  const travelM = estimate.fix ? offsetM - estimate.offsetM : 0;
  const speedMps =
    (estimate.speedMps * SPEED_TIME_CONSTANT_SEC + travelM) /
    (SPEED_TIME_CONSTANT_SEC + prediction.elapsedSec);
  const maxSpeedMps = MAX_SPEED_RATIO * route.plannedSpeedMps;
  return {
    estimate: {
      offsetM,
      varianceM2: (1 - gain) * prediction.varianceM2,
      speedMps: clamp(speedMps, -maxSpeedMps, maxSpeedMps),
      furthestOffsetM: Math.max(estimate.furthestOffsetM, offsetM),
      fix,
    },
    projection: match,
  };
}
