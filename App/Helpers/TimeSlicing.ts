/** React Native runs a timer on the next frame at the earliest, so a slice fills most of one frame. */
const TIME_SLICE_MS = 13;

/** Returns a function to await between short steps. It yields to the event loop when due, and rejects once aborted. */
export function createTimeSlicer(signal?: AbortSignal) {
  let sliceStartedAt = Date.now();
  return async function yieldIfDue(): Promise<void> {
    if (signal?.aborted) throw new Error('The task was aborted');
    if (Date.now() - sliceStartedAt < TIME_SLICE_MS) return;
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    sliceStartedAt = Date.now();
  };
}
