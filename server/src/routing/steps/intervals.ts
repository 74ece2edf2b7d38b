import type { EngineRoute } from '../valhalla/EngineRoute';

export interface Interval {
  startM: number;
  endM: number;
}

export const getLengthM = ({ startM, endM }: Interval) => endM - startM;

/** Returns the part of the route that the engine's step `index` covers. */
export const getEngineStepInterval = ({ path, steps }: EngineRoute, index: number): Interval => ({
  startM: path.offsetsM[steps[index]!.vertexIndex]!,
  endM: path.offsetsM[steps[index + 1]?.vertexIndex ?? path.points.length - 1]!,
});

export const computeOverlapM = (left: Interval, right: Interval) =>
  Math.max(0, Math.min(left.endM, right.endM) - Math.max(left.startM, right.startM));

/** Returns 0 for an offset inside the interval. */
export const computeGapM = ({ startM, endM }: Interval, offsetM: number) =>
  Math.max(0, startM - offsetM, offsetM - endM);

/** Extends each interval over the following ones for as long as `shouldMerge` holds. */
export function mergeIntervals<Item extends Interval>(
  items: readonly Item[],
  shouldMerge: (previous: Item, next: Item) => boolean,
): Item[] {
  const merged: Item[] = [];
  for (const item of items) {
    const previous = merged.at(-1);
    if (previous && shouldMerge(previous, item)) {
      previous.endM = item.endM;
    } else {
      merged.push({ ...item });
    }
  }
  return merged;
}
