import {setTimeout} from 'node:timers/promises';

import type {Server} from '../context';
import type {Database} from '../database/connection';
import {processDirtyTiles} from './rollUps';

const POLL_INTERVAL_MS = 250;
const FAILURE_DELAY_MS = 2000;

/** Every instance polls the queue; an advisory lock lets one process it at a time. */
export function registerTileWorker(app: Server, database: Database): void {
  const controller = new AbortController();
  const {signal} = controller;
  let completion: Promise<void> | undefined;

  const waitUnlessClosing = (delayMs: number) => setTimeout(delayMs, undefined, {signal}).catch(() => undefined);

  async function runWorker() {
    let isFailing = false;
    while (!signal.aborted) {
      try {
        if (!(await processDirtyTiles(database))) await waitUnlessClosing(POLL_INTERVAL_MS);
        isFailing = false;
      } catch (error) {
        // Logs once per outage.
        if (!isFailing) app.log.warn({err: error}, 'Rebuilding map tiles failed');
        isFailing = true;
        await waitUnlessClosing(FAILURE_DELAY_MS);
      }
    }
  }

  app.addHook('onReady', async () => {
    completion = runWorker();
  });
  app.addHook('onClose', async () => {
    controller.abort();
    await completion;
  });
}
