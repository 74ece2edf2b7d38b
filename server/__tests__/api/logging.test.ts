import request from 'supertest';
import { createStubApp } from '../support/createStubApp';

async function logSearchFailure(error) {
  const { app, placeSource, logLines } = createStubApp();
  placeSource.searchPlaces.mockRejectedValue(error);
  await request(app).get('/places/search?q=clinic');
  return logLines;
}

test('logs a request as its method, route, status and duration only', async () => {
  const { app, logLines } = createStubApp();

  await request(app).get('/places/search?q=clinic&lat=60.17&lon=24.94');

  expect(logLines.map(line => JSON.parse(line))).toEqual([
    {
      level: 'info',
      time: expect.any(String),
      msg: 'Request completed',
      method: 'GET',
      route: '/places/search',
      status: 200,
      durationMs: expect.any(Number),
    },
  ]);
});

test('does not log an unknown path', async () => {
  const { app, logLines } = createStubApp();

  await request(app).get('/places/clinic');

  expect(JSON.parse(logLines[0])).toMatchObject({ route: null, status: 404 });
});

test('logs the type, code, stack frames and cause of an error', async () => {
  const cause = Object.assign(new Error('connect failed'), { code: 'ECONNREFUSED' });

  const logLines = await logSearchFailure(new TypeError('fetch failed', { cause }));

  expect(JSON.parse(logLines[0]).error).toMatchObject({
    type: 'TypeError',
    frames: expect.arrayContaining([expect.stringContaining('logging.test.ts')]),
    cause: { code: 'ECONNREFUSED' },
  });
});

test.each([
  ['the message', new Error('syntax error in tsquery: "clinic"')],
  ['a message line shaped like a stack frame', new Error('no match\n    at clinic')],
  ['the message of the cause', new Error('failed', { cause: new Error('clinic') })],
  ['other properties', Object.assign(new Error('failed'), { detail: 'clinic' })],
  ['a thrown string', 'clinic'],
])('keeps %s of a failure out of the log', async (_description, error) => {
  const log = (await logSearchFailure(error)).join('');

  expect(log).toContain('Request failed');
  expect(log).not.toContain('clinic');
});
