import {CANCEL} from 'redux-saga';

/** Runs `task` with `signal` or, without one, with a signal that aborts when the saga awaiting the result is cancelled. */
export function runAbortable<Result>(
  signal: AbortSignal | undefined,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (signal) return task(signal);
  const controller = new AbortController();
  return Object.assign(task(controller.signal), {[CANCEL]: () => controller.abort()});
}
