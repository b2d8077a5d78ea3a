import {computeLeq, roundLevel} from '../acoustics/statistics';
import type {MapCell} from '../contracts/map';
import type {Coordinates} from './cell';
import {computeDistanceM} from './distance';

export const AREA_RADIUS_M = 300;

export interface AreaLevel {
  avgDb: number;
  cellCount: number;
}

/**
 * The energy mean of the cells within AREA_RADIUS_M of `centre`, or null when there are none. Cells weigh equally, so
 * one member who measures often does not decide the result.
 */
export function computeAreaLevel(cells: readonly MapCell[], centre: Coordinates): AreaLevel | null {
  const levelsDb = cells
    // Rounding includes the third row, at 300.2 m.
    .filter(cell => Math.round(computeDistanceM(centre, {lat: cell.centreLat, lon: cell.centreLon})) <= AREA_RADIUS_M)
    .map(cell => cell.avgDb);
  return levelsDb.length > 0 ? {avgDb: roundLevel(computeLeq(levelsDb)), cellCount: levelsDb.length} : null;
}
