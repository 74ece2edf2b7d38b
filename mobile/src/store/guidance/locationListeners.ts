import {
  computeDeclinationDeg,
  computeTrueHeadingDeg,
  shouldRedrawHeading,
} from '../../guidance/bearing';
import { BROWSING_PROFILE, NAVIGATION_PROFILE } from '../../guidance/fixFilter';
import type { Unsubscribe } from '../../services/device';
import type { LocationProfile } from '../../services/location';
import { appStarted } from '../actions';
import { foregroundChanged, selectIsForeground } from '../deviceSlice';
import type { AppThunk, RootState, StartAppListening } from '../types';
import { bindResource } from './bindResource';
import {
  compassHeadingChanged,
  permissionChanged,
  selectCanLocate,
  selectCompassHeadingDeg,
  selectLastFix,
  selectLocationStatus,
} from './locationSlice';
import { refreshPermission } from './locationThunks';
import { selectActiveRoute, selectIsGuidingOnScreen, selectIsNavigating } from './selectors';
import { trackLocation } from './trackLocation';

function selectLocationProfile(state: RootState): LocationProfile | null {
  if (!selectCanLocate(state)) {
    return null;
  }
  if (selectIsNavigating(state)) {
    return NAVIGATION_PROFILE;
  }
  return selectIsForeground(state) ? BROWSING_PROFILE : null;
}

function trackHeading(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { compass }) => {
    const position = selectLastFix(getState()) ?? selectActiveRoute(getState())!.origin;
    const declinationDeg = computeDeclinationDeg(position, Date.now());
    const stopWatch = compass.watchHeading(magneticHeadingDeg => {
      const headingDeg = computeTrueHeadingDeg(magneticHeadingDeg, declinationDeg);
      if (shouldRedrawHeading(selectCompassHeadingDeg(getState()), headingDeg)) {
        dispatch(compassHeadingChanged(headingDeg));
      }
    });
    return () => {
      stopWatch();
      dispatch(compassHeadingChanged(null));
    };
  };
}

export function startLocationListeners(startListening: StartAppListening): void {
  startListening({
    actionCreator: appStarted,
    async effect(_action, { dispatch, extra: { location } }) {
      const permission = await location.checkPermission();
      dispatch(
        permissionChanged(
          permission === 'denied' ? await location.requestPermission() : permission,
        ),
      );
    },
  });

  // The user may have changed the permission in the system settings.
  startListening({
    actionCreator: foregroundChanged,
    async effect({ payload: isForeground }, { dispatch, getState }) {
      if (isForeground && selectLocationStatus(getState()) !== 'checking') {
        await dispatch(refreshPermission());
      }
    },
  });

  bindResource(startListening, selectLocationProfile, trackLocation);
  bindResource(startListening, state => selectIsGuidingOnScreen(state) || null, trackHeading);
}
