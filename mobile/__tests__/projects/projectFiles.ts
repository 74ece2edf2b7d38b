import { DOMParser } from '@xmldom/xmldom';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const resolveMobilePath = relativePath => path.join(__dirname, '../..', relativePath);

export const readText = relativePath => readFileSync(resolveMobilePath(relativePath), 'utf8');

export const listFiles = (directory, pattern) =>
  readdirSync(resolveMobilePath(directory), { recursive: true })
    .filter(filePath => pattern.test(filePath))
    .map(filePath => `${directory}/${filePath}`);

/** Throws on malformed XML, which xmldom would otherwise repair with a warning. */
export function parseXml(relativePath) {
  const errorHandler = (_level, message) => {
    throw new Error(`${relativePath}: ${message}`);
  };
  return new DOMParser({ errorHandler }).parseFromString(readText(relativePath), 'text/xml');
}

export const nativeServiceSource = listFiles('src/services/native', /\.tsx?$/)
  .map(readText)
  .join('\n');

/** Returns the names that the services read from `PERMISSIONS.<platformKey>`. */
export const listRequestedPermissions = platformKey =>
  nativeServiceSource.match(new RegExp(`(?<=PERMISSIONS\\.${platformKey}\\.)\\w+`, 'g'));
