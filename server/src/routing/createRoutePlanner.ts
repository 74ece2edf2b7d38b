import { createHash } from 'node:crypto';
import { encodePolyline, type RouteOption, type RouteRequest } from '@northstep/core';
import type { Pool } from 'pg';
import type { PlaceSource } from '../places/PlaceSource';
import { findEntrance } from './findEntrance';
import type { RoutePlanner } from './RoutePlanner';
import { measureSteps } from './steps/measureSteps';
import { planArrival } from './steps/planArrival';
import { createValhallaClient } from './valhalla/createValhallaClient';

interface RoutePlannerOptions {
  pool: Pool;
  placeSource: PlaceSource;
  /** The `outputDirectory` of `buildRoutingTiles`. */
  tileDirectory: string;
}

export async function createRoutePlanner({
  pool,
  placeSource,
  tileDirectory,
}: RoutePlannerOptions): Promise<RoutePlanner> {
  const valhalla = await createValhallaClient(tileDirectory);

  async function planRoutes(request: RouteRequest): Promise<RouteOption[]> {
    const to = (await findEntrance(pool, request.from, request.to)) ?? request.to;
    const [routes, origin, destination] = await Promise.all([
      valhalla.findRoutes({ ...request, to }),
      placeSource.reverseGeocode(request.from),
      placeSource.reverseGeocode(request.to),
    ]);
    return routes
      .map(route => {
        const polyline = encodePolyline(route.path.points);
        const steps = measureSteps(route, [...route.steps, planArrival(route.path, request.to)]);
        return {
          id: createHash('sha256').update(`${request.mode}:${polyline}`).digest('hex').slice(0, 16),
          mode: request.mode,
          durationSec: steps.reduce((sum, step) => sum + step.durationSec, 0),
          distanceM: steps.reduce((sum, step) => sum + step.distanceM, 0),
          polyline,
          steps,
          origin,
          destination,
          viaStreet: steps.toSorted((a, b) => b.distanceM - a.distanceM)[0]!.streetName,
          hasStairs: steps.some(step => step.instruction.includes('stairs')),
        };
      })
      .sort((left, right) => left.durationSec - right.durationSec);
  }

  return { planRoutes, checkHealth: valhalla.checkHealth };
}
