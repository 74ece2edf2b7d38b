import { isWayLabel, type Label } from './describeSegments';
import type { Crossing } from './findCrossings';
import type { DecisionPoint } from './findDecisionPoints';
import { computeGapM } from './intervals';

/** From a corner to the centre line of the street that is crossed there. */
const MAX_CROSSING_GAP_M = 20;
/** Between two corners that are at most this far apart, the route only crosses the street. */
const MAX_CROSSING_STEP_LENGTH_M = 45;

/** A decision point with the names on either side of it. */
export interface Transition {
  point: DecisionPoint;
  nextPoint: DecisionPoint | undefined;
  labelBefore: Label | null;
  labelAfter: Label | null;
}

export interface SelectedCrossing {
  crossing: Crossing;
  /** Whether the next decision point is at the far kerb. */
  isWholeStep: boolean;
  /** The instruction also covers the street's other carriageways, up to this offset. */
  coveredUntilM: number;
}

/** A route cannot cross a street and go straight on along it, so this is a branch of that name. */
function isSideBranch(
  { streetName, isStraight }: Crossing,
  { point, nextPoint, labelAfter }: Transition,
) {
  const isFollowed =
    streetName === labelAfter?.name &&
    (nextPoint?.startM ?? Infinity) - point.endM > MAX_CROSSING_STEP_LENGTH_M;
  return isFollowed && isStraight && point.corners.length === 0;
}

/**
 * Side streets are crossed in passing. A crossing matters when it changes the side of the street
 * that the route leaves or joins, when it leads into or out of a park or an unnamed path, or
 * when it is all that marks a change of name.
 */
function isWorthMentioning(
  { streetName }: Crossing,
  { point, labelBefore, labelAfter }: Transition,
) {
  const isStreetCorner =
    isWayLabel(labelBefore) && isWayLabel(labelAfter) && point.corners.length > 0;
  return (
    [labelBefore?.name, labelAfter?.name].includes(streetName) ||
    (labelBefore?.name !== labelAfter?.name && !isStreetCorner)
  );
}

/** Returns the one of `crossings` that the instruction at the transition names, if any. */
export function selectCrossing(
  crossings: readonly Crossing[],
  transition: Transition,
): SelectedCrossing | null {
  const { point, nextPoint } = transition;
  const legEndM = nextPoint?.startM ?? Infinity;
  const isBetweenCorners =
    point.corners.length > 0 &&
    Boolean(nextPoint?.corners.length) &&
    legEndM - point.endM <= MAX_CROSSING_STEP_LENGTH_M;
  const candidates = crossings.filter(
    crossing =>
      crossing.offsetM < legEndM &&
      (computeGapM(point, crossing.offsetM) <= MAX_CROSSING_GAP_M ||
        (isBetweenCorners && crossing.offsetM > point.endM)) &&
      !isSideBranch(crossing, transition) &&
      isWorthMentioning(crossing, transition),
  );
  // At a street corner both streets may be crossed. The one that the route stays on matters more.
  const crossing =
    candidates.find(({ streetName }) => streetName === transition.labelAfter?.name) ??
    candidates[0];
  if (!crossing) {
    return null;
  }
  const sameStreet = crossings.filter(
    other =>
      other.streetName === crossing.streetName &&
      other.offsetM < Math.min(legEndM, crossing.offsetM + MAX_CROSSING_STEP_LENGTH_M),
  );
  return {
    crossing,
    isWholeStep: isBetweenCorners && crossing.offsetM > point.endM,
    coveredUntilM: sameStreet.at(-1)!.offsetM,
  };
}
