import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { buildSampleTown } from './buildSampleTown';
import { SAMPLE_TOWN_BOUNDS } from './landmarks';
import { serializeOsm } from './serializeOsm';

export const SAMPLE_TOWN_FILE_NAME = 'sample-town.osm.pbf';

/** Writes sample-town.osm and sample-town.osm.pbf, and returns the absolute path of the latter. */
export async function writeSampleTown(outputDirectory: string): Promise<string> {
  const extractPath = path.resolve(outputDirectory, SAMPLE_TOWN_FILE_NAME);
  const xmlPath = extractPath.replace(/\.pbf$/, '');
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(xmlPath, serializeOsm(buildSampleTown(), SAMPLE_TOWN_BOUNDS));
  await promisify(execFile)('osmium', [
    'cat',
    xmlPath,
    '--overwrite',
    '--output',
    extractPath,
  ]).catch(error => {
    throw error.code === 'ENOENT'
      ? new Error('osmium is not on PATH. Install osmium-tool.')
      : error;
  });
  return extractPath;
}
