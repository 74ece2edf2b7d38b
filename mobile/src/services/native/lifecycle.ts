import { AppState, BackHandler, type AppStateStatus } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { LifecycleService } from '../device';

/** `inactive` is foreground: the app stays visible under Control Center and system prompts. */
const isForegroundState = (state: AppStateStatus) => state !== 'background';

export const lifecycle: LifecycleService = {
  watchForeground(onChange) {
    let isForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      if (isForegroundState(state) !== isForeground) {
        isForeground = !isForeground;
        onChange(isForeground);
      }
    });
    onChange(isForeground);
    return () => subscription.remove();
  },

  watchBackButton(onBack) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  },

  // No fade: the reduced-motion setting may not have been read yet.
  hideLaunchScreen: () => void BootSplash.hide(),
};
