/** Below the app's 8 s timeout, so that the app receives the 503. */
export const REQUEST_TIMEOUT_MS = 7_000;

export const MAX_PENDING_PLACE_REQUEST_COUNT = 256;
export const MAX_PENDING_ROUTE_REQUEST_COUNT = 64;
export const MAX_PENDING_STATUS_REQUEST_COUNT = 64;

export const RATE_LIMIT_WINDOW_MS = 60_000;

/** Request line and headers. A 10 kB query, percent-encoded to 30 kB, still gets the API's own 400. */
export const MAX_HEADER_SIZE_BYTES = 32 * 1024;
