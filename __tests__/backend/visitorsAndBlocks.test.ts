import { describe, expect, test } from 'vitest';
import { permitSite } from '../support/permitSite';

const today = {
  validFrom: '2027-01-06T08:00:00+01:00',
  validTo: '2027-01-06T18:00:00+01:00',
};
const tomorrow = {
  validFrom: '2027-01-07T08:00:00+01:00',
  validTo: '2027-01-07T18:00:00+01:00',
};
const pass = { ...today, host: 'Reception', maxEntries: 1 };

describe('a visitor pass', () => {
  test('admits once when shown at many readers at the same moment, and always lets out', async () => {
    const site = await permitSite();
    await site.permit('plate', 'B-V-1', pass);
    await site.permit('plate', 'B-V-2', { ...pass, ...tomorrow });
    await site.permit('plate', 'B-V-3');
    const leave = () => site.present('anpr', 'B-V-1', { direction: 'out' });
    const expected = async () =>
      (await site.operator.ok.get('/permissions?expectedOn=2027-01-06')).items;
    await leave();
    expect(await expected()).toMatchObject([{ entries: 0, arrivedAt: null }]);

    const reads = await Promise.all(
      Array.from({ length: 6 }, () => site.present('anpr', 'B-V-1')),
    );
    expect(reads.map(({ reasonCode }) => reasonCode).sort()).toEqual([
      ...Array(5).fill('used_up'),
      'valid_permission',
    ]);
    expect((await leave()).granted).toBe(true);
    expect(await expected()).toMatchObject([
      { entries: 1, arrivedAt: '2027-01-06T13:00:00.000Z' },
    ]);
  });

  test.each([
    ['plate', 'anpr', 'did_not_open', 'valid_permission'],
    ['plate', 'anpr', 'nobody_passed', 'valid_permission'],
    ['plate', 'anpr', 'passed', 'used_up'],
    ['qr', 'qr', 'did_not_open', 'valid_permission'],
    ['qr', 'qr', 'nobody_passed', 'used_up'],
  ])(
    'with a %s read by %s at a gate, after %s, is next answered %s',
    async (kind, method, outcome, next) => {
      const site = await permitSite();
      await site.permit(kind, 'BV1234', pass);
      const { id } = await site.present(method, 'BV1234');
      await site.hub.event('north', { kind: 'outcome', of: id, outcome });
      expect(await site.reasons(method, 'BV1234', 'BV1234')).toEqual([
        next,
        'used_up',
      ]);
    },
  );

  test('gets its entry back at a door that nobody went through', async () => {
    const site = await permitSite();
    await site.admin.ok.put(`/barriers/${site.ids.north}`, { type: 'door' });
    await site.permit('qr', 'BV1234', pass);
    const { id } = await site.present('qr', 'BV1234');
    await site.hub.event('north', {
      kind: 'outcome',
      of: id,
      outcome: 'nobody_passed',
    });
    expect(await site.reasons('qr', 'BV1234', 'BV1234')).toEqual([
      'valid_permission',
      'used_up',
    ]);
  });

  test('shares its plate with a pass for another day, but not with one that overlaps', async () => {
    const site = await permitSite();
    const first = await site.permit('plate', 'B-V-1', pass);
    const second = await site.permit('plate', 'B-V-1', {
      ...pass,
      ...tomorrow,
    });
    expect(
      await site.detail(await site.present('anpr', 'B-V-1')),
    ).toMatchObject({ result: 'granted', permissionId: first.id });
    expect(await site.reasons('anpr', 'B-V-1')).toEqual(['used_up']);
    expect(
      await site.admin.put(`/permissions/${second.id}`, {
        validFrom: today.validFrom,
      }),
    ).toMatchObject({
      status: 409,
      body: { code: 'credential_in_use', related: [{ id: first.id }] },
    });
  });
});

describe('a block', () => {
  test('is set by an operator who never sees the tag, raises an alert that names nobody, and can be lifted', async () => {
    const site = await permitSite();
    const permission = await site.permit('rfid', '04:AB:CD');
    const credentialId = permission.credentials[0].id;
    const block = await site.operator.ok.post('/blocks', {
      permissionId: permission.id,
      credentialId,
      reason: 'Lost at night',
    });
    expect(block).toMatchObject({
      method: 'rfid',
      value: null,
      holderName: 'Delivery van 4',
    });
    expect(await site.reasons('rfid', '04abcd')).toEqual(['blocked']);
    expect(
      await site.admin.ok.get(`/permissions/${permission.id}`),
    ).toMatchObject({
      version: permission.version,
      blockedCredentialIds: [credentialId],
    });
    const { items: alerts } = await site.admin.ok.get('/alerts');
    expect(alerts).toMatchObject([{ code: 'blocked_credential' }]);
    expect(JSON.stringify(alerts)).not.toMatch(/Lost|Delivery|04:?AB:?CD/i);

    await site.operator.ok.delete(`/blocks/${block.id}`);
    expect(await site.reasons('rfid', '04abcd')).toEqual(['valid_permission']);
  });

  test('from a movement beats the vehicle’s class until it ends, and spares a plate with other separators', async () => {
    const site = await permitSite();
    await site.permit('plate', undefined, {
      credentials: [],
      vehicleClass: 'truck',
      anyOfClass: true,
    });
    const truck = (plate: string) =>
      site.present('vehicle_ai', plate, { vehicleClass: 'truck' });
    const { id: movementId } = await truck('B-XY-123');
    await site.operator.ok.post('/blocks', {
      movementId,
      reason: 'Banned',
      until: '2027-01-06T14:00:05+01:00',
    });
    expect((await truck('BXY123')).reasonCode).toBe('blocked');
    expect((await truck('BX-Y-123')).granted).toBe(true);
    await site.backend.clock.advance(5000);
    expect((await truck('BXY123')).granted).toBe(true);
    expect((await site.operator.ok.get('/blocks')).items).toEqual([]);
  });

  test.each(['pin', 'qr'])(
    'from a movement stops the %s that was read, unless its holder had several',
    async method => {
      const site = await permitSite();
      await site.permit(method, '482113');
      await site.permit(method, undefined, {
        credentials: ['571902', '660347'].map(value => ({ method, value })),
      });
      const block = async (value: string) =>
        site.operator.post('/blocks', {
          movementId: (await site.present(method, value)).id,
          reason: 'Passed around',
        });
      expect(await block('482113')).toMatchObject({
        status: 201,
        body: { method, value: null },
      });
      expect((await block('571902')).status).toBe(400);
      expect(await site.reasons(method, '482113', '660347')).toEqual([
        'blocked',
        'valid_permission',
      ]);
    },
  );

  test('gives an operator no way to try PINs', async () => {
    const site = await permitSite();
    await site.permit('pin', '4711');
    const block = { method: 'pin', value: '4711', reason: 'Seen by others' };
    expect((await site.operator.post('/blocks', block)).status).toBe(400);
    expect(await site.admin.ok.post('/blocks', block)).toMatchObject({
      value: null,
    });
    expect(await site.reasons('pin', '4711')).toEqual(['blocked']);
  });
});
