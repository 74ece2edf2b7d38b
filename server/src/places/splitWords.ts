/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'e',
  ς: 'σ',
};

/** Accents, Hebrew and Arabic vowel points, and invisible characters. Indic vowel signs are not optional. */
const OPTIONAL_CHARACTER_PATTERN =
  /[\p{Script=Inherited}\p{Default_Ignorable_Code_Point}\u0640]|(?=\p{M})[\p{Script=Hebrew}\p{Script=Arabic}]/gu;

/** Scripts that are written without spaces. Each of their characters may start a word. */
const UNSPACED_CHARACTER = String.raw`[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}]`;

/** U+02B9 to U+02BF are apostrophes that Unicode classifies as letters. */
const LETTER = String.raw`(?:(?!${UNSPACED_CHARACTER}|[\u02B9-\u02BF])[\p{L}\p{M}])`;

const WORD_PATTERN = new RegExp(String.raw`\p{Nd}+|${UNSPACED_CHARACTER}|${LETTER}+`, 'gu');
const ALPHABETIC_PATTERN = new RegExp(`^${LETTER}+$`, 'u');

export function isAlphabetic(text: string): boolean {
  return ALPHABETIC_PATTERN.test(text);
}

/** Converts `text` to lower case and removes its accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_CHARACTER_PATTERN, '')
    .replace(/[^\0-\x7f]/gu, letter => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Splits `text` into folded runs of letters or of digits: "Töölönkatu 4B" gives toolonkatu, 4, b. */
export function splitWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

export function normalizeText(text: string): string {
  return splitWords(text).join(' ');
}
