import type { RouteOption } from '@northstep/core';
import type { Unsubscribe } from '../../services/device';
import { selectIsForeground } from '../deviceSlice';
import { bindResource } from '../guidance/bindResource';
import { selectActiveRoute, selectIsNavigating } from '../guidance/selectors';
import type { AppThunk, StartAppListening } from '../types';
import { resumeDiscarded, selectResumeOffer, type ResumeRecord } from './resumeSlice';
import { computeTimeToExpiryMs, deleteResumeRecord, writeResumeRecord } from './resumeThunks';

/** The system ends an app without notice, so the record's time is renewed this often. */
const RESUME_REFRESH_INTERVAL_MS = 60_000;

function keepRecordCurrent(route: RouteOption): AppThunk<Unsubscribe> {
  return dispatch => {
    const writeRecord = () => void dispatch(writeResumeRecord({ route, guidedAtMs: Date.now() }));
    writeRecord();
    const timer = setInterval(writeRecord, RESUME_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  };
}

function scheduleExpiry(offer: ResumeRecord): AppThunk<Unsubscribe> {
  return dispatch => {
    const delayMs = Math.max(0, computeTimeToExpiryMs(offer, Date.now()));
    const timer = setTimeout(() => dispatch(resumeDiscarded()), delayMs);
    return () => clearTimeout(timer);
  };
}

export function startResumeListeners(startListening: StartAppListening): void {
  bindResource(
    startListening,
    state => (selectIsNavigating(state) ? selectActiveRoute(state) : null),
    keepRecordCurrent,
  );

  // Timers pause in the background, so the delay is computed again on each return.
  bindResource(
    startListening,
    state => (selectIsForeground(state) ? selectResumeOffer(state) : null),
    scheduleExpiry,
  );

  startListening({
    predicate: (action, state, previousState) =>
      resumeDiscarded.match(action) ||
      (selectIsNavigating(previousState) && !selectIsNavigating(state)),
    effect: (_action, { dispatch }) => dispatch(deleteResumeRecord()),
  });
}
