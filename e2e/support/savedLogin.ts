import { v4 } from 'uuid';

export interface LoginOptions {
  name?: string;
  kind?: 'cloud' | 'onprem';
  language?: 'en' | 'de';
}

/** What a device holds after a sign-in: `plain` in its ordinary storage, `secret` in its secure one. */
export function savedLogin(
  baseUrl: string,
  { email, token }: { email: string; token: string },
  { name = 'Test site', kind = 'cloud', language }: LoginOptions = {},
) {
  const id = v4();
  const persisted = (state: object) => JSON.stringify({ state, version: 0 });
  return {
    plain: {
      instances: persisted({
        instances: [{ id, name, baseUrl, kind }],
        lastUsedId: id,
      }),
      ...(language && { preferences: persisted({ language }) }),
    },
    secret: {
      [`login.${id}`]: JSON.stringify({ lastUserEmail: email, token, baseUrl }),
    },
  };
}
