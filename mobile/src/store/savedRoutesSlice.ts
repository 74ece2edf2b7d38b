import { routeOptionSchema, type RouteOption } from '@northstep/core';
import { createSlice, isAnyOf, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const MAX_ROUTE_NAME_LENGTH = 60;

/** The length is in code points, after trimming and collapsing whitespace. */
export const routeNameSchema = z
  .string()
  .overwrite(name => name.trim().replace(/\s+/g, ' '))
  .min(1, 'Enter a name.')
  .refine(
    name => Array.from(name).length <= MAX_ROUTE_NAME_LENGTH,
    `Use ${MAX_ROUTE_NAME_LENGTH} characters or fewer.`,
  );

export const savedRouteSchema = z.object({
  id: z.string(),
  name: routeNameSchema,
  route: routeOptionSchema,
  /** Relative to the documents directory. The file does not exist when the snapshot failed. */
  snapshotUri: z.string().regex(/^snapshots\/[\w-]+\.jpg$/),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type SavedRoute = z.infer<typeof savedRouteSchema>;

export function createSavedRoute(route: RouteOption, name: string): SavedRoute {
  const id = nanoid();
  const createdAt = new Date().toISOString();
  return { id, name, route, snapshotUri: `snapshots/${id}.jpg`, createdAt, updatedAt: createdAt };
}

/** Compares by content, because two replies of the server may use different ids for one route. */
function isSameRoute(first: RouteOption, second: RouteOption): boolean {
  return (
    first.mode === second.mode &&
    first.polyline === second.polyline &&
    first.destination.id === second.destination.id
  );
}

/** The newest route is first. */
export const savedRoutesSlice = createSlice({
  name: 'savedRoutes',
  initialState: [] as SavedRoute[],
  reducers: {
    savedRouteAdded: (savedRoutes, { payload }: PayloadAction<SavedRoute>) => [
      payload,
      ...savedRoutes.filter(({ id }) => id !== payload.id),
    ],
    savedRouteRenamed(
      savedRoutes,
      { payload }: PayloadAction<Pick<SavedRoute, 'id' | 'name' | 'updatedAt'>>,
    ) {
      return savedRoutes.map(saved => (saved.id === payload.id ? { ...saved, ...payload } : saved));
    },
    savedRouteDeleted: (
      savedRoutes,
      { payload }: PayloadAction<Pick<SavedRoute, 'id' | 'snapshotUri'>>,
    ) => savedRoutes.filter(({ id }) => id !== payload.id),
    savedRoutesRestored: (_savedRoutes, { payload }: PayloadAction<SavedRoute[]>) => payload,
  },
  selectors: {
    selectSavedRoutes: savedRoutes => savedRoutes,
    selectSavedRouteById: (savedRoutes, id: string) => savedRoutes.find(saved => saved.id === id),
    selectSavedCopy: (savedRoutes, route: RouteOption) =>
      savedRoutes.find(saved => isSameRoute(saved.route, route)),
  },
});

export const { savedRouteAdded, savedRouteRenamed, savedRouteDeleted, savedRoutesRestored } =
  savedRoutesSlice.actions;
export const { selectSavedRoutes, selectSavedRouteById, selectSavedCopy } =
  savedRoutesSlice.selectors;

export const isSavedRouteChange = isAnyOf(savedRouteAdded, savedRouteRenamed, savedRouteDeleted);
