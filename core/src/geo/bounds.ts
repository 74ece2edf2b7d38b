import type { Bounds, LatLon } from '../api/models';

export function listCorners({ south, west, north, east }: Bounds): LatLon[] {
  return [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
}

export function isInsideBounds(
  { south, west, north, east }: Bounds,
  { lat, lon }: LatLon,
): boolean {
  const isInsideLon = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return isInsideLon && lat >= south && lat <= north;
}
