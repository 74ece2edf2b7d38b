import type { LatLon } from '@northstep/core';
import { useIsFocused } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccessibility } from '../../hooks/useAccessibility';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import type { MapCamera, MapHandle, MapViewProps } from '../../services/map';
import { cameraChanged, selectCamera } from '../../store/cameraSlice';
import { useAppStore } from '../../store/hooks';
import type { Size } from '../../utils/dimensions';
import { CAMERA_ANIMATION_MS, computeFittedCamera, type Framing } from '../../utils/mapCamera';

const WORLD_CAMERA: MapCamera = { center: { lat: 30, lon: 0 }, zoom: 2 };

export interface AppMapHandle {
  /** Animates for CAMERA_ANIMATION_MS, or jumps with reduced motion. Without `zoom` the zoom stays. */
  moveCamera(camera: { center: LatLon; zoom?: number }): void;
  /** Returns the size of the area between the top and bottom padding. */
  getViewportSize(): Size;
}

interface AppMapProps extends Pick<
  MapViewProps,
  'onReady' | 'onGestureStart' | 'onCameraIdle' | 'onLongPress' | 'children'
> {
  /** Null while the screen is not focused. */
  ref?: Ref<AppMapHandle>;
  paddingTop: number;
  paddingBottom: number;
  /** Fitted whenever it or the viewport changes. Callers memoize it. */
  framing?: Framing | null;
}

/** A screen's full-size map. Only the focused screen has a live map, and the camera carries over. */
export function AppMap(props: AppMapProps) {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.map.land }]}
      onLayout={handleLayout}
    >
      {isFocused && <LiveMap {...props} size={size} />}
    </View>
  );
}

function LiveMap({
  ref,
  size,
  paddingTop,
  paddingBottom,
  framing,
  onReady,
  onCameraIdle,
  ...viewProps
}: AppMapProps & { size: Size }) {
  const { map } = useServices();
  const { colors } = useTheme();
  const { isReduceMotionEnabled } = useAccessibility();
  const store = useAppStore();
  const mapRef = useRef<MapHandle>(null);
  const [initialCamera] = useState(() => selectCamera(store.getState()) ?? WORLD_CAMERA);
  const [isReady, setIsReady] = useState(false);

  const padding = useMemo(
    () => ({ top: paddingTop, right: 0, bottom: paddingBottom, left: 0 }),
    [paddingTop, paddingBottom],
  );
  const viewport = useMemo(
    () => ({ width: size.width, height: size.height - paddingTop - paddingBottom }),
    [size, paddingTop, paddingBottom],
  );

  const moveCamera = useCallback<AppMapHandle['moveCamera']>(
    target => {
      mapRef.current?.moveCamera(target, isReduceMotionEnabled ? 0 : CAMERA_ANIMATION_MS);
      // The store gets the target at once: a category search must not use a camera in mid-animation.
      const { zoom } = selectCamera(store.getState()) ?? initialCamera;
      store.dispatch(cameraChanged({ center: target.center, zoom: target.zoom ?? zoom }));
    },
    [initialCamera, isReduceMotionEnabled, store],
  );

  useImperativeHandle(ref, () => ({ moveCamera, getViewportSize: () => viewport }), [
    moveCamera,
    viewport,
  ]);

  useEffect(() => {
    if (isReady && framing) {
      moveCamera(computeFittedCamera(framing, viewport));
    }
  }, [framing, isReady, moveCamera, viewport]);

  function handleReady() {
    setIsReady(true);
    onReady?.();
  }

  function handleCameraIdle(camera: MapCamera, isGesture: boolean) {
    // An idle event at WORLD_CAMERA is no position that the user or the app chose.
    if (isGesture || selectCamera(store.getState())) {
      store.dispatch(cameraChanged(camera));
    }
    onCameraIdle?.(camera, isGesture);
  }

  return (
    <map.View
      {...viewProps}
      ref={mapRef}
      initialCamera={initialCamera}
      colors={colors.map}
      padding={padding}
      onReady={handleReady}
      onCameraIdle={handleCameraIdle}
    />
  );
}
