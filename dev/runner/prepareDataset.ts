import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Config } from '@northstep/server/src/config';
import { readDataset, type Dataset } from '@northstep/server/src/db/dataset';
import { createPool } from '@northstep/server/src/db/pool';
import { importExtract } from '@northstep/server/src/import/importExtract';
import { SAMPLE_TOWN_FILE_NAME, writeSampleTown } from '../town/writeSampleTown';

type DatasetConfig = Pick<Config, 'databaseUrl' | 'dataDirectory'>;
type ReportProgress = (message: string) => void;

async function readLiveDataset(databaseUrl: string): Promise<Dataset | null> {
  const pool = createPool(databaseUrl);
  try {
    return await readDataset(pool);
  } catch (error) {
    // A refused connection to a name with several addresses has a code but an empty message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use the database at DATABASE_URL: ${message || code}. ` +
        'Start PostgreSQL and check the address, or unset DATABASE_URL to use the fake GeoApi.',
    );
  } finally {
    await pool.end();
  }
}

async function importSampleTown(config: DatasetConfig, reportProgress: ReportProgress) {
  reportProgress('Importing the sample town');
  const extractPath = await writeSampleTown(path.join(config.dataDirectory, 'sample-town'));
  await importExtract({ ...config, extractPath, reportProgress });
}

/**
 * Ensures that the server has a dataset, and never replaces one that the developer imported.
 * Returns that dataset's extract path, or null for the sample town.
 */
export async function prepareDataset(
  config: DatasetConfig,
  reportProgress: ReportProgress,
): Promise<string | null> {
  const dataset = await readLiveDataset(config.databaseUrl);
  // A second checkout shares the database but not DATA_DIRECTORY.
  const hasTiles = dataset !== null && existsSync(path.join(config.dataDirectory, dataset.id));

  if (dataset === null || path.basename(dataset.extractPath) === SAMPLE_TOWN_FILE_NAME) {
    if (!hasTiles) {
      await importSampleTown(config, reportProgress);
    }
    return null;
  }
  if (!hasTiles) {
    throw new Error(
      `DATA_DIRECTORY=${config.dataDirectory} has no routing tiles for the imported extract. ` +
        `Run: npm run import -- ${dataset.extractPath}`,
    );
  }
  if (!existsSync(dataset.extractPath)) {
    throw new Error(
      `The preview draws the imported extract, but ${dataset.extractPath} no longer exists. ` +
        'Restore it, or run npm run import with its new path.',
    );
  }
  return dataset.extractPath;
}
