import { sessionStarted } from '../../../src/store/guidance/actions';
import { launchApp } from '../../../src/store/launchApp';
import { locate, sampleOffsets, type Offset } from '../../guidance/support';
import { buildFix, buildRoute } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';

/** Launches the store without a screen. The test file calls `jest.useFakeTimers()`. */
export async function launchStore(services = createTestServices()) {
  const { store, startup } = launchApp(services);
  await startup;
  await jest.advanceTimersByTimeAsync(0);

  /** Delivers a fix, then lets `waitMs` pass. */
  async function sendFix(offset: Offset, { waitMs = 2000, accuracyM = 5 } = {}) {
    services.events.fix.emit(buildFix({ ...locate(offset), accuracyM }));
    await jest.advanceTimersByTimeAsync(waitMs);
  }

  async function walk(...corners: Offset[]) {
    for (const offset of sampleOffsets(corners)) {
      await sendFix(offset, { waitMs: 4000 });
    }
  }

  return { services, store, sendFix, walk, select: selector => selector(store.getState()) };
}

export async function launchSession(route = buildRoute(), options?) {
  const app = await launchStore();
  app.store.dispatch(sessionStarted(route, options));
  return app;
}
