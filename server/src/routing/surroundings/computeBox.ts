import { METERS_PER_DEGREE, type LatLon } from '@northstep/core';
import type { BBox } from 'rbush';

/** Returns the bounding box of `points`, with x as longitude and y as latitude. */
export function computeBox(points: readonly LatLon[], paddingM = 0): BBox {
  const latPadding = paddingM / METERS_PER_DEGREE;
  const lonPadding = latPadding / Math.cos((points[0]!.lat * Math.PI) / 180);
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { lat, lon } of points) {
    box.minX = Math.min(box.minX, lon - lonPadding);
    box.minY = Math.min(box.minY, lat - latPadding);
    box.maxX = Math.max(box.maxX, lon + lonPadding);
    box.maxY = Math.max(box.maxY, lat + latPadding);
  }
  return box;
}
