import { createSampleTownDatabase } from '@northstep/dev/testing/createSampleTownDatabase';

export default async function setUpSampleTown() {
  const database = await createSampleTownDatabase();
  // Test files inherit process.env; only globalTeardown shares globalThis with this module.
  process.env.SAMPLE_TOWN_DATABASE_URL = database.databaseUrl;
  process.env.SAMPLE_TOWN_DATA_DIRECTORY = database.dataDirectory;
  globalThis.sampleTownDatabase = database;
}
