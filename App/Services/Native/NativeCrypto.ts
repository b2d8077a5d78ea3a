import type QuickCrypto from 'react-native-quick-crypto';

import {TAG_BYTE_LENGTH, type CryptoService} from '../../../core/cryptography';

const CIPHER_NAME = 'aes-256-gcm';

/** Drops the Buffer prototype, whose `slice` returns a view where Uint8Array's returns a copy. */
const toUint8Array = (bytes: Uint8Array) => new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export function createNativeCrypto(quickCrypto: typeof QuickCrypto): CryptoService {
  return {
    getRandomBytes: byteLength => toUint8Array(quickCrypto.randomBytes(byteLength)),
    createUuid: () => quickCrypto.randomUUID(),

    async encrypt(plaintext, {key, nonce, associatedData}) {
      const cipher = quickCrypto.createCipheriv(CIPHER_NAME, key, nonce);
      cipher.setAAD(quickCrypto.Buffer.from(associatedData));
      const ciphertext = new Uint8Array(plaintext.length + TAG_BYTE_LENGTH);
      // GCM is a stream mode: update returns every byte, and final only computes the tag.
      ciphertext.set(cipher.update(plaintext));
      cipher.final();
      ciphertext.set(cipher.getAuthTag(), plaintext.length);
      return ciphertext;
    },

    async decrypt(ciphertext, {key, nonce, associatedData}) {
      const tagOffset = ciphertext.length - TAG_BYTE_LENGTH;
      if (tagOffset < 0) {
        throw new RangeError(`ciphertext must have at least ${TAG_BYTE_LENGTH} bytes, received ${ciphertext.length}`);
      }
      const decipher = quickCrypto.createDecipheriv(CIPHER_NAME, key, nonce);
      decipher.setAAD(quickCrypto.Buffer.from(associatedData));
      decipher.setAuthTag(quickCrypto.Buffer.from(ciphertext.subarray(tagOffset)));
      const plaintext = decipher.update(ciphertext.subarray(0, tagOffset));
      decipher.final();
      return toUint8Array(plaintext);
    },

    createSha256() {
      const hash = quickCrypto.createHash('sha256');
      return {
        update(bytes) {
          hash.update(bytes);
        },
        digestHex: () => hash.digest('hex'),
      };
    },
  };
}
