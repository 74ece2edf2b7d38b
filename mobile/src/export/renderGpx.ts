import { decodePolyline, type LatLon, type RouteOption, type TravelMode } from '@northstep/core';
import { escapeMarkup } from './escapeMarkup';

export const GPX_MIME_TYPE = 'application/gpx+xml';

const TRACK_TYPES: Record<TravelMode, string> = {
  walk: 'walking',
  bike: 'cycling',
  car: 'driving',
};

/** GPX coordinates are xsd:decimal, which has no exponent, and longitudes exclude +180. */
function renderCoordinates({ lat, lon }: LatLon): string {
  return `lat="${lat.toFixed(6)}" lon="${lon.toFixed(6).replace(/^180/, '-180')}"`;
}

/** Renders GPX 1.1 with every step as a waypoint and the polyline as a track. */
export function renderGpx(route: RouteOption, title: string): string {
  const nameElement = `<name>${escapeMarkup(title)}</name>`;
  const waypoints = route.steps.map(
    ({ startLat, startLon, instruction }, index) =>
      `  <wpt ${renderCoordinates({ lat: startLat, lon: startLon })}>` +
      `<name>${index + 1}. ${escapeMarkup(instruction)}</name></wpt>`,
  );
  const trackPoints = decodePolyline(route.polyline).map(
    point => `      <trkpt ${renderCoordinates(point)}/>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Northstep" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata>
    ${nameElement}
    <copyright author="OpenStreetMap contributors">
      <license>https://opendatacommons.org/licenses/odbl/1-0/</license>
    </copyright>
  </metadata>
${waypoints.join('\n')}
  <trk>
    ${nameElement}
    <type>${TRACK_TYPES[route.mode]}</type>
    <trkseg>
${trackPoints.join('\n')}
    </trkseg>
  </trk>
</gpx>
`;
}
