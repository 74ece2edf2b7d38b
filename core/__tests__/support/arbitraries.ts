import fc from 'fast-check';
import { computeDestination } from '../../src';

export const createDoubleArbitrary = (min: number, max: number) =>
  fc.double({ min, max, noNaN: true });

/** fc.double favours values near zero and the bounds; this one is uniform, in steps of 1e-6. */
export const createUniformArbitrary = (min: number, max: number) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map(value => value / 1e6);

export const pointArbitrary = fc.record({
  lat: createUniformArbitrary(-90, 90),
  lon: createUniformArbitrary(-180, 180),
});

export const nonPolarPointArbitrary = fc.record({
  lat: createUniformArbitrary(-80, 80),
  lon: createUniformArbitrary(-180, 180),
});

export const bearingArbitrary = createUniformArbitrary(0, 360);

/** Two to twenty points with legs of 0 to 200 m. */
export const routePointsArbitrary = fc
  .tuple(
    nonPolarPointArbitrary,
    fc.array(fc.tuple(bearingArbitrary, fc.nat(200)), { minLength: 1, maxLength: 19 }),
  )
  .map(([start, legs]) => {
    const points = [start];
    for (const [bearingDeg, lengthM] of legs) {
      points.push(computeDestination(points.at(-1), bearingDeg, lengthM));
    }
    return points;
  });
