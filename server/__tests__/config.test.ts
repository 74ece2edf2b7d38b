import path from 'node:path';
import { parseConfig } from '../src/config';

const DATABASE_URL = 'postgres://northstep:secret@127.0.0.1/northstep';

test('needs only DATABASE_URL', () => {
  expect(parseConfig({ DATABASE_URL })).toEqual({
    databaseUrl: DATABASE_URL,
    dataDirectory: path.resolve(__dirname, '../../data'),
    host: '127.0.0.1',
    port: 4000,
    nominatimUrl: null,
    rateLimitPerMinute: 300,
    trustedProxyCount: 0,
    logLevel: 'info',
  });
});

test('reads every variable', () => {
  const config = parseConfig({
    DATABASE_URL,
    DATA_DIRECTORY: '/srv/tiles',
    HOST: '::1',
    PORT: '8000',
    NOMINATIM_URL: 'http://localhost:8080/nominatim',
    RATE_LIMIT_PER_MINUTE: '60',
    TRUST_PROXY: '2',
    LOG_LEVEL: 'warn',
  });

  expect(config).toEqual({
    databaseUrl: DATABASE_URL,
    dataDirectory: '/srv/tiles',
    host: '::1',
    port: 8000,
    nominatimUrl: 'http://localhost:8080/nominatim',
    rateLimitPerMinute: 60,
    trustedProxyCount: 2,
    logLevel: 'warn',
  });
});

test('treats an empty variable as unset', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '', NOMINATIM_URL: ' ' })).toMatchObject({
    port: 4000,
    nominatimUrl: null,
  });
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://127.0.0.1/northstep'],
  ['DATABASE_URL', 'postgres://user:se/cret@127.0.0.1/northstep'],
  ['DATABASE_URL', 'postgres://user:123#secret@127.0.0.1/northstep'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['PORT', '40.5'],
  ['NOMINATIM_URL', 'localhost:8080'],
  ['NOMINATIM_URL', 'not a url'],
  ['NOMINATIM_URL', 'http://user:secret@localhost'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'verbose'],
])('rejects %s=%s by name', (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(`${name} must`);
});

test.each(['postgres:///northstep', 'postgresql://user@/northstep?host=/run/postgresql'])(
  'accepts DATABASE_URL=%s, which has no host',
  databaseUrl => {
    expect(parseConfig({ DATABASE_URL: databaseUrl })).toMatchObject({ databaseUrl });
  },
);

test('reports all invalid variables at once', () => {
  expect(() => parseConfig({ PORT: 'x' })).toThrow(/DATABASE_URL.*PORT/);
});

test('keeps the password of an invalid DATABASE_URL out of the message', () => {
  expect(() => parseConfig({ DATABASE_URL: 'pg://user:secret@127.0.0.1' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret') }),
  );
});
