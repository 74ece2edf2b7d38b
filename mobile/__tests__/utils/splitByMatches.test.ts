import fc from 'fast-check';
import { splitByMatches } from '../../src/utils/splitByMatches';

const listMatches = (text, query) =>
  splitByMatches(text, query)
    .filter(part => part.isMatch)
    .map(part => part.text);

test('marks word prefixes in any order', () => {
  expect(listMatches('Espresso House', 'hou espr')).toEqual(['Espr', 'Hou']);
});

test('ignores case and accents', () => {
  expect(listMatches('Töölönkatu 4', 'TOOL')).toEqual(['Tööl']);
});

test('never changes the text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.string({ unit: 'grapheme' }), (text, query) => {
      expect(
        splitByMatches(text, query)
          .map(part => part.text)
          .join(''),
      ).toBe(text);
    }),
  );
});
