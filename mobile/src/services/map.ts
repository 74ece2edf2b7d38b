import type { LatLon } from '@northstep/core';
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';

/** The map is always north-up and flat. `zoom` is Google's: the world is 256 × 2^zoom pt wide. */
export interface MapCamera {
  /** The point at the centre of the area that the padding leaves visible. */
  center: LatLon;
  zoom: number;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapColors {
  land: string;
  building: string;
  park: string;
  water: string;
  road: string;
  label: string;
}

export interface MapHandle {
  /** Moves instantly when `durationMs` is 0. Without `zoom`, the current zoom stays. */
  moveCamera(camera: { center: LatLon; zoom?: number }, durationMs: number): void;
  /** Returns the visible map with its overlays as a base64 JPEG. Rejects when there is no map. */
  takeSnapshot(): Promise<string>;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  colors: MapColors;
  /** Parts of the view that other elements cover, in pt. The provider's logo stays clear of them. */
  padding: MapPadding;
  /** Called once, when the map accepts `moveCamera`. */
  onReady?: () => void;
  /** Called when the visible tiles are drawn. */
  onTilesLoaded?: () => void;
  /** Called when a pan or zoom by the user starts, never for `moveCamera`. */
  onGestureStart?: () => void;
  /** Called when the camera stops moving. */
  onCameraIdle?: (camera: MapCamera, isGesture: boolean) => void;
  onLongPress?: (point: LatLon) => void;
  /** Line and Marker elements, directly or inside other components. */
  children?: ReactNode;
}

export interface MapLineProps {
  /** At least two points. A new array is sent to the map again, so callers memoize it. */
  points: readonly LatLon[];
  color: string;
  widthPt: number;
  zIndex: number;
  onPress?: () => void;
}

/** A screen-space view above all lines. Its content is rasterized once: change `key` to redraw it. */
export interface MapMarkerProps {
  position: LatLon;
  /** The point of the content that lies on `position`. */
  anchor: 'center' | 'bottom';
  zIndex: number;
  /** Without a label, the marker is hidden from screen readers. */
  accessibilityLabel?: string;
  onPress?: () => void;
  children: ReactElement;
}

export interface MapComponents {
  /** Fills its parent. */
  View: ComponentType<MapViewProps>;
  Line: ComponentType<MapLineProps>;
  Marker: ComponentType<MapMarkerProps>;
}
