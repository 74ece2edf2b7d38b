import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import type { RootStackParamList } from '../../navigation/types';
import { sessionStopped } from '../../store/guidance/actions';
import { selectIsNavigating } from '../../store/guidance/selectors';
import { selectSession } from '../../store/guidance/sessionSlice';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { Dialog } from '../common/Dialog';
import { DialogActions } from '../common/DialogActions';

/** Ties the screen to the session: going back asks before it stops, and a stop returns to the Map. */
export function StopGuard() {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const store = useAppStore();
  const hasSession = useAppSelector(state => selectSession(state) !== null);
  const [isConfirming, setIsConfirming] = useState(false);

  function stopSession() {
    setIsConfirming(false);
    store.dispatch(sessionStopped());
  }

  usePreventRemove(hasSession, () => {
    if (selectIsNavigating(store.getState())) {
      // A link can put Search above this screen, and a covered screen cannot present a Dialog.
      navigation.popTo('Navigation');
      setIsConfirming(true);
    } else {
      stopSession();
    }
  });

  useEffect(() => {
    if (!hasSession) {
      navigation.popTo('Tabs', { screen: 'Map' });
    }
  }, [hasSession, navigation]);

  if (!isConfirming) {
    return null;
  }
  return (
    <Dialog
      title="Stop navigation?"
      message="Guidance stops and you go back to the map."
      onClose={() => setIsConfirming(false)}
    >
      <DialogActions
        confirmLabel="Stop navigation"
        cancelLabel="Keep going"
        isDestructive
        onConfirm={stopSession}
        onCancel={() => setIsConfirming(false)}
      />
    </Dialog>
  );
}
