import { computeDistanceM, type LatLon } from '@northstep/core';
import type { Fix } from '../services/location';
import { isAccurateFix, NAVIGATION_PROFILE } from './fixFilter';
import {
  createOffsetEstimate,
  matchFix,
  PRECISE_ACCURACY_M,
  type OffsetEstimate,
  type RouteMatch,
} from './matching';
import { findNearbyProjections, type RouteGeometry, type StepGeometry } from './routeGeometry';

const STEP_RADIUS_M = 15;
export const ARRIVAL_RADIUS_M = 20;
export const OFF_ROUTE_DISTANCE_M = 40;
const OFF_ROUTE_FIX_COUNT = 3;

/** The step radius applies once the next step's start is this near along the route. */
const STEP_APPROACH_M = 20;
/** The previous step returns once the current step's start is this far ahead again. */
const STEP_RETREAT_M = 25;
/** The arrival radius applies once the route's end is this near along the route. */
const ARRIVAL_APPROACH_M = 35;
/** The route's end counts as reached within this distance along the route. */
const ROUTE_END_TOLERANCE_M = 10;

export interface RouteProgress {
  estimate: OffsetEstimate;
  /** The step being travelled. It advances up to STEP_RADIUS_M before its start. */
  stepIndex: number;
  /** Consecutive fixes farther than OFF_ROUTE_DISTANCE_M from the polyline. */
  offRouteFixCount: number;
  hasArrived: boolean;
}

export function createRouteProgress(route: RouteGeometry): RouteProgress {
  return {
    estimate: createOffsetEstimate(route),
    stepIndex: 0,
    offRouteFixCount: 0,
    hasArrived: false,
  };
}

export function isOffRoute({ offRouteFixCount }: RouteProgress): boolean {
  return offRouteFixCount >= OFF_ROUTE_FIX_COUNT;
}

function isStepReached({ start, startOffsetM }: StepGeometry, offsetM: number, fix: Fix): boolean {
  const aheadM = startOffsetM - offsetM;
  return (
    aheadM <= 0 || (aheadM <= STEP_APPROACH_M && computeDistanceM(fix, start) <= STEP_RADIUS_M)
  );
}

function findStepIndex({ steps }: RouteGeometry, previousIndex: number, offsetM: number, fix: Fix) {
  let index = previousIndex;
  while (index > 0 && steps[index]!.startOffsetM - offsetM > STEP_RETREAT_M) {
    index--;
  }
  while (index < steps.length - 1 && isStepReached(steps[index + 1]!, offsetM, fix)) {
    index++;
  }
  return index;
}

/** Smoothing lags a sudden move, which must not hold back the radii when the fix is precise. */
function getReachedOffsetM({ estimate, projection }: RouteMatch, fix: Fix): number {
  return fix.accuracyM <= PRECISE_ACCURACY_M
    ? Math.max(estimate.offsetM, projection.offsetM)
    : estimate.offsetM;
}

export function isWithinArrivalRadius(position: LatLon, destination: LatLon): boolean {
  return computeDistanceM(position, destination) <= ARRIVAL_RADIUS_M;
}

/** A fix strays from the route by its error, and a fast car overshoots the end between two fixes. */
function isOnRoute({ estimate, projection }: RouteMatch, fix: Fix): boolean {
  const overshootM = (estimate.speedMps * NAVIGATION_PROFILE.minIntervalMs) / 1000;
  return projection.distanceM <= Math.max(ARRIVAL_RADIUS_M, 2 * fix.accuracyM, overshootM);
}

function detectArrival(route: RouteGeometry, match: RouteMatch | null, fix: Fix): boolean {
  if (!match || !isOnRoute(match, fix)) {
    return isWithinArrivalRadius(fix, route.destination);
  }
  // A switchback or a bridge can pass the destination long before the route ends.
  const remainingM = route.path.lengthM - getReachedOffsetM(match, fix);
  return (
    remainingM <= ROUTE_END_TOLERANCE_M ||
    (remainingM <= ARRIVAL_APPROACH_M && isWithinArrivalRadius(fix, route.destination))
  );
}

/** Returns the progress after `fix`. An inaccurate fix, or any fix after arrival, changes nothing. */
export function applyFix(progress: RouteProgress, route: RouteGeometry, fix: Fix): RouteProgress {
  if (progress.hasArrived || !isAccurateFix(fix)) {
    return progress;
  }
  const candidates = findNearbyProjections(route.path, fix, OFF_ROUTE_DISTANCE_M);
  const match = matchFix(progress.estimate, route, fix, candidates);
  if (detectArrival(route, match, fix)) {
    return {
      estimate: match?.estimate ?? progress.estimate,
      stepIndex: route.steps.length - 1,
      offRouteFixCount: 0,
      hasArrived: true,
    };
  }
  if (!match) {
    return { ...progress, offRouteFixCount: progress.offRouteFixCount + 1 };
  }
  return {
    estimate: match.estimate,
    stepIndex: findStepIndex(route, progress.stepIndex, getReachedOffsetM(match, fix), fix),
    offRouteFixCount: 0,
    hasArrived: false,
  };
}
