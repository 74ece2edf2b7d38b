import { DESTINATION_CAFE } from '@northstep/dev/town/landmarks';
import { pressButton, waitForText, type Tour } from './Tour';

const LONG_NAME =
  'The Royal Institute of Cartography and Pedestrian Wayfinding, Eastern Reading Room';

export const SAVING_TOURS: Tour[] = [
  {
    name: 'details',
    conditions: { device: { isPhotoAccessDenied: true } },
    async run({ app, page, inspectState }) {
      await app.openWalkDetails();
      await inspectState('page');
      await app.routeDetails.saveRoute();
      await inspectState('saved-toast');
      await app.routeDetails.photosButton.click();
      await waitForText(page, 'Open Settings');
      await inspectState('photos-denied');
      await pressButton(page, 'Dismiss');
      await pressButton(page, 'Share');
      await page.getByRole('dialog').waitFor();
      await inspectState('share-dialog');
    },
  },
  {
    name: 'saved',
    async run({ app, page, inspectState }) {
      await app.savedRoutes.open();
      await inspectState('empty');
      await page.getByRole('tab', { name: 'Map' }).click();
      await app.saveWalkAndRestart();
      await inspectState('list');
      await pressButton(page, /^More actions/);
      await inspectState('menu');
      await pressButton(page, 'Rename');
      await page.getByRole('textbox').fill(' ');
      await inspectState('rename-invalid');
      await page.getByRole('textbox').fill(LONG_NAME.slice(0, 60));
      await pressButton(page, 'Save');
      await waitForText(page, 'Route renamed');
      await inspectState('renamed');
      await pressButton(page, /^More actions/);
      await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
      await inspectState('delete-dialog');
      await pressButton(page, 'Cancel');
      await app.savedRoutes.routeCards.first().click();
      await app.routeDetails.snapshot.waitFor();
      await inspectState('details');
      await pressButton(page, 'Back');
      await app.savedRoutes.swipeLeft(app.savedRoutes.routeCards.first());
      await page.getByRole('button', { name: /^Delete / }).waitFor();
      await inspectState('swiped');
    },
  },
  {
    name: 'storage-full',
    async run({ app, page, inspectState }) {
      await app.openWalkDetails();
      await app.phone.updateDevice({ isStorageFull: true });
      await pressButton(page, 'Save Route');
      await waitForText(page, /^Couldn’t save/);
      await inspectState('toast');
      await pressButton(page, 'Back');
      await pressButton(page, 'Back');
      await pressButton(page, 'Close');
      await app.savedRoutes.open();
      await waitForText(page, 'Not saved yet');
      await inspectState('unsaved-route');
    },
  },
  {
    name: 'storage-unreadable',
    async run({ app, page, inspectState }) {
      await page.addInitScript(() => {
        Storage.prototype.getItem = () => {
          throw new Error('Simulated read failure');
        };
      });
      await app.phone.restartApp();
      await app.savedRoutes.open();
      await waitForText(page, 'Couldn’t load your routes');
      await inspectState('notice');
    },
  },
  {
    name: 'long-name',
    async run({ app, page, inspectState }) {
      const { lat, lon } = DESTINATION_CAFE;
      await app.map.userMarker.waitFor();
      await page.evaluate(
        url => window.preview.openUrl(url),
        `geo:0,0?q=${lat},${lon}(${LONG_NAME})`,
      );
      await waitForText(page, 'Directions');
      await inspectState('place');
      await app.browse.requestDirections();
      await app.routeOptions.getRouteCards('Walk').first().waitFor();
      await inspectState('routes');
      await app.routeOptions.startNavigation();
      await app.navigation.banner.waitFor();
      await app.phone.setPosition(DESTINATION_CAFE);
      await app.navigation.arrivedHeading.waitFor();
      await inspectState('arrived');
    },
  },
  {
    name: 'settings',
    async run({ page, inspectState }) {
      await page.getByRole('tab', { name: 'Settings' }).click();
      await inspectState('top');
      await page
        .getByText(/OpenStreetMap/)
        .filter({ visible: true })
        .last()
        .scrollIntoViewIfNeeded();
      await inspectState('about');
    },
  },
];
