import { createWay } from '../features';
import { createCurve, createPoint, interpolateSegment, translatePoint } from '../geometry';
import { locateJunction, TOWN_HALF_HEIGHT_M, TOWN_HALF_WIDTH_M } from '../layout';
import { traceBlock } from '../streetGraph';
import type { Site } from './Site';

/** Roads from a junction to the edge of the extract. */
const EXIT_ROADS = [
  { name: 'Castle Road', junctionId: 'C1', end: createPoint(-500, TOWN_HALF_HEIGHT_M) },
  { name: 'Westgate', junctionId: 'A4', end: createPoint(-TOWN_HALF_WIDTH_M, 200) },
  { name: 'Long Row', junctionId: 'L2', end: createPoint(TOWN_HALF_WIDTH_M, 425) },
  { name: 'Station Road', junctionId: 'A9', end: createPoint(-TOWN_HALF_WIDTH_M, -455) },
  { name: 'Station Road', junctionId: 'L9', end: createPoint(TOWN_HALF_WIDTH_M, -455) },
];

export function buildOutskirts(): Site {
  const wood = traceBlock('J1 K1', 2);
  return {
    reservedAreas: [wood],
    features: [
      createWay(wood, { natural: 'wood', name: 'Observatory Wood' }),
      ...EXIT_ROADS.map(({ name, junctionId, end }) => {
        const start = locateJunction(junctionId);
        const bend = translatePoint(interpolateSegment(start, end, 0.5), 0, -2);
        return createWay(createCurve([start, bend, end]), { highway: 'secondary', name });
      }),
    ],
  };
}
