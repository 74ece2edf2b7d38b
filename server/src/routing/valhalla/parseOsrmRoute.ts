import { buildPath, computeTurnAngleDeg, decodePolyline, type Maneuver } from '@northstep/core';
import type { EngineRoute, EngineStep, Junction } from './EngineRoute';

interface OsrmIntersection {
  geometry_index: number;
  bearings: number[];
  entry: boolean[];
  in?: number;
  out?: number;
}

interface OsrmStep {
  maneuver: { type: string; modifier?: string; instruction?: string };
  intersections: [OsrmIntersection, ...OsrmIntersection[]];
  mode: string;
  name: string;
  ref?: string;
  duration: number;
}

export interface OsrmRoute {
  geometry: string;
  legs: [{ steps: OsrmStep[] }];
}

const MANEUVERS_BY_TYPE: Record<string, Maneuver> = {
  depart: 'depart',
  merge: 'merge',
  roundabout: 'roundabout',
  rotary: 'roundabout',
};

const MANEUVERS_BY_MODIFIER: Record<string, Maneuver> = {
  uturn: 'u_turn',
  'sharp left': 'sharp_left',
  left: 'left',
  'slight left': 'slight_left',
  'slight right': 'slight_right',
  right: 'right',
  'sharp right': 'sharp_right',
};

function parseManeuver({ maneuver: { type, modifier = '' }, mode }: OsrmStep): Maneuver {
  if (mode === 'ferry') {
    return 'ferry';
  }
  if (type === 'fork' && modifier !== 'straight') {
    return modifier.endsWith('left') ? 'keep_left' : 'keep_right';
  }
  return MANEUVERS_BY_TYPE[type] ?? MANEUVERS_BY_MODIFIER[modifier] ?? 'straight';
}

function parseStep(step: OsrmStep): EngineStep {
  return {
    vertexIndex: step.intersections[0].geometry_index,
    maneuver: parseManeuver(step),
    instruction: step.maneuver.instruction?.replace(/\.$/, '') ?? '',
    // Valhalla joins the names of one way with "; ".
    streetName: (step.name || step.ref)?.split('; ')[0] ?? null,
    durationSec: step.duration,
  };
}

const isJunction = (intersection: OsrmIntersection): intersection is Required<OsrmIntersection> =>
  intersection.in !== undefined && intersection.out !== undefined;

function parseJunction(intersection: Required<OsrmIntersection>): Junction {
  const { bearings, entry, in: inIndex, out: outIndex } = intersection;
  const anglesDeg = bearings.map(bearingDeg =>
    computeTurnAngleDeg(bearings[inIndex]! + 180, bearingDeg),
  );
  return {
    vertexIndex: intersection.geometry_index,
    routeAngleDeg: anglesDeg[outIndex]!,
    branchAnglesDeg: anglesDeg.filter((_, index) => entry[index] && index !== outIndex),
  };
}

/** Of Valhalla's response formats, only OSRM's lists the branches at each junction. */
export function parseOsrmRoute({ geometry, legs: [leg] }: OsrmRoute): EngineRoute {
  const steps = leg.steps.slice(0, -1);
  return {
    path: buildPath(decodePolyline(geometry)),
    steps: steps.map(parseStep),
    junctions: steps
      .flatMap(step => step.intersections)
      .filter(isJunction)
      .map(parseJunction),
    hasConnector: false,
  };
}
