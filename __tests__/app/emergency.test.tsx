import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { activate } from '@thehale/react-native-keep-awake';
import { AccessibilityInfo, Modal } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';
import type { Emergency } from '../../domain/emergency';
import { signIn, startSite, type Site } from './support';

let site: Site;
beforeAll(async () => {
  site = await startSite();
});
afterAll(() => site.stop());
beforeEach(() => jest.clearAllMocks());
afterEach(async () => {
  const { items } = await site.admin.ok.get('/emergencies');
  for (const each of items as Emergency[])
    if (!each.releasedAt) await release(each);
});

const { playing } = Sound as unknown as { playing: Set<{ loops: number }> };
const alarms = () => [...playing].filter(tone => tone.loops === -1).length;
const felt = (effect: string) =>
  jest.mocked(trigger).mock.calls.filter(([each]) => each === effect).length;
const warnings = () => felt('notificationWarning');
const commandsDone = (count: number) =>
  waitFor(() => expect(felt('notificationSuccess')).toBe(count));
const announced = () =>
  jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();

const perimeter = () => ({ groupId: site.groupId('Perimeter') });
const lock = (input: object, as: Site['admin'] = site.admin) =>
  as.ok.post('/commands', { action: 'emergency_lock', ...input });
const release = ({ name, ...target }: Partial<Emergency>) =>
  site.admin.ok.post('/commands', {
    action: 'emergency_release',
    barrierId: target.barrierId,
    groupId: target.groupId,
    site: target.site,
    confirmName: name,
  });
const dialog = (title: string) => within(screen.getByLabelText(title));
const press = (label: string) => fireEvent.press(screen.getByLabelText(label));

async function lockPerimeterInThreeTaps() {
  fireEvent.press(await screen.findByLabelText('Emergency lock'));
  fireEvent.press(await screen.findByText('3 barriers'));
  await screen.findByText('Emergency lock Perimeter?');
  fireEvent.press(
    dialog('Emergency lock Perimeter?').getByLabelText('Emergency lock'),
  );
  await commandsDone(1);
}

test('three taps lock a group with no alarm for its sender, and the typed name releases it', async () => {
  await signIn(site, 'operator');
  await lockPerimeterInThreeTaps();
  await screen.findByText('North gate, South gate, Yard bollard');
  expect([alarms(), warnings()]).toEqual([0, 0]);

  await site.admin.ok.put(`/groups/${site.groupId('Perimeter')}`, {
    name: 'Fence',
  });
  await screen.findByLabelText('Fence');
  press('Release');
  const question = dialog('Release the emergency lock on Fence?');
  fireEvent.press(question.getByLabelText('Continue'));
  const type = (name: string) =>
    fireEvent.changeText(question.getByDisplayValue(/^/), name);
  type('Perimeter');
  expect(question.getByLabelText('Release')).toBeDisabled();
  type('fence');
  fireEvent.press(question.getByLabelText('Release'));
  await screen.findByText('The emergency lock is released.');
  await commandsDone(2);
  await site.admin.ok.put(`/groups/${site.groupId('Perimeter')}`, {
    name: 'Perimeter',
  });
});

test("another user's lock sounds, vibrates and is announced once, until it is silenced", async () => {
  await signIn(site, 'viewer');
  await lock(perimeter());
  await screen.findByText('3 of 3 secured');
  await waitFor(() => expect(alarms()).toBe(1));
  expect(warnings()).toBe(1);
  expect(announced()).toEqual(['Emergency lock: Perimeter']);
  expect(activate).toHaveBeenCalled();

  press('Silence the alarm');
  expect(alarms()).toBe(0);
  await lock({ site: true });
  await waitFor(() => expect(alarms()).toBe(1));
  await release({ site: true, name: 'Test site' });
  await waitFor(() => expect(alarms()).toBe(0));
});

