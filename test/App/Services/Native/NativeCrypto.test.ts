import * as nodeLibrary from 'node:crypto';

import fc from 'fast-check';

import {createNativeCrypto} from '../../../../App/Services/Native/NativeCrypto';

// react-native-quick-crypto implements Node's API.
const crypto = createNativeCrypto({...nodeLibrary, Buffer});
const parameters = {
  key: crypto.getRandomBytes(32),
  nonce: crypto.getRandomBytes(12),
  associatedData: Uint8Array.of(1, 2),
};

test('produces the same ciphertext as Web Crypto and decrypts it from a view at an offset', async () => {
  const {subtle} = nodeLibrary.webcrypto;
  const key = await subtle.importKey('raw', parameters.key, 'AES-GCM', false, ['encrypt']);
  const algorithm = {name: 'AES-GCM', iv: parameters.nonce, additionalData: parameters.associatedData};
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({maxLength: 100, size: 'max'}), async plaintext => {
      const ciphertext = await crypto.encrypt(plaintext, parameters);
      expect(ciphertext).toEqual(new Uint8Array(await subtle.encrypt(algorithm, key, plaintext)));
      expect(await crypto.decrypt(Uint8Array.of(0, ...ciphertext).subarray(1), parameters)).toStrictEqual(plaintext);
    }),
    {seed: 1, numRuns: 30, examples: [[new Uint8Array(0)]]},
  );
});

test('rejects altered ciphertext, other associated data and a truncated tag', async () => {
  const ciphertext = await crypto.encrypt(Uint8Array.of(5, 6, 7), parameters);
  const alteredCiphertext = Uint8Array.of(ciphertext[0] ^ 1, ...ciphertext.subarray(1));
  await expect(crypto.decrypt(alteredCiphertext, parameters)).rejects.toThrow('authenticate');
  await expect(crypto.decrypt(ciphertext, {...parameters, associatedData: Uint8Array.of(1)})).rejects.toThrow(
    'authenticate',
  );
  await expect(crypto.decrypt(ciphertext.subarray(0, 12), parameters)).rejects.toThrow(RangeError);
});

test('hashes in parts', () => {
  const hash = crypto.createSha256();
  hash.update(Uint8Array.of(0x61));
  hash.update(Uint8Array.of(0x62, 0x63));
  expect(hash.digestHex()).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});
