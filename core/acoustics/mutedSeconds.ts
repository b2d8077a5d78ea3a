import {MIN_LEVEL_DB} from './bands';
import type {LevelSeries} from './levelSeries';

/** A real room's LAeq can be at the lower clamp, but with its rumble its LCeq is not. */
const MUTED_LCEQ_TENTHS = MIN_LEVEL_DB * 10;

/** Gives muted seconds the lowest LAeq of the others, so that they do not lower the background. */
export function fillMutedSeconds(series: LevelSeries): LevelSeries {
  const {lceq} = series;
  if (!lceq.includes(MUTED_LCEQ_TENTHS)) return series;
  const laeq = series.laeq.slice();
  let lowestTenths = Infinity;
  for (let index = 0; index < laeq.length; index++) {
    if (lceq[index] !== MUTED_LCEQ_TENTHS && laeq[index] < lowestTenths) lowestTenths = laeq[index];
  }
  if (lowestTenths === Infinity) return series;
  for (let index = 0; index < laeq.length; index++) if (lceq[index] === MUTED_LCEQ_TENTHS) laeq[index] = lowestTenths;
  return {...series, laeq};
}
