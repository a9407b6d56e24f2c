import { expect, test } from 'vitest';
import { scriptedSite } from '../support/scriptedSite';

async function deafSite() {
  const site = await scriptedSite({ north: {}, south: {} });
  const outstanding = async () =>
    (await site.admin.ok.get('/commands/outstanding')).items;
  async function unanswered(input: object) {
    site.hub.obedient = false;
    const { id } = await site.operator.ok.post('/commands', input);
    await site.wait(11_000);
    await site.ended(id);
    site.hub.obedient = true;
    return id as string;
  }
  return {
    site,
    outstanding,
    unanswered,
    north: { barrierId: site.ids.north },
  };
}

test('a Lock that nobody answers is listed as pending, then as timed out, and survives a restart', async () => {
  const { site, outstanding, north } = await deafSite();
  const live = await site.watch();
  site.hub.obedient = false;
  const { id } = await site.operator.ok.post('/commands', {
    action: 'lock',
    ...north,
  });
  await site.wait(2000);
  await live.next('changed', ({ subject }) => subject === 'commands');
  const lock = { commandId: id, action: 'lock', userName: 'Desk 2', ...north };
  expect(await outstanding()).toMatchObject([{ ...lock, status: 'pending' }]);
  await site.wait(9000);
  await site.ended(id);
  await site.backend.restart();
  expect(await outstanding()).toMatchObject([{ ...lock, status: 'timeout' }]);
  await site.admin.ok.post(`/commands/${id}/dismiss`);
  expect(await outstanding()).toEqual([]);
});

test('only a later command of its kind at its barrier overtakes a failure', async () => {
  const { site, outstanding, unanswered, north } = await deafSite();
  await unanswered({ action: 'lock', ...north });
  const second = await unanswered({ action: 'lock', ...north });
  await site.command({ action: 'close', ...north });
  await site.command({ action: 'lock', barrierId: site.ids.south });
  expect(await outstanding()).toMatchObject([{ commandId: second }]);
  await unanswered({ action: 'close', ...north });
  await site.command({ action: 'lock', ...north });
  expect(await outstanding()).toEqual([]);
});

test("a site's command is dismissed barrier by barrier, and a refusal by a lock is no failure", async () => {
  const { site, outstanding, unanswered, north } = await deafSite();
  const id = await unanswered({ action: 'lock', site: true });
  await site.operator.ok.post(`/commands/${id}/dismiss`, north);
  expect(await outstanding()).toMatchObject([{ barrierId: site.ids.south }]);
  await site.admin.ok.post(`/commands/${id}/dismiss`, north);
  const { items } = await site.admin.ok.get('/activity?kind=command');
  expect(
    items.filter((entry: any) => entry.reason === 'dismissed'),
  ).toMatchObject([{ ...north, action: 'lock', userName: 'Desk 2' }]);
  await site.command({ action: 'lock', site: true });
  await site.command({ action: 'open', site: true });
  expect(await outstanding()).toEqual([]);
});

test('a late answer settles an Open, on the live link and in the activity, but a late Lock stays a failure', async () => {
  const { site, outstanding, unanswered, north } = await deafSite();
  const live = await site.watch();
  const open = await unanswered({ action: 'open', ...north });
  const lock = await unanswered({ action: 'lock', ...north });
  for (const id of [open, lock]) {
    site.hub.ack({ id, channel: 'north' });
    await live.next(
      'command',
      ({ command }) => command.id === id && command.results[0].late,
    );
  }
  expect(await outstanding()).toMatchObject([{ commandId: lock, late: true }]);
  expect(await site.ended(open)).toMatchObject({
    status: 'timeout',
    results: [{ late: true }],
  });
  const { items } = await site.admin.ok.get('/activity?kind=command');
  expect(items.filter((entry: any) => entry.status === 'done')).toMatchObject([
    { action: 'open', reason: 'answered_late' },
  ]);
});

test('a preview tells what a command would leave, and changes nothing', async () => {
  const { site, north } = await deafSite();
  const after = await site.operator.ok.get(
    `/commands/preview?action=open&durationSeconds=600&barrierId=${north.barrierId}`,
  );
  expect(after.hold).toMatchObject({
    cause: 'operator',
    until: '2027-01-06T13:10:00.000Z',
  });
  expect((await site.barrier('north')).intent.hold).toBeNull();
});
