import type { LatLon } from '@northstep/core';
import { listCellTerms, REGION_LEVEL } from './gridCells';
import { normalizeText, splitWords } from '../splitWords';
import { CATEGORY_SYNONYMS } from './vocabulary';

/** In characters. The index compares only this much of a longer word. */
const MAX_TERM_LENGTH = 20;
/** Below this length, a query matches a category word only in full: "ba" does not list every bank. */
const MIN_KEYWORD_PREFIX_LENGTH = 4;
/** Stations, villages and well-known sights reach this prominence. */
const MIN_LANDMARK_PROMINENCE = 0.5;
/** Cities, towns and airports reach this prominence. */
const MIN_MAJOR_PLACE_PROMINENCE = 0.8;

export const LANDMARK_TERM = '#landmark';
export const MAJOR_PLACE_TERM = '#major';
export const STREET_TERM = '#street';

/** How ä, ö, ü, å and ø are spelled on a keyboard that lacks them. */
const DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' };

export interface PlaceDocument extends LatLon {
  name: string;
  otherNames: string[];
  address: string;
  postcodes: string[];
  /** The name of a chain's branch, or ''. */
  branch: string;
  /** The category and the cuisines. */
  tagValues: string[];
  prominence: number;
  isStreet: boolean;
}

/** Normalized text: folded words, separated by one space. */
export interface SearchText {
  /** The displayed name comes first. */
  names: string[];
  /** Words and phrases for the place's category, or a street's postcodes. */
  keywords: string[];
  /** The address, postcodes and branch. They narrow a query but do not match one alone. */
  context: string;
}

export function toNameTerm(word: string): string {
  return [...word].slice(0, MAX_TERM_LENGTH).join('');
}

export function toContextTerm(word: string): string {
  return `@${toNameTerm(word)}`;
}

export function toLandmarkCellTerm(cellTerm: string): string {
  return LANDMARK_TERM + cellTerm;
}

export function toFullNameTerm(words: string[]): string {
  return `=${toNameTerm(words.join(''))}`;
}

export function listPrefixes(word: string): string[] {
  let prefix = '';
  return [...toNameTerm(word)].map(character => (prefix += character));
}

/** A prefix runs on into the following words, so "mcdonalds" and "rkioski" need no punctuation. */
function listNameTerms(name: string): string[] {
  const words = name.split(' ');
  const prefixes = words.flatMap((_, index) => listPrefixes(words.slice(index).join('')));
  return [toFullNameTerm(words), ...prefixes];
}

function listKeywordTerms(keyword: string): string[] {
  return [toNameTerm(keyword), ...listPrefixes(keyword).slice(MIN_KEYWORD_PREFIX_LENGTH - 1)];
}

function spellWithDigraphs(name: string): string {
  return name.toLowerCase().replace(/[äöüåø]/g, letter => DIGRAPHS[letter]!);
}

function deduplicate(values: string[]): string[] {
  return [...new Set(values)];
}

/** Returns the text that ranks `document` and the terms under which the index finds it. */
export function buildIndexEntry(document: PlaceDocument): SearchText & { terms: string[] } {
  const { name, otherNames, address, postcodes, branch, tagValues, prominence, isStreet } =
    document;
  const spellings = [name, spellWithDigraphs(name), name.replaceAll('&', ' and ')];
  const names = deduplicate([...spellings, ...otherNames].map(normalizeText));
  const keywords = deduplicate(
    isStreet
      ? postcodes.map(postcode => splitWords(postcode).join(''))
      : tagValues
          .flatMap(value => [value, ...(CATEGORY_SYNONYMS.get(value) ?? [])])
          .map(normalizeText),
  );
  const keywordWords = keywords.flatMap(keyword => keyword.split(' '));
  const contextWords = deduplicate([address, branch, ...postcodes].flatMap(splitWords));
  const cellTerms = listCellTerms(document);
  const landmarkTerms = [LANDMARK_TERM, toLandmarkCellTerm(cellTerms[REGION_LEVEL]!)];
  const terms = deduplicate([
    ...names.flatMap(listNameTerms),
    ...keywordWords.flatMap(listKeywordTerms),
    ...[...contextWords, ...keywordWords].flatMap(listPrefixes).map(toContextTerm),
    ...cellTerms,
    ...(prominence >= MIN_LANDMARK_PROMINENCE ? landmarkTerms : []),
    ...(prominence >= MIN_MAJOR_PLACE_PROMINENCE ? [MAJOR_PLACE_TERM] : []),
    ...(isStreet ? [STREET_TERM] : []),
  ]).filter(term => term !== '');
  return { names, keywords, context: contextWords.join(' '), terms };
}
