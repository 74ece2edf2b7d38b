import { createHash } from 'node:crypto';
import {
  encodePolyline,
  type LatLon,
  type RouteOption,
  type RouteRequest,
  type Step,
} from '@northstep/core';
import type { Pool } from 'pg';
import type { PlaceSource } from '../places/PlaceSource';
import { connectEntrance, connectOrigin, findDirectRoute } from './connectEndpoints';
import { findEntrance } from './findEntrance';
import { findSteeredRoutes } from './findSteeredRoutes';
import type { RoutePlanner } from './RoutePlanner';
import { applyPreferences, findViaStreet, selectDistinctRoutes } from './selectAlternatives';
import { measureSteps } from './steps/measureSteps';
import { planArrival } from './steps/planArrival';
import { planPathSteps } from './steps/planPathSteps';
import { createSurroundingsLoader } from './surroundings/createSurroundingsLoader';
import { createValhallaClient } from './valhalla/createValhallaClient';
import type { EngineRoute } from './valhalla/EngineRoute';

const ROUTE_ID_LENGTH = 16;

interface RoutePlannerOptions {
  pool: Pool;
  placeSource: PlaceSource;
  /** The `outputDirectory` of `buildRoutingTiles`. */
  tileDirectory: string;
}

type Directions = Pick<
  RouteOption,
  'durationSec' | 'distanceM' | 'polyline' | 'steps' | 'hasStairs'
>;

function summarizeDirections(route: EngineRoute, steps: Step[]): Directions {
  return {
    durationSec: steps.reduce((sum, step) => sum + step.durationSec, 0),
    distanceM: steps.reduce((sum, step) => sum + step.distanceM, 0),
    polyline: encodePolyline(route.path.points),
    steps,
    hasStairs: steps.some(({ maneuver }) => maneuver === 'stairs' || maneuver === 'escalator'),
  };
}

function describeWithEngineSteps(route: EngineRoute, destination: LatLon): Directions {
  const plannedSteps = [...route.steps, planArrival(route.path, destination)];
  return summarizeDirections(route, measureSteps(route, plannedSteps));
}

export async function createRoutePlanner({
  pool,
  placeSource,
  tileDirectory,
}: RoutePlannerOptions): Promise<RoutePlanner> {
  const valhalla = await createValhallaClient(tileDirectory);
  const loadSurroundings = createSurroundingsLoader(pool);

  async function findDirections(request: RouteRequest): Promise<Directions[]> {
    const { mode, from } = request;
    // Few destinations have a mapped entrance, so the engine does not wait for the lookup.
    const [routesToPoint, entrance] = await Promise.all([
      findSteeredRoutes(valhalla, request),
      findEntrance(pool, from, request.to),
    ]);
    const to = entrance ?? request.to;
    const engineRoutes = entrance
      ? await findSteeredRoutes(valhalla, { ...request, to })
      : routesToPoint;
    if (!engineRoutes[0]) {
      return [];
    }
    const directRoute = findDirectRoute(engineRoutes[0], from, to);
    if (directRoute) {
      return [describeWithEngineSteps(directRoute, to)];
    }
    const routes = selectDistinctRoutes(engineRoutes)
      .map(route => connectOrigin(route, from))
      .map(route => (entrance && mode === 'walk' ? connectEntrance(route, entrance) : route));
    if (mode === 'car') {
      return routes.map(route => describeWithEngineSteps(route, to));
    }
    const surroundings = await loadSurroundings(routes.map(route => route.path));
    return routes.map(route => {
      const plannedSteps = planPathSteps(route, surroundings, to, mode);
      return summarizeDirections(route, measureSteps(route, plannedSteps));
    });
  }

  async function planRoutes(request: RouteRequest): Promise<RouteOption[]> {
    const { mode } = request;
    const [allDirections, origin, destination] = await Promise.all([
      findDirections(request),
      placeSource.reverseGeocode(request.from),
      placeSource.reverseGeocode(request.to),
    ]);
    const options = applyPreferences(allDirections, request);
    return options
      .map(directions => ({
        id: createHash('sha256')
          .update(`${mode}:${directions.polyline}`)
          .digest('hex')
          .slice(0, ROUTE_ID_LENGTH),
        mode,
        ...directions,
        origin,
        destination,
        viaStreet: findViaStreet(
          directions.steps,
          options.filter(other => other !== directions).map(other => other.steps),
        ),
      }))
      .sort((left, right) => left.durationSec - right.durationSec);
  }

  return { planRoutes, checkHealth: valhalla.checkHealth };
}
