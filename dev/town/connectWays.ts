import { computeBox, doBoxesOverlap } from './box';
import type { TownWay } from './features';
import {
  intersectLines,
  listSegments,
  measureDistance,
  measureDistanceToLine,
  type Point,
  type Segment,
} from './geometry';

/** A way that ends this near another way joins it. */
const SNAP_TOLERANCE_M = 0.3;

/** Prefers an existing vertex to a new one beside it. */
function findSharedPoint(first: Segment, second: Segment): Point | undefined {
  const intersection = intersectLines(first, second);
  const isOnBoth = (point: Point) =>
    measureDistanceToLine(first, point) < SNAP_TOLERANCE_M &&
    measureDistanceToLine(second, point) < SNAP_TOLERANCE_M;
  return [...first, ...second, ...(intersection ? [intersection] : [])].find(isOnBoth);
}

const isUnderground = ({ tags }: TownWay) => Number(tags.layer) < 0;

/** Gives ways a shared vertex wherever they cross or touch. Tunnels join at their ends only. */
export function connectWays(ways: readonly TownWay[]): TownWay[] {
  const waySegments = ways.map(way =>
    listSegments(way.points).map(segment => ({
      way,
      segment,
      box: computeBox(segment, SNAP_TOLERANCE_M),
      newPoints: [] as Point[],
    })),
  );
  const surfaceSegments = waySegments
    .flat()
    .filter(({ way }) => !isUnderground(way))
    .sort((first, second) => first.box.minX - second.box.minX);

  surfaceSegments.forEach((first, firstIndex) => {
    for (let index = firstIndex + 1; index < surfaceSegments.length; index++) {
      const second = surfaceSegments[index]!;
      if (second.box.minX > first.box.maxX) {
        break;
      }
      const sharedPoint =
        first.way !== second.way &&
        doBoxesOverlap(first.box, second.box) &&
        findSharedPoint(first.segment, second.segment);
      if (sharedPoint) {
        first.newPoints.push(sharedPoint);
        second.newPoints.push(sharedPoint);
      }
    }
  });

  return ways.map((way, wayIndex) => {
    const points = waySegments[wayIndex]!.flatMap(({ segment: [start, end], newPoints }) => [
      ...[...new Set(newPoints)]
        .filter(point => measureDistance(start, point) > 0)
        .sort((first, second) => measureDistance(start, first) - measureDistance(start, second)),
      end,
    ]);
    return { ...way, points: [way.points[0]!, ...points] };
  });
}
