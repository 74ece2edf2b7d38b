import './mockLibraries';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance, Linking } from 'react-native';
import { openSettings } from 'react-native-permissions';
import { system } from '../../../src/services/native/system';
import { describeEachPlatform, setPlatform } from './platforms';

test('on android, opens the phone-wide location switch', async () => {
  setPlatform('android');

  await system.openLocationSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test("on ios, opens the app's page for the location settings", async () => {
  setPlatform('ios');

  await system.openLocationSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});

describeEachPlatform(() => {
  test("opens the app's settings page", async () => {
    await system.openAppSettings();

    expect(openSettings).toHaveBeenCalledWith('application');
  });

  test.each([
    ['system', 'unspecified'],
    ['light', 'light'],
    ['dark', 'dark'],
  ])('applies the %s theme as the colour scheme %s', (theme, expectedScheme) => {
    jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

    system.setColorScheme(theme);

    expect(Appearance.setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });

  test.each([
    [true, 1, 0],
    [false, 0, 1],
  ])('sets keep-awake to %p', (isEnabled, activationCount, deactivationCount) => {
    system.setKeepAwake(isEnabled);

    expect(activateKeepAwake).toHaveBeenCalledTimes(activationCount);
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(deactivationCount);
  });
});
