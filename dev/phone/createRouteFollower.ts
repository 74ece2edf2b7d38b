import { buildPath, projectOntoPath, slicePath, type LatLon } from '@northstep/core';
import type { LocationService } from '@northstep/mobile/src/services/location';
import type { LocationSimulator } from '../simulator/createLocationSimulator';

export interface RouteFollower {
  /** The simulator's service. Only navigation starts a high-accuracy watch on it. */
  location: LocationService;
  /** Reports the selected route. A reroute changes it during navigation. */
  setRoute(points: readonly LatLon[]): void;
  /** Moves from the route's nearest point to its end. Does nothing outside navigation. */
  followRoute(): void;
}

/** Moves `simulator` along the selected route for as long as the app navigates. */
export function createRouteFollower(simulator: LocationSimulator): RouteFollower {
  let routePoints: readonly LatLon[] | null = null;
  let isNavigating = false;

  function followRoute() {
    if (isNavigating && routePoints) {
      const path = buildPath(routePoints);
      const { offsetM } = projectOntoPath(path, simulator.getState().position);
      simulator.followPath(slicePath(path, offsetM, path.lengthM));
    }
  }

  return {
    location: {
      ...simulator.location,
      watchPosition(profile, onFix, onError) {
        isNavigating = profile.accuracy === 'high';
        followRoute();
        const stopWatch = simulator.location.watchPosition(profile, onFix, onError);
        return () => {
          stopWatch();
          isNavigating = false;
          simulator.pause();
        };
      },
    },
    setRoute(points) {
      routePoints = points;
      followRoute();
    },
    followRoute,
  };
}
