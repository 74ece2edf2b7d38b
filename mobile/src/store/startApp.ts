import { appStarted } from './actions';
import { accessibilityChanged, connectionChanged, foregroundChanged } from './deviceSlice';
import { loadStoredState } from './persistence';
import type { AppThunk } from './types';

/** Subscribes to the device for the life of the process, loads the stored state and starts tracking. */
export function startApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { accessibility, lifecycle, network }) => {
    lifecycle.watchForeground(isForeground => dispatch(foregroundChanged(isForeground)));
    network.watchConnection(isConnected => dispatch(connectionChanged(isConnected)));
    accessibility.watchSettings(settings => dispatch(accessibilityChanged(settings)));
    await dispatch(loadStoredState());
    dispatch(appStarted());
  };
}
