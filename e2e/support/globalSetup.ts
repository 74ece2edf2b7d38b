import { createSampleTownDatabase } from '@northstep/dev/testing/createSampleTownDatabase';
import { startServerProcess } from '@northstep/dev/testing/startServerProcess';
import { startPreviewBuild } from './startPreviewBuild';

/** Starts the real server on the sample town, and the preview in front of it. Returns the teardown. */
export default async function startStack(): Promise<() => Promise<void>> {
  const cleanups: (() => Promise<unknown>)[] = [];
  async function stopStack() {
    for (const cleanup of cleanups.toReversed()) {
      await cleanup();
    }
  }

  try {
    const database = await createSampleTownDatabase();
    cleanups.push(database.drop);
    const server = await startServerProcess({
      DATABASE_URL: database.databaseUrl,
      DATA_DIRECTORY: database.dataDirectory,
      NOMINATIM_URL: '',
      RATE_LIMIT_PER_MINUTE: '1000000',
    });
    cleanups.push(server.stop);
    const preview = await startPreviewBuild({ apiUrl: server.url });
    cleanups.push(preview.stop);
    // Workers inherit the environment and read it when they load playwright.config.ts.
    process.env.E2E_PREVIEW_URL = preview.url;
    return stopStack;
  } catch (error) {
    await stopStack();
    throw error;
  }
}
