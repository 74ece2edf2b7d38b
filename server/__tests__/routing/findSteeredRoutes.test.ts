import { findSteeredRoutes } from '../../src/routing/findSteeredRoutes';
import { buildEngineRoute } from './support/buildScene';

test.each([
  ['walk', 79, 'follows'],
  ['walk', 81, 'ignores'],
  ['car', 500, 'follows'],
])('mode %s with a detour of %d m %s the heading', async (mode, detourM, expected) => {
  const routes = {
    follows: [buildEngineRoute(`0,0 ${100 + detourM},0`)],
    ignores: [buildEngineRoute('0,0 100,0')],
  };
  const valhalla = {
    findRoutes: async ({ headingDeg }) => routes[headingDeg === undefined ? 'ignores' : 'follows'],
  };

  expect(await findSteeredRoutes(valhalla, { mode, headingDeg: 0 })).toBe(routes[expected]);
});
