import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { signIn, startSite, type Site } from './support';

let site: Site;
beforeAll(async () => {
  site = await startSite();
});
afterAll(() => site.stop());

const path = () => `night-and-outputs/${site.barrierId('North gate')}`;
const relays = async () => (await site.machine('North gate')).relays;

test('a siren that an emergency lock forces on can be silenced, and the lock stays', async () => {
  const barrierId = site.barrierId('North gate');
  await site.admin.ok.post('/commands', {
    action: 'emergency_lock',
    barrierId,
  });
  await signIn(site, 'operator', { path: path() });
  await screen.findByText('On · forced by the emergency lock');
  expect(screen.getByRole('switch', { name: 'Convoy' })).toBeDisabled();

  fireEvent.press(screen.getByRole('switch', { name: 'Siren' }));
  const question = within(
    screen.getByLabelText('Switch off Siren at North gate?'),
  );
  expect(question.getByText(/The lock itself stays/)).toBeTruthy();
  fireEvent.press(question.getByLabelText('Switch off'));

  await screen.findByText('By hand until the lock is released');
  await waitFor(async () => expect((await relays()).siren.on).toBe(false));
  expect((await site.admin.ok.get(`/barriers/${barrierId}`)).lock).toBe(
    'emergency',
  );
  await site.admin.ok.post('/commands', {
    action: 'emergency_release',
    barrierId,
    confirmName: 'North gate',
  });
});

test('a service firm sees in the handover what is on, but not who switched it', async () => {
  await site.admin.ok.post('/commands', {
    action: 'output_on',
    barrierId: site.barrierId('North gate'),
    outputName: 'heater',
    note: 'ice on the ramp',
  });
  await signIn(site, 'service', { path: 'handover' });
  await screen.findByText('Heater on');
  expect(screen.getByText(/^Since \d\d:\d\d · no end set$/)).toBeTruthy();
  expect(screen.queryByLabelText('Night switch: On')).toBeNull();
});

test('with the live link down nothing can be switched', async () => {
  await signIn(site, 'operator', { path: path() });
  expect(
    await screen.findByRole('switch', { name: 'Floodlight' }),
  ).toBeEnabled();
  await site.setSite({ liveLink: 'dropped' });
  await waitFor(() =>
    expect(screen.getByRole('switch', { name: 'Floodlight' })).toBeDisabled(),
  );
  expect(screen.getByLabelText('Bell: Pulse')).toBeDisabled();
});
