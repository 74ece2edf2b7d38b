import { toNameTerm } from './indexEntry';
import { foldText, normalizeText, splitWords } from '../splitWords';
import { FILLER_WORDS, listEquivalentWords } from './vocabulary';

/** Further words are ignored, which bounds the size of the index query. */
const MAX_WORD_COUNT = 12;
const MAX_HOUSE_NUMBER_COUNT = 3;
const MAX_OMITTED_PART_COUNT = 2;
/** Shorter joins would match by accident: "C&A" must not find every café. */
const MIN_JOINED_LENGTH = 5;

/** "12", "53c", "53 c", "12-14", "5 bis", "7a-2" or "148a-bs". The first group is the base number. */
const HOUSE_NUMBER_PATTERN =
  /(?<!\d)(\d{1,6})(?!\d)(?:[-/]\d+)?(?:[ -]?\p{L}{1,3}(?!\p{L}))?(?:[-/]?\d+|[-/]\p{L}{1,3}(?!\p{L}))?/gu;

export interface Spelling {
  text: string;
  /** 1 for the word as typed, and less for a guess. */
  weight: number;
}

/** One word of a query. A place must match one of its spellings. */
export interface Token {
  word: string;
  spellings: Spelling[];
}

export function tokenizeQuery(query: string): Token[] {
  const words = splitWords(query).slice(0, MAX_WORD_COUNT).map(toNameTerm);
  return words.map((word, index) => {
    // "media markt" finds "Mediamarkt".
    const joinedWords = [(words[index - 1] ?? '') + word, word + (words[index + 1] ?? '')]
      .map(toNameTerm)
      .filter(text => text !== word && text.length >= MIN_JOINED_LENGTH);
    const guesses = [...joinedWords, ...listEquivalentWords(word)];
    return {
      word,
      spellings: [{ text: word, weight: 1 }, ...guesses.map(text => ({ text, weight: 0.95 }))],
    };
  });
}

export interface AddressQuery {
  baseNumber: number;
  /** The house number's letters and digits. */
  houseNumber: string;
  /** The query without the house number. */
  streetQuery: string;
}

/** Returns one reading per number, because a street's name and a postcode may be numbers too. */
export function parseAddressQueries(query: string): AddressQuery[] {
  const text = foldText(query);
  return [...text.matchAll(HOUSE_NUMBER_PATTERN)].slice(0, MAX_HOUSE_NUMBER_COUNT).map(match => ({
    baseNumber: Number(match[1]),
    houseNumber: splitWords(match[0]).join(''),
    streetQuery: `${text.slice(0, match.index)} ${text.slice(match.index + match[0].length)}`,
  }));
}

/** Returns `parts` joined without the last one, then without the last two. */
function omitLastParts(parts: string[], separator: string): string[] {
  const omittedPartCount = Math.min(parts.length - 1, MAX_OMITTED_PART_COUNT);
  return Array.from({ length: omittedPartCount }, (_, index) =>
    parts.slice(0, -1 - index).join(separator),
  );
}

/** A name without a number keeps its words: "Market" is no answer to "Market Square". */
function isStreetAddress(query: string): boolean {
  return parseAddressQueries(query).some(({ streetQuery }) => /\p{L}/u.test(streetQuery));
}

/**
 * Returns `query`, then the shorter queries to try when it finds nothing: without filler words,
 * without the last comma-separated parts and, for a street address, without the last words. These
 * name a region, a country or a flat.
 */
export function listRelaxedQueries(query: string): string[] {
  const words = query.split(/\s+/);
  const queries = [
    query,
    words.filter(word => !FILLER_WORDS.has(word.toLowerCase())).join(' '),
    ...omitLastParts(query.split(','), ','),
    ...omitLastParts(words, ' ').filter(isStreetAddress),
  ];
  // Queries that differ only in spaces and punctuation have the same results.
  const keys = queries.map(normalizeText);
  return queries.filter((_, index) => keys.indexOf(keys[index]!) === index);
}
