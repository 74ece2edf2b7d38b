import type { Line } from './geometry';

interface Box {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

export function computeBox(line: Line, marginM: number): Box {
  const xs = line.map(({ x }) => x);
  const ys = line.map(({ y }) => y);
  return {
    minX: Math.min(...xs) - marginM,
    maxX: Math.max(...xs) + marginM,
    minY: Math.min(...ys) - marginM,
    maxY: Math.max(...ys) + marginM,
  };
}

export const doBoxesOverlap = (a: Box, b: Box): boolean =>
  a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY;
