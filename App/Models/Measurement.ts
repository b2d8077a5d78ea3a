export const LIVE_GRAPH_DURATION_SEC = 60;

export type AudioMode = 'off' | 'continuous' | 'events';

export interface NightPlan {
  nightId: string;
  /** Unix milliseconds. */
  endsAt: number;
}

export interface LiveReading {
  levelDb: number;
  elapsedSec: number;
  /** Null until the first second is complete. */
  minDb: number | null;
  avgLeqDb: number | null;
  maxDb: number;
  hasClipped: boolean;
  /** Up to 60 one-second levels in tenths of a decibel, oldest first. The array changes once a second. */
  recentLevels: readonly number[];
}
