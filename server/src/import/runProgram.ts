import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);

/** Resolves to the program's stdout. Aborting `signal` terminates the program. */
export async function runProgram(
  programPath: string,
  programArguments: string[],
  signal?: AbortSignal,
): Promise<string> {
  const { stdout } = await execFileAsync(programPath, programArguments, {
    signal,
    maxBuffer: Infinity,
  });
  return stdout;
}
