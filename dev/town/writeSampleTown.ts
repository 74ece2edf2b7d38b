import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { buildSampleTown } from './buildSampleTown';
import { SAMPLE_TOWN_BOUNDS } from './landmarks';
import { serializeOsm } from './serializeOsm';

/** Writes sample-town.osm and sample-town.osm.pbf, and returns the absolute path of the latter. */
export async function writeSampleTown(outputDirectory: string): Promise<string> {
  const xmlPath = path.resolve(outputDirectory, 'sample-town.osm');
  const extractPath = `${xmlPath}.pbf`;
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(xmlPath, serializeOsm(buildSampleTown(), SAMPLE_TOWN_BOUNDS));
  await promisify(execFile)('osmium', ['cat', xmlPath, '--overwrite', '--output', extractPath]);
  return extractPath;
}
