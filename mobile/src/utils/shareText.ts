import { formatCoordinates, type LatLon } from '@northstep/core';

/** Returns the message for a shared place or position: its name, its coordinates and a map link. */
export function formatShareText(name: string, point: LatLon): string {
  const coordinates = formatCoordinates(point);
  const mapUrl = `https://www.google.com/maps/search/?api=1&query=${coordinates.replace(' ', '')}`;
  return `${name}\n${coordinates}\n${mapUrl}`;
}
