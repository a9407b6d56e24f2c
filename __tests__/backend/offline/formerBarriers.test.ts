import { describe, expect, test } from 'vitest';
import { offlineSite } from '../../support/offlineSite';

type Site = Awaited<ReturnType<typeof offlineSite>>;

async function press(
  site: Site,
  input: 'setExit' | 'setKeySwitch' | 'setFire',
) {
  site.gate[input](true);
  await site.wait(200);
  site.gate[input](false);
  await site.wait(40_000);
}

async function force(site: Site) {
  site.gate.forceOpen();
  await site.wait(3000);
  site.gate.forceOpen(false);
  await site.wait(20_000);
}

const history = async (site: Site) =>
  (await site.movements())
    .map((row: any) => [row.barrierName, row.reasonCode, row.outcome])
    .reverse();

describe.each([
  [
    'deleted',
    (site: Site) => site.admin.ok.delete(`/barriers/${site.barrierId}`),
  ],
  [
    'moved to another hub',
    async ({ admin, barrierId }: Site) => {
      const spare = await admin.ok.post('/controllers', { name: 'Spare hub' });
      await admin.ok.put(`/barriers/${barrierId}`, { controllerId: spare.id });
    },
  ],
])('a barrier is %s while its hub is away', (_, vacate) => {
  test('what happened there until the hub heard of it is kept, also across a restart, and nothing later', async () => {
    const site = await offlineSite();
    await site.permit('rfid', 'A1');
    await site.cut();
    expect(await site.pass('rfid', 'A1')).toBe(true);
    await press(site, 'setExit');
    await vacate(site);
    await site.wait(1000);
    await press(site, 'setKeySwitch');
    await force(site);
    await site.backend.restart();
    await site.reconnect();
    const kept = [
      ['North gate', 'valid_permission', 'nobody_passed'],
      ['North gate', 'free_exit', 'nobody_passed'],
      ['North gate', 'key_switch', 'nobody_passed'],
      ['North gate', 'forced_open', null],
    ];
    expect(await history(site)).toEqual(kept);
    expect((await site.movements()).at(-1).holderName).toBe('Delivery van 4');

    await site.cut();
    expect(await site.present('rfid', 'A1')).toBe(false);
    await press(site, 'setFire');
    await site.reconnect();
    expect(await history(site)).toEqual(kept);
  });

  test('a passage there on a credential that was revoked meanwhile still raises its alert', async () => {
    const site = await offlineSite();
    const { id } = await site.permit('rfid', 'A1');
    await site.cut();
    await site.admin.ok.put(`/permissions/${id}`, { revoked: true });
    await vacate(site);
    await site.wait(1000);
    expect(await site.pass('rfid', 'A1')).toBe(true);
    await site.reconnect();
    expect(await site.alerts()).toContainEqual(
      expect.objectContaining({ code: 'revoked_passage', name: 'North gate' }),
    );
  });

  test('an Open whose acknowledgement was cut off still gets its movement', async () => {
    const site = await offlineSite();
    site.hub.faults.ackDelayMs = 5000;
    await site.operator.ok.post('/commands', {
      action: 'open',
      barrierId: site.barrierId,
    });
    await site.soon(() => site.gate.position).toBe('opening');
    site.link.down = true;
    site.link.cut();
    site.hub.faults.ackDelayMs = 0;
    await site.wait(40_000);
    await vacate(site);
    await site.reconnect();
    expect(await history(site)).toEqual([
      ['North gate', 'opened_by_operator', 'nobody_passed'],
    ]);
  });
});
