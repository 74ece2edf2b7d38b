import escapeHtml from 'escape-html';

/** Control characters, unpaired surrogates and the two non-characters that XML 1.0 forbids. */
const FORBIDDEN_CHARACTER_PATTERN = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Makes `text` safe as element content and as a quoted attribute value, in HTML and in XML. */
export function escapeMarkup(text: string): string {
  return escapeHtml(text.replace(FORBIDDEN_CHARACTER_PATTERN, ''));
}
