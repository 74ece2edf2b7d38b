import { act, fireEvent, screen } from '@testing-library/react-native';
import { GeoApiError } from '../../src/services/GeoApi';
import { LocationError } from '../../src/services/location';
import { settingsChanged } from '../../src/store/settingsSlice';
import { lightPalette } from '../../src/styles/palettes';
import { buildFix, buildPlace, buildPoint, buildRoute, START } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import {
  advanceTime,
  emitEvent,
  openRouteOptions,
  pressControl,
  renderApp,
  typeQuery,
} from '../support/renderApp';

jest.useFakeTimers();

const ALTERNATIVE = buildRoute({
  id: 'route-2',
  durationSec: 660,
  viaStreet: 'Castle Hill',
  hasStairs: true,
});

async function openScreen({ settings = {}, configureServices = _services => {} } = {}) {
  const services = createTestServices();
  configureServices(services);
  const { store } = await renderApp(services);
  act(() => void store.dispatch(settingsChanged(settings)));
  await openRouteOptions();
  return services;
}

const openWithRoutes = routes =>
  openScreen({ configureServices: ({ geoApi }) => geoApi.planRoutes.mockResolvedValue(routes) });

const openWithoutPosition = () =>
  openScreen({
    configureServices: ({ location }) =>
      location.getPreciseFix.mockRejectedValue(new LocationError('unavailable')),
  });

const getLastRequest = ({ geoApi }) => geoApi.planRoutes.mock.lastCall[0];

test('plans from a precise fix to the place', async () => {
  const services = await openScreen();

  expect(getLastRequest(services)).toMatchObject({
    from: START,
    to: buildPoint({ northM: 300, eastM: 200 }),
  });
});

test('opens in the default travel mode', async () => {
  await openScreen({ settings: { defaultMode: 'bike' } });

  expect(screen.getByRole('radio', { name: 'Bike' })).toBeChecked();
});

test.each(['Walk', 'Bike', 'Car'])('%s is the only checked mode once it is pressed', async name => {
  await openScreen();

  await pressControl(name, 'radio');

  const checkedModes = screen.getAllByRole('radio', { name: /^(Walk|Bike|Car)$/, checked: true });
  expect(checkedModes.map(mode => mode.props.accessibilityLabel)).toEqual([name]);
});

test('sends the walking preferences', async () => {
  const services = await openScreen({ settings: { avoidStairs: true, preferLit: true } });

  expect(getLastRequest(services)).toMatchObject({ avoidStairs: true, preferLit: true });
});

test('lists the routes of the selected mode', async () => {
  await openScreen();

  await pressControl('Car', 'radio');

  expect(
    screen.getByRole('radio', { name: '6 min · 500 m · via Harbour Road · Car' }),
  ).toBeOnTheScreen();
});

test('selects the fastest route first', async () => {
  await openWithRoutes([buildRoute(), ALTERNATIVE]);

  expect(screen.getByRole('radio', { name: /Fastest/ })).toBeChecked();
});

test('marks a route with stairs', async () => {
  await openWithRoutes([ALTERNATIVE]);

  expect(screen.getByText('via Castle Hill · Has stairs')).toBeOnTheScreen();
});

test('selects an alternative by its line', async () => {
  await openWithRoutes([buildRoute(), ALTERNATIVE]);

  fireEvent.press(
    screen
      .getAllByTestId('map-line')
      .find(line => line.props.color === lightPalette.routeAlternative),
  );

  expect(screen.getByRole('radio', { name: /Castle Hill/ })).toBeChecked();
});

test('fits the map to a route that the user selects', async () => {
  const { map } = await openWithRoutes([buildRoute(), ALTERNATIVE]);
  map.handle.moveCamera.mockClear();

  await pressControl(/Castle Hill/, 'radio');

  expect(map.handle.moveCamera).toHaveBeenCalledTimes(1);
});

test('requests no new routes for a browsing fix', async () => {
  const { events, geoApi } = await openScreen();
  await advanceTime(10_000);

  await emitEvent(events.fix, buildFix(buildPoint({ northM: 60 })));

  expect(geoApi.planRoutes).toHaveBeenCalledTimes(1);
});

test('plans from an origin chosen by search', async () => {
  const services = await openScreen();
  const origin = buildPlace({ id: 'n5', name: 'Old Station', ...buildPoint({ eastM: -400 }) });
  services.geoApi.searchPlaces.mockResolvedValue([origin]);
  await pressControl('Current location, change start');
  await typeQuery('station');

  await pressControl(/^Old Station/);

  expect(getLastRequest(services).from).toEqual(origin);
});

test('swaps the origin and the destination', async () => {
  const services = await openScreen();

  await pressControl('Swap start and destination');

  expect(getLastRequest(services)).toMatchObject({ from: { name: 'Café Linden' }, to: START });
});

test('says when the mode has no route', async () => {
  await openWithRoutes([]);

  expect(screen.getByText('No route for this mode.')).toBeOnTheScreen();
});

test('shows the routes after Retry', async () => {
  await openScreen({
    configureServices: ({ geoApi }) =>
      geoApi.planRoutes.mockRejectedValueOnce(new GeoApiError('no_connection')),
  });

  await pressControl('Retry');

  expect(screen.getByRole('radio', { name: /^6 min/ })).toBeOnTheScreen();
});

test('asks for a start when the position is unknown', async () => {
  await openWithoutPosition();

  expect(screen.getByRole('button', { name: 'Choose a start' })).toBeOnTheScreen();
});

test('plans the trip when the first fix arrives later', async () => {
  const services = await openWithoutPosition();

  await emitEvent(services.events.fix, buildFix());

  expect(getLastRequest(services).from).toEqual(START);
});

test('keeps one live map above the Map screen', async () => {
  await openScreen();

  expect(screen.getAllByTestId('map', { includeHiddenElements: true })).toHaveLength(1);
});
