import * as SecureStore from 'expo-secure-store';

import type { Secrets } from './contracts';

// Kept out of backups, so that a token never moves to another phone.
const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  read: (key) => SecureStore.getItemAsync(key, THIS_DEVICE),
  write: (key, value) => SecureStore.setItemAsync(key, value, THIS_DEVICE),
  remove: (key) => SecureStore.deleteItemAsync(key, THIS_DEVICE),
};
