import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const MOBILE_DIRECTORY = path.join(__dirname, '..');
export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

export const resolvePackageDirectory = (name: string) =>
  path.join(MOBILE_DIRECTORY, '../node_modules', name);

/** Runs a script of the react-native package and returns its stdout. Throws on a non-zero exit. */
export function runReactNativeScript(scriptPath: string, args: string[]): string {
  const script = path.join(resolvePackageDirectory('react-native'), scriptPath);
  return execFileSync(process.execPath, [script, ...args], {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
  });
}
