import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarkerProps } from '../../map';
import { toLatLng } from './coordinates';

/** SVG content draws a few frames after its layout. Tracking beyond that redraws on every move. */
export const MARKER_TRACKING_MS = 500;

const ANCHOR_POINTS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

export function GoogleMapMarker({ position, anchor, zIndex, onPress, children }: MapMarkerProps) {
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isRasterized, setIsRasterized] = useState(false);

  useEffect(() => {
    if (isLaidOut) {
      const timer = setTimeout(() => setIsRasterized(true), MARKER_TRACKING_MS);
      return () => clearTimeout(timer);
    }
  }, [isLaidOut]);

  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={ANCHOR_POINTS[anchor]}
      zIndex={zIndex}
      tracksViewChanges={!isRasterized}
      tappable={onPress !== undefined}
      onPress={() => onPress?.()}
    >
      {/* Android sizes the bitmap from the first native child, which must not be flattened away. */}
      <View collapsable={false} onLayout={() => setIsLaidOut(true)}>
        {children}
      </View>
    </Marker>
  );
}
