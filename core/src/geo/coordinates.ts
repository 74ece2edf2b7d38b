import { latLonSchema, type LatLon } from '../api/models';

/** Five decimals resolve about 1 m. */
export function formatCoordinates({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

const ORDINATE_PATTERN = String.raw`([+\-−]?\d{1,3}[.,]\d+)\s*°?\s*`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^\(?\s*${ORDINATE_PATTERN}([NS])?\s*[,;\s]\s*${ORDINATE_PATTERN}([EW])?\s*\)?$`,
  'i',
);

function parseOrdinate(digits: string, hemisphere = ''): number {
  const value = Number(digits.replace(',', '.').replace('−', '-'));
  return /[SW]/i.test(hemisphere) ? -Math.abs(value) : value;
}

/** Parses decimal degrees as map apps copy them: "60.17, 24.94", "60,17 24,94", "60.17° N, 24.94° E". */
export function parseCoordinates(text: string): LatLon | null {
  const match = COORDINATES_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const point = {
    lat: parseOrdinate(match[1]!, match[2]),
    lon: parseOrdinate(match[3]!, match[4]),
  };
  return latLonSchema.safeParse(point).data ?? null;
}
