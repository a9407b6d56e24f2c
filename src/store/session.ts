import { create } from 'zustand';
import type { Cancel } from '../../domain/clock';
import type { Settings } from '../../domain/settings';
import type { User } from '../../domain/user';
import { createClient } from '../shared/api/client';
import { ApiError } from '../shared/api/errors';
import { keyOf } from '../shared/api/queries';
import { createQueryClient } from '../shared/api/queryClient';
import type { Session } from '../shared/api/session';
import { clearToast } from '../shared/components/Toast';
import { clearSavedFiles } from '../shared/platform/files';
import { followSite } from '../shared/services/followSite';
import {
  forgetLogin,
  readLogin,
  saveLogin,
} from '../shared/services/savedLogins';
import type { Instance } from '../shared/types/instance';
import { setCurrentSite } from './instances';

interface SessionState {
  session: Session | null;
  /** The backend ended the last session, so Sign-in says why it is back. */
  expired: boolean;
  /** Counts sign-ins and sign-outs. Each gets a navigator of its own. */
  generation: number;
}

export const useSessionState = create<SessionState>(() => ({
  session: null,
  expired: false,
  generation: 0,
}));

let tearDown: Cancel | null = null;

function replaceSession(
  session: Session | null,
  expired: boolean,
  siteId: string | null,
): void {
  tearDown?.();
  tearDown = null;
  setCurrentSite(siteId);
  useSessionState.setState(({ generation }) => ({
    session,
    expired,
    generation: generation + 1,
  }));
}

/** `signal` is the asking screen's: a sign-in that it has walked away from starts nothing. */
export async function startSession(
  instance: Instance,
  token: string,
  signal?: AbortSignal,
): Promise<void> {
  const { baseUrl } = instance;
  const asking = createClient({ baseUrl, token, signal });
  // The site's zone must be known before any time is shown.
  const [user, settings] = await Promise.all([
    asking.get<User>('/auth/me'),
    asking.get<Settings>('/settings'),
  ]);
  await saveLogin(instance, { lastUserEmail: user.email, token });
  if (signal?.aborted) return;

  const requests = new AbortController();
  const expire = (): void => {
    if (requests.signal.aborted) return;
    void saveLogin(instance, { lastUserEmail: user.email, token: null });
    replaceSession(null, true, instance.id);
  };
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults(['settings'], { gcTime: Infinity });
  queryClient.setQueryData(keyOf('/settings'), settings);
  const api = createClient({
    baseUrl,
    token,
    signal: requests.signal,
    onUnauthorized: expire,
  });
  const session = { instance, user, api, queryClient };

  replaceSession(session, false, instance.id);
  const stopFollowing = followSite(session, token, expire);
  tearDown = () => {
    requests.abort();
    stopFollowing();
    queryClient.clear();
    clearToast();
    void clearSavedFiles();
  };
}

/** Continues with the saved token, if there is one that the instance still accepts. */
export async function resumeSession(
  instance: Instance,
  signal?: AbortSignal,
): Promise<void> {
  const login = await readLogin(instance);
  if (!login?.token) return;
  try {
    await startSession(instance, login.token, signal);
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) {
      await saveLogin(instance, { ...login, token: null });
    }
    throw error;
  }
}

/** Wipes the instance's data from memory, and keeps its login for the next switch. */
export function leaveInstance(): void {
  replaceSession(null, false, null);
}

/** The device forgets the token even when the instance cannot be told. */
async function revoke(
  instance: Instance,
  token: string | null | undefined,
): Promise<void> {
  if (!token) return;
  await createClient({ baseUrl: instance.baseUrl, token })
    .post('/auth/logout')
    .catch(() => undefined);
}

export async function signOut({ instance, user }: Session): Promise<void> {
  const login = await readLogin(instance);
  await saveLogin(instance, { lastUserEmail: user.email, token: null });
  leaveInstance();
  await revoke(instance, login?.token);
}

/** For an instance that is deleted, or moves to another address. */
export async function dropLogin(instance: Instance): Promise<void> {
  const login = await readLogin(instance);
  await forgetLogin(instance);
  await revoke(instance, login?.token);
}
