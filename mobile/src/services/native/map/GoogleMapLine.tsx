import { useMemo } from 'react';
import { Polyline } from 'react-native-maps';
import type { MapLineProps } from '../../map';
import { toLatLng } from './coordinates';

export function GoogleMapLine({ points, color, widthPt, zIndex, onPress }: MapLineProps) {
  // React Native neither compares nor sends a prop whose identity is unchanged.
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={widthPt}
      zIndex={zIndex}
      tappable={onPress !== undefined}
      onPress={() => onPress?.()}
    />
  );
}
