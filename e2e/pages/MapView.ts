import type { LatLon } from '@northstep/core';
import type { MapState } from '@northstep/dev/preview/map/MapState';
import { expect, type Locator, type Page } from '@playwright/test';

const EQUATOR_LENGTH_M = 40_075_017;
const WORLD_WIDTH_AT_ZOOM_0_PX = 256;

export async function getCenterPx(locator: Locator): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** The map of the focused screen. */
export class MapView {
  readonly canvas: Locator;
  readonly userMarker: Locator;
  readonly aheadDots: Locator;
  readonly pins: Locator;

  constructor(private readonly page: Page) {
    this.canvas = page.getByRole('region', { name: 'Map', exact: true });
    this.userMarker = page.getByRole('img', { name: 'Your location' }).getByTestId('user-dot');
    this.aheadDots = page.getByTestId('ahead-dot');
    this.pins = page.getByRole('button', { name: /, pin$/ });
  }

  getState(): Promise<MapState> {
    return this.page.evaluate(() => window.preview.getMapState()!);
  }

  getDrawnRoute(): Promise<readonly LatLon[]> {
    return this.page.evaluate(() => window.preview.getDrawnRoute() ?? []);
  }

  /** The Web Mercator scale at the centre, computed without the app's own code. */
  async getMetersPerPixel(): Promise<number> {
    const { center, zoom } = await this.getState();
    const parallelLengthM = EQUATOR_LENGTH_M * Math.cos((center.lat * Math.PI) / 180);
    return parallelLengthM / (WORLD_WIDTH_AT_ZOOM_0_PX * 2 ** zoom);
  }

  /** Needs a running clock. */
  async waitUntilIdle(): Promise<void> {
    await this.page.waitForFunction(() => window.preview.getMapState()?.isIdle);
  }

  /** Zooms one level at a time with the keyboard, which the map reports as a gesture. */
  async zoomTo(targetZoom: number): Promise<void> {
    const getZoom = async () => Math.round((await this.getState()).zoom);
    for (let zoom = await getZoom(); zoom !== targetZoom;) {
      const isZoomingIn = targetZoom > zoom;
      await this.canvas.press(isZoomingIn ? '=' : '-');
      zoom += isZoomingIn ? 1 : -1;
      await expect.poll(getZoom).toBe(zoom);
      await this.waitUntilIdle();
    }
  }

  /** Drags the map to the right under a paused clock. The gesture ends at the clock's new time. */
  async pan(distancePx: number): Promise<void> {
    const { y } = await getCenterPx(this.canvas);
    const startX = 40;
    await this.page.mouse.move(startX, y);
    await this.page.mouse.down();
    await this.page.mouse.move(startX + distancePx, y, { steps: 4 });
    // MapLibre applies pointer events in animation frames. Holding still prevents inertia.
    await this.page.clock.runFor(300);
    await this.page.mouse.up();
    await this.page.clock.runFor(20);
  }
}
