import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { insert } from '../../backend/database/change';
import { newId } from '../../backend/newId';
import { timelineEntry } from '../../backend/services/emergency/timeline';
import { scriptedSite } from '../support/scriptedSite';

async function lockedGate() {
  const site = await scriptedSite({ gate: {} });
  const { emergencyId } = await site.command({
    action: 'emergency_lock',
    site: true,
  });
  return {
    site,
    emergencyId,
    record: () => site.operator.ok.get(`/emergencies/${emergencyId}`),
  };
}

test('records of 1,000 barriers come in short pages, which together hold them all', async () => {
  const { site, emergencyId } = await lockedGate();
  const lock = site.backend.services.activeLocks.get(emergencyId)!;
  const members = JSON.stringify(
    Array.from({ length: 1000 }, (_, n) => ({
      barrierId: randomUUID(),
      name: `Gate ${n}`,
      securedAtRelease: true,
    })),
  );
  const ids = Array.from({ length: 12 }, () => newId());
  await site.backend.context.db.commit(
    ids.map(id =>
      insert('emergencies', {
        ...lock,
        id,
        members,
        releasedAt: lock.startedAt,
      }),
    ),
  );

  const seen: string[] = [];
  let next = '';
  do {
    const page = await site.operator.ok.get(
      `/emergencies?limit=500${next && `&cursor=${next}`}`,
    );
    expect(JSON.stringify(page).length).toBeLessThan(500_000);
    seen.push(...page.items.map((item: any) => item.id));
    next = page.next;
  } while (next);
  expect(seen).toEqual([emergencyId, ...ids].reverse());
});

test('a chattering limit switch is counted in a few entries, and the last is its present state', async () => {
  const { site, record } = await lockedGate();
  for (let flip = 1; flip <= 100; flip += 1) {
    site.hub.status('gate', { position: 'opening' });
    site.hub.status('gate', { position: 'closed' });
    if (flip % 10 === 0) await site.wait(1000);
  }
  const [, ...reports] = (await record()).timeline;
  expect(reports.map(({ kind, times }: any) => `${kind} ${times}`)).toEqual([
    'secured 1',
    'unsecured 1',
    'secured 1',
    'unsecured 1',
    'unsecured 98',
    'secured 99',
  ]);
});

test('a very long timeline is cut in the middle, keeps its notes, and says how much is left out', async () => {
  const { site, emergencyId, record } = await lockedGate();
  const [at, barrier] = [site.clock.now(), await site.barrier('gate')];
  const chatter = () =>
    Array.from({ length: 1500 }, () =>
      timelineEntry(emergencyId, { at, barrier, kind: 'unsecured' }),
    );
  await site.backend.context.db.commit([
    ...chatter(),
    timelineEntry(emergencyId, { at, kind: 'note', note: 'Police called' }),
    ...chatter(),
  ]);
  const { timeline, omittedEntries } = await record();
  expect(timeline).toHaveLength(502);
  expect(omittedEntries).toBe(3003 - 502);
  expect(timeline).toContainEqual(
    expect.objectContaining({ note: 'Police called' }),
  );
});
