import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkService } from '../device';

export function createNetworkService(): NetworkService {
  // By default, netinfo requests a Google URL every 60 s on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    watchConnection(onChange) {
      // isConnected is null while unknown. Requests are attempted then.
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
        onChange(isConnected !== false),
      );
      // iOS reports no change that happens in the background, so the app would stay offline.
      const appStateSubscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          void NetInfo.refresh();
        }
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
