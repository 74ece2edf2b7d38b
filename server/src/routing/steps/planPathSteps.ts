import type { LatLon } from '@northstep/core';
import type { Surroundings } from '../surroundings/createSurroundings';
import type { Structure } from '../surroundings/MapFeature';
import type { RouteAnalysis } from './analyzeRoute';
import { isEnclosed, type Segment } from './describeSegments';
import { findDecisionPoints } from './findDecisionPoints';
import { findLandmark } from './findLandmark';
import { formatInstruction } from './formatInstruction';
import { getLengthM } from './intervals';
import { planArrival } from './planArrival';
import type { PlannedStep } from './PlannedStep';
import { selectInstructions } from './selectInstructions';

/** A culvert or a doorway is shorter than this. */
const MIN_STRUCTURE_LENGTH_M = 8;
const MENTIONED_STRUCTURES = ['underpass', 'indoor', 'bridge', 'passage'] as const;

function findStructure(segments: readonly Segment[]): Structure | null {
  const sumLengthM = (structure: Structure) =>
    segments
      .filter(segment => segment.structure === structure)
      .reduce((sumM, segment) => sumM + getLengthM(segment), 0);
  return MENTIONED_STRUCTURES.find(kind => sumLengthM(kind) >= MIN_STRUCTURE_LENGTH_M) ?? null;
}

/** Writes the steps of a walking or cycling route. */
export function planPathSteps(
  analysis: RouteAnalysis,
  surroundings: Surroundings,
  destination: LatLon,
  departureVerb: string,
): PlannedStep[] {
  const { path, segments } = analysis;
  const { instructions, approachEndM } = selectInstructions(analysis, findDecisionPoints(analysis));

  let previousLandmarkName: string | null = null;
  const steps = instructions.map(({ vertexIndex, action, label }, index): PlannedStep => {
    const next = instructions[index + 1];
    const structure = findStructure(segments.slice(vertexIndex, next?.vertexIndex));
    const structureBefore = segments[vertexIndex - 1]?.structure ?? null;
    const isSameLabel = label !== null && label.name === instructions[index - 1]?.label?.name;
    const isWayNamed = label !== null && !(isSameLabel && label.relation === 'park');
    const canUseLandmark =
      ['turn', 'double_turn', 'fork'].includes(action.type) && !isEnclosed(structureBefore);
    const landmarkName =
      canUseLandmark && !isWayNamed
        ? findLandmark(surroundings, path.points[vertexIndex]!, previousLandmarkName)
        : null;
    previousLandmarkName = landmarkName;
    const nextName =
      next?.action.type === 'cross' ? next.action.crossing.streetName : next?.label?.name;

    const [maneuver, instruction] = formatInstruction(action, {
      departureVerb,
      label,
      isSameLabel,
      landmarkName,
      towardName: next ? (nextName ?? null) : 'your destination',
      structure,
      isInsideStructure: structure !== null && structure === structureBefore,
    });
    const isStreet = label?.relation === 'on' || label?.relation === 'along';
    const crossedName = action.type === 'cross' && action.isWholeStep && action.crossing.streetName;
    return {
      vertexIndex,
      maneuver,
      instruction,
      streetName: isStreet ? label.name : crossedName || null,
    };
  });
  return [...steps, planArrival(path, destination, approachEndM)];
}
