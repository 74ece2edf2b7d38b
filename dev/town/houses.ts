import { computeBox, doBoxesOverlap } from './box';
import { createWay, type TownWay } from './features';
import {
  closeRing,
  computeCentroid,
  containsPoint,
  createPoint,
  findNearestPoint,
  interpolateLine,
  interpolateSegment,
  measureDistance,
  measureDistanceToLine,
  type Line,
  type Point,
} from './geometry';
import { TOWN_NAME, TOWN_POSTCODE } from './layout';
import { findPreviousEdge, HALF_EDGES, traceRoadside, type HalfEdge } from './streetGraph';
import { STREETS, type Street } from './streets';

const OLD_TOWN_CENTER = createPoint(-60, -20);
const OLD_TOWN_RADIUS_M = 500;
const PATH_CLEARANCE_M = 2;

/** Terraces close the blocks of the old town. Detached houses stand in gardens around it. */
const HOUSE_STYLES = {
  terrace: { building: 'apartments', setbackM: 3, depthM: 19, lotWidthM: 19, gapM: 0 },
  detached: { building: 'house', setbackM: 6, depthM: 15, lotWidthM: 22, gapM: 3.5 },
};
const MIN_CORNER_FRONTAGE_M = 6;

/** Returns a number in [0, 1) that depends on `seed` alone. */
const computeNoise = (seed: number) => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;

function selectHouseStyle({ centerLine }: HalfEdge) {
  const isOldTown =
    measureDistance(computeCentroid(centerLine), OLD_TOWN_CENTER) < OLD_TOWN_RADIUS_M;
  return isOldTown ? HOUSE_STYLES.terrace : HOUSE_STYLES.detached;
}

/** Returns the house that fills the corner at the start of `edge`, if the block has a corner there. */
function buildCornerFootprints(edge: HalfEdge): Line[] {
  const { setbackM, depthM } = selectHouseStyle(edge);
  const frontLine = traceRoadside(edge, setbackM);
  const backCorner = traceRoadside(edge, setbackM + depthM)[0]!;
  const frontEnd = findNearestPoint(frontLine, backCorner);
  const sideEnd = findNearestPoint(traceRoadside(findPreviousEdge(edge), setbackM), backCorner);
  return measureDistance(frontLine[0]!, frontEnd) < MIN_CORNER_FRONTAGE_M
    ? []
    : [closeRing([frontLine[0]!, frontEnd, backCorner, sideEnd])];
}

/** Divides the frontage between the corners of `edge` into lots. */
function buildRowFootprints(edge: HalfEdge): Line[] {
  const { setbackM, depthM, lotWidthM, gapM } = selectHouseStyle(edge);
  const frontLine = traceRoadside(edge, setbackM);
  const backLine = traceRoadside(edge, setbackM + depthM);
  const measureOffsetM = (backPoint: Point) =>
    measureDistance(frontLine[0]!, findNearestPoint(frontLine, backPoint));
  const startM = measureOffsetM(backLine[0]!);
  const frontageM = measureOffsetM(backLine.at(-1)!) - startM;
  const lotCount = Math.max(0, Math.round(frontageM / lotWidthM));
  return Array.from({ length: lotCount }, (_, lotIndex) => {
    const depthRatio = 0.65 + 0.35 * computeNoise(HALF_EDGES.indexOf(edge) * 16 + lotIndex);
    const buildSideWall = (offsetM: number) => {
      const front = interpolateLine(frontLine, startM + offsetM);
      return [front, interpolateSegment(front, findNearestPoint(backLine, front), depthRatio)];
    };
    const firstWall = buildSideWall((frontageM * lotIndex) / lotCount + gapM);
    const secondWall = buildSideWall((frontageM * (lotIndex + 1)) / lotCount - gapM);
    return closeRing([...firstWall.reverse(), ...secondWall]);
  });
}

/** Returns the footprints to the right of `edge`, in the order of the street's house numbers. */
function buildFootprints(edge: HalfEdge): Line[] {
  const footprints = [...buildCornerFootprints(edge), ...buildRowFootprints(edge)];
  return edge.isForward ? footprints : footprints.reverse();
}

/** Builds numbered houses along every street, clear of `reservedAreas` and `paths`. */
export function buildHouses(reservedAreas: readonly Line[], paths: readonly Line[]): TownWay[] {
  const boxedPaths = paths.map(line => ({ line, box: computeBox(line, PATH_CLEARANCE_M) }));

  function isVacant(footprint: Line): boolean {
    const center = computeCentroid(footprint.slice(1));
    const footprintBox = computeBox(footprint, 0);
    const radiusM = Math.max(...footprint.map(corner => measureDistance(center, corner)));
    return (
      !reservedAreas.some(area => containsPoint(area, center)) &&
      !boxedPaths.some(
        ({ line, box }) =>
          doBoxesOverlap(box, footprintBox) &&
          measureDistanceToLine(line, center) < radiusM + PATH_CLEARANCE_M,
      )
    );
  }

  function buildStreetSide(street: Street, isEvenSide: boolean): TownWay[] {
    return HALF_EDGES.filter(edge => edge.street === street && edge.isForward === isEvenSide)
      .flatMap(edge => buildFootprints(edge).map(footprint => ({ edge, footprint })))
      .filter(({ footprint }) => isVacant(footprint))
      .map(({ edge, footprint }, index) =>
        createWay(footprint, {
          building: selectHouseStyle(edge).building,
          'addr:street': street.name,
          'addr:housenumber': String(2 * index + (isEvenSide ? 2 : 1)),
          'addr:postcode': TOWN_POSTCODE,
          'addr:city': TOWN_NAME,
        }),
      );
  }

  return STREETS.flatMap(street => [
    ...buildStreetSide(street, false),
    ...buildStreetSide(street, true),
  ]);
}
