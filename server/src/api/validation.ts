import { computeDistanceM, MAX_ROUTE_DISTANCE_M, type RouteRequest } from '@northstep/core';
import type { Request } from 'express';
import type { ZodType } from 'zod';
import { ApiError } from './ApiError';

export function parseQueryString<Output>(schema: ZodType<Output>, request: Request): Output {
  const result = schema.safeParse(request.query, { error: ({ input }) => describeArity(input) });
  if (!result.success) {
    const problems = result.error.issues.map(({ path: [parameterName], message }) =>
      parameterName === undefined ? message : `${String(parameterName)}: ${message}`,
    );
    throw new ApiError('invalid_parameter', problems.join('; '));
  }
  return result.data;
}

/** Express parses a repeated parameter as an array. Returning undefined keeps zod's message. */
function describeArity(input: unknown): string | undefined {
  if (input === undefined) {
    return 'Required';
  }
  return Array.isArray(input) ? 'Expected one value' : undefined;
}

export function assertRouteWithinLimit({ mode, from, to }: RouteRequest): void {
  const maxDistanceM = MAX_ROUTE_DISTANCE_M[mode];
  if (computeDistanceM(from, to) > maxDistanceM) {
    throw new ApiError(
      'route_too_long',
      `from and to are more than ${maxDistanceM / 1000} km apart, the limit for mode=${mode}.`,
    );
  }
}
