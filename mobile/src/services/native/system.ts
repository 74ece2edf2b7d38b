import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance, Linking, Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';
import type { SystemService } from '../device';

export const system: SystemService = {
  openAppSettings: () => openSettings('application'),

  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings('application'),

  setColorScheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),

  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
};
