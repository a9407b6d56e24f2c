import { expect, test } from 'vitest';
import { DAY } from '../../../domain/time';
import { memoryStore } from '../../../hub';
import { offlineSite } from '../../support/offlineSite';
import { twoHubSite } from '../../support/twoHubSite';

type Site = Awaited<ReturnType<typeof offlineSite>>;

const isUpToDate = async (site: Site) =>
  (await site.controller()).copy.upToDate;

test('a hub is behind while a revocation hangs on its way, and stays so when the link then breaks', async () => {
  const site = await offlineSite();
  const { id } = await site.permit('rfid', 'A1');
  await site.copied();
  site.link.stalled = true;
  await site.admin.ok.put(`/permissions/${id}`, { revoked: true });
  await site.wait(200);
  await site.soon(() => isUpToDate(site)).toBe(false);

  site.link.down = true;
  site.link.cut();
  await site.copied();
  expect(await isUpToDate(site)).toBe(false);
  await site.reconnect();
  expect(await isUpToDate(site)).toBe(true);
});

test('a hub that lacks an edit of its rules is behind, also after a restart, until it has confirmed them', async () => {
  const site = await offlineSite();
  const barrier = `/barriers/${site.barrierId}`;
  await site.cut();
  await site.admin.ok.put(barrier, { name: 'Main gate' });
  await site.copied();
  expect(await isUpToDate(site)).toBe(true);

  await site.admin.ok.put(barrier, { opensWindowsOffline: true });
  await site.copied();
  expect(await isUpToDate(site)).toBe(false);
  await site.backend.restart();
  await site.copied();
  expect(await isUpToDate(site)).toBe(false);

  const sent: string[] = [];
  site.link.onSent = ({ type }) => sent.push(type);
  await site.reconnect();
  expect(sent.filter(type => /rules|copy/.test(type))).toEqual([
    'rules',
    'copy',
  ]);
  expect(await isUpToDate(site)).toBe(true);
});

test('a hub that comes back with another copy than it confirmed has reached nothing until the new one is whole', async () => {
  const site = await offlineSite();
  const { id } = await site.permit('rfid', 'A1');
  await site.cut();
  await site.hub.stop();
  site.hub.store = memoryStore();
  site.hub.start();
  site.link.onSent = ({ type }) => void (site.link.stalled ||= type === 'copy');
  site.link.down = false;
  await site.wait(6000);
  await site.soon(() => site.link.stalled).toBe(true);
  expect((await site.admin.ok.get(`/permissions/${id}/reach`)).reached).toBe(0);
});

test(
  'a restored backend vouches for no copy, and takes from its hubs what the back-up lacks',
  { timeout: 120_000 },
  async () => {
    const site = await twoHubSite();
    await site.permit('EARLIER');
    await site.inStep();
    const restore = await site.backUp();
    await site.permit('LATER');

    const { copies, controllers } = (await restore()).services;
    await site
      .soon(() => [...copies.hubs.values()].some(copy => copy.working))
      .toBe(false);
    expect(controllers.list().map(({ copy }) => copy?.upToDate)).toEqual([
      false,
      false,
    ]);

    await site.reconnect('gatehouse', 'depot');
    await site.cut();
    expect(await site.presents('north', 'LATER')).toBe(false);
    expect(await site.presents('north', 'EARLIER')).toBe(true);
  },
);

test(
  'a back-up that is older than a copy’s life does not make a hub that still admits pass for lapsed',
  { timeout: 120_000 },
  async () => {
    const site = await twoHubSite();
    await site.permit('A1');
    const restore = await site.backUp();
    site.clock.setDate(site.clock.now() + 8 * DAY);
    await site.inStep();
    const { controllers, states, decisions } = (await restore()).services;
    const barrierId = site.ids.north!;
    const copy = () => controllers.list()[0]!.copy!;

    expect(await site.presents('north', 'A1')).toBe(true);
    expect(copy()).toEqual({
      upToDate: false,
      asOf: expect.any(String),
      lapsesAt: null,
    });
    expect(states.get(barrierId)!.offline).toEqual({
      does: 'permissions',
      until: null,
    });
    expect(
      await decisions.tryOut({ barrierId, method: 'rfid', value: 'A1' }),
    ).toMatchObject({ result: 'granted' });

    await site.reconnect('gatehouse');
    expect(Date.parse(copy().lapsesAt!)).toBeGreaterThan(
      site.clock.now() + 6 * DAY,
    );
  },
);

