import type { LatLon } from '../api/models';
import { computeDistanceM, METERS_PER_DEGREE, wrapDegrees } from './geodesy';

/** A polyline of at least two points, with each point's distance from the start. */
export interface Path {
  points: readonly LatLon[];
  offsetsM: readonly number[];
  lengthM: number;
}

export interface Projection {
  /** Distance along the path to the projected point. */
  offsetM: number;
  /** Distance between the point and its projection. */
  distanceM: number;
}

export function buildPath(points: readonly LatLon[]): Path {
  let lengthM = 0;
  const offsetsM = points.map((point, index) => {
    lengthM += computeDistanceM(points[index - 1] ?? point, point);
    return lengthM;
  });
  return { points, offsetsM, lengthM };
}

/** Returns the index of the segment that contains `offsetM`, clamped to the path. */
export function findSegmentIndex({ offsetsM }: Path, offsetM: number): number {
  let lowIndex = 0;
  let highIndex = offsetsM.length - 2;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (offsetsM[middleIndex]! <= offsetM) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

/** Returns the point at `offsetM`, clamped to the path. */
export function interpolatePoint(path: Path, offsetM: number): LatLon {
  const index = findSegmentIndex(path, offsetM);
  const start = path.points[index]!;
  const end = path.points[index + 1]!;
  const segmentLengthM = path.offsetsM[index + 1]! - path.offsetsM[index]!;
  const ratio =
    segmentLengthM > 0 ? clamp((offsetM - path.offsetsM[index]!) / segmentLengthM, 0, 1) : 0;
  return {
    lat: start.lat + (end.lat - start.lat) * ratio,
    lon: wrapDegrees(start.lon + wrapDegrees(end.lon - start.lon) * ratio),
  };
}

/** Returns the part of the path between two offsets, with interpolated ends. */
export function slicePath(path: Path, startM: number, endM: number): LatLon[] {
  const innerPoints = path.points.slice(
    findSegmentIndex(path, startM) + 1,
    findSegmentIndex(path, endM) + 1,
  );
  return [interpolatePoint(path, startM), ...innerPoints, interpolatePoint(path, endM)];
}

/**
 * Projects `point` onto one segment in the tangent plane at `point`.
 * Turf's nearestPointOnLine takes about 167 µs per route, which exceeds the 50 µs budget per fix.
 */
export function projectOntoSegment(path: Path, segmentIndex: number, point: LatLon): Projection {
  const start = path.points[segmentIndex]!;
  const end = path.points[segmentIndex + 1]!;
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos((point.lat * Math.PI) / 180);
  const startX = wrapDegrees(start.lon - point.lon) * metersPerLonDegree;
  const startY = (start.lat - point.lat) * METERS_PER_DEGREE;
  const deltaX = wrapDegrees(end.lon - start.lon) * metersPerLonDegree;
  const deltaY = (end.lat - start.lat) * METERS_PER_DEGREE;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const ratio =
    squaredLength > 0 ? clamp(-(startX * deltaX + startY * deltaY) / squaredLength, 0, 1) : 0;
  const startOffsetM = path.offsetsM[segmentIndex]!;
  return {
    offsetM: startOffsetM + (path.offsetsM[segmentIndex + 1]! - startOffsetM) * ratio,
    distanceM: Math.sqrt((startX + deltaX * ratio) ** 2 + (startY + deltaY * ratio) ** 2),
  };
}

/** Returns the nearest projection over all segments. */
export function projectOntoPath(path: Path, point: LatLon): Projection {
  let nearest = projectOntoSegment(path, 0, point);
  for (let index = 1; index < path.points.length - 1; index++) {
    const projection = projectOntoSegment(path, index, point);
    if (projection.distanceM < nearest.distanceM) {
      nearest = projection;
    }
  }
  return nearest;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
