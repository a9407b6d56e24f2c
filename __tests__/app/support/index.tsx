import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import * as secure from 'react-native-sensitive-info';
import App from '../../../App';
import type { Role } from '../../../domain/roles';
import { savedLogin, type LoginOptions } from '../../../e2e/support/savedLogin';
import { useInstances } from '../../../src/store/instances';
import { leaveInstance } from '../../../src/store/session';
import { useSite } from '../../../src/store/site';
import type { Site } from './site';

export { startSite, type Site } from './site';

export const PASSWORD = 'correct horse battery';
export const { keychain } = secure as unknown as {
  keychain: Map<string, string>;
};

afterEach(async () => {
  await act(async () => {
    leaveInstance();
    useInstances.setState({ instances: [] });
  });
  await AsyncStorage.clear();
  keychain.clear();
});

/** Starts the whole app, by a link to `path` if one is given. */
export function openApp(path?: string) {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(path ? `barrieraccess://app/${path}` : null);
  render(<App />);
}

/** Starts the app on a phone where this role has signed in before, and waits for the live link. */
export async function signIn(
  site: Site,
  role: Role = 'operator',
  { path, ...options }: LoginOptions & { path?: string } = {},
) {
  const { plain, secret } = savedLogin(site.url, site[role], options);
  await AsyncStorage.setMany(plain);
  Object.entries(secret).forEach(([key, value]) => keychain.set(key, value));
  openApp(path);
  await waitFor(() => expect(useSite.getState().link).toBe('live'));
}
