import i18next from 'i18next';
import { Linking } from 'react-native';
import { SECOND } from '../../domain/time';
import { toast } from '../shared/components';
import { clearSavedFiles } from '../shared/platform/files';
import { tab } from '../shared/platform/tab';
import type { Instance } from '../shared/types/instance';
import {
  loadInstances,
  useCurrentSite,
  useInstances,
} from '../store/instances';
import { loadPreferences } from '../store/preferences';
import { resumeSession } from '../store/session';
import { linkingFor, siteNamedIn, stateOfUrl } from './linking';
import { SIGNED_IN } from './screens';

/** After this long Sign-in takes over, which says what it is waiting for. */
const RESUME_WITHIN_MS = 2 * SECOND;

/** The address that opened the app, until a navigator has gone there. */
export const startUrl: { current: string | null } = { current: null };

/** The site that the address is for, and otherwise the one that this tab was on. */
function siteToOpen(url: string | null): Instance | undefined {
  const { instances } = useInstances.getState();
  const current = instances.find(
    ({ id }) => id === useCurrentSite.getState().id,
  );
  const named = siteNamedIn(url);
  const forScreen = stateOfUrl(url, linkingFor(SIGNED_IN)) !== undefined;
  const baseUrl = named ?? (forScreen ? tab.origin : null);
  const linked = [current, ...instances].find(
    each => each?.baseUrl === baseUrl,
  );
  if (named && !linked)
    toast(i18next.t('linkForUnsavedSite', { address: named }));
  return named ? linked : (linked ?? current);
}

export async function startUp(): Promise<void> {
  void clearSavedFiles();
  [startUrl.current] = await Promise.all([
    Linking.getInitialURL().then(url => url ?? null),
    loadInstances(),
    loadPreferences(),
  ]);

  const instance = siteToOpen(startUrl.current);
  useCurrentSite.setState({ id: instance?.id ?? null });
  if (!instance) return;
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), RESUME_WITHIN_MS);
  // Sign-in tries again, and shows the cause.
  await resumeSession(instance, patience.signal).catch(() => undefined);
  clearTimeout(timer);
}
