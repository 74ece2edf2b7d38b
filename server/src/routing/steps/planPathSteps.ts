import type { LatLon } from '@northstep/core';
import type { Surroundings } from '../surroundings/Surroundings';
import type { Structure } from '../surroundings/MapFeature';
import type { EngineRoute } from '../valhalla/EngineRoute';
import { analyzeRoute } from './analyzeRoute';
import { isEnclosed, isWayLabel, type Segment } from './describeSegments';
import { findDecisionPoints, MIN_STEP_LENGTH_M, type DecisionPoint } from './findDecisionPoints';
import { findLandmark } from './findLandmark';
import { formatInstruction } from './formatInstruction';
import { getLengthM } from './intervals';
import { planArrival } from './planArrival';
import type { PlannedStep } from './PlannedStep';
import { selectInstructions, type Instruction } from './selectInstructions';

/** A culvert or a doorway is shorter than this. */
const MIN_STRUCTURE_LENGTH_M = 8;
const MENTIONED_STRUCTURES = ['underpass', 'indoor', 'bridge', 'passage'] as const;
const DEPARTURE_VERBS = { walk: 'Walk', bike: 'Cycle' };

function findStructure(segments: readonly Segment[]): Structure | null {
  const sumLengthM = (structure: Structure) =>
    segments
      .filter(segment => segment.structure === structure)
      .reduce((sumM, segment) => sumM + getLengthM(segment), 0);
  return MENTIONED_STRUCTURES.find(kind => sumLengthM(kind) >= MIN_STRUCTURE_LENGTH_M) ?? null;
}

function getStreetName({ action, label }: Instruction): string | null {
  if (label && isWayLabel(label)) {
    return label.name;
  }
  return action.type === 'cross' && action.isWholeStep ? action.crossing.streetName : null;
}

/** Returns the name of what the traveller meets at the start of `instruction`. */
function getTargetName({ action, label }: Instruction): string | undefined {
  if (action.type === 'facility') {
    return `the ${action.facility.kind}`;
  }
  return action.type === 'cross' ? action.crossing.streetName : label?.name;
}

/** Writes the steps of a walking or cycling route. */
export function planPathSteps(
  route: EngineRoute,
  surroundings: Surroundings,
  destination: LatLon,
  mode: keyof typeof DEPARTURE_VERBS,
): PlannedStep[] {
  const analysis = analyzeRoute(route, surroundings);
  const { path, segments } = analysis;

  // A corner in the last metres is replaced by the side on which the destination lies.
  const isAtEnd = ({ facility, startM }: DecisionPoint) =>
    !facility && startM > Math.max(path.lengthM - MIN_STEP_LENGTH_M, analysis.connectorLengthM);
  const points = findDecisionPoints(analysis);
  const lastCorner = points.find(point => isAtEnd(point) && point.corners.length > 0);
  const instructions = selectInstructions(
    analysis,
    points.filter(point => !isAtEnd(point)),
  );

  // Street-level landmarks are invisible from indoors, and one landmark marks only one turn.
  let previousLandmarkName: string | null = null;
  const findVisibleLandmark = (vertexIndex: number) =>
    isEnclosed(segments[vertexIndex - 1]?.structure ?? null)
      ? null
      : findLandmark(surroundings, path.points[vertexIndex]!, previousLandmarkName);

  const steps = instructions.map((instruction, index): PlannedStep => {
    const { vertexIndex, action, label } = instruction;
    const next = instructions[index + 1];
    const previousName = instructions[index - 1]?.label?.name;
    const isSameLabel = label !== null && label.name === previousName;
    const structure = findStructure(segments.slice(vertexIndex, next?.vertexIndex));

    const needsLandmark = !isWayLabel(label) && (!label || isSameLabel);
    const isTurn = ['turn', 'double_turn', 'fork'].includes(action.type);
    const landmarkName = needsLandmark && isTurn ? findVisibleLandmark(vertexIndex) : null;
    previousLandmarkName = landmarkName;

    const targetName = next ? getTargetName(next) : 'your destination';
    const isTargetNew = targetName && targetName !== label?.name && targetName !== previousName;
    const canAimAtLandmark = next && !label && action.type !== 'connect';
    const text = formatInstruction(action, {
      departureVerb: DEPARTURE_VERBS[mode],
      label,
      isSameLabel,
      landmarkName,
      towardName: isTargetNew
        ? targetName
        : canAimAtLandmark
          ? findVisibleLandmark(next.vertexIndex)
          : null,
      structure,
      isInsideStructure: structure === segments[vertexIndex - 1]?.structure,
    });
    return { vertexIndex, ...text, streetName: getStreetName(instruction) };
  });
  return [...steps, planArrival(path, destination, lastCorner?.startM)];
}
