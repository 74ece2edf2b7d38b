import { computeDistanceM, placeSchema } from '@northstep/core';
import { SAMPLE_TOWN_START } from '@northstep/dev/town/landmarks';
import { expect, test } from '../../support/fixtures';

test.beforeEach(({ app }) => app.phone.launchApp());

test('check 2: the Café chip shows pins and a list of nearby cafés, each with its distance', async ({
  app,
  page,
}) => {
  await expect.poll(() => app.getCameraOffsetM(SAMPLE_TOWN_START)).toBeLessThan(1);

  const [response] = await Promise.all([
    page.waitForResponse('**/api/places/category?*'),
    app.browse.selectCategory('Café'),
  ]);

  const cafes = placeSchema.array().parse(await response.json());
  expect(new Set(cafes.map(({ category }) => category))).toEqual(new Set(['cafe']));
  expect(computeDistanceM(SAMPLE_TOWN_START, cafes[0]!)).toBeLessThan(100);
  await expect(app.map.pins).toHaveCount(cafes.length);
  await expect(app.browse.placeRows).toContainText(cafes.map(({ name }) => name));
  for (const [index, cafe] of cafes.entries()) {
    const roundedDistanceM = Math.round(computeDistanceM(SAMPLE_TOWN_START, cafe) / 10) * 10;
    await expect(app.browse.placeRows.nth(index)).toContainText(
      roundedDistanceM < 1000 ? `${roundedDistanceM} m` : /\d\.\d km/,
    );
  }
});

test('check 3: walk, bike and car each show up to 3 routes with time, distance and mode icon', async ({
  app,
}) => {
  await app.planWalk();

  const modeIcons = new Set<string>();
  for (const mode of ['Walk', 'Bike', 'Car'] as const) {
    await app.routeOptions.selectMode(mode);

    const cards = await app.routeOptions.getRouteCards(mode).all();
    const modeIcon = await app.routeOptions
      .getModeButton(mode)
      .locator('path')
      .first()
      .getAttribute('d');
    modeIcons.add(modeIcon!);
    expect([1, 2, 3]).toContain(cards.length);
    for (const card of cards) {
      await expect(card).toContainText(/^\d+ min · [\d.]+ k?m/);
      await expect(card.locator('path').first()).toHaveAttribute('d', modeIcon!);
    }
  }
  expect(modeIcons.size).toBe(3);
});
