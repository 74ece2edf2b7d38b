import { computeTurnAngleDeg, interpolatePoint, type LatLon, type Path } from '@northstep/core';
import type { NearbyFeature, Surroundings } from '../surroundings/createSurroundings';
import type { Incline, MapFeature, Structure } from '../surroundings/MapFeature';
import type { Interval } from './intervals';
import { computeChordBearingDeg } from './pathAngles';

/** Route vertices are OpenStreetMap nodes, rounded to about 0.1 m. */
export const SAME_POINT_TOLERANCE_M = 0.25;
export const MAX_PARALLEL_DISTANCE_M = 25;
/** Further from the street than this, a path inside a park or a square belongs to that area. */
const MAX_SIDEWALK_DISTANCE_M = 15;
export const MAX_PARALLEL_ANGLE_DEG = 30;
const SAMPLE_INTERVAL_M = 25;

const WAY_KINDS = ['street', 'path'] as const;

/** The name that a part of the route is known by, and how the route relates to it. */
export interface Label {
  name: string;
  relation: 'on' | 'along' | 'park' | 'square' | 'building';
}

/** The part of the route between vertex `index` and the next. */
export interface Segment extends Interval {
  index: number;
  label: Label | null;
  structure: Structure | null;
  /** In the direction of travel. */
  incline: Incline | null;
  /** Whether the route follows a street's centre line, so that the side of the street is unknown. */
  isOnStreet: boolean;
}

export const isEnclosed = (structure: Structure | null) =>
  structure === 'underpass' || structure === 'indoor';

function computeRelativeAngleDeg({ feature, offsetM }: NearbyFeature, bearingDeg: number): number {
  const wayBearingDeg = computeChordBearingDeg(feature.path, offsetM - 0.5, offsetM + 0.5);
  return Math.abs(computeTurnAngleDeg(wayBearingDeg, bearingDeg));
}

function isParallel(way: NearbyFeature, bearingDeg: number): boolean {
  const angleDeg = computeRelativeAngleDeg(way, bearingDeg);
  return Math.min(angleDeg, 180 - angleDeg) <= MAX_PARALLEL_ANGLE_DEG;
}

/** A path that continues in line beyond a street's end does not run along that street. */
const isBeside = ({ feature, offsetM }: NearbyFeature) =>
  offsetM > 0 && offsetM < feature.path.lengthM;

const createAreaLabel = (area: MapFeature | null): Label | null =>
  area && { name: area.name!, relation: area.kind as Label['relation'] };

function findOutdoorLabel(point: LatLon, bearingDeg: number, surroundings: Surroundings) {
  const way = surroundings
    .findNearby(point, MAX_PARALLEL_DISTANCE_M, WAY_KINDS)
    .find(
      nearby =>
        nearby.feature.name !== null &&
        !isEnclosed(nearby.feature.structure) &&
        isBeside(nearby) &&
        isParallel(nearby, bearingDeg),
    );
  const wayLabel: Label | null = way ? { name: way.feature.name!, relation: 'along' } : null;
  if (way && way.distanceM <= MAX_SIDEWALK_DISTANCE_M) {
    return wayLabel;
  }
  return createAreaLabel(surroundings.findEnclosingArea(point, ['park', 'square'])) ?? wayLabel;
}

/** Returns the label that more than half of the sample points agree on. */
function findMajorityLabel(
  path: Path,
  { startM, endM }: Interval,
  findLabel: (point: LatLon) => Label | null,
): Label | null {
  const sampleCount = Math.ceil((endM - startM) / SAMPLE_INTERVAL_M);
  const labels = Array.from({ length: sampleCount }, (_, index) =>
    findLabel(interpolatePoint(path, startM + ((index + 0.5) * (endM - startM)) / sampleCount)),
  );
  const countVotes = (label: Label) => labels.filter(other => other?.name === label.name).length;
  return labels.find(label => label && countVotes(label) > sampleCount / 2) ?? null;
}

function describeSegment(path: Path, index: number, surroundings: Surroundings): Segment {
  const interval = { startM: path.offsetsM[index]!, endM: path.offsetsM[index + 1]! };
  const bearingDeg = computeChordBearingDeg(path, interval.startM, interval.endM);
  const midpoint = interpolatePoint(path, (interval.startM + interval.endM) / 2);
  const way = surroundings
    .findNearby(midpoint, SAME_POINT_TOLERANCE_M, WAY_KINDS)
    .find(nearby => isBeside(nearby) && isParallel(nearby, bearingDeg));
  const { name = null, structure = null, incline = null, kind } = way?.feature ?? {};

  function findLabel(point: LatLon): Label | null {
    if (structure === 'underpass') {
      return null;
    }
    return structure === 'indoor'
      ? createAreaLabel(surroundings.findEnclosingArea(point, ['building']))
      : findOutdoorLabel(point, bearingDeg, surroundings);
  }

  const isReversed = way && incline && computeRelativeAngleDeg(way, bearingDeg) > 90;
  return {
    index,
    ...interval,
    label: name ? { name, relation: 'on' } : findMajorityLabel(path, interval, findLabel),
    structure,
    incline: isReversed ? (incline === 'up' ? 'down' : 'up') : incline,
    isOnStreet: kind === 'street',
  };
}

/** Matches each segment of `path` to the way that it lies on, runs along or the area it is in. */
export function describeSegments(path: Path, surroundings: Surroundings): Segment[] {
  return path.points.slice(1).map((_, index) => describeSegment(path, index, surroundings));
}
