import { decodePolyline, type RouteOption } from '@northstep/core';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { MAP_ASPECT_RATIO } from '../../../export/routePage';
import { useServices } from '../../../hooks/useServices';
import type { MapHandle } from '../../../services/map';
import { lightTheme, ThemeContext } from '../../../styles/theme';
import { computeFittedCamera } from '../../../utils/mapCamera';
import { DestinationMarker, OriginMarker } from '../../map/RouteEndMarkers';
import { RouteLine } from '../../map/RouteLine';

/** Applies to loading the tiles, and again to the capture. */
export const SNAPSHOT_TIMEOUT_MS = 8000;

/** The map reports its tiles, but not the markers, which it rasterizes after their layout. */
const OVERLAY_DELAY_MS = 300;
const MAP_SIZE_PT = { width: 512, height: 512 / MAP_ASPECT_RATIO };
const MAX_ZOOM = 17.5;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

interface SnapshotMapProps {
  route: RouteOption;
  /** Receives a base64 JPEG, or null after a failure or timeout. The caller then unmounts the map. */
  onFinished: (snapshotBase64: string | null) => void;
}

/** A light map fitted to the route. It must be attached, because Android stops a detached map. */
export function SnapshotMap({ route, onFinished }: SnapshotMapProps) {
  const { map } = useServices();
  const mapRef = useRef<MapHandle>(null);
  const [hasTiles, setHasTiles] = useState(false);
  const points = useMemo(() => decodePolyline(route.polyline), [route.polyline]);
  const [camera] = useState(() =>
    computeFittedCamera(
      { points: [...points, route.origin, route.destination], maxZoom: MAX_ZOOM },
      MAP_SIZE_PT,
    ),
  );

  useEffect(() => {
    const timer = setTimeout(() => onFinished(null), SNAPSHOT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasTiles, onFinished]);

  useEffect(() => {
    if (!hasTiles) {
      return undefined;
    }
    let isCancelled = false;
    const timer = setTimeout(async () => {
      const snapshot = await mapRef.current?.takeSnapshot().catch(() => null);
      // A map that was unmounted during the capture may return a partial image.
      if (!isCancelled) {
        onFinished(snapshot ?? null);
      }
    }, OVERLAY_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [hasTiles, onFinished]);

  return (
    <ThemeContext value={lightTheme}>
      <View style={MAP_SIZE_PT}>
        <map.View
          ref={mapRef}
          initialCamera={camera}
          colors={lightTheme.colors.map}
          padding={NO_PADDING}
          onTilesLoaded={() => setHasTiles(true)}
        >
          <RouteLine points={points} kind="selected" />
          <OriginMarker place={route.origin} />
          <DestinationMarker place={route.destination} />
        </map.View>
      </View>
    </ThemeContext>
  );
}
