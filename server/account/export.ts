import {Readable} from 'node:stream';

import type {EntityType} from '../../core/contracts/sync';
import {exportCommunityData} from '../community/accountData';
import type {ServerContext} from '../context';
import {exportMapData} from '../map/accountData';
import {convertRowToRecord, type RecordStore, selectRecordRows} from '../sync/recordRows';
import {listPushTokens} from './pushTokens';
import {formatAccount, loadAccount} from './queries';

const PAGE_SIZE_WITH_SAMPLES = 50;
const PAGE_SIZE_WITHOUT_SAMPLES = 1000;

/** Pages by ID, outside a transaction, so that a slow client holds no database connection. */
async function* serialiseRecords(store: RecordStore, entityType: EntityType, hasSamples: boolean) {
  const pageQuery = selectRecordRows(store)
    .$if(hasSamples, query => query.select('samples'))
    .where('entity_type', '=', entityType)
    .orderBy('id')
    .limit(hasSamples ? PAGE_SIZE_WITH_SAMPLES : PAGE_SIZE_WITHOUT_SAMPLES);
  let rows = await pageQuery.execute();
  for (let separator = ''; rows.length > 0; separator = ',') {
    yield separator + rows.map(row => JSON.stringify(convertRowToRecord(store, row))).join(',');
    rows = await pageQuery.where('id', '>', rows[rows.length - 1].id).execute();
  }
}

export async function createExportStream({database, config}: ServerContext, accountId: string, hasSamples: boolean) {
  const store = {database, accountId, wrappingKey: config.wrappingKey};
  const unpagedRecords = await database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async transaction => ({
      account: formatAccount(await loadAccount(transaction, accountId)),
      pushTokens: await listPushTokens(transaction, accountId),
      ...(await exportMapData(transaction, accountId)),
      ...(await exportCommunityData(transaction, accountId)),
    }));

  async function* serialiseExport() {
    // Omits the closing brace, so that the paged arrays continue the same object.
    yield `${JSON.stringify(unpagedRecords).slice(0, -1)},"sessions":[`;
    yield* serialiseRecords(store, 'session', hasSamples);
    yield '],"diaryEntries":[';
    yield* serialiseRecords(store, 'diaryEntry', false);
    yield ']}';
  }
  return Readable.from(serialiseExport(), {objectMode: false});
}
