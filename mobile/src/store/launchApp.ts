import type { AppServices } from '../services/AppServices';
import { appStarted } from './actions';
import { createStore, type AppStore } from './createStore';
import { accessibilityChanged, connectionChanged, foregroundChanged } from './deviceSlice';
import { loadStoredState } from './persistence';
import { loadResumeOffer } from './resume/resumeThunks';

interface AppLaunch {
  store: AppStore;
  /** Resolves when the stored state is loaded and tracking has started. */
  startup: Promise<void>;
}

const launches = new WeakMap<AppServices, AppLaunch>();

async function startStore(
  { dispatch }: AppStore,
  { accessibility, lifecycle, network }: AppServices,
) {
  lifecycle.watchForeground(isForeground => dispatch(foregroundChanged(isForeground)));
  network.watchConnection(isConnected => dispatch(connectionChanged(isConnected)));
  accessibility.watchSettings(settings => dispatch(accessibilityChanged(settings)));
  await Promise.all([dispatch(loadStoredState()), dispatch(loadResumeOffer())]);
  dispatch(appStarted());
}

/**
 * Starts one store per `services` for the life of the process. Android remounts App when it
 * recreates the activity, and a session that runs in the background must keep its store.
 */
export function launchApp(services: AppServices): AppLaunch {
  let launch = launches.get(services);
  if (!launch) {
    const store = createStore(services);
    launch = { store, startup: startStore(store, services) };
    launches.set(services, launch);
  }
  return launch;
}
