import { Webhook } from 'standardwebhooks';
import { expect, onTestFinished, test, vi } from 'vitest';
import { insert } from '../../../backend/database/change';
import { MOST_WAITING } from '../../../backend/services/webhooks/sender';
import { SECOND } from '../../../domain/time';
import { permitSite } from '../../support/permitSite';
import { webhookReceiver } from '../../support/webhookReceiver';

async function siteWithWebhook(events: string[], more = {}) {
  const receiver = await webhookReceiver();
  onTestFinished(receiver.close);
  const site = await permitSite();
  const { id, secret } = await site.admin.ok.post('/webhooks', {
    name: 'Security log',
    url: receiver.url,
    events,
    ...more,
  });
  const path = `/webhooks/${id}`;

  // Once a pause's timer is set, the clock can move without cutting a request short.
  const pauses: number[] = [];
  const { after } = site.clock;
  site.clock.after = (ms, run) => {
    if (new Error().stack!.includes('Sender.pause')) pauses.push(ms / SECOND);
    return after(ms, run);
  };
  return Object.assign(site, {
    receiver,
    id,
    secret,
    path,
    pauses: () => pauses,
    webhook: () => site.admin.ok.get(path),
    types: () => receiver.taken().map(({ type }) => type),
    warnings: async () =>
      (await site.admin.ok.get('/alerts?archived=false')).items.filter(
        ({ code }: any) => code === 'webhook_failing',
      ),
  });
}

test('movements arrive signed, with their outcome, and with nothing about the holder', async () => {
  const site = await siteWithWebhook(['movement']);
  await site.permit('plate', 'HH-AB 123');
  const { id } = await site.present('anpr', 'HH-AB 123');
  await site.hub.event('north', { kind: 'outcome', of: id, outcome: 'passed' });

  await expect
    .poll(site.types)
    .toEqual(['movement.recorded', 'movement.outcome']);
  const { headers, body, event } = site.receiver.requests[1]!;
  expect(event.data).toEqual({
    id,
    barrierId: site.ids.north,
    barrierName: 'North gate',
    at: event.timestamp,
    direction: 'in',
    method: 'anpr',
    result: 'granted',
    outcome: 'passed',
    reasonCode: 'valid_permission',
    decidedBy: 'backend',
    denialId: null,
  });
  expect(headers['webhook-signature']).toBe(
    new Webhook(site.secret).sign(
      headers['webhook-id'],
      new Date(headers['webhook-timestamp'] * SECOND),
      body,
    ),
  );

  const { items } = await site.admin.ok.get('/activity');
  const shown = JSON.stringify([await site.webhook(), items]);
  expect(shown).not.toContain(site.secret);
  expect(JSON.stringify(items)).not.toContain('long-random-path');
});

test('a lock and its release arrive as emergency, alert and barrier events, with no name or note', async () => {
  const site = await siteWithWebhook(['emergency', 'alert', 'barrier']);
  const barrierId = site.ids.north;
  await site.command({ action: 'emergency_lock', barrierId, note: 'Intruder' });
  const [alert] = (await site.admin.ok.get('/alerts')).items;
  await site.operator.ok.post(`/alerts/${alert.id}/ack`);
  await site.command({
    action: 'emergency_release',
    barrierId,
    confirmName: 'North gate',
  });

  const ofTopic = (topic: string) => () =>
    site.receiver.taken().filter(({ type }) => type.startsWith(topic));
  await expect
    .poll(ofTopic('alert'))
    .toMatchObject([
      { type: 'alert.raised', data: { code: 'emergency_lock' } },
      { type: 'alert.acknowledged' },
      { type: 'alert.cleared', data: { id: alert.id } },
      { type: 'alert.raised', data: { code: 'emergency_released' } },
    ]);
  expect(ofTopic('emergency')()).toMatchObject([
    { type: 'emergency.locked', data: { barrierId, site: false } },
    { type: 'emergency.released' },
  ]);
  await expect
    .poll(() => ofTopic('barrier')().at(-1).data)
    .toMatchObject({ state: 'closed', lockConfirmed: true });
  expect(ofTopic('barrier')().slice(0, 2)).toMatchObject([
    { data: { state: 'emergency_locked', secured: false } },
    { data: { state: 'emergency_locked', secured: true } },
  ]);
  expect(JSON.stringify(site.receiver.requests)).not.toMatch(/Desk 2|Intruder/);

  await site.backend.restart();
  await expect.poll(ofTopic('barrier.current')).toHaveLength(2);
});

