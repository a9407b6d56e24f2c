import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { privacySite } from '../support/privacySite';

describe("a person's request", () => {
  test('by name: the export holds all of theirs and nothing else, and erasing leaves anonymous rows', async () => {
    const site = await privacySite();
    await site.pass('anpr', 'GÖ AB 123');
    const { id } = await site.permit('Zyxwv Old', {
      plate: 'GÖ-AB-123',
      rfid: '040BA906',
      phone: '+491701234567',
      pin: '73916402',
      qr: 'qr-secret-1',
    });
    await site.pass('rfid', '04:0b:a9:06');
    await site.admin.ok.put(`/permissions/${id}`, {
      holderName: 'Łukasz Żółć',
      nameChange: 'correction',
    });
    await site.pass('phone', '01701234567');
    await site.pass('pin', '73916402');
    await site.permit('Łukasz Żółć Transport', { rfid: 'CC03' });
    await site.pass('rfid', 'CC03');
    const query = { by: 'name', value: 'lukasz  zolc' };

    expect(await site.privacy('preview', query)).toMatchObject({
      permissions: [
        { id, status: 'active', included: true },
        { holderName: 'Łukasz Żółć Transport', included: false },
      ],
      movements: 4,
      activity: 2,
    });
    const exported = await site.privacy('export', query);
    expect(exported.movements.map((each: any) => each.method).sort()).toEqual([
      'anpr',
      'phone',
      'pin',
      'rfid',
    ]);
    expect(JSON.stringify(exported)).toMatch(/040BA906.*Zyxwv Old/);
    expect(JSON.stringify(exported)).not.toMatch(
      /73916402|qr-secret|Transport|Site admin/,
    );

    await site.privacy('erase', query);
    const traces =
      /Zyxwv|Żółć(?! Transport)|zolc(?! transport)|AB.?123|040BA906|04:0b:a9|1701234567/i;
    expect(JSON.stringify(await site.tables())).not.toMatch(traces);
    if (site.backend.context.db.kind === 'sqlite') {
      const { dataDir } = site.backend;
      for (const file of readdirSync(dataDir).filter(name =>
        /sqlite(-wal)?$/.test(name),
      )) {
        expect(
          readFileSync(path.join(dataDir, file), 'latin1').includes('Zyxwv'),
          file,
        ).toBe(false);
      }
    }
    expect(
      (await site.movements()).map((each: any) => each.holderName),
    ).toEqual(['Łukasz Żółć Transport', null, null, null, null]);
    expect(
      await site.admin.ok.get('/stats?from=2027-01-06&to=2027-01-06'),
    ).toMatchObject({ granted: 4, denied: 1 });
    expect(await site.pass('rfid', '040BA906')).toMatchObject({
      granted: false,
      reasonCode: 'unknown_credential',
    });
  });

  test('an unknown plate is erased in every spelling, and a vehicle with the same letters is not', async () => {
    const site = await privacySite();
    for (const plate of ['B-XY-123', 'bxy123', 'BX Y 123'])
      await site.pass('anpr', plate);
    expect(
      await site.privacy('erase', { by: 'plate', value: 'b xy 123' }),
    ).toMatchObject({ permissions: [], movements: 2 });
    expect((await site.movements()).map((each: any) => each.plate)).toEqual([
      'BX-Y-123',
      null,
      null,
    ]);
  });

  test('an erased name leaves the search index, and a later holder is still found', async () => {
    const site = await privacySite();
    await site.permit('Zyxwv Porter', { rfid: 'AA01' });
    await site.permit('Night porter', { rfid: 'BB02' });
    await site.pass('rfid', 'AA01');
    await site.pass('rfid', 'BB02');
    const phrases = async () =>
      (await site.tables()).holderPhrases!.map(row => row.phrase).sort();

    await site.privacy('erase', { by: 'name', value: 'Zyxwv Porter' });
    expect(await phrases()).toEqual(['night porter', 'porter']);
    await site.permit('Zyx Haulage', { rfid: 'CC03' });
    await site.pass('rfid', 'CC03');
    expect(await phrases()).toEqual([
      'haulage',
      'night porter',
      'porter',
      'zyx haulage',
    ]);
  });

  test('a name, plate or number that the desk typed into a note is exported and blanked, and the rest of the note stays', async () => {
    const site = await privacySite();
    const barrierId = site.ids.north;
    await site.permit('Zyxwv Żółć', {
      plate: 'GÖ-AB-123',
      phone: '+491701234567',
      keyswitch: '2',
    });
    const opened = 'ZYXWV zolc in göab123, call 0170 1234567 at gate 2';
    const other = 'Zyxwv Żółćson and GÖ-AB-1234';
    for (const note of [opened, other])
      await site.command({ action: 'open', barrierId, note });
    await site.command({ action: 'lock', barrierId, note: 'GÖ AB 123 stuck' });
    await site.pass('rfid', 'FF09');
    await site.command({ action: 'unlock', barrierId });
    const note = 'Threat by Zyxwv Żółć';
    await site.command({ action: 'emergency_lock', barrierId, note });
    await site.command({
      action: 'emergency_release',
      barrierId,
      confirmName: 'north',
    });
    const query = { by: 'name', value: 'Zyxwv Żółć' };

    expect(await site.privacy('preview', query)).toMatchObject({ notes: 3 });
    expect((await site.privacy('export', query)).notes).toEqual([
      'GÖ AB 123 stuck',
      note,
      opened,
    ]);
    await site.privacy('erase', query);
    expect(
      JSON.stringify(await site.tables()).replaceAll(other, ''),
    ).not.toMatch(/zyxwv|AB.?123|1234567/i);
    expect((await site.movements()).map((each: any) => each.note)).toEqual([
      null,
      other,
      '[…] in […], call […] at gate 2',
    ]);
  });

  test('a surname alone is offered note by note, and blanked only where the admin confirms it', async () => {
    const site = await privacySite();
    await site.permit('Zyxwv Żółć', { rfid: 'AA01' });
    const [his, hers] = ['Mr Zolc forgot his tag', 'Parcel for Eva Żółć'];
    for (const note of [his, hers, 'Zyxwv Żółć again'])
      await site.command({ action: 'open', barrierId: site.ids.north, note });
    const query = { by: 'name', value: 'Zyxwv Żółć' };

    expect(await site.privacy('preview', query)).toMatchObject({
      notes: 1,
      unsureNotes: [his, hers],
    });
    expect(
      await site.privacy('erase', { by: 'name', value: 'Żółć' }),
    ).toMatchObject({ notes: 0 });
    const confirmed = { ...query, confirmedNotes: [his] };
    expect((await site.privacy('export', confirmed)).notes).toEqual([
      his,
      'Zyxwv Żółć again',
    ]);
    await site.privacy('erase', confirmed);
    expect((await site.movements()).map((each: any) => each.note)).toEqual([
      '[…] again',
      hers,
      'Mr […] forgot his tag',
    ]);
    expect(JSON.stringify(await site.tables())).not.toContain('Mr Zolc');
  });

  test('the notes of locks that still stand and of an unsent message are blanked, and the locks stay', async () => {
    let gatewayIsUp = false;
    const texts: string[] = [];
    const gateway = createServer((request, response) => {
      if (gatewayIsUp) texts.push(decodeURIComponent(request.url ?? ''));
      response.writeHead(gatewayIsUp ? 202 : 503).end();
    });
    await once(gateway.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void gateway.close());
    const { port } = gateway.address() as AddressInfo;
    const site = await privacySite({
      SMS_URL: `http://127.0.0.1:${port}/?to={to}&text={text}`,
    });
    const { id } = await site.addRecipient('+491701234567', { language: 'de' });
    const { north, south } = site.ids;
    const note = 'Threat by Zyxwv Żółć';
    await site.command({ action: 'lock', barrierId: south, note });
    await site.command({ action: 'emergency_lock', barrierId: north, note });
    await expect
      .poll(site.recipients)
      .toMatchObject([{ lastDelivery: { status: 'retrying' } }]);

    // The site's own name, in the message's first line, is not a note.
    for (const value of ['Zyxwv Żółć', 'Test site'])
      await site.privacy('erase', { by: 'name', value });
    expect(JSON.stringify(await site.tables())).not.toContain('Zyxwv');
    const blanked = { note: 'Threat by […]' };
    expect(await site.alerts('archived=false')).toMatchObject([blanked]);
    expect(await site.admin.ok.get(`/barriers/${south}`)).toMatchObject({
      lock: 'locked',
      intent: { locked: blanked },
    });
    expect((await site.admin.ok.get('/emergencies')).items).toMatchObject([
      { ...blanked, releasedAt: null },
    ]);
    expect(await site.pass('rfid', 'FF09')).toMatchObject({
      reasonCode: 'emergency_lock',
    });

    gatewayIsUp = true;
    await site.admin.ok.put(`/recipients/${id}`, { language: 'en' });
    await site.delivered();
    expect(texts[0]).toMatch(/Test site.*Notiz: Threat by \[…\]$/s);
    await site.command({
      action: 'emergency_release',
      barrierId: north,
      confirmName: 'north',
    });
    expect(JSON.stringify(await site.tables())).not.toContain('Zyxwv');
  });

  test('a plate that was taken off a permission before any read leaves the activity log', async () => {
    const site = await privacySite();
    const { id } = await site.permit('Delivery van 4', { plate: 'B-XY-123' });
    await site.admin.ok.put(`/permissions/${id}`, {
      credentials: [{ method: 'plate', value: 'B-ZZ-9' }],
    });
    const query = { by: 'plate', value: 'B-XY-123' };
    expect(await site.privacy('preview', query)).toMatchObject({ notes: 1 });
    await site.privacy('erase', query);
    expect(JSON.stringify(await site.tables())).not.toMatch(/XY.?123/i);
    expect(await site.pass('anpr', 'B-ZZ-9')).toMatchObject({ granted: true });
  });

  test('the next holder of a tag can be left out', async () => {
    const site = await privacySite();
    const leaver = await site.permit('Leaver', { rfid: 'AA01' });
    await site.pass('rfid', 'AA01');
    await site.admin.ok.put(`/permissions/${leaver.id}`, { revoked: true });
    const successor = await site.permit('Successor', { rfid: 'AA01' });
    await site.pass('rfid', 'AA01');

    expect(
      (await site.privacy('preview', { by: 'rfid', value: 'aa:01' }))
        .permissions,
    ).toHaveLength(2);
    await site.privacy('erase', {
      by: 'rfid',
      value: 'aa:01',
      except: [successor.id],
    });
    expect(
      (await site.movements()).map((each: any) => each.holderName),
    ).toEqual(['Successor', null]);
    expect(await site.pass('rfid', 'AA01')).toMatchObject({ granted: true });
  });

  test('a plate leads to the deleted permission that it was read under, but not to one for all trucks', async () => {
    const site = await privacySite();
    const { id } = await site.permit('Former guest', { plate: 'B-XY-123' });
    await site.pass('anpr', 'B-XY-123');
    await site.admin.ok.delete(`/permissions/${id}`);
    await site.permit(
      'All trucks',
      {},
      { anyOfClass: true, vehicleClass: 'truck' },
    );
    for (const value of ['B-XY-123', 'HH-KL-105'])
      await site.hub.read('north', {
        method: 'vehicle_ai',
        vehicleClass: 'truck',
        value,
      });

    expect(
      await site.privacy('erase', { by: 'plate', value: 'B-XY-123' }),
    ).toMatchObject({ permissions: [{ id }], movements: 2 });
    expect(JSON.stringify(await site.tables())).not.toMatch(
      /Former guest|XY-?123/i,
    );
    expect((await site.movements())[0]).toMatchObject({
      plate: 'HH-KL-105',
      holderName: 'All trucks',
    });
  });

  test('a deleted permission is still found by name, and a national number by its international form', async () => {
    const site = await privacySite();
    const { id } = await site.permit('Former guest', { rfid: 'AA01' });
    await site.admin.ok.delete(`/permissions/${id}`);
    await site.backend.services.retention.purge();
    await site.pass('phone', '+491701234567');
    expect(
      await site.privacy('erase', { by: 'name', value: 'Former guest' }),
    ).toMatchObject({ permissions: [{ id, status: null }], activity: 2 });
    expect(
      await site.privacy('erase', { by: 'phone', value: '0170 1234567' }),
    ).toMatchObject({ movements: 1 });
    expect(JSON.stringify(await site.tables())).not.toMatch(
      /Former guest|1701234567/i,
    );
  });

  test('a search of only signs erases nobody, and only admins may ask', async () => {
    const site = await privacySite();
    await site.permit('***', { rfid: 'AA01' });
    await site.pass('rfid', 'AA01');
    for (const by of ['name', 'plate', 'rfid']) {
      for (const value of ['%', '-'])
        expect(await site.privacy('erase', { by, value })).toMatchObject({
          permissions: [],
          movements: 0,
        });
    }
    expect(
      (await site.admin.post('/privacy/erase', { by: 'name', value: ' ' }))
        .status,
    ).toBe(400);
    expect(
      (
        await site.operator.post('/privacy/preview', {
          by: 'name',
          value: '***',
        })
      ).status,
    ).toBe(403);
    expect(
      await site.privacy('preview', { by: 'name', value: '***' }),
    ).toMatchObject({ movements: 1 });
  });
});

