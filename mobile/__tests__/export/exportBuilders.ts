import { maneuverSchema } from '@northstep/core';
import { buildRoutePage } from '../../src/export/routePage';
import { formatRouteTitle } from '../../src/export/routeTitle';
import { buildRoute } from '../support/builders';

export const MARKUP_NAME = '<b>Tom & "Jo"</b>/..';

export const LONG_INSTRUCTION =
  'At the roundabout take the third exit onto Bürgermeister-Wagner-Straße toward Hauptbahnhof Nord and the Exhibition Halls';

export function buildRouteWithSteps(
  stepCount,
  getInstruction = stepNumber => `Turn onto Street ${stepNumber}`,
) {
  const route = buildRoute();
  const steps = Array.from({ length: stepCount }, (_, index) => ({
    ...route.steps[0],
    index,
    instruction: getInstruction(index + 1),
    maneuver: maneuverSchema.options[index % maneuverSchema.options.length],
  }));
  return { ...route, steps };
}

export function buildPage(route = buildRoute(), overrides = {}) {
  return buildRoutePage({
    route,
    title: formatRouteTitle(route),
    date: new Date(2027, 0, 10),
    units: 'metric',
    snapshotBase64: null,
    ...overrides,
  });
}
