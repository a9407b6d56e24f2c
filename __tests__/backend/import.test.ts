import Excel from 'exceljs';
import { zipSync } from 'fflate';
import { describe, expect, test, vi } from 'vitest';
import { MINUTE } from '../../domain/time';
import { importSite } from '../support/importSite';
import { staffList } from '../support/staffList';

const CLEAN = `name,company,external id,rfid,plate,phone,valid to
Pförtner Süd,Müller Bau,17,0004711,K-MB-7,+4917012345678,2029-03-04
Crane truck,"Lift, Ltd",18,,"K-LI-1, K-LI-2",,
`;
const NOTHING_NEW = { created: 0, updated: 0, problems: [] };
const valuesOf = (holder: any) =>
  holder.credentials.map(
    (each: any) => `${each.value}${each.revoked ? ' revoked' : ''}`,
  );

describe('a list of holders', () => {
  test('a dry run saves nothing, the import admits them, and the same file twice changes nothing', async () => {
    const site = await importSite();
    expect(await site.import(CLEAN, 'dryRun=true')).toMatchObject({
      created: 2,
    });
    expect(await site.count()).toBe(0);
    expect(await site.import(CLEAN)).toMatchObject({
      created: 2,
      problems: [],
    });
    expect(await site.holders()).toMatchObject([
      { holderName: 'Crane truck', company: 'Lift, Ltd', validTo: null },
      {
        externalId: '17',
        profileIds: [site.profile.id],
        validTo: '2029-03-04T23:00:00.000Z',
      },
    ]);
    expect(await site.present('anpr', 'K LI 2')).toMatchObject({
      granted: true,
    });
    expect(await site.present('rfid', '0004711')).toMatchObject({
      granted: true,
    });
    expect(await site.present('phone', '+4917012345678')).toMatchObject({
      granted: true,
    });
    await site.backend.clock.advance(5000);
    expect(await site.import(CLEAN)).toMatchObject({
      ...NOTHING_NEW,
      unchanged: 2,
    });
  });

  test('files as people save them read like the clean one', async () => {
    const site = await importSite();
    await site.import(CLEAN);
    const workbook = new Excel.Workbook();
    workbook.addWorksheet('Notes').addRow(['Ask the gatehouse']);
    const sheet = workbook.addWorksheet('Staff');
    sheet.addRows([
      ['Access list'],
      [],
      [
        'Name',
        'Firma',
        'Pers.-Nr.',
        'Ausweis',
        'Kennzeichen',
        'Handy',
        'Gültig bis',
      ],
      [
        'Pförtner Süd',
        'Müller Bau',
        17,
        4711,
        'K-MB-7',
        4917012345678,
        new Date('2029-03-04'),
      ],
      [
        { richText: [{ text: 'Crane ' }, { text: 'truck' }] },
        'Lift, Ltd',
        { formula: 'C4+1', result: 18 },
        null,
        'K-LI-1\nK-LI-2',
      ],
    ]);
    sheet.getCell('D4').numFmt = '0000000';
    const files = {
      german:
        '\uFEFFListe, Stand März;;\r\n\r\nVorname;Name;FIRMA;Ausweis-Nr.;Kennzeichen 1;Kennzeichen 2;Telefonnummer;Gueltig bis\r\nPförtner;Süd ;Müller Bau;="0004711";k mb 7;;0170 / 12345678;4.3.29\r\n;;;\r\nCrane;truck;Lift, Ltd;-;K-LI-1;K-LI-2;;unbefristet\r\n',
      numbers:
        'name,external id,remark\nPförtner Süd,17.0,\n,,checked\nCrane truck,１８,',
      tabs: 'Last Name\tFirst Name\tCard number\tLicense plates\tExpires\nSüd\tPförtner\t0004711\t\tMarch 4, 2029\ntruck\tCrane\t\tK-LI-2 / K-LI-1\t\n',
      workbook: Buffer.from(await workbook.xlsx.writeBuffer()),
    };
    for (const [kind, file] of Object.entries(files))
      expect(await site.import(file), kind).toMatchObject({
        ...NOTHING_NEW,
        unchanged: 2,
      });
  });

  test('each problem has its row, column and cause, and nothing is saved unless they are skipped', async () => {
    const site = await importSite();
    const file = [
      'Gate list',
      'Name;Ausweis;PIN;Gültig bis;Profile',
      '"Two\nlines";AA01;;;',
      '',
      'Rounded;4,82177E+11;;;',
      'Same tag;aa:01;;;',
      'Short PIN;;987;;',
      ';AA02;;;',
      'Which month;AA03;;03/04/2029;',
      'No credential;;;;',
      'No such day;AA04;;31.02.2029;',
      'Unknown profile;AA05;;;Night',
      'Shifted;AA06;;;;Staff',
      'Thousands;482,177;;;',
    ].join('\n');
    const { status, body } = await site.send(file);
    expect(status).toBe(400);
    expect(body).toMatchObject({ created: 1, updated: 0, unchanged: 0 });
    expect(
      body.problems.map(({ row, column, message }: any) => [
        row,
        column,
        message,
      ]),
    ).toEqual(
      [
        [5, 'Ausweis', /rounded.*4,82177E\+11/],
        [6, 'Ausweis', /has this credential \(row 3\)/],
        [7, 'PIN', /4 to 8 digits$/],
        [8, 'Name', /Enter a name/],
        [9, 'Gültig bis', /day or the month.*03\/04\/2029/],
        [10, 'Ausweis', /Add a credential/],
        [11, 'Gültig bis', /no date/],
        [12, 'Profile', /No such profile: Night/],
        [13, null, /more cells/],
        [14, 'Ausweis', /thousands/],
      ].map(([row, column, cause]) => [
        row,
        column,
        expect.stringMatching(cause as RegExp),
      ]),
    );
    expect(JSON.stringify(body)).not.toContain('987');
    expect(await site.count()).toBe(0);
    expect((await site.send(file, 'skipProblems=true')).status).toBe(200);
    expect(await site.holders()).toMatchObject([{ holderName: 'Two lines' }]);
  });

  test('another date in the column settles whether the day comes first, and one that has passed is entered as expired', async () => {
    const site = await importSite();
    await site.import(
      'name,rfid,valid to\nA,A1,03/04/2029\nB,B1,12/24/2029 5:30 PM\nC,C1,2020-01-01',
    );
    expect(await site.holders()).toMatchObject([
      { validTo: '2029-03-04T23:00:00.000Z' },
      { validTo: '2029-12-24T16:30:00.000Z' },
      { status: 'expired' },
    ]);
  });

  test('columns with unknown headings are imported once they are mapped', async () => {
    const site = await importSite();
    const file = 'Wer;Raum;Nr\nPorter;12;AB12';
    expect(await site.import(file, 'dryRun=true')).toMatchObject({
      problems: [{ row: 1, column: null }],
      columns: [{ heading: 'Wer', field: null, example: 'Porter' }, {}, {}],
    });
    await site.import(file, 'columns=name,ignore,rfid');
    expect(await site.present('rfid', 'AB12')).toMatchObject({ granted: true });
  });
});

