import { clamp, type Step } from '@northstep/core';
import type { EngineRoute } from '../valhalla/EngineRoute';
import { getEngineStepInterval } from './intervals';
import type { PlannedStep } from './PlannedStep';

/** Returns the travel time to `offsetM`, at a constant speed within each of the engine's steps. */
function computeElapsedSec(route: EngineRoute, offsetM: number): number {
  // An engine step without length at the origin would otherwise count as complete.
  if (offsetM === 0) {
    return 0;
  }
  return route.steps.reduce((elapsedSec, { durationSec }, index) => {
    const { startM, endM } = getEngineStepInterval(route, index);
    const ratio = offsetM >= endM ? 1 : clamp((offsetM - startM) / (endM - startM), 0, 1);
    return elapsedSec + durationSec * ratio;
  }, 0);
}

/** Rounds the running totals rather than each step, so that rounding errors do not accumulate. */
export function measureSteps(route: EngineRoute, plannedSteps: PlannedStep[]): Step[] {
  const totals = plannedSteps.map(({ vertexIndex }) => {
    const offsetM = route.path.offsetsM[vertexIndex]!;
    return {
      distanceM: Math.round(offsetM),
      durationSec: Math.round(computeElapsedSec(route, offsetM)),
    };
  });
  return plannedSteps.map(({ vertexIndex, instruction, maneuver, streetName }, index) => {
    const start = totals[index]!;
    const end = totals[index + 1] ?? start;
    const { lat, lon } = route.path.points[vertexIndex]!;
    return {
      index,
      instruction,
      distanceM: end.distanceM - start.distanceM,
      durationSec: end.durationSec - start.durationSec,
      startLat: lat,
      startLon: lon,
      maneuver,
      streetName,
    };
  });
}
