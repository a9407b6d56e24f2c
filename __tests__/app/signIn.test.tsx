import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { TOTP } from 'otpauth/dist/otpauth.node.cjs';
import { useSite } from '../../src/store/site';
import {
  keychain,
  openApp,
  PASSWORD,
  signIn,
  startSite,
  type Site,
} from './support';

/** Nothing listens on this loopback port. */
const NOBODY = 'https://127.0.0.1:1';

let site: Site;
let users = 0;
beforeAll(async () => {
  site = await startSite();
});
afterAll(() => site.stop());

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const map = () => screen.findByText('Live · Test site');

async function openSignIn(baseUrl = site.url, kind = 'cloud') {
  const instances = [
    {
      id: '7b0c2f0e-5a0e-4d55-9a59-0d3b1c6f4a11',
      name: 'Depot',
      baseUrl,
      kind,
    },
  ];
  await AsyncStorage.setItem(
    'instances',
    JSON.stringify({
      state: { instances, lastUsedId: instances[0]!.id },
      version: 0,
    }),
  );
  openApp();
}

async function enterLogin(email: string, password = PASSWORD) {
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
}

function newUser(more: object = {}) {
  return site.admin.ok.post('/users', {
    email: `desk${++users}@example.org`,
    password: PASSWORD,
    role: 'operator',
    ...more,
  });
}

test('from a fresh install to the map, with the token and the email in the keychain only', async () => {
  openApp();
  await press('Add instance');
  await type('Display name', 'Depot');
  await type('Base URL', site.url);
  await press('Save');
  fireEvent.press(await screen.findByText('Depot'));
  await enterLogin(site.operator.email);
  await map();

  const [login] = [...keychain.values()].map(text => JSON.parse(text));
  expect(login).toMatchObject({
    lastUserEmail: site.operator.email,
    token: expect.any(String),
  });
  const plain = JSON.stringify(
    await AsyncStorage.getMany(await AsyncStorage.getAllKeys()),
  );
  expect(plain).toContain('Depot');
  expect(plain).not.toContain(login.token);
  expect(plain).not.toContain(site.operator.email);
});

test('a wrong password is said to be wrong, and what was typed stays', async () => {
  await openSignIn();
  await enterLogin(site.operator.email, 'not the password');
  await screen.findByText('The email or password is wrong.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    site.operator.email,
  );
  expect(keychain.size).toBe(0);
});

test('a disabled account is told so', async () => {
  const { email } = await newUser({ active: false });
  await openSignIn();
  await enterLogin(email);
  expect(await screen.findByText(/This account is disabled/)).toBeOnTheScreen();
});

test.each([
  ['onprem', 'Connect to the site network or VPN'],
  ['cloud', 'The site cannot be reached. Check your connection and try again.'],
])('an unreachable %s instance says: %s', async (kind, message) => {
  await openSignIn(NOBODY, kind);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a token that the backend ends returns to Sign-in, with the site wiped', async () => {
  const { id, email } = await newUser();
  await openSignIn();
  await enterLogin(email);
  await map();

  await site.admin.ok.put(`/users/${id}`, { role: 'viewer' });
  await screen.findByText('Your sign-in has ended. Sign in again.');
  expect(useSite.getState().barriers.size).toBe(0);
  expect(JSON.parse([...keychain.values()][0]!)).toMatchObject({
    lastUserEmail: email,
    token: null,
  });
});

test('signing out ends the token on the backend too', async () => {
  await signIn(site, 'viewer', { path: 'settings' });
  await press('Sign out');
  fireEvent.press(
    within(await screen.findByLabelText('Sign out of Test site?')).getByRole(
      'button',
      { name: 'Sign out' },
    ),
  );

  await screen.findByText('Sites');
  expect([...keychain.values()].join()).not.toContain(site.viewer.token);
  await waitFor(async () =>
    expect((await site.viewer.get('/barriers')).status).toBe(401),
  );
});

// Last, since requiring codes ends the tokens that the other tests use.
test('a user who must enrol is shown the key, and gets in with its code', async () => {
  const { email } = await newUser();
  await site.admin.ok.put('/settings', { requireOneTimeCodes: true });
  try {
    await openSignIn();
    await enterLogin(email);
    const key = await screen.findByText(/^([A-Z2-7]{4} ){4,}/);
    await press('Sign in');
    await screen.findByText('Enter the 6-digit code');
    await type(
      'One-time code',
      new TOTP({ secret: key.props.children.replaceAll(' ', '') }).generate(),
    );
    await press('Sign in');
    expect(await map()).toBeOnTheScreen();
  } finally {
    await site.admin.ok.put('/settings', { requireOneTimeCodes: false });
  }
});
