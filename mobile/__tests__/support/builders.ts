import { buildPath, computeDestination, encodePolyline } from '@northstep/core';

export const START = { lat: 52.09, lon: 5.11 };

/** Returns the point at the given distances from START. */
export function buildPoint({ northM = 0, eastM = 0 }) {
  return computeDestination(computeDestination(START, 0, northM), 90, eastM);
}

export function buildFix(overrides = {}) {
  return { ...START, accuracyM: 5, headingDeg: null, ts: Date.now(), ...overrides };
}

export function buildPlace(overrides = {}) {
  return {
    id: 'n1',
    name: 'Café Linden',
    address: 'Mill Street 4, Riverton',
    category: 'cafe',
    ...buildPoint({ northM: 300, eastM: 200 }),
    source: 'search' as const,
    ...overrides,
  };
}

/** A walk from START: 300 m north, then 200 m east to buildPlace(). */
export function buildRoute(overrides = {}) {
  const points = [START, buildPoint({ northM: 300 }), buildPoint({ northM: 300, eastM: 200 })];
  const steps = [
    {
      instruction: 'Walk north on Harbour Road',
      maneuver: 'depart',
      streetName: 'Harbour Road',
      distanceM: 300,
      durationSec: 216,
    },
    {
      instruction: 'Turn right onto Mill Street',
      maneuver: 'right',
      streetName: 'Mill Street',
      distanceM: 200,
      durationSec: 144,
    },
    {
      instruction: 'Your destination is on your left',
      maneuver: 'arrive_left',
      streetName: null,
      distanceM: 0,
      durationSec: 0,
    },
  ];
  return {
    id: 'route-1',
    mode: 'walk' as const,
    durationSec: 360,
    distanceM: Math.round(buildPath(points).lengthM),
    polyline: encodePolyline(points),
    steps: steps.map((step, index) => ({
      ...step,
      index,
      startLat: points[index].lat,
      startLon: points[index].lon,
    })),
    origin: buildPlace({
      id: 'n2',
      name: 'Harbour Road 1',
      address: 'Harbour Road 1, Riverton',
      category: 'address',
      ...START,
    }),
    destination: buildPlace(),
    viaStreet: 'Harbour Road',
    hasStairs: false,
    ...overrides,
  };
}
