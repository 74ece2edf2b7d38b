import type { LatLon } from '@northstep/core';

/** What the Vite configuration passes to the page as the global PREVIEW_CONFIG. */
export interface PreviewConfig {
  isFakeApi: boolean;
  startPosition: LatLon;
}
