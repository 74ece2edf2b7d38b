import { LocationError, type Fix } from '../../services/location';
import { formatShareText } from '../../utils/shareText';
import { toastShown } from '../toastSlice';
import type { AppThunk } from '../types';
import { fixAccepted } from './actions';
import {
  locationDisabled,
  permissionChanged,
  selectCanLocate,
  selectLastFix,
  selectLocationStatus,
} from './locationSlice';

/** When no precise fix is available, as indoors, a tracked fix up to this old is used instead. */
const MAX_FALLBACK_FIX_AGE_MS = 120_000;

export function refreshPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { location }) => {
    dispatch(permissionChanged(await location.checkPermission()));
  };
}

export function handleLocationError({ reason }: LocationError): AppThunk {
  return dispatch => {
    if (reason === 'disabled') {
      dispatch(locationDisabled());
    } else if (reason === 'permission') {
      void dispatch(refreshPermission());
    }
  };
}

/** Resolves null when the position is unknown. Never rejects. */
export function requestPreciseFix(): AppThunk<Promise<Fix | null>> {
  return async (dispatch, getState, { location }) => {
    if (!selectCanLocate(getState())) {
      return null;
    }
    try {
      const fix = await location.getPreciseFix();
      dispatch(fixAccepted(fix));
      return fix;
    } catch (error) {
      if (error instanceof LocationError) {
        dispatch(handleLocationError(error));
      }
      const lastFix = selectLastFix(getState());
      return lastFix && Date.now() - lastFix.ts <= MAX_FALLBACK_FIX_AGE_MS ? lastFix : null;
    }
  };
}

export function shareCurrentLocation(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { share }) => {
    const fix = await dispatch(requestPreciseFix());
    const status = selectLocationStatus(getState());
    if (!fix) {
      dispatch(
        toastShown(
          status === 'denied' || status === 'blocked'
            ? { kind: 'error', message: 'Allow location to share it.', action: 'open_settings' }
            : { kind: 'error', message: 'Couldn’t find your location. Check that it’s turned on.' },
        ),
      );
      return;
    }
    const name = status === 'approximate' ? 'My approximate location' : 'My location';
    try {
      await share.shareText(formatShareText(name, fix));
    } catch {
      dispatch(toastShown({ kind: 'error', message: 'Couldn’t share your location. Try again.' }));
    }
  };
}
