import { spawnSync } from 'node:child_process';
import path from 'node:path';

const runScript = (fileName, env) =>
  spawnSync(process.execPath, [path.join(__dirname, '../../scripts', fileName)], {
    env,
    encoding: 'utf8',
  });

test('prints only the Maps key from the shell', () => {
  expect(runScript('printMapsApiKey.js', { GOOGLE_MAPS_API_KEY: 'key' }).stdout).toBe('key');
});

test('never prints an empty Maps key', () => {
  expect(runScript('printMapsApiKey.js', {}).stdout).not.toBe('');
});

test.each([
  ['https://api.example.com', 0],
  ['http://127.0.0.1:4000', 1],
])('for a release with API_BASE_URL=%s, exits with %d', (url, expectedStatus) => {
  expect(runScript('checkReleaseEnvironment.js', { API_BASE_URL: url }).status).toBe(
    expectedStatus,
  );
});
