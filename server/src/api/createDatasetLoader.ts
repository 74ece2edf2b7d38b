import type { Bounds } from '@northstep/core';
import type { RoutePlanner } from '../routing/RoutePlanner';
import { createNoDatasetError } from './ApiError';

export interface LoadedDataset {
  coverage: Bounds;
  routePlanner: RoutePlanner;
}

interface DatasetLoaderOptions {
  readDataset(): Promise<{ id: string; coverage: Bounds } | null>;
  openRoutePlanner(datasetId: string): Promise<RoutePlanner>;
}

/**
 * Returns a function that resolves the dataset now in the database. It reads the id on every call,
 * so an import's tiles go live together with its tables.
 */
export function createDatasetLoader({ readDataset, openRoutePlanner }: DatasetLoaderOptions) {
  // Never evicted, because a Valhalla Actor lives as long as the process in any case.
  const routePlannersById = new Map<string, Promise<RoutePlanner>>();

  function getRoutePlanner(datasetId: string): Promise<RoutePlanner> {
    let routePlanner = routePlannersById.get(datasetId);
    if (!routePlanner) {
      routePlanner = openRoutePlanner(datasetId);
      routePlannersById.set(datasetId, routePlanner);
      // A replica may receive the tiles later than the tables, so the next call tries again.
      routePlanner.catch(() => routePlannersById.delete(datasetId));
    }
    return routePlanner;
  }

  return async function loadDataset(): Promise<LoadedDataset> {
    const dataset = await readDataset();
    if (!dataset) {
      throw createNoDatasetError();
    }
    return { coverage: dataset.coverage, routePlanner: await getRoutePlanner(dataset.id) };
  };
}
