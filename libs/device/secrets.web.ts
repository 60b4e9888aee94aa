import type { Secrets } from './contracts';

/** A browser has no keychain. Its storage is private to this origin. */
export const secrets: Secrets = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
