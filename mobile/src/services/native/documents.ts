import RNFS from 'react-native-fs';
import type { DocumentStorage } from '../storage';
import { deleteFileIfExists } from './deleteFileIfExists';

const resolvePath = (relativePath: string) => `${RNFS.DocumentDirectoryPath}/${relativePath}`;

export const documents: DocumentStorage = {
  async writeBase64(relativePath, base64) {
    const path = resolvePath(relativePath);
    const directory = path.slice(0, path.lastIndexOf('/'));
    // The flag covers the directory's files on iOS. The Android manifest disables backups.
    await RNFS.mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
    await RNFS.writeFile(path, base64, 'base64');
  },
  readBase64: relativePath => RNFS.readFile(resolvePath(relativePath), 'base64'),
  deleteFile: relativePath => deleteFileIfExists(resolvePath(relativePath)),
};
