import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { computeDistanceM, type LatLon } from '@northstep/core';
import type { FeatureCollection } from 'geojson';
import { SAMPLE_TOWN_START } from '../../town/landmarks';
import { writeSampleTown } from '../../town/writeSampleTown';

const runCommand = promisify(execFile);

const EXPORT_CONFIG_PATH = path.join(__dirname, 'osmium-export.json');
const SAMPLE_TOWN_RADIUS_M = 1000;
const TAG_FILTERS = [
  'w/highway',
  'w/railway=rail,tram,light_rail',
  'w/waterway=river,canal,stream',
  'a/building',
  'a/waterway=riverbank',
  'a/natural=water,wood,scrub',
  'a/leisure=park,garden,pitch,playground',
  'a/landuse=grass,forest,meadow,cemetery,village_green,recreation_ground',
];

export interface Basemap {
  geoJson: string;
  /** The sample town's start point, or a street in the middle of any other extract. */
  startPosition: LatLon;
}

function findStartPosition({ features }: FeatureCollection): LatLon {
  const points = features
    .flatMap(({ geometry, properties }) =>
      geometry.type === 'LineString' && properties?.highway ? geometry.coordinates : [],
    )
    .map(([lon, lat]) => ({ lat: lat!, lon: lon! }));
  if (points.length === 0) {
    throw new Error('The extract at PREVIEW_EXTRACT_PATH contains no highway way.');
  }
  const meanLat = points.reduce((sum, { lat }) => sum + lat, 0) / points.length;
  const meanLon = points.reduce((sum, { lon }) => sum + lon, 0) / points.length;
  const computeOffsetDeg = ({ lat, lon }: LatLon) => Math.hypot(lat - meanLat, lon - meanLon);
  const center = points.reduce((nearest, point) =>
    computeOffsetDeg(point) < computeOffsetDeg(nearest) ? point : nearest,
  );
  const isSampleTown = computeDistanceM(center, SAMPLE_TOWN_START) < SAMPLE_TOWN_RADIUS_M;
  return isSampleTown ? SAMPLE_TOWN_START : center;
}

/** Converts the extract, or the sample town without `extractPath`, to the features that the map draws. */
export async function readBasemap(extractPath: string | undefined): Promise<Basemap> {
  const directory = await mkdtemp(path.join(tmpdir(), 'northstep-basemap-'));
  try {
    const inputPath = extractPath ?? (await writeSampleTown(directory));
    const filteredPath = path.join(directory, 'filtered.osm.pbf');
    const outputPath = path.join(directory, 'basemap.geojson');
    await runCommand('osmium', ['tags-filter', inputPath, ...TAG_FILTERS, '-o', filteredPath]);
    await runCommand('osmium', [
      'export',
      filteredPath,
      `--config=${EXPORT_CONFIG_PATH}`,
      '--geometry-types=linestring,polygon',
      `--output=${outputPath}`,
    ]);
    const geoJson = await readFile(outputPath, 'utf8');
    return { geoJson, startPosition: findStartPosition(JSON.parse(geoJson)) };
  } finally {
    await rm(directory, { recursive: true });
  }
}
