import { expect, test } from 'vitest';
import { DAY, HOUR, toIso } from '../../../domain/time';
import { offlineSite } from '../../support/offlineSite';

const OUT = { direction: 'out' };
const TODAY = '/stats?from=2027-01-06&to=2027-01-06';

type Site = Awaited<ReturnType<typeof offlineSite>>;

const codesOf = async (site: Site) =>
  (await site.alerts()).map(({ code }) => code);
const reasonsOf = async (site: Site) =>
  (await site.movements()).map(({ reasonCode }) => reasonCode).reverse();

/** The backend gets the read and decides, and its answer hangs on the way back. */
async function presentOnStallingLink(site: Site, value: string) {
  const { link, hub } = site;
  link.onSent = ({ type }) => void (link.stalled ||= type === 'decision');
  const opened = hub.present('gate', {
    method: 'rfid',
    direction: 'in',
    value,
  });
  await site.soon(() => link.stalled).toBe(true);
  link.onSent = undefined;
  await site.wait(1100);
  return opened;
}

/** Days pass for the hub with no timer firing, as only its uptime matters. */
async function sleepThrough(site: Site, ms: number) {
  await site.hub.stop();
  const { clock } = site.backend;
  clock.elapsed += ms;
  for (const timer of clock.timers) timer.due += ms;
  site.hub.start();
}

test('with no link a holder gets in, also after a restart, and the history explains it as the hub did', async () => {
  const site = await offlineSite();
  const { id } = await site.permit('plate', 'HH-AB-123');
  await site.permit('qr', 'pass-2027', { holderName: 'Courier' });
  await site.cut();
  await site.hub.restart();

  expect(await site.pass('anpr', 'HH AB123')).toBe(true);
  expect(await site.present('anpr', 'H HAB 123')).toBe(false);
  expect(await site.pass('qr', 'pass-2027')).toBe(true);
  await site.reconnect();

  const [code, stranger, van] = await site.movements();
  expect(code).toMatchObject({ holderName: 'Courier', reading: null });
  expect(stranger.reasonCode).toBe('unknown_credential');
  const detail = await site.admin.ok.get(`/movements/${van.id}`);
  expect(detail).toMatchObject({
    decidedBy: 'hub',
    permissionId: id,
    holderName: 'Delivery van 4',
    flagged: false,
    outcome: 'nobody_passed',
  });
  expect(detail.checks.map(({ check }) => check)).toContain('coverage');
  expect(await codesOf(site)).not.toContain('revoked_passage');
});

test('a barrier that is exit-only denies, and its hub is sent no credential', async () => {
  const site = await offlineSite({ whenOffline: 'exit_only' });
  const kinds: string[] = [];
  site.link.onSent = ({ records = [] }) =>
    kinds.push(...records.map(({ kind }) => kind));
  await site.permit('rfid', 'A1');
  await site.cut();
  expect(await site.present('rfid', 'A1')).toBe(false);
  expect(kinds).toEqual([]);
  await site.reconnect();
  expect(await reasonsOf(site)).toEqual(['controller_offline']);

  await site.admin.ok.put(`/barriers/${site.barrierId}`, {
    whenOffline: 'permissions',
  });
  await site.cut();
  expect(await site.present('rfid', 'A1')).toBe(true);
});

test('a late grant moves nothing more, and the read is one movement, one count and one entry', async () => {
  const site = await offlineSite();
  const { id } = await site.permit('rfid', 'A1', { maxEntries: 2 });
  await site.copied();
  let pulses = 0;
  site.gate.onWrite = (relay, action) =>
    void (pulses += Number(relay === 'open' && action !== 'off'));

  expect(await presentOnStallingLink(site, 'A1')).toBe(true);
  await site.reconnect();

  expect(pulses).toBe(1);
  expect(await site.movements()).toMatchObject([
    { result: 'granted', decidedBy: 'hub' },
  ]);
  expect((await site.admin.ok.get(`/permissions/${id}`)).entries).toBe(1);
  expect(await site.admin.ok.get(TODAY)).toMatchObject({
    granted: 1,
    denied: 0,
  });
});

test("the hub's denial replaces the backend's grant, and gives the entry back", async () => {
  const site = await offlineSite();
  await site.copied();
  const { id } = await site.permit('rfid', 'A1', { maxEntries: 1 });

  expect(await presentOnStallingLink(site, 'A1')).toBe(false);
  await site.reconnect();

  expect(site.gate.position).toBe('closed');
  expect(await reasonsOf(site)).toEqual(['unknown_credential']);
  expect((await site.admin.ok.get(`/permissions/${id}`)).entries).toBe(0);
  expect(await site.admin.ok.get(TODAY)).toMatchObject({
    granted: 0,
    denied: 1,
  });
});

