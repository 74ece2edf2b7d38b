import { computeDistanceM } from '@northstep/core';
import { isAnyOf } from '@reduxjs/toolkit';
import { CAMERA_PAUSE_MS } from '../../guidance/camera';
import { NAVIGATION_PROFILE } from '../../guidance/fixFilter';
import { ARRIVAL_RADIUS_M } from '../../guidance/progress';
import type { Unsubscribe } from '../../services/device';
import type { AppThunk, RootState, StartAppListening } from '../types';
import { sessionArrived, sessionRerouted, sessionStarted, sessionStopped } from './actions';
import { bindResource } from './bindResource';
import { selectCourseDeg } from './locationSlice';
import { requestPreciseFix } from './locationThunks';
import {
  selectDeviation,
  selectHasArrived,
  selectIsGuidingOnScreen,
  selectIsNavigating,
} from './selectors';
import {
  cameraPaused,
  cameraResumed,
  rerouteFailed,
  rerouteRequested,
  selectSession,
} from './sessionSlice';
import { replanRoute } from './sessionThunks';

const MIN_REROUTE_INTERVAL_MS = 20_000;
const ARRIVAL_CHECK_DELAY_MS = 5_000;

function selectNeedsReroute(state: RootState): boolean {
  const deviation = selectDeviation(state);
  return deviation !== null && deviation !== 'joining';
}

/** Whether a move that the platform's distance filter hides could reach the arrival radius. */
function selectIsNearArrival(state: RootState): boolean {
  const session = selectSession(state);
  return (
    selectIsNavigating(state) &&
    !!session?.lastFix &&
    computeDistanceM(session.lastFix, session.route.destination) <=
      ARRIVAL_RADIUS_M + NAVIGATION_PROFILE.distanceFilterM
  );
}

function scheduleArrivalCheck(): AppThunk<Unsubscribe> {
  return dispatch => {
    const timer = setTimeout(() => dispatch(requestPreciseFix()), ARRIVAL_CHECK_DELAY_MS);
    return () => clearTimeout(timer);
  };
}

function keepScreenAwake(): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, { system }) => {
    system.setKeepAwake(true);
    return () => system.setKeepAwake(false);
  };
}

/** Pauses and retries run on timers, because a stationary phone sends no fixes. */
export function startSessionListeners(startListening: StartAppListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectNeedsReroute(state) !== selectNeedsReroute(previousState),
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState, pause }) {
      // Stop, arrival or rejoining the route cancels the running loop, which discards its reply.
      cancelActiveListeners();
      while (selectNeedsReroute(getState())) {
        const { lastRerouteAtMs } = selectSession(getState())!;
        const waitMs = (lastRerouteAtMs ?? -Infinity) + MIN_REROUTE_INTERVAL_MS - Date.now();
        if (waitMs > 0) {
          // The bound holds when the phone's clock is set back.
          await delay(Math.min(waitMs, MIN_REROUTE_INTERVAL_MS));
        }
        const { route, lastAccurateFix } = selectSession(getState())!;
        dispatch(rerouteRequested(Date.now()));
        const result = await pause(
          dispatch(replanRoute(route, lastAccurateFix!, selectCourseDeg(getState()))),
        );
        dispatch('route' in result ? sessionRerouted(result.route) : rerouteFailed(result.failure));
      }
    },
  });

  startListening({
    matcher: isAnyOf(cameraPaused, cameraResumed, sessionStarted, sessionStopped),
    async effect(action, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      if (cameraPaused.match(action)) {
        await delay(CAMERA_PAUSE_MS);
        dispatch(cameraResumed());
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectHasArrived(state) && !selectHasArrived(previousState),
    effect(_action, { dispatch }) {
      dispatch(sessionArrived());
    },
  });

  // Android's flag belongs to the activity, which may be recreated in the background.
  bindResource(startListening, state => selectIsGuidingOnScreen(state) || null, keepScreenAwake);
  bindResource(startListening, state => selectIsNearArrival(state) || null, scheduleArrivalCheck);
}
