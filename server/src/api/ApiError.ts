import type { ErrorCode } from '@northstep/core';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_parameter: 400,
  route_too_long: 400,
  not_found: 404,
  rate_limited: 429,
  unavailable: 503,
};

/** An error whose message is sent to the client. The message must not repeat request data. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
  }
}

export function createNoDatasetError(): ApiError {
  return new ApiError(
    'unavailable',
    'No map data is imported. Run "npm run import -- <extract.osm.pbf>" on the server.',
  );
}
