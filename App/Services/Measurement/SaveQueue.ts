import {createTaskQueue} from '../../Helpers/TaskQueue';
import type {SaveResult} from './SessionWriter';

/** Saves ended sessions in order. A failed save stays queued, with its data, for the next flush. */
export function createSaveQueue() {
  const pendingSaves: (() => Promise<SaveResult>)[] = [];
  const results: SaveResult[] = [];
  const enqueueTask = createTaskQueue();

  async function runPendingSaves() {
    try {
      for (; pendingSaves.length > 0; pendingSaves.shift()) results.push(await pendingSaves[0]());
      return true;
    } catch (error) {
      console.warn('Cannot save the session', error);
      return false;
    }
  }

  /** Resolves to whether every session is saved. */
  const flushSaves = () => enqueueTask(runPendingSaves);

  return {
    results,
    flushSaves,
    enqueueSave(saveSession: () => Promise<SaveResult>) {
      pendingSaves.push(saveSession);
      void flushSaves();
    },
  };
}
