import * as SecureStore from 'expo-secure-store';

// Kept out of backups, so that a token never moves to another phone.
const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Android's store can fail to decrypt. That reads as signed out, and the expenses stay. */
export const readSecret = (key: string): Promise<string | null> =>
  SecureStore.getItemAsync(key, THIS_DEVICE).catch(() => null);

export const writeSecret = (key: string, value: string): Promise<void> =>
  SecureStore.setItemAsync(key, value, THIS_DEVICE);

export const deleteSecret = (key: string): Promise<void> =>
  SecureStore.deleteItemAsync(key, THIS_DEVICE);
