import { expect, test } from 'vitest';
import { permitSite } from '../support/permitSite';

const OK = 'valid_permission';
const UNKNOWN = 'unknown_credential';

test('a plate gets in however the camera spaces it, but not with a moved separator', async () => {
  const site = await permitSite();
  await site.permit('plate', 'b xy 123');
  expect(await site.reasons('anpr', 'bxy123', 'b xy 123', 'BX Y 123')).toEqual([
    OK,
    OK,
    UNKNOWN,
  ]);
  expect(
    (await site.movements()).map((row: any) => [row.plate, row.reading]),
  ).toEqual([
    ['BX-Y-123', 'BX Y 123'],
    ['B-XY-123', 'b xy 123'],
    ['B-XY-123', 'bxy123'],
  ]);
});

test('an umlaut gets in composed, decomposed and without its dots', async () => {
  const site = await permitSite();
  await site.permit('plate', 'GÖ-AB-123');
  expect(
    await site.reasons(
      'anpr',
      'G\u00d6-AB-123',
      'GO\u0308-AB-123',
      'GO-AB-123',
    ),
  ).toEqual([OK, OK, OK]);
});

test('a misread plate is denied, and the desk sees the near match', async () => {
  const site = await permitSite();
  const { id } = await site.permit('plate', 'HH-KL-105');
  const read = await site.present('anpr', 'HH-KL-IO5');
  expect(read).toMatchObject({ granted: false, reasonCode: UNKNOWN });
  const seen = await site.detail(read, site.operator);
  expect(seen).toMatchObject({ reading: 'HH-KL-IO5', holderName: null });
  expect(seen.checks[1].nearMatch).toEqual({
    permissionId: id,
    holderName: 'Delivery van 4',
    plate: 'HH-KL-105',
  });
  expect(
    JSON.stringify(await site.detail(read, site.backend.viewer)),
  ).not.toContain('HH-KL-105');
});

test('a PIN keeps its leading zeros, and no PIN or QR secret shows anywhere', async () => {
  const site = await permitSite();
  await site.permit('pin', '00482177');
  const secret = (await site.permit('qr')).credentials[0].value;
  expect(secret).toMatch(/^[\da-f]{32}$/);
  const live = await site.watch(site.admin.token);
  expect(await site.reasons('pin', '00482177', '482177')).toEqual([
    OK,
    UNKNOWN,
  ]);
  expect(await site.reasons('qr', secret, secret.toUpperCase())).toEqual([
    OK,
    UNKNOWN,
  ]);
  await site.hub.event('north', {
    kind: 'movement',
    at: null,
    method: 'pin',
    value: '482177',
    direction: 'in',
    result: 'denied',
    reasonCode: 'controller_offline',
  });

  const { read } = site.backend.context.db;
  const everything = JSON.stringify([
    await Promise.all(
      (await site.movements()).map((row: any) => site.detail(row)),
    ),
    await site.admin.ok.get('/activity'),
    await site.admin.ok.get('/movements/export?format=csv'),
    await Promise.all(
      (['movements', 'permissions', 'credentialKeys', 'activity'] as const).map(
        table => read.selectFrom(table).selectAll().execute(),
      ),
    ),
    live.all('movement'),
    site.backend.logs,
  ]).toLowerCase();
  expect(everything).toContain('delivery van 4');
  expect(everything).not.toMatch(/\b0*482177\b/);
  expect(everything).not.toContain(secret);
});

test('five wrong PINs block that keypad for a minute, also for a right one', async () => {
  const site = await permitSite();
  await site.permit('pin', '4821', {
    targets: [site.ids.north, site.ids.south],
  });
  expect(
    await site.reasons(
      'pin',
      '1111',
      '2222',
      '3333',
      '4444',
      '4821',
      '5555',
      '4821',
    ),
  ).toEqual([
    UNKNOWN,
    UNKNOWN,
    UNKNOWN,
    UNKNOWN,
    OK,
    UNKNOWN,
    'too_many_attempts',
  ]);
  expect((await site.operator.ok.get('/alerts')).items).toMatchObject([
    { code: 'keypad_blocked', barrierId: site.ids.north },
  ]);
  expect(
    await site.hub.read('south', { method: 'pin', value: '4821' }),
  ).toMatchObject({ granted: true });
  await site.wait(59_000);
  expect(await site.reasons('pin', '6666', '4821')).toEqual([
    'too_many_attempts',
    'too_many_attempts',
  ]);
  await site.wait(1000);
  expect(await site.reasons('pin', '7777', '4821')).toEqual([UNKNOWN, OK]);
});

test('a restart neither forgets wrong PINs nor lifts or stretches a block', async () => {
  const site = await permitSite();
  await site.permit('pin', '4821');
  const restart = async () => {
    await site.backend.restart();
    await site.reconnect();
  };
  await site.reasons('pin', '1111', '2222', '4821', '3333');
  await site.wait(50_000);
  await restart();
  expect(await site.reasons('pin', '4444', '4821', '5555')).toEqual([
    UNKNOWN,
    OK,
    UNKNOWN,
  ]);
  await site.wait(55_000);
  await site.reasons('pin', '1', '2', '3', '4', '5');
  await restart();
  expect(await site.reasons('pin', '4821')).toEqual(['too_many_attempts']);
  await site.wait(5000);
  expect(await site.reasons('pin', '6666', '4821')).toEqual([UNKNOWN, OK]);
});

