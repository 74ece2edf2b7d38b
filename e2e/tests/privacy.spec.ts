import { expect, test } from '../support/fixtures';

/** The preview's own page, scripts, font and map data, which a phone has in its bundle or map SDK. */
const PREVIEW_FILE_PATTERN = /^\/(app\.html|basemap\.geojson|assets\/[\w.-]+)$/;
const BACKEND_PATH_PATTERN = /^\/api\/(places\/(search|category|reverse)|routes|coverage)$/;

test('the app requests nothing but the backend', async ({ app, context, page, baseURL }) => {
  const urls: URL[] = [];
  context.on('request', request => urls.push(new URL(request.url())));
  page.on('websocket', socket => urls.push(new URL(socket.url())));

  await app.phone.launchApp();
  await app.browse.selectCategory('Café');
  await app.browse.placeRows.first().waitFor();
  await app.openWalkDetails();
  await app.routeDetails.saveRoute();
  await app.routeDetails.pdfButton.click();
  await app.routeDetails.photosButton.click();
  await app.phone.waitForAnnouncement('Saved to Photos');
  await page.getByRole('button', { name: 'Back' }).click();
  await app.routeOptions.startNavigation();
  await app.walkDrawnRoute();
  await app.navigation.arrivedHeading.waitFor();

  const networkUrls = urls.filter(({ protocol }) => !['blob:', 'data:'].includes(protocol));
  const unexpectedUrls = networkUrls.filter(
    ({ origin, pathname }) =>
      origin !== new URL(baseURL!).origin ||
      !(PREVIEW_FILE_PATTERN.test(pathname) || BACKEND_PATH_PATTERN.test(pathname)),
  );
  expect(networkUrls.map(({ pathname }) => pathname)).toContain('/api/routes');
  expect(unexpectedUrls.map(String)).toEqual([]);
});