describe('a later list', () => {
  test('changes only its columns, revokes a replaced tag, and takes a new name for the same person', async () => {
    const site = await importSite();
    await site.import(CLEAN);
    const { changes } = await site.import(
      'Personalnummer,Name,Ausweis\n17,Pförtner Nord,0004712',
    );
    expect(changes[0].fields).toEqual([
      { field: 'name', from: 'Pförtner Süd', to: 'Pförtner Nord' },
      { field: 'rfid', from: '0004711', to: '0004712' },
    ]);
    const [, porter] = await site.holders();
    expect(porter).toMatchObject({
      company: 'Müller Bau',
      validTo: '2029-03-04T23:00:00.000Z',
    });
    expect(valuesOf(porter)).toEqual([
      '0004711 revoked',
      'K-MB-7',
      '+4917012345678',
      '0004712',
    ]);
    const { permissions } = await site.admin.ok.post('/privacy/preview', {
      by: 'name',
      value: 'Pförtner Süd',
    });
    expect(permissions).toMatchObject([{ id: porter.id, included: true }]);
  });

  test('restores nothing that was revoked, and does not take a tag without its zeros for a new one', async () => {
    const site = await importSite();
    await site.import(CLEAN);
    const [truck, porter] = await site.holders();
    await site.admin.ok.put(`/permissions/${truck.id}`, { revoked: true });
    await site.admin.ok.put(`/permissions/${porter.id}`, {
      credentials: porter.credentials.map(({ id, method }: any) => ({
        id,
        method,
        revoked: method === 'plate',
      })),
    });
    expect(await site.import(CLEAN)).toMatchObject({
      ...NOTHING_NEW,
      stillRevoked: [2, 3],
    });
    expect(
      (await site.import(CLEAN.replace('0004711', '4711'))).problems,
    ).toMatchObject([{ row: 2, message: expect.stringContaining('zeros') }]);
  });

  const LIST = 'name,external_id,rfid\n';

  test('lets holders swap their tags, also in a ring, and hands a tag on to an earlier row', async () => {
    const site = await importSite();
    await site.import(`${LIST}A,1,A1\nB,2,B1\nC,3,C1\nD,4,D1\nE,5,E1\nF,6,F1`);
    expect(
      await site.import(
        `${LIST}G,7,F1\nA,1,B1\nB,2,A1\nC,3,D1\nD,4,E1\nE,5,C1\nF,6,F2`,
      ),
    ).toMatchObject({ created: 1, updated: 6, problems: [] });
    let names = '';
    for (const tag of ['A1', 'B1', 'C1', 'D1', 'E1', 'F1']) {
      const read = await site.detail(await site.present('rfid', tag));
      expect(read.result).toBe('granted');
      names += read.holderName;
    }
    expect(names).toBe('BAECDG');
  });

  test('gives nobody a tag from a row that is skipped', async () => {
    const site = await importSite();
    await site.import(`${LIST}A,1,A1\nB,2,B1\nC,3,C1`);
    const result = await site.import(
      `${LIST}N,9,A1\nA,1,B1\nB,2,C1`,
      'skipProblems=true',
    );
    expect(result).toMatchObject({
      created: 0,
      updated: 0,
      problems: [{ row: 2 }, { row: 3 }, { row: 4 }],
    });
  });

  test("swaps nobody's rows for repeat deliveries, and names a row that is there twice", async () => {
    const site = await importSite();
    const file =
      'name,plate,from,to\nBaker,K-BR-1,01.02.2027,01.02.2027\nBaker,K-BR-1,08.02.2027,08.02.2027\n';
    expect(await site.import(file)).toMatchObject({ created: 2 });
    expect(
      await site.import(`${file}Baker,K-BR-1,08.02.2027,08.02.2027`),
    ).toMatchObject({
      unchanged: 2,
      problems: [{ row: 4, otherRow: 3 }],
    });
  });

  test('lists those of its companies who are no longer in it, and leaves their access alone', async () => {
    const site = await importSite();
    await site.import(
      'name,company,rfid\nStays,Bau,A1\nLeft,Bau,A2\nRounded,Bau,A3\nTenant,Lift,A4',
    );
    const { missing } = await site.import(
      'name,company,rfid\nStays,bau,A1\nRounded,Bau,1E+12',
      'listMissing=true&skipProblems=true',
    );
    expect(missing).toMatchObject([{ holderName: 'Left' }]);
    expect(await site.present('rfid', 'A2')).toMatchObject({ granted: true });
  });
});

