import type { RouteRequest } from '@northstep/core';
import type { ValhallaClient } from './valhalla/createValhallaClient';
import type { EngineRoute } from './valhalla/EngineRoute';

const MAX_WALKING_HEADING_DETOUR_M = 80;

/**
 * Returns routes that set off in the request's heading. A walker can turn round on the spot,
 * which the engine does not consider, so a long detour gives way to the routes without a heading.
 */
export async function findSteeredRoutes(
  valhalla: ValhallaClient,
  request: RouteRequest,
): Promise<EngineRoute[]> {
  if (request.mode !== 'walk' || request.headingDeg === undefined) {
    return valhalla.findRoutes(request);
  }
  const [steeredRoutes, freeRoutes] = await Promise.all([
    valhalla.findRoutes(request),
    valhalla.findRoutes({ ...request, headingDeg: undefined }),
  ]);
  const getLengthM = ([route]: EngineRoute[]) => route?.path.lengthM ?? Infinity;
  return getLengthM(steeredRoutes) <= getLengthM(freeRoutes) + MAX_WALKING_HEADING_DETOUR_M
    ? steeredRoutes
    : freeRoutes;
}
