import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import type { RollCall } from '../../domain/rollCall';
import { signIn, startSite, type Site } from './support';

let site: Site;
beforeAll(async () => {
  site = await startSite();
  const gate = site.barrierId('North gate');
  await site.admin.ok.put(`/barriers/${gate}`, { leavesSite: true });
  for (const [index, holderName] of ['Packer', 'Roofer', 'Welder'].entries()) {
    const value = `04A${index}`;
    await site.admin.ok.post('/permissions', {
      holderName,
      holderKind: 'person',
      company: index === 0 ? 'Cold store' : 'Builders',
      credentials: [{ method: 'rfid', value }],
      targets: [gate],
      validFrom: '2020-01-01T00:00:00Z',
    });
    await site.present('North gate', {
      method: 'rfid',
      value,
      direction: 'in',
    });
  }
});
afterAll(() => site.stop());

const press = async (label: string) =>
  fireEvent.press(await screen.findByLabelText(label));
const accounted = (count: number) =>
  screen.findByText(`${count} of 3 accounted for`);

test('a phone joins the desk’s roll call, and both see each other’s ticks', async () => {
  await signIn(site, 'operator');
  await screen.findByLabelText('3 on site');
  const desk = site.admin.ok;
  const { id, entries }: RollCall = await desk.post('/roll-calls', {
    drill: true,
  });
  const path = `/roll-calls/${id}`;
  fireEvent.press(await screen.findByText('Roll call (drill) is running'));

  await press('Packer is safe');
  await accounted(1);
  expect((await desk.get(path)).counts.safe).toBe(1);
  // The ticked card stays, so that no other name slides under the thumb.
  within(screen.getByLabelText('Packer')).getByText(/^Ticked off by Desk 2/);

  const roofer = entries.find(entry => entry.holderName === 'Roofer')!;
  await desk.put(`${path}/entries/${roofer.id}`, { status: 'safe' });
  await accounted(2);
  // So does one that another phone has ticked.
  within(screen.getByLabelText('Roofer')).getByText(
    /^Ticked off by Site admin/,
  );
  await press('Hide 2 ticked off');
  expect(screen.queryByLabelText('Roofer')).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Find a name or plate'), 'roo');
  await press('Undo for Roofer');
  await accounted(1);
  fireEvent.changeText(screen.getByLabelText('Find a name or plate'), '');
  await press('Company');
  fireEvent.press(
    within(screen.getAllByLabelText('Company').at(-1)!).getByText('Builders'),
  );
  await screen.findByLabelText('Safe 0');

  await desk.post(`${path}/end`, {});
  await screen.findByText(/^Ended .* by Site admin/);
  await waitFor(() =>
    expect(screen.queryByLabelText('Welder is safe')).toBeNull(),
  );
});
