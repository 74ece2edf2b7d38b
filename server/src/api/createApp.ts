import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Config } from '../config';
import type { PlaceSource } from '../places/PlaceSource';
import { ApiError } from './ApiError';
import type { LoadedDataset } from './createDatasetLoader';
import { createErrorHandler } from './createErrorHandler';
import { RATE_LIMIT_WINDOW_MS } from './limits';
import { createRequestLogger } from './logging';
import { createPlacesRouter, createRoutesRouter, createStatusRouter } from './routers';

export interface AppOptions {
  config: Pick<Config, 'rateLimitPerMinute' | 'trustedProxyCount'>;
  logger: Logger;
  placeSource: PlaceSource;
  loadDataset(): Promise<LoadedDataset>;
}

function createRateLimiter(limit: number): RequestHandler {
  return rateLimit({
    limit,
    windowMs: RATE_LIMIT_WINDOW_MS,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    // The library's checks of the first request print to the console, and one quotes the address.
    validate: false,
    // A load balancer's probes must not take a healthy replica out of service.
    skip: request => request.path === '/health',
    handler: (_request, _response, next) =>
      next(new ApiError('rate_limited', `The limit is ${limit} requests per minute.`)),
  });
}

/** URLs carry queries and positions, so neither a proxy nor the phone may cache them. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

const rejectUnknownEndpoint: RequestHandler = () => {
  throw new ApiError('not_found', 'No endpoint matches this method and path.');
};

export function createApp({ config, logger, placeSource, loadDataset }: AppOptions): Express {
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(disableCaching);
  app.use(createRateLimiter(config.rateLimitPerMinute));
  app.use(compression());

  app.use(createPlacesRouter(placeSource));
  app.use(createRoutesRouter(loadDataset));
  app.use(createStatusRouter(loadDataset));

  app.use(rejectUnknownEndpoint);
  app.use(createErrorHandler(logger));
  return app;
}
