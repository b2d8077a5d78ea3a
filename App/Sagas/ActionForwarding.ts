import type {UnknownAction} from '@reduxjs/toolkit';
import type {TakeableChannel} from 'redux-saga';
import {put, takeEvery} from 'typed-redux-saga';

/** Dispatches the actions that callbacks put on `actionChannel`, until it closes. */
export const forwardActions = (actionChannel: TakeableChannel<UnknownAction>) =>
  takeEvery(actionChannel, function* forwardAction(action) {
    yield* put(action);
  });
