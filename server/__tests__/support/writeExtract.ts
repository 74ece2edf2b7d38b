import { writeFile } from 'node:fs/promises';
import { computeDestination } from '@northstep/core';

export const EXTRACT_CENTER = { lat: 48, lon: 11 };

/** Returns the point `eastM` and `northM` from EXTRACT_CENTER. */
export function locatePoint(eastM, northM = 0) {
  return computeDestination(computeDestination(EXTRACT_CENTER, 0, northM), 90, eastM);
}

export const buildNode = (eastM, northM, tags) => ({ offsets: [[eastM, northM]], tags });
export const buildWay = (offsets, tags) => ({ offsets, tags });

/** A street that runs east at `northM`, from `startM` to `endM`. */
export const buildStreet = (name, northM, startM = 0, endM = 400, tags = {}) =>
  buildWay(
    [
      [startM, northM],
      [endM, northM],
    ],
    { highway: 'residential', name, ...tags },
  );

export function buildSquareArea(eastM, northM, sideM, tags) {
  const corners = [
    [0, 0],
    [sideM, 0],
    [sideM, sideM],
    [0, sideM],
    [0, 0],
  ];
  return buildWay(
    corners.map(([x, y]) => [eastM + x, northM + y]),
    tags,
  );
}

const escapeXml = text => text.replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`);

const formatTags = tags =>
  Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${escapeXml(value)}"/>`)
    .join('');

/** Writes `features` as OSM XML. A feature's id is its index plus one. */
export async function writeExtract(extractPath, features) {
  const formatNode = (id, offset, tags) => {
    const { lat, lon } = locatePoint(...offset);
    return `<node id="${id}" version="1" lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${formatTags(tags)}</node>`;
  };
  const nodes = [];
  const wayNodes = [];
  const ways = [];
  const wayNodeIds = new Map();

  function addWayNode(offset) {
    if (!wayNodeIds.has(String(offset))) {
      const id = features.length + wayNodes.length + 1;
      wayNodeIds.set(String(offset), id);
      wayNodes.push(formatNode(id, offset, {}));
    }
    return `<nd ref="${wayNodeIds.get(String(offset))}"/>`;
  }

  features.forEach(({ offsets, tags }, index) => {
    if (offsets.length === 1) {
      nodes.push(formatNode(index + 1, offsets[0], tags));
    } else {
      const references = offsets.map(addWayNode).join('');
      ways.push(`<way id="${index + 1}" version="1">${references}${formatTags(tags)}</way>`);
    }
  });
  const lines = ['<osm version="0.6">', ...nodes, ...wayNodes, ...ways, '</osm>'];
  await writeFile(extractPath, lines.join('\n'));
}
