import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { trigger } from 'react-native-haptic-feedback';
import { leaveInstance } from '../../src/store/session';
import { signIn, startSite, type Site } from './support';

let site: Site;
beforeAll(async () => {
  site = await startSite();
});
afterAll(() => site.stop());
afterEach(async () => {
  await site.setSite({ liveLink: 'up' });
  await site.setHub('Main hub', { ackDelayMs: 0 });
});

async function openDetail(name: string) {
  await signIn(site, 'operator', { kind: 'onprem' });
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}, `)));
  await screen.findByText('Position');
}

const button = (name: string) =>
  screen
    .getAllByRole('button', { name })
    .find(each => each.props.accessibilityLabel === name)!;
const question = (title: string) => within(screen.getByLabelText(title));
async function confirm(word: string, name: string) {
  await screen.findByText(`${word} ${name}?`);
  fireEvent.press(question(`${word} ${name}?`).getByLabelText(word));
}
const movementsAt = async (name: string) =>
  (await site.admin.ok.get(`/movements?barrierId=${site.barrierId(name)}`))
    .items;

test('Open, with a direction, a hold and a note, goes from pending to opened', async () => {
  await site.setHub('Main hub', { ackDelayMs: 300 });
  await openDetail('North gate');
  fireEvent.press(button('Open'));
  const asked = question('Open North gate?');
  fireEvent.press(asked.getByText('In'));
  fireEvent.press(asked.getByText('10 min'));
  fireEvent.changeText(
    asked.getByLabelText('Note (optional)'),
    'crane delivery',
  );
  expect(asked.getByText(/Anyone can pass for 10 min/)).toBeTruthy();
  await confirm('Open', 'North gate');

  expect(screen.getByText('Open: pending')).toBeTruthy();
  expect(button('Close')).toBeDisabled();
  await screen.findByText('North gate opened');
  expect(
    screen.getByText(/^To stay open until .*, set by Desk 2: crane delivery$/),
  ).toBeTruthy();
  expect(jest.mocked(trigger).mock.calls.map(([effect]) => effect)).toEqual([
    'impactMedium',
    'notificationSuccess',
  ]);
  expect(await movementsAt('North gate')).toMatchObject([
    { method: 'cloud', direction: 'in', note: 'crane delivery' },
  ]);
});

test('with a vehicle on the loop Close fails, and a lock says that the barrier is still open', async () => {
  await site.operator.ok.post('/commands', {
    action: 'open',
    barrierId: site.barrierId('South gate'),
    durationSeconds: 600,
  });
  await site.setBarrier('South gate', { loop: true });
  await openDetail('South gate');
  await screen.findByLabelText('Position: Open');
  fireEvent.press(button('Close'));
  await confirm('Close', 'South gate');
  await screen.findByText('Close: failed');
  expect(screen.getByText('A vehicle is on the loop.')).toBeTruthy();

  fireEvent.press(button('Lock'));
  fireEvent.changeText(
    await screen.findByLabelText('Note (optional)'),
    'spill',
  );
  await confirm('Lock', 'South gate');
  await screen.findByText(
    /^Locked by Desk 2 at \d\d:\d\d: spill\. Still open: vehicle on the loop$/,
  );
  expect(button('Open')).toBeDisabled();

  fireEvent.press(button('Unlock'));
  await confirm('Unlock', 'South gate');
  await screen.findByText('South gate is unlocked');
  await site.setBarrier('South gate', { loop: false });
});

test('Cancel sends nothing, and neither does a confirmation left open while the link drops', async () => {
  await openDetail('Yard bollard');
  fireEvent.press(button('Open'));
  fireEvent.press(question('Open Yard bollard?').getByLabelText('Cancel'));
  fireEvent.press(button('Open'));
  await screen.findByText('Open Yard bollard?');
  await site.setSite({ liveLink: 'dropped' });
  await question('Open Yard bollard?').findByText(/^No live link/);
  await confirm('Open', 'Yard bollard');
  fireEvent.press(question('Open Yard bollard?').getByLabelText('Cancel'));
  expect(screen.getByLabelText('Last seen: Closed')).toBeTruthy();

  await site.setSite({ liveLink: 'up' });
  await waitFor(() => expect(button('Open')).toBeEnabled());
  expect(await movementsAt('Yard bollard')).toEqual([]);
});

test('when the live link says nothing, polling ends the command and the position is not claimed', async () => {
  await openDetail('Yard bollard');
  await site.setSite({ liveLink: 'silent' });
  fireEvent.press(button('Open'));
  await confirm('Open', 'Yard bollard');
  await screen.findByText('The controller accepted the command');
  expect(screen.getByText('Waiting for Yard bollard to report')).toBeTruthy();
  await site.setSite({ liveLink: 'up' });
  await screen.findByText('Yard bollard opened');
});

test('a failure is still reported after the operator has moved on to another barrier', async () => {
  await site.operator.ok.post('/commands', {
    action: 'open',
    barrierId: site.barrierId('Depot barrier'),
    durationSeconds: 600,
  });
  await site.setBarrier('Depot barrier', { loop: true });
  await openDetail('Depot barrier');
  await screen.findByLabelText('Position: Open');
  fireEvent.press(button('Close'));
  await confirm('Close', 'Depot barrier');
  fireEvent.press(screen.getByLabelText(/^Lobby door, /));
  await screen.findByText(
    'Depot barrier · Close: failed · A vehicle is on the loop.',
  );
  expect(screen.queryByText('Close: failed')).toBeNull();
});

test('a command that was on its way at a switch of instance reports nothing there', async () => {
  await openDetail('Lobby door');
  fireEvent.press(button('Close'));
  jest.mocked(trigger).mockClear();
  await confirm('Close', 'Lobby door');
  await act(async () => leaveInstance());
  expect(jest.mocked(trigger).mock.calls.map(([effect]) => effect)).toEqual([
    'impactMedium',
  ]);
});

test("a group command gives each barrier's result", async () => {
  await site.operator.ok.post('/commands', {
    action: 'lock',
    barrierId: site.barrierId('Yard bollard'),
  });
  await signIn(site, 'operator', {
    path: `groups/${site.groupId('Perimeter')}`,
  });
  fireEvent.press(await screen.findByLabelText('Open'));
  await confirm('Open', 'Perimeter');
  await screen.findByText('Open: partly done');
  expect(screen.getByText('2 of 3 accepted')).toBeTruthy();
  expect(
    screen.getByText('Yard bollard: It is locked. Unlock it first.'),
  ).toBeTruthy();
});

test('a turnstile that has closed again before its acknowledgement arrives is reported as opened', async () => {
  await site.admin.ok.put(`/barriers/${site.barrierId('Staff turnstile')}`, {
    holdSeconds: 1,
  });
  await site.setHub('Main hub', { ackDelayMs: 5000 });
  await openDetail('Staff turnstile');
  fireEvent.press(button('Open'));
  await confirm('Open', 'Staff turnstile');
  await screen.findByLabelText('Position: Open');
  await screen.findByLabelText('Position: Closed');
  expect(screen.getByText('Open: pending')).toBeTruthy();
  await screen.findByText('Staff turnstile opened');
});
