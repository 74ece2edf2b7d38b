import {
  categoryRequestSchema,
  reverseRequestSchema,
  routeRequestSchema,
  searchRequestSchema,
} from '@northstep/core';
import { Router } from 'express';
import type { PlaceSource } from '../places/PlaceSource';
import type { LoadedDataset } from './createDatasetLoader';
import { createTaskLimiter } from './createTaskLimiter';
import {
  MAX_PENDING_PLACE_REQUEST_COUNT,
  MAX_PENDING_ROUTE_REQUEST_COUNT,
  MAX_PENDING_STATUS_REQUEST_COUNT,
  REQUEST_TIMEOUT_MS,
} from './limits';
import { assertRouteWithinLimit, parseQueryString } from './validation';

type LoadDataset = () => Promise<LoadedDataset>;

// Each router has its own limiter, so a burst of route requests does not block search or /health.
function createRouterLimiter(maxPendingCount: number) {
  return createTaskLimiter({ maxPendingCount, timeoutMs: REQUEST_TIMEOUT_MS });
}

export function createPlacesRouter(placeSource: PlaceSource): Router {
  const runTask = createRouterLimiter(MAX_PENDING_PLACE_REQUEST_COUNT);
  return Router()
    .get('/places/search', async (request, response) => {
      const searchRequest = parseQueryString(searchRequestSchema, request);
      response.json(await runTask(() => placeSource.searchPlaces(searchRequest)));
    })
    .get('/places/category', async (request, response) => {
      const categoryRequest = parseQueryString(categoryRequestSchema, request);
      response.json(await runTask(() => placeSource.findPlacesByCategory(categoryRequest)));
    })
    .get('/places/reverse', async (request, response) => {
      const point = parseQueryString(reverseRequestSchema, request);
      response.json(await runTask(() => placeSource.reverseGeocode(point)));
    });
}

export function createRoutesRouter(loadDataset: LoadDataset): Router {
  const runTask = createRouterLimiter(MAX_PENDING_ROUTE_REQUEST_COUNT);
  return Router().get('/routes', async (request, response) => {
    const routeRequest = parseQueryString(routeRequestSchema, request);
    assertRouteWithinLimit(routeRequest);
    const routes = await runTask(async () => {
      const { routePlanner } = await loadDataset();
      return routePlanner.planRoutes(routeRequest);
    });
    response.json(routes);
  });
}

export function createStatusRouter(loadDataset: LoadDataset): Router {
  const runTask = createRouterLimiter(MAX_PENDING_STATUS_REQUEST_COUNT);
  return Router()
    .get('/coverage', async (_request, response) => {
      const { coverage } = await runTask(loadDataset);
      response.json(coverage);
    })
    .get('/health', async (_request, response) => {
      await runTask(async () => {
        const { routePlanner } = await loadDataset();
        await routePlanner.checkHealth();
      });
      response.json({ status: 'ok' });
    });
}
