import { createWay } from '../features';
import { closeRing, createPoint, type Line } from '../geometry';
import { computeRiverY, RIVER_HALF_WIDTH_M, TOWN_HALF_WIDTH_M } from '../layout';
import { locateRoadside } from '../streetGraph';
import type { Site } from './Site';

const SAMPLE_SPACING_M = 20;
const QUAY_OFFSET_M = 65;
const EMBANKMENT_OFFSET_M = 52;
const CYCLE_PATH_OFFSET_M = -39;

/** Traces a line from west to east, `offsetM` north of the river's centre. */
function traceRiver(offsetM: number, halfLengthM = TOWN_HALF_WIDTH_M): Line {
  return Array.from({ length: (2 * halfLengthM) / SAMPLE_SPACING_M + 1 }, (_, index) => {
    const x = index * SAMPLE_SPACING_M - halfLengthM;
    return createPoint(x, computeRiverY(x) + offsetM);
  });
}

const traceBand = (halfWidthM: number) =>
  closeRing([...traceRiver(halfWidthM), ...[...traceRiver(-halfWidthM)].reverse()]);

export function buildRiver(): Site {
  const cyclePath = [
    locateRoadside('B7 A7', 0.7),
    ...traceRiver(CYCLE_PATH_OFFSET_M, 620),
    locateRoadside('L7 K7', 0.3),
  ];
  const westRamp = [locateRoadside('A7 B7', 0.3), cyclePath[0]!];
  const eastRamp = [cyclePath.at(-1)!, locateRoadside('K7 L7', 0.7)];
  const cycleTags = { highway: 'cycleway', foot: 'yes', lit: 'no' };
  return {
    reservedAreas: [traceBand(QUAY_OFFSET_M)],
    features: [
      createWay(traceBand(EMBANKMENT_OFFSET_M), { landuse: 'grass' }),
      createWay(traceBand(RIVER_HALF_WIDTH_M), { natural: 'water', water: 'river' }),
      createWay(traceRiver(0), { waterway: 'river', name: 'Velde' }),
      ...[westRamp, cyclePath, eastRamp].map(line => createWay(line, cycleTags)),
    ],
  };
}
