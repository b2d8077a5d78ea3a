import type {RootState} from '..';
import {initialPlaybackState} from './InitialState';

export const selectPlayback = ({playback}: RootState, sessionId: string) =>
  playback.sessionId === sessionId ? playback : initialPlaybackState;

/** Also true while the audio is loading. */
export const selectIsPlaying = (state: RootState, sessionId: string) =>
  selectPlayback(state, sessionId).status !== 'paused';

export function selectPlaybackCursorSec(state: RootState, sessionId: string): number | null {
  const {positionSec} = selectPlayback(state, sessionId);
  return positionSec > 0 || selectIsPlaying(state, sessionId) ? positionSec : null;
}
