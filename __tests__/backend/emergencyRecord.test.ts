import { expect, test } from 'vitest';
import { emergencyReport } from '../../backend/export/emergency';
import { lockedBy, timelineRows } from '../../domain/words/emergencies';
import { scriptedSite } from '../support/scriptedSite';
import { wiredSite } from '../support/wiredSite';

const rowsOf = (record: any) =>
  timelineRows(record, 'en').map(({ what, detail }) => `${what} | ${detail}`);

async function lockedSite(more: object = {}) {
  const site = await scriptedSite({ north: {} });
  const barrierId = site.ids.north;
  const { emergencyId } = await site.command({
    action: 'emergency_lock',
    barrierId,
    ...more,
  });
  return {
    site,
    barrierId,
    path: `/emergencies/${emergencyId}`,
    record: () => site.operator.ok.get(`/emergencies/${emergencyId}`),
    why: async () => (await site.barrier('north')).emergency.why,
    release: () =>
      site.command({
        action: 'emergency_release',
        barrierId,
        confirmName: 'north',
      }),
    async report(status: object) {
      site.hub.status('north', status);
      await site.hub.settle();
    },
  };
}

test('each escape and each passage is on the record with its true cause', async () => {
  const { operator, gate, command, wait } = await wiredSite({
    escapeRoute: true,
  });
  const { emergencyId } = await command({ action: 'emergency_lock' });
  for (let escape = 0; escape < 2; escape++) {
    await wait(1000);
    gate.setExit(true);
    await wait(500);
    gate.setExit(false);
    await wait(40_000);
  }
  await command({
    action: 'emergency_passage',
    note: 'Ambulance',
    confirmName: 'North gate',
  });
  await wait(40_000);
  const rows = rowsOf(await operator.ok.get(`/emergencies/${emergencyId}`));
  expect(rows.filter(row => /^No|^Opened/.test(row))).toEqual([
    'Opened during the lock: North gate | Escape route · nobody passed',
    'No longer secured: North gate | Opened as an escape route',
    'Opened during the lock: North gate | Escape route · nobody passed',
    'No longer secured: North gate | Opened as an escape route',
    'No longer secured: North gate | Open for one passage',
  ]);
});

test('a status that overtakes its event does not leave a wrong cause', async () => {
  const { site, record, report } = await lockedSite();
  await report({ position: 'opening' });
  await site.wait(1000);
  await site.hub.event('north', {
    kind: 'forced_open',
    at: new Date(site.clock.now()).toISOString(),
  });
  expect(
    (await record()).timeline.filter(
      (entry: any) => entry.kind === 'unsecured',
    ),
  ).toMatchObject([{ why: 'forced_open' }]);
});

test('a gate that stays open after a passage needs a person', async () => {
  const { site, barrierId, why, report } = await lockedSite();
  await site.command({
    action: 'emergency_passage',
    barrierId,
    note: 'Ambulance',
    confirmName: 'north',
  });
  await report({ position: 'open' });
  expect(await why()).toBe('passage');
  await site.wait(26_000);
  expect(await why()).toBe('standing_open');
  await report({ position: 'closing' });
  expect(await why()).toBe('still_closing');
});

test('a member that is never secured keeps its causes, over time and at the release', async () => {
  const site = await scriptedSite({ north: {} });
  const barrierId = site.ids.north;
  site.hub.status('north', { position: 'open', loopOccupied: true });
  const { emergencyId } = await site.command({
    action: 'emergency_lock',
    barrierId,
  });
  site.hub.status('north', { loopOccupied: false });
  await site.hub.settle();
  await site.wait(6000);
  await site.command({
    action: 'emergency_release',
    barrierId,
    confirmName: 'north',
  });
  const record = await site.operator.ok.get(`/emergencies/${emergencyId}`);
  expect(rowsOf(record).filter(row => row.startsWith('Not secured'))).toEqual([
    'Not secured: north | Vehicle on the loop, closes when clear',
    'Not secured: north | Open, and not closing',
  ]);
  const settings = await site.admin.ok.get('/settings');
  const { tables } = emergencyReport(record, {
    language: 'en',
    settings,
    by: 'Desk 2',
    at: 0,
  });
  expect(tables[0]!.rows).toEqual([
    ['north', 'Never', 'Not secured · Open, and not closing'],
  ]);
});

test("a drill made real by a panic is the panic's lock", async () => {
  const { site, record } = await lockedSite({ drill: true });
  await site.hub.event('north', {
    kind: 'panic',
    at: new Date(site.clock.now()).toISOString(),
  });
  await site.backend.restart();
  expect(lockedBy(await record(), 'en')).toBe(
    'panic input at north (begun as a drill by Desk 2)',
  );
});

test('a note on a released record reaches other desks', async () => {
  const { site, path, release } = await lockedSite();
  await release();
  const live = await site.watch(site.admin.token);
  await site.operator.ok.post(`${path}/notes`, { note: 'False alarm' });
  expect(await live.next('changed')).toMatchObject({ subject: 'emergencies' });
});

test('badges at a door that is propped open do not put off its warning for ever', async () => {
  const site = await scriptedSite({
    north: { type: 'door', leftOpenSeconds: 60 },
  });
  for (const keptOpen of [false, true, false, true, false]) {
    site.hub.status('north', { position: 'open', keptOpen });
    await site.hub.settle();
    await site.wait(25_000);
  }
  await expect
    .poll(async () => (await site.admin.ok.get('/alerts')).items)
    .toMatchObject([{ code: 'left_open' }]);
});
