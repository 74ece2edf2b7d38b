import { screen } from '@testing-library/react-native';
import { getBannerLabel, startNavigation } from '../components/guidance/support';
import { createTestServices } from '../support/createTestServices';
import { advanceTime, emitEvent, pressControl, renderApp } from '../support/renderApp';

jest.useFakeTimers();

const SEARCH_URL = 'geo:0,0?q=Töölönkatu+4';
const POINT_URL = 'geo:0,0?q=52.1,5.12(Meeting point)';

test('opens the search of a link on a cold start', async () => {
  await renderApp(createTestServices({ launchUrl: SEARCH_URL }));

  expect(screen.getByDisplayValue('Töölönkatu 4')).toBeOnTheScreen();
});

test('requests the search of a link on a warm start', async () => {
  const { services } = await renderApp();

  await emitEvent(services.events.url, SEARCH_URL);

  expect(services.geoApi.searchPlaces).toHaveBeenCalledWith(
    expect.objectContaining({ query: 'Töölönkatu 4' }),
  );
});

test('drops no pin for the 0,0 of a search link', async () => {
  const { services } = await renderApp(createTestServices({ launchUrl: SEARCH_URL }));

  expect(services.geoApi.reverseGeocode).not.toHaveBeenCalled();
});

test('replaces an open search with that of a second link', async () => {
  const { services } = await renderApp(createTestServices({ launchUrl: SEARCH_URL }));

  await emitEvent(services.events.url, 'geo:0,0?q=Ateneum');

  expect(screen.getByDisplayValue('Ateneum')).toBeOnTheScreen();
});

test('opens Place Detail for the point of a link', async () => {
  await renderApp(createTestServices({ launchUrl: POINT_URL }));
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Meeting point' })).toBeOnTheScreen();
});

test('explains a link without a place', async () => {
  await renderApp(createTestServices({ launchUrl: 'geo:0,0' }));

  expect(screen.getByText('That link has no place in it.')).toBeOnTheScreen();
});

describe('during navigation', () => {
  test('shows the point of a link once the user has agreed to stop', async () => {
    const { services } = await startNavigation();
    await emitEvent(services.events.url, POINT_URL);

    await pressControl('Stop navigation');

    expect(screen.getByRole('heading', { name: 'Meeting point' })).toBeOnTheScreen();
  });

  test('returns to the guidance when the user selects a result but keeps going', async () => {
    const { services } = await startNavigation();
    await emitEvent(services.events.url, SEARCH_URL);
    await pressControl(/^Café Linden, /);

    await pressControl('Keep going');

    expect(getBannerLabel()).toContain('Walk north on Harbour Road');
  });
});
