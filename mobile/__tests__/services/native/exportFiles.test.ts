import './mockLibraries';
import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { captureRef } from 'react-native-view-shot';
import { exportFiles, PDF_TIMEOUT_MS } from '../../../src/services/native/exportFiles';
import { describeEachPlatform, setPlatform } from './platforms';

const IMAGE_SIZE_PX = { width: 1190, height: 1684 };

beforeEach(() => {
  generatePDF.mockResolvedValue({ filePath: '/tmp/1.pdf', numberOfPages: '1' });
  captureRef.mockResolvedValue('file:///external/1.png');
  RNFS.exists.mockResolvedValue(false);
});

describeEachPlatform(() => {
  test('prints a white A4 page without padding', async () => {
    await exportFiles.renderPdf('<p>Route</p>', 'Route.pdf');

    expect(generatePDF).toHaveBeenCalledWith({
      html: '<p>Route</p>',
      width: 595,
      height: 842,
      padding: 0,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
  });

  test('returns the PDF in the cache directory with a numeric page count', async () => {
    expect(await exportFiles.renderPdf('<p>Route</p>', 'Route.pdf')).toEqual({
      uri: 'file:///cache/exports/Route.pdf',
      mimeType: 'application/pdf',
      pageCount: 1,
    });
  });

  test('rejects when the PDF conversion never settles', async () => {
    jest.useFakeTimers();
    generatePDF.mockReturnValue(new Promise(() => {}));

    const rendering = exportFiles.renderPdf('<p>Route</p>', 'Route.pdf');
    jest.advanceTimersByTime(PDF_TIMEOUT_MS);

    await expect(rendering).rejects.toThrow('generatePDF timed out');
  });

  test('captures an off-screen view at an exact pixel size', async () => {
    const view = { tag: 7 };

    await exportFiles.captureView(view, IMAGE_SIZE_PX, 'Route.png');

    expect(captureRef).toHaveBeenCalledWith(view, {
      width: 1190,
      height: 1684,
      sizeUnit: 'px',
      format: 'png',
      useRenderInContext: true,
    });
  });

  test('moves a capture into the shareable cache directory', async () => {
    await exportFiles.captureView({}, IMAGE_SIZE_PX, 'Route.png');

    expect(RNFS.moveFile).toHaveBeenCalledWith(
      'file:///external/1.png',
      '/cache/exports/Route.png',
    );
  });

  test('deletes an earlier export of the same name', async () => {
    RNFS.exists.mockResolvedValue(true);

    await exportFiles.renderPdf('<p>Route</p>', 'Route.pdf');

    expect(RNFS.unlink).toHaveBeenCalledWith('/cache/exports/Route.pdf');
  });

  test('writes text as UTF-8 under a temporary name, then renames it', async () => {
    await exportFiles.writeText('<gpx/>', 'Pier #2.gpx', 'application/gpx+xml');

    const [temporaryPath, ...writeArguments] = RNFS.writeFile.mock.lastCall;
    expect(temporaryPath).not.toContain('#');
    expect(writeArguments).toEqual(['<gpx/>', 'utf8']);
    expect(RNFS.moveFile).toHaveBeenCalledWith(temporaryPath, '/cache/exports/Pier #2.gpx');
  });

  test('percent-encodes the file name in the URI', async () => {
    const { uri } = await exportFiles.writeText('<gpx/>', 'Café #2.gpx', 'application/gpx+xml');

    expect(uri).toBe('file:///cache/exports/Caf%C3%A9%20%232.gpx');
  });
});

test('reads the heading font from the assets on android', async () => {
  setPlatform('android');

  await exportFiles.readHeadingFontBase64();

  expect(RNFS.readFileAssets).toHaveBeenCalledWith('fonts/Comfortaa-Bold.ttf', 'base64');
});

test('reads the heading font from the main bundle on ios', async () => {
  setPlatform('ios');

  await exportFiles.readHeadingFontBase64();

  expect(RNFS.readFile).toHaveBeenCalledWith('/bundle/Comfortaa-Bold.ttf', 'base64');
});
