import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Client } from 'pg';
import type { Dataset } from '../db/dataset';
import { LIVE_SCHEMA, PREVIOUS_SCHEMA, STAGING_SCHEMA } from '../db/schemas';

/** Databases that share a data directory must not delete each other's tiles. */
function getDatasetIdPrefix({ host, port, database }: Client): string {
  const digest = createHash('sha256').update(`${host}:${port}/${database}`).digest('hex');
  return `dataset-${digest.slice(0, 8)}-`;
}

export function createDatasetId(client: Client): string {
  return getDatasetIdPrefix(client) + randomUUID();
}

async function listRetainedDatasetIds(client: Client): Promise<string[]> {
  const { rows: schemas } = await client.query<{ name: string }>(
    `SELECT schemaname AS name FROM pg_tables WHERE tablename = 'dataset' AND schemaname = ANY($1)`,
    [[LIVE_SCHEMA, PREVIOUS_SCHEMA]],
  );
  const ids: string[] = [];
  for (const schema of schemas) {
    const { rows } = await client.query<{ id: string }>(`SELECT id FROM ${schema.name}.dataset`);
    ids.push(...rows.map(row => row.id));
  }
  return ids;
}

/** Deletes the staging schema, and the tiles of every dataset but the live and the previous one. */
export async function removeUnusedDatasets(client: Client, dataDirectory: string): Promise<void> {
  await client.query(`DROP SCHEMA IF EXISTS ${STAGING_SCHEMA} CASCADE`);
  const retainedIds = await listRetainedDatasetIds(client);
  await mkdir(dataDirectory, { recursive: true });
  for (const name of await readdir(dataDirectory)) {
    if (name.startsWith(getDatasetIdPrefix(client)) && !retainedIds.includes(name)) {
      // The tile builder of a killed import may still be adding files.
      await rm(path.join(dataDirectory, name), { recursive: true, force: true, maxRetries: 5 });
    }
  }
}

/**
 * Makes the staging schema the live one. Renaming a schema locks none of its tables, so the swap
 * neither waits for a query nor blocks one.
 */
export async function publishDataset(client: Client, dataset: Dataset): Promise<void> {
  await client.query(
    'CREATE TABLE dataset AS SELECT $1::text AS id, $2::json AS coverage, $3::text AS extract_path',
    [dataset.id, dataset.coverage, dataset.extractPath],
  );
  // The statements of one query string run in one transaction.
  await client.query(`
    DROP SCHEMA IF EXISTS ${PREVIOUS_SCHEMA} CASCADE;
    CREATE SCHEMA IF NOT EXISTS ${LIVE_SCHEMA};
    ALTER SCHEMA ${LIVE_SCHEMA} RENAME TO ${PREVIOUS_SCHEMA};
    ALTER SCHEMA ${STAGING_SCHEMA} RENAME TO ${LIVE_SCHEMA};
  `);
}
