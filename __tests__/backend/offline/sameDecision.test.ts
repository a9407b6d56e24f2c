import fc from 'fast-check';
import { v7 } from 'uuid';
import { expect, test } from 'vitest';
import { keyOf } from '../../../domain/access/matching';
import { DAY, HOUR, MINUTE, toIso } from '../../../domain/time';
import { Copy } from '../../../hub/copy/copy';
import { OfflineAccess } from '../../../hub/copy/offlineAccess';
import { noLog } from '../../../hub/log';
import { offlineSite } from '../../support/offlineSite';

const START = Date.parse('2027-01-06T13:00:00Z');
/** Each with its reader, and the spellings in which it is read. */
const CREDENTIALS = [
  ['rfid', '04:0B:A9', 'rfid', '040ba9'],
  ['rfid', 'CAFE01', 'rfid', 'ca-fe-01'],
  ['plate', 'B-XY-123', 'anpr', 'BXY123', 'ВХY 123', 'BX Y 123'],
  ['plate', 'BX-Y-123', 'vehicle_ai', 'BX Y 123', 'BXY123'],
  ['plate', 'MÜ-A-7', 'vehicle_ai', 'MU A 7'],
  ['phone', '+4915112345678', 'phone', '0151 12345678', '4915112345678'],
  ['qr', 'pass-2027', 'qr', 'pass-2027'],
  ['pin', '482177', 'pin', '482177'],
];

const credential = fc.constantFrom(...CREDENTIALS);
const rarely = fc.nat(4).map(number => number === 0);
const time = fc.nat(6 * 24).map(hours => START + hours * HOUR);
const windows = fc.array(
  fc.record({
    day: fc.nat(6),
    start: fc.constantFrom('00:00', '06:00', '22:00'),
    end: fc.constantFrom('05:00', '18:00', '00:00'),
  }),
  { maxLength: 5 },
);
const places = fc.uniqueArray(fc.nat(4), { minLength: 1, maxLength: 2 });
const rule = fc.record({ places, windows, onHolidays: fc.boolean() });
const edit = fc.record({
  kind: fc.constantFrom(
    ...Array(7).fill('permit'),
    ...['revoke', 'lose', 'move', 'delete', 'block', 'lift', 'profile'],
    ...['group', 'profile', 'group'],
  ),
  which: fc.nat(),
  rule,
  credential,
  profiles: fc.uniqueArray(fc.nat(1), { maxLength: 2 }),
  from: fc.oneof(fc.constant(START - DAY), fc.constant(START), time),
  to: fc.option(time, { freq: 2 }),
  anyOfClass: rarely,
  vehicleClass: fc.constantFrom(null, null, 'truck', 'van'),
  maxEntries: fc.constantFrom(null, null, 1),
});
const lock = fc.constantFrom(null, null, null, null, 'lock', 'emergency_lock');
const read = fc.record({
  credential,
  spelling: fc.nat(),
  atSide: fc.boolean(),
  at: time,
  direction: fc.constantFrom('in', 'in', 'out', 'none'),
  vehicleClass: fc.constantFrom('truck', 'van'),
});

