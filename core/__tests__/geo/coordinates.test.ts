import fc from 'fast-check';
import { formatCoordinates, parseCoordinates } from '../../src';
import { pointArbitrary } from '../support/arbitraries';

test('formatCoordinates writes latitude, then longitude, with five decimals', () => {
  expect(formatCoordinates({ lat: 60.1733049, lon: -24.95 })).toBe('60.17330, -24.95000');
});

describe('parseCoordinates', () => {
  test.each([
    '60.17, 24.94',
    '60.17,24.94',
    '  60.17   24.94 ',
    '60.17;24.94',
    '60,17 24,94',
    '60,17, 24,94',
    '(60.17, 24.94)',
    '+60.17, +24.94',
    '60.17° N, 24.94° E',
    '60.17n 24.94e',
    'N 60.17 E 24.94',
    `N60°10.2' E024°56.4'`,
    '60.17\u00a024.94',
    `60°10'12.0"N 24°56'24.0"E`,
    '60° 10′ 12″ N, 24° 56′ 24″ E',
    '60°10’12”N 24°56’24”E',
    `60°10.2'N 24°56.4'E`,
  ])('reads %j', text => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(60.17, 9),
      lon: expect.closeTo(24.94, 9),
    });
  });

  test.each([
    '-33.9, -70.6',
    '−33.9, −70.6',
    '33.9° S, 70.6° W',
    'S 33.9 W 70.6',
    `33°54'S 70°36'W`,
  ])('reads %j as south and west', text => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(-33.9, 9),
      lon: expect.closeTo(-70.6, 9),
    });
  });

  test.each([
    ['a name', 'Cafe 60.17, 24.94'],
    ['house numbers', '12, 14'],
    ['one number', '60.17'],
    ['three numbers', '60.17, 24.94, 3.5'],
    ['a latitude out of range', '90.5, 24.94'],
    ['a longitude out of range', '60.17, 180.5'],
    ['minutes out of range', `60°75'N 24°56'E`],
    ['longitude before latitude', '24.94E 60.17N'],
  ])('returns null for %s', (_description, text) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  test('reads what formatCoordinates writes', () => {
    fc.assert(
      fc.property(pointArbitrary, point => {
        expect(parseCoordinates(formatCoordinates(point))).toEqual({
          lat: expect.closeTo(point.lat, 4),
          lon: expect.closeTo(point.lon, 4),
        });
      }),
    );
  });
});
