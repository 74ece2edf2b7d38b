import { buildPath, projectOntoSegment } from '@northstep/core';
import fc from 'fast-check';
import { buildRouteGeometry, findNearbyProjections } from '../../src/guidance/routeGeometry';
import { buildCornerRoute, locate, sampleOffsets } from './support';

test('skipping segments finds the same projections as testing every segment', () => {
  const offset = fc.tuple(fc.integer({ min: -300, max: 300 }), fc.integer({ min: -300, max: 300 }));
  fc.assert(
    fc.property(fc.array(offset, { minLength: 2, maxLength: 8 }), offset, (corners, position) => {
      const path = buildPath([corners[0], ...sampleOffsets(corners, 20)].map(item => locate(item)));
      const point = locate(position);

      // The radius is no whole number, so that rounding cannot decide a tie.
      const expected = path.points
        .slice(1)
        .map((_, index) => projectOntoSegment(path, index, point))
        .filter(({ distanceM }) => distanceM <= 40.37);

      expect(findNearbyProjections(path, point, 40.37)).toEqual(expected);
    }),
  );
});

test('a step that starts on a corner visited twice gets the offset of its own visit', () => {
  // prettier-ignore
  const route = buildCornerRoute([[0, 0], [0, 100], [0, 200], [0, 100], [50, 100]]);

  const offsetsM = buildRouteGeometry(route).steps.map(step => Math.round(step.startOffsetM));

  expect(offsetsM).toEqual([0, 100, 200, 300, 350]);
});
