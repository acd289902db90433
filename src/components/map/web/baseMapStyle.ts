import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';

import type { MapColors } from '@/theme/mapColors';

export const TILE_SOURCE_ID = 'base';
const GRID_IMAGE_ID = 'grid';
const MAX_TILE_ZOOM = 16;
/** From this zoom on, land outside the imported regions has no features to draw. */
const GRID_MIN_ZOOM = 10;

interface BaseMapOptions {
  apiUrl: string;
  colors: MapColors;
  /** Loaded CSS font families. The style has no `glyphs` URL, so the browser draws the labels. */
  fonts: { regular: string; bold: string };
}

function buildClassFilter(...classNames: string[]): ExpressionSpecification {
  return ['in', ['get', 'class'], ['literal', classNames]];
}

/** The line width in pixels for each road class, plus `extraWidth`. */
function buildRoadWidth(extraWidth: number): ExpressionSpecification {
  const buildClassWidth = (
    major: number,
    street: number,
    service: number,
  ): ExpressionSpecification => [
    'match',
    ['get', 'class'],
    ['motorway', 'primary', 'secondary'],
    major + extraWidth,
    'service',
    service + extraWidth,
    street + extraWidth,
  ];
  return [
    'interpolate',
    ['exponential', 1.6],
    ['zoom'],
    10,
    buildClassWidth(1, 0.3, 0),
    15,
    buildClassWidth(8, 5, 2),
    19,
    buildClassWidth(56, 40, 18),
  ];
}

function buildAreaLayers({ colors }: BaseMapOptions): LayerSpecification[] {
  const buildFill = (sourceLayer: string, color: string): FillLayerSpecification => ({
    id: sourceLayer,
    type: 'fill',
    source: TILE_SOURCE_ID,
    'source-layer': sourceLayer,
    paint: { 'fill-color': color, 'fill-antialias': sourceLayer !== 'sea' },
  });
  return [
    // Shows wherever a tile has not loaded.
    { id: 'background', type: 'background', paint: { 'background-color': colors.land } },
    { id: 'background-grid', type: 'background', paint: { 'background-pattern': GRID_IMAGE_ID } },
    buildFill('sea', colors.water),
    buildFill('land', colors.land),
    {
      id: 'land-grid',
      type: 'fill',
      source: TILE_SOURCE_ID,
      'source-layer': 'land',
      minzoom: GRID_MIN_ZOOM,
      paint: { 'fill-pattern': GRID_IMAGE_ID },
    },
    { ...buildFill('land', colors.land), id: 'land-detailed', filter: ['get', 'detailed'] },
    buildFill('park', colors.park),
    buildFill('water', colors.water),
    buildFill('building', colors.building),
  ];
}

function buildLineLayers({ colors }: BaseMapOptions): LayerSpecification[] {
  const line = { type: 'line', source: TILE_SOURCE_ID } as const;
  const street = {
    ...line,
    'source-layer': 'road',
    filter: ['!', buildClassFilter('path', 'rail')] satisfies ExpressionSpecification,
    layout: { 'line-cap': 'round', 'line-join': 'round' } as const,
  };
  return [
    {
      ...line,
      id: 'waterway',
      'source-layer': 'waterway',
      paint: { 'line-color': colors.water, 'line-width': 2 },
    },
    {
      ...line,
      id: 'boundary',
      'source-layer': 'boundary',
      paint: { 'line-color': colors.boundary, 'line-width': 1 },
    },
    {
      ...line,
      id: 'path',
      'source-layer': 'road',
      filter: buildClassFilter('path'),
      paint: {
        'line-color': colors.road,
        'line-opacity': 0.7,
        'line-width': ['interpolate', ['linear'], ['zoom'], 15, 1, 19, 4],
      },
    },
    {
      ...line,
      id: 'rail',
      'source-layer': 'road',
      filter: buildClassFilter('rail'),
      paint: { 'line-color': colors.rail, 'line-width': 1, 'line-opacity': 0.6 },
    },
    {
      ...street,
      id: 'road-casing',
      paint: { 'line-color': colors.roadCasing, 'line-width': buildRoadWidth(1.5) },
    },
    {
      ...street,
      id: 'road',
      paint: { 'line-color': colors.road, 'line-width': buildRoadWidth(0) },
    },
  ];
}

function buildLabelLayers({ colors, fonts }: BaseMapOptions): LayerSpecification[] {
  const symbol = { type: 'symbol', source: TILE_SOURCE_ID } as const;
  const buildPaint = (color: string) => ({
    'text-color': color,
    'text-halo-color': colors.land,
    'text-halo-width': 1.5,
  });
  return [
    {
      ...symbol,
      id: 'road-label',
      'source-layer': 'road',
      minzoom: 13.5,
      filter: ['!', buildClassFilter('path', 'rail', 'service')],
      layout: {
        'symbol-placement': 'line',
        'text-field': ['get', 'name'],
        'text-font': [fonts.regular],
        'text-size': ['interpolate', ['linear'], ['zoom'], 14, 10, 18, 13],
        'text-padding': 8,
      },
      paint: buildPaint(colors.streetLabel),
    },
    {
      ...symbol,
      id: 'city-label',
      'source-layer': 'city_label',
      layout: {
        'symbol-sort-key': ['get', 'rank'],
        'text-field': ['get', 'name'],
        'text-font': [fonts.bold],
        'text-size': ['match', ['get', 'class'], 'city', 13, 11],
        // A map centred on a city has a crosshair or a pin at the label's position.
        'text-offset': [
          'step',
          ['zoom'],
          ['literal', [0, 0]],
          GRID_MIN_ZOOM,
          ['literal', [0, 2.2]],
        ],
        'text-padding': 14,
      },
      paint: buildPaint(colors.cityLabel),
    },
    {
      ...symbol,
      id: 'country-label',
      'source-layer': 'country_label',
      maxzoom: 7,
      // `rank` orders countries by area. At low zoom, the label of a small territory would cover
      // its neighbours.
      filter: ['<=', ['get', 'rank'], ['step', ['zoom'], 115, 3, 175, 5, 999]],
      layout: {
        'symbol-sort-key': ['get', 'rank'],
        'text-field': ['get', 'name'],
        'text-font': [fonts.bold],
        'text-size': 11,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.08,
        'text-max-width': 7,
        'text-padding': 6,
      },
      paint: buildPaint(colors.streetLabel),
    },
  ];
}

/** The MapLibre style that draws the server's vector tiles. */
export function buildBaseMapStyle(options: BaseMapOptions): StyleSpecification {
  return {
    version: 8,
    sources: {
      [TILE_SOURCE_ID]: {
        type: 'vector',
        tiles: [`${options.apiUrl}/geo/tiles/{z}/{x}/{y}.mvt`],
        maxzoom: MAX_TILE_ZOOM,
      },
    },
    layers: [
      ...buildAreaLayers(options),
      ...buildLineLayers(options),
      ...buildLabelLayers(options),
    ],
  };
}
