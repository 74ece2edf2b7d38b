import type { Place } from '@northstep/core';
import { requestPreciseFix } from './guidance/locationThunks';
import { selectSettings } from './settingsSlice';
import { locatingFinished, locatingStarted, tripStarted } from './tripSlice';
import type { AppThunk } from './types';

/** Measures the position that stands for "Current location" in the trip. */
export function locateUser(): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(locatingStarted());
    const fix = await dispatch(requestPreciseFix());
    dispatch(locatingFinished(fix && { lat: fix.lat, lon: fix.lon }));
  };
}

export function startTrip(destination: Place): AppThunk {
  return (dispatch, getState) => {
    dispatch(tripStarted({ destination, mode: selectSettings(getState()).defaultMode }));
    void dispatch(locateUser());
  };
}
