import type { ErrorResponse } from '@northstep/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isMissingDatasetError } from '../db/dataset';
import { ApiError, createNoDatasetError } from './ApiError';

const UNAVAILABLE_RETRY_AFTER_SEC = 5;

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  function toApiError(error: unknown): ApiError {
    if (error instanceof ApiError) {
      return error;
    }
    if (isMissingDatasetError(error)) {
      return createNoDatasetError();
    }
    logger.error({ error }, 'Request failed');
    return new ApiError('unavailable', 'The service is temporarily unavailable.');
  }

  return (error, _request, response, _next) => {
    const { status, code, message } = toApiError(error);
    if (code === 'unavailable') {
      logger.warn({ reason: message }, 'Service unavailable');
      response.set('Retry-After', String(UNAVAILABLE_RETRY_AFTER_SEC));
    }
    response.status(status).json({ error: { code, message } } satisfies ErrorResponse);
  };
}
