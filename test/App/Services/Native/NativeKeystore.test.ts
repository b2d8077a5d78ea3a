import {createNativeKeystore} from '../../../../App/Services/Native/NativeKeystore';

test('distinguishes an absent secret from a read error', async () => {
  const getGenericPassword = jest
    .fn()
    .mockResolvedValueOnce({password: 'value'})
    .mockResolvedValueOnce(false)
    .mockRejectedValueOnce(new Error('locked'));
  const keystore = createNativeKeystore({getGenericPassword});
  expect(await keystore.getSecret('key')).toBe('value');
  expect(await keystore.getSecret('key')).toBeNull();
  await expect(keystore.getSecret('key')).rejects.toThrow('locked');
  expect(getGenericPassword).toHaveBeenCalledWith({service: 'key'});
});

test('stores a secret for this device only, and rejects when the library reports no write', async () => {
  const library = {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'device-only'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'no-authentication'},
    setGenericPassword: jest.fn().mockResolvedValueOnce({service: 'key'}).mockResolvedValueOnce(false),
  };
  const keystore = createNativeKeystore(library);
  await keystore.setSecret('key', 'value');
  expect(library.setGenericPassword).toHaveBeenCalledWith('key', 'value', {
    service: 'key',
    accessible: 'device-only',
    storage: 'no-authentication',
  });
  await expect(keystore.setSecret('key', 'value')).rejects.toThrow('did not store key');
});