test('an export holds no secret and no formula, and imports again with no change', async () => {
  const site = await importSite();
  await site.import(CLEAN);
  await site.permit('pin', '73916402', {
    holderName: '=HYPERLINK("x")',
    company: '-',
    externalId: '1E+5',
  });
  await site.permit('qr', 'qr-secret-1', {
    holderName: '@two  spaces',
    validTo: '2027-05-01T10:15:30.5Z',
  });
  await site.permit('remote', '12,5;7', { revoked: true, externalId: '1 007' });
  for (const lang of ['en', 'de']) {
    const { bytes, body } = await site.admin.get(
      `/permissions/export?format=csv&lang=${lang}`,
    );
    expect(body).not.toMatch(/73916402|qr-secret|(^|[,;])"?[=+@]/m);
    expect(await site.import(bytes)).toMatchObject({
      ...NOTHING_NEW,
      unchanged: 5,
    });
  }
  const { body: filtered } = await site.admin.get(
    encodeURI('/permissions/export?company=müller bau'),
  );
  expect(
    await site.import(filtered.replace(',17,', ',99,').replace('Süd', 'Ost')),
  ).toMatchObject({ created: 0, updated: 1, unchanged: 0 });
  for (const answer of [
    await site.operator.get('/permissions/export'),
    await site.operator.post('/permissions/import', Buffer.from(CLEAN)),
  ])
    expect(answer.status).toBe(403);
});

test('a file that cannot be read is refused with the way out', async () => {
  const refusals: [string | Buffer, number, RegExp][] = [
    [Buffer.from(CLEAN, 'latin1'), 400, /CSV UTF-8/],
    [Buffer.from(CLEAN, 'utf16le'), 400, /CSV UTF-8/],
    ['', 400, /empty/],
    ['name,rfid\nA,A1\n"B,B1\nC,C1', 400, /quotation mark/],
    ['PK\x03\x04 cut short', 400, /cannot be read/],
    [staffList(20_001), 413, /20,000 rows/],
    [staffList(30_000), 413, /20,000 rows/],
    [
      Buffer.from(
        zipSync(
          { 'xl/sharedStrings.xml': new Uint8Array(101 * 2 ** 20) },
          { level: 1 },
        ),
      ),
      413,
      /unpacked/,
    ],
  ];
  // Only now: packing holds up this process, and with it the backend's connections.
  const site = await importSite();
  for (const [file, status, cause] of refusals)
    expect(await site.send(file), String(cause)).toMatchObject({
      status,
      body: { message: expect.stringMatching(cause) },
    });
  expect((await site.send(CLEAN, 'dryrun=true')).status).toBe(400);
  expect(await site.count()).toBe(0);
});

describe('a long import is all or nothing', () => {
  /** The disk is full from the commit that writes to `table` for the second time. */
  function fillDiskAt(
    site: Awaited<ReturnType<typeof importSite>>,
    table: string,
  ) {
    const { db } = site.backend.context;
    const { commit } = db;
    let seen = 0;
    return vi.spyOn(db, 'commit').mockImplementation(async changes => {
      if (changes.some(change => 'table' in change && change.table === table))
        seen += 1;
      if (seen >= 2)
        throw Object.assign(new Error('full'), { code: 'SQLITE_FULL' });
      return commit(changes);
    });
  }
  const journalOf = (site: Awaited<ReturnType<typeof importSite>>) =>
    site.backend.context.db.read
      .selectFrom('editJournal')
      .selectAll()
      .execute();

  test('interrupted before all rows are noted, it leaves nothing', async () => {
    const site = await importSite();
    const disk = fillDiskAt(site, 'editJournal');
    expect(await site.import(staffList(450))).toMatchObject({
      code: 'database_unavailable',
    });
    disk.mockRestore();
    await site.backend.restart();
    expect(await site.count()).toBe(0);
    expect(await journalOf(site)).toEqual([]);
  });

  test.each(['a restart', 'a minute'])(
    'interrupted later, it is finished after %s',
    async wait => {
      const site = await importSite();
      const disk = fillDiskAt(site, 'permissions');
      expect(await site.import(staffList(250))).toMatchObject({
        code: 'saving_delayed',
      });
      disk.mockRestore();
      await (wait === 'a restart'
        ? site.backend.restart()
        : site.backend.clock.advance(MINUTE));
      await expect.poll(site.count, { timeout: 20_000 }).toBe(250);
      expect(await site.import(staffList(251))).toMatchObject({
        created: 1,
        unchanged: 250,
      });
      expect(await journalOf(site)).toEqual([]);
    },
  );

  test('a read and a lock are answered while it is being saved', async () => {
    const site = await importSite();
    await site.permit('rfid', 'EE01');
    const { db } = site.backend.context;
    const { commit } = db;
    let meanwhile: Promise<unknown[]> | undefined;
    vi.spyOn(db, 'commit').mockImplementation(async changes => {
      await commit(changes);
      if (
        !changes.some(
          change => 'table' in change && change.table === 'permissions',
        )
      )
        return;
      // The import goes on only once both have their answer.
      await (meanwhile ??= (async () => [
        await site.present('rfid', 'EE01'),
        await site.admin.ok.get('/permissions/import/progress'),
        (
          await site.operator.post('/commands', {
            action: 'emergency_lock',
            site: true,
          })
        ).status < 300,
      ])());
    });
    expect(await site.import(staffList(250))).toMatchObject({ created: 250 });
    expect(await meanwhile).toMatchObject([
      { granted: true },
      { step: 'saving' },
      true,
    ]);
  });
});
