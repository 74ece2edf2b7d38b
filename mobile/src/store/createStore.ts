import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { AppServices } from '../services/AppServices';
import { startBrowseListeners } from './browseListeners';
import { startBackgroundListeners } from './cues/backgroundListeners';
import { startCueListeners } from './cues/cueListeners';
import { geoQueries } from './geoQueries';
import { startGuidanceListeners } from './guidance';
import { startPersistenceListeners } from './persistence';
import { startResumeListeners } from './resume/resumeListeners';
import { rootReducer } from './rootReducer';
import { startTripListeners } from './tripListeners';
import type { AppDispatch, RootState } from './types';

export function createStore(services: AppServices) {
  const listeners = createListenerMiddleware<RootState, AppDispatch, AppServices>({
    extra: services,
  });
  startBrowseListeners(listeners.startListening);
  startGuidanceListeners(listeners.startListening);
  // In this order, the arrival cue starts before the background service stops.
  startCueListeners(listeners.startListening);
  startBackgroundListeners(listeners.startListening);
  startPersistenceListeners(listeners.startListening);
  startResumeListeners(listeners.startListening);
  startTripListeners(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk every saved route and polyline on each fix.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(geoQueries.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
