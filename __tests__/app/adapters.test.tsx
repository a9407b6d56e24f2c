import * as fs from '@dr.pogodin/react-native-fs';
import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import NetInfo from '@react-native-community/netinfo';
import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { activate, deactivate } from '@thehale/react-native-keep-awake';
import { createRef } from 'react';
import { Platform, Settings, I18nManager } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { getItem, setItem } from 'react-native-sensitive-info';
import Share from 'react-native-share';
import Sound from 'react-native-sound';
import '../../src/i18n';
import { buildConfig } from '../../src/shared/platform/buildConfig';
import { CalendarInput } from '../../src/shared/platform/CalendarInput';
import { deviceLocale } from '../../src/shared/platform/device';
import { clearSavedFiles, saveDownload } from '../../src/shared/platform/files';
import { haptic } from '../../src/shared/platform/haptics';
import { useKeepAwake } from '../../src/shared/platform/keepAwake';
import { onBackOnline, useIsOnline } from '../../src/shared/platform/network';
import { pushGateway } from '../../src/shared/platform/pushGateway';
import { secureStorage } from '../../src/shared/platform/secureStorage';
import { shareView } from '../../src/shared/platform/shareView';
import { playChime, useAlarm } from '../../src/shared/platform/tones';
import { startSite, type Site } from './support/site';

const { files } = fs as unknown as { files: Map<string, Buffer> };
const { playing } = Sound as unknown as { playing: Set<{ loops: number }> };
const loaded = () => act(async () => {});

describe('exports', () => {
  let site: Site;
  beforeAll(async () => {
    site = await startSite({ plan: { hubs: [] } });
  });
  afterAll(() => site.stop());
  beforeEach(() => jest.mocked(Share.open).mockClear());

  const download = (token: string, onProgress?: (bytes: number) => void) =>
    saveDownload({
      url: `${site.url}/stats/export?format=csv&from=2027-01-01&to=2027-01-02`,
      token,
      fileName: 'Tor Süd/1.csv',
      mimeType: 'text/csv',
      onProgress,
    });

  test('a download is shared from the cache under a safe name, and cleared later', async () => {
    const onProgress = jest.fn();
    expect(await download(site.viewer.token, onProgress)).toBeNull();

    const path = '/caches/shared/Tor-S-d-1.csv';
    expect(files.get(path)!.toString()).toContain('2027-01-02');
    expect(onProgress).toHaveBeenLastCalledWith(files.get(path)!.length);
    expect(Share.open).toHaveBeenCalledWith({
      url: `file://${path}`,
      type: 'text/csv',
      failOnCancel: false,
    });
    await clearSavedFiles();
    expect(files.size).toBe(0);
  });

  test("the backend's refusal is passed on, and nothing is shared", async () => {
    expect(await download(site.service.token)).toEqual({
      status: 403,
      body: expect.stringContaining('forbidden'),
    });
    expect(Share.open).not.toHaveBeenCalled();
  });

  test('a view is shared as an image, which replaces the file shared before', async () => {
    await download(site.viewer.token);
    await shareView(createRef(), 'pass.png');
    expect([...files].map(([path, bytes]) => [path, bytes.toString()])).toEqual(
      [['/caches/shared/pass.png', 'image']],
    );
  });
});

test('a token is kept in the keychain without a fingerprint prompt', async () => {
  await secureStorage.set('login', 'token');
  expect(jest.mocked(setItem).mock.lastCall![2]).toMatchObject({
    accessControl: 'none',
  });
  expect(await secureStorage.get('login')).toBe('token');
  await secureStorage.remove('login');
  expect(await secureStorage.get('login')).toBeNull();
});

test('a login that the keychain can no longer decrypt counts as none', async () => {
  await secureStorage.set('login', 'token');
  jest
    .mocked(getItem)
    .mockRejectedValueOnce(new Error('Decryption key unavailable'));
  expect(await secureStorage.get('login')).toBeNull();
});

test('a build without a map key says so, since mounting the map would crash', () => {
  expect(buildConfig.googleMapsKey).toBeNull();
});

test('a failure feels different from a success', () => {
  haptic('success');
  haptic('error');
  expect(jest.mocked(trigger).mock.calls.map(([effect]) => effect)).toEqual([
    'notificationSuccess',
    'notificationError',
  ]);
});

test.each(['ios', 'android'])('the %s app takes its own map key', name => {
  jest.isolateModules(() => {
    const os = jest.replaceProperty(
      require('react-native').Platform,
      'OS',
      name,
    );
    Object.assign(require('react-native-config').default, {
      GOOGLE_MAPS_IOS_KEY: 'for ios',
      GOOGLE_MAPS_ANDROID_KEY: 'for android',
    });
    const built = require('../../src/shared/platform/buildConfig').buildConfig;
    os.restore();
    expect(built.googleMapsKey).toBe(`for ${name}`);
  });
});

