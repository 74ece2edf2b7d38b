import { isInsideBounds } from '../../src/geo/bounds';

test.each([
  [179.5, true],
  [-179.5, true],
  [0, false],
])('tests lon=%d against bounds across the 180th meridian', (lon, expected) => {
  expect(isInsideBounds({ south: -18, west: 179, north: -16, east: -179 }, { lat: -17, lon })).toBe(
    expected,
  );
});
