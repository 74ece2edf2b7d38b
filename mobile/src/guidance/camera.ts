import type { LatLon, TravelMode } from '@northstep/core';
import type { MapCamera } from '../services/map';
import { computeMetersPerPoint, computeScreenOffset } from '../utils/mapCamera';
import { AHEAD_LINE_LENGTH_M } from './bearing';

const RECENTER_HALF_SCREEN_RATIO = 0.3;
export const CAMERA_PAUSE_MS = 10_000;

/** On-screen length of the ahead line at the zoom where navigation opens. */
const AHEAD_LINE_LENGTH_PT: Record<TravelMode, number> = { walk: 35, bike: 18, car: 6 };

export function computeNavigationZoom(mode: TravelMode, lat: number): number {
  const metersPerPoint = AHEAD_LINE_LENGTH_M / AHEAD_LINE_LENGTH_PT[mode];
  return Math.log2(computeMetersPerPoint(lat, 0) / metersPerPoint);
}

export function shouldRecenter(camera: MapCamera, position: LatLon, screenHeightPt: number) {
  const { x, y } = computeScreenOffset(camera, position);
  return Math.hypot(x, y) > (RECENTER_HALF_SCREEN_RATIO * screenHeightPt) / 2;
}
