import type { SearchText } from './indexEntry';
import type { Token } from './parseQuery';

/** How well a spelling matches, by where it was found and by whether it is a whole word. */
const QUALITIES = {
  name: { wholeWord: 1, prefix: 0.8 },
  /** The spelling runs on from one word of the name into the next. */
  joinedName: { wholeWord: 1, prefix: 0.7 },
  keywords: { wholeWord: 0.9, prefix: 0.75 },
  context: { wholeWord: 0.7, prefix: 0.5 },
};

/** Multiplies the share of the name's characters that the query matched. */
const COVERAGE_WEIGHT = 0.3;
const NAME_START_BONUS = 0.15;
/** A result row shows only the main name, so a partial match of another name looks unrelated. */
const OTHER_NAME_PENALTY = 0.1;
const OTHER_NAME_PARTIAL_MATCH_PENALTY = 0.3;
/** Every place of a category that the query names gets this score, so distance orders them. */
export const CATEGORY_SCORE = 1.35;

/** A house number. It is not the prefix of a longer number or of a postcode. */
const SHORT_NUMBER_PATTERN = /^\d{1,3}$/;

interface Match {
  quality: number;
  /** The matched range of the name without its spaces. It is empty for a match elsewhere. */
  start: number;
  end: number;
}

function selectBestMatch(matches: Match[]): Match {
  const noMatch = { quality: 0, start: 0, end: 0 };
  return matches.reduce((best, match) => (match.quality > best.quality ? match : best), noMatch);
}

function listNameMatches({ spellings }: Token, nameWords: string[]): Match[] {
  const letters = nameWords.join('');
  const boundaries = [0];
  nameWords.forEach((word, index) => boundaries.push(boundaries[index]! + word.length));

  const matches: Match[] = [];
  for (const { text, weight } of spellings) {
    nameWords.forEach((word, index) => {
      const start = boundaries[index]!;
      if (letters.startsWith(text, start)) {
        const end = start + text.length;
        const { wholeWord, prefix } = QUALITIES[text.length > word.length ? 'joinedName' : 'name'];
        const quality = weight * (boundaries.includes(end) ? wholeWord : prefix);
        matches.push({ quality, start, end });
      }
    });
  }
  return matches;
}

function matchField({ spellings }: Token, field: 'keywords' | 'context', words: string): Match {
  const paddedWords = ` ${words} `;
  const { wholeWord, prefix } = QUALITIES[field];
  const qualities = spellings
    .filter(({ text }) =>
      paddedWords.includes(SHORT_NUMBER_PATTERN.test(text) ? ` ${text} ` : ` ${text}`),
    )
    .map(({ text, weight }) => weight * (paddedWords.includes(` ${text} `) ? wholeWord : prefix));
  return { quality: Math.max(0, ...qualities), start: 0, end: 0 };
}

function computeMeanQuality(matches: Match[]): number {
  return matches.reduce((sum, match) => sum + match.quality, 0) / matches.length;
}

function countMatchedCharacters(matches: Match[]): number {
  const offsets = new Set<number>();
  for (const { start, end } of matches) {
    for (let offset = start; offset < end; offset++) {
      offsets.add(offset);
    }
  }
  return offsets.size;
}

function matchesNameStartInOrder(matches: Match[]): boolean {
  const starts = matches.filter(match => match.end > 0).map(match => match.start);
  return starts[0] === 0 && starts.every((start, index) => start >= (starts[index - 1] ?? 0));
}

function scoreName(
  tokens: Token[],
  name: string,
  isMainName: boolean,
  fieldMatches: Match[],
): number {
  const nameWords = name.split(' ');
  const matches = tokens.map((token, index) =>
    selectBestMatch([...listNameMatches(token, nameWords), fieldMatches[index]!]),
  );
  if (matches.some(match => match.quality === 0)) {
    return 0;
  }
  const coverage = countMatchedCharacters(matches) / Math.max(1, nameWords.join('').length);
  const penalty = isMainName
    ? 0
    : OTHER_NAME_PENALTY + OTHER_NAME_PARTIAL_MATCH_PENALTY * (1 - coverage);
  const bonus =
    COVERAGE_WEIGHT * coverage + (matchesNameStartInOrder(matches) ? NAME_START_BONUS : 0);
  return computeMeanQuality(matches) + bonus - penalty;
}

/** Rates how well `place` matches: 1.45 for its full name, and 0 if any token is missing. */
export function scoreText(tokens: Token[], place: SearchText): number {
  if (place.keywords.includes(tokens.map(token => token.word).join(' '))) {
    return CATEGORY_SCORE;
  }
  const fieldMatches = tokens.map(token =>
    selectBestMatch([
      matchField(token, 'keywords', place.keywords.join(' ')),
      matchField(token, 'context', place.context),
    ]),
  );
  const scores = place.names.map((name, index) =>
    scoreName(tokens, name, index === 0, fieldMatches),
  );
  return Math.max(0, ...scores);
}
