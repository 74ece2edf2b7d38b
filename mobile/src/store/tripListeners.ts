import { fixAccepted } from './guidance/actions';
import { locatingFinished, selectTrip } from './tripSlice';
import type { StartAppListening } from './types';

/** Completes a trip that was opened without a position, as when location is allowed afterwards. */
export function startTripListeners(startListening: StartAppListening): void {
  startListening({
    actionCreator: fixAccepted,
    effect({ payload: { lat, lon } }, { dispatch, getState }) {
      const { origin, destination, userPosition, isLocating } = selectTrip(getState());
      const usesUserPosition = (origin === null) !== (destination === null);
      if (usesUserPosition && !userPosition && !isLocating) {
        dispatch(locatingFinished({ lat, lon }));
      }
    },
  });
}
