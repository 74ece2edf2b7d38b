import { loadEnvironmentFile, parseConfig } from '@northstep/server/src/config';
import concurrently from 'concurrently';
import { assertPortIsFree, waitUntilReady } from './ports';
import { prepareDataset } from './prepareDataset';
import { formatUrl, listProcesses, type Backend, type DevProcess } from './processes';

const KILL_TIMEOUT_MS = 5000;

async function prepareBackend(): Promise<Backend | null> {
  if (!process.env.DATABASE_URL?.trim()) {
    return null;
  }
  const config = parseConfig(process.env);
  return { config, extractPath: await prepareDataset(config, console.log) };
}

function describeData(backend: Backend | null): string {
  return backend
    ? `Map data: ${backend.extractPath ?? 'the sample town'}`
    : 'DATABASE_URL is not set, so there is no server. The preview uses the fake GeoApi:\n' +
        'fixed places and one route in the sample town. On a phone, select it in the Dev Menu.';
}

async function printAddresses(processes: DevProcess[], backend: Backend | null): Promise<void> {
  await Promise.all(processes.map(waitUntilReady));
  const addresses = processes.map(entry => `  ${entry.name.padEnd(8)} ${formatUrl(entry)}`);
  console.log(['', 'Northstep is running. Ctrl-C stops it.', '', ...addresses, ''].join('\n'));
  console.log(`${describeData(backend)}\n`);
}

async function main(): Promise<void> {
  loadEnvironmentFile();
  const backend = await prepareBackend();
  const processes = listProcesses(backend, process.env);
  for (const devProcess of processes) {
    await assertPortIsFree(devProcess);
  }

  const { result } = concurrently(
    processes.map(({ name, command, env }) => ({ name, command, env })),
    { killOthersOn: ['success', 'failure'], killTimeout: KILL_TIMEOUT_MS, prefixColors: ['auto'] },
  );
  void printAddresses(processes, backend);
  await result.catch(() => {
    throw new Error('A development process has exited. Its output is above.');
  });
}

// concurrently does not clear its killTimeout timer, which would delay the exit after Ctrl-C.
main().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
