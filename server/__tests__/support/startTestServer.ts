import { parseConfig } from '../../src/config';
import { startServer } from '../../src/startServer';

export function buildEnvironment({ databaseUrl, dataDirectory }, overrides = {}) {
  return {
    DATABASE_URL: databaseUrl,
    DATA_DIRECTORY: dataDirectory,
    // Empty values keep a developer's .env from reaching a server process.
    NOMINATIM_URL: '',
    TRUST_PROXY: '',
    RATE_LIMIT_PER_MINUTE: '1000000',
    PORT: '0',
    ...overrides,
  };
}

/** Starts the whole server in this process, on a free port. */
export function startTestServer(database, overrides = {}) {
  return startServer(
    parseConfig(buildEnvironment(database, { LOG_LEVEL: 'silent', ...overrides })),
  );
}
