import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../device';

export function createNetworkService(): NetworkService {
  // By default, netinfo requests a Google URL every 60 s on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while unknown. Requests are attempted then.
    watchConnection: onChange =>
      NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
  };
}