test('an event is in the commit of its movement, and with no webhook nothing is', async () => {
  const site = await siteWithWebhook(['movement']);
  const commit = vi.spyOn(site.backend.context.db, 'commit');
  const tablesWithMovement = () =>
    commit.mock.calls
      .map(([changes]) => changes.map((change: any) => change.table))
      .findLast(tables => tables.includes('movements'));

  await site.present('anpr', 'XX-1');
  expect(tablesWithMovement()).toContain('webhookEvents');
  await site.admin.ok.delete(site.path);
  await site.present('anpr', 'XX-2');
  expect(tablesWithMovement()).not.toContain('webhookEvents');
});

test('a receiver that fails is tried ever more slowly, raises a warning, and gets everything in order after a restart', async () => {
  const site = await siteWithWebhook(['movement']);
  site.receiver.status = 503;
  const ids = [];
  for (let read = 0; read < 25; read += 1)
    ids.push((await site.present('anpr', `XX-${read}`)).id);

  const expected = [1, 2, 4, 8, 16, 30, 30];
  for (const [tried, seconds] of expected.entries()) {
    await expect.poll(site.pauses).toEqual(expected.slice(0, tried + 1));
    expect(await site.warnings()).toHaveLength(tried < 6 ? 0 : 1);
    if (tried < 6) await site.wait(seconds * SECOND);
  }
  expect(await site.warnings()).toMatchObject([
    { severity: 'warning', message: expect.stringContaining('Security log') },
  ]);
  expect(await site.webhook()).toMatchObject({
    waiting: 25,
    lastResult: { outcome: 'refused', status: 503 },
  });

  await site.backend.halt();
  site.receiver.status = 204;
  await site.backend.start();
  await expect
    .poll(() => site.receiver.taken().map(({ data }) => data.id))
    .toEqual(ids);
  const first = site.receiver.requests.slice(0, 8);
  expect(new Set(first.map(each => each.headers['webhook-id'])).size).toBe(1);
  await expect.poll(site.warnings).toEqual([]);
  await expect.poll(site.webhook).toMatchObject({ waiting: 0, dropped: 0 });
});

test('a receiver that never answers holds up no read, no lock and no stop', async () => {
  const site = await siteWithWebhook(['movement', 'emergency']);
  site.receiver.status = null;
  await site.permit('rfid', '0042');
  await site.present('rfid', '0042');
  await expect.poll(() => site.receiver.requests).toHaveLength(1);

  expect(await site.reasons('rfid', '0042')).toEqual(['valid_permission']);
  expect(
    await site.command({
      action: 'emergency_lock',
      site: true,
      confirmName: 'Test site',
    }),
  ).toMatchObject({ status: 'done' });
  await site.backend.restart();

  await expect.poll(() => site.receiver.requests).toHaveLength(2);
  await site.clock.advance(10 * SECOND);
  await expect
    .poll(site.webhook)
    .toMatchObject({ waiting: 3, lastResult: { outcome: 'timeout' } });
});

