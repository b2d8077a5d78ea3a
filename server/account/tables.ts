import type {Generated} from 'kysely';

import type {IdentityProvider, Role} from '../../core/contracts/enums';

export interface AccountTables {
  accounts: {
    id: string;
    hashed_user_id: string;
    provider: IdentityProvider;
    identity_hmac: Buffer;
    /** What the identity provider needs in order to revoke its authorisation. */
    wrapped_grant: Buffer | null;
    role: Generated<Role>;
    /** The highest revision among the account's sync records. */
    revision: Generated<number>;
    created_at: Generated<Date>;
  };
  /** One sign-in on one device. It expires with its newest refresh token. */
  token_families: {id: string; account_id: string; expires_at: Date};
  refresh_tokens: {
    token_hash: Buffer;
    account_id: string;
    family_id: string;
    /** `previous`: used, but its successor is not. `retired`: its successor has been used too. */
    state: 'current' | 'previous' | 'retired';
    expires_at: Date;
  };
  deleted_account_tokens: {token_hash: Buffer; expires_at: Date};
  auth_nonces: {nonce_hash: Buffer; expires_at: Date};
  push_tokens: {
    token_hash: Buffer;
    account_id: string;
    family_id: string;
    token: string;
    registered_at: Generated<Date>;
  };
}
