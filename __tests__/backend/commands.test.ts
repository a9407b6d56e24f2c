import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { ScriptedHub } from '../support/scriptedHub';
import { scriptedSite } from '../support/scriptedSite';

describe('a command for one barrier', () => {
  test('is pending until the hub acknowledges, and the barrier shows open only when the hub says so', async () => {
    const site = await scriptedSite({ north: {} });
    site.hub.obedient = false;
    const live = await site.watch();

    const posted = await site.operator.post('/commands', {
      action: 'open',
      barrierId: site.ids.north,
      direction: 'in',
      note: 'courier',
    });
    expect(posted).toMatchObject({
      status: 202,
      body: { status: 'pending', userId: site.operator.id },
    });
    const sent = await site.hub.next('command');
    expect(sent).toMatchObject({
      id: posted.body.id,
      channel: 'north',
      action: 'open',
      direction: 'in',
      expiresAt: '2027-01-06T13:00:08.000Z',
    });
    expect(await site.movements()).toEqual([]);

    site.hub.ack(sent);
    await live.next('command', ({ command }) => command.status === 'done');
    await site.hub.next('stored', stored => stored.id === sent.id);
    expect((await site.barrier('north')).state).toBe('closed');
    expect(await site.movements()).toMatchObject([
      {
        method: 'cloud',
        result: 'granted',
        reasonCode: 'opened_by_operator',
        direction: 'in',
        note: 'courier',
        userId: site.operator.id,
      },
    ]);

    site.hub.status('north', { position: 'opening' });
    await live.next(
      'barrier',
      ({ barrier }) =>
        barrier.state === 'open' && barrier.position === 'opening',
    );
  });

  test('times out at 10 s and changes nothing', async () => {
    const site = await scriptedSite({ north: {} });
    site.hub.obedient = false;
    const { id } = await site.operator.ok.post('/commands', {
      action: 'lock',
      barrierId: site.ids.north,
    });
    await site.wait(9900);
    expect((await site.operator.ok.get(`/commands/${id}`)).status).toBe(
      'pending',
    );
    await site.wait(100);
    expect(await site.ended(id)).toMatchObject({
      status: 'timeout',
      reason: 'no_answer',
    });

    site.hub.ack(await site.hub.next('command'));
    await site.hub.next('stored');
    expect(await site.barrier('north')).toMatchObject({
      state: 'closed',
      lock: 'none',
    });
  });

  test('an Open acknowledged late stays a timeout, gets one movement and starts no hold', async () => {
    const site = await scriptedSite({ north: {} });
    site.hub.obedient = false;
    const { id } = await site.operator.ok.post('/commands', {
      action: 'open',
      barrierId: site.ids.north,
      durationSeconds: 600,
    });
    const sent = await site.hub.next('command');
    await site.wait(12_000);
    site.hub.ack(sent);
    site.hub.ack(sent);
    await site.hub.next('stored');
    await site.hub.next('stored');
    expect((await site.ended(id)).status).toBe('timeout');
    expect(await site.movements()).toHaveLength(1);
    expect(site.hub.policy('north').holdOpenUntil).toBeNull();
  });

  test('a Close acknowledged late still ends the hold, before the hub hears that it is stored', async () => {
    const site = await scriptedSite({ north: {} });
    await site.command({
      action: 'open',
      barrierId: site.ids.north,
      durationSeconds: 600,
    });
    expect(site.hub.policy('north').holdOpenUntil).toBe(
      '2027-01-06T13:10:00.000Z',
    );
    site.hub.obedient = false;
    await site.operator.ok.post('/commands', {
      action: 'close',
      barrierId: site.ids.north,
    });
    const close = await site.hub.next(
      'command',
      command => command.action === 'close',
    );
    await site.wait(15_000);
    site.hub.ack(close);
    const stored = await site.hub.next(
      'stored',
      message => message.id === close.id,
    );
    const earlier = site.hub.messages.slice(
      0,
      site.hub.messages.indexOf(stored),
    );
    expect(
      earlier.findLast(message => message.type === 'policy').policy
        .holdOpenUntil,
    ).toBeNull();
  });

  test('a Close acknowledged late does not end a hold that was set after it', async () => {
    const site = await scriptedSite({ north: {} });
    const barrierId = site.ids.north;
    site.hub.obedient = false;
    const close = await site.operator.ok.post('/commands', {
      action: 'close',
      barrierId,
    });
    await site.wait(12_000);
    await site.ended(close.id);
    const hold = await site.operator.ok.post('/commands', {
      action: 'open',
      barrierId,
      durationSeconds: 600,
    });
    site.hub.send(
      [close, hold].map(({ id }) => ({
        type: 'ack',
        id,
        channel: 'north',
        ok: true,
      })),
    );
    await site.hub.next('stored', ({ id }) => id === close.id);
    expect((await site.ended(hold.id)).status).toBe('done');
    expect(site.hub.policy('north').holdOpenUntil).toBe(
      '2027-01-06T13:10:12.000Z',
    );
  });

  test('is refused as offline, then locked, then busy', async () => {
    const site = await scriptedSite({ north: {} });
    const open = () =>
      site.operator.post('/commands', {
        action: 'open',
        barrierId: site.ids.north,
      });
    await site.command({
      action: 'lock',
      barrierId: site.ids.north,
      note: 'spill',
    });
    site.hub.obedient = false;
    await site.operator.ok.post('/commands', {
      action: 'unlock',
      barrierId: site.ids.north,
    });

    expect(await open()).toMatchObject({
      status: 409,
      body: { code: 'barrier_locked' },
    });
    expect(await site.movements()).toMatchObject([
      { result: 'denied', reasonCode: 'barrier_locked' },
    ]);
    expect(
      await site.operator.post('/commands', {
        action: 'close',
        barrierId: site.ids.north,
      }),
    ).toMatchObject({ status: 409, body: { code: 'busy' } });

    await site.hub.close();
    await site.clock.advance(61_000);
    expect(await open()).toMatchObject({
      status: 409,
      body: { code: 'controller_offline' },
    });
  });

  test('sent while the socket is gone is not delivered when the hub returns', async () => {
    const site = await scriptedSite({ north: {} });
    await site.hub.close();
    await expect
      .poll(async () => (await site.barrier('north')).link)
      .toBe('silent');
    const { id } = await site.operator.ok.post('/commands', {
      action: 'open',
      barrierId: site.ids.north,
    });
    await site.reconnect();
    await site.wait(10_000);
    expect((await site.ended(id)).status).toBe('timeout');
    expect(site.hub.all('command')).toEqual([]);
  });

  test('held up on its way to the backend is refused once its sender has given up', async () => {
    const site = await scriptedSite({ north: {} });
    const answer = await site.operator.post('/commands', {
      action: 'open',
      barrierId: site.ids.north,
      notAfter: '2027-01-06T12:59:59Z',
    });
    expect(answer).toMatchObject({ status: 409, body: { code: 'expired' } });
    await site.hub.settle();
    expect(site.hub.all('command')).toEqual([]);
  });

  test("fails with the hub's reason", async () => {
    const site = await scriptedSite({ north: {} });
    site.hub.obedient = false;
    const { id } = await site.operator.ok.post('/commands', {
      action: 'close',
      barrierId: site.ids.north,
    });
    site.hub.ack(await site.hub.next('command'), {
      ok: false,
      reason: 'loop_occupied',
    });
    expect(await site.ended(id)).toMatchObject({
      status: 'failed',
      reason: 'loop_occupied',
    });
  });

  test("cannot be acknowledged by another controller's hub", async () => {
    const site = await scriptedSite({ north: {} });
    site.hub.obedient = false;
    const other = await site.admin.ok.post('/controllers', { name: 'Hub 2' });
    await site.admin.ok.post('/barriers', {
      controllerId: other.id,
      channel: 'north',
      name: 'Other',
      type: 'gate',
      lat: 0,
      lng: 0,
    });
    const otherHub = await ScriptedHub.connect(site.backend, other.key, {
      channels: { north: [] },
    });
    const { id } = await site.operator.ok.post('/commands', {
      action: 'open',
      barrierId: site.ids.north,
    });
    otherHub.ack({ id, channel: 'north' });
    await otherHub.next('stored');
    expect((await site.operator.ok.get(`/commands/${id}`)).status).toBe(
      'pending',
    );
    expect(await site.movements()).toEqual([]);
  });

  test.each([
    [{ action: 'levitate' }, 'action'],
    [{ action: 'open', groupId: randomUUID() }, 'barrierId'],
    [{ action: 'open', durationSeconds: 0 }, 'durationSeconds'],
    [{ action: 'lock', durationSeconds: 5 }, 'durationSeconds'],
    [{ action: 'output_on' }, 'outputName'],
    [{ action: 'output_on', outputName: 'laser' }, 'outputName'],
    [{ action: 'open', note: 'x'.repeat(501) }, 'note'],
  ])('%j gets a 400 that names %s', async (input, field) => {
    const site = await scriptedSite({ north: {} });
    const { status, body } = await site.operator.post('/commands', {
      barrierId: site.ids.north,
      ...input,
    });
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
    await site.hub.settle();
    expect(site.hub.all('command')).toEqual([]);
  });
});

