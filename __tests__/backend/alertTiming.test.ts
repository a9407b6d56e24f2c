import { describe, expect, test } from 'vitest';
import { MINUTE, SECOND, toIso } from '../../domain/time';
import { alertingSite } from '../support/alertingSite';

const OWNER = 'owner@example.org';
const MANAGER = 'manager@example.org';
const GATES = { north: { name: 'North gate' }, south: { name: 'South gate' } };

async function ownedSite() {
  const site = await alertingSite(GATES);
  await site.addRecipient(OWNER);
  return Object.assign(site, {
    /** Moves the date, then lets one check of the delayed messages run. */
    async later(ms: number) {
      await site.alerts();
      site.clock.setDate(site.clock.now() + ms - SECOND);
      await site.clock.advance(SECOND);
    },
    async titlesTo(address: string) {
      return (await site.delivered())
        .filter(each => each.to === address)
        .map(each => each.text.split(' - ')[0]);
    },
  });
}

describe('suppression only delays', () => {
  test('a hub that blips and then dies is mailed once more, when the 15 minutes end', async () => {
    const site = await ownedSite();
    await site.clock.advance(61 * SECOND);
    await site.reconnect();
    await site.clock.advance(61 * SECOND);
    await site.later(13 * MINUTE);
    expect(await site.delivered()).toHaveLength(1);

    await site.backend.restart();
    await site.clock.advance(62 * SECOND);
    expect(await site.delivered()).toHaveLength(2);
    expect(await site.alerts('archived=false')).toMatchObject(
      Array(2).fill({ suppressed: false, messages: [{ address: OWNER }] }),
    );
    await site.later(60 * MINUTE);
    expect(await site.delivered()).toHaveLength(2);
  });

  test('a chattering fault makes two alerts, is counted, and sends nothing more once it is over', async () => {
    const site = await ownedSite();
    await site.wait(MINUTE);
    for (let flap = 0; flap < 25; flap += 1) {
      for (const fault of ['Photocell', undefined]) {
        await site.report('north', { fault });
        await site.alerts();
      }
    }
    const [repeats, first, ...more] = await site.alerts();
    expect(more).toEqual([]);
    expect(first).toMatchObject({ count: 1, suppressed: false });
    expect(repeats).toMatchObject({ count: 24, state: 'cleared' });
    expect(repeats.occurrences).toHaveLength(20);
    await site.later(16 * MINUTE);
    expect(await site.delivered()).toHaveLength(1);
  });

  test('a fault that changes is a new alert with the new text, and is sent in its turn', async () => {
    const site = await ownedSite();
    await site.wait(MINUTE);
    await site.report('north', { fault: 'Lamp failed' });
    await site.admin.ok.post(`/alerts/${(await site.alerts())[0].id}/ack`);
    await site.report('north', { fault: 'Boom torn off' });
    expect(await site.alerts()).toMatchObject([
      { state: 'active', facts: { fault: 'Boom torn off' } },
      { state: 'cleared', facts: { fault: 'Lamp failed' } },
    ]);
    await site.later(15 * MINUTE);
    expect((await site.delivered())[1]?.text).toContain('Boom torn off');
  });

  test.each([
    [false, 2],
    [true, 1],
  ])(
    'every late panic press shows with its own time; acknowledged: %s, messages: %i',
    async (acknowledged, messages) => {
      const site = await ownedSite();
      const times = [9, 6, 3].map(ago =>
        toIso(site.clock.now() - ago * MINUTE),
      );
      for (const at of times)
        await site.hub.event('north', { kind: 'panic', at });
      const alerts = (await site.alerts()).reverse();
      expect(alerts.flatMap(each => each.occurrences)).toEqual(
        times.map(at => ({ at })),
      );
      for (const { id, message } of alerts) {
        expect(message).toContain('it locked nothing');
        if (acknowledged) await site.admin.ok.post(`/alerts/${id}/ack`);
      }
      await site.later(15 * MINUTE);
      expect(await site.delivered()).toHaveLength(messages);
    },
  );
});

