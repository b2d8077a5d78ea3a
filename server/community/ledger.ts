import {sql} from 'kysely';

import {DAILY_WRITE_LIMITS, type ContentKind} from '../../core/contracts/community';
import type {Database} from '../database/connection';
import {RateLimitError} from '../errors';

const LIMIT_WINDOW = sql`interval '24 hours'`;
const IDEMPOTENCY_KEY_RETENTION = sql`interval '7 days'`;

function formatDelay(delaySec: number): string {
  const minuteCount = Math.ceil(delaySec / 60);
  return `${Math.floor(minuteCount / 60)} h ${minuteCount % 60} min`;
}

/**
 * Counts a new post or comment against the daily limit and allocates its ID. A repeated `idempotencyKey` returns
 * the earlier ID and counts nothing. The caller holds the account's row lock.
 */
export async function reserveContentId(
  transaction: Database,
  accountId: string,
  kind: ContentKind,
  idempotencyKey: string | undefined,
): Promise<{id: string; isRepeated: boolean}> {
  const entries = transaction.selectFrom('content_ledger').where('account_id', '=', accountId).where('kind', '=', kind);
  const repeatedEntry =
    idempotencyKey &&
    (await entries.select('content_id').where('idempotency_key', '=', idempotencyKey).executeTakeFirst());
  if (repeatedEntry) return {id: repeatedEntry.content_id, isRepeated: true};

  const dailyLimit = DAILY_WRITE_LIMITS[kind];
  const limitingEntry = await entries
    .select(
      sql<number>`ceil(extract(epoch from created_at + ${LIMIT_WINDOW} - clock_timestamp()))::integer`.as('delay_sec'),
    )
    .orderBy('created_at', 'desc')
    .offset(dailyLimit - 1)
    .limit(1)
    .executeTakeFirst();
  if (limitingEntry && limitingEntry.delay_sec > 0) {
    const message = `The limit is ${dailyLimit} ${kind}s in 24 hours. Try again in ${formatDelay(limitingEntry.delay_sec)}.`;
    throw new RateLimitError(message, limitingEntry.delay_sec);
  }

  await transaction
    .deleteFrom('content_ledger')
    .where('account_id', '=', accountId)
    .where('created_at', '<', sql<Date>`now() - ${IDEMPOTENCY_KEY_RETENTION}`)
    .execute();
  const {content_id: id} = await transaction
    .insertInto('content_ledger')
    .values({account_id: accountId, kind, idempotency_key: idempotencyKey})
    .returning('content_id')
    .executeTakeFirstOrThrow();
  return {id, isRepeated: false};
}