test('the log holds no token, credential, plate or phone number', async () => {
  const site = await privacySite();
  const credentials = {
    plate: 'B-XY-123',
    rfid: '040BA906',
    phone: '+491701234567',
    pin: '73916402',
    qr: 'qr-secret-1',
  };
  await site.permit('Zyxwv', credentials);
  await site.permit('Zyxwv', credentials).catch(() => undefined);
  await site.addRecipient('+491701234567');
  for (const [method, value] of Object.entries(credentials))
    await site.pass(method === 'plate' ? 'anpr' : method, value);
  site.hub.send({
    type: 'read',
    channel: 'north',
    method: 'pin',
    value: '73916402',
  });
  await site.report('north', { fault: 'Photocell' });
  await site.watch();
  for (const url of [
    '/movements?q=B-XY-123',
    '/permissions?q=040BA906',
    '/movements?q=B-XY-123&limit=0',
    '/nowhere?q=B-XY-123',
  ])
    await site.admin.get(url);
  await site.privacy('erase', { by: 'plate', value: 'B-XY-123' });
  await site.delivered();

  const log = site.backend.logs.join('\n');
  expect(log).not.toBe('');
  for (const secret of [
    ...Object.values(credentials),
    'Zyxwv',
    site.admin.token,
    site.operator.token,
    site.controller.key,
  ]) {
    expect(log).not.toContain(secret);
  }
});
