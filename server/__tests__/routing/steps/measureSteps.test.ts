import fc from 'fast-check';
import { measureSteps } from '../../../src/routing/steps/measureSteps';
import { buildEngineRoute, buildEngineStep } from '../support/buildScene';

const planStepsAt = vertexIndexes => vertexIndexes.map(index => buildEngineStep(index, 'straight'));

test('a step takes its share of the duration of each engine step that it overlaps', () => {
  const steps = [buildEngineStep(0, 'depart', 100), buildEngineStep(2, 'ferry', 10)];
  const route = buildEngineRoute('0,0 50,0 100,0 300,0', { steps });

  const measured = measureSteps(route, planStepsAt([0, 1, 3]));

  expect(measured.map(step => [step.distanceM, step.durationSec])).toEqual([
    [50, 50],
    [250, 60],
    [0, 0],
  ]);
});

test('rounded distances and durations add up to those of the route', () => {
  const lengths = fc.array(fc.double({ min: 0.1, max: 99, noNaN: true }), { minLength: 1 });

  fc.assert(
    fc.property(lengths, fc.integer({ min: 0, max: 999 }), (lengthsM, durationSec) => {
      let eastM = 0;
      const line = [0, ...lengthsM].map(lengthM => `${(eastM += lengthM)},0`).join(' ');
      const route = buildEngineRoute(line, { steps: [buildEngineStep(0, 'depart', durationSec)] });

      const steps = measureSteps(route, planStepsAt([...route.path.points.keys()]));

      const sumField = field => steps.reduce((sum, step) => sum + step[field], 0);
      expect(sumField('distanceM')).toBe(Math.round(route.path.lengthM));
      expect(sumField('durationSec')).toBe(durationSec);
    }),
  );
});
