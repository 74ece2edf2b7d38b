import fc from 'fast-check';
import { decodePolyline, encodePolyline } from '../../src';
import { pointArbitrary } from '../support/arbitraries';

test('encodes latitude, then longitude, in units of 1e-6 degrees', () => {
  // The format writes 1 as "A" and 2 as "C".
  expect(encodePolyline([{ lat: 0.000001, lon: 0.000002 }])).toBe('AC');
});

test('decodes an empty string to no points', () => {
  expect(decodePolyline('')).toEqual([]);
});

test('decodes what it encoded, to six decimals', () => {
  fc.assert(
    fc.property(fc.array(pointArbitrary), points => {
      expect(decodePolyline(encodePolyline(points))).toEqual(
        points.map(({ lat, lon }) => ({
          lat: expect.closeTo(lat, 7),
          lon: expect.closeTo(lon, 7),
        })),
      );
    }),
  );
});
