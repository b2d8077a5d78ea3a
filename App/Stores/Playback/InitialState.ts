export interface PlaybackState {
  /** The session that the other fields describe. */
  sessionId: string | null;
  status: 'paused' | 'loading' | 'downloading' | 'playing';
  /** Seconds since the session's start. */
  positionSec: number;
  /** 0 to 1. */
  downloadProgress: number;
  hasSkippedGap: boolean;
  hasSkippedDamage: boolean;
}

export const initialPlaybackState: PlaybackState = {
  sessionId: null,
  status: 'paused',
  positionSec: 0,
  downloadProgress: 0,
  hasSkippedGap: false,
  hasSkippedDamage: false,
};
