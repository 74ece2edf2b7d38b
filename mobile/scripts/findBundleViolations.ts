import path from 'node:path';

export const MAX_BUNDLE_SIZE_BYTES = 4_000_000;

const DEV_DIRECTORY = path.join(__dirname, '../../dev/');

/** `modulePaths` are absolute. Returns one message per violated rule. */
export function findBundleViolations(modulePaths: string[], sizeBytes: number): string[] {
  const violations = modulePaths
    .filter(modulePath => modulePath.startsWith(DEV_DIRECTORY))
    .map(modulePath => `The bundle contains a development module: ${modulePath}`);
  if (sizeBytes > MAX_BUNDLE_SIZE_BYTES) {
    violations.push(`The bundle exceeds ${MAX_BUNDLE_SIZE_BYTES} bytes: sizeBytes=${sizeBytes}`);
  }
  return violations;
}
