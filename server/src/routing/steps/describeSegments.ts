import {
  computeBearingDeg,
  computeTurnAngleDeg,
  interpolatePoint,
  projectOntoPath,
  type LatLon,
  type Path,
} from '@northstep/core';
import type { Incline, MapFeature, Structure } from '../surroundings/MapFeature';
import {
  SAME_POINT_TOLERANCE_M,
  type Surroundings,
  type WaySegment,
} from '../surroundings/Surroundings';
import type { Interval } from './intervals';

const MAX_PARALLEL_DISTANCE_M = 25;
/** Further from the street than this, a path inside a park or a square belongs to that area. */
const MAX_SIDEWALK_DISTANCE_M = 15;
const MAX_PARALLEL_ANGLE_DEG = 30;
const SAMPLE_INTERVAL_M = 25;

const OPPOSITE_INCLINES = { up: 'down', down: 'up' } as const;

/** The name that a part of the route is known by, and how the route relates to it. */
export interface Label {
  name: string;
  relation: 'on' | 'along' | 'park' | 'square' | 'building';
}

/** The part of the route between vertex `index` and the next. */
export interface Segment extends Interval {
  index: number;
  bearingDeg: number;
  label: Label | null;
  structure: Structure | null;
  /** In the direction of travel. */
  incline: Incline | null;
  /** Whether the route follows a street's centre line, so that the side of the street is unknown. */
  isOnStreet: boolean;
}

export const isWayLabel = (label: Label | null): boolean =>
  label?.relation === 'on' || label?.relation === 'along';

export const isEnclosed = (structure: Structure | null) =>
  structure === 'underpass' || structure === 'indoor';

const computeDeviationDeg = (way: WaySegment, bearingDeg: number) =>
  Math.abs(computeTurnAngleDeg(way.bearingDeg, bearingDeg));

function isParallel(way: WaySegment, bearingDeg: number): boolean {
  const deviationDeg = computeDeviationDeg(way, bearingDeg);
  return Math.min(deviationDeg, 180 - deviationDeg) <= MAX_PARALLEL_ANGLE_DEG;
}

const containsPoints = ({ path }: MapFeature, points: readonly LatLon[]) =>
  points.every(point => projectOntoPath(path, point).distanceM <= SAME_POINT_TOLERANCE_M);

const createAreaLabel = (area: MapFeature | null): Label | null =>
  area && { name: area.name!, relation: area.kind as Label['relation'] };

const createAlongLabel = (way: WaySegment | null): Label | null =>
  way && { name: way.feature.name!, relation: 'along' };

function findOutdoorLabel(point: LatLon, bearingDeg: number, surroundings: Surroundings) {
  const way = surroundings.findWayBeside(
    point,
    MAX_PARALLEL_DISTANCE_M,
    nearby =>
      nearby.feature.name !== null &&
      !isEnclosed(nearby.feature.structure) &&
      isParallel(nearby, bearingDeg),
  );
  const isSidewalk = way !== null && way.distanceM <= MAX_SIDEWALK_DISTANCE_M;
  const area = isSidewalk ? null : surroundings.findEnclosingArea(point, ['park', 'square']);
  return createAreaLabel(area) ?? createAlongLabel(way);
}

/** Returns the label that more than half of `labels` agree on. */
function findMajorityLabel(labels: readonly (Label | null)[]): Label | null {
  return (
    labels.find(
      label =>
        label && labels.filter(other => other?.name === label.name).length > labels.length / 2,
    ) ?? null
  );
}

function deriveLabel(path: Path, segment: Segment, surroundings: Surroundings): Label | null {
  const { startM, endM, bearingDeg, structure } = segment;
  const isCovered = isEnclosed(structure) || structure === 'passage';
  const sampleCount = Math.ceil((endM - startM) / SAMPLE_INTERVAL_M);
  const labels: (Label | null)[] = [];
  for (let index = 0; index < sampleCount; index++) {
    const point = interpolatePoint(path, startM + ((index + 0.5) * (endM - startM)) / sampleCount);
    // Many ways inside buildings have no indoor tag.
    const outdoorLabel = isCovered ? null : findOutdoorLabel(point, bearingDeg, surroundings);
    labels.push(
      outdoorLabel ?? createAreaLabel(surroundings.findEnclosingArea(point, ['building'])),
    );
  }
  return findMajorityLabel(labels);
}

function describeSegment(path: Path, index: number, surroundings: Surroundings): Segment {
  const startM = path.offsetsM[index]!;
  const endM = path.offsetsM[index + 1]!;
  const bearingDeg = computeBearingDeg(path.points[index]!, path.points[index + 1]!);
  const way = surroundings.findWayBeside(
    interpolatePoint(path, (startM + endM) / 2),
    SAME_POINT_TOLERANCE_M,
    // A tunnel or a bridge on another level may pass the segment's midpoint, but not both its ends.
    nearby =>
      isParallel(nearby, bearingDeg) &&
      (!nearby.feature.structure ||
        containsPoints(nearby.feature, path.points.slice(index, index + 2))),
  );
  const { kind, name, structure = null, incline = null } = way?.feature ?? {};
  const isReversed = way && computeDeviationDeg(way, bearingDeg) > 90;
  const segment: Segment = {
    index,
    startM,
    endM,
    bearingDeg,
    label: name ? { name, relation: 'on' } : null,
    structure,
    incline: incline && isReversed ? OPPOSITE_INCLINES[incline] : incline,
    isOnStreet: kind === 'street',
  };
  segment.label ??= deriveLabel(path, segment, surroundings);
  return segment;
}

/** Matches each segment of `path` to the way that it lies on, runs along or the area it is in. */
export function describeSegments(path: Path, surroundings: Surroundings): Segment[] {
  return path.points.slice(1).map((_, index) => describeSegment(path, index, surroundings));
}
