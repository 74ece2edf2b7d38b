import { findSegmentIndex } from '@northstep/core';
import type { RouteAnalysis } from './analyzeRoute';
import type { Label, Segment } from './describeSegments';
import {
  computeGapM,
  computeOverlapM,
  getLengthM,
  mergeIntervals,
  type Interval,
} from './intervals';

/** A name that applies for less than this is a side street's or a crossing's. */
const MIN_NAMED_RUN_M = 25;
/** A shorter interruption of a name is a junction. */
const MAX_JUNCTION_LENGTH_M = 45;
/** An unnamed segment this near to a crossed street's centre line is part of the crossing. */
const CROSSING_MARGIN_M = 5;

type Run = Interval & { label: Label | null };

const isSameName = (left: Run, right: Run) => left.label?.name === right.label?.name;

const mergeAcrossJunctions = (runs: readonly Run[]) =>
  mergeIntervals(
    runs,
    (previous, next) =>
      isSameName(previous, next) && next.startM - previous.endM < MAX_JUNCTION_LENGTH_M,
  );

/** Returns the offsets at which one name ends and another, or a long unnamed part, begins. */
export function findNameChangesM(segments: readonly Segment[]): number[] {
  const namedRuns = mergeAcrossJunctions(segments.filter(segment => segment.label));
  const runs = mergeAcrossJunctions(namedRuns.filter(run => getLengthM(run) >= MIN_NAMED_RUN_M));
  const routeLengthM = segments.at(-1)!.endM;
  return runs.flatMap((run, index) => {
    const gapBeforeM = run.startM - (runs[index - 1]?.endM ?? 0);
    const hasEnd = index < runs.length - 1 || routeLengthM - run.endM >= MAX_JUNCTION_LENGTH_M;
    return [
      ...(gapBeforeM >= MAX_JUNCTION_LENGTH_M ? [run.startM] : []),
      ...(hasEnd ? [run.endM] : []),
    ];
  });
}

/** Returns the label that holds for more than half of `interval`, not counting street crossings. */
export function findMainLabel(
  { path, segments, crossings }: RouteAnalysis,
  interval: Interval,
): Label | null {
  const counted = segments
    .slice(findSegmentIndex(path, interval.startM), findSegmentIndex(path, interval.endM) + 1)
    .filter(
      segment =>
        segment.label ||
        crossings.every(({ offsetM }) => computeGapM(segment, offsetM) >= CROSSING_MARGIN_M),
    );
  const lengthsM = new Map<string | undefined, number>();
  let totalM = 0;
  for (const segment of counted) {
    const lengthM = computeOverlapM(segment, interval);
    lengthsM.set(segment.label?.name, (lengthsM.get(segment.label?.name) ?? 0) + lengthM);
    totalM += lengthM;
  }
  const main = counted.filter(({ label }) => label && lengthsM.get(label.name)! > totalM / 2);
  // The longest segment decides between "onto" and "along".
  return main.sort((left, right) => getLengthM(right) - getLengthM(left))[0]?.label ?? null;
}
