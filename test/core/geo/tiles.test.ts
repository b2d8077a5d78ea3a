import fc from 'fast-check';

import {mapCellsQuerySchema} from '../../../core/contracts/map';
import {computeRow} from '../../../core/geo/cell';
import {wrapLongitude} from '../../../core/geo/distance';
import {alignBoxToTiles, computeTileColumn, computeTileSpan, MAX_TILE_LEVEL} from '../../../core/geo/tiles';
import {boxArbitrary, PROPERTY_OPTIONS} from './arbitraries';

test('the level rises when a box spans more than 4,096 tiles', () => {
  const box = {west: 0.0001, south: 0.0001, east: 63.5 * 0.0009, north: 63.5 * 0.0009};
  expect(computeTileSpan(box).tileLevel).toBe(0);
  expect(computeTileSpan({...box, east: 64.5 * 0.0009}).tileLevel).toBe(1);
  expect(computeTileSpan({west: -180, south: -90, east: 180, north: 90}).tileLevel).toBe(MAX_TILE_LEVEL);
});

test('an aligned box is a valid query whose tiles contain each position of the original exactly once', () => {
  fc.assert(
    fc.property(boxArbitrary, fc.integer({min: 1, max: 999}), (box, permille) => {
      const {west, south, east, north} = alignBoxToTiles(box);
      const {bbox} = mapCellsQuerySchema.parse({bbox: [west, south, east, north].join()});
      const {tileLevel, rowRange, columnRanges} = computeTileSpan(bbox);
      const row = computeRow(box.south + ((box.north - box.south) * permille) / 1000) >> tileLevel;
      const lon = wrapLongitude(box.west + (((box.east - box.west + 360) % 360) * permille) / 1000);
      const column = computeTileColumn(lon) >> tileLevel;
      expect(row >= rowRange[0] && row <= rowRange[1]).toBe(true);
      expect(columnRanges.filter(([first, last]) => column >= first && column <= last)).toHaveLength(1);
    }),
    PROPERTY_OPTIONS,
  );
});

test('nearby views share one aligned box', () => {
  const createBox = offset => ({
    west: 10.001 + offset,
    south: 50.001 + offset,
    east: 10.009 + offset,
    north: 50.012 + offset,
  });
  expect(alignBoxToTiles(createBox(0.0004))).toEqual(alignBoxToTiles(createBox(0)));
});
