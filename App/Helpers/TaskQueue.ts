/** Returns a function that runs tasks one at a time, in call order. A failed task does not affect the next. */
export function createTaskQueue() {
  let queueTail: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  };
}
