import fc from 'fast-check';

import {computeCellId, getCellCentre, isValidCellId} from '../../../core/geo/cell';
import {computeDistanceM} from '../../../core/geo/distance';
import {positionArbitrary, PROPERTY_OPTIONS} from './arbitraries';

test('a position in Seoul has its documented cell ID', () => {
  expect(computeCellId({lat: 37.56965, lon: 126.9779})).toBe('41744:111826');
});

test('distances match known values, also across the antimeridian', () => {
  expect(computeDistanceM({lat: 0, lon: 179.5}, {lat: 0, lon: -179.5})).toBeCloseTo(111_195, 0);
  expect(computeDistanceM({lat: 51.5074, lon: -0.1278}, {lat: 48.8566, lon: 2.3522}) / 1000).toBeCloseTo(343.6, 0);
});

test("every position is within 100 m of its cell's centre, which lies in the same valid cell", () => {
  fc.assert(
    fc.property(positionArbitrary, position => {
      const cellId = computeCellId(position);
      const centre = getCellCentre(cellId);
      return computeDistanceM(position, centre) <= 100 && isValidCellId(cellId) && computeCellId(centre) === cellId;
    }),
    {...PROPERTY_OPTIONS, numRuns: 20_000},
  );
});