describe('a lock', () => {
  test('says who set it and why, and is not confirmed until the hub reports it', async () => {
    const site = await scriptedSite({ north: {} });
    site.hub.obedient = false;
    const { id } = await site.operator.ok.post('/commands', {
      action: 'lock',
      barrierId: site.ids.north,
      note: 'spill by B-XY-123',
    });
    site.hub.ack(await site.hub.next('command'));
    await site.ended(id);
    expect(await site.barrier('north')).toMatchObject({
      state: 'locked',
      lockConfirmed: false,
      intent: { locked: { by: 'Desk 2', note: 'spill by B-XY-123' } },
    });
    site.hub.status('north', { lock: 'locked' });
    await site.hub.settle();
    expect((await site.barrier('north')).lockConfirmed).toBe(true);

    const seenByService = [
      (await site.watch(site.backend.service.token)).snapshot,
      await site.backend.service.ok.get('/barriers'),
    ];
    expect(JSON.stringify(seenByService)).toContain('"lock":"locked"');
    expect(JSON.stringify(seenByService)).not.toMatch(/B-XY-123|Desk 2/);
  });
});

describe('a group or site command', () => {
  test('has a result for each barrier, and a dead member holds up no other', async () => {
    const site = await scriptedSite({ north: {}, south: {} });
    const away = await site.admin.ok.post('/controllers', {
      name: 'Never seen',
    });
    const west = await site.admin.ok.post('/barriers', {
      controllerId: away.id,
      channel: 'west',
      name: 'West',
      type: 'gate',
      lat: 0,
      lng: 0,
    });
    await site.command({ action: 'lock', barrierId: site.ids.south });

    expect(await site.command({ action: 'open', site: true })).toMatchObject({
      status: 'failed',
      results: [
        { barrierId: site.ids.north, status: 'done', reason: null },
        {
          barrierId: site.ids.south,
          status: 'failed',
          reason: 'barrier_locked',
        },
        { barrierId: west.id, status: 'failed', reason: 'controller_offline' },
      ],
    });
  });

  test('switches an output on the members that have it', async () => {
    const site = await scriptedSite({
      north: { outputs: [{ name: 'bell', kind: 'pulse', pulseMs: 2000 }] },
      south: {},
    });
    const command = await site.command({
      action: 'output_on',
      outputName: 'bell',
      site: true,
    });
    expect(command.results).toEqual([
      { barrierId: site.ids.north, status: 'done', reason: 'unverified' },
    ]);
    expect(site.hub.all('command')).toMatchObject([
      { channel: 'north', outputName: 'bell', pulseMs: 2000 },
    ]);
  });
});

