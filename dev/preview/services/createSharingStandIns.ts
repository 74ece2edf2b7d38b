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
  const filesByUri = new Map<string, NamedFile>();

  function createFile(blob: Blob, details: Omit<NamedFile, 'uri'>): ExportFile {
    const uri = URL.createObjectURL(blob);
    filesByUri.set(uri, { ...details, uri });
    return { uri, mimeType: details.mimeType };
  }

  function getNamedFile({ uri }: ExportFile): NamedFile {
    const file = filesByUri.get(uri);
    if (!file) {
      throw new Error(`No such export file: uri=${uri}`);
    }
    return file;
  }

  return {
    exportFiles: {
      async renderPdf(html, fileName) {
        const blob = new Blob([html], { type: 'text/html;charset=utf-8' });
        const file = createFile(blob, { fileName, mimeType: 'application/pdf' });
        return { ...file, pageCount: await countA4Pages(html) };
      },
      async captureView(view, sizePx, fileName) {
        const element = view as HTMLElement;
        const blob = await captureElement(element, sizePx);
        return createFile(blob, { fileName, mimeType: 'image/png', viewText: element.innerText });
      },
      writeText: async (text, fileName, mimeType) =>
        createFile(new Blob([text], { type: 'text/plain;charset=utf-8' }), { fileName, mimeType }),
      readHeadingFontBase64: async () =>
        headingFontDataUrl.slice(headingFontDataUrl.indexOf(',') + 1),
    },
    photoLibrary: {
      requestPermission: async () => !device.getState().isPhotoAccessDenied,
      async saveImage(file) {
        if (device.getState().isPhotoAccessDenied) {
          throw new Error('saveImage requires permission: isPhotoAccessDenied=true');
        }
        calls.record('savedPhotos', getNamedFile(file));
      },
    },
    share: {
      async shareText(message) {
        calls.record('sharedTexts', message);
        return true;
      },
      async shareFile(file) {
        calls.record('sharedFiles', getNamedFile(file));
        return true;
      },
    },
  };
}
