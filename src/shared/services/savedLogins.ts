import { secureStorage } from '../platform/secureStorage';
import type { Instance } from '../types/instance';

export interface SavedLogin {
  lastUserEmail: string;
  /** Null once signed out. */
  token: string | null;
}

const keyOf = (instance: Instance): string => `login.${instance.id}`;

/** A login counts only for the address that issued it, whatever the instance was edited to since. */
export async function readLogin(
  instance: Instance,
): Promise<SavedLogin | null> {
  const text = await secureStorage.get(keyOf(instance));
  const saved = text
    ? (JSON.parse(text) as SavedLogin & { baseUrl: string })
    : null;
  return saved?.baseUrl === instance.baseUrl ? saved : null;
}

export async function saveLogin(
  instance: Instance,
  login: SavedLogin,
): Promise<void> {
  await secureStorage.set(
    keyOf(instance),
    JSON.stringify({ ...login, baseUrl: instance.baseUrl }),
  );
}

export async function forgetLogin(instance: Instance): Promise<void> {
  await secureStorage.remove(keyOf(instance));
}
