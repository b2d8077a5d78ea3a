import fc from 'fast-check';

import {computeLeq} from '../../../core/acoustics/statistics';
import {clusterCells} from '../../../core/geo/clustering';
import {offsetPosition} from '../../../core/geo/distance';
import {unprojectFromScreen} from '../../../core/geo/viewport';
import {createRandom} from '../../../dev/sound/random';
import {createCell, PROPERTY_OPTIONS, viewportArbitrary} from './arbitraries';

const VIEWPORT = {lat: 0.00045, lon: 0.00045, zoom: 17, width: 430, height: 780};

const computeMeanLevel = items =>
  computeLeq(
    items.map(item => item.avgDb),
    items.map(item => item.cellCount),
  );
const countCells = items => items.reduce((sum, item) => sum + item.cellCount, 0);

test('at most 147 clusters keep every visible cell and the total energy', () => {
  fc.assert(
    fc.property(viewportArbitrary, fc.nat(), (viewport, seed) => {
      const random = createRandom(seed);
      const cells = Array.from({length: 400}, (_, index) => {
        const {lat, lon} = unprojectFromScreen(viewport, {x: random() * viewport.width, y: random() * viewport.height});
        return {
          cellId: String(index),
          centreLat: lat,
          centreLon: lon,
          avgDb: 20 + random() * 110,
          cellCount: 1 + (index % 5),
        };
      });
      const clusters = clusterCells(cells, viewport);
      expect(clusters.length).toBeLessThanOrEqual(147);
      expect(new Set(clusters.map(cluster => cluster.id)).size).toBe(clusters.length);
      expect(countCells(clusters)).toBe(countCells(cells));
      expect(computeMeanLevel(clusters)).toBeCloseTo(computeMeanLevel(cells), 1);
    }),
    PROPERTY_OPTIONS,
  );
});

test('adjacent cells are separate markers at their centres when close, and one energy mean at low zoom', () => {
  const cells = [createCell(VIEWPORT, 40), createCell(offsetPosition(VIEWPORT, -100, 0), 70)];
  expect(clusterCells(cells, VIEWPORT)).toEqual(
    expect.arrayContaining(
      cells.map(cell => ({id: cell.cellId, lat: cell.centreLat, lon: cell.centreLon, avgDb: cell.avgDb, cellCount: 1})),
    ),
  );
  expect(clusterCells(cells, {...VIEWPORT, zoom: 12})).toMatchObject([{avgDb: 67, cellCount: 2}]);
  expect(clusterCells(cells, {...VIEWPORT, lon: 1})).toEqual([]);
});

test('a cluster across the antimeridian stays there', () => {
  const cells = [179.998, -179.997].map(lon => createCell({lat: -16.8, lon}, 50));
  for (const zoom of [2, 3, 9, 10, 11]) {
    const clusters = clusterCells(cells, {...VIEWPORT, lat: -16.8, lon: 179.99, zoom});
    expect(clusters.map(cluster => Math.abs(cluster.lon))).toEqual([expect.closeTo(180, 2)]);
  }
});
