import type {FastifyBaseLogger} from 'fastify';

import {retainDeletedAccountTokens} from '../auth/refreshTokens';
import {deleteCommunityData} from '../community/accountData';
import type {ServerContext} from '../context';
import {unwrapSecret} from '../cryptography';
import {deleteMapData} from '../map/accountData';
import {lockAccount} from './queries';

export async function deleteAccount(
  {database, config, identityProviders}: ServerContext,
  accountId: string,
  log: FastifyBaseLogger,
): Promise<void> {
  const {provider, wrapped_grant} = await database.transaction().execute(async transaction => {
    const account = await lockAccount(transaction, accountId);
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
