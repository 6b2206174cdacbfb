import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecretStore } from '../../src/app/device';

// A sync may store a new refresh token after the screen locks. A backup must not copy that token to a second phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A key may contain only letters, digits, `.`, `-` and `_`. */
export const keychain: SecretStore = {
  getSecret: (key) => getItemAsync(key, KEYCHAIN_OPTIONS),
  setSecret: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
  deleteSecret: (key) => deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
