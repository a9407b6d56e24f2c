import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { MessageSocket } from '../support/messageSocket';
import { ScriptedHub } from '../support/scriptedHub';
import { scriptedSite } from '../support/scriptedSite';

describe('the hub link', () => {
  test('refuses an unknown key, and the old one after a replacement', async () => {
    const site = await scriptedSite({ north: {} });
    await expect(
      ScriptedHub.connect(site.backend, 'wrong', { channels: {} }),
    ).rejects.toThrow('401');
    const { key } = await site.admin.ok.post(
      `/controllers/${site.controller.id}/key`,
      {},
    );
    await site.hub.closed;
    await expect(site.reconnect()).rejects.toThrow('401');
    const hub = await ScriptedHub.connect(site.backend, key, {
      channels: { north: [] },
    });
    expect(hub.policy('north').lock).toBe('none');
    expect(
      JSON.stringify(await site.admin.ok.get('/controllers')),
    ).not.toContain(key);
  });

  test.each([{}, { model: null, serial: 7, firmware: null }])(
    'serves a hub that says as little as it can, with %j of itself',
    async identity => {
      const site = await scriptedSite({ north: {} });
      const hub = await new MessageSocket(
        MessageSocket.dial(site.backend, '/hub', site.controller.key),
      ).opened();
      const channel = 'north';
      hub.send([
        {
          type: 'hello',
          protocol: 1,
          ...identity,
          channels: [{ channel, outputs: null }, { channel: 'spare' }],
        },
        {
          type: 'status',
          channel,
          position: 'open',
          lock: 'none',
          sensed: null,
          fault: null,
          outputs: null,
        },
        { type: 'event', id: randomUUID(), channel, kind: 'forced_open' },
        {
          type: 'read',
          id: randomUUID(),
          channel,
          method: 'phone',
          direction: 'in',
        },
      ]);
      for (const answer of ['welcome', 'policy', 'stored', 'decision'])
        await hub.next(answer, undefined, 2000);
      expect(await site.barrier('north')).toMatchObject({
        state: 'open',
        link: 'connected',
      });
    },
  );

  test('a second connection replaces the first', async () => {
    const site = await scriptedSite({ north: {} });
    const first = site.hub;
    await site.reconnect();
    await first.closed;
    expect(
      (await site.command({ action: 'open', barrierId: site.ids.north }))
        .status,
    ).toBe('done');
    expect(first.all('command')).toEqual([]);
  });

  test('a malformed message is skipped without its body in the log, and the next still turns the pin green', async () => {
    const site = await scriptedSite({ north: {} });
    const live = await site.watch();
    site.hub.socket.send('{"type": "read", "value": "B-XY-123"');
    site.hub.send([
      { type: 'read', value: 'B-XY-123' },
      null,
      { type: 'status', channel: 'north', position: 'open', lock: 'none' },
    ]);
    await live.next('barrier', ({ barrier }) => barrier.state === 'open');
    expect(JSON.stringify(site.backend.logs)).toContain('hub message skipped');
    expect(JSON.stringify(site.backend.logs)).not.toContain('B-XY-123');
  });

  test('a closed barrier whose hub is silent for 61 s is offline, last seen closed, with no movement', async () => {
    const site = await scriptedSite({ north: {} });
    await site.clock.advance(59_000);
    expect(await site.barrier('north')).toMatchObject({
      state: 'closed',
      link: 'silent',
    });
    await site.clock.advance(2000);
    const offline = {
      state: 'offline',
      position: 'closed',
      lastSeen: '2027-01-06T13:00:00.000Z',
    };
    expect(await site.barrier('north')).toMatchObject(offline);
    expect(await site.movements()).toEqual([]);
    await site.backend.restart();
    expect(await site.barrier('north')).toMatchObject(offline);
  });

  test('a date set back or forward on the server takes no hub offline', async () => {
    const site = await scriptedSite({ north: {} });
    site.clock.setDate('2027-01-06T15:00:00Z');
    await site.clock.advance(500);
    expect((await site.barrier('north')).link).toBe('connected');
  });

  test('a channel that becomes a barrier shows its last status, and a deleted one gets no policy', async () => {
    const site = await scriptedSite({ north: {} });
    site.hub.obedient = false;
    site.hub.status('spare', { position: 'open' });
    await site.hub.settle();
    const spare = await site.admin.ok.post('/barriers', {
      controllerId: site.controller.id,
      channel: 'spare',
      name: 'Spare',
      type: 'door',
      lat: 1,
      lng: 1,
    });
    expect(spare).toMatchObject({
      state: 'open',
      escapeRoute: true,
      holdSeconds: 20,
    });
    await site.hub.next(
      'policy',
      ({ channel, policy }) => channel === 'spare' && policy?.escapeRoute,
    );
    const live = await site.watch();
    await site.admin.ok.delete(`/barriers/${spare.id}`);
    await site.hub.next(
      'policy',
      ({ channel, policy }) => channel === 'spare' && policy === null,
    );
    await live.next('barrier_removed', ({ id }) => id === spare.id);
    expect(
      await site.hub.read('spare', { method: 'rfid', value: 'AA' }),
    ).toMatchObject({ granted: false });
  });

  test('sensor readings go out live, and the latest survives a restart', async () => {
    const site = await scriptedSite({ north: {} });
    const live = await site.watch(site.backend.service.token);
    site.hub.send(
      [51, 58].map(value => ({
        type: 'reading',
        channel: 'north',
        kind: 'noise_db',
        value,
      })),
    );
    await live.next('reading', ({ reading }) => reading.value === 58);
    await site.backend.restart();
    expect(
      (await site.admin.ok.get(`/barriers/${site.ids.north}/readings`)).items,
    ).toMatchObject([{ kind: 'noise_db', value: 58 }]);
  });
});

describe('the live link', () => {
  test('closes with 4401 on a wrong token, having sent nothing', async () => {
    const site = await scriptedSite({ north: {} });
    const client = await new MessageSocket(
      MessageSocket.dial(site.backend, '/events'),
    ).opened();
    client.send({ type: 'auth', token: 'wrong' });
    expect(await client.closed).toBe(4401);
    expect(client.messages).toEqual([]);
  });

  test('closes with 4401 as soon as its user is disabled', async () => {
    const site = await scriptedSite({ north: {} });
    const live = await site.watch();
    await site.admin.ok.put(`/users/${site.operator.id}`, { active: false });
    expect(await live.closed).toBe(4401);
  });

  test('gives each role only what the role table allows', async () => {
    const site = await scriptedSite({ north: {} });
    const [service, viewer] = [
      await site.watch(site.backend.service.token),
      await site.watch(site.backend.viewer.token),
    ];
    await site.command({ action: 'open', barrierId: site.ids.north });
    await site.command({ action: 'emergency_lock', site: true });
    await site.wait(5000);
    await Promise.all([service.next('ping'), viewer.next('ping')]);
    const kinds = (client: MessageSocket) =>
      [...new Set(client.messages.map(message => message.type))]
        .filter(type => type !== 'changed')
        .sort();
    expect(kinds(service)).toEqual(['alert', 'barrier', 'ping', 'snapshot']);
    expect(kinds(viewer)).toEqual([
      'barrier',
      'command',
      'emergency',
      'movement',
      'ping',
      'snapshot',
    ]);
  });
});
