import {
  connectEntrance,
  connectOrigin,
  findDirectRoute,
} from '../../src/routing/connectEndpoints';
import { buildEngineRoute, parsePoints } from './support/buildScene';

const route = buildEngineRoute('0,0 100,0');

test.each([
  [24, 2],
  [26, 3],
])('an origin %d m from the network gives a path of %d vertices', (distanceM, expectedCount) => {
  const [origin] = parsePoints(`0,${distanceM}`);

  expect(connectOrigin(route, origin).path.points).toHaveLength(expectedCount);
});

test.each([
  [29, 3],
  [31, 2],
])('an entrance %d m from the network gives a path of %d vertices', (distanceM, expectedCount) => {
  const [entrance] = parsePoints(`100,${distanceM}`);

  expect(connectEntrance(route, entrance).path.points).toHaveLength(expectedCount);
});

test('a destination that is nearer than the network is reached directly', () => {
  const { steps } = findDirectRoute(route, ...parsePoints('0,100 40,100'));

  expect(steps.map(step => step.instruction)).toEqual(['Head east to your destination']);
});

test('points on either side of one point of the network are joined directly', () => {
  const { path } = findDirectRoute(buildEngineRoute('0,0 0,0'), ...parsePoints('0,10 0,-20'));

  expect(path.lengthM).toBeCloseTo(30, 0);
});

test('a destination that is further than the network is not reached directly', () => {
  expect(findDirectRoute(route, ...parsePoints('0,30 40,30'))).toBeNull();
});
