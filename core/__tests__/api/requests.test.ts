import fc from 'fast-check';
import {
  CATEGORIES,
  categoryRequestSchema,
  reverseRequestSchema,
  routeRequestSchema,
  searchRequestSchema,
} from '../../src';
import { createDoubleArbitrary } from '../support/arbitraries';

describe('searchRequestSchema', () => {
  test('returns the query and the position', () => {
    expect(searchRequestSchema.parse({ q: 'cafe', lat: '60.17', lon: '24.94' })).toEqual({
      query: 'cafe',
      near: { lat: 60.17, lon: 24.94 },
    });
  });

  test('returns near=null without lat and lon', () => {
    expect(searchRequestSchema.parse({ q: 'cafe' }).near).toBeNull();
  });

  test.each([{ lat: '60.17' }, { lon: '24.94' }])('rejects %j alone', position => {
    expect(searchRequestSchema.safeParse({ q: 'cafe', ...position }).success).toBe(false);
  });

  test('trims the query', () => {
    expect(searchRequestSchema.parse({ q: '  cafe ' }).query).toBe('cafe');
  });

  test('replaces NUL bytes and line breaks with a space', () => {
    expect(searchRequestSchema.parse({ q: 'old\0town\r\nhall' }).query).toBe('old town hall');
  });

  test.each([
    [1, false],
    [2, true],
    [200, true],
    [201, false],
  ])('accepts a query of %d characters: %s', (length, expected) => {
    expect(searchRequestSchema.safeParse({ q: 'a'.repeat(length) }).success).toBe(expected);
  });

  test('does not count surrounding spaces toward the minimum length', () => {
    expect(searchRequestSchema.safeParse({ q: ' a ' }).success).toBe(false);
  });
});

describe('categoryRequestSchema', () => {
  test.each(CATEGORIES)('accepts category=%s', category => {
    expect(categoryRequestSchema.parse({ category, lat: '1', lon: '2' })).toEqual({
      category,
      near: { lat: 1, lon: 2 },
    });
  });

  test('rejects an unknown category', () => {
    const query = { category: 'bar', lat: '1', lon: '2' };

    expect(categoryRequestSchema.safeParse(query).success).toBe(false);
  });
});

describe('reverseRequestSchema', () => {
  test.each(['', ' ', 'NaN', 'Infinity', '1e999', '0x10', '60,17', '90.01', '-90.01'])(
    'rejects lat=%j',
    lat => {
      expect(reverseRequestSchema.safeParse({ lat, lon: '0' }).success).toBe(false);
    },
  );

  test.each(['180.01', '-180.01'])('rejects lon=%s', lon => {
    expect(reverseRequestSchema.safeParse({ lat: '0', lon }).success).toBe(false);
  });

  test('reads a vanishingly small coordinate as 0', () => {
    expect(reverseRequestSchema.parse({ lat: '1e-200', lon: '-5e-324' })).toEqual({
      lat: 0,
      lon: 0,
    });
  });

  test('reads every coordinate as JavaScript prints it, exponents included', () => {
    fc.assert(
      fc.property(createDoubleArbitrary(-90, 90), createDoubleArbitrary(-180, 180), (lat, lon) => {
        const point = reverseRequestSchema.parse({ lat: String(lat), lon: String(lon) });

        expect(point).toEqual({ lat: expect.closeTo(lat, 12), lon: expect.closeTo(lon, 12) });
      }),
    );
  });
});

describe('routeRequestSchema', () => {
  const query = { mode: 'walk', from: '60.17,24.94', to: '60.18, 24.95' };

  test('returns both points, with the preferences off by default', () => {
    expect(routeRequestSchema.parse(query)).toEqual({
      mode: 'walk',
      from: { lat: 60.17, lon: 24.94 },
      to: { lat: 60.18, lon: 24.95 },
      avoidStairs: false,
      preferLit: false,
    });
  });

  test('reads the heading and the preferences', () => {
    const options = { headingDeg: '270.5', avoidStairs: 'true', preferLit: 'false' };

    expect(routeRequestSchema.parse({ ...query, ...options })).toMatchObject({
      headingDeg: 270.5,
      avoidStairs: true,
      preferLit: false,
    });
  });

  test.each([
    { mode: 'bus' },
    { from: '60.17' },
    { from: '60.17,' },
    { from: '60.17,24.94,5' },
    { to: '91,0' },
    { headingDeg: '-1' },
    { headingDeg: '361' },
    { avoidStairs: 'maybe' },
  ])('rejects %j', overrides => {
    expect(routeRequestSchema.safeParse({ ...query, ...overrides }).success).toBe(false);
  });
});
