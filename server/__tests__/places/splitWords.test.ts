import fc from 'fast-check';
import { normalizeText, splitWords } from '../../src/places/splitWords';

test.each([
  ['Töölönkatu 4B', ['toolonkatu', '4', 'b']],
  ['STRAẞE İSTANBUL', ['strasse', 'istanbul']],
  ['Hawaiʻi', ['hawai', 'i']],
  ['Ｔｏｋｙｏ 東京', ['tokyo', '東', '京']],
  ['Rat\u00ADhaus', ['rathaus']],
  ['שָׁלוֹם', ['שלום']],
  ['दिल्ली', ['दिल्ली']],
  ['☕️ !', []],
])('splits %s', (text, expectedWords) => {
  expect(splitWords(text)).toEqual(expectedWords);
});

test('gives composed and decomposed text the same words', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(splitWords(text.normalize('NFD'))).toEqual(splitWords(text.normalize('NFC')));
    }),
  );
});

test('leaves no character that a tsquery or an index term reserves', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), text => {
      expect(normalizeText(text)).not.toMatch(/['\\\0#@=]/);
    }),
  );
});
