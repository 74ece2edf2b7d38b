import fc from 'fast-check';
import { listEdits } from '../../../src/places/postgis/correctTypos';

const ALPHABET = [...'abcdж'];
const letter = fc.constantFrom(...ALPHABET);

test.each([
  ['a deleted letter', (head, first, second) => head + second],
  ['an inserted letter', (head, first, second, other) => head + other + first + second],
  ['a replaced letter', (head, first, second, other) => head + other + second],
  ['two swapped letters', (head, first, second) => head + second + first],
])('the edits of a word with %s include the word', (_description, addTypo) => {
  const part = fc.string({ unit: letter, maxLength: 4 });

  fc.assert(
    fc.property(part, letter, letter, letter, part, (head, first, second, other, tail) => {
      const word = head + first + second + tail;
      const typedWord = addTypo(head, first, second, other) + tail;
      fc.pre(typedWord !== word);

      expect(listEdits(typedWord, () => ALPHABET)).toContain(word);
    }),
  );
});
