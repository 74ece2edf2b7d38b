import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { MapColors } from '@northstep/mobile/src/services/map';
import { BASEMAP_FILE_NAME } from './basemapFile';

export const LINES_ID = 'lines';

const BASEMAP_ID = 'basemap';
const MAJOR_ROADS = ['motorway', 'trunk', 'primary', 'secondary'];
const PATHS = ['footway', 'path', 'cycleway', 'steps', 'track', 'bridleway'];
const MINOR_ROADS = [
  ...MAJOR_ROADS.map(highway => `${highway}_link`),
  'tertiary',
  'tertiary_link',
  'residential',
  'unclassified',
  'living_street',
  'pedestrian',
];
const NAMED_ROADS = [...MAJOR_ROADS, ...MINOR_ROADS];

function matchTag(key: string, values: string[]): ExpressionSpecification {
  return ['in', ['get', key], ['literal', values]];
}

/** Tunnels are left out, so that they do not cross the buildings above them. */
function matchSurfaceWay(key: string, values: string[]): ExpressionSpecification {
  return [
    'all',
    ['==', ['geometry-type'], 'LineString'],
    matchTag(key, values),
    ['!=', ['get', 'tunnel'], 'yes'],
  ];
}

/** `widthPx` applies at MapLibre zoom 16. It grows more slowly than the map's scale. */
function scaleWidth(widthPx: number): ExpressionSpecification {
  return [
    'interpolate',
    ['exponential', 1.5],
    ['zoom'],
    11,
    widthPx / 12,
    16,
    widthPx,
    20,
    widthPx * 6,
  ];
}

function buildFillLayer(
  id: string,
  color: string,
  filter: ExpressionSpecification,
): LayerSpecification {
  return {
    id,
    type: 'fill',
    source: BASEMAP_ID,
    filter: ['all', ['==', ['geometry-type'], 'Polygon'], filter],
    paint: { 'fill-color': color },
  };
}

function buildWayLayer(
  id: string,
  filter: ExpressionSpecification,
  {
    color,
    width,
    opacity = 1,
  }: { color: string; width: ExpressionSpecification | number; opacity?: number },
): LayerSpecification {
  return {
    id,
    type: 'line',
    source: BASEMAP_ID,
    filter,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width, 'line-opacity': opacity },
  };
}

function buildBasemapLayers(colors: MapColors): LayerSpecification[] {
  const isWater: ExpressionSpecification = [
    'any',
    matchTag('natural', ['water']),
    matchTag('waterway', ['riverbank']),
  ];
  const isGreen: ExpressionSpecification = [
    'any',
    matchTag('natural', ['wood', 'scrub']),
    ['has', 'leisure'],
    ['has', 'landuse'],
  ];
  const buildRoadLayer = (id: string, highways: string[], widthPx: number) =>
    buildWayLayer(id, matchSurfaceWay('highway', highways), {
      color: colors.road,
      width: scaleWidth(widthPx),
    });

  return [
    { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
    buildFillLayer('parks', colors.park, isGreen),
    buildFillLayer('water', colors.water, isWater),
    buildWayLayer('waterways', matchSurfaceWay('waterway', ['river', 'canal', 'stream']), {
      color: colors.water,
      width: scaleWidth(6),
    }),
    buildFillLayer('buildings', colors.building, ['has', 'building']),
    buildWayLayer('railways', matchSurfaceWay('railway', ['rail', 'tram', 'light_rail']), {
      color: colors.label,
      width: 1,
      opacity: 0.12,
    }),
    {
      ...buildWayLayer('paths', matchSurfaceWay('highway', PATHS), {
        color: colors.label,
        width: ['interpolate', ['linear'], ['zoom'], 14, 0.5, 18, 1.5],
        opacity: 0.2,
      }),
      minzoom: 13.5,
    },
    buildRoadLayer('service-roads', ['service'], 4),
    buildRoadLayer('minor-roads', MINOR_ROADS, 10),
    buildRoadLayer('major-roads', MAJOR_ROADS, 14),
    {
      id: 'street-names',
      type: 'symbol',
      source: BASEMAP_ID,
      minzoom: 13,
      filter: matchSurfaceWay('highway', NAMED_ROADS),
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 320,
        'text-field': ['get', 'name'],
        // Without a `glyphs` URL in the style, MapLibre draws text with these local fonts.
        'text-font': ['Roboto', 'Helvetica', 'Arial'],
        'text-size': ['interpolate', ['linear'], ['zoom'], 14, 11, 18, 13],
        'text-padding': 12,
      },
      paint: { 'text-color': colors.label, 'text-halo-color': colors.land, 'text-halo-width': 1.2 },
    },
  ];
}

/** `lines` holds the app's Line elements, with the properties color, widthPt and zIndex. */
export function buildMapStyle(
  colors: MapColors,
  lines: GeoJSON.FeatureCollection,
): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      [BASEMAP_ID]: { type: 'geojson', data: `${window.origin}/${BASEMAP_FILE_NAME}`, maxzoom: 16 },
      [LINES_ID]: { type: 'geojson', data: lines, tolerance: 0 },
    },
    layers: [
      ...buildBasemapLayers(colors),
      {
        id: LINES_ID,
        type: 'line',
        source: LINES_ID,
        layout: { 'line-cap': 'round', 'line-join': 'round', 'line-sort-key': ['get', 'zIndex'] },
        paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'widthPt'] },
      },
    ],
  };
}
