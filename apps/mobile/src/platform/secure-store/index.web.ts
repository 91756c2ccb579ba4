import type { SecureStore } from './types';

/** A browser has no keychain; storage scoped to the server's origin is the nearest thing. */
export const secureStore: SecureStore = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
