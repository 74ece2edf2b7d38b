import { Client } from 'pg';
import { CONNECTION_TIMEOUT_MS } from '../db/pool';
import { STAGING_SCHEMA } from '../db/schemas';

const SESSION_SETTINGS = `
  SET search_path = ${STAGING_SCHEMA}, public;
  SET statement_timeout = 0;
  SET jit = off;
  SET default_statistics_target = 10;
  SET work_mem = '64MB';
  SET maintenance_work_mem = '128MB';
  -- Ends a killed import's statement, and so releases its lock, instead of running it to the end.
  SET client_connection_check_interval = '250ms';
`;

/** Long enough for the session of a killed import to end. */
const LOCK_TIMEOUT_MS = 1_000;
const LOCK_TIMEOUT_SQLSTATE = '55P03';

async function acquireImportLock(client: Client): Promise<void> {
  await client
    .query(
      `SET LOCAL lock_timeout = ${LOCK_TIMEOUT_MS};
       SELECT pg_advisory_lock(hashtext('northstep import'))`,
    )
    .catch(error => {
      throw error.code === LOCK_TIMEOUT_SQLSTATE
        ? new Error('Another import is running on this database. Wait until it has finished.')
        : error;
    });
}

async function createExtensions(client: Client): Promise<void> {
  await client
    .query(
      `CREATE EXTENSION IF NOT EXISTS postgis SCHEMA public;
       CREATE EXTENSION IF NOT EXISTS btree_gist SCHEMA public`,
    )
    .catch(error => {
      throw new Error(
        `Cannot create the postgis and btree_gist extensions (${error.message}). Install PostGIS, and run "CREATE EXTENSION postgis" in this database as a superuser.`,
      );
    });
}

/** Opens the connection that holds the import lock until it ends. Its tables go to the staging schema. */
export async function openImportSession(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    application_name: 'northstep import',
  });
  // A lost connection also rejects the current or the next query, which reports it.
  client.on('error', () => {});
  await client.connect().catch(error => {
    throw new Error(`Cannot connect to DATABASE_URL: ${error.message || error.code}.`);
  });
  try {
    await client.query(SESSION_SETTINGS);
    await acquireImportLock(client);
    await createExtensions(client);
    return client;
  } catch (error) {
    await client.end();
    throw error;
  }
}
