import { stat } from 'node:fs/promises';
import type { Bounds } from '@northstep/core';
import { runProgram } from './runProgram';

type Box = [west: number, south: number, east: number, north: number];

/** The fields of `osmium fileinfo --extended --json` that the import reads. */
interface FileInfo {
  header: { boxes: Box[] };
  data: {
    bbox: Box;
    objects_ordered: boolean;
    multiple_versions?: boolean;
    count: { nodes: number };
  };
}

async function readFileInfo(extractPath: string): Promise<FileInfo> {
  const options = ['--extended', '--json', '--no-crc', '--no-progress'];
  const stdout = await runProgram('osmium', ['fileinfo', ...options, extractPath]).catch(error => {
    const reason = error.stderr.trim().replaceAll('\n', ' ');
    throw new Error(
      `${extractPath} is empty, truncated or not an OpenStreetMap extract (.osm.pbf or .osm): ${reason}`,
    );
  });
  return JSON.parse(stdout);
}

/** Valhalla's tile builder crashes on an extract without them. */
async function hasHighways(extractPath: string): Promise<boolean> {
  const options = ['--object-type=way', '--no-progress'];
  const stdout = await runProgram('osmium', ['tags-count', ...options, extractPath, 'highway']);
  return stdout !== '';
}

/** Ways that cross the header's box extend beyond it, and a header may claim more than the data fills. */
function computeCoverage({ header, data }: FileInfo): Bounds {
  const [west, south, east, north] = data.bbox;
  const headerBox = header.boxes.length === 1 ? header.boxes[0]! : data.bbox;
  const intersection = {
    south: Math.max(south, headerBox[1]),
    west: Math.max(west, headerBox[0]),
    north: Math.min(north, headerBox[3]),
    east: Math.min(east, headerBox[2]),
  };
  const isEmpty =
    intersection.south >= intersection.north || intersection.west >= intersection.east;
  return isEmpty ? { south, west, north, east } : intersection;
}

/** Reads the whole extract and returns the area that it covers. Rejects if it cannot be imported. */
export async function inspectExtract(extractPath: string): Promise<Bounds> {
  const fileStatus = await stat(extractPath).catch(() => null);
  if (!fileStatus?.isFile()) {
    throw new Error(`The extract ${extractPath} does not exist or is not a file.`);
  }
  const fileInfo = await readFileInfo(extractPath);
  const { count, objects_ordered, multiple_versions } = fileInfo.data;
  if (count.nodes === 0 || !(await hasHighways(extractPath))) {
    throw new Error(`${extractPath} contains no streets. It may be truncated.`);
  }
  if (!objects_ordered) {
    throw new Error(`${extractPath} is not sorted by type and id. Run "osmium sort" on it first.`);
  }
  if (multiple_versions) {
    throw new Error(`${extractPath} is a history file. Run "osmium time-filter" on it first.`);
  }
  return computeCoverage(fileInfo);
}
