import './mockLibraries';
import Share from 'react-native-share';
import { share } from '../../../src/services/native/share';
import { describeEachPlatform } from './platforms';

beforeEach(() => Share.open.mockResolvedValue({ success: true }));

describeEachPlatform(() => {
  test('shares text', async () => {
    expect(await share.shareText('Here')).toBe(true);
    expect(Share.open).toHaveBeenCalledWith({ message: 'Here', failOnCancel: false });
  });

  test('shares a file with its MIME type', async () => {
    await share.shareFile({ uri: 'file:///cache/a.gpx', mimeType: 'application/gpx+xml' });

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/a.gpx',
      type: 'application/gpx+xml',
      failOnCancel: false,
    });
  });

  test('resolves false when the user closes the share sheet', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });

    expect(await share.shareText('Here')).toBe(false);
  });
});
