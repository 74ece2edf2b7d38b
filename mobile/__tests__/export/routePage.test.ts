import { buildPlace, buildRoute } from '../support/builders';
import { buildPage } from './exportBuilders';

test('summarises the mode, time and distance', () => {
  expect(buildPage().facts.map(({ value }) => value)).toEqual(['Walk', '6 min', '500 m']);
});

test('gives every distance in the selected units', () => {
  const page = buildPage(buildRoute(), { units: 'imperial' });

  expect(page.facts[2].value).toBe('1640 ft');
  expect(page.steps.map(({ distanceText }) => distanceText)).toEqual(['980 ft', '660 ft', null]);
});

test('names an address once, and a place with its street', () => {
  expect(buildPage().subtitle).toBe('From Harbour Road 1 to Café Linden, Mill Street 4');
});

test('names a place that has no address', () => {
  const route = buildRoute({ destination: buildPlace({ address: '' }) });

  expect(buildPage(route).subtitle).toBe('From Harbour Road 1 to Café Linden');
});

test('shortens a long origin so that the destination remains', () => {
  const route = buildRoute({ origin: buildPlace({ name: 'A'.repeat(500) }) });

  expect(buildPage(route).subtitle).toMatch(/^From A{69}… to Café Linden/);
});

test('credits Google and OpenStreetMap under a snapshot', () => {
  expect(buildPage(buildRoute(), { snapshotBase64: 'AAAA' }).credit).toBe(
    'Map © Google · Route and places © OpenStreetMap contributors',
  );
});

test('credits only OpenStreetMap under an outline', () => {
  expect(buildPage().credit).toBe('Route and places © OpenStreetMap contributors');
});
