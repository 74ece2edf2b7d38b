import type { RouteOption, Step, TravelMode } from '@northstep/core';
import type { RouteProgress } from './progress';
import type { RouteGeometry } from './routeGeometry';

/** The opening instruction stays until the user has covered this much of the route. */
const SET_OFF_DISTANCE_M = 10;
/** The user is at a corner within this distance before or after it. */
export const CORNER_DISTANCE_M = 5;
/** A second maneuver this soon after the first is announced with it: about 40 s on foot. */
const CLOSE_MANEUVER_DISTANCE_M: Record<TravelMode, number> = {
  walk: 50,
  bike: 100,
  car: 200,
};

/** What the user should do next. */
export interface Instruction {
  /**
   * `opening`: `step` is the first step and `distanceM` is what remains of it.
   * `ahead`: `step` starts in `distanceM`. `now`: the user is at the start of `step`.
   */
  phase: 'opening' | 'ahead' | 'now';
  step: Step;
  distanceM: number;
  /** The step after `step`, when it follows closely. */
  thenStep: Step | null;
}

/** Why the instruction does not apply: the user is not on the route. */
export type Deviation = 'joining' | 'rerouting' | 'no_connection' | 'refused';

interface Remaining {
  distanceM: number;
  durationSec: number;
}

/** Returns the first step whose corner is not behind the user. */
function findUpcomingStepIndex({ steps }: RouteGeometry, { stepIndex, estimate }: RouteProgress) {
  let index = Math.min(stepIndex + 1, steps.length - 1);
  while (index > 1 && estimate.offsetM < steps[index - 1]!.startOffsetM + CORNER_DISTANCE_M) {
    index--;
  }
  return index;
}

export function getInstruction(
  route: Pick<RouteOption, 'mode' | 'steps'>,
  geometry: RouteGeometry,
  progress: RouteProgress,
): Instruction {
  const { offsetM, furthestOffsetM } = progress.estimate;
  const upcomingIndex = findUpcomingStepIndex(geometry, progress);
  const upcomingOffsetM = geometry.steps[upcomingIndex]!.startOffsetM;
  const isOpening =
    upcomingIndex <= 1 && furthestOffsetM < Math.min(SET_OFF_DISTANCE_M, upcomingOffsetM);
  const index = isOpening ? 0 : upcomingIndex;
  const step = route.steps[index]!;
  const distanceM = Math.max(0, upcomingOffsetM - offsetM);
  const turnPhase = index <= progress.stepIndex || distanceM < CORNER_DISTANCE_M ? 'now' : 'ahead';
  const isNextStepClose = step.distanceM <= CLOSE_MANEUVER_DISTANCE_M[route.mode];
  return {
    phase: isOpening ? 'opening' : turnPhase,
    step,
    distanceM,
    thenStep: (isNextStepClose && route.steps[index + 1]) || null,
  };
}

/** Returns the step that contains the user's offset, which `stepIndex` runs ahead of near a corner. */
function findTravelledStepIndex({ steps }: RouteGeometry, progress: RouteProgress): number {
  let index = progress.stepIndex;
  while (index > 0 && steps[index]!.startOffsetM > progress.estimate.offsetM) {
    index--;
  }
  return index;
}

/** Interpolates the time within the current step, because steps differ in speed. */
export function computeRemaining(geometry: RouteGeometry, progress: RouteProgress): Remaining {
  if (progress.hasArrived) {
    return { distanceM: 0, durationSec: 0 };
  }
  const { offsetM } = progress.estimate;
  const index = findTravelledStepIndex(geometry, progress);
  const step = geometry.steps[index]!;
  const next = geometry.steps[index + 1] ?? {
    startOffsetM: geometry.path.lengthM,
    remainingSec: 0,
  };
  const stepLengthM = next.startOffsetM - step.startOffsetM;
  const stepShare = stepLengthM > 0 ? Math.max(0, next.startOffsetM - offsetM) / stepLengthM : 0;
  return {
    distanceM: geometry.path.lengthM - offsetM,
    durationSec: next.remainingSec + stepShare * (step.remainingSec - next.remainingSec),
  };
}
