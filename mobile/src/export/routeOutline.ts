import { decodePolyline } from '@northstep/core';
import { computeScreenOffset, type ViewportSize } from '../utils/mapCamera';

export const OUTLINE_STROKE_WIDTH = 3;
export const OUTLINE_END_RADIUS = 3.5;

/** The free border on each side, as a fraction of the shorter side. */
const MARGIN_RATIO = 1 / 6;

interface Position {
  x: number;
  y: number;
}

/** The route's shape as SVG geometry, north-up and centred in a view box. */
export interface RouteOutline {
  viewBox: string;
  pathData: string;
  start: Position;
  end: Position;
}

function measureAxis(positions: Position[], axis: keyof Position) {
  const min = positions.reduce((value, position) => Math.min(value, position[axis]), Infinity);
  const max = positions.reduce((value, position) => Math.max(value, position[axis]), -Infinity);
  return { middle: (min + max) / 2, extent: max - min };
}

export function computeRouteOutline(
  polyline: string,
  { width, height }: ViewportSize,
): RouteOutline {
  const points = decodePolyline(polyline);
  const offsets = points.map(point => computeScreenOffset({ center: points[0]!, zoom: 0 }, point));
  const xAxis = measureAxis(offsets, 'x');
  const yAxis = measureAxis(offsets, 'y');
  const marginSum = 2 * MARGIN_RATIO * Math.min(width, height);
  const fittedScale = Math.min(
    (width - marginSum) / xAxis.extent,
    (height - marginSum) / yAxis.extent,
  );
  // A route whose vertices coincide has no extent.
  const scale = Number.isFinite(fittedScale) ? fittedScale : 0;

  const roundToHalf = (value: number) => Math.round(value * 2) / 2;
  const positions = offsets.map(({ x, y }) => ({
    x: roundToHalf(width / 2 + (x - xAxis.middle) * scale),
    y: roundToHalf(height / 2 + (y - yAxis.middle) * scale),
  }));
  const vertices = positions
    .map(({ x, y }) => `${x} ${y}`)
    .filter((vertex, index, allVertices) => vertex !== allVertices[index - 1]);
  return {
    viewBox: `0 0 ${width} ${height}`,
    pathData: `M${vertices.join('L')}`,
    start: positions[0]!,
    end: positions[positions.length - 1]!,
  };
}
