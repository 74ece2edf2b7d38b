import type { Maneuver, Path } from '@northstep/core';

/** One of Valhalla's own instructions. It applies from `vertexIndex` to the next one. */
export interface EngineStep {
  vertexIndex: number;
  maneuver: Maneuver;
  instruction: string;
  streetName: string | null;
  durationSec: number;
}

/** A node of the routing graph. Angles are relative to straight ahead; positive is to the right. */
export interface Junction {
  vertexIndex: number;
  routeAngleDeg: number;
  /** The other ways that the travel mode may take. */
  branchAnglesDeg: number[];
}

export interface EngineRoute {
  path: Path;
  /** Excludes the arrival. */
  steps: EngineStep[];
  junctions: Junction[];
  /** Whether the first segment and step lead from an origin off the network to the network. */
  hasConnector: boolean;
}
