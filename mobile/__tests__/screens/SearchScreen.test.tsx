import { fireEvent, screen } from '@testing-library/react-native';
import { GeoApiError } from '../../src/services/GeoApi';
import { buildFix, buildPlace } from '../support/builders';
import {
  advanceTime,
  emitEvent,
  openPlaceDetail,
  pressControl,
  renderApp,
  typeQuery,
} from '../support/renderApp';

jest.useFakeTimers();

async function openSearch() {
  const { services } = await renderApp();
  await pressControl(/^Where to/);
  return services;
}

async function openSearchWithRecent() {
  const { services } = await renderApp();
  await openPlaceDetail();
  await pressControl('Close');
  await pressControl(/^Where to/);
  return services;
}

test('requests results 400 ms after the last keystroke', async () => {
  const { geoApi } = await openSearch();
  fireEvent.changeText(screen.getByRole('searchbox'), 'ca');
  await advanceTime(300);
  fireEvent.changeText(screen.getByRole('searchbox'), 'caf');

  await advanceTime(399);
  expect(geoApi.searchPlaces).not.toHaveBeenCalled();
  await advanceTime(1);
  expect(geoApi.searchPlaces.mock.calls).toEqual([[expect.objectContaining({ query: 'caf' })]]);
});

test('a result has the name, the address and the distance from the user', async () => {
  const { services } = await renderApp();
  await emitEvent(services.events.fix, buildFix());
  await pressControl(/^Where to/);

  await typeQuery('linden');

  expect(
    screen.getByRole('button', { name: 'Café Linden, Café · Mill Street 4, Riverton, 360 m' }),
  ).toBeOnTheScreen();
});

test.each([
  ['No places found nearby.', async () => []],
  ['No connection', () => Promise.reject(new GeoApiError('no_connection'))],
])('announces "%s" to the screen reader', async (expectedMessage, searchPlaces) => {
  const { accessibility, geoApi } = await openSearch();
  geoApi.searchPlaces.mockImplementation(searchPlaces);

  await typeQuery('linden');

  expect(accessibility.announce.mock.calls).toEqual([[expectedMessage]]);
});

test('requests nothing for one character and spaces', async () => {
  const { geoApi } = await openSearch();

  await typeQuery(' c ');

  expect(geoApi.searchPlaces).not.toHaveBeenCalled();
});

test('shows a skeleton until the first results arrive', async () => {
  const { geoApi } = await openSearch();
  geoApi.searchPlaces.mockReturnValue(new Promise(() => {}));

  await typeQuery('cafe');

  expect(screen.getByRole('progressbar', { name: 'Searching' })).toBeOnTheScreen();
});

test('ignores the reply to "ca" when it arrives after the reply to "cafe"', async () => {
  const { geoApi } = await openSearch();
  geoApi.searchPlaces.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(resolve, 2000, [buildPlace({ name: 'Castle' })])),
  );
  await typeQuery('ca');
  await typeQuery('cafe');

  await advanceTime(2000);

  expect(screen.getAllByRole('button', { name: /Riverton/ })).toEqual([
    screen.getByRole('button', { name: /^Café Linden/ }),
  ]);
});

test('says when nothing matches', async () => {
  const { geoApi } = await openSearch();
  geoApi.searchPlaces.mockResolvedValue([]);

  await typeQuery('zzz');

  expect(screen.getByText('No places found nearby.')).toBeOnTheScreen();
});

test.each([
  ['no_connection', 'No connection'],
  ['unavailable', 'Service unavailable'],
  ['rate_limited', 'Too many requests'],
  ['invalid_parameter', 'That didn’t work'],
])('shows reason=%s as "%s"', async (reason, title) => {
  const { geoApi } = await openSearch();
  geoApi.searchPlaces.mockRejectedValue(new GeoApiError(reason));

  await typeQuery('cafe');

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('shows No connection at once while the phone is offline', async () => {
  const { events } = await openSearch();
  await emitEvent(events.connection, false);

  await typeQuery('cafe');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('shows the results after Retry', async () => {
  const { geoApi } = await openSearch();
  geoApi.searchPlaces.mockRejectedValueOnce(new GeoApiError('no_connection'));
  await typeQuery('cafe');

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: /^Café Linden/ })).toBeOnTheScreen();
});

test('opens the place of a recent search', async () => {
  await openSearchWithRecent();

  await pressControl('Café Linden');

  expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
});

test('lists the results of a recent search whose place is gone', async () => {
  const { geoApi } = await openSearchWithRecent();
  geoApi.searchPlaces.mockResolvedValue([buildPlace({ id: 'n9', name: 'Linden Bakery' })]);

  await pressControl('Café Linden');

  expect(screen.getByRole('button', { name: /^Linden Bakery/ })).toBeOnTheScreen();
});

test('adds submitted text to the recent searches', async () => {
  await openSearch();
  await typeQuery(' pharmacy ');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');

  await pressControl('Clear search');

  expect(screen.getByRole('button', { name: 'pharmacy' })).toBeOnTheScreen();
});

test.each(['Delete Café Linden', 'Clear all'])('removes a recent search on "%s"', async label => {
  await openSearchWithRecent();

  await pressControl(label);

  expect(screen.queryByText('Café Linden')).toBeNull();
});
