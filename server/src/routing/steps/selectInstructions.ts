import { findSegmentIndex } from '@northstep/core';
import type { Action } from './Action';
import type { RouteAnalysis } from './analyzeRoute';
import { chooseAction } from './chooseAction';
import { isWayLabel, type Label } from './describeSegments';
import { hasSeparateExit, MIN_STEP_LENGTH_M, type DecisionPoint } from './findDecisionPoints';
import { findMainLabel } from './labels';
import { computeChordBearingDeg } from './pathAngles';
import { selectCrossing } from './selectCrossing';

/** "Continue onto X" is not worth a step when the next decision point follows sooner than this. */
const MIN_CONTINUE_LENGTH_M = 50;
const MIN_UNNAMED_CONTINUE_LENGTH_M = 100;
/** An unnamed step this short takes the name of the way that it continues into. */
const MAX_LEAD_IN_LENGTH_M = 45;
const DEPARTURE_WINDOW_M = 20;

export interface Instruction {
  vertexIndex: number;
  action: Action;
  /** The name of the way that follows the action. */
  label: Label | null;
}

/** Returns the offset at which the action is due: the corner of a turn, else the first corner. */
function findActionOffsetM({ startM, corners }: DecisionPoint, action: Action): number {
  const findStrongestCornerM = (sign: number) =>
    corners.toSorted((left, right) => (right.angleDeg - left.angleDeg) * sign)[0]?.offsetM ??
    startM;
  if (action.type === 'turn') {
    return findStrongestCornerM(Math.sign(action.angleDeg));
  }
  if (action.type === 'cross' && !action.entrySide) {
    return action.exitSide
      ? findStrongestCornerM(action.exitSide === 'left' ? -1 : 1)
      : Math.min(startM, action.crossing.offsetM);
  }
  return startM;
}

/** A wide crossing or a long facility is a whole step, and the next step names the way after it. */
function isWholeStep(action: Action): boolean {
  return (
    (action.type === 'cross' && action.isWholeStep) ||
    (action.type === 'facility' && hasSeparateExit(action.facility))
  );
}

function planDeparture(analysis: RouteAnalysis, startM: number, endM: number): Instruction {
  const { path, connectorLengthM } = analysis;
  const label = findMainLabel(analysis, { startM, endM });
  if (connectorLengthM > 0) {
    const bearingDeg = computeChordBearingDeg(path, 0, connectorLengthM);
    const action = { type: 'connect', bearingDeg } as const;
    return { vertexIndex: 0, action, label: isWayLabel(label) ? null : label };
  }
  const windowM = Math.min(endM - startM, DEPARTURE_WINDOW_M) || DEPARTURE_WINDOW_M;
  const bearingDeg = computeChordBearingDeg(path, startM, startM + windowM);
  return { vertexIndex: 0, action: { type: 'depart', bearingDeg }, label };
}

/** "Turn left" and, 20 m later, "Continue along X" read better as "Turn left along X". */
function mergeLeadIns({ path }: RouteAnalysis, instructions: Instruction[]): Instruction[] {
  const merged: Instruction[] = [];
  for (const instruction of instructions) {
    const previous = merged.at(-1);
    const isLeadIn =
      previous &&
      !previous.label &&
      previous.action.type !== 'connect' &&
      instruction.action.type === 'continue' &&
      path.offsetsM[instruction.vertexIndex]! - path.offsetsM[previous.vertexIndex]! <=
        MAX_LEAD_IN_LENGTH_M;
    if (isLeadIn) {
      const { action } = previous;
      merged[merged.length - 1] = {
        ...previous,
        action: action.type === 'cross' ? { ...action, isWholeStep: false } : action,
        label: instruction.label,
      };
    } else {
      merged.push(instruction);
    }
  }
  return merged;
}

/** Decides at which of `allPoints` a step starts, and what the traveller does there. */
export function selectInstructions(
  analysis: RouteAnalysis,
  allPoints: readonly DecisionPoint[],
): Instruction[] {
  const { path, crossings } = analysis;
  const findLabel = (startM: number, endM: number) => findMainLabel(analysis, { startM, endM });

  // The first step gives the direction after the corners that lead onto the first way.
  const isAtStart = (point: DecisionPoint) => !point.isRequired && point.startM < MIN_STEP_LENGTH_M;
  const points = allPoints.filter(point => !isAtStart(point));
  const departureM =
    allPoints.findLast(point => isAtStart(point) && point.corners.length > 0)?.endM ?? 0;
  const instructions = [planDeparture(analysis, departureM, points[0]?.startM ?? path.lengthM)];

  let crossedUntilM = departureM;
  for (const [index, point] of points.entries()) {
    const nextPoint = points[index + 1];
    const legEndM = nextPoint?.startM ?? path.lengthM;
    const labelBefore = instructions.at(-1)!.label;
    const labelAfter = findLabel(point.endM, legEndM) ?? findLabel(point.startM, legEndM);
    const transition = { point, nextPoint, labelBefore, labelAfter };
    const selected = selectCrossing(
      crossings.filter(({ offsetM }) => offsetM > crossedUntilM),
      transition,
    );
    const action = chooseAction(analysis, transition, selected);

    const isStraightOn =
      action?.type === 'continue' ||
      (action?.type === 'cross' &&
        point.corners.length === 0 &&
        action.crossing.streetName !== labelAfter?.name);
    const isMinor = isStraightOn && !point.isRequired;
    const minLegM = labelAfter ? MIN_CONTINUE_LENGTH_M : MIN_UNNAMED_CONTINUE_LENGTH_M;
    if (!action || (isMinor && nextPoint && legEndM - point.endM < minLegM)) {
      continue;
    }
    crossedUntilM =
      action.type === 'cross' ? selected!.coveredUntilM : Math.max(crossedUntilM, point.startM);
    instructions.push({
      vertexIndex: findSegmentIndex(path, findActionOffsetM(point, action)),
      action,
      label: isWholeStep(action) ? null : labelAfter,
    });
  }
  // A route that starts on stairs has no departure before them.
  return mergeLeadIns(analysis, instructions.slice(instructions[1]?.vertexIndex === 0 ? 1 : 0));
}
