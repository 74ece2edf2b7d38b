import { passesDistanceFilter } from '../../guidance/fixFilter';
import { isWithinArrivalRadius } from '../../guidance/progress';
import type { Unsubscribe } from '../../services/device';
import type { Fix, LocationError, LocationProfile } from '../../services/location';
import type { AppThunk } from '../types';
import { fixAccepted } from './actions';
import { selectLastFix } from './locationSlice';
import { handleLocationError } from './locationThunks';
import { selectActiveRoute } from './selectors';

/**
 * Starts a position watch and enforces `profile` on it, because iOS ignores the interval.
 * The last fix within an interval is delivered at its end, since no other follows once the user stops.
 */
export function trackLocation(profile: LocationProfile): AppThunk<Unsubscribe> {
  return (dispatch, getState, { location }) => {
    let hasAcceptedFix = false;
    let pendingFix: Fix | null = null;
    let intervalTimer: ReturnType<typeof setTimeout> | undefined;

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
      pendingFix = fix;
      if (intervalTimer === undefined) {
        acceptPendingFix();
      }
    }

    function handleError(error: LocationError) {
      if (error.reason === 'disabled') {
        pendingFix = null;
      }
      dispatch(handleLocationError(error));
    }

    const stopWatch = location.watchPosition(profile, handleFix, handleError);
    return () => {
      stopWatch();
      clearTimeout(intervalTimer);
    };
  };
}
