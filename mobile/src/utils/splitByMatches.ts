interface TextPart {
  text: string;
  isMatch: boolean;
}

const WORD_SEPARATOR_PATTERN = /([\s,.\-/&()"]+)/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

const foldText = (text: string) =>
  text.normalize('NFD').replace(COMBINING_MARK_PATTERN, '').toLowerCase();

/** Splits `text` so that each word's start that a word of `query` matches is its own part. */
export function splitByMatches(text: string, query: string): TextPart[] {
  const prefixes = foldText(query)
    .split(WORD_SEPARATOR_PATTERN)
    .filter((_, index) => index % 2 === 0);
  return text
    .split(WORD_SEPARATOR_PATTERN)
    .flatMap(word => {
      const matchLengths = prefixes
        .filter(prefix => foldText(word).startsWith(prefix))
        .map(prefix => prefix.length);
      const matchLength = Math.max(0, ...matchLengths);
      return [
        { text: word.slice(0, matchLength), isMatch: true },
        { text: word.slice(matchLength), isMatch: false },
      ];
    })
    .filter(part => part.text !== '');
}
