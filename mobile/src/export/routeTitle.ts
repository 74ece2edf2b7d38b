import type { RouteOption, TravelMode } from '@northstep/core';

const TRAVEL_VERBS: Record<TravelMode, string> = { walk: 'Walk', bike: 'Cycle', car: 'Drive' };

/** The page title of an unsaved route, and the initial name of a saved one. */
export function formatRouteTitle({ mode, destination }: RouteOption): string {
  return `${TRAVEL_VERBS[mode]} to ${destination.name}`;
}
