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

/** Voice control finds a control by the text that it shows, so its label must start with that text. */
function listMismatchedLabels(page) {
  return page
    .locator('[aria-label]:is([role=button], [role=radio], [role=tab], [role=switch]):visible')
    .evaluateAll(controls =>
      controls
        .map(control => ({
          label: control.ariaLabel,
          text: control.innerText.trim().split('\n')[0],
        }))
        .filter(({ label, text }) => !label.startsWith(text)),
    );
}

for (const { name, conditions, run } of TOURS) {
  test(`the ${name} states pass the accessibility audit`, async ({ app, page }) => {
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
        expect.soft(await listMismatchedLabels(page), stateName).toEqual([]);
      },
    });
  });
}
