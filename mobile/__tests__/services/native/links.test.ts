import './mockLibraries';
import { Linking } from 'react-native';
import { links } from '../../../src/services/native/links';
import { describeEachPlatform, flushPromises } from './platforms';

const GEO_URL = 'geo:0,0?q=Töölönkatu+4';
const onUrl = jest.fn();

describeEachPlatform(() => {
  test('reports the URL of a cold start', async () => {
    Linking.getInitialURL.mockResolvedValue(GEO_URL);

    links.watchUrls(onUrl);
    await flushPromises();

    expect(onUrl.mock.calls).toEqual([[GEO_URL]]);
  });

  test('reports only the later URL when the app was launched without one', async () => {
    Linking.getInitialURL.mockResolvedValue(null);
    links.watchUrls(onUrl);
    await flushPromises();

    Linking.addEventListener.mock.lastCall[1]({ url: GEO_URL });

    expect(onUrl.mock.calls).toEqual([[GEO_URL]]);
  });

  test('reports nothing after unsubscribing', async () => {
    Linking.getInitialURL.mockResolvedValue(GEO_URL);

    links.watchUrls(onUrl)();
    await flushPromises();

    expect(onUrl).not.toHaveBeenCalled();
  });
});
