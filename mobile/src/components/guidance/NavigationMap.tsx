import type { RouteOption } from '@northstep/core';
import { useEffect, useMemo, type Ref } from 'react';
import { computeNavigationZoom } from '../../guidance/camera';
import { selectLastFix } from '../../store/guidance/locationSlice';
import { getRouteGeometry, selectSession } from '../../store/guidance/sessionSlice';
import type { RootState } from '../../store/types';
import { AppMap, type AppMapHandle } from '../map/AppMap';
import { DestinationMarker } from '../map/RouteEndMarkers';
import { RouteLine } from '../map/RouteLine';
import { UserMarker } from '../map/UserMarker';
import { AheadLine } from './AheadLine';
import { CompletedLine } from './CompletedLine';
import type { CameraController } from './createCameraController';
import { useGuidanceSelector } from './useGuidanceSelector';

interface NavigationMapProps {
  ref: Ref<AppMapHandle>;
  route: RouteOption;
  camera: CameraController;
  paddingTop: number;
  paddingBottom: number;
}

function selectArrivalFix(state: RootState) {
  const session = selectSession(state);
  return session?.progress.hasArrived ? session.lastAccurateFix : null;
}

function PositionMarker() {
  const fix = useGuidanceSelector(selectLastFix);
  return fix && <UserMarker position={fix} />;
}

/** The overlays that change with a fix subscribe to the store themselves, so the map does not render. */
export function NavigationMap({ route, camera, ...mapProps }: NavigationMapProps) {
  const { path } = getRouteGeometry(route);
  const arrivalFix = useGuidanceSelector(selectArrivalFix);
  const arrivalFraming = useMemo(
    () =>
      arrivalFix && {
        points: [arrivalFix, route.destination],
        maxZoom: computeNavigationZoom('walk', arrivalFix.lat),
      },
    [arrivalFix, route],
  );
  useEffect(
    () => camera.handlePaddingChange(),
    [camera, mapProps.paddingTop, mapProps.paddingBottom],
  );
  return (
    <AppMap
      {...mapProps}
      framing={arrivalFraming}
      onReady={camera.handleMapReady}
      onGestureStart={camera.handleGestureStart}
      onCameraIdle={camera.handleCameraIdle}
    >
      <RouteLine points={path.points} kind="selected" />
      <CompletedLine path={path} />
      <DestinationMarker place={route.destination} />
      {!arrivalFix && <AheadLine />}
      <PositionMarker />
    </AppMap>
  );
}
