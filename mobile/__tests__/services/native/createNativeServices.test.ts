import './mockLibraries';
import NetInfo from '@react-native-community/netinfo';
import { createNativeServices } from '../../../src/services/native/createNativeServices';
import { describeEachPlatform } from './platforms';

describeEachPlatform(() => {
  test('configures netinfo before any connection is watched', () => {
    createNativeServices();

    expect(NetInfo.configure).toHaveBeenCalledTimes(1);
    expect(NetInfo.addEventListener).not.toHaveBeenCalled();
  });

  test('sends searches to an absolute backend URL', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('[]'));

    await createNativeServices().geoApi.searchPlaces({ query: 'cafe' });

    expect(fetchSpy.mock.lastCall[0]).toMatch(/^https?:\/\/.+\/places\/search\?q=cafe$/);
  });
});
