import { computeDestination, wrapDegrees } from '@northstep/core';
import fc from 'fast-check';
import { listCellTerms, listSearchAreas } from '../../../src/places/postgis/gridCells';

test('a search area contains every point within its radius, also across the 180th meridian', () => {
  const center = fc.record({
    lat: fc.double({ min: -85, max: 85, noNaN: true }),
    lon: fc.oneof(fc.double({ min: -180, max: 180, noNaN: true }), fc.constantFrom(-180, 179.999)),
  });

  fc.assert(
    fc.property(center, fc.nat(359), fc.nat(99), (point, bearingDeg, radiusPercent) => {
      listSearchAreas(point).forEach(({ cellTerms, radiusM }, level) => {
        const { lat, lon } = computeDestination(point, bearingDeg, (radiusM * radiusPercent) / 100);

        expect(cellTerms).toContain(listCellTerms({ lat, lon: wrapDegrees(lon) })[level]);
      });
    }),
  );
});
