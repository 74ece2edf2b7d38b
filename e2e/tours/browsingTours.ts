import { DESTINATION_CAFE, OUTSIDE_TOWN_POINT } from '@northstep/dev/town/landmarks';
import { pressButton, waitForText, type Tour } from './Tour';

export const BROWSING_TOURS: Tour[] = [
  {
    name: 'map',
    async run({ app, page, inspectState }) {
      await app.map.userMarker.waitFor();
      await inspectState('home');
      await app.browse.selectCategory('Café');
      await app.browse.placeRows.first().waitFor();
      await inspectState('category');
      await app.map.canvas.press('ArrowLeft');
      await app.map.canvas.press('ArrowDown');
      await waitForText(page, 'Search this area');
      await inspectState('search-this-area');
      await pressButton(page, 'Expand results');
      await inspectState('category-expanded');
      await app.browse.placeRows.first().click();
      await waitForText(page, 'Directions');
      await inspectState('place');
      await pressButton(page, 'Clear search');
      await app.phone.updateDevice({ isOffline: true });
      await app.browse.selectCategory('Bank');
      await waitForText(page, 'No connection');
      await inspectState('category-offline');
    },
  },
  {
    name: 'search',
    async run({ app, page, inspectState }) {
      const searchField = page.getByRole('searchbox');
      await app.browse.searchBar.click();
      await waitForText(page, 'Find a place');
      await inspectState('first-use');
      await searchField.fill('ca');
      await app.browse.placeRows.first().waitFor();
      await inspectState('results');
      await app.browse.placeRows.first().click();
      await app.browse.openPlace(DESTINATION_CAFE.name, DESTINATION_CAFE.name);
      await app.browse.searchBar.first().click();
      await waitForText(page, 'Recent');
      await inspectState('recent');
      await searchField.fill('qqqqq');
      await waitForText(page, 'No places found nearby.');
      await inspectState('empty');
      await page.route('**/api/places/search?q=slow*', () => {});
      await searchField.fill('slow');
      await page.getByRole('progressbar').waitFor();
      await inspectState('loading');
      await page.route('**/api/places/search?q=refused*', route => route.fulfill({ status: 503 }));
      await searchField.fill('refused');
      await waitForText(page, 'Service unavailable');
      await inspectState('server-error');
      await app.phone.updateDevice({ isOffline: true });
      await searchField.fill('museum');
      await waitForText(page, 'No connection');
      await inspectState('offline');
    },
  },
  {
    name: 'outside-coverage',
    conditions: { position: OUTSIDE_TOWN_POINT },
    async run({ app, page, inspectState }) {
      await app.browse.openPlace(DESTINATION_CAFE.name, DESTINATION_CAFE.name);
      await app.browse.requestDirections();
      await waitForText(page, 'Show covered area');
      await inspectState('no-route');
    },
  },
  {
    name: 'location-approximate',
    conditions: { locationPermission: 'approximate' },
    async run({ page, inspectState }) {
      await waitForText(page, 'Precise location is off');
      await inspectState('map');
    },
  },
  {
    name: 'location-off',
    async run({ app, page, inspectState }) {
      await app.startWalk();
      await page.evaluate(() => window.preview.simulator.setLocationEnabled(false));
      await waitForText(page, 'Location is off');
      await inspectState('navigation');
    },
  },
  {
    name: 'location-denied',
    conditions: { locationPermission: 'blocked' },
    async run({ app, page, inspectState }) {
      await waitForText(page, 'Open Settings');
      await inspectState('map');
      await app.browse.openPlace(DESTINATION_CAFE.name, DESTINATION_CAFE.name);
      await app.browse.requestDirections();
      await waitForText(page, 'Choose a start');
      await inspectState('no-origin');
      await pressButton(page, 'Choose a start');
      await inspectState('origin-search');
      await page.getByRole('searchbox').fill('market square');
      await app.browse.placeRows.first().click();
      await app.routeOptions.getRouteCards('Walk').first().waitFor();
      await inspectState('start-disabled');
    },
  },
];
