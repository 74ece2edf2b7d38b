import { DESTINATION_CAFE } from '@northstep/dev/town/landmarks';
import { expect, test } from '../support/fixtures';

test('searches, compares the three modes, walks the route and reaches Arrived', async ({
  app,
  page,
}) => {
  await app.phone.launchApp();
  await app.browse.openPlace('solstr', DESTINATION_CAFE.name);
  await app.browse.requestDirections();

  await app.routeOptions.selectMode('Car');
  const carDurationMin = await app.routeOptions.getFastestDurationMin('Car');
  await app.routeOptions.selectMode('Bike');
  const bikeDurationMin = await app.routeOptions.getFastestDurationMin('Bike');
  await app.routeOptions.selectMode('Walk');
  const walkDurationMin = await app.routeOptions.getFastestDurationMin('Walk');
  expect(walkDurationMin).toBeGreaterThan(Math.max(bikeDurationMin, carDurationMin));

  await app.routeOptions.startNavigation();
  await expect(app.navigation.banner).toContainText('Walk');
  await app.walkDrawnRoute();
  await expect(app.navigation.arrivedHeading).toBeVisible();
  await expect(page.getByText(DESTINATION_CAFE.name).filter({ visible: true })).toBeVisible();

  await app.navigation.backToMapButton.click();
  await expect(app.browse.searchBar).toHaveText('Where to?');
});
