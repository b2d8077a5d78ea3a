import type {SyncRequest} from '../../../core/contracts/sync';
import type {SyncProgress} from '../../Models/SyncStatus';
import type {ScopedBackend} from '../Backend/BackendClient';
import {exchangeChanges} from '../Backend/SyncApi';
import type {ScopeStorage} from '../Storage/ScopeStorage';
import {applySyncResponse} from './IncomingRecords';
import {readPendingChanges} from './OutgoingChanges';
import {countRecords, getSyncPosition} from './SyncRepository';

interface RecordSyncOptions {
  signal?: AbortSignal;
  onProgress?(progress: SyncProgress): void;
  /** Runs after each committed batch that held a record. */
  onDataChange?(): void;
}

const senderByStorage = new WeakMap<ScopeStorage, SyncRequest['sender']>();

/** Numbers the requests of this launch, so that the server can refuse a timed-out push that arrives after a later one. */
function advanceSender(storage: ScopeStorage) {
  const {id, sequenceNumber} = senderByStorage.get(storage) ?? {id: storage.crypto.createUuid(), sequenceNumber: 0};
  const sender = {id, sequenceNumber: sequenceNumber + 1};
  senderByStorage.set(storage, sender);
  return sender;
}

/** Pushes and pulls sessions and diary entries until neither side has more. Safe to repeat after any failure. */
export async function syncRecords(storage: ScopeStorage, backend: ScopedBackend, options: RecordSyncOptions = {}) {
  const {database} = storage;
  const initialPendingCount = await countRecords(database, 'pending');
  let {cursor} = await getSyncPosition(database);
  let sentCount = 0;
  let receivedCount = 0;

  for (let hasMore = true; ;) {
    const changes = await database.runTransaction(readPendingChanges);
    if (changes.length > 0) {
      const totalCount = Math.max(initialPendingCount, sentCount + changes.length);
      options.onProgress?.({phase: 'sending', completedCount: sentCount, totalCount});
    } else if (hasMore) {
      const phase = receivedCount > 0 ? 'receiving' : 'checking';
      options.onProgress?.({phase, completedCount: receivedCount, totalCount: null});
    } else {
      return;
    }

    const response = await exchangeChanges(backend, {cursor, changes, sender: advanceSender(storage)}, options.signal);
    await applySyncResponse(storage, response);
    if (changes.length + response.changes.length > 0) options.onDataChange?.();
    sentCount += changes.length;
    receivedCount += response.changes.length;
    ({cursor, hasMore} = response);
  }
}
