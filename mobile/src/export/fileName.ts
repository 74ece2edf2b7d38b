/** 50 code points take at most 200 bytes, and file systems allow 255. */
const MAX_TITLE_LENGTH = 50;

/** Keeps letters, combining marks and digits of any script, and joins the words with hyphens. */
export function createFileName(title: string, extension: 'pdf' | 'png' | 'gpx'): string {
  const shortTitle = Array.from(title).slice(0, MAX_TITLE_LENGTH).join('');
  const words = shortTitle.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['route'];
  return `Northstep-${words.join('-')}.${extension}`;
}
