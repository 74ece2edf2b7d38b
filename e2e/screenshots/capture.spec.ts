import path from 'node:path';
import { test } from '../support/fixtures';
import { TOURS } from '../tours';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** Longer than a sheet's animation, which reports no end to the page. */
const ANIMATION_MS = 700;

const waitForIdleMap = page =>
  page.waitForFunction(() => window.preview.getMapState()?.isIdle ?? true);

for (const { name, conditions, run } of TOURS) {
  test(name, async ({ app, page }, { project }) => {
    const { safeAreaInsets, fontScale } = project.metadata;
    await app.phone.launchApp({
      ...conditions,
      safeAreaInsets,
      device: { ...conditions?.device, fontScale },
    });

    async function captureState(stateName) {
      // A new map blocks the page while it starts, which delays the sheet that moves it again.
      await waitForIdleMap(page);
      await page.waitForTimeout(ANIMATION_MS);
      await waitForIdleMap(page);
      await page.screenshot({
        animations: 'disabled',
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}-${stateName}.png`),
      });
    }

    await run({ app, page, inspectState: captureState });
  });
}
