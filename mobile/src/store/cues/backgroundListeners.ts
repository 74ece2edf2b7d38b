import { shallowEqual } from 'react-redux';
import type { GuidanceNotification } from '../../services/cues';
import type { Unsubscribe } from '../../services/device';
import { selectBannerContent } from '../guidance/bannerContent';
import { bindResource } from '../guidance/bindResource';
import { selectIsNavigating } from '../guidance/selectors';
import { selectSession } from '../guidance/sessionSlice';
import { selectUnits } from '../settingsSlice';
import { toastShown } from '../toastSlice';
import type { AppThunk, RootState, StartAppListening } from '../types';

const START_FAILURE_MESSAGE = 'Keep Northstep open. Guidance may stop when the screen is off.';

/** The notification repeats the banner. Requires a session. */
function selectNotification(state: RootState): GuidanceNotification {
  const { title, text } = selectBannerContent(state)!;
  return { title, text };
}

/** The next change of text repairs a failed update, and nothing can follow a failed stop. */
function ignoreFailure(): void {}

export function startBackgroundListeners(startListening: StartAppListening): void {
  /** Null while the service is stopped. */
  let shownNotification: GuidanceNotification | null = null;

  function startService(): AppThunk<Unsubscribe> {
    return (dispatch, getState, { background }) => {
      shownNotification = selectNotification(getState());
      background.start(shownNotification).catch(() => {
        if (selectIsNavigating(getState())) {
          dispatch(toastShown({ kind: 'error', message: START_FAILURE_MESSAGE }));
        }
      });
      return () => {
        shownNotification = null;
        background.stop().catch(ignoreFailure);
      };
    };
  }

  bindResource(startListening, state => selectIsNavigating(state) || null, startService);

  startListening({
    predicate: (_action, state, previousState) =>
      selectSession(state) !== selectSession(previousState) ||
      selectUnits(state) !== selectUnits(previousState),
    effect(_action, { getState, extra: { background } }) {
      const notification = shownNotification && selectNotification(getState());
      if (notification && !shallowEqual(notification, shownNotification)) {
        shownNotification = notification;
        background.updateNotification(notification).catch(ignoreFailure);
      }
    },
  });
}
