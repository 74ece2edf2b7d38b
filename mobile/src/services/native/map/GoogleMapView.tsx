import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Details } from 'react-native-maps';
import type { MapHandle, MapViewProps } from '../../map';
import { withTimeout } from '../withTimeout';
import { toLatLng, toLatLon } from './coordinates';
import { createMapStyle } from './createMapStyle';

/** Android never answers a snapshot request while the map is paused. */
export const SNAPSHOT_TIMEOUT_MS = 5000;
const SNAPSHOT_JPEG_QUALITY = 0.85;

const toNorthUpCamera = ({ center, zoom }: Parameters<MapHandle['moveCamera']>[0]) => ({
  center: toLatLng(center),
  heading: 0,
  pitch: 0,
  zoom,
});

export function GoogleMapView({
  ref,
  initialCamera,
  colors,
  padding,
  onReady,
  onTilesLoaded,
  onGestureStart,
  onCameraIdle,
  onLongPress,
  children,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);
  const [nativeInitialCamera] = useState(() => toNorthUpCamera(initialCamera));
  const mapStyle = useMemo(() => createMapStyle(colors), [colors]);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, durationMs) {
        // animateCamera replaces duration=0 with 500 ms.
        if (durationMs === 0) {
          mapRef.current?.setCamera(toNorthUpCamera(camera));
        } else {
          mapRef.current?.animateCamera(toNorthUpCamera(camera), { duration: durationMs });
        }
      },
      async takeSnapshot() {
        if (!mapRef.current) {
          throw new Error('takeSnapshot failed: the map is not mounted');
        }
        // With result=file, iOS leaves the file in the documents directory.
        const snapshot = mapRef.current.takeSnapshot({
          format: 'jpg',
          quality: SNAPSHOT_JPEG_QUALITY,
          result: 'base64',
        });
        const base64 = await withTimeout(snapshot, SNAPSHOT_TIMEOUT_MS, 'takeSnapshot');
        return base64.replace(/[\r\n]/g, '');
      },
    }),
    [],
  );

  function handleMapReady() {
    // Android repeats the event whenever the view is attached again.
    if (!isReadyRef.current) {
      isReadyRef.current = true;
      onReady?.();
    }
  }

  async function reportIdleCamera({ isGesture = false }: Details) {
    // The event's region has no zoom. getCamera rejects before the map is ready and after unmount.
    const camera = await mapRef.current?.getCamera().catch(() => undefined);
    if (camera?.zoom !== undefined && mapRef.current) {
      onCameraIdle?.({ center: toLatLon(camera.center), zoom: camera.zoom }, isGesture);
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.land }]}
      loadingBackgroundColor={colors.land}
      customMapStyle={mapStyle}
      // Android reads this only at creation, so customMapStyle alone carries the theme.
      userInterfaceStyle="light"
      initialCamera={nativeInitialCamera}
      mapPadding={padding}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      showsBuildings={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // The library passes no marker labels to screen readers. Lists offer the same places.
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
      onMapReady={handleMapReady}
      onMapLoaded={() => onTilesLoaded?.()}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && onGestureStart?.()}
      onRegionChangeComplete={(_region, details) => reportIdleCamera(details)}
      onLongPress={({ nativeEvent }) => onLongPress?.(toLatLon(nativeEvent.coordinate))}
    >
      {children}
    </MapView>
  );
}
