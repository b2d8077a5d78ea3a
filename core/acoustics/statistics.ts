import {clamp} from '../clamp';
import type {Band} from '../contracts/enums';
import {classifyBand, MAX_LEVEL_DB, MIN_LEVEL_DB} from './bands';
import type {MeterSecond} from './meter';

export const PEAK_THRESHOLD_DB = 57;
export const FULL_SCALE_AMPLITUDE = 32_768;

export interface LevelCalibration {
  /** The sound pressure level, in dB, of a signal at 0 dBFS. */
  fullScaleDb: number;
  offsetDb: number;
}

export interface LevelStatistics {
  durationSec: number;
  minDb: number;
  maxDb: number;
  avgLeqDb: number;
  peakCount: number;
  band: Band;
  clippedSecondCount: number;
}

export const roundLevel = (levelDb: number): number => Math.round(levelDb * 10) / 10;

export const convertLevelToEnergy = (levelDb: number): number => 10 ** (levelDb / 10);

export const convertEnergyToLevel = (energy: number): number => 10 * Math.log10(energy);

/** Converts a mean square in 16-bit sample units to a calibrated, clamped and rounded level. */
export function computeLevel(meanSquare: number, {fullScaleDb, offsetDb}: LevelCalibration): number {
  const levelDb = convertEnergyToLevel(meanSquare / FULL_SCALE_AMPLITUDE ** 2) + fullScaleDb + offsetDb;
  return roundLevel(clamp(levelDb, MIN_LEVEL_DB, MAX_LEVEL_DB));
}

/** The energy mean, not rounded. `weights`, such as durations, default to 1. */
export function computeLeq(levelsDb: ArrayLike<number>, weights?: ArrayLike<number>): number {
  if (levelsDb.length === 0) throw new RangeError('levelsDb must not be empty');
  let energySum = 0;
  let weightSum = 0;
  for (let index = 0; index < levelsDb.length; index++) {
    const weight = weights ? weights[index] : 1;
    energySum += weight * convertLevelToEnergy(levelsDb[index]);
    weightSum += weight;
  }
  return convertEnergyToLevel(energySum / weightSum);
}

/** Accumulates a session's statistics in constant memory. */
export function createLevelAccumulator() {
  let durationSec = 0;
  let energySum = 0;
  let minDb = MAX_LEVEL_DB;
  let maxDb = MIN_LEVEL_DB;
  let peakCount = 0;
  let clippedSecondCount = 0;

  return {
    addSecond({laeqDb, lafmaxDb, lafminDb, isClipped}: MeterSecond): void {
      durationSec += 1;
      energySum += convertLevelToEnergy(laeqDb);
      // Both extremes include LAeq, which guarantees minDb ≤ avgLeqDb ≤ maxDb.
      minDb = Math.min(minDb, laeqDb, lafminDb ?? laeqDb);
      maxDb = Math.max(maxDb, laeqDb, lafmaxDb);
      if (laeqDb >= PEAK_THRESHOLD_DB) peakCount += 1;
      if (isClipped) clippedSecondCount += 1;
    },

    /** `partialSecondMaxDb` joins `maxDb`. Before the first second, levels are MIN_LEVEL_DB. */
    getStatistics(partialSecondMaxDb = MIN_LEVEL_DB): LevelStatistics {
      const avgLeqDb = durationSec > 0 ? roundLevel(convertEnergyToLevel(energySum / durationSec)) : MIN_LEVEL_DB;
      return {
        durationSec,
        minDb: Math.min(minDb, avgLeqDb),
        maxDb: Math.max(maxDb, partialSecondMaxDb),
        avgLeqDb,
        peakCount,
        band: classifyBand(avgLeqDb),
        clippedSecondCount,
      };
    },
  };
}
