import { describe, expect, test } from 'vitest';
import { MINUTE, toIso } from '../../domain/time';
import { musterSite } from '../support/musterSite';

describe('who is on site', () => {
  test('a holder counts from any granted passage until they go out at the edge', async () => {
    const site = await musterSite();
    await site.arrive('Early shift', 'Cold store');
    await site.permit('Tailgater');
    await site.badge('Tailgater', 'door', 'out');
    await site.badge('Stranger', 'gate');
    await site.badge('Early shift', 'door', 'out');

    expect(await site.list()).toMatchObject({
      state: 'on',
      count: 2,
      items: [
        {
          holderName: 'Early shift',
          company: 'Cold store',
          barrierName: 'Warehouse door',
          lastSeenAt: toIso(site.clock.now()),
        },
        { holderName: 'Tailgater', company: null },
      ],
    });
    await site.badge('Early shift', 'gate', 'out');
    expect(await site.names()).toEqual(['Tailgater']);
  });

  test('a barrier that did not open moves nobody, but a loop may miss a walker', async () => {
    const site = await musterSite();
    const outcome = (of: { id: string }, result: string) =>
      site.hub.event('gate', { kind: 'outcome', of: of.id, outcome: result });
    await outcome(await site.arrive('Walker'), 'nobody_passed');
    const jammedIn = await site.arrive('Kept out');
    const jammedOut = await site.badge('Walker', 'gate', 'out');
    expect(await site.names()).toEqual(['Kept out']);

    await outcome(jammedIn, 'did_not_open');
    await outcome(jammedOut, 'did_not_open');
    expect(await site.names()).toEqual(['Walker']);
  });

  test('a vehicle that the desk let in is listed until it leaves, also under a permission made meanwhile', async () => {
    const site = await musterSite();
    await site.letThrough('PL-WX-4472', 'in');
    await site.letThrough('HB-CT-88', 'in');
    expect((await site.list()).items).toMatchObject([
      { holderName: null, plate: 'HB-CT-88', letInBy: 'Desk 2' },
      { plate: 'PL-WX-4472' },
    ]);

    await site.letThrough('HB-CT-88', 'out');
    await site.permit('Haulier', {
      credentials: [{ method: 'plate', value: 'PL-WX-4472' }],
    });
    await site.hub.read('door', { method: 'anpr', value: 'PLWX4472' });
    expect(await site.names()).toEqual(['Haulier']);
    await site.restart();
    expect(await site.names()).toEqual(['Haulier']);
  });

  test('each truck on a permission for all trucks counts by itself', async () => {
    const site = await musterSite();
    await site.permit('Any truck', {
      holderKind: 'vehicle',
      credentials: [],
      vehicleClass: 'truck',
      anyOfClass: true,
    });
    const drive = (value: string, direction: string) =>
      site.hub.read('gate', {
        method: 'vehicle_ai',
        vehicleClass: 'truck',
        value,
        direction,
      });
    await drive('HH-A-1', 'in');
    await drive('HH-B-2', 'in');
    await drive('HH-A-1', 'out');
    expect((await site.list()).items).toMatchObject([{ plate: 'HH-B-2' }]);
  });

  test('a late event counts by its own time', async () => {
    const site = await musterSite();
    await site.permit('Fitter');
    await site.wait(2 * MINUTE);
    await site.badge('Fitter', 'gate', 'out');
    const late = (direction: string, ago: number) =>
      site.hub.event('gate', {
        kind: 'movement',
        method: 'rfid',
        value: 'Fitter',
        direction,
        result: 'granted',
        reasonCode: 'key_switch',
        at: toIso(site.clock.now() - ago),
      });
    await late('in', MINUTE);
    expect(await site.names()).toEqual([]);

    await site.wait(2 * MINUTE);
    await late('in', MINUTE);
    await late('out', 1.5 * MINUTE);
    expect(await site.names()).toEqual(['Fitter']);
  });

  test("a hub's own decision replaces the backend's, whose answer it never got", async () => {
    const site = await musterSite();
    const { id } = await site.arrive('Fitter');
    expect(await site.names()).toEqual(['Fitter']);
    await site.hub.event('gate', {
      id,
      kind: 'movement',
      method: 'rfid',
      value: 'Fitter',
      direction: 'in',
      result: 'denied',
      reasonCode: 'unknown_credential',
      decision: { checks: [] },
      at: toIso(site.clock.now()),
    });
    expect(await site.names()).toEqual([]);
  });

  test('somebody unseen for the set time drops off', async () => {
    const site = await musterSite();
    await site.arrive('Night shift');
    site.skipHours(17.9);
    expect(await site.names()).toEqual(['Night shift']);
    site.skipHours(0.2);
    expect(await site.names()).toEqual([]);
    await site.admin.ok.put('/settings', { onSiteHours: 24 });
    expect(await site.names()).toEqual(['Night shift']);
  });

  test("an operator's correction survives a restart, and never strikes off somebody who was seen since", async () => {
    const site = await musterSite();
    const gone = await site.arrive('Gone home');
    const stale = await site.arrive('Still here');
    await site.badge('Still here', 'door');

    await site.operator.ok.delete(`/on-site/${gone.id}`);
    expect(await site.operator.delete(`/on-site/${stale.id}`)).toMatchObject({
      status: 409,
      body: { code: 'seen_since' },
    });
    expect(await site.names()).toEqual(['Still here']);
    await site.restart();
    expect(await site.names()).toEqual(['Still here']);
    await site.badge('Gone home', 'door');
    expect(await site.names()).toEqual(['Gone home', 'Still here']);
  });

  test('the list says how many exits named nobody, and which hubs are offline', async () => {
    const site = await musterSite();
    for (const channel of ['gate', 'gate', 'door'])
      await site.hub.event(channel, {
        kind: 'movement',
        method: 'loop',
        direction: 'out',
        result: 'granted',
        reasonCode: 'free_exit',
        at: toIso(site.clock.now()),
      });
    expect(await site.list()).toMatchObject({
      unnamedExits: 2,
      offlineHubs: [],
    });
    await site.clock.advance(2 * MINUTE);
    expect((await site.list()).offlineHubs).toEqual(['Hub 1']);
  });

  test('there is no count until a barrier is marked, and none once an admin turns it off', async () => {
    const site = await musterSite({});
    await site.arrive('Early shift');
    expect(await site.list()).toMatchObject({
      state: 'not_set_up',
      count: null,
      items: [],
    });

    await site.admin.ok.put(`/barriers/${site.ids.gate}`, { leavesSite: true });
    expect(await site.names()).toEqual(['Early shift']);

    await site.admin.ok.put('/settings', { listsWhoIsOnSite: false });
    await site.restart();
    expect(await site.list()).toMatchObject({
      state: 'off',
      count: null,
      items: [],
    });
    expect((await site.operator.ok.post('/roll-calls', {})).entries).toEqual(
      [],
    );
  });

  test('it is searched and paged by company and name', async () => {
    const site = await musterSite();
    await site.arrive('Lift inspection');
    await site.arrive('Packer 2', 'Kühlhaus');
    await site.arrive('Packer 1', 'Kühlhaus');
    await site.arrive('Roofer', 'Builders');

    const first = await site.list('?limit=2');
    await site.badge('Packer 1', 'gate', 'out');
    expect(first.items).toMatchObject([
      { holderName: 'Roofer' },
      { holderName: 'Packer 1' },
    ]);
    expect(await site.names(`?cursor=${first.next}`)).toEqual([
      'Packer 2',
      'Lift inspection',
    ]);
    expect(await site.names('?q=kuhl+pack')).toEqual(['Packer 2']);
    expect((await site.operator.get('/on-site?cursor=x')).status).toBe(400);
  });

  test('only operators and admins see it, and each look at the names is logged', async () => {
    const site = await musterSite();
    const { viewer, service } = site.backend;
    for (const path of ['/on-site', '/on-site/count', '/roll-calls'])
      for (const user of [viewer, service])
        expect((await user.get(path)).status).toBe(403);

    await site.admin.ok.get('/on-site/count');
    await site.list();
    await site.list('?q=a');
    await site.wait(MINUTE);
    await site.list();
    const look = { action: 'viewed', subject: 'on_site', userName: 'Desk 2' };
    expect(
      (await site.admin.ok.get('/activity?kind=export')).items,
    ).toMatchObject([look, look]);
  });

  test('consoles are told when it changes', async () => {
    const site = await musterSite();
    await site.list();
    await site.wait(5000);
    const console = await site.watch();
    await site.arrive('Early shift');
    await site.list();
    await site.wait(5000);
    expect(
      await console.next('changed', ({ subject }) => subject === 'on-site'),
    ).toBeDefined();
  });
});
