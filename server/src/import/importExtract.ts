import path from 'node:path';
import type { Client } from 'pg';
import type { Dataset } from '../db/dataset';
import { STAGING_SCHEMA } from '../db/schemas';
import { buildSearchIndex } from './buildSearchIndex';
import { checkRequiredPrograms } from './checkRequiredPrograms';
import { copyFeatures } from './copyFeatures';
import { createDatasetId, publishDataset, removeUnusedDatasets } from './datasetLifecycle';
import { openImportSession } from './importSession';
import { inspectExtract } from './inspectExtract';
import { runSqlFile } from './runSqlFile';
import { buildRoutingTiles } from './tiles/buildRoutingTiles';

export interface ImportOptions {
  /** An .osm.pbf or .osm file. */
  extractPath: string;
  databaseUrl: string;
  /** Receives the routing tiles, in a directory named after the dataset's id. */
  dataDirectory: string;
  reportProgress(message: string): void;
}

async function buildTables(
  client: Client,
  { extractPath, reportProgress }: ImportOptions,
  signal: AbortSignal,
): Promise<void> {
  async function runStep<Result>(message: string, step: () => Promise<Result>): Promise<Result> {
    signal.throwIfAborted();
    reportProgress(message);
    return step();
  }

  await client.query(`CREATE SCHEMA ${STAGING_SCHEMA}`);
  await runSqlFile(client, 'features.sql');
  const featureCount = await runStep('Reading features', () =>
    copyFeatures(client, extractPath, signal),
  );
  await client.query('ANALYZE osm_features (osm_type, osm_id)');
  await runStep(`Deriving streets and addresses from ${featureCount} features`, () =>
    runSqlFile(client, 'streets.sql'),
  );
  await runStep('Deriving places', () => runSqlFile(client, 'places.sql'));
  const placeCount = await runStep('Building the search index', () => buildSearchIndex(client));
  reportProgress(`Indexed ${placeCount} places and streets`);
  await runStep('Deriving the tables for directions', () => runSqlFile(client, 'routing.sql'));
  await client.query('DROP TABLE osm_features');
}

/** Runs `tasks` in parallel. The first failure aborts the others and is thrown once all have ended. */
async function runAbortableTasks(tasks: ((signal: AbortSignal) => Promise<void>)[]): Promise<void> {
  const controller = new AbortController();
  await Promise.all(
    tasks.map(task => task(controller.signal).catch(error => controller.abort(error))),
  );
  controller.signal.throwIfAborted();
}

async function buildDataset(client: Client, options: ImportOptions): Promise<Dataset> {
  const { extractPath, dataDirectory, reportProgress } = options;
  reportProgress(`Checking ${extractPath}`);
  const coverage = await inspectExtract(extractPath);
  const id = createDatasetId(client);
  const outputDirectory = path.join(dataDirectory, id);

  await runAbortableTasks([
    async signal => {
      reportProgress('Building the routing tiles');
      await buildRoutingTiles({ extractPath, outputDirectory, coverage, signal });
      reportProgress('Built the routing tiles');
    },
    signal => buildTables(client, options, signal),
  ]);
  return { id, coverage, extractPath };
}

/**
 * Builds a dataset beside the live one and then swaps it in atomically. A failed or killed import
 * leaves the live dataset as it was. Rejects while another import runs on the same database.
 */
export async function importExtract(options: ImportOptions): Promise<Dataset> {
  const { databaseUrl, dataDirectory } = options;
  // osmium reads a path that starts with "-" as an option, and one that starts with "http:" as a URL.
  const extractPath = path.resolve(options.extractPath);
  await checkRequiredPrograms();
  const client = await openImportSession(databaseUrl);
  try {
    await removeUnusedDatasets(client, dataDirectory);
    const dataset = await buildDataset(client, { ...options, extractPath });
    await publishDataset(client, dataset);
    return dataset;
  } finally {
    // The next import repeats this cleanup, so its failure must not replace the import's outcome.
    await removeUnusedDatasets(client, dataDirectory).catch(error =>
      options.reportProgress(`Left unused data for the next import to remove: ${error.message}`),
    );
    await client.end();
  }
}
