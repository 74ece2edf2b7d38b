import type { RouteOption } from '@northstep/core';
import { useEffect, useRef, useState } from 'react';
import { useAppStore } from '../../store/hooks';
import type { AppMapHandle } from '../map/AppMap';
import { createCameraController } from './createCameraController';

/** `route` sets the opening zoom. The controller reads later routes from the store. */
export function useCameraController(route: RouteOption, screenHeightPt: number) {
  const store = useAppStore();
  const mapRef = useRef<AppMapHandle>(null);
  const screenHeightRef = useRef(screenHeightPt);
  const [camera] = useState(() =>
    createCameraController({
      store,
      route,
      getMap: () => mapRef.current,
      getScreenHeightPt: () => screenHeightRef.current,
    }),
  );
  useEffect(() => {
    screenHeightRef.current = screenHeightPt;
  }, [screenHeightPt]);
  useEffect(() => camera.startFollowing(), [camera]);
  return { camera, mapRef };
}
