import { EARTH_RADIUS_M, type LatLon } from '@northstep/core';
import { createPoint, type Point } from './geometry';

export const TOWN_NAME = 'Eldermark';
export const TOWN_POSTCODE = '29999';

/** Open country in northern Germany, so country lookup gives access rules and a driving side. */
const TOWN_CENTER: LatLon = { lat: 53.1, lon: 10.1 };
export const TOWN_HALF_WIDTH_M = 780;
export const TOWN_HALF_HEIGHT_M = 620;

export const RIVER_HALF_WIDTH_M = 24;
export const LONG_ROW_Y = 420;
export const STATION_ROAD_Y = -460;

/** Columns A to L, from west to east. */
const COLUMNS_X = [-700, -580, -450, -330, -200, -80, 50, 170, 300, 430, 560, 700];
const COLUMN_SWAY_M = 26;

/** Rows 1 to 9, from north to south. `meanderRatio` is how closely a row follows the river. */
const ROWS = [
  { y: 550, meanderRatio: -0.25 },
  { y: LONG_ROW_Y, meanderRatio: 0 },
  { y: 290, meanderRatio: 0.28 },
  { y: 170, meanderRatio: 0.55 },
  { y: 55, meanderRatio: 0.8 },
  { y: -60, meanderRatio: 1 },
  { y: -190, meanderRatio: 1 },
  { y: -325, meanderRatio: 0.5 },
  { y: STATION_ROAD_Y, meanderRatio: 0 },
];

const computeMeanderM = (x: number) => -70 * Math.sin((x + 150) / 260);

/** The river runs between rows 6 and 7. */
export const computeRiverY = (x: number): number => -125 + computeMeanderM(x);

/** Returns the position of a junction such as "C4" on a grid that is bent to look grown. */
export function locateJunction(junctionId: string): Point {
  const columnIndex = junctionId.charCodeAt(0) - 'A'.charCodeAt(0);
  const columnX = COLUMNS_X[columnIndex];
  const row = ROWS[Number(junctionId.slice(1)) - 1];
  if (columnX === undefined || row === undefined) {
    throw new Error(`junctionId=${junctionId} is outside the grid A1 to L9`);
  }
  const x = columnX + COLUMN_SWAY_M * Math.sin(row.y / 150 + columnIndex * 0.9);
  return createPoint(x, row.y + row.meanderRatio * computeMeanderM(x));
}

/** Rounds to OpenStreetMap's seven decimals. */
export function convertToLatLon({ x, y }: Point): LatLon {
  const degreesPerMeter = 180 / Math.PI / EARTH_RADIUS_M;
  const lat = TOWN_CENTER.lat + y * degreesPerMeter;
  const lon = TOWN_CENTER.lon + (x * degreesPerMeter) / Math.cos((TOWN_CENTER.lat * Math.PI) / 180);
  return { lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7)) };
}
