import fc from 'fast-check';

import {computeCellId, getCellCentre} from '../../../core/geo/cell';

export const PROPERTY_OPTIONS = {seed: 5, numRuns: 300};

// fc.double favours values near zero, so most values come from integers.
const createDegrees = (limit: number) =>
  fc.oneof(
    {weight: 6, arbitrary: fc.integer({min: -limit * 1e7, max: limit * 1e7}).map(value => value / 1e7)},
    fc.double({min: -limit, max: limit, noNaN: true}),
    fc.constantFrom(-limit, limit),
  );

export const positionArbitrary = fc.record({lat: createDegrees(90), lon: createDegrees(180)});

export const boxArbitrary = fc
  .tuple(positionArbitrary, fc.integer({min: -14, max: 9}), fc.integer({min: 1, max: 100}))
  .map(([{lat, lon}, exponent, percent]) => {
    const east = lon + Math.min(359.99, 2 ** exponent);
    return {
      west: lon,
      south: lat,
      east: east > 180 ? east - 360 : east,
      north: Math.min(90, lat + (2 ** exponent * percent) / 50),
    };
  });

export const viewportArbitrary = fc.record({
  lat: createDegrees(70),
  lon: createDegrees(180),
  zoom: fc.integer({min: 20, max: 180}).map(value => value / 10),
  width: fc.integer({min: 320, max: 1000}),
  height: fc.integer({min: 300, max: 1400}),
});

export function createCell(position, avgDb: number, cellCount = 1) {
  const cellId = computeCellId(position);
  const {lat: centreLat, lon: centreLon} = getCellCentre(cellId);
  return {cellId, centreLat, centreLon, avgDb, count: null, lastAt: '2025-03-01T03:00:00.000Z', cellCount};
}
