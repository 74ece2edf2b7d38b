import { DESTINATION_CAFE } from '@northstep/dev/town/landmarks';
import { printPdf } from '../../support/exportFiles';
import { expect, test } from '../../support/fixtures';

test.beforeEach(({ app }) => app.phone.launchApp());

test('check 1: Saved Routes is empty and shows its hint after a fresh install', async ({ app }) => {
  await app.savedRoutes.open();

  await expect(app.savedRoutes.emptyHint).toBeVisible();
  await expect(app.savedRoutes.routeCards).toHaveCount(0);
});

test('check 10: in airplane mode a saved route shows its details and snapshot, and prints one A4 page', async ({
  app,
  context,
  page,
}) => {
  const route = await app.saveWalkAndRestart();
  const firstInstruction = route.steps[0]!.instruction;
  await app.phone.enableAirplaneMode();

  await app.savedRoutes.routeCards.click();
  await expect(page.getByText(firstInstruction, { exact: true })).toBeVisible();
  await expect(app.routeDetails.snapshot.locator('img')).toHaveJSProperty('naturalWidth', 1024);

  await app.routeDetails.pdfButton.click();
  await app.phone.waitForAnnouncement('PDF shared');
  const { sharedFiles } = await app.phone.getCalls();
  const html = await app.phone.readFile(sharedFiles[0]!.uri);
  const pdf = await printPdf(context, html.toString());
  expect(pdf.pageSizesPt).toEqual([
    { width: expect.closeTo(595, 0), height: expect.closeTo(842, 0) },
  ]);
  expect(pdf.mapWidthPx).toBe(1024);
  expect(pdf.text).toContain(DESTINATION_CAFE.name);
  expect(pdf.text).toContain(firstInstruction);
});

test('check 11: a route deleted by a swipe and a confirmation does not return after a restart', async ({
  app,
}) => {
  await app.saveWalkAndRestart();

  await app.savedRoutes.deleteBySwipe(app.savedRoutes.routeCards);
  await expect(app.savedRoutes.emptyHint).toBeVisible();
  await app.phone.waitForAnnouncement('Route deleted');

  await app.phone.restartApp();
  await app.savedRoutes.open();
  await expect(app.savedRoutes.emptyHint).toBeVisible();
});
