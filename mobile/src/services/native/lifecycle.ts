import { AppState, type AppStateStatus } from 'react-native';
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

  hideLaunchScreen: () => void BootSplash.hide({ fade: true }),
};
