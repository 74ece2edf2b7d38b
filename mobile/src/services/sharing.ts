/** A file in the cache directory that other apps may read through the share sheet. */
export interface ExportFile {
  uri: string;
  mimeType: string;
}

/** `fileName` is safe for the file system, has its extension, and replaces an earlier file. */
export interface ExportFileService {
  /** Prints `html` on A4 portrait pages without margins. */
  renderPdf(html: string, fileName: string): Promise<ExportFile & { pageCount: number }>;
  /** Captures a mounted host view, which may be off screen, as a PNG of exactly `sizePx`. */
  captureView(
    view: object,
    sizePx: { width: number; height: number },
    fileName: string,
  ): Promise<ExportFile>;
  writeText(text: string, fileName: string, mimeType: string): Promise<ExportFile>;
  /** Reads the app's Comfortaa-Bold.ttf asset, which the PDF embeds. */
  readHeadingFontBase64(): Promise<string>;
}

export interface PhotoLibraryService {
  /** Resolves true when the app may add images. Shows the system prompt where one is needed. */
  requestPermission(): Promise<boolean>;
  saveImage(file: ExportFile): Promise<void>;
}

/** Both methods resolve true when the user shared, and false when they closed the share sheet. */
export interface ShareService {
  shareText(message: string): Promise<boolean>;
  shareFile(file: ExportFile): Promise<boolean>;
}
