/** `npm run bundle`: builds and checks the release bundle of each platform in mobile/build/. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundleViolations } from './findBundleViolations';
import {
  MOBILE_DIRECTORY,
  PLATFORMS,
  resolvePackageDirectory,
  runReactNativeScript,
  type Platform,
} from './reactNativeCli';

const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'build');
const HERMESC_PATH = path.join(
  resolvePackageDirectory('hermes-compiler'),
  process.platform === 'darwin' ? 'hermesc/osx-bin/hermesc' : 'hermesc/linux64-bin/hermesc',
);

const formatMegabytes = (sizeBytes: number) => `${(sizeBytes / 1e6).toFixed(2)} MB`;

/** Returns the bundle's violations. */
function buildBundle(platform: Platform): string[] {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);
  execFileSync(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const sizeBytes = statSync(bundlePath).size;
  console.log(
    `${platform}: ${sources.length} modules, ${formatMegabytes(sizeBytes)} of JavaScript,`,
    `${formatMegabytes(statSync(bytecodePath).size)} of Hermes bytecode`,
  );
  return findBundleViolations(sources, sizeBytes);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  for (const violation of buildBundle(platform)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
