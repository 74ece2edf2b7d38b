import './mockLibraries';
import NetInfo from '@react-native-community/netinfo';
import { createNetworkService } from '../../../src/services/native/network';
import { describeEachPlatform } from './platforms';

describeEachPlatform(() => {
  test('switches the reachability request off', () => {
    createNetworkService();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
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