test('one revoked credential of a permission is listed as that', async () => {
  const site = await offlineSite();
  const { id, credentials } = await site.permit('rfid', 'A1', {
    credentials: [
      { method: 'rfid', value: 'A1' },
      { method: 'rfid', value: 'B2' },
    ],
  });
  const other = await site.permit('rfid', 'C3');
  await site.cut();
  await site.admin.ok.put(`/permissions/${id}`, {
    credentials: credentials.map(({ id: kept, method }, index) => ({
      ...{ id: kept, method, revoked: index === 0 },
    })),
  });
  await site.admin.ok.put(`/permissions/${other.id}`, { maxEntries: 3 });
  const controller = await site.controller();
  expect(
    (await site.admin.ok.get(`/controllers/${controller.id}/missed`)).items,
  ).toMatchObject([
    { id: other.id, what: 'changed' },
    { id, what: 'credential_revoked' },
  ]);
});

test('a permission deleted while its group leaves the hub does not come back with the group', async () => {
  const site = await offlineSite();
  const { admin, barrierId } = site;
  const group = await admin.ok.post('/groups', {
    name: 'Yard',
    barrierIds: [barrierId],
  });
  const { id } = await site.permit('rfid', 'A1', { targets: [group.id] });
  await site.copied();
  const { pages } = site.backend.services.copies;
  const changes = pages.changes.bind(pages);
  pages.changes = async function* (...states) {
    pages.changes = changes;
    await admin.ok.delete(`/permissions/${id}`);
    yield* changes(...states);
  };
  for (const barrierIds of [[], [barrierId]]) {
    await admin.ok.put(`/groups/${group.id}`, { barrierIds });
    await site.copied();
    await site.copied();
  }
  await site.cut();
  expect(await site.present('rfid', 'A1')).toBe(false);
});

test('a hub that never got its rules locks the barrier of the panic input, and the backend adopts that', async () => {
  const site = await offlineSite({ panicTarget: { site: true } });
  await site.permit('rfid', 'A1');
  await site.cut();
  await site.hub.stop();
  site.hub.store.commit(new Map([['rules/gate', null]]));
  site.hub.start();
  await site.wait(100);
  site.gate.setPanic(true);
  await site.wait(60_000);
  expect(await site.present('rfid', 'A1')).toBe(false);

  await site.reconnect();
  expect((await site.admin.ok.get('/emergencies')).items).toMatchObject([
    { site: true, releasedAt: null, members: [{ name: 'North gate' }] },
  ]);
});

test('a date that is set back does not lengthen the life of a copy that cannot be brought up to date', async () => {
  const site = await offlineSite();
  const { clock } = site.backend;
  await site.copied();
  site.hub.store.copy.change = () => Promise.reject(new Error('disk full'));
  await site.permit('rfid', 'A1');
  await site.copied();
  clock.setDate(Date.parse('2026-01-06T13:00:00Z'));
  await site.wait(6000);
  const { at, lapsesAt } = site.hub.run.hub.copy.time();
  expect(lapsesAt - at).toBeLessThanOrEqual(7 * 24 * 3600_000);
});

test('a late denial that the hub overruled leaves nobody waiting for the desk', async () => {
  const site = await offlineSite({ denialsCallDesk: true });
  const { id } = await site.permit('rfid', 'A1');
  await site.copied();
  site.link.stalled = true;
  await site.admin.ok.put(`/permissions/${id}`, { revoked: true });
  const read = { method: 'rfid', direction: 'in', value: 'A1' } as const;
  const opened = site.hub.present('gate', read);
  await site.wait(3000);
  expect(await opened).toBe(true);

  site.link.stalled = false;
  await site.soon(() => site.hub.unreported).toBe(0);
  expect(await site.movements()).toMatchObject([{ result: 'granted' }]);
  expect((await site.admin.ok.get('/denials')).items).toEqual([]);
});
