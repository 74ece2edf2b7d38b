import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { boundsSchema } from '@northstep/core';
import { z } from 'zod';

const MANIFEST_FILE_NAME = 'manifest.json';

const tileManifestSchema = z.object({
  coverage: boundsSchema,
  valhallaConfig: z.looseObject({ mjolnir: z.looseObject({}) }),
});
export type TileManifest = z.infer<typeof tileManifestSchema>;

export const getGraphDirectory = (tileDirectory: string) => path.resolve(tileDirectory, 'graph');

export async function writeTileManifest(tileDirectory: string, manifest: TileManifest) {
  await writeFile(path.join(tileDirectory, MANIFEST_FILE_NAME), JSON.stringify(manifest));
}

/** Points `tile_dir` at `tileDirectory`, because a replica may mount the tiles at another path. */
export async function readTileManifest(tileDirectory: string): Promise<TileManifest> {
  const text = await readFile(path.join(tileDirectory, MANIFEST_FILE_NAME), 'utf8');
  const manifest = tileManifestSchema.parse(JSON.parse(text));
  manifest.valhallaConfig.mjolnir.tile_dir = getGraphDirectory(tileDirectory);
  return manifest;
}
