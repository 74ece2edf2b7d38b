import { latLonSchema, type LatLon } from '@northstep/core';

type GeoLink =
  { kind: 'point'; point: LatLon; label: string | null } | { kind: 'search'; query: string };

const GEO_URI_PATTERN = /^geo:(?:\/\/)?([^?]*)(?:\?(.*))?$/i;
const QUERY_PARAMETER_PATTERN = /(?:^|&)q=([^&]*)/;
/** "lat,lon", an optional altitude, and either ";parameters" or "(label)". */
const POINT_PATTERN =
  /^([+-]?\d+(?:\.\d+)?),\s*([+-]?\d+(?:\.\d+)?)(?:,[+-]?[\d.]+)?(?:;.*|\s*\((.*)\))?$/;

/** A malformed percent sequence, as in "100% Pizza", stays as typed. */
function decodeText(text: string): string {
  try {
    return decodeURIComponent(text).trim();
  } catch {
    return text.trim();
  }
}

function parsePoint(text: string): GeoLink | null {
  const [, lat, lon, label] = POINT_PATTERN.exec(text) ?? [];
  const point = latLonSchema.safeParse({ lat: Number(lat), lon: Number(lon) }).data;
  // Senders write 0,0 when they have no coordinates.
  if (!point || (point.lat === 0 && point.lon === 0)) {
    return null;
  }
  return { kind: 'point', point, label: label?.trim() || null };
}

/** Parses an RFC 5870 URI with Android's `q` extension. Returns null when it names nothing. */
export function parseGeoUri(uri: string): GeoLink | null {
  const [, path = '', queryString = ''] = GEO_URI_PATTERN.exec(uri) ?? [];
  const query = decodeText(
    (QUERY_PARAMETER_PATTERN.exec(queryString)?.[1] ?? '').replace(/\+/g, ' '),
  );
  if (query !== '') {
    return parsePoint(query) ?? { kind: 'search', query };
  }
  return parsePoint(decodeText(path));
}