test('a hub decides as the backend does, while permissions, profiles, groups and blocks are edited and locks come and go', async () => {
  const seen = new Set<string>();
  for (const [seed, timezone] of [
    'Europe/Berlin',
    'America/St_Johns',
    'Pacific/Auckland',
  ].entries()) {
    const site = await offlineSite();
    const { admin, backend } = site;
    const { access, copies, states } = backend.services;
    const controllerId = (await site.controller()).id;
    const far = await admin.ok.post('/controllers', { name: 'Hub 2' });
    const add = async (name: string, controller: string) =>
      (
        await admin.ok.post('/barriers', {
          ...{ name, channel: name, controllerId: controller },
          ...{ type: 'gate', lat: 53, lng: 10 },
        })
      ).id;
    const ids = [
      site.barrierId,
      await add('side', controllerId),
      await add('far', far.id),
    ];
    for (const name of ['Yard', 'Offices'])
      ids.push(
        (await admin.ok.post('/groups', { name, barrierIds: [ids[2]] })).id,
      );
    const profileIds: string[] = [];
    for (const name of ['Days', 'Nights'])
      profileIds.push(
        (await admin.ok.post('/profiles', { name, targets: [ids[2]] })).id,
      );
    await admin.ok.put('/settings', { timezone });
    for (const date of ['2027-01-07', '2027-01-09', '2027-01-11'])
      await admin.ok.post('/holidays', { name: 'Closed', date });

    const permissions: any[] = [];
    const blocks: string[] = [];
    // The backend refuses some of these, such as a tag that is held already.
    async function apply({
      kind,
      which,
      credential: [method, value],
      ...made
    }) {
      const targets = made.rule.places.map(place => ids[place]);
      const weeklyWindows = made.rule.windows;
      const old = permissions[which % permissions.length];
      const path = `/permissions/${old?.id ?? v7()}`;
      if (kind === 'permit') {
        const { body } = await admin.post('/permissions', {
          holderName: `Holder ${permissions.length}`,
          holderKind: 'person',
          credentials: made.anyOfClass ? [] : [{ method, value }],
          ...{ targets, weeklyWindows, anyOfClass: made.anyOfClass },
          profileIds: made.profiles.map(index => profileIds[index]),
          validFrom: toIso(made.from),
          validTo: toIso(made.to),
          vehicleClass: made.vehicleClass,
          maxEntries: made.maxEntries,
        });
        if (body.id) permissions.push(body);
      } else if (kind === 'revoke') await admin.put(path, { revoked: true });
      else if (kind === 'lose')
        await admin.put(path, {
          credentials: old?.credentials.map(({ id, method: kept }) => ({
            ...{ id, method: kept, revoked: true },
          })),
        });
      else if (kind === 'move') await admin.put(path, { targets });
      else if (kind === 'delete') await admin.delete(path);
      else if (kind === 'block') {
        const input = { method, value, reason: 'Lost', until: toIso(made.to) };
        blocks.push((await admin.post('/blocks', input)).body.id);
      } else if (kind === 'lift') await admin.delete(`/blocks/${blocks.pop()}`);
      else if (kind === 'profile')
        await admin.ok.put(`/profiles/${profileIds[which % 2]}`, {
          ...{ targets, weeklyWindows, onHolidays: made.rule.onHolidays },
        });
      else
        await admin.ok.put(`/groups/${ids[3 + (which % 2)]}`, {
          barrierIds: targets.filter(id => ids.indexOf(id) < 3),
        });
    }

    async function compare({ credential: [, , method, ...spellings], ...at }) {
      const barrier = states.get(ids[at.atSide ? 1 : 0])!;
      const { channel } = barrier;
      const presented = {
        method,
        direction: at.direction,
        value: spellings[at.spelling % spellings.length],
        vehicleClass: method === 'vehicle_ai' ? at.vehicleClass : undefined,
      };
      const persistent: any = {
        recall: () => at.at,
        recallAll: () => [],
        keep() {},
      };
      const clock: any = { now: () => at.at, earliest: () => at.at };
      const copy = new Copy(site.hub.store.copy, persistent, clock, noLog);
      const hub = new OfflineAccess(copy, persistent, backend.clock, noLog);
      const key = keyOf(backend.context.secrets.digest, 'pin', '482177');
      const pinRecord = copies.recordId(controllerId, key);
      hub.heard(presented, { channel, pinRecord } as any, false);
      const id = v7();
      const verdict = hub.decide(id, presented, {
        channel,
        lock: barrier.lock,
      })!;
      await access.decide(barrier, { id, ...presented }, at.at);
      const movement = await admin.ok.get(`/movements/${id}`);
      // The keypad's limit has its own test, as this hub is made anew for each read.
      if (movement.checks.some(({ blockedUntil }) => blockedUntil)) return;

      const context = JSON.stringify({ seed, presented, at });
      expect(verdict.granted, context).toBe(movement.result === 'granted');
      if (verdict.granted) await site.copied();
      seen.add(verdict.reasonCode);
      const { permissionId = null, checks } = verdict.decision;
      // A credential that only other hubs need is unknown here, and a class cannot stand in for it.
      if (
        !verdict.granted &&
        !verdict.decision.credentialId &&
        permissionId !== movement.permissionId
      )
        return expect(movement.checks, context).toContainEqual(
          expect.objectContaining({ check: 'coverage', passed: false }),
        );
      expect(permissionId, context).toBe(movement.permissionId);
      expect(verdict.reasonCode, context).toBe(movement.reasonCode);
      expect(checks, context).toEqual(
        movement.checks.map(({ nearMatch: _, ...check }) =>
          // A hub is not told who locked.
          check.lockedBy ? { ...check, lockedBy: null } : check,
        ),
      );
    }

    const rounds = fc.tuple(
      fc.array(edit, { minLength: 4, maxLength: 4 }),
      fc.array(read, { minLength: 14, maxLength: 14 }),
      lock,
    );
    for (const [edits, reads, action] of fc.sample(rounds, {
      seed,
      numRuns: 12,
      unbiased: true,
    })) {
      for (const each of edits) await apply(each);
      await site.copied();
      for (const each of reads) await compare(each);
      if (!action) continue;
      await site.command({ action });
      await site.copied();
      for (const each of reads.slice(0, 6)) await compare(each);
      await site.command(
        action === 'lock'
          ? { action: 'unlock' }
          : { action: 'emergency_release', confirmName: 'North gate' },
      );
    }
  }
  expect([...seen].sort()).toEqual([
    'barrier_locked',
    'barrier_not_covered',
    'blocked',
    'emergency_lock',
    'holiday',
    'outside_validity',
    'outside_weekly_window',
    'revoked',
    'unknown_credential',
    'used_up',
    'valid_permission',
    'wrong_vehicle_class',
  ]);
}, 120_000);

test('a keypad is blocked and freed at the same reads with a link and with none', async () => {
  const typing = fc.array(
    fc.record({
      value: fc.constantFrom('482177', '1111', '2222', '3333'),
      direction: fc.constantFrom('in', 'in', 'in', 'out'),
      pause: fc.constantFrom(0, 0, 0, 2000, 7000, 25_000),
    }),
    { minLength: 50, maxLength: 50 },
  );
  const [reads] = fc.sample(typing, { seed: 1, numRuns: 1, unbiased: true });
  const site = await offlineSite();
  await site.permit('pin', '482177');
  async function type() {
    await site.wait(2 * MINUTE);
    for (const { value, direction, pause } of reads) {
      await site.present('pin', value, { direction });
      await site.wait(pause);
    }
  }
  await type();
  await site.cut();
  await type();
  await site.reconnect();

  const reasonsBy = async (decider: string) =>
    (await site.movements())
      .filter(({ decidedBy }) => decidedBy === decider)
      .map(({ reasonCode }) =>
        // A hub cannot tell a wrong PIN from one that it has not learnt.
        reasonCode.replace('controller_offline', 'unknown_credential'),
      );
  const online = await reasonsBy('backend');
  expect(online).toHaveLength(reads.length);
  expect(new Set(online)).toEqual(
    new Set(['valid_permission', 'unknown_credential', 'too_many_attempts']),
  );
  expect(await reasonsBy('hub')).toEqual(online);
}, 120_000);
