import {sql} from 'kysely';

import {MAX_SYNC_CHANGE_COUNT, type SyncResponse} from '../../core/contracts/sync';
import {convertRowToRecord, type RecordStore, selectRecordRows} from './recordRows';

/** Small enough for a slow mobile connection, and larger than any one session's samples. */
const MAX_PAGE_SAMPLE_BYTE_LENGTH = 512 * 1024;

/** Returns a page of the records with `afterRevision < revision <= lastRevision`. */
export async function pullChanges(
  store: RecordStore,
  {afterRevision, lastRevision, excludedIds}: {afterRevision: number; lastRevision: number; excludedIds: string[]},
): Promise<Omit<SyncResponse, 'results'>> {
  if (afterRevision === lastRevision) return {changes: [], cursor: lastRevision, hasMore: false};
  const candidates = selectRecordRows(store)
    .select(['revision', 'samples'])
    .where('revision', '>', afterRevision)
    .where('revision', '<=', lastRevision)
    .where(sql<boolean>`id <> ALL(${excludedIds})`)
    .orderBy('revision')
    .limit(MAX_SYNC_CHANGE_COUNT + 1);
  // octet_length reads no out-of-line value, so samples beyond the page are not loaded.
  const sizedCandidates = store.database
    .selectFrom(candidates.as('candidates'))
    .selectAll()
    .select(sql<number>`count(*) OVER ()`.as('candidate_count'))
    .select(sql<number>`sum(coalesce(octet_length(samples), 0)) OVER (ORDER BY revision)`.as('cumulative_byte_length'));
  const rows = await store.database
    .selectFrom(sizedCandidates.as('sized_candidates'))
    .selectAll()
    .where('cumulative_byte_length', '<=', MAX_PAGE_SAMPLE_BYTE_LENGTH)
    .orderBy('revision')
    .limit(MAX_SYNC_CHANGE_COUNT)
    .execute();
  const lastRow = rows.at(-1);
  const hasMore = lastRow !== undefined && rows.length < lastRow.candidate_count;
  return {
    changes: rows.map(row => convertRowToRecord(store, row)),
    cursor: hasMore ? lastRow.revision : lastRevision,
    hasMore,
  };
}