describe('tones', () => {
  beforeEach(() => playing.clear());

  test('the alarm loops until it is silenced, and a chime plays once beside it', async () => {
    const alarm = renderHook(useAlarm, { initialProps: true });
    playChime();
    await loaded();
    expect([...playing].map(sound => sound.loops)).toEqual([-1, 0]);
    alarm.rerender(false);
    expect([...playing].map(sound => sound.loops)).toEqual([0]);
  });

  test.each([
    ['ios', 'Playback', false],
    ['android', 'Alarm', true],
  ])(
    'on %s the alarm is heard on a silenced phone',
    (name, category, mixes) => {
      const os = jest.replaceProperty(Platform, 'OS', name);
      renderHook(useAlarm, { initialProps: true }).unmount();
      os.restore();
      expect(Sound.setCategory).toHaveBeenLastCalledWith(category, mixes);
    },
  );

  test('an alarm silenced while it is still loading never starts', async () => {
    renderHook(useAlarm, { initialProps: true }).rerender(false);
    await loaded();
    expect(playing.size).toBe(0);
  });
});

test('the screen stays on until its last holder lets go', () => {
  const preference = renderHook(useKeepAwake, { initialProps: true });
  const emergency = renderHook(useKeepAwake, { initialProps: true });
  expect(activate).toHaveBeenCalled();
  emergency.rerender(false);
  expect(deactivate).not.toHaveBeenCalled();
  preference.unmount();
  expect(deactivate).toHaveBeenCalledTimes(1);
});

describe('notifications', () => {
  const message = {
    id: 'alert-1',
    title: 'Fault at <b>Tor & Hof',
    body: 'Motor',
    sound: false,
  };

  test("on Android a barrier's name is not read as HTML, and a quiet alert has its own channel", async () => {
    const os = jest.replaceProperty(Platform, 'OS', 'android');
    await pushGateway.show(message);
    os.restore();
    expect(
      jest.mocked(notifee.displayNotification).mock.lastCall![0].title,
    ).toBe('Fault at &lt;b>Tor &amp; Hof');
    expect(jest.mocked(notifee.createChannel).mock.lastCall![0]).toEqual(
      expect.not.objectContaining({ sound: 'default' }),
    );
  });

  test('a refusal is reported', async () => {
    jest.mocked(notifee.requestPermission).mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus.DENIED,
    } as never);
    expect(await pushGateway.register()).toBe('denied');
  });

  test('a tap reaches the handler, also from the background, and a dismissal does not', async () => {
    const [[inForeground]] = jest.mocked(notifee.onForegroundEvent).mock.calls;
    const [[inBackground]] = jest.mocked(notifee.onBackgroundEvent).mock.calls;
    const handler = jest.fn();
    const stop = pushGateway.onMessage(handler);
    inForeground({
      type: EventType.DISMISSED,
      detail: { notification: message },
    });
    await inBackground({
      type: EventType.PRESS,
      detail: { notification: message },
    });
    stop();
    inForeground({ type: EventType.PRESS, detail: { notification: message } });
    expect(handler.mock.calls).toEqual([['alert-1']]);
  });
});

describe('network', () => {
  const report = (type: string) =>
    act(() =>
      jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({
        type,
        isConnected: type !== 'none',
        isInternetReachable: false,
      } as never),
    );

  test('no outside host is probed, and a network without internet counts as online', () => {
    expect(
      jest.mocked(NetInfo.configure).mock.lastCall![0].reachabilityShouldRun!(),
    ).toBe(false);
    const { result } = renderHook(useIsOnline);
    report('none');
    expect(result.current).toBe(false);
    report('wifi');
    expect(result.current).toBe(true);
  });

  test("coming back, or onto the site's Wi-Fi, prompts a reconnect", () => {
    const reconnect = jest.fn();
    onBackOnline(reconnect);
    const counts = ['cellular', 'cellular', 'wifi', 'none', 'wifi'].map(
      type => {
        report(type);
        return reconnect.mock.calls.length;
      },
    );
    expect(counts).toEqual([0, 0, 1, 1, 2]);
  });
});

test.each([
  ['date', '2027-03-28', new Date(2027, 2, 29), '2027-03-29'],
  ['time', '02:30', new Date(2027, 0, 6, 22, 5), '22:05'],
] as const)(
  'the %s picker opens on the value and returns the wall clock',
  (mode, value, picked, expected) => {
    const onChange = jest.fn();
    render(
      <CalendarInput
        mode={mode}
        label="From"
        value={value}
        onChange={onChange}
      />,
    );
    const pick = (date?: Date) => {
      fireEvent.press(screen.getByRole('button', { name: 'From' }));
      const picker = screen.UNSAFE_getByType(DateTimePicker);
      fireEvent(picker, 'confirm', date ?? picker.props.date);
    };
    pick();
    pick(picked);
    expect(onChange.mock.calls).toEqual([[value], [expected]]);
  },
);

test("the language is the phone's own", () => {
  jest.spyOn(Settings, 'get').mockReturnValueOnce(['de-AT', 'en']);
  expect(deviceLocale()).toBe('de-AT');

  const os = jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(I18nManager, 'getConstants')
    .mockReturnValueOnce({ localeIdentifier: 'de_CH' } as never);
  expect(deviceLocale()).toBe('de-CH');
  os.restore();
});
