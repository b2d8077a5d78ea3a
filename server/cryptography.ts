import {createCipheriv, createDecipheriv, createHash, createHmac, randomBytes} from 'node:crypto';

import {NONCE_BYTE_LENGTH, TAG_BYTE_LENGTH} from '../core/cryptography';

export const computeSha256 = (text: string): Buffer => createHash('sha256').update(text).digest();

export const computeHmac = (key: Buffer, text: string): Buffer => createHmac('sha256', key).update(text).digest();

export const createRandomToken = (): string => randomBytes(32).toString('base64url');

/** AES-256-GCM. Returns nonce, tag and ciphertext; the result unwraps only with the same `ownerId`. */
export function wrapSecret(wrappingKey: Buffer, secret: Buffer, ownerId: string): Buffer {
  const nonce = randomBytes(NONCE_BYTE_LENGTH);
  const cipher = createCipheriv('aes-256-gcm', wrappingKey, nonce).setAAD(Buffer.from(ownerId));
  const ciphertext = Buffer.concat([cipher.update(secret), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]);
}

export function unwrapSecret(wrappingKey: Buffer, wrappedSecret: Buffer, ownerId: string): Buffer {
  const ciphertextOffset = NONCE_BYTE_LENGTH + TAG_BYTE_LENGTH;
  const decipher = createDecipheriv('aes-256-gcm', wrappingKey, wrappedSecret.subarray(0, NONCE_BYTE_LENGTH))
    .setAAD(Buffer.from(ownerId))
    .setAuthTag(wrappedSecret.subarray(NONCE_BYTE_LENGTH, ciphertextOffset));
  return Buffer.concat([decipher.update(wrappedSecret.subarray(ciphertextOffset)), decipher.final()]);
}
