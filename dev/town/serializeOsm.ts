import type { Bounds } from '@northstep/core';
import type { Feature, Tags } from './features';
import type { Line, Point } from './geometry';
import { convertToLatLon } from './layout';

const escapeXml = (text: string) =>
  text.replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`);

const serializeTags = (tags: Tags) =>
  Object.entries(tags)
    .map(([key, value]) => (value === undefined ? '' : `<tag k="${key}" v="${escapeXml(value)}"/>`))
    .join('');

/** Writes OSM XML, sorted by type and id. Points with equal coordinates become one node. */
export function serializeOsm(features: readonly Feature[], bounds: Bounds): string {
  const nodesByCoordinates = new Map<string, { id: number; tags: Tags }>();
  const wayElements: string[] = [];
  const relationElements: string[] = [];

  function addNode(point: Point, tags: Tags = {}): number {
    const { lat, lon } = convertToLatLon(point);
    const coordinates = `lat="${lat}" lon="${lon}"`;
    const existingNode = nodesByCoordinates.get(coordinates);
    const id = existingNode?.id ?? nodesByCoordinates.size + 1;
    nodesByCoordinates.set(coordinates, { id, tags: { ...existingNode?.tags, ...tags } });
    return id;
  }

  function addWay(points: Line, tags: Tags = {}): number {
    const id = wayElements.length + 1;
    const references = points
      .map(point => addNode(point))
      .filter((nodeId, index, nodeIds) => nodeId !== nodeIds[index - 1])
      .map(nodeId => `<nd ref="${nodeId}"/>`);
    wayElements.push(
      `<way id="${id}" version="1">${references.join('')}${serializeTags(tags)}</way>`,
    );
    return id;
  }

  for (const feature of features) {
    if (feature.type === 'node') {
      addNode(feature.point, feature.tags);
    } else if (feature.type === 'way') {
      addWay(feature.points, feature.tags);
    } else {
      relationElements.push(
        `<relation id="${relationElements.length + 1}" version="1">` +
          `<member type="way" ref="${addWay(feature.outerRing)}" role="outer"/>` +
          `<member type="way" ref="${addWay(feature.innerRing)}" role="inner"/>` +
          `${serializeTags({ type: 'multipolygon', ...feature.tags })}</relation>`,
      );
    }
  }

  const { south, west, north, east } = bounds;
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6" generator="northstep-sample-town">',
    `<bounds minlat="${south}" minlon="${west}" maxlat="${north}" maxlon="${east}"/>`,
    ...[...nodesByCoordinates].map(
      ([coordinates, { id, tags }]) =>
        `<node id="${id}" version="1" ${coordinates}>${serializeTags(tags)}</node>`,
    ),
    ...wayElements,
    ...relationElements,
    '</osm>\n',
  ].join('\n');
}
