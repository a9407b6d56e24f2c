import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import { twoHubSite } from '../support/twoHubSite';

const LIGHT = { name: 'light', kind: 'latch', followsNight: true };
const NIGHT = { from: '22:00', to: '05:00', manualExit: true };

/** In Berlin: night from 22:00 to 05:00, and open from 06:00 to 18:00 on weekdays that are no holiday. */
async function depot(setup: object, start: string) {
  const site = await twoHubSite(
    { night: NIGHT, outputs: [LIGHT], ...setup },
    start,
  );
  const { admin, ids } = site;
  await admin.ok.put('/settings', {
    ...(await admin.ok.get('/settings')),
    timezone: 'Europe/Berlin',
  });
  await admin.ok.post('/holidays', { date: '2027-03-26', name: 'Good Friday' });
  await admin.ok.post('/holidays', {
    date: '2027-03-29',
    name: 'Easter Monday',
  });
  const { id: scheduleId } = await admin.ok.post('/schedules', {
    name: 'Working hours',
    timezone: 'Europe/Berlin',
    windows: [1, 2, 3, 4, 5].map(day => ({
      day,
      start: '06:00',
      end: '18:00',
      mode: 'permanently_open',
    })),
    exceptions: [],
    holidayMode: 'normally_closed',
  });
  await admin.ok.put(`/barriers/${ids.north}`, { scheduleId });
  await site.permit('04A1B2C3');
  return Object.assign(site, {
    /** Without a backend to keep time for, days pass quickly. */
    async loseBackend() {
      await site.cut();
      await site.stopBackend();
    },
    until: (time: string) =>
      site.clock.advance(Date.parse(time) - site.clock.now()),
    isOpen: () => site.north.position === 'open',
    isLit: () => site.north.relays().light?.on,
    async loopLetsOut() {
      site.north.setExit(true);
      await site.wait(10_000);
      const opened = site.north.position === 'open';
      site.north.setExit(false);
      await site.wait(MINUTE);
      return opened;
    },
  });
}

test(
  'a week with no link runs nights, open windows and holidays across the change of the clocks, and then lapses',
  { timeout: 120_000 },
  async () => {
    const site = await depot(
      { opensWindowsOffline: true },
      '2027-03-24T19:00:00Z',
    );
    await site.loseBackend();
    const seen = { light: [] as string[], gate: [] as string[] };
    const was = { light: false, gate: false };
    await site.until('2027-03-24T19:01:00Z');
    for (let hour = 1; hour < 8.5 * 24; hour++) {
      await site.clock.advance(HOUR);
      const is = { light: Boolean(site.isLit()), gate: site.isOpen() };
      const when = new Date(site.clock.now()).toISOString().slice(8, 13);
      for (const part of ['light', 'gate'] as const)
        if (is[part] !== was[part]) seen[part].push(when);
      Object.assign(was, is);
    }
    // The day of March and the hour in UTC of each change. Summer time begins on the 28th at 01:00.
    expect(seen.light.join(' ')).toBe(
      '24T21 25T04 25T21 26T04 26T21 27T04 27T21 28T03 28T20 29T03 29T20 30T03 30T20 31T03',
    );
    expect(seen.gate.join(' ')).toBe('25T05 25T17 30T04 30T16 31T04 31T16');
  },
);

test('unless an admin chose it, no open window starts, and one that was running ends at its own end', async () => {
  const site = await depot({}, '2027-03-24T12:00:00Z');
  await site.loseBackend();
  await site.until('2027-03-24T16:59:00Z');
  expect(site.isOpen()).toBe(true);
  await site.until('2027-03-24T21:01:00Z');
  expect([site.isOpen(), site.isLit()]).toEqual([false, true]);
  await site.until('2027-03-25T06:00:00Z');
  expect([site.isOpen(), site.isLit()]).toEqual([false, false]);
});

test.for(['a Close', 'a restart', 'a panic lock'])(
  'after %s the running window stays shut, and the next one starts',
  async cause => {
    const site = await depot(
      { opensWindowsOffline: true },
      '2027-03-24T12:00:00Z',
    );
    await site.wait(20_000);
    if (cause === 'a Close')
      await site.command({ action: 'close', barrierId: site.ids.north });
    await site.loseBackend();
    if (cause === 'a restart') await site.hub.restart();
    if (cause === 'a panic lock') {
      site.north.setPanic(true);
      await site.wait(MINUTE);
      site.hub.releaseOnSite({ by: 'Night guard' });
    }
    await site.clock.advance(5 * MINUTE);
    expect(site.isOpen()).toBe(false);
    await site.until('2027-03-25T05:01:00Z');
    expect(site.isOpen()).toBe(true);
  },
);

test('a lock that the hub knows of keeps every window shut, while night goes on', async () => {
  const site = await depot(
    { opensWindowsOffline: true },
    '2027-03-24T19:00:00Z',
  );
  await site.command({ action: 'lock', barrierId: site.ids.north });
  await site.loseBackend();
  await site.until('2027-03-24T21:01:00Z');
  expect(site.isLit()).toBe(true);
  await site.until('2027-03-25T06:00:00Z');
  expect(site.isOpen()).toBe(false);
});

test('after a reboot with no clock to trust, nothing is held open', async () => {
  const site = await depot(
    { opensWindowsOffline: true },
    '2027-03-24T19:00:00Z',
  );
  await site.loseBackend();
  site.hub.hasGoodClock = false;
  await site.hub.powerCut();
  site.hub.start();
  await site.clock.advance(DAY / 2);
  expect(site.isOpen()).toBe(false);
});

test.for([
  [{}, false, true],
  [{ loopExitOffline: true }, true, true],
  // No credential works there, so night must not take the loop away.
  [{ whenOffline: 'exit_only' }, true, false],
] as const)(
  'at night with no link and %o, the loop lets out: %s, and a tag: %s',
  async ([setup, byLoop, byTag]) => {
    const site = await depot(setup, '2027-03-24T20:50:00Z');
    await site.loseBackend();
    await site.until('2027-03-24T21:01:00Z');
    expect(await site.loopLetsOut()).toBe(byLoop);
    expect(await site.presents('north', '04A1B2C3', 'out')).toBe(byTag);
  },
);

test('a hub’s rules follow each edit, and name no person, note or schedule', async () => {
  const site = await depot({}, '2027-03-24T12:00:00Z');
  const sent: object[] = [];
  site.link.onSent = message => message.type === 'rules' && sent.push(message);
  await site.command({
    action: 'output_on',
    outputName: 'light',
    barrierId: site.ids.north,
    note: 'For the fitter',
  });
  await site.inStep();
  expect(sent).toMatchObject([
    { channel: 'north', rules: { overrides: { light: { on: true } } } },
  ]);
  expect(JSON.stringify(sent)).not.toMatch(
    new RegExp(`fitter|Working hours|${site.operator.name}`),
  );
  await site.admin.ok.delete(`/barriers/${site.ids.south}`);
  await site.inStep();
  expect(sent.slice(1)).toEqual([
    { type: 'rules', channel: 'south', rules: null },
  ]);
});
