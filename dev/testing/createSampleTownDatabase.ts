import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { importExtract } from '@northstep/server/src/import/importExtract';
import { writeSampleTown } from '../town/writeSampleTown';
import { createTestDatabase, type TestDatabase } from './createTestDatabase';

export async function importSampleTown({
  databaseUrl,
  dataDirectory,
}: TestDatabase): Promise<void> {
  const extractDirectory = await mkdtemp(path.join(tmpdir(), 'northstep-town-'));
  try {
    const extractPath = await writeSampleTown(extractDirectory);
    await importExtract({ extractPath, databaseUrl, dataDirectory, reportProgress: () => {} });
  } finally {
    await rm(extractDirectory, { recursive: true });
  }
}

export async function createSampleTownDatabase(): Promise<TestDatabase> {
  const database = await createTestDatabase();
  try {
    await importSampleTown(database);
    return database;
  } catch (error) {
    await database.drop();
    throw error;
  }
}
