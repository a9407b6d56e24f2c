import type { Tab } from './types';

const KEY = 'currentSite';

export const tab: Tab = {
  origin: window.location.origin,
  readSite: () => {
    const id = sessionStorage.getItem(KEY);
    return id === '' ? null : (id ?? undefined);
  },
  keepSite: id => sessionStorage.setItem(KEY, id ?? ''),
  onStorageChange: listener => window.addEventListener('storage', listener),
};
