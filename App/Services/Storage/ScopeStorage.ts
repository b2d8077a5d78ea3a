import type {CryptoService} from '../../../core/cryptography';
import type {FileSystemService} from '../FileSystemService';
import type {Database} from './Database';

export const GUEST_SCOPE = 'guest';

/** The open storage of one account scope. Repository functions take it as their first parameter. */
export interface ScopeStorage {
  /** GUEST_SCOPE or a hashed user ID. */
  accountScope: string;
  directory: string;
  database: Database;
  fileSystem: FileSystemService;
  crypto: CryptoService;
}
