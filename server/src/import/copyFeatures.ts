import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { Client } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

const EXPORT_CONFIG_PATH = path.join(__dirname, 'osmium.json');

const COPY_STATEMENT = `
  COPY osm_features (geom, osm_type, osm_number, tags) FROM STDIN
  WHERE tags ?| ARRAY['name', 'addr:housenumber', 'highway', 'railway', 'entrance', 'amenity', 'shop']`;

/** Streams `osmium export` into osm_features and returns the number of rows. */
export async function copyFeatures(
  client: Client,
  extractPath: string,
  signal: AbortSignal,
): Promise<number> {
  const options = ['--config', EXPORT_CONFIG_PATH, '--output-format', 'pg', '--no-progress'];
  const osmium = spawn('osmium', ['export', ...options, extractPath], { signal });
  const copyStream = client.query(copyFrom(COPY_STATEMENT));

  const [[exitCode], errorOutput] = await Promise.all([
    once(osmium, 'close'),
    text(osmium.stderr),
    pipeline(osmium.stdout, copyStream),
  ]);
  if (exitCode !== 0) {
    throw new Error(`osmium export failed with exit code ${exitCode}: ${errorOutput.trim()}`);
  }
  return copyStream.rowCount;
}
