import './mockLibraries';
import RNFS from 'react-native-fs';
import { documents } from '../../../src/services/native/documents';
import { describeEachPlatform } from './platforms';

describeEachPlatform(() => {
  test('writes base64 below the documents directory', async () => {
    await documents.writeBase64('snapshots/a.jpg', 'QUJD');

    expect(RNFS.writeFile).toHaveBeenCalledWith('/documents/snapshots/a.jpg', 'QUJD', 'base64');
  });

  test('excludes the parent directory from backups', async () => {
    await documents.writeBase64('snapshots/a.jpg', 'QUJD');

    expect(RNFS.mkdir).toHaveBeenCalledWith('/documents/snapshots', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('reads base64 from the documents directory', async () => {
    RNFS.readFile.mockResolvedValue('QUJD');

    expect(await documents.readBase64('snapshots/a.jpg')).toBe('QUJD');
    expect(RNFS.readFile).toHaveBeenCalledWith('/documents/snapshots/a.jpg', 'base64');
  });

  test('follows the documents directory when it moves', async () => {
    await documents.writeBase64('snapshots/a.jpg', 'QUJD');
    const directory = jest.replaceProperty(RNFS, 'DocumentDirectoryPath', '/moved');

    await documents.readBase64('snapshots/a.jpg');
    directory.restore();

    expect(RNFS.readFile).toHaveBeenCalledWith('/moved/snapshots/a.jpg', 'base64');
  });

  test('deletes an existing file', async () => {
    RNFS.exists.mockResolvedValue(true);

    await documents.deleteFile('snapshots/a.jpg');

    expect(RNFS.unlink).toHaveBeenCalledWith('/documents/snapshots/a.jpg');
  });

  test('does not unlink a missing file', async () => {
    RNFS.exists.mockResolvedValue(false);

    await documents.deleteFile('snapshots/a.jpg');

    expect(RNFS.unlink).not.toHaveBeenCalled();
  });
});
