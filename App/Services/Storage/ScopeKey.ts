import type {Services} from '..';
import {KEY_BYTE_LENGTH} from '../../../core/cryptography';

export class ScopeKeyError extends Error {
  override name = 'ScopeKeyError';
}

export const getScopeKeyName = (accountScope: string) => `scopeKey.${accountScope}`;

/** Returns the scope's key as hex. A key is created only when no key and no database exist. */
export async function loadScopeKey(
  {keystore, crypto}: Pick<Services, 'keystore' | 'crypto'>,
  accountScope: string,
  hasDatabase: boolean,
): Promise<string> {
  const keyName = getScopeKeyName(accountScope);
  try {
    const storedKeyHex = await keystore.getSecret(keyName);
    if (storedKeyHex) return storedKeyHex;
    if (hasDatabase) throw new Error('the database exists but its key is absent');
    const keyHex = Array.from(crypto.getRandomBytes(KEY_BYTE_LENGTH), byte => byte.toString(16).padStart(2, '0')).join(
      '',
    );
    await keystore.setSecret(keyName, keyHex);
    return keyHex;
  } catch (error) {
    throw new ScopeKeyError(`Cannot load ${keyName}: ${String(error)}`);
  }
}
