import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Bounds } from '@northstep/core';
import { getGraphDirectory, writeTileManifest } from '../../routing/valhalla/tileManifest';
import { formatCountryBoundaries } from './formatCountryBoundaries';
import { runProgram } from '../runProgram';
import { writeRoutingExtract } from './writeRoutingExtract';

// The package's `valhalla` command, which is on PATH only inside npm scripts.
const VALHALLA_CLI_PATH = path.join(
  path.dirname(require.resolve('@valhallajs/valhallajs')),
  'bin/valhalla-cli.js',
);

export interface RoutingTileOptions {
  /** An .osm.pbf or .osm file. */
  extractPath: string;
  outputDirectory: string;
  coverage: Bounds;
  signal?: AbortSignal;
}

/** Builds everything that `createRoutePlanner` reads from its `tileDirectory`. */
export async function buildRoutingTiles({
  extractPath,
  outputDirectory,
  coverage,
  signal,
}: RoutingTileOptions): Promise<void> {
  const scratchDirectory = path.resolve(outputDirectory, 'scratch');
  const getScratchPath = (fileName: string) => path.join(scratchDirectory, fileName);
  const runValhallaCli = (...cliArguments: string[]) =>
    runProgram(process.execPath, [VALHALLA_CLI_PATH, ...cliArguments], signal);

  await mkdir(scratchDirectory, { recursive: true });
  try {
    const configPath = getScratchPath('valhalla.json');
    const configText = await runValhallaCli(
      'build_config',
      `--mjolnir-tile-dir=${getGraphDirectory(outputDirectory)}`,
      `--mjolnir-admin=${getScratchPath('admins.sqlite')}`,
      '--mjolnir-tile-extract=',
      '--mjolnir-traffic-extract=',
      '--logging-type=',
    );
    await writeFile(configPath, configText);

    const routingExtractPath = getScratchPath('extract.osm.pbf');
    await writeRoutingExtract(path.resolve(extractPath), routingExtractPath, signal);

    // A city extract lacks its country's boundary, which selects access rules and the driving side.
    const countriesOplPath = getScratchPath('countries.opl');
    const countriesPath = getScratchPath('countries.osm.pbf');
    await writeFile(countriesOplPath, formatCountryBoundaries(coverage));
    await runProgram('osmium', ['cat', '--output', countriesPath, countriesOplPath], signal);

    // The CLI neither forwards SIGTERM nor reports a crash, so the builders run directly.
    const binaryDirectory = (await runValhallaCli('print_bin_path')).trim();
    const runBuilder = (name: string, ...inputPaths: string[]) =>
      runProgram(
        path.join(binaryDirectory, name),
        ['--config', configPath, ...inputPaths],
        signal,
      ).catch(error => {
        const reason =
          error.stderr?.trim().split('\n').at(-1).trim() || error.signal || error.message;
        throw new Error(`${name} could not process ${extractPath}: ${reason}`, { cause: error });
      });
    await runBuilder('valhalla_build_admins', routingExtractPath, countriesPath);
    await runBuilder('valhalla_build_tiles', routingExtractPath);

    await writeTileManifest(outputDirectory, { coverage, valhallaConfig: JSON.parse(configText) });
  } finally {
    await rm(scratchDirectory, { recursive: true, force: true });
  }
}
