import type { Step } from '@northstep/core';

/** A step before it is measured. It starts at a vertex of the route's path. */
export interface PlannedStep extends Pick<Step, 'instruction' | 'maneuver' | 'streetName'> {
  vertexIndex: number;
}