test.each(['operator', 'viewer', 'service'] as const)(
  'a drill that stands at a fresh sign-in shows as one to the %s role',
  async role => {
    await lock({ ...perimeter(), drill: true });
    await signIn(site, role, { path: 'groups' });
    await screen.findByText('3 of 3 secured');
    await screen.findByText('Emergency drill · 3 barriers');
    expect(announced()).toEqual([expect.stringMatching(/^Emergency drill/)]);
    await waitFor(() => expect(alarms()).toBe(1));
  },
);

test('the release of a drill says that it is one', async () => {
  await lock({ ...perimeter(), drill: true });
  await signIn(site, 'operator');
  fireEvent.press(await screen.findByText('3 of 3 secured'));
  press('Release');
  expect(screen.getByLabelText('End the drill on Perimeter?')).toBeTruthy();
  await release({ ...perimeter(), name: 'Perimeter' });
  await screen.findByText('The drill is over, and its lock is released.');
});

test('the question that ends a drill goes away when the drill turns real', async () => {
  await lock({ ...perimeter(), drill: true });
  await signIn(site, 'operator');
  fireEvent.press(await screen.findByText('3 of 3 secured'));
  press('Release');
  expect(screen.getByLabelText('Continue')).toBeTruthy();
  await lock(perimeter());
  await waitFor(() => expect(screen.queryByLabelText('Continue')).toBeNull());
});

test('whoever started a drill gets the alarm when someone else makes it real', async () => {
  await signIn(site, 'operator');
  await lock({ ...perimeter(), drill: true }, site.operator);
  await screen.findByText('North gate, South gate, Yard bollard');
  expect(alarms()).toBe(0);
  await lock(perimeter());
  await waitFor(() => expect([alarms(), warnings()]).toEqual([1, 1]));
});

test("whoever makes another user's drill real gets no second alarm", async () => {
  await lock({ ...perimeter(), drill: true });
  await signIn(site, 'operator');
  fireEvent.press(await screen.findByLabelText('Silence the alarm'));
  await lockPerimeterInThreeTaps();
  await waitFor(() =>
    expect(announced()).toContain('Emergency lock: Perimeter'),
  );
  await screen.findByText('North gate, South gate, Yard bollard');
  expect([alarms(), warnings()]).toEqual([0, 1]);
});

test("a service user's sheet does not call the lock released when a second one comes", async () => {
  await lock(perimeter());
  await signIn(site, 'service');
  fireEvent.press(await screen.findByText('3 of 3 secured'));
  await screen.findByText('North gate, South gate, Yard bollard');
  await lock({ barrierId: site.barrierId('Lobby door') });
  await waitFor(() => expect(alarms()).toBe(1));
  expect(screen.queryByText('The emergency lock is released.')).toBeNull();
  await screen.findByText('Lobby door, North gate and 2 more');
});

test('an open record gains each denied attempt', async () => {
  const { emergencyId } = await lock(perimeter());
  await signIn(site, 'viewer', { path: `emergencies/${emergencyId}` });
  await screen.findByText('Secured: North gate');
  // The first may come with the refresh that the link's snapshot causes. The second cannot.
  for (const gate of ['North gate', 'South gate']) {
    await site.present(gate, {
      method: 'rfid',
      direction: 'in',
      value: '040BA906',
    });
    await screen.findByText(`Denied: ${gate}`);
  }
});

test('stacked sheets use no native modal, which could freeze iOS, and leaving closes both', async () => {
  await lock(perimeter());
  await site.present('North gate', {
    method: 'anpr',
    direction: 'in',
    value: 'B-XY-123',
  });
  await signIn(site, 'viewer');
  fireEvent.press(await screen.findByText('Emergency lock: Perimeter'));
  fireEvent.press(await dialog('Perimeter').findByText('B-XY-123'));
  const step = await screen.findByText(/^All .*B-XY-123/);
  const sheets = () =>
    screen.queryAllByLabelText('Dismiss', { includeHiddenElements: true });
  expect(sheets()).toHaveLength(2);
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();

  fireEvent.press(step);
  expect(sheets()).toHaveLength(0);
});
