import * as keychain from 'expo-secure-store';
import { secureStore } from '@/platform/secure-store';

// Only the native module is replaced, so expo-secure-store's own checks of keys and values run.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => items.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) => void items.set(key, value)),
    deleteValueWithKeyAsync: async (key) => void items.delete(key),
  };
});

test('a value is kept in the keychain until it is removed', async () => {
  await secureStore.write('session', '{"token":"abc"}');
  expect(await keychain.getItemAsync('session')).toBe('{"token":"abc"}');
  expect(await secureStore.read('session')).toBe('{"token":"abc"}');

  await secureStore.remove('session');
  expect(await secureStore.read('session')).toBeNull();
});

test('a value can be read while the phone is locked, and stays out of backups', async () => {
  await secureStore.write('session', 'x');

  const native = jest.requireMock('expo-secure-store/build/ExpoSecureStore');
  expect(native.setValueWithKeyAsync).toHaveBeenLastCalledWith('x', 'session', {
    keychainAccessible: native.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
