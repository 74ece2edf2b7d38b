import { foregroundChanged } from '../deviceSlice';
import { isRecentSearchChange, recentSearchesSlice } from '../recentSearchesSlice';
import { savedRoutesSlice } from '../savedRoutesSlice';
import { settingsChanged, settingsSlice } from '../settingsSlice';
import { toastShown } from '../toastSlice';
import type { AppThunk, StartAppListening } from '../types';
import {
  recentSearchesBinding,
  savedRoutesBinding,
  settingsBinding,
  type SliceBinding,
} from './sliceBindings';
import { selectHasSyncFailed, syncSlice } from './syncSlice';
import { syncWithStorage } from './syncWithStorage';

export const persistedSlices = [
  settingsSlice,
  recentSearchesSlice,
  savedRoutesSlice,
  syncSlice,
] as const;

/** Never rejects: a slice that cannot be read keeps its initial state. */
export function loadStoredState(): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all([
      dispatch(syncWithStorage(settingsBinding)),
      dispatch(syncWithStorage(recentSearchesBinding)),
      dispatch(syncWithStorage(savedRoutesBinding)),
    ]);
  };
}

function writeChanges<State>(binding: SliceBinding<State>): AppThunk<Promise<void>> {
  return async dispatch => {
    if ((await dispatch(syncWithStorage(binding))) !== 'synced') {
      dispatch(toastShown({ kind: 'error', message: binding.writeFailureMessage }));
    }
  };
}

/** Saved routes have no listener: their thunks await the write in order to confirm it. */
export function startPersistenceListeners(startListening: StartAppListening): void {
  startListening({
    actionCreator: settingsChanged,
    effect: (_action, { dispatch }) => dispatch(writeChanges(settingsBinding)),
  });
  startListening({
    matcher: isRecentSearchChange,
    effect: (_action, { dispatch }) => dispatch(writeChanges(recentSearchesBinding)),
  });
  // Leaving the foreground is the last opportunity to write before the system ends the process.
  startListening({
    actionCreator: foregroundChanged,
    effect: async (_action, { dispatch, getState }) => {
      const slices = [settingsSlice, recentSearchesSlice, savedRoutesSlice];
      if (slices.some(({ name }) => selectHasSyncFailed(getState(), name))) {
        await dispatch(loadStoredState());
      }
    },
  });
}
