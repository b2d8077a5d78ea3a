import type {FastifyBaseLogger} from 'fastify';
import {sql} from 'kysely';

import {retainDeletedAccountTokens} from '../auth/refreshTokens';
import {deleteCommunityData} from '../community/accountData';
import type {ServerContext} from '../context';
import {unwrapSecret} from '../cryptography';
import type {Database} from '../database/connection';
import {deleteMapData} from '../map/accountData';
import {runAccountTransaction} from './queries';

const AUDIO_PARTS_PER_STATEMENT = 256;

/** As one cascading statement, gigabytes of audio could outlast the connection's inactivity timeout. */
async function deleteAudioParts(transaction: Database, accountId: string): Promise<void> {
  const {numAffectedRows} = await sql`
    DELETE FROM audio_parts WHERE (account_id, upload_id, part_index) IN (
      SELECT account_id, upload_id, part_index FROM audio_parts
      WHERE account_id = ${accountId} LIMIT ${AUDIO_PARTS_PER_STATEMENT}
    )
  `.execute(transaction);
  if (numAffectedRows) await deleteAudioParts(transaction, accountId);
}

export async function deleteAccount(
  {database, config, identityProviders}: ServerContext,
  accountId: string,
  log: FastifyBaseLogger,
): Promise<void> {
  const {provider, wrapped_grant} = await runAccountTransaction(database, accountId, async (transaction, account) => {
    // The slow step comes before the locks on posts and cells, for which other members wait.
    await deleteAudioParts(transaction, accountId);
    await deleteCommunityData(transaction, accountId);
    await deleteMapData(transaction, accountId);
    await retainDeletedAccountTokens(transaction, accountId);
    await transaction.deleteFrom('accounts').where('id', '=', accountId).execute();
    return account;
  });
  if (!wrapped_grant) return;
  try {
    const grant = unwrapSecret(config.wrappingKey, wrapped_grant, accountId).toString();
    await identityProviders[provider]?.revokeGrant?.(grant);
  } catch (error) {
    log.warn({err: error, provider}, 'grant revocation failed');
  }
}
