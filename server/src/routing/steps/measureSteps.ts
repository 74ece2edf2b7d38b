import { clamp, type Step } from '@northstep/core';
import type { EngineRoute } from '../valhalla/EngineRoute';
import type { PlannedStep } from './PlannedStep';

/** Returns the travel time to `offsetM`, at a constant speed within each of the engine's steps. */
function computeElapsedSec({ path, steps }: EngineRoute, offsetM: number): number {
  return steps.reduce((elapsedSec, { vertexIndex, durationSec }, index) => {
    const startM = path.offsetsM[vertexIndex]!;
    const endM = path.offsetsM[steps[index + 1]?.vertexIndex ?? path.points.length - 1]!;
    const ratio = offsetM >= endM ? 1 : clamp((offsetM - startM) / (endM - startM), 0, 1);
    return offsetM > 0 ? elapsedSec + durationSec * ratio : 0;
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
