import {createAction} from '@reduxjs/toolkit';

import type {PlaybackState} from './InitialState';

/** Times are seconds since the session's start. */
export interface PlaybackRequest {
  sessionId: string;
  startSec: number;
  endSec?: number;
}

export const startPlayback = createAction<PlaybackRequest>('playback/startPlayback');
export const pausePlayback = createAction('playback/pausePlayback');
/** Also clears the position. */
export const stopPlayback = createAction('playback/stopPlayback');
/** Seeks while paused. */
export const setPlaybackPosition = createAction<PlaybackRequest>('playback/setPlaybackPosition');
export const updatePlayback = createAction<Partial<PlaybackState>>('playback/updatePlayback');
