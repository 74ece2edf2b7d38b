import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Environment } from '@northstep/server/src/config';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends SIGTERM and resolves with the exit code. */
  stop(): Promise<number | null>;
}

/**
 * Runs the command of `npm start` on a free port. `environment` overrides process.env, and
 * `handleOutputLine` receives each line of standard output and standard error.
 */
export async function startServerProcess(
  environment: Environment,
  handleOutputLine: (line: string) => void = () => {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exitCode = once(child, 'close').then(([code]): number | null => code);
  const outputLines = createInterface(child.stdout).on('line', handleOutputLine);
  const errorLines: string[] = [];
  createInterface(child.stderr)
    .on('line', handleOutputLine)
    .on('line', line => errorLines.push(line));

  const port = await new Promise<number>((resolve, reject) => {
    // The first log entry is "Server listening", which carries the port.
    outputLines.once('line', line => resolve(JSON.parse(line).port));
    exitCode.then(
      code => reject(new Error(`The server exited with code ${code}: ${errorLines.join('\n')}`)),
      reject,
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid!,
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
