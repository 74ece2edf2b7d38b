import type { LatLon } from '@northstep/core';
import type { Surroundings } from '../surroundings/Surroundings';
import type { EngineRoute } from '../valhalla/EngineRoute';
import { analyzeRoute } from './analyzeRoute';
import { chooseWordings } from './chooseWordings';
import { isWayLabel } from './describeSegments';
import { findDecisionPoints, MIN_STEP_LENGTH_M, type DecisionPoint } from './findDecisionPoints';
import { formatInstruction } from './formatInstruction';
import { planArrival } from './planArrival';
import type { PlannedStep } from './PlannedStep';
import { selectInstructions, type Instruction } from './selectInstructions';

const DEPARTURE_VERBS = { walk: 'Walk', bike: 'Cycle' };

function getStreetName({ action, label }: Instruction): string | null {
  if (label && isWayLabel(label)) {
    return label.name;
  }
  return action.type === 'cross' && action.isWholeStep ? action.crossing.streetName : null;
}

/** Writes the steps of a walking or cycling route. */
export function planPathSteps(
  route: EngineRoute,
  surroundings: Surroundings,
  destination: LatLon,
  mode: keyof typeof DEPARTURE_VERBS,
): PlannedStep[] {
  const analysis = analyzeRoute(route, surroundings);
  const { path } = analysis;

  // A corner in the last metres is replaced by the side on which the destination lies.
  const isAtEnd = ({ facility, startM }: DecisionPoint) =>
    !facility && startM > Math.max(path.lengthM - MIN_STEP_LENGTH_M, analysis.connectorLengthM);
  const points = findDecisionPoints(analysis);
  const lastCorner = points.find(point => isAtEnd(point) && point.corners.length > 0);
  const instructions = selectInstructions(
    analysis,
    points.filter(point => !isAtEnd(point)),
  );

  const wordings = chooseWordings(analysis, instructions, surroundings);
  const steps = instructions.map((instruction, index) => ({
    vertexIndex: instruction.vertexIndex,
    streetName: getStreetName(instruction),
    ...formatInstruction(instruction.action, wordings[index]!, DEPARTURE_VERBS[mode]),
  }));
  return [...steps, planArrival(path, destination, lastCorner?.startM)];
}
