import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../map';

/** A background that keeps the map's contract, so that search, routing and export still work. */
export function PlainMapView({
  ref,
  initialCamera,
  colors,
  onReady,
  onTilesLoaded,
  onCameraIdle,
}: MapViewProps) {
  const zoomRef = useRef(initialCamera.zoom);

  useImperativeHandle(ref, () => ({
    moveCamera({ center, zoom = zoomRef.current }) {
      zoomRef.current = zoom;
      onCameraIdle?.({ center, zoom }, false);
    },
    takeSnapshot: () =>
      Promise.reject(new Error('takeSnapshot failed: GOOGLE_MAPS_API_KEY is not set')),
  }));

  const reportLoaded = useEffectEvent(() => {
    onReady?.();
    onTilesLoaded?.();
  });
  useEffect(() => reportLoaded(), []);

  return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.land }]} />;
}
