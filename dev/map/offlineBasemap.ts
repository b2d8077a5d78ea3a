import type {Feature, FeatureCollection} from 'geojson';
import type {ExpressionSpecification, LayerSpecification, StyleSpecification} from 'maplibre-gl';
import {feature as convertTopology} from 'topojson-client';
import countriesUrl from 'world-atlas/countries-110m.json?url';

import {FontFamilies} from '../../App/Theme';
import {decodeStreetTile} from './streetTiles';

// Chicago, derived from OpenStreetMap (ODbL). Country outlines are from Natural Earth (public domain).
const TILE_URLS = import.meta.glob<string>('../../node_modules/@mapbox/mvt-fixtures/real-world/chicago/*.mvt', {
  query: '?url&no-inline',
  import: 'default',
  eager: true,
  exhaustive: true,
});
/** Water and labels are drawn above the shading, so that the city stays recognisable. */
export const FIRST_TOP_LAYER_ID = 'water-top';
const LAYER_NAMES = ['landuse', 'water', 'road', 'road_label', 'place_label'];
const UNDRAWN_CLASSES = ['parking', 'pitch', 'school', 'service', 'pedestrian', 'grass'];

const LIGHT_COLOURS = {
  land: '#E9ECEA',
  park: '#DFE8DC',
  water: '#B5D9E8',
  road: '#FFFFFF',
  motorway: '#C3C8CB',
  rail: '#A9B0B4',
  label: '#2B3438',
  halo: '#FFFFFFD9',
};
const DARK_COLOURS = {
  land: '#171D20',
  park: '#18241F',
  water: '#0B2A38',
  road: '#3D484D',
  motorway: '#5A666C',
  rail: '#4A555A',
  label: '#E1E8EA',
  halo: '#0E1315D9',
};

async function loadStreets(): Promise<FeatureCollection> {
  const tiles = Object.entries(TILE_URLS).map(async ([path, url]) =>
    decodeStreetTile(path, new Uint8Array(await (await fetch(url)).arrayBuffer()), LAYER_NAMES),
  );
  const features = (await Promise.all(tiles))
    .flat()
    .filter(({properties}) => !UNDRAWN_CLASSES.includes(properties?.className));
  return {type: 'FeatureCollection', features};
}

/** The atlas is spherical: on a plane, a ring that crosses the antimeridian would span the whole world. */
function unwrapRings({geometry}: Feature) {
  if (geometry.type !== 'MultiPolygon') return;
  for (const ring of geometry.coordinates.flat()) {
    for (let index = 1; index < ring.length; index++) {
      ring[index][0] -= 360 * Math.round((ring[index][0] - ring[index - 1][0]) / 360);
    }
  }
}

async function loadCountries(): Promise<FeatureCollection> {
  const topology: Parameters<typeof convertTopology>[0] = await (await fetch(countriesUrl)).json();
  const countries = convertTopology(topology, topology.objects.countries) as FeatureCollection;
  countries.features.forEach(unwrapRings);
  return countries;
}

function selectFeatures(layerName: string, values: string[] = [''], property = 'className') {
  const filter: ExpressionSpecification = [
    'all',
    ['==', ['get', 'layerName'], layerName],
    ['in', ['get', property], ['literal', values]],
  ];
  return {id: `${layerName}-${values[0]}`, source: 'streets', filter};
}

const createRoadLayer = (classNames: string[], colour: string, width: number, minzoom: number): LayerSpecification => ({
  ...selectFeatures('road', classNames),
  type: 'line',
  minzoom,
  layout: {'line-cap': 'round', 'line-join': 'round'},
  paint: {
    'line-color': colour,
    'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], 9, width / 3, 13, width, 17, width * 8],
  },
});

function createLayers(colours: typeof LIGHT_COLOURS): LayerSpecification[] {
  const paint = {'text-color': colours.label, 'text-halo-color': colours.halo, 'text-halo-width': 1.3};
  const font = {'text-font': [FontFamilies.regular], 'text-field': ['get', 'name'] as ExpressionSpecification};
  return [
    {id: 'sea', type: 'background', paint: {'background-color': colours.water}},
    {id: 'land', type: 'fill', source: 'countries', paint: {'fill-color': colours.land}},
    {
      id: 'borders',
      type: 'line',
      source: 'countries',
      maxzoom: 8,
      paint: {'line-color': colours.rail, 'line-width': 0.5},
    },
    {...selectFeatures('landuse', ['park', 'cemetery', 'wood']), type: 'fill', paint: {'fill-color': colours.park}},
    {...selectFeatures('water'), type: 'fill', paint: {'fill-color': colours.water}},
    createRoadLayer(['street', 'street_limited', 'link'], colours.road, 1.1, 11),
    createRoadLayer(['primary', 'secondary', 'tertiary'], colours.road, 2.6, 8),
    createRoadLayer(['major_rail'], colours.rail, 0.4, 11),
    createRoadLayer(['motorway_link'], colours.motorway, 1.2, 11),
    createRoadLayer(['motorway', 'trunk'], colours.motorway, 3, 6),
    {
      ...selectFeatures('water'),
      id: FIRST_TOP_LAYER_ID,
      type: 'fill',
      paint: {'fill-color': colours.water, 'fill-opacity': 0.8},
    },
    {
      ...selectFeatures('road_label', ['street']),
      type: 'symbol',
      minzoom: 14.5,
      layout: {...font, 'text-size': 11, 'symbol-placement': 'line'},
      paint,
    },
    {
      ...selectFeatures('road_label', ['primary', 'secondary', 'tertiary', 'motorway', 'trunk']),
      type: 'symbol',
      minzoom: 13.5,
      layout: {...font, 'text-size': 12, 'symbol-placement': 'line'},
      paint,
    },
    {
      ...selectFeatures('place_label', ['neighbourhood', 'suburb', 'town'], 'type'),
      type: 'symbol',
      minzoom: 10.5,
      maxzoom: 14.5,
      layout: {...font, 'text-size': 11, 'text-max-width': 7, 'text-padding': 14},
      paint,
    },
    {
      ...selectFeatures('place_label', ['city'], 'type'),
      type: 'symbol',
      maxzoom: 10.5,
      layout: {...font, 'text-size': 16},
      paint,
    },
  ];
}

/** Streets of Chicago on the world's countries, from files in node_modules. */
export async function loadOfflineStyle(isDark: boolean): Promise<StyleSpecification> {
  const [streets, countries] = await Promise.all([loadStreets(), loadCountries()]);
  return {
    version: 8,
    sources: {
      streets: {type: 'geojson', data: streets, maxzoom: 14},
      countries: {type: 'geojson', data: countries, maxzoom: 8},
    },
    layers: createLayers(isDark ? DARK_COLOURS : LIGHT_COLOURS),
  };
}
