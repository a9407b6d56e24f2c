import * as fileSystem from '@dr.pogodin/react-native-fs';
import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Share from 'react-native-share';
import { signOut, useSessionState } from '../../src/store/session';
import { useSite } from '../../src/store/site';
import { keychain, signIn, startSite, type Site } from './support';

const { files } = fileSystem as unknown as { files: Map<string, Buffer> };
const press = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));

let site: Site;
beforeAll(async () => {
  site = await startSite();
  await site.admin.ok.post('/permissions', {
    holderName: 'Delivery van 4',
    holderKind: 'vehicle',
    credentials: [{ method: 'plate', value: 'B-XY-123' }],
    targets: [site.barrierId('North gate')],
    validFrom: '2020-01-01T00:00:00Z',
  });
  await site.present('North gate', {
    method: 'anpr',
    direction: 'in',
    value: 'B-XY-123',
  });
});
afterAll(() => site.stop());

test('a statistics export is saved and handed to the share sheet', async () => {
  await signIn(site, 'viewer', { path: 'statistics' });
  await press('Export CSV');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const [[path, csv]] = [...files] as [[string, Buffer]];
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: `file://${path}`, type: 'text/csv' }),
  );
  expect(csv.toString()).toMatch(/,1,0,0\r\n$/);
});

test('an alert becomes a notification, and is listed also when the notification fails', async () => {
  jest
    .mocked(notifee.displayNotification)
    .mockRejectedValueOnce(new Error('Not permitted'));
  await signIn(site, 'operator', { path: 'alerts' });
  await screen.findByText('No alerts');
  await site.setBarrier('South gate', { fault: 'Motor overheated' });
  expect(
    await screen.findByText('South gate: Motor overheated'),
  ).toBeOnTheScreen();
  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Fault · Test site',
      body: 'South gate: Motor overheated',
    }),
  );
});

test('the phone stores no personal data after use, and holds no cache, file or token after sign-out', async () => {
  await signIn(site, 'admin', { path: 'data-protection' });
  fireEvent.changeText(
    await screen.findByLabelText('Name or credential'),
    'Delivery van 4',
  );
  await press('Find');
  await screen.findByText('1 movement');
  await press('Export');
  await waitFor(() => expect([...files.values()].join()).toContain('B-XY-123'));

  const stored = JSON.stringify(
    await AsyncStorage.getMany(await AsyncStorage.getAllKeys()),
  );
  expect(stored).toContain(site.url);
  expect(stored).not.toMatch(
    new RegExp(
      `Delivery van|XY-123|Site admin|${site.admin.email}|${site.admin.token}`,
    ),
  );
  expect([...keychain.values()].join()).not.toMatch(/Delivery van|XY-123/);

  const session = useSessionState.getState().session!;
  const cache = session.queryClient.getQueryCache();
  expect(
    JSON.stringify(cache.getAll().map(query => query.state.data)),
  ).toContain('Delivery van 4');
  await act(() => signOut(session));
  await waitFor(() => expect(files.size).toBe(0));
  expect(cache.getAll()).toEqual([]);
  expect(useSite.getState().barriers.size).toBe(0);
  expect([...keychain.values()].join()).not.toContain(site.admin.token);
});
