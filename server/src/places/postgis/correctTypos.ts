import type { Pool } from 'pg';
import { listPrefixes, toContextTerm, toNameTerm } from './indexEntry';
import type { Token } from './parseQuery';
import { isAlphabetic } from '../splitWords';
import { readTermStatistics } from './termStatistics';

const TYPO_WEIGHT = 0.7;
/** One edit turns a shorter query into too many others. */
const MIN_QUERY_LETTER_COUNT = 4;
const MIN_WORD_LENGTH = 3;
const MIN_KNOWN_WORD_LENGTH = 4;
/** Corrections multiply the size of the index query. */
const MAX_CORRECTED_WORD_COUNT = 4;

/**
 * Returns the words that differ from `word` by one deleted, swapped, inserted or replaced letter.
 * `listNextLetters` limits the new letters to those that can follow a prefix.
 */
export function listEdits(word: string, listNextLetters: (prefix: string) => string[]): string[] {
  const letters = [...word];
  const edits = letters.flatMap((letter, index) => {
    const head = letters.slice(0, index).join('');
    const tail = letters.slice(index + 1).join('');
    const [nextLetter = '', ...remainder] = tail;
    return [
      head + tail,
      head + nextLetter + letter + remainder.join(''),
      ...listNextLetters(head).flatMap(other => [
        head + other + letter + tail,
        head + other + tail,
      ]),
    ];
  });
  return [...new Set(edits)].filter(edit => edit !== word);
}

function isCorrectable({ word }: Token): boolean {
  return word.length >= MIN_WORD_LENGTH && isAlphabetic(word);
}

/** Returns `tokens` with the spellings that one typo per word could have come from. */
export async function addTypoCorrections(pool: Pool, tokens: Token[]): Promise<Token[]> {
  if (tokens.map(token => token.word).join('').length < MIN_QUERY_LETTER_COUNT) {
    return tokens;
  }
  const listTerms = (prefix: string) => [prefix, toContextTerm(prefix)];
  const correctableTokens = tokens.filter(isCorrectable);
  const prefixes = correctableTokens.flatMap(({ word }) => ['', ...listPrefixes(word)]);
  const statistics = await readTermStatistics(pool, prefixes.flatMap(listTerms));
  const listNextLetters = (prefix: string) =>
    listTerms(prefix)
      .flatMap(term => statistics.get(term)?.nextCharacters ?? [])
      .filter(isAlphabetic);

  // A word that occurs nowhere is the typo. If every word occurs, any longer one may be.
  const unknownTokens = correctableTokens.filter(
    ({ word }) => !listTerms(word).some(term => statistics.has(term)),
  );
  const suspectTokens = (
    unknownTokens.length > 0
      ? unknownTokens
      : correctableTokens.filter(({ word }) => word.length >= MIN_KNOWN_WORD_LENGTH)
  ).slice(0, MAX_CORRECTED_WORD_COUNT);

  return tokens.map(token => {
    const edits = suspectTokens.includes(token) ? listEdits(token.word, listNextLetters) : [];
    const corrections = edits.map(edit => ({ text: toNameTerm(edit), weight: TYPO_WEIGHT }));
    return { ...token, spellings: [...token.spellings, ...corrections] };
  });
}
