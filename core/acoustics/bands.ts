import type {Band} from '../contracts/enums';

export const MIN_LEVEL_DB = 20;
export const MAX_LEVEL_DB = 130;

/** `minDb` is inclusive; `maxDb` is exclusive except at MAX_LEVEL_DB. */
export const BAND_RANGES: Record<Band, {minDb: number; maxDb: number}> = {
  quiet: {minDb: MIN_LEVEL_DB, maxDb: 40},
  moderate: {minDb: 40, maxDb: 55},
  loud: {minDb: 55, maxDb: 70},
  very_loud: {minDb: 70, maxDb: MAX_LEVEL_DB},
};

export function classifyBand(levelDb: number): Band {
  if (levelDb < BAND_RANGES.quiet.maxDb) return 'quiet';
  if (levelDb < BAND_RANGES.moderate.maxDb) return 'moderate';
  return levelDb < BAND_RANGES.loud.maxDb ? 'loud' : 'very_loud';
}