test('a number saved with its national zero after the country code is the number that calls', async () => {
  const site = await permitSite();
  const { credentials } = await site.permit('phone', '+49 0151 12345678');
  expect(await site.reasons('phone', '+4915112345678', '015112345678')).toEqual(
    [OK, OK],
  );
  expect(credentials[0].value).toBe('+4915112345678');
});

test('PINs sent all at once get no more than five tries', async () => {
  const site = await permitSite();
  const answers = await Promise.all(
    Array.from({ length: 12 }, (_, index) =>
      site.present('pin', String(1000 + index)),
    ),
  );
  expect(
    answers.filter(({ reasonCode }) => reasonCode === UNKNOWN),
  ).toHaveLength(5);
});

test('a UK site reads national and 00 caller ids, and denies a withheld number', async () => {
  const site = await permitSite();
  await site.admin.ok.put('/settings', { country: 'GB' });
  await site.permit('phone', '+44 7700 900123');
  expect(
    await site.reasons(
      'phone',
      '07700900123',
      '00447700900123',
      'anonymous',
      null,
    ),
  ).toEqual([OK, OK, UNKNOWN, UNKNOWN]);
  expect(await site.reasons('sms', '447700900123')).toEqual([OK]);
});

test('tags, remotes and keys match in any spelling, each only by its own method', async () => {
  const site = await permitSite();
  await site.permit('rfid', '040BA906');
  await site.permit('remote', 'r-17');
  await site.permit('keyswitch', 'K 2');
  expect(await site.reasons('rfid', '04:0b:a9:06', '40BA906', 'R17')).toEqual([
    OK,
    UNKNOWN,
    UNKNOWN,
  ]);
  expect(await site.reasons('remote', 'R17')).toEqual([OK]);
  expect(await site.reasons('keyswitch', 'k2')).toEqual([OK]);
});

test('a whole vehicle class gets in by its type, and a permitted plate only on its own class', async () => {
  const site = await permitSite();
  await site.permit('plate', 'B-XY-123', { vehicleClass: 'van' });
  const buses = { credentials: [], anyOfClass: true, vehicleClass: 'bus' };
  await site.permit('', '', { ...buses, holderName: 'North buses' });
  await site.permit('', '', {
    ...buses,
    holderName: 'South buses',
    targets: [site.ids.south],
  });

  expect(
    await site.detail(
      await site.present('vehicle_ai', null, { vehicleClass: 'Bus' }),
    ),
  ).toMatchObject({ result: 'granted', holderName: 'North buses' });
  expect(await site.reasons('vehicle_ai', 'bus', 'truck')).toEqual([
    OK,
    UNKNOWN,
  ]);
  expect(
    (await site.present('anpr', 'M-AB-1', { vehicleClass: 'bus' })).reasonCode,
  ).toBe(UNKNOWN);
  expect(
    (await site.present('anpr', 'B-XY-123', { vehicleClass: 'truck' }))
      .reasonCode,
  ).toBe('wrong_vehicle_class');
  expect(await site.reasons('anpr', 'B-XY-123')).toEqual([OK]);
});

test('a garbled read is denied and recorded', async () => {
  const site = await permitSite();
  const values = [
    '',
    '--',
    '\0\u0007',
    "'; %_\\",
    '\ud83d',
    'ß'.repeat(5000),
    null,
  ];
  for (const method of ['anpr', 'rfid', 'phone', 'loop']) {
    expect(new Set(await site.reasons(method, ...values))).toEqual(
      new Set([UNKNOWN]),
    );
  }
  const rows = await site.movements();
  expect(rows).toHaveLength(4 * values.length);
  await Promise.all(rows.map((row: any) => site.detail(row)));
});

test("a lost tag is denied under its holder's name, until someone else is given it", async () => {
  const site = await permitSite();
  const held = await site.permit('rfid', 'AA01', {
    credentials: [
      { method: 'rfid', value: 'AA01' },
      { method: 'pin', value: '4821' },
    ],
  });
  const [tag, pin] = held.credentials;
  await site.admin.ok.put(`/permissions/${held.id}`, {
    credentials: [{ id: tag.id, method: 'rfid', revoked: true }, pin],
  });
  expect(await site.detail(await site.present('rfid', 'AA01'))).toMatchObject({
    reason: 'revoked',
    holderName: 'Delivery van 4',
  });
  expect(await site.reasons('pin', '4821')).toEqual([OK]);

  await site.permit('rfid', 'AA01', { holderName: 'Night shift badge 12' });
  expect(await site.detail(await site.present('rfid', 'AA01'))).toMatchObject({
    result: 'granted',
    holderName: 'Night shift badge 12',
  });
});

test('raw readings other than plates are for admins only', async () => {
  const site = await permitSite();
  const live = await site.watch();
  const read = await site.present('rfid', '0A0B0C0D0E');
  expect((await site.detail(read)).reading).toBe('0A0B0C0D0E');
  const forOperator = [
    await site.detail(read, site.operator),
    await site.operator.ok.get('/movements'),
    await site.operator.ok.get('/movements/export?format=csv'),
    await live.next('movement'),
  ];
  for (const answer of forOperator) {
    expect(JSON.stringify(answer)).toContain(read.id);
    expect(JSON.stringify(answer)).not.toContain('0A0B0C0D0E');
  }
});
