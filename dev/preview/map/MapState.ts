import type { LatLon } from '@northstep/core';
import type { MapCamera, MapLineProps, MapPadding } from '@northstep/mobile/src/services/map';

/** What a map currently shows, read back from MapLibre and the DOM. */
export interface MapState extends MapCamera {
  bearingDeg: number;
  padding: MapPadding;
  /** The camera is still and everything is drawn. */
  isIdle: boolean;
  lines: Omit<MapLineProps, 'onPress'>[];
  markers: { position: LatLon; box: { x: number; y: number; width: number; height: number } }[];
}
