import type { RouteRequest } from '@northstep/core';
import { Actor } from '@valhallajs/valhallajs';
import { buildRouteQuery } from './buildRouteQuery';
import type { EngineRoute } from './EngineRoute';
import { parseOsrmRoute, type OsrmRoute } from './parseOsrmRoute';
import { readTileManifest } from './tileManifest';

const NO_PATH_ERROR_CODE = 442;
const NO_ROUTE_ERROR_CODES = [
  154, // The distance exceeds the engine's limit.
  170, // The locations are in unconnected regions.
  171, // No way lies within search_cutoff.
  NO_PATH_ERROR_CODE,
];

/** The nearest way may be far, a one-way dead end or part of a large island, so the search widens. */
const SNAP_ATTEMPTS = [
  { radiusM: 0, isWide: false },
  { radiusM: 0, isWide: true },
  { radiusM: 50, isWide: true },
  { radiusM: 200, isWide: true },
];

const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

export interface ValhallaClient {
  /** Returns the lowest-cost route first, and [] when there is none. */
  findRoutes(request: RouteRequest): Promise<EngineRoute[]>;
  checkHealth(): Promise<void>;
}

/**
 * The bindings run each request on a libuv thread with that thread's own engine, so one Actor
 * serves concurrent requests. They cache those engines by the Actor's memory address: a new Actor
 * at a garbage-collected one's address would route on the old tiles. The timer prevents collection.
 */
function createPermanentActor(config: object): Actor {
  const actor = new Actor(config);
  setInterval(() => actor, MAX_TIMER_DELAY_MS).unref();
  return actor;
}

export async function createValhallaClient(tileDirectory: string): Promise<ValhallaClient> {
  const { coverage, valhallaConfig } = await readTileManifest(tileDirectory);
  const actor = createPermanentActor(valhallaConfig);

  async function findRoutes(request: RouteRequest): Promise<EngineRoute[]> {
    for (const attempt of SNAP_ATTEMPTS) {
      try {
        const query = buildRouteQuery(request, { coverage, ...attempt });
        const response = await actor.route({
          ...query,
          format: 'osrm',
          // Only car routes keep the engine's text.
          directions_type: request.mode === 'car' ? 'instructions' : 'maneuvers',
        });
        return (response.routes as OsrmRoute[]).map(parseOsrmRoute);
      } catch (error) {
        const { code } = error as { code: number };
        if (!NO_ROUTE_ERROR_CODES.includes(code)) {
          throw error;
        }
        if (attempt.isWide && code !== NO_PATH_ERROR_CODE) {
          break;
        }
      }
    }
    return [];
  }

  async function checkHealth(): Promise<void> {
    // The modification time is 0 when the tile directory is missing.
    const status = await actor.status({});
    if (!status.tileset_last_modified) {
      throw new Error(`No routing tiles in tileDirectory=${tileDirectory}`);
    }
  }

  return { findRoutes, checkHealth };
}
