import type { BrowserContext } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import type { PNG } from 'pngjs';

/** JPEG compression and antialiasing shift a colour by up to this much per channel. */
const COLOR_TOLERANCE = 12;
const MIN_MATCHING_PIXEL_COUNT = 4;

/** Returns the indexes of the pixel rows that contain `hexColor`, from the top. */
export function findRowsWithColor({ data, width, height }: PNG, hexColor: string): number[] {
  const channels = [...Buffer.from(hexColor.slice(1), 'hex')];
  const matchesColor = (pixelIndex: number) =>
    channels.every(
      (value, channelIndex) =>
        Math.abs(data[pixelIndex * 4 + channelIndex]! - value) <= COLOR_TOLERANCE,
    );
  const columnIndexes = [...Array(width).keys()];
  return [...Array(height).keys()].filter(
    y => columnIndexes.filter(x => matchesColor(y * width + x)).length >= MIN_MATCHING_PIXEL_COUNT,
  );
}

/** Counts the runs of consecutive row indexes. In text, each run is one line. */
export function countRowRuns(rowIndexes: number[]): number {
  return rowIndexes.filter((rowIndex, index) => rowIndexes[index - 1] !== rowIndex - 1).length;
}

/** Prints `html` with Chromium, as Android's WebView does, and describes the result. */
export async function printPdf(context: BrowserContext, html: string) {
  const page = await context.newPage();
  await page.setContent(html);
  const document = await PDFDocument.load(await page.pdf({ preferCSSPageSize: true }));
  const pdf = {
    pageSizesPt: document.getPages().map(pdfPage => pdfPage.getSize()),
    text: await page.locator('body').innerText(),
    mapWidthPx: await page
      .getByRole('img', { name: 'Map of the route' })
      .evaluate((image: HTMLImageElement) => image.naturalWidth),
  };
  await page.close();
  return pdf;
}
