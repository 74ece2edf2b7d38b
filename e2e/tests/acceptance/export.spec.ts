import { DESTINATION_CAFE } from '@northstep/dev/town/landmarks';
import { lightPalette } from '@northstep/mobile/src/styles/palettes';
import { PNG } from 'pngjs';
import { countRowRuns, findRowsWithColor } from '../../support/exportFiles';
import { expect, test } from '../../support/fixtures';

test('check 8: Photos saves one upright image with the map, summary and steps, and shows a toast', async ({
  app,
  page,
}) => {
  await app.phone.launchApp();
  const route = await app.openWalkDetails();

  await app.routeDetails.photosButton.click();

  await expect(page.getByText('Saved to Photos')).toBeVisible();
  const { savedPhotos } = await app.phone.getCalls();
  expect(savedPhotos).toHaveLength(1);
  const { uri, viewText } = savedPhotos[0]!;
  expect(viewText).toContain(DESTINATION_CAFE.name);
  expect(viewText).toContain(`${Math.round(route.durationSec / 60)} min`);
  // The app rewrites the last step, the arrival, with the destination's name.
  route.steps.slice(0, -1).forEach(step => expect(viewText).toContain(step.instruction));

  const image = PNG.sync.read(await app.phone.readFile(uri));
  const riverRows = findRowsWithColor(image, lightPalette.map.water);
  const mapBottomRow = findRowsWithColor(image, lightPalette.map.park).at(-1)!;
  const textRowsBelowMap = findRowsWithColor(image, lightPalette.text).filter(
    y => y > mapBottomRow,
  );
  expect({ width: image.width, height: image.height }).toEqual({ width: 1190, height: 1684 });
  expect(riverRows.length).toBeGreaterThan(20);
  expect(countRowRuns(textRowsBelowMap)).toBeGreaterThan(route.steps.length / 2);
});

test('check 9: Photos without permission shows an error toast with a settings link', async ({
  app,
  page,
}) => {
  await app.phone.launchApp({ device: { isPhotoAccessDenied: true } });
  await app.openWalkDetails();

  await app.routeDetails.photosButton.click();

  await expect(page.getByText(/needs permission to add to your photos/)).toBeVisible();
  await page.getByRole('button', { name: 'Open Settings' }).click();
  expect(await app.phone.getCalls()).toMatchObject({ openedSettings: ['app'], savedPhotos: [] });
  await expect(app.routeDetails.photosButton).toBeEnabled();
});
