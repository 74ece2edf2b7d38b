import type { Line, Point } from './geometry';

export type Tags = Readonly<Record<string, string | undefined>>;

/** A node at the position of a way's vertex tags that vertex. */
export interface TownNode {
  type: 'node';
  point: Point;
  tags: Tags;
}

export interface TownWay {
  type: 'way';
  points: Line;
  tags: Tags;
}

export interface TownMultipolygon {
  type: 'multipolygon';
  outerRing: Line;
  innerRing: Line;
  tags: Tags;
}

export type Feature = TownNode | TownWay | TownMultipolygon;

export const createNode = (point: Point, tags: Tags): TownNode => ({ type: 'node', point, tags });

export const createWay = (points: Line, tags: Tags): TownWay => ({ type: 'way', points, tags });

export const isHighway = (feature: Feature): feature is TownWay =>
  feature.type === 'way' && feature.tags.highway !== undefined;
