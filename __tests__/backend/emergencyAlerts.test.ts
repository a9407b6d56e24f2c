import { expect, test } from 'vitest';
import { SECOND, toIso } from '../../domain/time';
import { alertingSite } from '../support/alertingSite';

const OWNER = 'owner@example.org';
const LOCK = { action: 'emergency_lock', site: true };
const RELEASE = {
  action: 'emergency_release',
  site: true,
  confirmName: 'Test site',
};

async function guardedSite() {
  const site = await alertingSite({
    north: { name: 'North gate' },
    south: { name: 'South gate' },
  });
  const owner = await site.addRecipient(OWNER, { severities: ['critical'] });
  const subjects = async (to = OWNER) =>
    (await site.delivered())
      .filter(each => each.to === to)
      .map(each => each.subject?.replace(/ - Test site.*/, ''));
  return { site, owner, subjects };
}

test('a second emergency within 15 minutes is sent too, each with its all-clear', async () => {
  const { site, subjects } = await guardedSite();
  for (const command of [LOCK, LOCK, RELEASE, LOCK, RELEASE])
    await site.command(command);
  expect(await subjects()).toEqual([
    '[Critical] Emergency lock',
    '[Info] All clear',
    '[Critical] Emergency lock',
    '[Info] All clear',
  ]);
  expect(
    (await site.alerts()).map(
      each => `${each.code} ${each.state} ${each.barrierId}`,
    ),
  ).toEqual([
    'emergency_released active null',
    'emergency_lock cleared null',
    'emergency_released active null',
    'emergency_lock cleared null',
  ]);
});

test('the all-clear reaches whoever was told, also after a restart and a change of severities', async () => {
  const { site, owner, subjects } = await guardedSite();
  await site.command(LOCK);
  await site.delivered();
  await site.admin.ok.put(`/recipients/${owner.id}`, {
    severities: ['warning'],
  });
  await site.addRecipient('late@example.org', { severities: ['critical'] });
  await site.backend.restart();
  await site.reconnect();
  await site.command(RELEASE);
  expect(await subjects()).toEqual([
    '[Critical] Emergency lock',
    '[Info] All clear',
  ]);
  expect(await subjects('late@example.org')).toEqual([]);
});

test('a drill is marked in every alert and message, and silences nothing once it is made real', async () => {
  const { site, subjects } = await guardedSite();
  const forceOpen = async () => {
    await site.report('north', { position: 'open' });
    await site.hub.event('north', {
      kind: 'forced_open',
      at: toIso(site.clock.now()),
    });
    await site.wait(31 * SECOND);
  };
  await site.addRecipient('+491701234567', { severities: ['critical'] });
  await site.command({ ...LOCK, drill: true });
  await forceOpen();
  expect((await site.alerts()).map(each => each.message.split('.')[0])).toEqual(
    ['DRILL: Not secured', 'DRILL: Forced open', 'DRILL: Emergency lock'],
  );
  expect((await site.delivered()).map(each => each.text.slice(0, 6))).toEqual(
    Array(6).fill('DRILL:'),
  );

  await site.command(LOCK);
  await forceOpen();
  expect((await subjects()).slice(3)).toEqual([
    '[Critical] Emergency lock',
    '[Critical] Forced open',
    '[Critical] Not secured',
  ]);
  expect(
    (await site.alerts('archived=false'))
      .filter(each => each.drill)
      .map(each => each.code),
  ).toEqual(['forced_open']);
});

test('a fire during a drill is no drill, and the all-clear of a drill is one', async () => {
  const { site, subjects } = await guardedSite();
  await site.command({ ...LOCK, drill: true });
  await site.report('north', { fire: true, position: 'open' });
  await site.wait(35 * SECOND);
  await site.command(RELEASE);
  expect(await subjects()).toEqual([
    '[Critical] DRILL: Emergency lock',
    '[Critical] Fire input',
    '[Info] DRILL: All clear',
  ]);
});

test('members not secured after 30 s share one message, and each clears when it is secured', async () => {
  const { site } = await guardedSite();
  for (const gate of ['north', 'south'] as const)
    await site.report(gate, { position: 'open', loopOccupied: true });
  await site.command(LOCK);
  await site.wait(29 * SECOND);
  expect(await site.alerts()).toHaveLength(1);
  await site.wait(2 * SECOND);
  expect((await site.delivered()).map(each => each.subject)).toEqual([
    expect.stringContaining('Emergency lock'),
    expect.stringMatching(/Not secured.* and 1 more$/),
  ]);
  await site.report('north', { position: 'closed', loopOccupied: false });
  await expect
    .poll(() => site.alerts('archived=true'))
    .toMatchObject([{ code: 'not_secured', name: 'North gate' }]);
});

test('a barrier with no position sensor raises nothing under a lock', async () => {
  const { site } = await guardedSite();
  await site.report('north', { sensed: false });
  await site.command(LOCK);
  await site.wait(35 * SECOND);
  expect((await site.alerts()).map(each => each.code)).toEqual([
    'emergency_lock',
  ]);
});

test('a panic alert is cleared by acknowledging it', async () => {
  const { site } = await guardedSite();
  await site.hub.event('north', { kind: 'panic', at: toIso(site.clock.now()) });
  const [panic] = await site.alerts(`barrierId=${site.ids.north}`);
  expect(await site.operator.ok.post(`/alerts/${panic.id}/ack`)).toMatchObject({
    code: 'panic',
    state: 'cleared',
    ackByName: 'Desk 2',
  });
});

test("a service firm learns the controller's details, and no user's name or note", async () => {
  const { site } = await guardedSite();
  await site.addRecipient('firm@example.org', { isServiceProvider: true });
  const firm = await site.watch(site.backend.service.token);
  await site.command({ ...LOCK, note: 'Intruder in hall 3' });
  await site.operator.ok.post(`/alerts/${(await site.alerts())[0].id}/ack`);
  await site.report('north', { fault: 'Photocell' });
  await firm.next('alert', ({ alert }) => alert.code === 'fault');

  const textsTo = async (to: string) =>
    JSON.stringify((await site.delivered()).filter(each => each.to === to));
  expect(await textsTo(OWNER)).toMatch(/Desk 2.*Intruder in hall 3/);
  expect(await textsTo('firm@example.org')).toMatch(
    /Emergency lock.*Hub 1, Test hub, serial T-1, firmware 1.0.*Photocell.*serial T-1/,
  );
  const seen = [
    await textsTo('firm@example.org'),
    await site.backend.service.ok.get('/alerts'),
    firm.all('alert'),
  ];
  for (const each of seen)
    expect(JSON.stringify(each)).toMatch(
      /^(?!.*(Desk 2|Intruder)).*Emergency lock/,
    );
});
