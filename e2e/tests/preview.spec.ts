import { DESTINATION_CAFE } from '@northstep/dev/town/landmarks';
import { BrowsePage } from '../pages/BrowsePage';
import { expect, test } from '../support/fixtures';

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 920 }, isMobile: false, hasTouch: false });

  test('the panel takes the app offline', async ({ page }) => {
    await page.goto('/');
    const appFrame = page.frameLocator('iframe');

    await page.getByLabel('Go offline').check();
    await appFrame.getByRole('radio', { name: 'Café' }).click();

    await expect(appFrame.getByText('No connection')).toBeVisible();
  });

  test('the panel walks the route and shows the spoken cue', async ({ page }) => {
    await page.goto('/');
    const appFrame = page.frameLocator('iframe');
    const browse = new BrowsePage(appFrame);
    await browse.openPlace(DESTINATION_CAFE.name, DESTINATION_CAFE.name);
    await browse.requestDirections();
    await appFrame.getByRole('button', { name: 'Start', exact: true }).click();
    const spokenCue = page.getByText('Spoken', { exact: true }).locator('+ dd');
    await expect(spokenCue).toContainText('Walk');

    await page.getByLabel('Speed').fill('20');
    await page.getByRole('button', { name: 'Walk the route' }).click();

    await expect(spokenCue).toContainText(/turn/i);
  });

  test('the panel denies location access', async ({ page }) => {
    await page.goto('/');

    await page.getByLabel('Location access').selectOption('blocked');

    await expect(
      page.frameLocator('iframe').getByRole('button', { name: 'Open Settings' }),
    ).toBeVisible();
  });
});

test('the app fills a window of phone width', async ({ page }) => {
  await page.goto('/');

  expect(await page.locator('iframe').boundingBox()).toEqual({
    x: 0,
    y: 0,
    ...page.viewportSize(),
  });
});

test('fontScale 2 doubles the height of a line of text', async ({ app, page }) => {
  await app.phone.launchApp();
  const getTextHeight = async () => (await page.getByText('Where to?').boundingBox())!.height;
  const normalHeight = await getTextHeight();

  await app.phone.updateDevice({ fontScale: 2 });

  await expect.poll(getTextHeight).toBe(2 * normalHeight);
});

test('the search bar stays below an emulated top inset', async ({ app }) => {
  await app.phone.launchApp({ safeAreaInsets: { top: 59, bottom: 34 } });

  await expect
    .poll(async () => (await app.browse.searchBar.boundingBox())!.y)
    .toBeGreaterThanOrEqual(59);
});
