import type { Bounds } from '@northstep/core';
import { feature, featuresContaining } from '@rapideditor/country-coder';
import type { MultiPolygon } from 'geojson';

type RegionFeature = ReturnType<typeof featuresContaining>[number];

/** Above every OpenStreetMap id, so that the boundaries can be read together with an extract. */
const FIRST_OBJECT_ID = 100_000_000_000;

/** Valhalla looks up access rules by these names, which differ from country-coder's. */
const ACCESS_RULE_NAMES: Record<string, string> = {
  CN: 'China',
  DK: 'Denmark',
  IE: 'Ireland',
  NL: 'Netherlands',
  TH: 'ประเทศไทย',
  TR: 'Türkiye',
  US: 'United States',
};

/**
 * Valhalla has no tag for the driving side: it looks up `name` in a list that spells about twenty
 * left-hand countries differently. This entry of the list has no access rules of its own.
 */
const LEFT_HAND_TRAFFIC_NAME = 'Anguilla';

const escapeOplText = (text: string) =>
  text.replace(/[^a-z\d]/giu, character => `%${character.codePointAt(0)!.toString(16)}%`);

function formatBoundaryTags({ properties }: RegionFeature): string | null {
  const countryCode = properties.isoStatus === 'official' ? properties.iso1A2 : properties.country;
  if (!countryCode) {
    return null;
  }
  const tags = {
    type: 'boundary',
    boundary: 'administrative',
    admin_level: '2',
    'ISO3166-1': countryCode,
    // Of two overlapping boundaries Valhalla applies the one whose name sorts last: the extract's.
    name: properties.driveSide === 'left' ? LEFT_HAND_TRAFFIC_NAME : `(${countryCode})`,
    'name:en': ACCESS_RULE_NAMES[countryCode] ?? feature(countryCode)!.properties.nameEn,
  };
  return Object.entries(tags)
    .map(([key, value]) => `${key}=${escapeOplText(value)}`)
    .join(',');
}

function findRegions({ west, south, east, north }: Bounds): RegionFeature[] {
  const boxes: [number, number, number, number][] =
    west <= east
      ? [[west, south, east, north]]
      : [
          [west, south, 180, north],
          [-180, south, east, north],
        ];
  const regions = new Set(boxes.flatMap(box => featuresContaining(box)));
  return [...regions].filter(region => region.geometry);
}

/** Returns simplified boundaries of the countries that intersect `coverage`, in OPL format. */
export function formatCountryBoundaries(coverage: Bounds): string {
  const nodeLines: string[] = [];
  const wayLines: string[] = [];
  const relationLines: string[] = [];

  function addRing(ring: number[][]): string {
    const nodeIds = ring.slice(1).map(([lon, lat]) => {
      const nodeId = `n${FIRST_OBJECT_ID + nodeLines.length}`;
      nodeLines.push(`${nodeId} x${lon} y${lat}`);
      return nodeId;
    });
    const wayId = `w${FIRST_OBJECT_ID + wayLines.length}`;
    wayLines.push(`${wayId} Tboundary=administrative N${[...nodeIds, nodeIds[0]].join(',')}`);
    return wayId;
  }

  for (const region of findRegions(coverage)) {
    const tags = formatBoundaryTags(region);
    if (tags) {
      const members = (region.geometry as MultiPolygon).coordinates.flatMap(rings =>
        rings.map((ring, index) => `${addRing(ring)}@${index === 0 ? 'outer' : 'inner'}`),
      );
      const relationId = `r${FIRST_OBJECT_ID + relationLines.length}`;
      relationLines.push(`${relationId} T${tags} M${members.join(',')}`);
    }
  }
  return [...nodeLines, ...wayLines, ...relationLines].join('\n');
}
