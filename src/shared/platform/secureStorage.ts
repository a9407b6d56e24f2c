import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';
import type { SecureStorage } from './types';

// The library's default asks for a fingerprint at every read, which a gloved hand cannot give.
const options = { service: 'barrier-access', accessControl: 'none' } as const;

export const secureStorage: SecureStorage = {
  async get(key) {
    // An entry whose key is gone, as after a move to a new phone, can only be replaced.
    const item = await getItem(key, options).catch(() => null);
    return item?.value ?? null;
  },
  async set(key, value) {
    await setItem(key, value, options);
  },
  async remove(key) {
    await deleteItem(key, options);
  },
};
