import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { leaveInstance } from '../../src/store/session';
import { useSite } from '../../src/store/site';
import { keychain, openApp, startSite, type Site } from './support';

const RELEASES = path.join(__dirname, '../fixtures/releases');

let site: Site;
beforeAll(async () => {
  site = await startSite();
});
afterAll(() => site.stop());

test.each(readdirSync(RELEASES).filter(name => /^\d/.test(name)))(
  'a phone that ran release %s keeps its sites, its sign-in and its language',
  async release => {
    const text = readFileSync(
      path.join(RELEASES, release, 'device.json'),
      'utf8',
    );
    const then = JSON.parse(text);
    const { plain, secret } = JSON.parse(
      text
        .replaceAll(then.url, site.url)
        .replaceAll(then.token, site.operator.token),
    );
    await AsyncStorage.setMany(plain);
    for (const [key, value] of Object.entries<string>(secret))
      keychain.set(key, value);

    openApp();
    await waitFor(() => expect(useSite.getState().link).toBe('live'));
    await act(async () => leaveInstance());
    expect(await screen.findByText('Hof Süd')).toBeOnTheScreen();
    expect(screen.getByText('Harbour')).toBeOnTheScreen();
    expect(screen.getByText('Standorte')).toBeOnTheScreen();
  },
);
