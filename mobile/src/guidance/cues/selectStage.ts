import type { TravelMode } from '@northstep/core';
import type { CueContext } from './Cue';
import { isArrivalStep } from './phrases';

/** Travel time to the turn at which its reminder and its final cue are due. */
const LEAD_TIMES_SEC: Record<TravelMode, { reminder: number; turn: number }> = {
  walk: { reminder: 35, turn: 10 },
  bike: { reminder: 25, turn: 6 },
  car: { reminder: 25, turn: 6 },
};
/** A screen reader's user cannot glance at the banner, so the distance is repeated this often. */
const DISTANCE_UPDATE_INTERVAL_M: Record<TravelMode, number> = {
  walk: 100,
  bike: 400,
  car: 2000,
};
/** A user who waits at a crossing will move on, so the speed is at least this share of the plan's. */
const MIN_SPEED_RATIO = 0.5;
/** Cues are given again once the user is this far back from the last one. GPS noise is smaller. */
const REWIND_DISTANCE_M = 40;

/** `preview` introduces a step, `reminder` precedes its turn, and `turn` is the moment to act. */
export type Stage = 'opening' | 'preview' | 'reminder' | 'turn';

/** The last cue that was given for a step. */
export interface StepCueRecord {
  stepIndex: number;
  stage: Stage;
  /** The user's offset along the route, and their distance to the turn, at that cue. */
  offsetM: number;
  distanceM: number;
  /** The step that the cue mentioned with "then". */
  thenStepIndex: number | null;
}

function computeLeadDistancesM({ route, geometry, progress }: CueContext) {
  const speedMps = Math.max(progress.estimate.speedMps, MIN_SPEED_RATIO * geometry.plannedSpeedMps);
  const { reminder, turn } = LEAD_TIMES_SEC[route.mode];
  return { reminderM: reminder * speedMps, turnM: turn * speedMps };
}

/** Returns the stage that is due after `last`, or null when there is nothing new to say. */
export function selectStage(last: StepCueRecord | null, context: CueContext): Stage | null {
  const { instruction, progress, route, isScreenReaderEnabled } = context;
  const { phase, step, distanceM } = instruction;
  if (phase === 'opening') {
    return last ? null : 'opening';
  }

  const { reminderM, turnM } = computeLeadDistancesM(context);
  // The arrival has a cue of its own instead of a turn.
  const isAtTurn = !isArrivalStep(step) && (phase === 'now' || distanceM <= turnM);
  if (!last) {
    return isAtTurn ? 'turn' : 'preview';
  }
  if (!isAtTurn && last.offsetM - progress.estimate.offsetM > REWIND_DISTANCE_M) {
    return 'preview';
  }
  if (step.index < last.stepIndex || (step.index === last.stepIndex && last.stage === 'turn')) {
    return null;
  }
  if (isAtTurn) {
    return 'turn';
  }
  if (step.index > last.stepIndex) {
    // A screen reader announces every change of the banner.
    return step.index !== last.thenStepIndex || isScreenReaderEnabled ? 'preview' : null;
  }
  if (last.stage === 'reminder') {
    return null;
  }

  // A preview within twice the reminder's distance would be followed by it too soon.
  const minPreviewDistanceM = 2 * reminderM;
  if (distanceM <= reminderM && last.distanceM >= minPreviewDistanceM) {
    return 'reminder';
  }
  const isUpdateDue =
    isScreenReaderEnabled &&
    distanceM >= minPreviewDistanceM &&
    last.distanceM - distanceM >= DISTANCE_UPDATE_INTERVAL_M[route.mode];
  return isUpdateDue ? 'preview' : null;
}
