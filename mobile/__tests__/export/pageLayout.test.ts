import fc from 'fast-check';
import { computePageLayout } from '../../src/export/pageLayout';
import { buildPage, buildRouteWithSteps, LONG_INSTRUCTION } from './exportBuilders';

const computeLayout = (stepCount, getInstruction?) =>
  computePageLayout(buildPage(buildRouteWithSteps(stepCount, getInstruction)));

test('shows all of 25 steps', () => {
  const rows = computeLayout(25).columns.flat();

  expect(rows).toHaveLength(25);
  expect(rows[24]).toMatchObject({ stepNumber: 25 });
});

test.each([
  [26, '+2 more steps'],
  [200, '+176 more steps'],
])('shows 24 of %i steps, then "%s"', (stepCount, overflowText) => {
  const rows = computeLayout(stepCount).columns.flat();

  expect(rows.slice(23)).toEqual([expect.objectContaining({ stepNumber: 24 }), { overflowText }]);
});

test.each([
  [10, [10]],
  [11, [6, 5]],
  [25, [13, 12]],
])('puts %i steps in columns of %j', (stepCount, expectedRowCounts) => {
  expect(computeLayout(stepCount).columns.map(rows => rows.length)).toEqual(expectedRowCounts);
});

test('keeps 25 instructions of 120 characters at 7.5 pt or larger', () => {
  expect(LONG_INSTRUCTION).toHaveLength(120);
  expect(computeLayout(25, () => LONG_INSTRUCTION).row.instruction.fontSize).toBeGreaterThanOrEqual(
    7.5,
  );
});

test('never gives an instruction more lines than its row holds', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 40 }),
      fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }),
      (stepCount, text) => {
        const { height, instruction } = computeLayout(stepCount, () => text).row;

        expect(instruction.maxLineCount).toBeGreaterThanOrEqual(1);
        expect(instruction.maxLineCount * instruction.lineHeight).toBeLessThan(height);
      },
    ),
  );
});
