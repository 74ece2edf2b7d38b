import type { Unsubscribe } from '../../services/device';
import type { AppThunk, RootState, StartAppListening } from '../types';

/**
 * Holds one resource for as long as `selectKey` returns the same key. When the key changes, the old
 * resource is released before `acquire` runs for the new key; null holds nothing.
 */
export function bindResource<Key>(
  startListening: StartAppListening,
  selectKey: (state: RootState) => Key | null,
  acquire: (key: Key) => AppThunk<Unsubscribe>,
): void {
  let heldKey: Key | null = null;
  let release: Unsubscribe | null = null;
  let isSwitching = false;

  startListening({
    // Acquiring or releasing may dispatch and change the key again, which the loop then handles.
    predicate: (_action, state) => !isSwitching && selectKey(state) !== heldKey,
    effect(_action, { dispatch, getState }) {
      isSwitching = true;
      try {
        while (selectKey(getState()) !== heldKey) {
          heldKey = selectKey(getState());
          release?.();
          release = null;
          if (heldKey !== null) {
            release = dispatch(acquire(heldKey));
          }
        }
      } finally {
        isSwitching = false;
      }
    },
  });
}
