import type { RequestHandler } from 'express';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from '../config';

interface ErrorSummary {
  type: string;
  code?: string | number;
  frames?: string[];
  cause?: ErrorSummary;
}

/**
 * Keeps an error's type, code and stack frames, and drops its message: the messages of PostgreSQL,
 * Valhalla and the network stack quote queries, coordinates and addresses.
 */
function summarizeError(error: unknown): ErrorSummary {
  if (!isErrorLike(error)) {
    return { type: typeof error };
  }
  const stackWithoutMessage = error.stack?.replace(`: ${error.message}`, '') ?? '';
  return {
    type: error.constructor.name,
    code: error.code,
    frames: stackWithoutMessage.match(/(?<=^ {4}at ).+/gm) ?? [],
    cause: error.cause === undefined ? undefined : summarizeError(error.cause),
  };
}

function isErrorLike(value: unknown): value is Error & { code?: string | number } {
  return typeof value === 'object' && value !== null && 'stack' in value;
}

/** Writes one JSON object per line, to standard output by default. Log errors under the key `error`. */
export function createLogger(level: Config['logLevel'], destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: label => ({ level: label }) },
      serializers: { error: summarizeError },
    },
    destination,
  );
}

/** Logs the matched route pattern instead of the URL, whose path and query are user data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.once('finish', () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path ?? null,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startMs),
        },
        'Request completed',
      );
    });
    next();
  };
}
