import type { SecureStorage } from './types';

/** A browser has no secure storage, so a token lasts only as long as its tab. */
export const secureStorage: SecureStorage = {
  get: async key => sessionStorage.getItem(key),
  set: async (key, value) => sessionStorage.setItem(key, value),
  remove: async key => sessionStorage.removeItem(key),
};
