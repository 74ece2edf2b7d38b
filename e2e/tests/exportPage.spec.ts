import { readFileSync } from 'node:fs';
import {
  buildPage,
  buildRouteWithSteps,
  LONG_INSTRUCTION,
  MARKUP_NAME,
} from '@northstep/mobile/__tests__/export/exportBuilders';
import { buildPlace, buildRoute } from '@northstep/mobile/__tests__/support/builders';
import { renderPageHtml } from '@northstep/mobile/src/export/renderPageHtml';
import { expect, test, type Page } from '@playwright/test';

const FONT_BASE64 = readFileSync(
  require.resolve('@northstep/mobile/src/assets/fonts/Comfortaa-Bold.ttf'),
  'base64',
);
const JAPANESE_NAME = '東京都道405号外濠環状線（外堀通り）虎ノ門ヒルズ森タワー前';
const ARABIC_NAME = 'شارع الأمير محمد بن عبد العزيز آل سعود';

test.use({ isMobile: false, viewport: { width: 800, height: 450 }, colorScheme: 'dark' });

/** Returns the text of each element that is clamped or extends beyond its row or the page. */
function listClippedTexts(page: Page) {
  return page.locator('h1, .subtitle, .instruction, .distance, dd, footer').evaluateAll(elements =>
    elements
      .filter(element => {
        const box = element.getBoundingClientRect();
        const frame = element.closest('li, main').getBoundingClientRect();
        const halfLinePx = parseFloat(getComputedStyle(element).fontSize) / 2;
        return (
          element.scrollHeight > element.clientHeight + halfLinePx ||
          element.scrollWidth > element.clientWidth ||
          box.top < frame.top ||
          box.bottom > frame.bottom ||
          box.right > frame.right + 1
        );
      })
      .map(element => element.textContent),
  );
}

/** Prints the route's page with a stand-in snapshot. The PDF stays in the test's output directory. */
async function printRoute(page: Page, route, overrides = {}) {
  await page.setContent('<body style="background: linear-gradient(#CFE8CF, #B5DCEB) fixed">');
  const snapshotBase64 = (await page.screenshot({ type: 'jpeg' })).toString('base64');
  await page.emulateMedia({ media: 'print' });
  const routePage = buildPage(route, { snapshotBase64, ...overrides });
  await page.setContent(renderPageHtml(routePage, FONT_BASE64));
  const pdf = await page.pdf({ preferCSSPageSize: true, path: test.info().outputPath('page.pdf') });
  const source = pdf.toString('latin1');
  const pageSizesPt = [...source.matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)].map(match =>
    match.slice(1).map(size => Math.round(Number(size))),
  );
  return { source, pageSizesPt };
}

const ONE_A4_PAGE = [[595, 842]];

for (const stepCount of [1, 10, 11, 20, 25, 26, 200]) {
  const instructions = {
    short: stepNumber => `Turn left onto Street ${stepNumber}`,
    '120-character': () => LONG_INSTRUCTION,
  };
  for (const [kind, getInstruction] of Object.entries(instructions)) {
    test(`prints ${stepCount} steps with ${kind} instructions on one A4 page`, async ({ page }) => {
      const { pageSizesPt } = await printRoute(
        page,
        buildRouteWithSteps(stepCount, getInstruction),
      );

      expect(pageSizesPt).toEqual(ONE_A4_PAGE);
      expect(await listClippedTexts(page)).toEqual([]);
      await expect(page.getByRole('listitem')).toHaveCount(Math.min(stepCount, 25));
    });
  }
}

for (const [language, name] of Object.entries({ Japanese: JAPANESE_NAME, Arabic: ARABIC_NAME })) {
  test(`prints ${language} names on one A4 page`, async ({ page }) => {
    const place = buildPlace({ name, address: `${name} 12` });
    const route = buildRouteWithSteps(25, () => `Turn left onto ${name}`);

    const { pageSizesPt } = await printRoute(page, { ...route, origin: place, destination: place });

    expect(pageSizesPt).toEqual(ONE_A4_PAGE);
    expect(await listClippedTexts(page)).toEqual([]);
  });
}

test('clamps names of 1,000 characters and keeps the credit on the page', async ({ page }) => {
  const name = 'W'.repeat(1000);
  const place = buildPlace({ name });
  const route = buildRouteWithSteps(25, () => name);

  const { pageSizesPt } = await printRoute(page, { ...route, origin: place, destination: place });

  const clippedTexts = await listClippedTexts(page);
  expect(pageSizesPt).toEqual(ONE_A4_PAGE);
  expect(clippedTexts).toContain(name);
  expect(clippedTexts.join()).not.toContain('OpenStreetMap');
});

test('embeds the heading font and the snapshot', async ({ page }) => {
  const { source } = await printRoute(page, buildRoute());

  expect(source).toMatch(/\/FontName \/[A-Z]+\+Comfortaa/);
  expect(source).toContain('/Subtype /Image');
});

test('prints the outline when there is no snapshot', async ({ page }) => {
  const { pageSizesPt } = await printRoute(page, buildRoute(), { snapshotBase64: null });

  expect(pageSizesPt).toEqual(ONE_A4_PAGE);
  await expect(page.locator('svg.map')).toBeVisible();
});

test('shows markup in a name as text', async ({ page }) => {
  await printRoute(page, buildRoute({ destination: buildPlace({ name: MARKUP_NAME }) }));

  await expect(page.getByRole('heading')).toHaveText(`Walk to ${MARKUP_NAME}`);
});

test('stays white when the system is dark', async ({ page }) => {
  await printRoute(page, buildRoute());

  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});
