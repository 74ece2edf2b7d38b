import RNFS from 'react-native-fs';

export async function deleteFileIfExists(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}
