import {
  clamp,
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  computeTurnAngleDeg,
  type LatLon,
} from '@northstep/core';
import { model } from 'geomagnetism';

export const AHEAD_LINE_LENGTH_M = 10;
const MIN_COURSE_DISTANCE_M = 3;
const MIN_HEADING_CHANGE_DEG = 15;

/** The direction of travel between the last two fixes that were far enough apart. */
export interface Course {
  anchor: LatLon;
  bearingDeg: number | null;
}

export function updateCourse(course: Course | null, position: LatLon): Course {
  if (!course) {
    return { anchor: position, bearingDeg: null };
  }
  if (computeDistanceM(course.anchor, position) < MIN_COURSE_DISTANCE_M) {
    return course;
  }
  return { anchor: position, bearingDeg: computeBearingDeg(course.anchor, position) };
}

/** Compares with the heading that is drawn, so that a slow turn accumulates. */
export function shouldRedrawHeading(drawnHeadingDeg: number | null, headingDeg: number): boolean {
  return (
    drawnHeadingDeg === null ||
    Math.abs(computeTurnAngleDeg(drawnHeadingDeg, headingDeg)) >= MIN_HEADING_CHANGE_DEG
  );
}

/** The World Magnetic Model 2025 throws outside this period. Declination drifts about 0.2° a year. */
const MAGNETIC_MODEL_START_MS = Date.UTC(2025, 0);
const MAGNETIC_MODEL_END_MS = Date.UTC(2029, 10);

/** Returns the angle from true north to magnetic north; east is positive. */
export function computeDeclinationDeg({ lat, lon }: LatLon, timeMs: number): number {
  const date = new Date(clamp(timeMs, MAGNETIC_MODEL_START_MS, MAGNETIC_MODEL_END_MS));
  return model(date).point([lat, lon]).decl;
}

export function computeTrueHeadingDeg(magneticHeadingDeg: number, declinationDeg: number): number {
  return (magneticHeadingDeg + declinationDeg + 360) % 360;
}

/** Returns `dotCount` evenly spaced points ahead of `position`. The last is AHEAD_LINE_LENGTH_M away. */
export function computeAheadDots(position: LatLon, bearingDeg: number, dotCount: number): LatLon[] {
  return Array.from({ length: dotCount }, (_, index) =>
    computeDestination(position, bearingDeg, (AHEAD_LINE_LENGTH_M * (index + 1)) / dotCount),
  );
}
