import type { RouteOption } from '@northstep/core';
import type { ExportFile, ExportFileService } from '../services/sharing';
import { createFileName } from './fileName';
import { GPX_MIME_TYPE, renderGpx } from './renderGpx';
import { renderPageHtml } from './renderPageHtml';
import type { RoutePage } from './routePage';

export async function createPdfFile(
  exportFiles: ExportFileService,
  page: RoutePage,
): Promise<ExportFile> {
  const html = renderPageHtml(page, await exportFiles.readHeadingFontBase64());
  const { pageCount, ...file } = await exportFiles.renderPdf(
    html,
    createFileName(page.title, 'pdf'),
  );
  if (pageCount !== 1) {
    throw new Error(`The PDF has pageCount=${pageCount}; expected 1`);
  }
  return file;
}

export function createGpxFile(
  exportFiles: ExportFileService,
  route: RouteOption,
  title: string,
): Promise<ExportFile> {
  return exportFiles.writeText(
    renderGpx(route, title),
    createFileName(title, 'gpx'),
    GPX_MIME_TYPE,
  );
}
