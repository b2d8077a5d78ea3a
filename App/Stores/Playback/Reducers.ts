import {createReducer} from '@reduxjs/toolkit';

import {
  pausePlayback,
  setPlaybackPosition,
  startPlayback,
  stopPlayback,
  updatePlayback,
  type PlaybackRequest,
} from './Actions';
import {initialPlaybackState, type PlaybackState} from './InitialState';

const applyRequest = (state: PlaybackState, {sessionId, startSec}: PlaybackRequest): PlaybackState => ({
  ...(state.sessionId === sessionId ? state : initialPlaybackState),
  sessionId,
  positionSec: Math.max(0, Math.floor(startSec)),
});

export const playbackReducer = createReducer(initialPlaybackState, builder =>
  builder
    .addCase(startPlayback, (state, {payload}) => ({...applyRequest(state, payload), status: 'loading'}))
    .addCase(setPlaybackPosition, (state, {payload}) => applyRequest(state, payload))
    .addCase(pausePlayback, state => ({...state, status: 'paused'}))
    .addCase(stopPlayback, () => initialPlaybackState)
    .addCase(updatePlayback, (state, {payload}) => ({...state, ...payload})),
);
