import type { LatLon } from '@northstep/core';
import type { RecordedCalls } from '@northstep/dev/preview/callLog';
import type { DeviceState } from '@northstep/dev/preview/device';
import type {} from '@northstep/dev/preview/PreviewControls';
import type { LocationPermission } from '@northstep/mobile/src/services/location';
import { expect, type Page } from '@playwright/test';

export interface SafeAreaInsets {
  top: number;
  bottom: number;
}

export interface LaunchConditions {
  /** `{ fontScale: 2 }` doubles every font size and line height. It needs `isMobile: true`. */
  device?: Partial<DeviceState>;
  locationPermission?: LocationPermission;
  position?: LatLon;
  safeAreaInsets?: SafeAreaInsets;
}

/** The simulated phone: everything that a test does or observes outside the app's own screens. */
export class Phone {
  constructor(private readonly page: Page) {}

  /** `conditions` also apply after `restartApp`. */
  async launchApp({ safeAreaInsets, ...conditions }: LaunchConditions = {}): Promise<void> {
    if (safeAreaInsets) {
      const session = await this.page.context().newCDPSession(this.page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    }
    await this.page.addInitScript(({ device = {}, locationPermission = 'granted', position }) => {
      window.configurePreview = controls => {
        controls.device.update(device);
        controls.simulator.setPermission(locationPermission);
        if (position) {
          controls.simulator.setPosition(position);
        }
      };
    }, conditions);
    await this.page.goto('/app.html');
    await this.waitForLaunch();
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
    await this.waitForLaunch();
  }

  updateDevice(changes: Partial<DeviceState>): Promise<void> {
    return this.page.evaluate(state => window.preview.device.update(state), changes);
  }

  /** Cuts the browser's network too, so that no request can succeed unnoticed. */
  async enableAirplaneMode(): Promise<void> {
    await this.page.context().setOffline(true);
    await this.updateDevice({ isOffline: true });
  }

  /** Sends one fix. The app drops fixes that are closer in time or space than its profile allows. */
  setPosition(position: LatLon): Promise<void> {
    return this.page.evaluate(point => window.preview.simulator.setPosition(point), position);
  }

  setCompassHeading(headingDeg: number): Promise<void> {
    return this.page.evaluate(
      value => window.preview.simulator.setCompassHeading(value),
      headingDeg,
    );
  }

  followDrawnRoute(speedMps: number): Promise<void> {
    return this.page.evaluate(value => window.preview.followDrawnRoute(value), speedMps);
  }

  getCalls(): Promise<RecordedCalls> {
    return this.page.evaluate(() => window.preview.calls.getState());
  }

  /** The app announces every toast, and the record outlasts the toast. */
  async waitForAnnouncement(message: string): Promise<void> {
    await expect.poll(async () => (await this.getCalls()).announcements).toContain(message);
  }

  /** Reads a file that the app shared or saved. */
  async readFile(uri: string): Promise<Buffer> {
    const dataUrl = await this.page.evaluate(async blobUrl => {
      const reader = new FileReader();
      reader.readAsDataURL(await (await fetch(blobUrl)).blob());
      await new Promise(resolve => reader.addEventListener('load', resolve));
      return reader.result as string;
    }, uri);
    return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  }

  private waitForLaunch(): Promise<void> {
    return this.page.locator('#launch-screen').waitFor({ state: 'detached' });
  }
}
