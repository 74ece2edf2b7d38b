import { Platform, type HostInstance } from 'react-native';
import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { captureRef } from 'react-native-view-shot';
import { A4_SIZE_PT } from '../../utils/dimensions';
import type { ExportFile, ExportFileService } from '../sharing';
import { deleteFileIfExists } from './deleteFileIfExists';
import { withTimeout } from './withTimeout';

const HEADING_FONT_FILE_NAME = 'Comfortaa-Bold.ttf';
/** On iOS, html-to-pdf never settles when the page fails to load. */
export const PDF_TIMEOUT_MS = 20_000;

/** Android's share provider serves only the internal cache directory. */
async function moveToExportDirectory(
  sourcePath: string,
  fileName: string,
  mimeType: string,
): Promise<ExportFile> {
  const directory = `${RNFS.CachesDirectoryPath}/exports`;
  const path = `${directory}/${fileName}`;
  await RNFS.mkdir(directory);
  // moveFile does not overwrite on iOS.
  await deleteFileIfExists(path);
  await RNFS.moveFile(sourcePath, path);
  return { uri: `file://${directory}/${encodeURIComponent(fileName)}`, mimeType };
}

export const exportFiles: ExportFileService = {
  async renderPdf(html, fileName) {
    // The defaults are US Letter and, on iOS, 10 pt of padding on an off-white page.
    const conversion = generatePDF({
      html,
      ...A4_SIZE_PT,
      padding: 0,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    const pdf = await withTimeout(conversion, PDF_TIMEOUT_MS, 'generatePDF');
    const file = await moveToExportDirectory(pdf.filePath, fileName, 'application/pdf');
    // numberOfPages is a string despite its declared type.
    return { ...file, pageCount: Number(pdf.numberOfPages) };
  },

  async captureView(view, sizePx, fileName) {
    const capturePath = await captureRef(view as HostInstance, {
      ...sizePx,
      sizeUnit: 'px',
      format: 'png',
      // The default method on iOS draws nothing for an off-screen view.
      useRenderInContext: true,
    });
    return moveToExportDirectory(capturePath, fileName, 'image/png');
  },

  async writeText(text, fileName, mimeType) {
    // On Android, writeFile parses its path as a URI and would cut fileName at "#" or "?".
    const temporaryPath = `${RNFS.CachesDirectoryPath}/export-${Date.now()}.tmp`;
    await RNFS.writeFile(temporaryPath, text, 'utf8');
    return moveToExportDirectory(temporaryPath, fileName, mimeType);
  },

  readHeadingFontBase64: () =>
    Platform.OS === 'android'
      ? RNFS.readFileAssets(`fonts/${HEADING_FONT_FILE_NAME}`, 'base64')
      : RNFS.readFile(`${RNFS.MainBundlePath}/${HEADING_FONT_FILE_NAME}`, 'base64'),
};
