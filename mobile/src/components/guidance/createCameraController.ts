import type { LatLon, RouteOption } from '@northstep/core';
import { computeNavigationZoom, shouldRecenter } from '../../guidance/camera';
import type { MapCamera } from '../../services/map';
import { selectCamera } from '../../store/cameraSlice';
import type { AppStore } from '../../store/createStore';
import { selectIsForeground } from '../../store/deviceSlice';
import { selectLastFix } from '../../store/guidance/locationSlice';
import {
  selectActiveRoute,
  selectIsCameraPaused,
  selectIsNavigating,
} from '../../store/guidance/selectors';
import { cameraPaused, cameraResumed, getRouteGeometry } from '../../store/guidance/sessionSlice';
import type { RootState } from '../../store/types';
import { computeFittedCamera } from '../../utils/mapCamera';
import type { AppMapHandle } from '../map/AppMap';

interface CameraControllerOptions {
  store: AppStore;
  route: RouteOption;
  getMap: () => AppMapHandle | null;
  getScreenHeightPt: () => number;
}

/** The position that the camera follows, or null while it must not move. */
function selectFollowedPosition(state: RootState): LatLon | null {
  if (!selectIsNavigating(state) || !selectIsForeground(state) || selectIsCameraPaused(state)) {
    return null;
  }
  return selectLastFix(state) ?? selectActiveRoute(state)!.origin;
}

/** Moves the Navigation map from store updates, outside React, so that following renders nothing. */
export function createCameraController({
  store,
  route,
  getMap,
  getScreenHeightPt,
}: CameraControllerOptions) {
  let followZoom = computeNavigationZoom(route.mode, route.origin.lat);
  let isMapReady = false;
  let isGestureActive = false;
  /** The camera shows something else than the user at `followZoom`, such as the whole route. */
  let needsRecenter = true;
  let lastPosition: LatLon | null = null;

  function followUser() {
    const state = store.getState();
    const position = isMapReady && !isGestureActive ? selectFollowedPosition(state) : null;
    if (position === lastPosition) {
      return;
    }
    lastPosition = position;
    const camera = selectCamera(state);
    if (
      position &&
      (needsRecenter || !camera || shouldRecenter(camera, position, getScreenHeightPt()))
    ) {
      needsRecenter = false;
      getMap()?.moveCamera({ center: { lat: position.lat, lon: position.lon }, zoom: followZoom });
    }
  }

  return {
    /** Returns the function that stops following. */
    startFollowing: () => store.subscribe(followUser),

    handleMapReady() {
      isMapReady = true;
      followUser();
    },

    handleGestureStart() {
      isGestureActive = true;
      store.dispatch(cameraPaused());
    },

    handleCameraIdle(camera: MapCamera, isGesture: boolean) {
      // Recenter clears the flag, so the end of a fling that it cut short starts no new pause.
      if (!isGestureActive) {
        return;
      }
      isGestureActive = false;
      if (isGesture && !needsRecenter) {
        followZoom = camera.zoom;
      }
      store.dispatch(cameraPaused());
    },

    recenter() {
      needsRecenter = true;
      isGestureActive = false;
      store.dispatch(cameraResumed());
    },

    fitRoute() {
      const map = getMap();
      const activeRoute = selectActiveRoute(store.getState());
      if (!map || !activeRoute) {
        return;
      }
      store.dispatch(cameraPaused());
      needsRecenter = true;
      const points = [
        ...getRouteGeometry(activeRoute).path.points,
        activeRoute.destination,
        selectLastFix(store.getState()) ?? activeRoute.origin,
      ];
      map.moveCamera(computeFittedCamera({ points, maxZoom: followZoom }, map.getViewportSize()));
    },
  };
}

export type CameraController = ReturnType<typeof createCameraController>;
