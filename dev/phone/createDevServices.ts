import { wrapDegrees, type Bounds, type LatLon } from '@northstep/core';
import type { AppServices } from '@northstep/mobile/src/services/AppServices';
import type { GeoApi } from '@northstep/mobile/src/services/GeoApi';
import { createFakeGeoApi, FAKE_GEO_API_MODES } from '../fake/createFakeGeoApi';
import {
  createLocationSimulator,
  DEFAULT_ACCURACY_M,
  WALKING_SPEED_MPS,
} from '../simulator/createLocationSimulator';
import { SAMPLE_TOWN_START } from '../town/landmarks';
import { createRouteFollower } from './createRouteFollower';
import { observeSelectedRoute } from './observeSelectedRoute';

const FAST_SPEED_MPS = 10;
const WEAK_ACCURACY_M = 80;

export interface DevServices {
  services: AppServices;
  /** Handlers by their title in React Native's Dev Menu. */
  menuItems: Record<string, () => void>;
}

function selectStartPosition({ south, west, north, east }: Bounds): LatLon {
  const { lat, lon } = SAMPLE_TOWN_START;
  const isSampleTownCovered = south < lat && lat < north && west < lon && lon < east;
  return isSampleTownCovered
    ? SAMPLE_TOWN_START
    : { lat: (south + north) / 2, lon: wrapDegrees(west + wrapDegrees(east - west) / 2) };
}

/** Keeps `nativeServices` but for the location and the compass, and on request the GeoApi. */
export function createDevServices(nativeServices: AppServices): DevServices {
  const simulator = createLocationSimulator(SAMPLE_TOWN_START);
  const follower = createRouteFollower(simulator);
  const fakeGeoApi = createFakeGeoApi();
  let geoApi = nativeServices.geoApi;

  /** Switches the backend and moves the simulated phone into the area that it covers. */
  function selectGeoApi(nextGeoApi: GeoApi) {
    geoApi = nextGeoApi;
    geoApi.getCoverage().then(
      coverage => simulator.setPosition(selectStartPosition(coverage)),
      () => console.info('The GeoApi did not report its coverage, so the position is unchanged.'),
    );
  }

  const fakeModeItems = FAKE_GEO_API_MODES.map(mode => [
    `GeoApi: fake, ${mode}`,
    () => {
      if (geoApi !== fakeGeoApi) {
        fakeGeoApi.setMode('normal');
        selectGeoApi(fakeGeoApi);
      }
      fakeGeoApi.setMode(mode);
    },
  ]);

  selectGeoApi(nativeServices.geoApi);

  return {
    services: {
      ...nativeServices,
      location: follower.location,
      compass: simulator.compass,
      map: observeSelectedRoute(nativeServices.map, follower.setRoute),
      geoApi: {
        searchPlaces: request => geoApi.searchPlaces(request),
        findPlacesByCategory: request => geoApi.findPlacesByCategory(request),
        reverseGeocode: point => geoApi.reverseGeocode(point),
        planRoutes: request => geoApi.planRoutes(request),
        getCoverage: () => geoApi.getCoverage(),
      },
    },
    menuItems: {
      'Location: pause': simulator.pause,
      'Location: follow the route': follower.followRoute,
      'Location: leave the route': simulator.leaveRoute,
      'Location: toggle fast speed': () => {
        const isFast = simulator.getState().speedMps === FAST_SPEED_MPS;
        simulator.setSpeed(isFast ? WALKING_SPEED_MPS : FAST_SPEED_MPS);
      },
      'Location: toggle weak GPS': () => {
        const isWeak = simulator.getState().accuracyM === WEAK_ACCURACY_M;
        simulator.setAccuracy(isWeak ? DEFAULT_ACCURACY_M : WEAK_ACCURACY_M);
      },
      'GeoApi: server': () => selectGeoApi(nativeServices.geoApi),
      ...Object.fromEntries(fakeModeItems),
    },
  };
}
