/** Shortens `text` to `maxLength` code points, the last of which is then an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  if (characters.length <= maxLength) {
    return text;
  }
  const keptText = characters.slice(0, maxLength - 1).join('');
  return `${keptText.trimEnd()}…`;
}
