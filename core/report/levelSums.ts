import {MAX_LEVEL_DB} from '../acoustics/bands';
import type {SecondRange} from '../acoustics/events';
import {convertEnergyToLevel, convertLevelToEnergy, roundLevel} from '../acoustics/statistics';

/** Indexed by tenths of a decibel. A lookup is several times cheaper than a power on Hermes. */
export const ENERGY_BY_LEVEL = Float64Array.from({length: MAX_LEVEL_DB * 10 + 1}, (_, tenths) =>
  convertLevelToEnergy(tenths / 10),
);

export function sumEnergy(levelsTenths: Int16Array, {startSec, endSec}: SecondRange): number {
  const energyByLevel = ENERGY_BY_LEVEL;
  let energy = 0;
  for (let index = startSec; index < endSec; index++) energy += energyByLevel[levelsTenths[index]];
  return energy;
}

export const computeMeanLevel = (energy: number, durationSec: number): number =>
  roundLevel(convertEnergyToLevel(energy / durationSec));
