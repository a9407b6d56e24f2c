import { Linking } from 'react-native';
import { SECOND } from '../../domain/time';
import { clearSavedFiles } from '../shared/platform/files';
import { useInstances } from '../store/instances';
import { usePreferences } from '../store/preferences';
import { resumeSession } from '../store/session';

/** After this long Sign-in takes over, which says what it is waiting for. */
const RESUME_WITHIN_MS = 2 * SECOND;

/** The address that opened the app, until a navigator has gone there. */
export const startUrl: { current: string | null } = { current: null };

export async function startUp(): Promise<void> {
  void clearSavedFiles();
  [startUrl.current] = await Promise.all([
    Linking.getInitialURL().then(url => url ?? null),
    useInstances.persist.rehydrate(),
    usePreferences.persist.rehydrate(),
  ]);

  const { instances, lastUsedId } = useInstances.getState();
  const instance = instances.find(({ id }) => id === lastUsedId);
  if (!instance) return;
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), RESUME_WITHIN_MS);
  // Sign-in tries again, and shows the cause.
  await resumeSession(instance, patience.signal).catch(() => undefined);
  clearTimeout(timer);
}
