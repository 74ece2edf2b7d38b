import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const WAIT_TIMEOUT_MS = 20_000;

export async function waitUntil(checkCondition: () => boolean | Promise<boolean>) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await checkCondition())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Condition still false after ${WAIT_TIMEOUT_MS} ms: ${checkCondition}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

export function createDeferred() {
  let resolve;
  const promise = new Promise(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
