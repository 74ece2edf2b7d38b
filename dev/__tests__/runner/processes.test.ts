import { once } from 'node:events';
import { createServer } from 'node:net';
import { assertPortIsFree } from '../../runner/ports';
import { listProcesses } from '../../runner/processes';

const findPreview = processes => processes.find(({ name }) => name === 'preview');

test('starts no server without a backend', () => {
  expect(listProcesses(null, {}).map(({ name }) => name)).toEqual(['preview', 'metro']);
});

test('gives the preview no server address without a backend', () => {
  expect(findPreview(listProcesses(null, {})).env.PREVIEW_API_URL).toBeUndefined();
});

test('gives the preview the loopback address of a server on all interfaces, and the extract', () => {
  const backend = { config: { host: '0.0.0.0', port: 4100 }, extractPath: '/maps/city.osm.pbf' };

  expect(findPreview(listProcesses(backend, {})).env).toEqual({
    PREVIEW_API_URL: 'http://127.0.0.1:4100',
    PREVIEW_EXTRACT_PATH: '/maps/city.osm.pbf',
  });
});

test('names the variable to set when a port is in use', async () => {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const preview = findPreview(listProcesses(null, { PREVIEW_PORT: `${server.address().port}` }));

  await expect(assertPortIsFree(preview).finally(() => server.close())).rejects.toThrow(
    /EADDRINUSE.*set PREVIEW_PORT/,
  );
});

test('rejects a port that is not a number', async () => {
  const preview = findPreview(listProcesses(null, { PREVIEW_PORT: 'http' }));

  await expect(assertPortIsFree(preview)).rejects.toThrow('PREVIEW_PORT must be an integer');
});
