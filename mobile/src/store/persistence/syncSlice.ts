import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import { isRecentSearchChange } from '../recentSearchesSlice';
import { isSavedRouteChange } from '../savedRoutesSlice';
import { settingsChanged } from '../settingsSlice';

export type PersistedSliceName = 'settings' | 'recentSearches' | 'savedRoutes';

interface SyncStatus {
  /** Actions that changed the slice in memory and have not reached the storage. */
  pendingActions: UnknownAction[];
  hasFailed: boolean;
}

interface SyncResult {
  sliceName: PersistedSliceName;
  pendingActions: UnknownAction[];
}

const SYNCED_STATUS: SyncStatus = { pendingActions: [], hasFailed: false };

const initialState: Record<PersistedSliceName, SyncStatus> = {
  settings: SYNCED_STATUS,
  recentSearches: SYNCED_STATUS,
  savedRoutes: SYNCED_STATUS,
};

/** Tracks how each persisted slice differs from its stored value. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncSucceeded(state, { payload: { sliceName, pendingActions } }: PayloadAction<SyncResult>) {
      state[sliceName] = { pendingActions, hasFailed: false };
    },
    syncFailed(state, { payload: sliceName }: PayloadAction<PersistedSliceName>) {
      state[sliceName].hasFailed = true;
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(settingsChanged.match, (state, action) => {
        state.settings.pendingActions.push(action);
      })
      .addMatcher(isRecentSearchChange, (state, action) => {
        state.recentSearches.pendingActions.push(action);
      })
      .addMatcher(isSavedRouteChange, (state, action) => {
        state.savedRoutes.pendingActions.push(action);
      }),
  selectors: {
    selectPendingActions: (state, sliceName: PersistedSliceName) => state[sliceName].pendingActions,
    selectHasSyncFailed: (state, sliceName: PersistedSliceName) => state[sliceName].hasFailed,
  },
});

export const { syncSucceeded, syncFailed } = syncSlice.actions;
export const { selectPendingActions, selectHasSyncFailed } = syncSlice.selectors;