test("the hub's grant replaces the backend's denial of a tag just revoked, with an alert", async () => {
  const site = await offlineSite();
  const { id } = await site.permit('rfid', 'A1');
  await site.copied();
  await site.admin.ok.put(`/permissions/${id}`, { revoked: true });
  await site.wait(10);

  expect(await presentOnStallingLink(site, 'A1')).toBe(true);
  await site.reconnect();

  expect(await reasonsOf(site)).toEqual(['valid_permission']);
  expect(await codesOf(site)).toEqual(['revoked_passage']);
});

test.each([
  [
    'revoked',
    (site, { id }) =>
      site.admin.ok.put(`/permissions/${id}`, { revoked: true }),
  ],
  ['deleted', (site, { id }) => site.admin.ok.delete(`/permissions/${id}`)],
  [
    'blocked',
    (site, { id, credentials }) =>
      site.admin.ok.post('/blocks', {
        permissionId: id,
        credentialId: credentials[0].id,
        reason: 'Lost',
      }),
  ],
])(
  'a code %s during the outage raises an alert only for the passage that came after',
  async (_, withdraw) => {
    const site = await offlineSite();
    const early = await site.permit('qr', 'pass-early');
    const late = await site.permit('qr', 'pass-late');
    await site.cut();
    expect(await site.pass('qr', 'pass-early')).toBe(true);
    await withdraw(site, early);
    await withdraw(site, late);
    await site.wait(1000);
    expect(await site.present('qr', 'pass-late')).toBe(true);
    await site.reconnect();

    const alerts = await site.alerts();
    expect(
      alerts.filter(({ code }) => code === 'revoked_passage'),
    ).toMatchObject([{ count: 1 }]);
    await site.cut();
    expect(await site.present('qr', 'pass-late')).toBe(false);
  },
);

test("a passage from before its holder's erasure arrives anonymous and raises nothing, unlike one from after", async () => {
  const site = await offlineSite();
  await site.permit('plate', 'B-OL-111', { holderName: 'Early Leaver' });
  await site.permit('plate', 'B-NU-222', { holderName: 'Late Leaver' });
  const erase = (value: string) =>
    site.admin.ok.post('/privacy/erase', { by: 'name', value });
  await site.cut();
  await erase('Late Leaver');
  await site.wait(1000);
  expect(await site.pass('anpr', 'B-OL-111')).toBe(true);
  expect(await site.pass('anpr', 'B-NU-222')).toBe(true);
  await erase('Early Leaver');
  await site.reconnect();

  expect(await site.movements()).toMatchObject([
    { result: 'granted', holderName: null, plate: 'B-NU-222' },
    { result: 'granted', holderName: null, plate: null, reading: null },
  ]);
  expect(
    (await site.alerts()).filter(({ code }) => code === 'revoked_passage'),
  ).toMatchObject([{ count: 1 }]);
});

test.each([
  [
    'by a rename',
    (site, id) =>
      site.admin.ok.put(`/permissions/${id}`, {
        holderName: 'Successor',
        nameChange: 'another_person',
      }),
    false,
  ],
  [
    'to a new permission',
    async (site, id) => {
      await site.admin.ok.put(`/permissions/${id}`, { revoked: true });
      await site.permit('rfid', 'A1', { holderName: 'Successor' });
    },
    true,
  ],
])(
  'a tag handed on %s during the outage names who had it at each read',
  async (_, handOn, alerts) => {
    const site = await offlineSite();
    const { id } = await site.permit('rfid', 'A1', { holderName: 'Leaver' });
    await site.cut();
    await site.pass('rfid', 'A1');
    await handOn(site, id);
    await site.wait(1000);
    await site.pass('rfid', 'A1');
    await site.reconnect();

    expect(await site.movements()).toMatchObject([
      { result: 'granted', holderName: 'Successor' },
      { result: 'granted', holderName: 'Leaver' },
    ]);
    expect((await codesOf(site)).includes('revoked_passage')).toBe(alerts);
  },
);

test('the hub counts entries by itself, across a power cut, and never for leaving', async () => {
  const site = await offlineSite();
  site.hub.hasGoodClock = true;
  const { id } = await site.permit('rfid', 'A1', { maxEntries: 2 });
  expect(await site.pass('rfid', 'A1')).toBe(true);
  await site.cut();
  expect(await site.pass('rfid', 'A1')).toBe(true);
  await site.hub.powerCut();
  site.hub.start();
  await site.wait(100);
  expect(await site.present('rfid', 'A1')).toBe(false);
  expect(await site.present('rfid', 'A1', OUT)).toBe(true);
  await site.reconnect();

  expect((await reasonsOf(site))[2]).toBe('used_up');
  expect((await site.admin.ok.get(`/permissions/${id}`)).entries).toBe(2);
});

