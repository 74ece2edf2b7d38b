import type { Size } from '../utils/dimensions';

/** A renderer ends the text with an ellipsis after `maxLineCount` lines. */
export interface TextFit {
  fontSize: number;
  lineHeight: number;
  maxLineCount: number;
}

const LINE_HEIGHT_RATIO = 1.2;
const MIN_FONT_SIZE_PT = 7;
const FONT_SIZE_STEP_PT = 0.5;

/** Upper estimates for Roboto and San Francisco; CJK characters and emoji are square. */
const LOWERCASE_WIDTH_EM = 0.52;
const UPPERCASE_WIDTH_EM = 0.72;
const FULL_WIDTH_EM = 1;
const FIRST_FULL_WIDTH_CHARACTER = '\u2e80';

function estimateWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    if (character >= FIRST_FULL_WIDTH_CHARACTER) {
      widthEm += FULL_WIDTH_EM;
    } else {
      widthEm += character === character.toLowerCase() ? LOWERCASE_WIDTH_EM : UPPERCASE_WIDTH_EM;
    }
  }
  return widthEm;
}

/** Wraps greedily at spaces, and inside a word that is wider than a line. */
function estimateLineCount(text: string, lineWidthEm: number): number {
  let lineCount = 1;
  let usedWidthEm = 0;
  for (const word of text.split(' ')) {
    const wordWidthEm = estimateWidthEm(word);
    if (usedWidthEm > 0 && usedWidthEm + wordWidthEm > lineWidthEm) {
      lineCount++;
      usedWidthEm = 0;
    }
    lineCount += Math.floor(wordWidthEm / lineWidthEm);
    usedWidthEm += (wordWidthEm % lineWidthEm) + LOWERCASE_WIDTH_EM / 2;
  }
  return lineCount;
}

/**
 * Returns the largest font size, down to MIN_FONT_SIZE_PT, at which each of `texts` fits `box`.
 * It estimates, because neither the PDF printer nor the view capture can measure text beforehand.
 */
export function fitText(texts: readonly string[], box: Size, maxFontSize: number): TextFit {
  for (let fontSize = maxFontSize; ; fontSize -= FONT_SIZE_STEP_PT) {
    const lineHeight = fontSize * LINE_HEIGHT_RATIO;
    const maxLineCount = Math.floor(box.height / lineHeight);
    const lineWidthEm = box.width / fontSize;
    const isFitting = texts.every(text => estimateLineCount(text, lineWidthEm) <= maxLineCount);
    if (isFitting || fontSize <= MIN_FONT_SIZE_PT) {
      return { fontSize, lineHeight, maxLineCount };
    }
  }
}
