import path from 'node:path';
import { test } from '../support/fixtures';
import { TOURS } from '../tours';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** Longer than a sheet's spring, which reports no end to the page. */
const ANIMATION_MS = 700;

for (const { name, conditions, run } of TOURS) {
  test(name, async ({ app, page }, { project }) => {
    const { safeAreaInsets, fontScale } = project.metadata;
    await app.phone.launchApp({
      ...conditions,
      safeAreaInsets,
      device: { ...conditions?.device, fontScale },
    });

    async function captureState(stateName) {
      await page.waitForTimeout(ANIMATION_MS);
      await page.waitForFunction(() => window.preview.getMapState()?.isIdle ?? true);
      await page.screenshot({
        animations: 'disabled',
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}-${stateName}.png`),
      });
    }

    await run({ app, page, inspectState: captureState });
  });
}
