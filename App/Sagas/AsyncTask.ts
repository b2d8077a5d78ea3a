import type {UnknownAction} from '@reduxjs/toolkit';
import {channel} from 'redux-saga';
import {call} from 'typed-redux-saga';

import {forwardActions} from './ActionForwarding';

export interface TaskContext {
  /** Has no effect once the task has ended or been cancelled. */
  dispatch(action: UnknownAction): void;
  /** Aborted when the calling saga is cancelled. */
  signal: AbortSignal;
}

/** Runs a promise-based task that reports progress through callbacks. */
export function* runAsyncTask<Result>(task: (context: TaskContext) => Promise<Result>) {
  const actions = channel<UnknownAction>();
  const controller = new AbortController();
  yield* forwardActions(actions);
  try {
    // typed-redux-saga cannot resolve a generic promise's type.
    return (yield* call(task, {dispatch: actions.put, signal: controller.signal})) as Result;
  } finally {
    actions.close();
    controller.abort();
  }
}
