/** `npm run check:native`: runs the steps of a phone build that need no platform SDK. */
import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../package.json';
import {
  MOBILE_DIRECTORY,
  PLATFORMS,
  resolvePackageDirectory,
  runReactNativeScript,
  type Platform,
} from './reactNativeCli';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function hasNativeCode(packageName: string): boolean {
  const directory = resolvePackageDirectory(packageName);
  return existsSync(path.join(directory, 'android')) || existsSync(path.join(directory, 'ios'));
}

function checkAutolinking(platform: Platform, config: AutolinkingConfig) {
  const nativePackages = Object.keys(packageJson.dependencies).filter(hasNativeCode);
  const unlinkedPackages = nativePackages.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(`Autolinking omits ${unlinkedPackages.join(', ')}: platform=${platform}`);
  }
  console.log(`${platform}: ${nativePackages.length} native packages are autolinked`);
}

function checkCodegen(platform: Platform) {
  const outputDirectory = path.join(MOBILE_DIRECTORY, 'build', `codegen-${platform}`);
  rmSync(outputDirectory, { recursive: true, force: true });
  const log = runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${MOBILE_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const headerCount = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).filter(
    filePath => filePath.endsWith('.h'),
  ).length;
  if (headerCount === 0) {
    throw new Error(`Codegen wrote no header: platform=${platform}\n${log}`);
  }
  console.log(`${platform}: codegen wrote ${headerCount} headers`);
}

const config = JSON.parse(runReactNativeScript('cli.js', ['config'])) as AutolinkingConfig;
for (const platform of PLATFORMS) {
  checkAutolinking(platform, config);
  checkCodegen(platform);
}
