import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { formatUrl, type DevProcess } from './processes';

const POLL_INTERVAL_MS = 250;
const MAX_PORT = 65_535;

/** Without this check, another program on the port would pass for the process. */
export async function assertPortIsFree({ name, host, port, portVariable }: DevProcess) {
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(`${portVariable} must be an integer from 1 to ${MAX_PORT}.`);
  }
  const server = createServer();
  await once(server.listen(port, host), 'listening').catch(error => {
    throw new Error(
      `Cannot start ${name} on ${host}:${port} (${error.code}). Free the port or set ${portVariable}.`,
    );
  });
  await once(server.close(), 'close');
}

/** Polls `readinessPath` until it answers 200. The timer does not keep Node running. */
export async function waitUntilReady(devProcess: DevProcess): Promise<void> {
  const url = formatUrl(devProcess) + devProcess.readinessPath;
  const checkReadiness = () =>
    fetch(url).then(
      response => response.ok,
      () => false,
    );
  while (!(await checkReadiness())) {
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}
