import { applyTripPlaces } from '../../src/utils/routes';
import { buildPlace, buildRoute } from '../support/builders';

test.each([
  ['arrive_left', 'Ateneum is on your left'],
  ['arrive_right', 'Ateneum is on your right'],
  ['arrive', 'Arrive at Ateneum'],
])('names the destination in the %s step', (maneuver, expected) => {
  const route = buildRoute({ steps: [{ ...buildRoute().steps[2], maneuver }] });

  const { steps } = applyTripPlaces(route, { destination: buildPlace({ name: 'Ateneum' }) });

  expect(steps[0].instruction).toBe(expected);
});

test('keeps the reverse-geocoded origin of a trip from the current location', () => {
  expect(applyTripPlaces(buildRoute(), { origin: null }).origin.name).toBe('Harbour Road 1');
});
