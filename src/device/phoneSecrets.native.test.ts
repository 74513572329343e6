import { NativeModules } from 'react-native';
import { phoneSecrets } from './phoneSecrets';

const { setGenericPasswordForOptions } = NativeModules.RNKeychainManager;

test('each key holds its own value', async () => {
  await phoneSecrets.setItem('first', 'first value');
  await phoneSecrets.setItem('second', 'second value');
  expect(await phoneSecrets.getItem('first')).toBe('first value');
});

test('a removed key reads as null', async () => {
  await phoneSecrets.setItem('token', 'value');
  await phoneSecrets.removeItem('token');
  expect(await phoneSecrets.getItem('token')).toBeNull();
});

test('an entry stays on this device and needs no prompt', async () => {
  await phoneSecrets.setItem('token', 'value');
  expect(setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a write that the keychain answers with false rejects', async () => {
  setGenericPasswordForOptions.mockResolvedValueOnce(false);
  await expect(phoneSecrets.setItem('token', 'value')).rejects.toThrow('did not store key "token"');
});
