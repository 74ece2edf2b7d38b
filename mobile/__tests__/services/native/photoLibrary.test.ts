import './mockLibraries';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { request } from 'react-native-permissions';
import { photoLibrary } from '../../../src/services/native/photoLibrary';
import { describeEachPlatform, setPlatform } from './platforms';

test('needs no permission from Android API 29', async () => {
  setPlatform('android', 29);

  expect(await photoLibrary.requestPermission()).toBe(true);
  expect(request).not.toHaveBeenCalled();
});

describe.each([
  ['android', 28, 'android.permission.WRITE_EXTERNAL_STORAGE'],
  ['ios', '17.0', 'ios.permission.PHOTO_LIBRARY_ADD_ONLY'],
])('on %s %s', (os, version, expectedPermission) => {
  beforeEach(() => setPlatform(os, version));

  test(`requests ${expectedPermission}`, async () => {
    expect(await photoLibrary.requestPermission()).toBe(true);
    expect(request.mock.calls).toEqual([[expectedPermission]]);
  });

  test('resolves false when the user refuses', async () => {
    request.mockResolvedValueOnce('blocked');

    expect(await photoLibrary.requestPermission()).toBe(false);
  });
});

describeEachPlatform(() => {
  test('saves the image without an album', async () => {
    await photoLibrary.saveImage({ uri: 'file:///cache/a.png', mimeType: 'image/png' });

    expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///cache/a.png', { type: 'photo' });
  });
});
