import { decodePolyline } from '@northstep/core';
import { computeRange, type Size } from '../utils/dimensions';
import { computeScreenOffset } from '../utils/mapCamera';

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

export function computeRouteOutline(polyline: string, { width, height }: Size): RouteOutline {
  const points = decodePolyline(polyline);
  const offsets = points.map(point => computeScreenOffset({ center: points[0]!, zoom: 0 }, point));
  const xRange = computeRange(offsets.map(({ x }) => x));
  const yRange = computeRange(offsets.map(({ y }) => y));
  const marginSum = 2 * MARGIN_RATIO * Math.min(width, height);
  const fittedScale = Math.min(
    (width - marginSum) / xRange.extent,
    (height - marginSum) / yRange.extent,
  );
  // A route whose vertices coincide has no extent.
  const scale = Number.isFinite(fittedScale) ? fittedScale : 0;

  const roundToHalf = (value: number) => Math.round(value * 2) / 2;
  const positions = offsets.map(({ x, y }) => ({
    x: roundToHalf(width / 2 + (x - xRange.middle) * scale),
    y: roundToHalf(height / 2 + (y - yRange.middle) * scale),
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