describe('a restart of the backend', () => {
  test('between an Open and its acknowledgement gives one movement, and sends nothing again', async () => {
    const site = await scriptedSite({ north: {} });
    site.hub.obedient = false;
    const { id } = await site.operator.ok.post('/commands', {
      action: 'open',
      barrierId: site.ids.north,
    });
    const sent = await site.hub.next('command');
    await site.backend.halt();
    await site.clock.advance(30_000);
    await site.backend.start();
    await site.clock.advance(0);

    for (let attempt = 0; attempt < 2; attempt += 1) {
      await site.reconnect();
      site.hub.ack(sent);
      await site.hub.next('stored');
      expect(site.hub.all('command')).toEqual([]);
    }
    expect((await site.ended(id)).status).toBe('timeout');
    expect(await site.movements()).toMatchObject([
      { reasonCode: 'opened_by_operator', userId: site.operator.id },
    ]);
  });

  test('keeps locks and holds', async () => {
    const site = await scriptedSite({ north: {}, south: {} });
    await site.command({ action: 'lock', barrierId: site.ids.north });
    await site.command({
      action: 'open',
      barrierId: site.ids.south,
      durationSeconds: 300,
    });
    await site.backend.restart();
    await site.reconnect();
    expect(site.hub.policy('north').lock).toBe('locked');
    expect(site.hub.policy('south').holdOpenUntil).toBe(
      '2027-01-06T13:05:00.000Z',
    );
    expect(site.hub.all('command')).toEqual([]);
  });
});
