import { computeDestination, type LatLon, type RouteOption } from '@northstep/core';
import { computeNavigationZoom, shouldRecenter } from '../../guidance/camera';
import type { MapCamera } from '../../services/map';
import { selectCamera } from '../../store/cameraSlice';
import type { AppStore } from '../../store/createStore';
import { selectLastFix } from '../../store/guidance/locationSlice';
import {
  selectActiveRoute,
  selectIsCameraPaused,
  selectIsGuidingOnScreen,
} from '../../store/guidance/selectors';
import {
  cameraPaused,
  cameraResumed,
  getRouteGeometry,
  selectSession,
} from '../../store/guidance/sessionSlice';
import type { RootState } from '../../store/types';
import type { Size } from '../../utils/dimensions';
import { computeFittedCamera, computeMetersPerPoint, type Framing } from '../../utils/mapCamera';
import type { AppMapHandle } from '../map/AppMap';

interface CameraControllerOptions {
  store: AppStore;
  route: RouteOption;
  getMap: () => AppMapHandle | null;
  getScreenHeightPt: () => number;
}

/** The Recenter chip and the mute button cover this much of the viewport's lower edge. */
const CONTROLS_HEIGHT_PT = 68;

function fitAboveControls(framing: Framing, { width, height }: Size): MapCamera {
  const { center, zoom } = computeFittedCamera(framing, {
    width,
    height: height - CONTROLS_HEIGHT_PT,
  });
  const shiftM = (CONTROLS_HEIGHT_PT / 2) * computeMetersPerPoint(center.lat, zoom);
  return { center: computeDestination(center, 180, shiftM), zoom };
}

/** The position that the camera follows, or null while it must not move. */
function selectFollowedPosition(state: RootState): LatLon | null {
  if (!selectIsGuidingOnScreen(state) || selectIsCameraPaused(state)) {
    return null;
  }
  const { lastFix, route } = selectSession(state)!;
  return selectLastFix(state) ?? lastFix ?? route.origin;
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
  /** The camera shows something other than the user at `followZoom`, such as the whole route. */
  let needsRecenter = true;
  let lastPosition: LatLon | null = null;

  function followUser() {
    const state = store.getState();
    const position = isMapReady ? selectFollowedPosition(state) : null;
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

    /** New padding moves the visible centre, but not the map. */
    handlePaddingChange() {
      if (lastPosition) {
        needsRecenter = true;
        lastPosition = null;
        followUser();
      }
    },

    handleGestureStart() {
      store.dispatch(cameraPaused());
    },

    /** The pause counts from the end of the gesture. A zoom while the whole route shows is not kept. */
    handleCameraIdle(camera: MapCamera, isGesture: boolean) {
      if (isGesture) {
        followZoom = needsRecenter ? followZoom : camera.zoom;
        store.dispatch(cameraPaused());
      }
    },

    recenter() {
      needsRecenter = true;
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
      map.moveCamera(fitAboveControls({ points, maxZoom: followZoom }, map.getViewportSize()));
    },
  };
}

export type CameraController = ReturnType<typeof createCameraController>;
