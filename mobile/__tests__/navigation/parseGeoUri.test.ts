import fc from 'fast-check';
import { parseGeoUri } from '../../src/navigation/parseGeoUri';

const point = { lat: 60.17, lon: -24.94 };

test.each([
  'geo:60.17,-24.94',
  'GEO:60.17,-24.94?z=15',
  'geo:60.17,-24.94,12;u=35',
  'geo:60.17,%20-24.94',
  'geo:0,0?q=60.17,-24.94',
])('parses %s as a point', uri => {
  expect(parseGeoUri(uri)).toEqual({ kind: 'point', point, label: null });
});

test('reads the label of a point', () => {
  expect(parseGeoUri('geo:0,0?q=60.17,-24.94(Tom+%26+Jo)')).toEqual({
    kind: 'point',
    point,
    label: 'Tom & Jo',
  });
});

test.each([
  ['geo:0,0?q=Töölönkatu+4', 'Töölönkatu 4'],
  ['geo:60.17,24.94?z=3&q=T%C3%B6%C3%B6l%C3%B6', 'Töölö'],
  ['geo:0,0?q=100%+Pizza', '100% Pizza'],
])('parses %s as a search', (uri, query) => {
  expect(parseGeoUri(uri)).toEqual({ kind: 'search', query });
});

test.each(['geo:0,0', 'geo:91,0', 'geo:', 'geo:0,0?q=', 'https://example.org'])(
  'rejects %s',
  uri => {
    expect(parseGeoUri(uri)).toBeNull();
  },
);

test('recovers any encoded search text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      const query = `a${text}z`;

      expect(parseGeoUri(`geo:0,0?q=${encodeURIComponent(query)}`)).toEqual({
        kind: 'search',
        query,
      });
    }),
  );
});
