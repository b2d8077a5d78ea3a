export interface AudioPlayer {
  /** Plays from the start of the file; `onEnd` runs once at its end, and never after `release`. */
  play(onEnd: () => void): void;
  getPositionSec(): Promise<number>;
  /** Stops playback and frees the player. Idempotent. */
  release(): void;
}

export interface AudioPlaybackService {
  loadWavFile(path: string): Promise<AudioPlayer>;
}
