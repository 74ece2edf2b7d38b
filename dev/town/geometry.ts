/** Planar geometry in metres east (x) and north (y) of the town's centre. */
export interface Point {
  x: number;
  y: number;
}

export type Line = readonly Point[];
export type Segment = readonly [Point, Point];

export const createPoint = (x: number, y: number): Point => ({ x, y });

export const translatePoint = (point: Point, deltaX: number, deltaY: number): Point =>
  createPoint(point.x + deltaX, point.y + deltaY);

export const measureDistance = (from: Point, to: Point): number =>
  ((to.x - from.x) ** 2 + (to.y - from.y) ** 2) ** 0.5;

/** Returns radians counterclockwise from east. */
export const measureAngle = (from: Point, to: Point): number =>
  Math.atan2(to.y - from.y, to.x - from.x);

export const interpolateSegment = (from: Point, to: Point, ratio: number): Point =>
  translatePoint(from, (to.x - from.x) * ratio, (to.y - from.y) * ratio);

export const moveToward = (from: Point, to: Point, distanceM: number): Point =>
  interpolateSegment(from, to, distanceM / measureDistance(from, to));

/** Moves `point` to the right of the direction `angleRad`. */
export const offsetPoint = (point: Point, angleRad: number, offsetM: number): Point =>
  translatePoint(point, Math.sin(angleRad) * offsetM, -Math.cos(angleRad) * offsetM);

export const listSegments = (line: Line): Segment[] =>
  line.slice(1).map((point, index) => [line[index]!, point]);

export const measureLength = (line: Line): number =>
  listSegments(line).reduce((sumM, segment) => sumM + measureDistance(...segment), 0);

export function interpolateLine(line: Line, offsetM: number): Point {
  let remainingM = offsetM;
  for (const [start, end] of listSegments(line)) {
    if (remainingM < measureDistance(start, end)) {
      return moveToward(start, end, remainingM);
    }
    remainingM -= measureDistance(start, end);
  }
  return line.at(-1)!;
}

export function findNearestPoint(line: Line, point: Point): Point {
  const projections = listSegments(line).map(([start, end]) => {
    const dotProduct =
      (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
    const ratio = dotProduct / measureDistance(start, end) ** 2;
    return interpolateSegment(start, end, ratio < 0 ? 0 : ratio > 1 ? 1 : ratio);
  });
  return projections.reduce((nearest, projection) =>
    measureDistance(projection, point) < measureDistance(nearest, point) ? projection : nearest,
  );
}

export const measureDistanceToLine = (line: Line, point: Point): number =>
  measureDistance(findNearestPoint(line, point), point);

/** Intersects the infinite lines through two segments. Returns null if they are parallel. */
export function intersectLines([a, b]: Segment, [c, d]: Segment): Point | null {
  const determinant = (b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x);
  if (determinant ** 2 < 1e-12) {
    return null;
  }
  const ratio = ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) / determinant;
  return interpolateSegment(a, b, ratio);
}

/** Applies the even-odd rule to a closed ring. */
export function containsPoint(ring: Line, { x, y }: Point): boolean {
  const crossedSegments = listSegments(ring).filter(
    ([a, b]) => a.y > y !== b.y > y && x < a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x),
  );
  return crossedSegments.length % 2 === 1;
}

export function computeCentroid(points: Line): Point {
  const sum = points.reduce((total, { x, y }) => translatePoint(total, x, y));
  return createPoint(sum.x / points.length, sum.y / points.length);
}

export const closeRing = (points: Line): Line => [...points, points[0]!];

/** Returns a closed counterclockwise ring that starts in the east. */
export function createEllipse(center: Point, radiusXM: number, radiusYM: number): Line {
  const vertexCount = 32;
  return closeRing(
    Array.from({ length: vertexCount }, (_, index) => {
      const angleRad = (2 * Math.PI * index) / vertexCount;
      return translatePoint(center, Math.cos(angleRad) * radiusXM, Math.sin(angleRad) * radiusYM);
    }),
  );
}

/** Returns a closed ring with a vertex in the middle of its north side, where a door can go. */
export function createRectangle(northCenter: Point, widthM: number, depthM: number): Line {
  return closeRing([
    northCenter,
    translatePoint(northCenter, -widthM / 2, 0),
    translatePoint(northCenter, -widthM / 2, -depthM),
    translatePoint(northCenter, widthM / 2, -depthM),
    translatePoint(northCenter, widthM / 2, 0),
  ]);
}

/** Samples the Catmull-Rom spline through `controlPoints` between `index` and `index + 1`. */
export function sampleSpline(controlPoints: Line, index: number): Line {
  const segmentCount = 8;
  const start = controlPoints[index]!;
  const end = controlPoints[index + 1]!;
  const previous = controlPoints[index - 1] ?? interpolateSegment(start, end, -1);
  const next = controlPoints[index + 2] ?? interpolateSegment(start, end, 2);
  const innerPoints = Array.from({ length: segmentCount - 1 }, (_, sampleIndex) => {
    const t = (sampleIndex + 1) / segmentCount;
    const evaluateAxis = (axis: keyof Point) =>
      (2 * t ** 3 - 3 * t ** 2 + 1) * start[axis] +
      (-2 * t ** 3 + 3 * t ** 2) * end[axis] +
      ((t ** 3 - 2 * t ** 2 + t) * (end[axis] - previous[axis])) / 2 +
      ((t ** 3 - t ** 2) * (next[axis] - start[axis])) / 2;
    return createPoint(evaluateAxis('x'), evaluateAxis('y'));
  });
  return [start, ...innerPoints, end];
}

export const createCurve = (controlPoints: Line): Line => [
  controlPoints[0]!,
  ...controlPoints.slice(1).flatMap((_, index) => sampleSpline(controlPoints, index).slice(1)),
];
