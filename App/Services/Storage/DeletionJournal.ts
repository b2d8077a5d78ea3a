import type {KeyValueStorage} from '../KeyValueStorage';

const STORAGE_KEY = 'accountDeletions';

/** `requested`: the server's answer is unknown. `confirmed`: only the local wipe remains. */
type DeletionState = 'requested' | 'confirmed';

/** Unfinished account deletions by account scope. They are kept outside the scope, so that they outlive its wipe. */
export async function readDeletionStates(storage: KeyValueStorage): Promise<Partial<Record<string, DeletionState>>> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}') as Record<string, DeletionState>;
}

/** A null `state` removes the entry. Never rejects, so that a full disk cannot prevent a deletion. */
export async function writeDeletionState(storage: KeyValueStorage, accountScope: string, state: DeletionState | null) {
  try {
    const states = {...(await readDeletionStates(storage)), [accountScope]: state ?? undefined};
    await storage.setItem(STORAGE_KEY, JSON.stringify(states));
  } catch (error) {
    console.warn(`Cannot write ${STORAGE_KEY}`, error);
  }
}
