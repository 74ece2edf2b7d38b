import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadEnvironmentFile } from '@northstep/server/src/config';
import { Client } from 'pg';

export interface TestDatabase {
  databaseUrl: string;
  dataDirectory: string;
  /** Drops the database, also while clients are connected, and deletes `dataDirectory`. */
  drop(): Promise<void>;
}

const DATABASE_REQUIREMENT =
  'The tests need PostgreSQL with PostGIS, and a superuser or, with PostGIS in template1, a CREATEDB role.';

function getAdminDatabaseUrl(): string {
  loadEnvironmentFile();
  if (!process.env.DATABASE_URL) {
    throw new Error(`DATABASE_URL is not set. ${DATABASE_REQUIREMENT} See .env.example.`);
  }
  return process.env.DATABASE_URL;
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect().catch(error => {
    const reason = error.message || error.code;
    throw new Error(`Cannot connect to DATABASE_URL (${reason}). ${DATABASE_REQUIREMENT}`);
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at DATABASE_URL, and an empty data directory. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const adminDatabaseUrl = getAdminDatabaseUrl();
  const databaseName = `northstep_test_${randomBytes(6).toString('hex')}`;
  await executeStatement(adminDatabaseUrl, `CREATE DATABASE ${databaseName}`);

  const databaseUrl = new URL(adminDatabaseUrl);
  databaseUrl.pathname = databaseName;
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'northstep-test-'));

  return {
    databaseUrl: databaseUrl.href,
    dataDirectory,
    async drop() {
      await executeStatement(adminDatabaseUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`);
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}
