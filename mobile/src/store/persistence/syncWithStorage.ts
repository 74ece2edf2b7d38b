import type { UnknownAction } from '@reduxjs/toolkit';
import { savedRouteDeleted } from '../savedRoutesSlice';
import type { AppThunk } from '../types';
import type { SliceBinding } from './sliceBindings';
import { readStoredValue, updateStoredValue, ValueTooLargeError } from './storedValue';
import { selectPendingActions, syncFailed, syncSucceeded } from './syncSlice';

export type SyncOutcome = 'synced' | 'failed' | 'too_large';

/**
 * Applies the slice's pending actions to its stored value, then replaces the slice with the result.
 * Writing actions instead of the in-memory state preserves records that an earlier read missed.
 * After a failure the actions stay pending, and the next call writes them. Never rejects.
 */
export function syncWithStorage<State>(
  binding: SliceBinding<State>,
): AppThunk<Promise<SyncOutcome>> {
  const { name: sliceName, reducer } = binding.slice;
  const applyActions = (state: State, actions: UnknownAction[]) =>
    actions.reduce((nextState, action) => reducer(nextState, action), state);

  return async (dispatch, getState, { keyValueStorage, documents }) => {
    const actions = selectPendingActions(getState(), sliceName);
    let storedState: State;
    try {
      storedState = await (actions.length === 0
        ? readStoredValue(keyValueStorage, binding.key)
        : updateStoredValue(keyValueStorage, binding.key, state => applyActions(state, actions)));
    } catch (error) {
      dispatch(syncFailed(sliceName));
      return error instanceof ValueTooLargeError ? 'too_large' : 'failed';
    }

    const pendingActions = selectPendingActions(getState(), sliceName).filter(
      action => !actions.includes(action),
    );
    dispatch(binding.createRestoreAction(applyActions(storedState, pendingActions)));
    dispatch(syncSucceeded({ sliceName, pendingActions }));

    // A route whose deletion is not yet written returns after a restart and needs its snapshot.
    const deletions = actions.filter(savedRouteDeleted.match);
    await Promise.allSettled(
      deletions.map(({ payload }) => documents.deleteFile(payload.snapshotUri)),
    );
    return 'synced';
  };
}
