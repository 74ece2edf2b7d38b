import { planArrival } from '../../../src/routing/steps/planArrival';
import { buildEngineRoute, parsePoints } from '../support/buildScene';

test.each([
  ['100,10', 'arrive_left', 'Your destination is on your left'],
  ['100,-10', 'arrive_right', 'Your destination is on your right'],
  ['130,4', 'arrive', 'Your destination is ahead'],
  ['100,1', 'arrive', 'Your destination is ahead'],
])('a destination at %s, reached eastward at 100,0, is %s', (offset, maneuver, instruction) => {
  const { path } = buildEngineRoute('0,0 100,0');

  expect(planArrival(path, parsePoints(offset)[0])).toMatchObject({ maneuver, instruction });
});
