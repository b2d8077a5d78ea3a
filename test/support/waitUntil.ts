import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 2;
const TIMEOUT_MS = 15_000;

/** Returns the first truthy result. Polls on real timers, so it also works under Jest's fake ones. */
export async function waitUntil<Result>(getResult: () => Result | Promise<Result>) {
  for (let elapsedMs = 0; elapsedMs < TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    const result = await getResult();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timeout after ${TIMEOUT_MS} ms waiting for ${String(getResult)}`);
}
