import { findSegmentIndex } from '@northstep/core';
import type { Action } from './Action';
import type { RouteAnalysis } from './analyzeRoute';
import { chooseAction } from './chooseAction';
import type { Label } from './describeSegments';
import type { Crossing } from './findCrossings';
import { MIN_STEP_LENGTH_M, type DecisionPoint } from './findDecisionPoints';
import { computeGapM, type Interval } from './intervals';
import { findMainLabel } from './labels';
import { computeChordBearingDeg } from './pathAngles';

/** From a corner to the centre line of the street that is crossed there. */
const CROSSING_REACH_M = 20;
const MAX_CROSSING_STEP_LENGTH_M = 40;
/** "Continue onto X" is not worth a step when the next instruction follows sooner than this. */
const MIN_CONTINUE_LENGTH_M = 50;
const DEPARTURE_WINDOW_M = 20;

export interface Instruction {
  vertexIndex: number;
  action: Action;
  /** The name of the way that follows the action. */
  label: Label | null;
}

const isStreet = (label: Label | null) => label?.relation === 'on' || label?.relation === 'along';

/** Returns the offset at which the action is due: the corner of a turn, else the first corner. */
function findActionOffsetM({ startM, corners }: DecisionPoint, action: Action): number {
  const findStrongestCornerM = (sign: number) =>
    corners.toSorted((a, b) => (b.angleDeg - a.angleDeg) * sign)[0]?.offsetM ?? startM;
  if (action.type === 'turn') {
    return findStrongestCornerM(Math.sign(action.angleDeg));
  }
  if (action.type === 'cross' && !action.entrySide && action.exitSide) {
    return findStrongestCornerM(action.exitSide === 'left' ? -1 : 1);
  }
  return startM;
}

function findVertexIndex({ path }: RouteAnalysis, offsetM: number): number {
  return findSegmentIndex(path, offsetM);
}

/** Decides at which of `points` a step starts, and what the traveller does there. */
export function selectInstructions(
  analysis: RouteAnalysis,
  allPoints: readonly DecisionPoint[],
): { instructions: Instruction[]; approachEndM: number } {
  const { path, segments, crossings, connectorLengthM } = analysis;
  const findLabel = (interval: Interval) => findMainLabel(segments, crossings, interval);

  const isAtStart = (point: DecisionPoint) => !point.isRequired && point.startM < MIN_STEP_LENGTH_M;
  const isAtEnd = (point: DecisionPoint) =>
    !point.facility && !isAtStart(point) && point.startM > path.lengthM - MIN_STEP_LENGTH_M;
  const points = allPoints.filter(point => !isAtStart(point) && !isAtEnd(point));
  const departureM = allPoints.findLast(point => isAtStart(point) && point.corners[0])?.endM ?? 0;
  const approachEndM =
    allPoints.find(point => isAtEnd(point) && point.corners[0])?.startM ?? path.lengthM;

  const firstLegEndM = points[0]?.startM ?? path.lengthM;
  const bearingEndM = Math.min(departureM + DEPARTURE_WINDOW_M, firstLegEndM || path.lengthM);
  const instructions: Instruction[] = [
    {
      vertexIndex: 0,
      action: { type: 'depart', bearingDeg: computeChordBearingDeg(path, departureM, bearingEndM) },
      label: connectorLengthM > 0 ? null : findLabel({ startM: departureM, endM: firstLegEndM }),
    },
  ];

  let crossedUntilM = departureM;
  for (const [index, point] of points.entries()) {
    const previous = instructions.at(-1)!;
    const next = points[index + 1];
    const leg = { startM: point.endM, endM: next?.startM ?? path.lengthM };
    const legLengthM = leg.endM - leg.startM;
    const labelAfter = findLabel(leg) ?? findLabel({ ...leg, startM: point.startM });
    const labelBefore = previous.label;

    // Side streets are crossed in passing. A crossing matters when it changes the side of the
    // street that is left or joined, or when it lies between two paths.
    const isRelevant = ({ streetName }: Crossing) =>
      [labelBefore?.name, labelAfter?.name].includes(streetName) ||
      (labelBefore?.name !== labelAfter?.name && !(isStreet(labelBefore) && isStreet(labelAfter)));
    const ownCrossings = crossings.filter(
      crossing =>
        crossing.offsetM > crossedUntilM &&
        crossing.offsetM < leg.endM &&
        computeGapM(point, crossing.offsetM) <= CROSSING_REACH_M &&
        isRelevant(crossing),
    );
    const crossing = ownCrossings[0] ?? null;
    const isCrossingWholeStep =
      crossing !== null &&
      crossing.offsetM > point.endM &&
      legLengthM <= MAX_CROSSING_STEP_LENGTH_M &&
      Boolean(next?.corners[0]);

    const context = { point, labelBefore, labelAfter, crossing, isCrossingWholeStep };
    const action = chooseAction(analysis, context);
    const isMinor =
      !point.isRequired &&
      (action?.type === 'continue' || (action?.type === 'cross' && !point.corners[0]));
    if (!action || (isMinor && legLengthM < MIN_CONTINUE_LENGTH_M && next)) {
      continue;
    }
    if (action.type === 'cross') {
      crossedUntilM = isCrossingWholeStep ? leg.endM : ownCrossings.at(-1)!.offsetM;
    }
    instructions.push({
      vertexIndex: findVertexIndex(analysis, findActionOffsetM(point, action)),
      action,
      label: isCrossingWholeStep && action.type === 'cross' ? null : labelAfter,
    });
  }
  return { instructions, approachEndM };
}
