import {
  buildPath,
  encodePolyline,
  type LatLon,
  type Maneuver,
  type Place,
  type RouteOption,
  type Step,
  type TravelMode,
} from '@northstep/core';
import { DESTINATION_CAFE, SAMPLE_TOWN_START } from '../town/landmarks';
import { convertToLatLon, TOWN_NAME } from '../town/layout';
import { findHalfEdge } from '../town/streetGraph';
import { FAKE_PLACES } from './fakePlaces';

const SPEED_MPS: Record<TravelMode, number> = { walk: 1.4, bike: 4.5, car: 7 };

const traceStreet = (...edgeIds: string[]) =>
  edgeIds
    .flatMap((edgeId, index) => findHalfEdge(edgeId).centerLine.slice(index === 0 ? 0 : 1))
    .map(convertToLatLon);

/** A centre line has nine points, so its middle has index 4. */
const MIDDLE_INDEX = 4;

interface Leg {
  maneuver: Maneuver;
  action: string;
  streetName: string;
  points: LatLon[];
}

/** Each leg starts at the last point of the one before. */
const LEGS: Leg[] = [
  {
    maneuver: 'depart',
    action: 'Head south on',
    streetName: 'Abbey Street',
    points: [SAMPLE_TOWN_START, ...traceStreet('E4 E5').slice(MIDDLE_INDEX + 1)],
  },
  {
    maneuver: 'left',
    action: 'Turn left onto',
    streetName: 'Guild Street',
    points: traceStreet('E5 F5', 'F5 G5'),
  },
  {
    maneuver: 'right',
    action: 'Turn right onto',
    streetName: 'Bridge Street',
    points: traceStreet('G5 G6', 'G6 G7'),
  },
  {
    maneuver: 'left',
    action: 'Turn left onto',
    streetName: 'South Quay',
    points: traceStreet('G7 H7', 'H7 I7'),
  },
  {
    maneuver: 'right',
    action: 'Turn right onto',
    streetName: 'Sailmakers Street',
    points: traceStreet('I7 I8').slice(0, MIDDLE_INDEX + 1),
  },
];

const ORIGIN: Place = {
  id: 'fake-origin',
  name: 'Abbey Street',
  address: `Abbey Street, ${TOWN_NAME}`,
  category: 'street',
  ...SAMPLE_TOWN_START,
  source: 'search',
};

/** Returns the route from SAMPLE_TOWN_START to DESTINATION_CAFE. Only its duration depends on `mode`. */
export function buildFakeRoute(mode: TravelMode): RouteOption {
  const points = LEGS.flatMap((leg, index) => leg.points.slice(index === 0 ? 0 : 1));
  const legSteps = LEGS.map(({ maneuver, action, streetName, points: legPoints }, index): Step => {
    const { lengthM } = buildPath(legPoints);
    return {
      index,
      instruction: `${action} ${streetName}`,
      distanceM: Math.round(lengthM),
      durationSec: Math.round(lengthM / SPEED_MPS[mode]),
      startLat: legPoints[0]!.lat,
      startLon: legPoints[0]!.lon,
      maneuver,
      streetName,
    };
  });
  const arrivalStep: Step = {
    index: legSteps.length,
    instruction: 'Your destination is on your right',
    distanceM: 0,
    durationSec: 0,
    startLat: points.at(-1)!.lat,
    startLon: points.at(-1)!.lon,
    maneuver: 'arrive_right',
    streetName: null,
  };
  return {
    id: `fake-${mode}`,
    mode,
    distanceM: legSteps.reduce((sumM, step) => sumM + step.distanceM, 0),
    durationSec: legSteps.reduce((sumSec, step) => sumSec + step.durationSec, 0),
    polyline: encodePolyline(points),
    steps: [...legSteps, arrivalStep],
    origin: ORIGIN,
    destination: FAKE_PLACES.find(place => place.name === DESTINATION_CAFE.name)!,
    viaStreet: 'Bridge Street',
    hasStairs: false,
  };
}
