import {VectorTile} from '@mapbox/vector-tile';
import type {Feature} from 'geojson';
import {PbfReader} from 'pbf';

/** Decodes a tile of @mapbox/mvt-fixtures, named `zoom-x-y.mvt`. Each feature gains a `layerName` property. */
export function decodeStreetTile(path: string, bytes: Uint8Array, layerNames: string[]): Feature[] {
  const [zoom, x, y] = (path.match(/\d+/g) ?? []).slice(-3).map(Number);
  const {layers} = new VectorTile(new PbfReader(bytes));
  return layerNames.flatMap(layerName =>
    Array.from({length: layers[layerName]?.length ?? 0}, (_, index): Feature => {
      const {geometry, properties} = layers[layerName].feature(index).toGeoJSON(x, y, zoom);
      const {class: className = '', type = '', name = ''} = properties ?? {};
      return {type: 'Feature', geometry, properties: {layerName, className, type, name}};
    }),
  );
}
