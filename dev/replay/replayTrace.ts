import { applyFix, createRouteProgress, isOffRoute } from '../../mobile/src/guidance/progress';
import { buildRouteGeometry, type TrackedRoute } from '../../mobile/src/guidance/routeGeometry';
import type { Fix } from '../../mobile/src/services/location';

export interface ReplayState {
  stepIndex: number;
  isOffRoute: boolean;
  hasArrived: boolean;
}

/** Returns the guidance state after each fix. The route is never replaced, as if reroutes were refused. */
export function replayTrace(route: TrackedRoute, fixes: readonly Fix[]): ReplayState[] {
  const geometry = buildRouteGeometry(route);
  let progress = createRouteProgress(geometry);
  return fixes.map(fix => {
    progress = applyFix(progress, geometry, fix);
    return {
      stepIndex: progress.stepIndex,
      isOffRoute: isOffRoute(progress),
      hasArrived: progress.hasArrived,
    };
  });
}
