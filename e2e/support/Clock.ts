import { expect, type Locator, type Page } from '@playwright/test';

/** Longer than any throttle or toast, and than the time between reading and pausing the clock. */
const PAUSE_OFFSET_MS = 60_000;
const SLOW_STEP_MS = 50;
const SLOW_STEP_REAL_MS = 200;

/** The page's timers and animation frames. They run in real time until `pause`. */
export class Clock {
  constructor(private readonly page: Page) {}

  /** Expires every pending timer, so no request may be in flight. */
  async pause(): Promise<void> {
    const nowMs = await this.page.evaluate(() => Date.now());
    await this.page.clock.pauseAt(nowMs + PAUSE_OFFSET_MS);
  }

  resume(): Promise<void> {
    return this.page.clock.resume();
  }

  /** Fires each due timer once and draws one frame. */
  skipTime(durationMs: number): Promise<void> {
    return this.page.clock.fastForward(durationMs);
  }

  /** Runs a paused clock slower than real time, so that no timeout in the app expires first. */
  async advanceUntilVisible(locator: Locator): Promise<void> {
    await expect(async () => {
      await this.skipTime(SLOW_STEP_MS);
      expect(await locator.isVisible()).toBe(true);
    }).toPass({ intervals: [SLOW_STEP_REAL_MS] });
  }
}