test('a backlog keeps its newest events, and says how many it dropped', async () => {
  const site = await siteWithWebhook(['movement']);
  site.receiver.status = 503;
  await site.backend.context.db.commit(
    Array.from({ length: MOST_WAITING + 600 }, (_, index) =>
      insert('webhookEvents', {
        seq: index + 1,
        webhookId: site.id,
        id: `event-${index + 1}`,
        at: site.clock.now(),
        topic: 'movement',
        change: 'recorded',
        data: '{}',
      }),
    ),
  );
  await site.backend.restart();

  await expect.poll(site.warnings).toHaveLength(1);
  expect(await site.webhook()).toMatchObject({
    waiting: MOST_WAITING,
    dropped: 600,
  });
  expect(site.receiver.requests[0]!.headers['webhook-id']).toBe('event-601');

  await site.admin.ok.delete(site.path);
  expect(await site.warnings()).toEqual([]);
  const { read } = site.backend.context.db;
  expect(await read.selectFrom('webhookEvents').selectAll().execute()).toEqual(
    [],
  );
});

test('names and plates go only when included, credentials never, and an erasure reaches what waits', async () => {
  const site = await siteWithWebhook(['movement'], {
    includePersonalData: true,
    active: false,
  });
  await site.permit('plate', 'HH-AB 123', { holderName: 'Bakery van' });
  await site.permit('plate', 'HH-XY 987', { holderName: 'Courier van' });
  await site.permit('pin', '48217755', { holderName: 'Night cleaner' });
  await site.permit('rfid', 'C0FFEE42', { holderName: 'Tractor' });
  await site.reasons('anpr', 'HH-AB 123', 'HH-XY 987');
  await site.present('pin', '48217755');
  await site.present('rfid', 'C0FFEE42');

  await site.admin.ok.post('/privacy/erase', {
    by: 'name',
    value: 'Courier van',
  });
  await site.admin.ok.put(site.path, { active: true });
  await expect.poll(site.receiver.taken).toMatchObject([
    {
      data: { holderName: 'Bakery van', plate: expect.stringMatching(/123/) },
    },
    { data: { holderName: null, plate: null, permissionId: null } },
    { data: { holderName: 'Night cleaner' } },
    { data: { holderName: 'Tractor' } },
  ]);
  expect(JSON.stringify(site.receiver.taken())).not.toMatch(
    /48217755|C0FFEE42/i,
  );
});

test('a test says what became of it, follows no redirect and shows no body', async () => {
  const site = await siteWithWebhook(['alert']);
  const sendTest = () => site.admin.ok.post(`${site.path}/test`);
  const url = site.receiver.url.replace('127.0.0.1', 'localhost');
  await site.admin.ok.put(site.path, { url });
  expect(await sendTest()).toMatchObject({ outcome: 'delivered', status: 204 });

  site.receiver.status = 307;
  expect(await sendTest()).toMatchObject({ outcome: 'refused', status: 307 });
  expect(site.receiver.requests.map(({ path }) => path)).not.toContain(
    '/moved',
  );
  expect(JSON.stringify(await site.webhook())).not.toContain('inner page');

  site.receiver.close();
  expect(await sendTest()).toMatchObject({ outcome: 'unreachable' });
});

test('a receiver whose certificate no trusted CA has signed is refused', async () => {
  const site = await siteWithWebhook(['alert']);
  await site.admin.ok.put(site.path, { url: `${site.backend.url}/health` });
  expect(await site.admin.ok.post(`${site.path}/test`)).toMatchObject({
    outcome: 'unreachable',
    errorCode: expect.stringMatching(/CERT|VERIFY/),
  });
});

test('an address that is no web address, or holds a password, is refused beside its field', async () => {
  const site = await siteWithWebhook(['alert']);
  const { url: good } = site.receiver;
  for (const url of [
    'not an address',
    good.replace('http', 'ftp'),
    good.replace('//', '//user:password@'),
  ]) {
    const { status, body } = await site.admin.put(site.path, { url });
    expect([status, Object.keys(body.fields)]).toEqual([400, ['url']]);
  }
  expect((await site.webhook()).url).toBe(good);
});
