import { latLonSchema, type LatLon } from '../api/models';

/** Five decimals resolve about 1 m. */
export function formatCoordinates({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

const DECIMAL_DEGREES_PATTERN = String.raw`\d{1,3}[.,]\d+ ?°?`;
const BELOW_SIXTY_PATTERN = String.raw`[0-5]?\d(?:[.,]\d+)?`;
const SEXAGESIMAL_PATTERN = String.raw`\d{1,3}° ?${BELOW_SIXTY_PATTERN}['′’](?: ?${BELOW_SIXTY_PATTERN}["″”])?`;
const ORDINATE_PATTERN = String.raw`[+\-−]?(?:${SEXAGESIMAL_PATTERN}|${DECIMAL_DEGREES_PATTERN})`;
const LATITUDE_PATTERN = `${ORDINATE_PATTERN} ?[NS]?|[NS] ?${ORDINATE_PATTERN}`;
const LONGITUDE_PATTERN = `${ORDINATE_PATTERN} ?[EW]?|[EW] ?${ORDINATE_PATTERN}`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^\(? ?(${LATITUDE_PATTERN}) ?[,; ] ?(${LONGITUDE_PATTERN}) ?\)?$`,
  'i',
);

function parseOrdinate(text: string): number {
  const numbers = text.replace(/,/g, '.').match(/[\d.]+/g) ?? [];
  const [degrees = 0, minutes = 0, seconds = 0] = numbers.map(Number);
  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  return /[-−SW]/i.test(text) ? -magnitudeDeg : magnitudeDeg;
}

/**
 * Parses coordinates as map apps copy them: "60.17, 24.94", "60,17 24,94", "60.17° N, 24.94° E",
 * "N 60.17 E 24.94" or 60°10'12"N 24°56'24"E.
 */
export function parseCoordinates(text: string): LatLon | null {
  // Collapsing whitespace first keeps the pattern from backtracking over long runs of it.
  const match = COORDINATES_PATTERN.exec(text.trim().replace(/\s+/g, ' '));
  if (!match) {
    return null;
  }
  const point = { lat: parseOrdinate(match[1]!), lon: parseOrdinate(match[2]!) };
  return latLonSchema.safeParse(point).data ?? null;
}
