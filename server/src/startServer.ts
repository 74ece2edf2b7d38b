import path from 'node:path';
import type { Logger } from 'pino';
import { createApp } from './api/createApp';
import { createDatasetLoader } from './api/createDatasetLoader';
import { listen, type RunningServer } from './api/listen';
import { createLogger } from './api/logging';
import type { Config } from './config';
import { readDataset } from './db/dataset';
import { createPool } from './db/pool';
import { createNominatimPlaceSource } from './places/nominatim/createNominatimPlaceSource';
import { createPostgisPlaceSource } from './places/postgis/createPostgisPlaceSource';
import { withCoordinateSearch } from './places/withCoordinateSearch';
import { createRoutePlanner } from './routing/createRoutePlanner';

/** Starts without contacting the database: requests get 503 until it answers and holds a dataset. */
export async function startServer(
  config: Config,
  logger: Logger = createLogger(config.logLevel),
): Promise<RunningServer> {
  const pool = createPool(config.databaseUrl);
  pool.on('error', error => logger.warn({ error }, 'Idle database connection lost'));

  const placeSource = withCoordinateSearch(
    config.nominatimUrl
      ? createNominatimPlaceSource(config.nominatimUrl)
      : createPostgisPlaceSource(pool),
  );
  const loadDataset = createDatasetLoader({
    readDataset: () => readDataset(pool),
    async openRoutePlanner(datasetId) {
      const tileDirectory = path.join(config.dataDirectory, datasetId);
      const routePlanner = await createRoutePlanner({ pool, placeSource, tileDirectory });
      logger.info({ datasetId }, 'Routing tiles opened');
      return routePlanner;
    },
  });

  const server = await listen(createApp({ config, logger, placeSource, loadDataset }), config);
  logger.info({ port: server.port }, 'Server listening');

  return {
    ...server,
    async close() {
      await server.close();
      await pool.end();
      logger.info('Server stopped');
    },
  };
}
