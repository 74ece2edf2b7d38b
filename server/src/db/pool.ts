import { Pool } from 'pg';
import { LIVE_SCHEMA } from './schemas';

export const CONNECTION_TIMEOUT_MS = 3_000;
export const STATEMENT_TIMEOUT_MS = 3_000;
/** Applies when the database does not answer at all, so that it cannot report its own timeout. */
const QUERY_TIMEOUT_MS = 4_000;
const MAX_CONNECTION_COUNT = 10;
/** A new connection loads PostGIS and prepares its statements, which costs more than a search. */
const IDLE_TIMEOUT_MS = 600_000;

// JIT compilation and parallel workers each take longer to start than these queries take to run.
const SESSION_OPTIONS = `-c search_path=${LIVE_SCHEMA},public -c jit=off -c max_parallel_workers_per_gather=0`;

/** Creates a pool whose unqualified table names resolve to the live dataset. */
export function createPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    application_name: 'northstep',
    options: SESSION_OPTIONS,
    max: MAX_CONNECTION_COUNT,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // The pool replaces a lost idle connection, but an "error" event without a listener ends the process.
  pool.on('error', () => {});
  return pool;
}
