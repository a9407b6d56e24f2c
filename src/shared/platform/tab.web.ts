import type { Tab } from './types';

const KEY = 'currentSite';
const LOCK_KEY = 'openLock';

export const tab: Tab = {
  origin: window.location.origin,
  readSite: () => {
    const id = sessionStorage.getItem(KEY);
    return id === '' ? null : (id ?? undefined);
  },
  keepSite: id => sessionStorage.setItem(KEY, id ?? ''),
  readOpenLock: () => sessionStorage.getItem(LOCK_KEY),
  keepOpenLock: key =>
    key === null
      ? sessionStorage.removeItem(LOCK_KEY)
      : sessionStorage.setItem(LOCK_KEY, key),
  onStorageChange: listener => window.addEventListener('storage', listener),
};
