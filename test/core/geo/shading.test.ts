import fc from 'fast-check';

import {classifyBand} from '../../../core/acoustics/bands';
import {offsetPosition} from '../../../core/geo/distance';
import {computeShadedAreas} from '../../../core/geo/shading';
import {createRandom} from '../../../dev/sound/random';
import {createCell, PROPERTY_OPTIONS} from './arbitraries';

const createGrid = (origin, size, getLevel) =>
  Array.from({length: size * size}, (_, index) => {
    const [row, column] = [Math.floor(index / size), index % size];
    return createCell(offsetPosition(origin, column * 100.2, row * 100.2), getLevel(row, column));
  });

/** Ray casting. */
const containsCell = ({vertices}, {centreLat, centreLon}) =>
  vertices.filter(
    (vertex, index) => vertex.lon > centreLon && vertex.lat > centreLat !== vertices.at(index - 1).lat > centreLat,
  ).length %
    2 ===
  1;

test('each measured cell lies in exactly one area, of its band, and an unmeasured cell in none', () => {
  const origins = fc.record({lat: fc.integer({min: -70, max: 70}), lon: fc.integer({min: -179, max: 179})});
  fc.assert(
    fc.property(origins, fc.nat(), (origin, seed) => {
      const random = createRandom(seed);
      const grid = createGrid(origin, 10, () => Math.round(35 + random() * 40));
      const cells = grid.filter(() => random() < 0.8).reverse();
      const areas = computeShadedAreas({tileLevel: 0, cells});
      expect(grid.map(cell => areas.filter(area => containsCell(area, cell)).map(area => area.band))).toEqual(
        grid.map(cell => (cells.includes(cell) ? [classifyBand(cell.avgDb)] : [])),
      );
    }),
    {...PROPERTY_OPTIONS, numRuns: 40},
  );
});

test('a pattern with too many areas is shaded on a coarser grid, by energy mean', () => {
  const cells = createGrid({lat: 0.0001, lon: 0.0001}, 40, (row, column) => ((row + column) % 2 ? 30 : 60));
  expect(computeShadedAreas({tileLevel: 0, cells})).toMatchObject([{band: 'loud'}]);
});
