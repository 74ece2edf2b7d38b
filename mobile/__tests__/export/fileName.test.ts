import fc from 'fast-check';
import { createFileName } from '../../src/export/fileName';
import { MARKUP_NAME } from './exportBuilders';

test.each([
  ['Walk to Café Linden', 'Northstep-Walk-to-Café-Linden.pdf'],
  ['東京駅', 'Northstep-東京駅.pdf'],
  [MARKUP_NAME, 'Northstep-b-Tom-Jo-b.pdf'],
  ['../..', 'Northstep-route.pdf'],
])('converts the title %s to %s', (title, expectedName) => {
  expect(createFileName(title, 'pdf')).toBe(expectedName);
});

test('has no reserved character and at most 255 bytes for any title', () => {
  const titles = fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 200, size: 'max' }));
  fc.assert(
    fc.property(titles, title => {
      const fileName = createFileName(title, 'gpx');

      expect(fileName).toMatch(/^Northstep-[^\s./\\:*?"<>|%#]+\.gpx$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
