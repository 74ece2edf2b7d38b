import path from 'node:path';
import { findBundleViolations } from '../../scripts/findBundleViolations';

const resolveRootPath = relativePath => path.join(__dirname, '../../..', relativePath);

test("accepts 4 MB of app and library modules, a library's own dev directory included", () => {
  const modulePaths = ['mobile/index.js', 'node_modules/library/dev/index.js'].map(resolveRootPath);

  expect(findBundleViolations(modulePaths, 4_000_000)).toEqual([]);
});

test('reports a module from dev/', () => {
  expect(findBundleViolations([resolveRootPath('dev/fake/createFakeGeoApi.ts')], 1)).toEqual([
    expect.stringContaining('dev/fake/createFakeGeoApi.ts'),
  ]);
});

test('reports a bundle above 4 MB', () => {
  expect(findBundleViolations([], 4_000_001)).toEqual([
    expect.stringContaining('sizeBytes=4000001'),
  ]);
});
