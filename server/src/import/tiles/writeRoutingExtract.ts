import { writeFile } from 'node:fs/promises';
import { runProgram } from '../runProgram';

const OFF_STREET_WAY_FILTERS = [
  'w/indoor!=no',
  'w/highway=corridor',
  'w/location=underground',
  'w/level=-*',
  // level=1 is the street in some countries and on slopes.
  'w/level=2,3,4,5,6,7,8,9',
  'w/conveying!=no',
];

function retagWay(oplLine: string): string {
  return oplLine.replace(/ T(\S+)/, (_field, tagList: string) => {
    const keptTags = tagList.split(',').filter(tag => !/^(tunnel|conveying)=/.test(tag));
    return ` T${[...keptTags, 'tunnel=yes'].join(',')}`;
  });
}

/**
 * Copies the extract as PBF with two changes, for which Valhalla has no request option:
 * indoor, underground and upper-floor ways become tunnels, which `exclude_tunnel` keeps out of
 * snapping, and escalators become stairs, which `step_penalty` avoids. The routing_features table
 * has the real tags.
 */
export async function writeRoutingExtract(
  extractPath: string,
  outputPath: string,
  signal?: AbortSignal,
): Promise<void> {
  const offStreetWays = await runProgram(
    'osmium',
    ['tags-filter', '-R', '--output-format=opl', extractPath, ...OFF_STREET_WAY_FILTERS],
    signal,
  );
  const changesPath = `${outputPath}.changes.opl`;
  await writeFile(changesPath, offStreetWays.split('\n').map(retagWay).join('\n'));
  await runProgram(
    'osmium',
    ['apply-changes', '--overwrite', '--output', outputPath, extractPath, changesPath],
    signal,
  );
}
