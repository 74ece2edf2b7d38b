import type { Reducer, UnknownAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  recentSearchesRestored,
  recentSearchesSlice,
  recentSearchSchema,
  type RecentSearch,
} from '../recentSearchesSlice';
import {
  savedRouteSchema,
  savedRoutesRestored,
  savedRoutesSlice,
  type SavedRoute,
} from '../savedRoutesSlice';
import {
  DEFAULT_SETTINGS,
  settingsRestored,
  settingsSchema,
  settingsSlice,
  type Settings,
} from '../settingsSlice';
import { createFieldDecoder, createListDecoder, type StorageKey } from './storageKey';
import type { PersistedSliceName } from './syncSlice';

/** Connects a slice to its storage key. */
export interface SliceBinding<State> {
  /** The reducer must be idempotent, because an action can be applied to the stored value twice. */
  slice: { name: PersistedSliceName; reducer: Reducer<State> };
  key: StorageKey<State>;
  createRestoreAction(state: State): UnknownAction;
  writeFailureMessage: string;
}

export const settingsBinding: SliceBinding<Settings> = {
  slice: settingsSlice,
  key: {
    name: 'northstep.settings',
    version: 1,
    defaultValue: DEFAULT_SETTINGS,
    decode: createFieldDecoder(settingsSchema.shape, DEFAULT_SETTINGS),
  },
  createRestoreAction: settingsRestored,
  writeFailureMessage: 'Couldn’t save your settings. They last until you close Northstep.',
};

export const recentSearchesBinding: SliceBinding<RecentSearch[]> = {
  slice: recentSearchesSlice,
  key: {
    name: 'northstep.recentSearches',
    version: 1,
    defaultValue: [],
    decode: createListDecoder(recentSearchSchema),
  },
  createRestoreAction: recentSearchesRestored,
  writeFailureMessage: 'Couldn’t save your recent searches.',
};

export const savedRoutesBinding: SliceBinding<SavedRoute[]> = {
  slice: savedRoutesSlice,
  key: {
    name: 'northstep.savedRoutes',
    version: 1,
    defaultValue: [],
    // Validating thousands of steps would otherwise dominate the launch.
    decode: createListDecoder(z.compile(savedRouteSchema)),
  },
  createRestoreAction: savedRoutesRestored,
  writeFailureMessage: 'Couldn’t save to this phone. Check its free space and try again.',
};
