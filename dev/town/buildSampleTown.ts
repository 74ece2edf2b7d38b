import { BUSINESSES, type Business } from './businesses';
import { connectWays } from './connectWays';
import { createNode, isHighway, type Feature, type TownNode, type TownWay } from './features';
import { computeCentroid, measureDistance } from './geometry';
import { buildHouses } from './houses';
import { buildCastleHill, buildChurch, buildSquare } from './sites/oldTown';
import { buildOutskirts } from './sites/outskirts';
import { buildPark } from './sites/park';
import { buildRiver } from './sites/river';
import { buildAllotments, buildMeadow, buildMuseum, buildStation } from './sites/southBank';
import { buildStreetWays } from './streetWays';

const isRoutable = (feature: Feature): feature is TownWay =>
  isHighway(feature) && feature.tags.area !== 'yes';

/** A shop has the address of the nearest house on its street. A bus stop has none. */
function buildBusinessNode(
  { point, streetName, tags }: Business,
  houses: readonly TownWay[],
): TownNode {
  if (tags.highway === 'bus_stop') {
    return createNode(point, tags);
  }
  const streetHouses = houses.filter(house => house.tags['addr:street'] === streetName);
  const distancesM = streetHouses.map(({ points }) =>
    measureDistance(computeCentroid(points.slice(1)), point),
  );
  const house = streetHouses[distancesM.indexOf(Math.min(...distancesM))]!;
  const { building, ...addressTags } = house.tags;
  return createNode(point, { ...tags, ...addressTags });
}

/** Returns the same features on every call. */
export function buildSampleTown(): Feature[] {
  const sites = [
    buildRiver(),
    buildPark(),
    buildSquare(),
    buildChurch(),
    buildCastleHill(),
    buildMuseum(),
    buildStation(),
    buildAllotments(),
    buildMeadow(),
    buildOutskirts(),
  ];
  const siteFeatures = sites.flatMap(site => site.features);
  const houses = buildHouses(
    sites.flatMap(site => site.reservedAreas),
    siteFeatures.filter(isRoutable).map(way => way.points),
  );
  const features = [...buildStreetWays(), ...siteFeatures];
  return [
    ...connectWays(features.filter(isRoutable)),
    ...features.filter(feature => !isRoutable(feature)),
    ...houses,
    ...BUSINESSES.map(business => buildBusinessNode(business, houses)),
  ];
}
