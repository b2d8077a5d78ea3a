import {createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID} from 'node:crypto';

import {TAG_BYTE_LENGTH, type CryptoService} from '../../../core/cryptography';

export const nodeCrypto: CryptoService = {
  getRandomBytes: byteLength => new Uint8Array(randomBytes(byteLength)),
  createUuid: () => randomUUID(),

  async encrypt(plaintext, {key, nonce, associatedData}) {
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associatedData);
    return new Uint8Array(Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]));
  },

  async decrypt(ciphertext, {key, nonce, associatedData}) {
    const decipher = createDecipheriv('aes-256-gcm', key, nonce, {authTagLength: TAG_BYTE_LENGTH});
    decipher.setAAD(associatedData).setAuthTag(ciphertext.subarray(-TAG_BYTE_LENGTH));
    return new Uint8Array(Buffer.concat([decipher.update(ciphertext.subarray(0, -TAG_BYTE_LENGTH)), decipher.final()]));
  },

  createSha256() {
    const hash = createHash('sha256');
    return {update: bytes => void hash.update(bytes), digestHex: () => hash.digest('hex')};
  },
};
