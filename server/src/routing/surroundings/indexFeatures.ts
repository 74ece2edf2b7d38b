import {
  computeBearingDeg,
  projectOntoPath,
  projectOntoSegment,
  type LatLon,
} from '@northstep/core';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import RBush, { type BBox } from 'rbush';
import { computeBox } from './computeBox';
import type { FeatureKind, MapFeature } from './MapFeature';
import type { NearbyFeature, NearbyWay, Surroundings } from './Surroundings';

interface ObjectEntry extends BBox {
  feature: MapFeature;
}

interface WayEntry extends ObjectEntry {
  segmentIndex: number;
  bearingDeg: number;
}

const isWay = ({ kind }: MapFeature) => kind === 'street' || kind === 'path';

function listWayEntries(feature: MapFeature): WayEntry[] {
  const { points } = feature.path;
  return points.slice(1).map((end, segmentIndex) => {
    const start = points[segmentIndex]!;
    const { minX, minY, maxX, maxY } = computeBox([start, end]);
    const bearingDeg = computeBearingDeg(start, end);
    return { minX, minY, maxX, maxY, feature, segmentIndex, bearingDeg };
  });
}

function measureWay({ feature, segmentIndex, bearingDeg }: WayEntry, point: LatLon): NearbyWay {
  const { offsetM, distanceM } = projectOntoSegment(feature.path, segmentIndex, point);
  const isBeside = offsetM > 0 && offsetM < feature.path.lengthM;
  return { feature, distanceM, bearingDeg, isBeside };
}

function selectWithin<Nearby extends NearbyFeature>(candidates: Nearby[], radiusM: number) {
  return candidates
    .filter(candidate => candidate.distanceM <= radiusM)
    .sort((left, right) => left.distanceM - right.distanceM);
}

function isInsideArea({ lat, lon }: LatLon, area: MapFeature): boolean {
  const ring = area.path.points.map(point => [point.lon, point.lat]);
  return booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates: [ring] });
}

export function indexFeatures(features: readonly MapFeature[]): Surroundings {
  const wayIndex = new RBush<WayEntry>().load(features.filter(isWay).flatMap(listWayEntries));
  const objectIndex = new RBush<ObjectEntry>().load(
    features
      .filter(feature => !isWay(feature))
      .map(feature => ({ ...computeBox(feature.path.points), feature })),
  );

  function searchObjects(point: LatLon, radiusM: number, kinds: readonly FeatureKind[]) {
    return objectIndex
      .search(computeBox([point], radiusM))
      .map(entry => entry.feature)
      .filter(feature => kinds.includes(feature.kind));
  }

  return {
    findWays(point, radiusM) {
      const entries = wayIndex.search(computeBox([point], radiusM));
      return selectWithin(
        entries.map(entry => measureWay(entry, point)),
        radiusM,
      );
    },
    findObjects(point, radiusM, kinds) {
      const candidates = searchObjects(point, radiusM, kinds).map(feature => ({
        feature,
        distanceM: projectOntoPath(feature.path, point).distanceM,
      }));
      return selectWithin(candidates, radiusM);
    },
    findEnclosingArea(point, kinds) {
      const areas = searchObjects(point, 0, kinds);
      areas.sort((left, right) => left.path.lengthM - right.path.lengthM);
      return areas.find(area => isInsideArea(point, area)) ?? null;
    },
  };
}
