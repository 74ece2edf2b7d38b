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
import { SAME_POINT_TOLERANCE_M, type Surroundings, type WaySegment } from './Surroundings';

interface ObjectEntry extends BBox {
  feature: MapFeature;
}

interface WayEntry extends BBox, WaySegment {
  segmentIndex: number;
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
    findWayBeside(point, radiusM, isAccepted) {
      let nearest: WayEntry | null = null;
      let nearestDistanceM = radiusM;
      for (const entry of wayIndex.search(computeBox([point], radiusM)).filter(isAccepted)) {
        const { path } = entry.feature;
        const { offsetM, distanceM } = projectOntoSegment(path, entry.segmentIndex, point);
        if (distanceM <= nearestDistanceM && offsetM > 0 && offsetM < path.lengthM) {
          nearest = entry;
          nearestDistanceM = distanceM;
        }
      }
      return (
        nearest && {
          feature: nearest.feature,
          bearingDeg: nearest.bearingDeg,
          distanceM: nearestDistanceM,
        }
      );
    },
    findWaysAt(point) {
      return wayIndex
        .search(computeBox([point], SAME_POINT_TOLERANCE_M))
        .filter(
          ({ feature, segmentIndex }) =>
            projectOntoSegment(feature.path, segmentIndex, point).distanceM <=
            SAME_POINT_TOLERANCE_M,
        );
    },
    findObjects(point, radiusM, kinds) {
      return searchObjects(point, radiusM, kinds)
        .map(feature => ({
          feature,
          distanceM: projectOntoPath(feature.path, point).distanceM,
        }))
        .filter(nearby => nearby.distanceM <= radiusM)
        .sort((left, right) => left.distanceM - right.distanceM);
    },
    findEnclosingArea(point, kinds) {
      const areas = searchObjects(point, 0, kinds);
      areas.sort((left, right) => left.path.lengthM - right.path.lengthM);
      return areas.find(area => isInsideArea(point, area)) ?? null;
    },
  };
}
