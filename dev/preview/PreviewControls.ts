import type { LatLon } from '@northstep/core';
import type { FakeGeoApi } from '../fake/createFakeGeoApi';
import type { LocationSimulator } from '../simulator/createLocationSimulator';
import type { CallLog } from './callLog';
import type { Device } from './device';
import type { MapState } from './map/MapState';

/** The panel and the end-to-end tests drive the stand-ins through `window.preview` of app.html. */
export interface PreviewControls {
  device: Device;
  simulator: LocationSimulator;
  calls: CallLog;
  /** Null when the app uses a real server. */
  fakeGeoApi: FakeGeoApi | null;
  /** Describes the map that was mounted last, or returns null without a map. */
  getMapState(): MapState | null;
  /** Returns the points of the selected route on that map, or null without one. */
  getDrawnRoute(): readonly LatLon[] | null;
  /** Moves along the drawn route, from its point nearest to the current position. */
  followDrawnRoute(speedMps?: number): void;
  /** Delivers a link as another app would. */
  openUrl(url: string): void;
}

declare global {
  interface Window {
    preview: PreviewControls;
    /** Called before the app starts. Tests define it to set the launch conditions. */
    configurePreview?: (controls: PreviewControls) => void;
  }
}
