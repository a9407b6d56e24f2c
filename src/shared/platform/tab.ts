import type { Tab } from './types';

/** A phone runs the app once, so it has no site of its own beside the last used one. */
export const tab: Tab = {
  origin: null,
  readSite: () => undefined,
  keepSite: () => undefined,
  onStorageChange: () => undefined,
};
