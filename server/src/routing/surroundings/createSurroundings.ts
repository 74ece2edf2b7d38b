import { EARTH_RADIUS_M, projectOntoPath, type LatLon, type Projection } from '@northstep/core';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import RBush, { type BBox } from 'rbush';
import type { FeatureKind, MapFeature } from './MapFeature';

export interface NearbyFeature extends Projection {
  feature: MapFeature;
}

/** The map around a request's routes. */
export interface Surroundings {
  /** Returns the features of `kinds` whose line or outline is within `radiusM`, nearest first. */
  findNearby(point: LatLon, radiusM: number, kinds: readonly FeatureKind[]): NearbyFeature[];
  /** Returns the area of `kinds` with the shortest outline that contains `point`. */
  findEnclosingArea(point: LatLon, kinds: readonly FeatureKind[]): MapFeature | null;
}

export function computeBox(points: readonly LatLon[], paddingM = 0): BBox {
  const latPadding = (paddingM / EARTH_RADIUS_M) * (180 / Math.PI);
  const lonPadding = latPadding / Math.cos((points[0]!.lat * Math.PI) / 180);
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { lat, lon } of points) {
    box.minX = Math.min(box.minX, lon - lonPadding);
    box.minY = Math.min(box.minY, lat - latPadding);
    box.maxX = Math.max(box.maxX, lon + lonPadding);
    box.maxY = Math.max(box.maxY, lat + latPadding);
  }
  return box;
}

function isInsideArea({ lat, lon }: LatLon, area: MapFeature): boolean {
  const ring = area.path.points.map(point => [point.lon, point.lat]);
  return booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates: [ring] });
}

export function createSurroundings(features: readonly MapFeature[]): Surroundings {
  const index = new RBush<BBox & { feature: MapFeature }>();
  index.load(features.map(feature => ({ feature, ...computeBox(feature.path.points) })));

  function findCandidates(point: LatLon, radiusM: number, kinds: readonly FeatureKind[]) {
    return index
      .search(computeBox([point], radiusM))
      .map(entry => entry.feature)
      .filter(feature => kinds.includes(feature.kind));
  }

  return {
    findNearby: (point, radiusM, kinds) =>
      findCandidates(point, radiusM, kinds)
        .map(feature => ({ feature, ...projectOntoPath(feature.path, point) }))
        .filter(nearby => nearby.distanceM <= radiusM)
        .sort((left, right) => left.distanceM - right.distanceM),
    findEnclosingArea: (point, kinds) =>
      findCandidates(point, 0, kinds)
        .sort((left, right) => left.path.lengthM - right.path.lengthM)
        .find(area => isInsideArea(point, area)) ?? null,
  };
}
