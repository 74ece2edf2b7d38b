import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { PhotoLibraryService } from '../sharing';

/** From this API level, MediaStore accepts new images without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

export const photoLibrary: PhotoLibraryService = {
  async requestPermission() {
    if (Platform.OS === 'android') {
      return (
        Platform.Version >= SCOPED_STORAGE_API_LEVEL ||
        (await request(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE)) === 'granted'
      );
    }
    const status = await request(PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY);
    return status === 'granted' || status === 'limited';
  },

  async saveImage({ uri }) {
    // An album would need read access on iOS.
    await CameraRoll.saveAsset(uri, { type: 'photo' });
  },
};
