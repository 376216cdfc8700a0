import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore } from '../service-adapters';

/** A token refresh can finish after the screen has locked, and no backup carries a token to another device. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A key may hold only letters, digits, `.`, `-` and `_`. */
export const nativeSecureStore: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
