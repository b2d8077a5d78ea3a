import {sql} from 'kysely';

import type {SyncChange, SyncRequest, SyncResult} from '../../core/contracts/sync';
import {
  isRejection,
  mergeChanges,
  type MergeOutcome,
  parseChanges,
  type StoredState,
} from '../../core/sync/mergeChanges';
import {runAccountTransaction} from '../account/queries';
import type {Database} from '../database/connection';
import {ApiError} from '../errors';
import {withdrawMapPoints} from '../map/accountData';
import {convertRecordToRow, convertRowToRecord, type RecordStore, selectRecordRows} from './recordRows';

/**
 * Returns the highest of `revisionCount` new revisions. The account row stays locked until the commit, so revisions
 * become visible in order, which a sequence would not guarantee.
 */
export async function allocateRevisions(transaction: Database, accountId: string, revisionCount: number) {
  const {revision} = await transaction
    .updateTable('accounts')
    .set(builder => ({revision: builder('revision', '+', revisionCount)}))
    .where('id', '=', accountId)
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

/** Future stamps are clamped to their arrival time, so a delayed request would otherwise beat its own successor. */
async function advanceSender({database, accountId}: RecordStore, sender: NonNullable<SyncRequest['sender']>) {
  const values = {sequence_number: sender.sequenceNumber, expires_at: sql<Date>`now() + interval '1 day'`};
  await database
    .insertInto('sync_senders')
    .values({account_id: accountId, id: sender.id, ...values})
    .onConflict(conflict =>
      conflict
        .columns(['account_id', 'id'])
        .doUpdateSet(values)
        .where('sync_senders.sequence_number', '<=', sender.sequenceNumber),
    )
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApiError('stale_request', 'body.sender.sequenceNumber: a later push has arrived'),
    );
}

async function loadStoredState(store: RecordStore, changes: SyncChange[]): Promise<StoredState> {
  const recordIds = changes.flatMap(change =>
    change.entityType === 'diaryEntry' && change.data?.sessionId ? [change.id, change.data.sessionId] : [change.id],
  );
  const deletedIds = changes.filter(({data}) => !data).map(({id}) => id);
  const rows = await selectRecordRows(store)
    .where(sql<boolean>`id = ANY(${recordIds})`)
    .union(selectRecordRows(store).where(sql<boolean>`parent_session_id = ANY(${deletedIds})`))
    .execute();
  const mutations = await store.database
    .selectFrom('sync_mutations')
    .select(['record_id as id', 'mutation_id as mutationId', 'status'])
    .where('account_id', '=', store.accountId)
    .where(sql<boolean>`mutation_id = ANY(${changes.map(({mutationId}) => mutationId)})`)
    .execute();
  return {records: rows.map(row => convertRowToRecord(store, row)), mutations};
}

async function saveRecords(store: RecordStore, {writtenRecords, newSamples}: MergeOutcome): Promise<void> {
  const lastRevision = await allocateRevisions(store.database, store.accountId, writtenRecords.length);
  const rows = writtenRecords.map((record, index) => {
    const samples = newSamples.get(record.id);
    return {
      ...convertRecordToRow(store, record),
      account_id: store.accountId,
      revision: lastRevision - writtenRecords.length + index + 1,
      samples: samples ? Buffer.from(samples, 'base64') : null,
    };
  });
  await store.database
    .insertInto('sync_records')
    .values(rows)
    .onConflict(conflict =>
      conflict.columns(['account_id', 'id']).doUpdateSet(({ref}) => ({
        revision: ref('excluded.revision'),
        mutation_id: ref('excluded.mutation_id'),
        updated_at: ref('excluded.updated_at'),
        data: ref('excluded.data'),
        audio_remote_id: ref('excluded.audio_remote_id'),
        samples: sql`CASE WHEN excluded.data IS NOT NULL THEN sync_records.samples END`,
      })),
    )
    .execute();

  const deletedIds = writtenRecords.filter(({data}) => !data).map(({id}) => id);
  if (deletedIds.length === 0) return;
  await store.database
    .deleteFrom('audio_uploads')
    .where('account_id', '=', store.accountId)
    .where('session_id', 'in', deletedIds)
    .execute();
}

async function saveMutations({database, accountId}: RecordStore, {newMutations}: MergeOutcome): Promise<void> {
  const rows = newMutations.map(({id, mutationId, status}) => ({
    account_id: accountId,
    mutation_id: mutationId,
    record_id: id,
    status,
  }));
  await database.insertInto('sync_mutations').values(rows).execute();
}

/** Uses a constant number of statements, whatever the number of changes. Returns the account's new revision. */
export function pushChanges(
  store: RecordStore,
  {changes, sender}: SyncRequest,
): Promise<{results: SyncResult[]; revision: number}> {
  const parsedChanges = parseChanges(changes);
  const validChanges = parsedChanges.filter((change): change is SyncChange => !isRejection(change));
  return runAccountTransaction(store.database, store.accountId, async (transaction, {revision}) => {
    const transactionStore = {...store, database: transaction};
    if (sender) await advanceSender(transactionStore, sender);
    const outcome = mergeChanges(parsedChanges, await loadStoredState(transactionStore, validChanges), Date.now());
    const {results, writtenRecords, newMutations, displacedMapPointIds} = outcome;
    if (writtenRecords.length > 0) await saveRecords(transactionStore, outcome);
    if (newMutations.length > 0) await saveMutations(transactionStore, outcome);
    if (displacedMapPointIds.length > 0) await withdrawMapPoints(transaction, store.accountId, displacedMapPointIds);
    return {results, revision: revision + writtenRecords.length};
  });
}
