import { METERS_PER_DEGREE, type LatLon } from '@northstep/core';

/** Each size divides 360, so that columns wrap around at the 180th meridian. */
const CELL_SIZES_DEG = [0.025, 0.1, 0.4, 2, 10];

/** The index in CELL_SIZES_DEG of the cells that make up a user's region. */
export const REGION_LEVEL = 2;

function formatCellTerm({ lat, lon }: LatLon, sizeDeg: number, rowOffset = 0, columnOffset = 0) {
  const columnCount = Math.round(360 / sizeDeg);
  const row = Math.floor((lat + 90) / sizeDeg) + rowOffset;
  const column = (Math.floor((lon + 180) / sizeDeg) + columnOffset + columnCount) % columnCount;
  return `#${sizeDeg}/${row}/${column}`;
}

/** Returns the index terms of the cells that contain `point`, one per size. */
export function listCellTerms(point: LatLon): string[] {
  return CELL_SIZES_DEG.map(sizeDeg => formatCellTerm(point, sizeDeg));
}

export interface SearchArea {
  cellTerms: string[];
  /** Every point within this distance of the centre lies in one of the cells. */
  radiusM: number;
}

/** Returns blocks of 3 × 3 cells around `center`, smallest first. */
export function listSearchAreas(center: LatLon): SearchArea[] {
  const offsets = [-1, 0, 1];
  return CELL_SIZES_DEG.map(sizeDeg => {
    const polewardLat = Math.min(90, Math.abs(center.lat) + sizeDeg);
    return {
      cellTerms: offsets.flatMap(rowOffset =>
        offsets.map(columnOffset => formatCellTerm(center, sizeDeg, rowOffset, columnOffset)),
      ),
      radiusM: sizeDeg * METERS_PER_DEGREE * Math.cos((polewardLat * Math.PI) / 180),
    };
  });
}
