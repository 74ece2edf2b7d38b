import path from 'node:path';
import { readDataset } from '../../../src/db/dataset';
import { createPool } from '../../../src/db/pool';
import { createPostgisPlaceSource } from '../../../src/places/postgis/createPostgisPlaceSource';
import { createRoutePlanner } from '../../../src/routing/createRoutePlanner';

/** Opens a planner on an imported dataset. Requests default to walking without preferences. */
export async function openPlanner({ databaseUrl, dataDirectory }) {
  const pool = createPool(databaseUrl);
  const tileDirectory = path.join(dataDirectory, (await readDataset(pool)).id);
  const placeSource = createPostgisPlaceSource(pool);
  const planner = await createRoutePlanner({ pool, placeSource, tileDirectory });
  const planRoutes = request =>
    planner.planRoutes({ mode: 'walk', avoidStairs: false, preferLit: false, ...request });
  return {
    pool,
    planRoutes,
    planRoute: async request => (await planRoutes(request))[0],
    close: () => pool.end(),
  };
}

export const getInstructions = route => route.steps.map(step => step.instruction);
