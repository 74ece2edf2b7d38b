import type { Cue } from '../../guidance/cues/Cue';
import { decideCue, EMPTY_CUE_HISTORY } from '../../guidance/cues/decideCue';
import { buildRepeatCue } from '../../guidance/cues/describeSituation';
import { instructionRepeatRequested, sessionStopped } from '../guidance/actions';
import { selectLocationStatus } from '../guidance/locationSlice';
import { selectIsNavigating } from '../guidance/selectors';
import { selectSession, type Session } from '../guidance/sessionSlice';
import { selectSettings } from '../settingsSlice';
import { toastShown } from '../toastSlice';
import type { StartAppListening } from '../types';
import { deliverCue } from './deliverCue';
import { selectCueContext } from './selectCueContext';

const LOCATION_LOST_CUE: Cue = {
  text: 'Location is unavailable. Guidance is paused.',
  vibration: 'notice',
  isUrgent: true,
};

export function startCueListeners(startListening: StartAppListening): void {
  // Both stay outside the store, so that a cue notifies no subscriber.
  let lastSession: Session | null = null;
  let history = EMPTY_CUE_HISTORY;

  startListening({
    // Other listeners dispatch from their effects, so actions can arrive here out of order.
    predicate: (_action, state) => selectSession(state) !== lastSession,
    effect(_action, { dispatch, getState }) {
      const session = selectSession(getState());
      if (session?.startedAtMs !== lastSession?.startedAtMs) {
        history = EMPTY_CUE_HISTORY;
      }
      lastSession = session;
      const context = selectCueContext(getState());
      const decision = context && decideCue(history, context);
      if (decision) {
        history = decision.history;
        void dispatch(deliverCue(decision.cue));
      }
    },
  });

  startListening({
    actionCreator: instructionRepeatRequested,
    async effect(_action, { dispatch, getState }) {
      const context = selectCueContext(getState());
      const cue = context && buildRepeatCue(context);
      if (cue && !(await dispatch(deliverCue(cue)))) {
        dispatch(toastShown({ kind: 'info', message: cue.text }));
      }
    },
  });

  // With the phone in a pocket, silence would mean "keep going".
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsNavigating(state) &&
      selectLocationStatus(previousState) === 'granted' &&
      selectLocationStatus(state) !== 'granted',
    effect(_action, { dispatch }) {
      void dispatch(deliverCue(LOCATION_LOST_CUE));
    },
  });

  // Arrival is absent here, because its own cue must finish.
  startListening({
    predicate: (action, state, previousState) =>
      sessionStopped.match(action) ||
      (selectSettings(previousState).isSpeechEnabled && !selectSettings(state).isSpeechEnabled),
    effect: (_action, { extra: { speech } }) => speech.stop(),
  });
}
