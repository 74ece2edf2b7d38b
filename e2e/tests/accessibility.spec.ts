import { source as axeSource } from 'axe-core';
import { expect, test } from '../support/fixtures';
import { TOURS } from '../tours';

/** Every WCAG 2.2 A and AA rule. axe's best-practice rules describe web documents, not app screens. */
const AXE_OPTIONS = { runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] };

async function listViolations(page) {
  await page.evaluate(axeSource);
  const { violations } = await page.evaluate(options => window.axe.run(options), AXE_OPTIONS);
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const { name, conditions, run } of TOURS) {
  test(`axe finds no violation in the ${name} states`, async ({ app, page }) => {
    test.slow();
    // Colours that are fading would fail the contrast rule.
    await app.phone.launchApp({
      ...conditions,
      device: { ...conditions?.device, isReduceMotionEnabled: true },
    });

    await run({
      app,
      page,
      async inspectState(stateName) {
        expect.soft(await listViolations(page), stateName).toEqual([]);
      },
    });
  });
}
