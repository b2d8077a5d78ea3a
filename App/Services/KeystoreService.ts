export interface KeystoreService {
  /** Resolves to null only when the secret is absent; a read error rejects. */
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  removeSecret(name: string): Promise<void>;
}
