import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';

import type {CipherParameters, CryptoService} from '../../../core/cryptography';

async function runCipher(direction: 'encrypt' | 'decrypt', input: Uint8Array, parameters: CipherParameters) {
  const {key, nonce, associatedData} = parameters as Record<keyof CipherParameters, BufferSource>;
  const cryptoKey = await crypto.subtle.importKey('raw', key, 'AES-GCM', false, [direction]);
  const algorithm = {name: 'AES-GCM', iv: nonce, additionalData: associatedData};
  return new Uint8Array(await crypto.subtle[direction](algorithm, cryptoKey, input as BufferSource));
}

export const webCrypto: CryptoService = {
  getRandomBytes: byteLength => crypto.getRandomValues(new Uint8Array(byteLength)),
  createUuid: () => crypto.randomUUID(),
  // The phone's cipher reads its input before it returns, so a caller may reuse the buffer at once.
  encrypt: (plaintext, parameters) => runCipher('encrypt', plaintext.slice(), parameters),
  decrypt: (ciphertext, parameters) => runCipher('decrypt', ciphertext.slice(), parameters),
  // Web Crypto has no incremental hash.
  createSha256() {
    const hash = sha256.create();
    return {update: bytes => void hash.update(bytes), digestHex: () => bytesToHex(hash.digest())};
  },
};
