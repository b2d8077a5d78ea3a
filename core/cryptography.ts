export const KEY_BYTE_LENGTH = 32;
export const NONCE_BYTE_LENGTH = 12;
export const TAG_BYTE_LENGTH = 16;

export interface CipherParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

interface Sha256Hash {
  update(bytes: Uint8Array): void;
  digestHex(): string;
}

/** The primitives that each platform supplies. */
export interface CryptoService {
  getRandomBytes(byteLength: number): Uint8Array;
  createUuid(): string;
  /** AES-256-GCM. Returns the ciphertext followed by the authentication tag. */
  encrypt(plaintext: Uint8Array, parameters: CipherParameters): Promise<Uint8Array>;
  /** Rejects when authentication fails. */
  decrypt(ciphertext: Uint8Array, parameters: CipherParameters): Promise<Uint8Array>;
  createSha256(): Sha256Hash;
}