test('a PIN works offline once the backend has recognised it there, within the limit of the keypad', async () => {
  const site = await offlineSite();
  await site.permit('pin', '482177');
  await site.permit('pin', '900913');
  expect(await site.pass('pin', '482177')).toBe(true);
  await site.cut();

  expect(await site.present('pin', '900913')).toBe(false);
  expect(await site.present('pin', '482177')).toBe(true);
  for (const guess of ['1111', '2222', '3333', '4444', '482177'])
    expect(await site.present('pin', guess)).toBe(false);
  await site.wait(61_000);
  expect(await site.present('pin', '482177')).toBe(true);
  await site.hub.restart();
  expect(await site.present('pin', '482177')).toBe(false);
  await site.reconnect();

  expect(await reasonsOf(site)).toEqual([
    'valid_permission',
    'controller_offline',
    'valid_permission',
    ...Array(4).fill('controller_offline'),
    'too_many_attempts',
    'valid_permission',
    'controller_offline',
  ]);
});

test('a lapsed copy admits nobody, and lets out whoever is neither revoked nor blocked', async () => {
  const site = await offlineSite();
  await site.admin.ok.put('/settings', { offlineDays: 2 });
  await site.permit('rfid', 'A1');
  await site.permit('rfid', 'ENDED', { validTo: '2027-01-07T00:00:00Z' });
  await site.permit('rfid', 'REVOKED', { revoked: true });
  await site.permit('rfid', 'BLOCKED');
  await site.admin.ok.post('/blocks', {
    method: 'rfid',
    value: 'BLOCKED',
    reason: 'Lost',
  });
  await site.cut();

  await sleepThrough(site, 2 * DAY - HOUR);
  expect(await site.present('rfid', 'A1')).toBe(true);
  expect(await site.present('rfid', 'ENDED', OUT)).toBe(false);
  await sleepThrough(site, 2 * HOUR);
  expect(await site.present('rfid', 'A1')).toBe(false);
  expect(await site.present('rfid', 'ENDED', OUT)).toBe(true);
  for (const tag of ['REVOKED', 'BLOCKED', 'STRANGER'])
    expect(await site.present('rfid', tag, OUT)).toBe(false);
});

test('after a reboot with no good clock, only what no date could deny gets in, and it is flagged', async () => {
  const site = await offlineSite();
  const now = site.backend.clock.now();
  const weeklyWindows = [{ day: 3, start: '06:00', end: '20:00' }];
  await site.permit('rfid', 'ALWAYS', { validTo: toIso(now + 8 * DAY) });
  await site.permit('rfid', 'ENDING', { validTo: toIso(now + 6 * DAY) });
  await site.permit('rfid', 'HOURS', { weeklyWindows });
  await site.cut();
  await site.hub.powerCut();
  site.hub.start();
  await site.wait(100);

  expect(await site.present('rfid', 'ALWAYS')).toBe(true);
  expect(await site.present('rfid', 'ENDING')).toBe(false);
  expect(await site.present('rfid', 'HOURS')).toBe(false);
  expect(await site.present('rfid', 'HOURS', OUT)).toBe(true);

  // A good clock counts only if it is not before the last known time.
  site.hub.hasGoodClock = true;
  site.backend.clock.setDate(now - DAY);
  await site.wait(61_000);
  expect(await site.present('rfid', 'ENDING')).toBe(false);
  site.backend.clock.setDate(now + HOUR);
  await site.wait(61_000);
  expect(await site.present('rfid', 'HOURS')).toBe(true);
  await site.reconnect();
  expect(
    (await site.movements()).filter(({ flagged }) => flagged),
  ).toHaveLength(5);
});

test('a blocked tag and a blocked keypad raise their alerts once the link is back', async () => {
  const site = await offlineSite();
  await site.admin.ok.post('/blocks', {
    method: 'rfid',
    value: 'A1',
    reason: 'Lost',
  });
  await site.cut();
  expect(await site.present('rfid', 'A1')).toBe(false);
  for (let guess = 1000; guess < 1005; guess += 1)
    await site.present('pin', String(guess));
  await site.reconnect();
  expect((await codesOf(site)).sort()).toEqual([
    'blocked_credential',
    'keypad_blocked',
  ]);
});

test('a lock that the hub knows of holds', async () => {
  const site = await offlineSite();
  await site.permit('rfid', 'A1');
  await site.command({ action: 'emergency_lock' });
  await site.cut();
  expect(await site.present('rfid', 'A1')).toBe(false);
  await site.reconnect();
  const [{ id }] = await site.movements();
  expect((await site.admin.ok.get(`/movements/${id}`)).checks[0]).toMatchObject(
    {
      check: 'emergency_lock',
      passed: false,
      lockName: 'North gate',
    },
  );
});
