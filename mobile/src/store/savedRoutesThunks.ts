import type { RouteOption } from '@northstep/core';
import { createSelector } from '@reduxjs/toolkit';
import { formatRouteTitle } from '../export/routeTitle';
import { truncateText } from '../export/truncateText';
import { savedRoutesBinding } from './persistence/sliceBindings';
import { selectPendingActions } from './persistence/syncSlice';
import { syncWithStorage, type SyncOutcome } from './persistence/syncWithStorage';
import {
  createSavedRoute,
  MAX_ROUTE_NAME_LENGTH,
  routeNameSchema,
  savedRouteAdded,
  savedRouteDeleted,
  savedRouteRenamed,
  selectSavedCopy,
  type SavedRoute,
} from './savedRoutesSlice';
import { toastShown } from './toastSlice';
import type { AppThunk, RootState } from './types';

const FAILURE_MESSAGES = {
  failed: savedRoutesBinding.writeFailureMessage,
  too_large: 'Saved Routes is full. Delete a route to make room.',
};

/** The routes that exist only in memory, because their write is running or has failed. */
export const selectUnwrittenRouteIds = createSelector(
  (state: RootState) => selectPendingActions(state, 'savedRoutes'),
  actions => actions.filter(savedRouteAdded.match).map(({ payload }) => payload.id),
);

/** True when a copy of `route` has reached the storage. */
export function selectIsRouteStored(state: RootState, route: RouteOption): boolean {
  const savedCopy = selectSavedCopy(state, route);
  return savedCopy !== undefined && !selectUnwrittenRouteIds(state).includes(savedCopy.id);
}

/** Writes the pending changes, then shows `successMessage` or the reason for the failure. */
export function writeSavedRoutes(successMessage: string): AppThunk<Promise<SyncOutcome>> {
  return async dispatch => {
    const outcome = await dispatch(syncWithStorage(savedRoutesBinding));
    dispatch(
      toastShown(
        outcome === 'synced'
          ? { kind: 'success', message: successMessage }
          : { kind: 'error', message: FAILURE_MESSAGES[outcome] },
      ),
    );
    return outcome;
  };
}

/** Saving a route that is already in the list retries its write and adds no duplicate. */
export function saveRoute(
  route: RouteOption,
  snapshotBase64: string | null,
): AppThunk<Promise<SyncOutcome>> {
  return async (dispatch, getState, { documents }) => {
    const name = truncateText(formatRouteTitle(route), MAX_ROUTE_NAME_LENGTH);
    const existingCopy = selectSavedCopy(getState(), route);
    const savedRoute = existingCopy ?? createSavedRoute(route, routeNameSchema.parse(name));
    if (!existingCopy) {
      dispatch(savedRouteAdded(savedRoute));
    }

    let successMessage = 'Route saved';
    if (snapshotBase64 !== null) {
      await documents.writeBase64(savedRoute.snapshotUri, snapshotBase64).catch(() => {
        successMessage = 'Route saved without its map picture';
      });
    }

    const outcome = await dispatch(writeSavedRoutes(successMessage));
    if (outcome === 'too_large' && selectUnwrittenRouteIds(getState()).includes(savedRoute.id)) {
      // A refused route that stayed pending would make every later write too large as well.
      dispatch(savedRouteDeleted({ id: savedRoute.id, snapshotUri: savedRoute.snapshotUri }));
      await dispatch(syncWithStorage(savedRoutesBinding));
    }
    return outcome;
  };
}

/** Rejects with a ZodError when `name` does not match routeNameSchema. */
export function renameSavedRoute(id: string, name: string): AppThunk<Promise<SyncOutcome>> {
  return async dispatch => {
    const updatedAt = new Date().toISOString();
    dispatch(savedRouteRenamed({ id, name: routeNameSchema.parse(name), updatedAt }));
    return dispatch(writeSavedRoutes('Route renamed'));
  };
}

export function deleteSavedRoute({ id, snapshotUri }: SavedRoute): AppThunk<Promise<SyncOutcome>> {
  return dispatch => {
    dispatch(savedRouteDeleted({ id, snapshotUri }));
    return dispatch(writeSavedRoutes('Route deleted'));
  };
}
