import { passesDistanceFilter } from '../../guidance/fixFilter';
import { isWithinArrivalRadius } from '../../guidance/progress';
import type { Unsubscribe } from '../../services/device';
import type { Fix, LocationError, LocationProfile } from '../../services/location';
import type { AppThunk } from '../types';
import { fixAccepted } from './actions';
import { selectLastFix } from './locationSlice';
import { handleLocationError } from './locationThunks';
import { selectActiveRoute } from './selectors';

export const WATCH_RESTART_DELAY_MS = 10_000;

type Timer = ReturnType<typeof setTimeout>;

/**
 * Starts a position watch and enforces `profile` on it, because iOS ignores the interval.
 * The last fix within an interval is delivered at its end, since no other follows once the user stops.
 */
export function trackLocation(profile: LocationProfile): AppThunk<Unsubscribe> {
  return (dispatch, getState, { location }) => {
    let hasAcceptedFix = false;
    let pendingFix: Fix | null = null;
    let intervalTimer: Timer | undefined;
    let restartTimer: Timer | undefined;

    function isSignificant(fix: Fix): boolean {
      const previous = selectLastFix(getState());
      if (!hasAcceptedFix || !previous || passesDistanceFilter(previous, fix, profile)) {
        return true;
      }
      const destination = selectActiveRoute(getState())?.destination;
      return (
        destination !== undefined &&
        isWithinArrivalRadius(fix, destination) &&
        !isWithinArrivalRadius(previous, destination)
      );
    }

    function acceptPendingFix() {
      const fix = pendingFix;
      pendingFix = null;
      intervalTimer = undefined;
      if (fix && isSignificant(fix)) {
        hasAcceptedFix = true;
        // The timer is set first, because arrival stops this watch during the dispatch.
        intervalTimer = setTimeout(acceptPendingFix, profile.minIntervalMs);
        dispatch(fixAccepted(fix));
      }
    }

    function handleFix(fix: Fix) {
      clearTimeout(restartTimer);
      pendingFix = fix;
      if (intervalTimer === undefined) {
        acceptPendingFix();
      }
    }

    function handleError(error: LocationError) {
      // On Android a watch that starts while location is off stays silent after it is switched on.
      if (error.reason === 'disabled') {
        pendingFix = null;
        clearTimeout(restartTimer);
        restartTimer = setTimeout(restartWatch, WATCH_RESTART_DELAY_MS);
      }
      dispatch(handleLocationError(error));
    }

    function restartWatch() {
      stopWatch();
      stopWatch = location.watchPosition(profile, handleFix, handleError);
    }

    let stopWatch = location.watchPosition(profile, handleFix, handleError);
    return () => {
      stopWatch();
      clearTimeout(intervalTimer);
      clearTimeout(restartTimer);
    };
  };
}
