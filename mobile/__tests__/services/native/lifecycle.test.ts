import './mockLibraries';
import { AppState, BackHandler } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { lifecycle } from '../../../src/services/native/lifecycle';
import { describeEachPlatform } from './platforms';

function recordForegroundValues([initialState, ...laterStates]) {
  const values = [];
  AppState.currentState = initialState;
  lifecycle.watchForeground(isForeground => values.push(isForeground));
  laterStates.forEach(state => AppState.addEventListener.mock.lastCall[1](state));
  return values;
}

describeEachPlatform(() => {
  test('reports the current state, then each change', () => {
    expect(recordForegroundValues(['background', 'active', 'background'])).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('treats the inactive state as foreground', () => {
    expect(recordForegroundValues(['active', 'inactive', 'active'])).toEqual([true]);
  });

  test('removes its listener on unsubscribe', () => {
    lifecycle.watchForeground(jest.fn())();

    expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
  });

  test('consumes a back press and reports it', () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onBack = jest.fn();
    lifecycle.watchBackButton(onBack);

    expect(addEventListener.mock.lastCall[1]()).toBe(true);
    expect(onBack).toHaveBeenCalledTimes(1);
  });

  test('hides the launch screen without an animation', () => {
    lifecycle.hideLaunchScreen();

    expect(BootSplash.hide).toHaveBeenCalledWith();
  });
});
