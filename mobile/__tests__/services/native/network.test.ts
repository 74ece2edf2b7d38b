import './mockLibraries';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetworkService } from '../../../src/services/native/network';
import { describeEachPlatform } from './platforms';

describeEachPlatform(() => {
  test('switches the reachability request off', () => {
    createNetworkService();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test('reads the state again on return to the foreground', () => {
    createNetworkService().watchConnection(jest.fn());

    AppState.addEventListener.mock.lastCall[1]('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });

  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected=%p as %p, ignoring reachability', (isConnected, expectedValue) => {
    const onChange = jest.fn();
    createNetworkService().watchConnection(onChange);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });
});
