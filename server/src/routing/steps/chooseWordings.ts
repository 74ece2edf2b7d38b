import type { Structure } from '../surroundings/MapFeature';
import type { Surroundings } from '../surroundings/Surroundings';
import type { RouteAnalysis } from './analyzeRoute';
import { isEnclosed, isWayLabel, type Label, type Segment } from './describeSegments';
import { findLandmark } from './findLandmark';
import { getLengthM } from './intervals';
import type { Instruction } from './selectInstructions';

/** A culvert or a doorway is shorter than this. */
const MIN_STRUCTURE_LENGTH_M = 8;
/** A traveller looks for a structure within this distance of the instruction that mentions it. */
const MAX_NEAR_STRUCTURE_DISTANCE_M = 50;
/** A step mentions the first of these that it contains. */
const MENTIONED_STRUCTURES = ['underpass', 'indoor', 'bridge', 'passage'] as const;
const TURN_ACTION_TYPES = ['turn', 'double_turn', 'fork'];

/** What an instruction can say about the way that follows its action. */
export interface Wording {
  label: Label | null;
  /** Whether the previous step has the same label. */
  isSameLabel: boolean;
  /** A landmark at the start of the step. */
  landmarkName: string | null;
  /** What the step leads to. */
  towardName: string | null;
  /** The structure that the step goes over or through. */
  structure: Structure | null;
  /** Whether the step starts inside `structure`, which the previous step has mentioned. */
  isInsideStructure: boolean;
  /** Whether `structure` begins well after the start of the step. */
  isStructureDistant: boolean;
}

function findStructure(segments: readonly Segment[]): Structure | null {
  const structureSegments = segments.filter(segment => segment.structure);
  const sumLengthM = (structure: Structure) =>
    structureSegments.reduce(
      (sumM, segment) => sumM + (segment.structure === structure ? getLengthM(segment) : 0),
      0,
    );
  return MENTIONED_STRUCTURES.find(kind => sumLengthM(kind) >= MIN_STRUCTURE_LENGTH_M) ?? null;
}

function isStructureDistant(segments: readonly Segment[], structure: Structure | null): boolean {
  const first = structure && segments.find(segment => segment.structure === structure);
  return first ? first.startM - segments[0]!.startM > MAX_NEAR_STRUCTURE_DISTANCE_M : false;
}

/** Returns the name of what the traveller meets at the start of `instruction`. */
function getTargetName({ action, label }: Instruction): string | undefined {
  if (action.type === 'facility') {
    return `the ${action.facility.kind}`;
  }
  return action.type === 'cross' ? action.crossing.streetName : label?.name;
}

/** Returns one wording for each instruction. */
export function chooseWordings(
  { path, segments }: RouteAnalysis,
  instructions: readonly Instruction[],
  surroundings: Surroundings,
): Wording[] {
  /** Landmarks at street level are invisible from indoors and from below. */
  function findVisibleLandmark({ vertexIndex }: Instruction, previous?: Wording) {
    // The building or the street that the traveller is already in marks no point along it.
    const excludedNames = [previous?.landmarkName, previous?.label?.name];
    return isEnclosed(segments[vertexIndex - 1]?.structure ?? null)
      ? null
      : findLandmark(surroundings, path.points[vertexIndex]!, excludedNames);
  }

  function findTowardName(instruction: Instruction, next: Instruction, previous?: Wording) {
    const { label, action } = instruction;
    const targetName = getTargetName(next);
    const namesBehind = [label?.name, previous?.label?.name, getTargetName(instruction)];
    if (targetName && !namesBehind.includes(targetName)) {
      return targetName;
    }
    return label || action.type === 'connect' ? null : findVisibleLandmark(next, previous);
  }

  const wordings: Wording[] = [];
  for (const [index, instruction] of instructions.entries()) {
    const { vertexIndex, action, label } = instruction;
    const previous = wordings.at(-1);
    const next = instructions[index + 1];
    const isSameLabel = label !== null && label.name === previous?.label?.name;
    const stepSegments = segments.slice(vertexIndex, next?.vertexIndex);
    const structure = findStructure(stepSegments);
    // A park's name tells the traveller nothing about a second turn inside it.
    const needsLandmark =
      TURN_ACTION_TYPES.includes(action.type) && (!label || (isSameLabel && !isWayLabel(label)));
    wordings.push({
      label,
      isSameLabel,
      landmarkName: needsLandmark ? findVisibleLandmark(instruction, previous) : null,
      towardName: next ? findTowardName(instruction, next, previous) : 'your destination',
      structure,
      isStructureDistant: isStructureDistant(stepSegments, structure),
      isInsideStructure:
        structure === previous?.structure && structure === segments[vertexIndex - 1]?.structure,
    });
  }
  return wordings;
}
