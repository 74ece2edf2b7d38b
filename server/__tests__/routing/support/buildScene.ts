import { buildPath } from '@northstep/core';
import { planPathSteps } from '../../../src/routing/steps/planPathSteps';
import { indexFeatures } from '../../../src/routing/surroundings/indexFeatures';
import { locatePoint } from '../../support/writeExtract';

/** Parses "east,north east,north ..." in metres. */
export const parseOffsets = line => line.split(' ').map(pair => pair.split(',').map(Number));

export const parsePoints = line => parseOffsets(line).map(offset => locatePoint(...offset));

export function buildFeature(kind, name, line, overrides = {}) {
  const points = parsePoints(line);
  const path = buildPath(points.length === 1 ? [points[0], points[0]] : points);
  return { kind, name, structure: null, incline: null, path, ...overrides };
}

export const buildStreet = (name, line, overrides = {}) =>
  buildFeature('street', name, line, overrides);

export const buildStructure = (structure, line, incline = null) =>
  buildFeature('path', null, line, { structure, incline });

export const buildEngineStep = (vertexIndex, maneuver, durationSec = 60) => ({
  vertexIndex,
  maneuver,
  instruction: '',
  streetName: null,
  durationSec,
});

export const buildEngineRoute = (line, overrides = {}) => ({
  path: buildPath(parsePoints(line)),
  steps: [buildEngineStep(0, 'depart')],
  junctions: [],
  hasConnector: false,
  ...overrides,
});

/** Plans the steps of a route that ends at its destination. */
export function planSteps(line, features, { mode = 'walk', ...overrides } = {}) {
  const route = buildEngineRoute(line, overrides);
  return planPathSteps(route, indexFeatures(features), route.path.points.at(-1), mode);
}

/** Returns the text of each step but the arrival. */
export const listInstructions = (line, features, options = {}) =>
  planSteps(line, features, options)
    .slice(0, -1)
    .map(step => step.instruction);
