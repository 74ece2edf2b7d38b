import { toBlob } from 'html-to-image';
import headingFontDataUrl from '../../../mobile/src/assets/fonts/Comfortaa-Bold.ttf?inline';
import type { AppServices } from '@northstep/mobile/src/services/AppServices';
import type { ExportFile } from '@northstep/mobile/src/services/sharing';
import type { CallLog, NamedFile } from '../callLog';
import type { Device } from '../device';

const HEADING_FONT_CSS = `@font-face { font-family: Comfortaa-Bold; src: url(${headingFontDataUrl}); }`;

/** Lays `html` out in an A4 frame. A page cannot print without the browser's dialog. */
async function countA4Pages(html: string): Promise<number> {
  const frame = document.createElement('iframe');
  frame.style.cssText =
    'position: fixed; width: 210mm; height: 297mm; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const pageCount = Math.ceil(
    frame.contentDocument!.documentElement.scrollHeight / frame.clientHeight,
  );
  frame.remove();
  return pageCount;
}

async function captureElement(
  element: HTMLElement,
  sizePx: { width: number; height: number },
): Promise<Blob> {
  // react-native-web drops allowFontScaling={false}, which the exported page sets on its text.
  element.style.setProperty('text-size-adjust', '100%');
  const blob = await toBlob(element, {
    canvasWidth: sizePx.width,
    canvasHeight: sizePx.height,
    pixelRatio: 1,
    fontEmbedCSS: HEADING_FONT_CSS,
    // An off-screen view keeps its offset in the copy that is drawn.
    style: { position: 'relative', inset: '0', transform: 'none' },
  });
  if (!blob) {
    throw new Error('captureView produced no image: the view has no size.');
  }
  return blob;
}

export function createSharingStandIns(
  device: Device,
  calls: CallLog,
): Pick<AppServices, 'exportFiles' | 'photoLibrary' | 'share'> {
  const fileNamesByUri = new Map<string, string>();

  function createFile(blob: Blob, fileName: string, mimeType: string): ExportFile {
    const uri = URL.createObjectURL(blob);
    fileNamesByUri.set(uri, fileName);
    return { uri, mimeType };
  }

  function addFileName({ uri, mimeType }: ExportFile): NamedFile {
    return { uri, mimeType, fileName: fileNamesByUri.get(uri) ?? uri };
  }

  return {
    exportFiles: {
      renderPdf: async (html, fileName) => ({
        ...createFile(
          new Blob([html], { type: 'text/html;charset=utf-8' }),
          fileName,
          'application/pdf',
        ),
        pageCount: await countA4Pages(html),
      }),
      captureView: async (view, sizePx, fileName) =>
        createFile(await captureElement(view as HTMLElement, sizePx), fileName, 'image/png'),
      writeText: async (text, fileName, mimeType) =>
        createFile(new Blob([text], { type: 'text/plain;charset=utf-8' }), fileName, mimeType),
      readHeadingFontBase64: async () =>
        headingFontDataUrl.slice(headingFontDataUrl.indexOf(',') + 1),
    },
    photoLibrary: {
      requestPermission: async () => !device.getState().isPhotoAccessDenied,
      async saveImage(file) {
        if (device.getState().isPhotoAccessDenied) {
          throw new Error('saveImage requires permission: isPhotoAccessDenied=true');
        }
        calls.record('savedPhotos', addFileName(file));
      },
    },
    share: {
      async shareText(message) {
        calls.record('sharedTexts', message);
        return true;
      },
      async shareFile(file) {
        calls.record('sharedFiles', addFileName(file));
        return true;
      },
    },
  };
}
