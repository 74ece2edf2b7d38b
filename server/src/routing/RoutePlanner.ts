import type { RouteOption, RouteRequest } from '@northstep/core';

export interface RoutePlanner {
  /** Returns at most MAX_ROUTE_COUNT routes, fastest first, and [] when there is no route. */
  planRoutes(request: RouteRequest): Promise<RouteOption[]>;
  /** Rejects when the routing tiles do not answer. */
  checkHealth(): Promise<void>;
}