describe('an offline controller', () => {
  test('is listed, counted and acknowledged once, by its name', async () => {
    const site = await ownedSite();
    await site.clock.advance(61 * SECOND);
    const [card, ...others] = await site.alerts('archived=false&grouped=true');
    expect(others).toEqual([]);
    expect(card.facts.controller).toBe('Hub 1');
    expect((await site.delivered())[0]?.text).toContain('Hub 1');
    expect((await site.admin.ok.get('/alerts/summary')).active).toBe(1);

    await site.operator.ok.post(`/alerts/${card.id}/ack`);
    expect(await site.alerts('state=acknowledged')).toHaveLength(2);
    await site.reconnect();
    expect(await site.alerts('archived=true&grouped=true')).toHaveLength(1);
  });

  test('shows as cut off as soon as its key is replaced', async () => {
    const site = await ownedSite();
    const path = `/controllers/${site.controller.id}`;
    const { key, online } = await site.admin.ok.post(`${path}/key`);
    expect(online).toBe(false);
    expect((await site.barrier('north')).state).toBe('offline');
    site.controller.key = key;
    await site.reconnect();
    expect((await site.barrier('north')).state).toBe('closed');
  });
});

describe('escalation', () => {
  async function lockedSite() {
    const site = await ownedSite();
    const manager = await site.addRecipient(MANAGER, {
      severities: ['critical', 'info'],
      afterMinutes: 10,
    });
    const target = { barrierId: site.ids.north };
    await site.command({ action: 'emergency_lock', ...target });
    const release = () =>
      site.command({
        action: 'emergency_release',
        ...target,
        confirmName: 'North gate',
      });
    return { site, manager, release };
  }

  test('a lock that nobody acknowledges reaches the manager once, also across a restart, and so does its all-clear', async () => {
    const { site, manager, release } = await lockedSite();
    const start = site.clock.now();
    await site.later(10 * MINUTE - SECOND);
    expect(await site.titlesTo(MANAGER)).toEqual([]);
    await site.backend.restart();
    await site.reconnect();
    await site.later(SECOND);
    expect((await site.delivered()).at(-1)).toMatchObject({
      to: MANAGER,
      text: expect.stringContaining('Nobody has acknowledged'),
    });

    await site.backend.restart();
    await site.reconnect();
    await site.later(10 * MINUTE);
    const sent = async (client: typeof site.admin) =>
      (await client.ok.get('/alerts')).items[0].messages;
    expect(await sent(site.operator)).toEqual([
      { address: OWNER, status: 'sent', at: expect.any(String) },
      { address: MANAGER, status: 'sent', at: toIso(start + 10 * MINUTE) },
    ]);
    expect(await sent(site.backend.service)).toMatchObject([
      { address: null },
      { address: null },
    ]);

    await release();
    await site.later(20 * MINUTE);
    expect(await site.titlesTo(MANAGER)).toEqual([
      'Emergency lock',
      'All clear',
    ]);
    await site.admin.ok.delete(`/recipients/${manager.id}`);
    expect(JSON.stringify(await site.alerts())).not.toContain(MANAGER);
  });

  test('the minutes stay through other edits, and can be cleared', async () => {
    const { site, manager } = await lockedSite();
    const put = (changes: object) =>
      site.admin.put(`/recipients/${manager.id}`, changes);
    expect((await put({ afterMinutes: 0 })).status).toBe(400);
    expect((await put({ language: 'de' })).body.afterMinutes).toBe(10);
    expect((await put({ afterMinutes: null })).body.afterMinutes).toBeNull();
  });

  test.each(['acknowledged', 'released'])(
    'one that is %s in time reaches the manager neither itself nor as an all-clear',
    async outcome => {
      const { site, release } = await lockedSite();
      if (outcome === 'acknowledged') {
        await site.operator.ok.post(
          `/alerts/${(await site.alerts())[0].id}/ack`,
        );
        await site.later(20 * MINUTE);
      }
      await release();
      await site.later(20 * MINUTE);
      expect(await site.titlesTo(MANAGER)).toEqual([]);
      expect(await site.titlesTo(OWNER)).toEqual([
        'Emergency lock',
        'All clear',
      ]);
    },
  );
});
