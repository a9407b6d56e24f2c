// What a phone does to an app and a browser does not.
import notifee from '@notifee/react-native';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  Platform,
} from 'react-native';
import Share from 'react-native-share';
import { useSite } from '../../src/store/site';
import { signIn, startSite, type Site } from './support';

let site: Site;
beforeAll(async () => {
  site = await startSite();
});
afterAll(() => site.stop());
beforeEach(() => jest.clearAllMocks());

const restores: (() => void)[] = [];
afterEach(() => restores.splice(0).forEach(restore => restore()));
const playAndroid = () =>
  restores.push(jest.replaceProperty(Platform, 'OS', 'android').restore);

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByLabelText(name));
const spoken = () =>
  jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();

test("Android's Back closes the question, then the sheet, and sends nothing", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await signIn(site, 'operator', { kind: 'onprem' });
  await press(/^North gate, /);
  await press('Open');
  await screen.findByText('Open North gate?');

  // The newest listener is asked first.
  const back = () =>
    act(() => expect(listen.mock.lastCall![1]({} as never)).toBe(true));
  back();
  expect(screen.queryByText('Open North gate?')).toBeNull();
  expect(screen.getByText('Position')).toBeOnTheScreen();

  back();
  expect(screen.queryByText('Position')).toBeNull();
  expect((await site.admin.ok.get('/movements')).items).toEqual([]);
});

test('back from an hour asleep, the app claims nothing until it has heard the site again', async () => {
  await signIn(site, 'operator', { kind: 'onprem' });
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_600_000);
  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener('active')),
  );
  clock.mockRestore();

  const banner = screen.getByText(/Last update/);
  expect(spoken()).toContain(banner.props.children);
  await waitFor(() => expect(useSite.getState().link).toBe('live'));
  expect(screen.queryByText(/Last update/)).toBeNull();
});

test('in the background on Android, where no timer fires, an alert still becomes a notification', async () => {
  await signIn(site, 'operator', { kind: 'onprem' });
  const notified = new Promise(resolve =>
    jest
      .mocked(notifee.displayNotification)
      .mockImplementationOnce(async shown => {
        resolve(shown);
        return '';
      }),
  );
  const timers = jest
    .spyOn(globalThis, 'setTimeout')
    .mockReturnValue(0 as never);
  restores.push(() => timers.mockRestore());

  await site.setBarrier('South gate', { fault: 'Motor overheated' });
  expect(await notified).toMatchObject({
    body: 'South gate: Motor overheated',
  });
}, 30_000);

test("Android's picker chooses a credential's method, and the field's error is spoken", async () => {
  playAndroid();
  await signIn(site, 'admin', { path: 'permissions' });
  await press('Add permission');
  await screen.findByText('Method');
  const method = screen
    .UNSAFE_getAllByType(Picker)
    .find(each => each.props['aria-label'] === 'Method')!;
  act(() => method.props.onValueChange('pin'));
  fireEvent.changeText(await screen.findByLabelText('PIN'), '12');
  await press('Save');

  await screen.findByText('A PIN has 4 to 8 digits');
  await waitFor(() =>
    expect(spoken()).toContain('PIN: A PIN has 4 to 8 digits'),
  );
});

test('a visitor pass goes to the share sheet as an image that names its gate', async () => {
  await signIn(site, 'admin', { path: 'permissions' });
  await press('Visitor pass');
  fireEvent.changeText(
    await screen.findByLabelText('Visitor'),
    'Lift inspection',
  );
  fireEvent.changeText(screen.getByLabelText('Host'), 'Site office');
  // A site with no profiles offers its barriers instead.
  await press('North gate');
  await press('Create pass');
  await screen.findByLabelText(
    /^QR code for Lift inspection\..*Entrance: North gate$/,
  );
  await press('Share image');
  await waitFor(() =>
    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({ type: 'image/png' }),
    ),
  );
});
