import type { LatLon } from '@northstep/core';
import type { LatLng } from 'react-native-maps';

export const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });

export const toLatLon = ({ latitude, longitude }: LatLng): LatLon => ({
  lat: latitude,
  lon: longitude,
});
