import { clamp, EARTH_RADIUS_M, wrapDegrees, type LatLon } from '@northstep/core';
import type { MapCamera } from '../services/map';
import { computeRange, type Size } from './dimensions';

export const CAMERA_ANIMATION_MS = 300;

const WORLD_SIZE_AT_ZOOM_0_PT = 256;
const MAX_MERCATOR_LAT = 85.05;
const MIN_ZOOM = 1;
/** Space around fitted points. It keeps a pin, which extends above its point, inside the viewport. */
const FIT_MARGIN_PT = { horizontal: 32, top: 52, bottom: 28 };
/** A viewport smaller than its margins is fitted as if this much were free. */
const MIN_FIT_SIZE_PT = 40;

/** Points to keep in view, and the closest zoom to do it at. */
export interface Framing {
  points: LatLon[];
  maxZoom: number;
}

const toRadians = (angleDeg: number) => (angleDeg * Math.PI) / 180;

export function computeMetersPerPoint(lat: number, zoom: number): number {
  return (
    (2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(lat))) /
    (WORLD_SIZE_AT_ZOOM_0_PT * 2 ** zoom)
  );
}

/** Returns the Web Mercator y, which grows northward, as a fraction of the world's size. */
function projectLatitude(lat: number): number {
  return (
    Math.asinh(Math.tan(toRadians(clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT)))) / (2 * Math.PI)
  );
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh(y * 2 * Math.PI)) * 180) / Math.PI;
}

/** Returns the screen position of `point` relative to the camera's centre, in pt; y grows downward. */
export function computeScreenOffset({ center, zoom }: MapCamera, point: LatLon) {
  const worldSizePt = WORLD_SIZE_AT_ZOOM_0_PT * 2 ** zoom;
  return {
    x: (wrapDegrees(point.lon - center.lon) / 360) * worldSizePt,
    y: (projectLatitude(center.lat) - projectLatitude(point.lat)) * worldSizePt,
  };
}

/** Returns the camera that shows all of a framing's points, at least one, in the unpadded viewport. */
export function computeFittedCamera({ points, maxZoom }: Framing, viewport: Size): MapCamera {
  // Longitudes are relative to the first point, so that points may lie across the 180th meridian.
  const originLon = points[0]!.lon;
  const xRange = computeRange(points.map(({ lon }) => wrapDegrees(lon - originLon) / 360));
  const yRange = computeRange(points.map(({ lat }) => projectLatitude(lat)));
  const widthPt = Math.max(MIN_FIT_SIZE_PT, viewport.width - 2 * FIT_MARGIN_PT.horizontal);
  const heightPt = Math.max(
    MIN_FIT_SIZE_PT,
    viewport.height - FIT_MARGIN_PT.top - FIT_MARGIN_PT.bottom,
  );
  const fittedWorldSizePt = Math.min(widthPt / xRange.extent, heightPt / yRange.extent);
  const zoom = clamp(Math.log2(fittedWorldSizePt / WORLD_SIZE_AT_ZOOM_0_PT), MIN_ZOOM, maxZoom);
  // A single point is centred, unless the viewport is too low for its pin.
  const halfHeightPt = Math.max(0, viewport.height / 2);
  const shiftPt =
    points.length > 1
      ? (FIT_MARGIN_PT.top - FIT_MARGIN_PT.bottom) / 2
      : clamp(FIT_MARGIN_PT.top - halfHeightPt, 0, halfHeightPt);
  return {
    center: {
      lat: unprojectLatitude(yRange.middle + shiftPt / (WORLD_SIZE_AT_ZOOM_0_PT * 2 ** zoom)),
      lon: wrapDegrees(originLon + xRange.middle * 360),
    },
    zoom,
  };
}
