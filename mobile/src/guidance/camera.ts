import { computeDistanceM, type LatLon, type TravelMode } from '@northstep/core';
import type { MapCamera } from '../services/map';
import { AHEAD_LINE_LENGTH_M } from './bearing';

export const RECENTER_HALF_SCREEN_RATIO = 0.3;
export const RECENTER_DURATION_MS = 300;
export const CAMERA_PAUSE_MS = 10_000;

/** On-screen length of the ahead line at the zoom where navigation opens. */
export const AHEAD_LINE_LENGTH_PT: Record<TravelMode, number> = { walk: 35, bike: 18, car: 6 };

/** The equator's length over the 256 pt that the world spans at zoom 0. */
const EQUATOR_METERS_PER_PT = 156_543.034;

export function computeMetersPerPt(lat: number, zoom: number): number {
  return (EQUATOR_METERS_PER_PT * Math.cos((lat * Math.PI) / 180)) / 2 ** zoom;
}

export function computeNavigationZoom(mode: TravelMode, lat: number): number {
  const metersPerPt = AHEAD_LINE_LENGTH_M / AHEAD_LINE_LENGTH_PT[mode];
  return Math.log2(computeMetersPerPt(lat, 0) / metersPerPt);
}

export function shouldRecenter(camera: MapCamera, position: LatLon, screenHeightPt: number) {
  const distancePt =
    computeDistanceM(camera.center, position) / computeMetersPerPt(position.lat, camera.zoom);
  return distancePt > (RECENTER_HALF_SCREEN_RATIO * screenHeightPt) / 2;
}
