import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import { v7 } from 'uuid';
import {
  addDays,
  clockTimeOf,
  dayBounds,
  siteDateOf,
} from '../domain/siteTime';
import { HOUR, toIso } from '../domain/time';
import {
  DESKTOP,
  expect,
  expectAccessible,
  NETWORK_ERRORS,
  PHONE,
  screenshot,
  signIn,
  type Site,
  TABLET,
  test,
} from './support';

const ZONE = 'Europe/Berlin';

function permit(
  site: Site,
  holderName: string,
  method: string,
  value: string,
  more: object = {},
) {
  return site.admin.ok.post('/permissions', {
    holderName,
    holderKind: method === 'plate' ? 'vehicle' : 'person',
    credentials: [{ method, value }],
    targets: [site.group('Perimeter').id],
    validFrom: '2020-01-01T00:00:00Z',
    ...more,
  });
}

/** A read some hours ago, through the real decision. */
function readEarlier(
  site: Site,
  barrier: string,
  method: 'anpr' | 'rfid',
  value: string,
  hoursAgo = 0,
) {
  const read = {
    id: v7(),
    method,
    value,
    direction: 'in',
    vehicleClass: null,
  } as const;
  return site.services.access.decide(
    site.barrier(barrier),
    read,
    site.clock.now() - hoursAgo * HOUR,
  );
}

function rows(page: Page, name = /Granted: |Denied: |Opened by/) {
  return page.getByRole('button', { name });
}

async function choose(page: Page, filter: string, option: string) {
  await page.getByRole('button', { name: filter, exact: true }).click();
  await page
    .getByRole('dialog', { name: filter })
    .getByText(option, { exact: true })
    .click();
}

/** Where a row is once the list has stopped scrolling. */
async function restingPlace(row: Locator) {
  await (await row.elementHandle())!.waitForElementState('stable');
  return row.boundingBox();
}

test('a driver a day early is denied, the desk sees why and opens once', async ({
  page,
  site,
}) => {
  const tomorrow = dayBounds(
    addDays(siteDateOf(site.clock.now(), ZONE), 1),
    ZONE,
  );
  await permit(site, 'Delivery van 4', 'plate', 'B-XY-123', {
    validFrom: toIso(tomorrow.start),
    validTo: toIso(tomorrow.end),
  });
  await page.setViewportSize(PHONE);
  await signIn(page, site, 'operator', { path: 'history' });
  await expect(page.getByText('No movements yet')).toBeVisible();
  await expect(page.getByText(/History is kept since/)).toBeVisible();
  await screenshot(page, 'history-empty');

  await site.present('North gate', {
    method: 'anpr',
    value: 'BXY123',
    direction: 'in',
  });
  await rows(
    page,
    /^B-XY-123.*North gate · In · Plate, Denied: outside validity/,
  ).click();
  const why = page.getByRole('dialog', { name: 'Why B-XY-123 was denied' });
  await expect(
    why
      .getByRole('listitem')
      .filter({ has: page.getByRole('img', { name: 'Failed' }) }),
  ).toHaveText(/Outside validity.*Starts .*, 00:00/);
  await expect(why.getByText('Plate read as BXY123')).toBeVisible();
  await expect(why.getByText('Through group Perimeter')).toBeVisible();
  await expect(
    why.getByRole('button', { name: 'Edit permission' }),
  ).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, 'history-why');

  await why.getByRole('button', { name: 'Open once' }).click();
  await page
    .getByRole('dialog', { name: 'Open North gate?' })
    .getByRole('button', { name: 'Open', exact: true })
    .click();
  await expect.poll(() => site.barrier('North gate').state).toBe('open');
  await why
    .getByRole('button', { name: 'All movements of Delivery van 4' })
    .click();
  await expect(
    page.getByRole('button', { name: 'Remove the filter for Delivery van 4' }),
  ).toBeVisible();
  await expect(rows(page)).toHaveCount(2);
  await page.goBack();
  await expect(rows(page).first()).toHaveAccessibleName(
    /^B-XY-123.*North gate · In · App, Opened by operator.*by Desk 2/,
  );
});

test('an admin turns an unknown plate into a permission, after seeing its near match', async ({
  page,
  site,
}) => {
  await permit(site, 'Tanker 2', 'plate', 'HH-KL-105');
  await readEarlier(site, 'North gate', 'anpr', 'HH-KL-IO5');
  await signIn(page, site, 'admin', { path: 'history' });
  await rows(page).click();
  await expect(page.getByText(/Near match: HH-KL-105, Tanker 2/)).toBeVisible();
  await screenshot(page, 'history-near-match');
  await page.getByRole('button', { name: 'Create permission' }).click();
  await expect(page.getByRole('textbox', { name: /plate/i })).toHaveValue(
    'HH-KL-IO5',
  );
});

test('filters and search narrow the list, and the export follows them', async ({
  page,
  site,
}) => {
  await permit(site, 'Delivery van 4', 'plate', 'B-XY-123');
  await permit(
    site,
    'Night shift badge 12 of the Łódź cold store and its subcontractors',
    'rfid',
    '040BA906',
  );
  await readEarlier(site, 'North gate', 'anpr', 'BXY123', 72);
  await readEarlier(site, 'Lobby door', 'rfid', '040BA906', 48);
  await readEarlier(site, 'South gate', 'rfid', '040BA906', 48);
  await readEarlier(site, 'South gate', 'anpr', 'BXY123');
  await readEarlier(site, 'North gate', 'anpr', 'M-AB-77');
  await signIn(page, site, 'viewer', { path: 'history' });
  await expect(rows(page)).toHaveCount(5);
  await expect(
    page.getByRole('button', { name: 'Would this get in?' }),
  ).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, 'history', [PHONE, TABLET, DESKTOP]);

  await choose(page, 'Group', 'Perimeter');
  await expect(rows(page)).toHaveCount(4);
  await page.getByRole('searchbox').fill('b xy');
  await expect(rows(page)).toHaveCount(2);
  expect(page.url()).not.toMatch(/xy/i);
  await page.getByRole('button', { name: 'Date', exact: true }).click();
  await screenshot(page, 'history-dates');
  await page.getByRole('button', { name: 'Today', exact: true }).click();
  await expect(rows(page)).toHaveText([/South gate.*B-XY-123/]);

  await page.getByRole('button', { name: 'Export', exact: true }).click();
  await screenshot(page, 'history-export');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const lines = readFileSync(await (await download).path(), 'utf8')
    .trim()
    .split('\r\n');
  expect(lines.slice(1)).toEqual([
    expect.stringContaining(
      'South gate,in,anpr,granted,valid permission,Delivery van 4,B-XY-123',
    ),
  ]);

  await choose(page, 'Result', 'Denied');
  await expect(page.getByText('No movements match')).toBeVisible();
  // All but the search comes back.
  await page.reload();
  await expect(rows(page)).toHaveText([/North gate.*M-AB-77/]);
  await page.getByRole('searchbox').fill('b xy');
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(rows(page)).toHaveCount(5);

  await page.goto(`${site.url}/app/history?groupId=${v7()}`);
  await page.getByRole('button', { name: 'Group: Deleted group' }).click();
  await page.getByText('All', { exact: true }).click();
  await expect(rows(page)).toHaveCount(5);
});

test('an admin finds half a plate at a deleted barrier by the time of day, and the export says so', async ({
  page,
  site,
}) => {
  await readEarlier(site, 'South gate', 'anpr', 'M-AB-771', 24);
  await readEarlier(site, 'South gate', 'anpr', 'M-AB-772', 12);
  await readEarlier(site, 'South gate', 'anpr', 'K-XY-10', 24);
  await readEarlier(site, 'North gate', 'anpr', 'M-AB-773', 24);
  await site.admin.ok.delete(`/barriers/${site.barrier('South gate').id}`);
  await signIn(page, site, 'admin', { path: 'history' });
  await choose(page, 'Barrier', 'South gate (deleted)');
  await page.getByRole('searchbox').fill('b 77');
  await expect(rows(page)).toHaveText([/M-AB-772/, /M-AB-771/]);

  const [from, to] = [-2, 2].map(hours =>
    clockTimeOf(site.clock.now() + hours * HOUR, ZONE),
  );
  await page.getByRole('button', { name: 'Time of day' }).click();
  await page.getByLabel('From', { exact: true }).fill(from!);
  await page.getByLabel('Until', { exact: true }).fill(to!);
  await expectAccessible(page);
  await screenshot(page, 'history-hours', [PHONE, DESKTOP]);
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(rows(page)).toHaveText([/M-AB-771/]);
  await screenshot(page, 'history-filtered', [PHONE, DESKTOP]);

  await page.getByRole('button', { name: 'Export', exact: true }).click();
  await expect(
    page.getByText(`${from}–${to} · South gate (deleted) · "b 77"`),
  ).toBeVisible();
  await screenshot(page, 'history-filtered-export', [PHONE]);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  expect((await download).suggestedFilename()).toContain(
    'south-gate-deleted-b-77-kept-since',
  );
});

test('scrolling reaches every row once, and arrivals wait while one reads', async ({
  page,
  site,
}) => {
  const count = 120;
  await Promise.all(
    Array.from({ length: count }, (_, n) =>
      readEarlier(site, 'North gate', 'anpr', `M-AB-${n}`, 1 + n / 2),
    ),
  );
  // As on a machine that is too busy ever to be idle.
  await page.addInitScript(() => {
    window.requestIdleCallback = () => 1;
  });
  await page.setViewportSize(DESKTOP);
  await signIn(page, site, 'operator', { path: 'history' });
  // The spinner below the last row stays for as long as the list is open, so no script may turn it.
  await expect(rows(page, /^M-AB-0,/)).toBeVisible();
  const redraws = await page
    .getByRole('progressbar')
    .evaluate(async spinner => {
      let changes = 0;
      new MutationObserver(() => changes++).observe(spinner, {
        subtree: true,
        attributes: true,
      });
      for (let frame = 0; frame < 10; frame++)
        await new Promise(requestAnimationFrame);
      return changes;
    });
  expect(redraws).toBe(0);
  await rows(page, /^M-AB-5,/).hover();
  await page.mouse.wheel(0, 400);
  const reading = rows(page, /^M-AB-15,/);
  await expect(reading).toBeInViewport();
  await expect(rows(page, /^M-AB-0,/)).not.toBeInViewport();
  const place = await restingPlace(reading);

  await readEarlier(site, 'North gate', 'anpr', 'K-NEW-1');
  const arrivals = page.getByRole('button', { name: '1 new movement' });
  await expect(arrivals).toBeVisible();
  expect(await reading.boundingBox()).toEqual(place);
  await screenshot(page, 'history-arrivals', [DESKTOP]);

  const seen = new Set<string>();
  await expect(async () => {
    const plates = await page
      .getByText(/^M-AB-\d+$/)
      .filter({ visible: true })
      .allTextContents();
    expect(new Set(plates).size).toBe(plates.length);
    plates.forEach(plate => seen.add(plate));
    await page.mouse.wheel(0, 700);
    expect([...seen]).toEqual(
      Array.from({ length: count }, (_, n) => `M-AB-${n}`),
    );
  }).toPass({ intervals: [100], timeout: 30_000 });

  await arrivals.click();
  await expect(rows(page).first()).toHaveAccessibleName(/^K-NEW-1,/);
});

test('a link that drops and returns moves no row under the reader, and loses none', async ({
  page,
  site,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(NETWORK_ERRORS);
  const readMany = (count: number, prefix: string, hoursAgo: number) =>
    Promise.all(
      Array.from({ length: count }, (_, n) =>
        readEarlier(site, 'North gate', 'anpr', prefix + n, hoursAgo + n / 100),
      ),
    );
  await readMany(60, 'M-AB-', 2);
  await page.setViewportSize(DESKTOP);
  await signIn(page, site, 'operator', { path: 'history' });
  await rows(page, /^M-AB-5,/).hover();
  await page.mouse.wheel(0, 400);
  await expect(rows(page, /^M-AB-0,/)).not.toBeInViewport();
  const reading = rows(page, /^M-AB-15,/);
  const place = await restingPlace(reading);

  site.liveLink.set('dropped');
  await expect(page.getByText(/No live link/)).toBeVisible();
  await readMany(3, 'K-NEW-', 0);
  site.liveLink.set('up');
  await expect(page.getByText(/No live link/)).toBeHidden({ timeout: 15_000 });
  await expect(
    page.getByRole('button', { name: 'Show the newest' }),
  ).toBeVisible();
  expect(await restingPlace(reading)).toEqual(place);
  await screenshot(page, 'history-behind', [DESKTOP]);

  await page.getByRole('button', { name: 'Show the newest' }).click();
  await expect(rows(page).first()).toHaveAccessibleName(/^K-NEW-0,/);
  await expect(rows(page).nth(3)).toHaveAccessibleName(/^M-AB-0,/);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(rows(page, /^M-AB-59,/)).toBeVisible({ timeout: 300 });
  }).toPass({ timeout: 15_000 });
});

test('"would this get in?" explains and records nothing, and the activity tab shows who changed what', async ({
  page,
  site,
}) => {
  const { id } = await permit(site, 'Pool car 2', 'plate', 'B-XY-123');
  await site.admin.ok.put(`/permissions/${id}`, {
    revoked: true,
    validTo: '2031-01-01T00:00:00Z',
    targets: [site.group('Perimeter').id, site.barrier('Lobby door').id],
  });
  await site.operator.ok.post('/commands', {
    action: 'lock',
    barrierId: site.barrier('South gate').id,
    note: 'spill',
  });
  await signIn(page, site, 'admin', {
    path: `history?barrierId=${site.barrier('North gate').id}`,
  });
  await page.getByRole('button', { name: 'Would this get in?' }).click();
  await page.getByRole('button', { name: 'Check', exact: true }).click();
  await expect(page.getByText('Enter a value')).toBeVisible();
  await page.getByLabel('Licence plate').fill('b xy 123');
  await expectAccessible(page);
  await screenshot(page, 'access-check');
  await page.getByRole('button', { name: 'Check', exact: true }).click();
  await expect(
    page
      .getByRole('dialog', { name: 'It would be denied: revoked' })
      .getByText('The whole permission was revoked'),
  ).toBeVisible();
  await screenshot(page, 'access-answer');
  expect((await site.admin.ok.get('/movements')).items).toEqual([]);

  await page.goto(`${site.url}/app/history?tab=activity`);
  await expect(page.getByText('South gate · by Desk 2 · spill')).toBeVisible();
  await expect(page.getByText('Revoked: no → yes')).toBeVisible();
  await expect(
    page.getByText('Barriers and groups: added Lobby door'),
  ).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'activity');
  await choose(page, 'Kind', 'Commands');
  await expect(page.getByText('Permission changed')).toHaveCount(0);
  await expect(page.getByText('Confirmed by the controller')).toBeVisible();
});

test('the panel beside the map shows movements as they happen', async ({
  page,
  site,
}) => {
  await permit(site, 'Night shift badge 12', 'rfid', '040BA906');
  await page.setViewportSize(DESKTOP);
  await signIn(page, site, 'operator');
  const panel = page.getByRole('region', { name: 'Live movements' });
  await expect(panel.getByText('No movements yet')).toBeVisible();
  await site.present('South gate', {
    method: 'rfid',
    value: '04:0b:a9:06',
    direction: 'in',
  });
  await readEarlier(site, 'North gate', 'anpr', 'M-AB-77');
  await expect(
    panel.getByRole('button', { name: /^M-AB-77.*Denied: unknown credential/ }),
  ).toBeVisible();
  await screenshot(page, 'live-movements', [DESKTOP]);
  await panel
    .getByRole('button', {
      name: /^Night shift badge 12.*Granted: valid permission/,
    })
    .click();
  await expect(
    page.getByRole('dialog', {
      name: 'Why Night shift badge 12 was let through',
    }),
  ).toBeVisible();
});

test('in German, a grant that the hub did not carry out turns into a denial while it is open', async ({
  page,
  site,
}) => {
  await permit(site, 'Spätschicht Ausweis 12', 'rfid', '040BA906');
  await readEarlier(site, 'North gate', 'rfid', '040BA906');
  await signIn(page, site, 'admin', { path: 'history', language: 'de' });
  await rows(page, /Gewährt: gültige Berechtigung/).click();
  await expect(page.getByText('Über die Gruppe Perimeter')).toBeVisible();

  const [{ id }] = (await site.admin.ok.get('/movements')).items;
  const report = {
    id,
    at: null,
    method: 'rfid',
    direction: 'in',
    result: 'denied',
    reasonCode: 'device_fault',
    value: null,
  } as const;
  await site.services.access.recordEvent(site.barrier('North gate'), report);
  await expect(page.getByText('Gewährt, aber nicht ausgeführt')).toBeVisible();
  await screenshot(page, 'history-undelivered-de', [PHONE, DESKTOP]);
  await page.keyboard.press('Escape');
  await expect(rows(page, /Spätschicht/)).toHaveAccessibleName(
    /Nicht ausgeführt: Gerätestörung/,
  );
  await screenshot(page, 'history-de', [PHONE, TABLET]);
});

test("the values of an edit are in the reader's language, and typed text stays as typed", async ({
  page,
  site,
}) => {
  const { put, post } = site.admin.ok;
  const { id } = await permit(site, 'Van 4', 'plate', 'B-XY-123');
  await put(`/permissions/${id}`, {
    holderName: 'true',
    vehicleClass: 'truck',
    credentials: [{ method: 'plate', value: 'B-XY-124' }],
    weeklyWindows: [1, 2, 3].map(day => ({
      day,
      start: '07:00',
      end: '24:00',
    })),
  });
  const door = `/barriers/${site.barrier('Lobby door').id}`;
  const lamp = { name: 'lamp', label: 'Hoflicht', kind: 'latch' };
  await put(door, {
    type: 'gate',
    panicTarget: { site: true },
    night: { from: 'sunset', to: '06:00' },
    outputs: [lamp],
  });
  await put(door, {
    panicTarget: { groupId: site.group('Perimeter').id },
    outputs: [{ ...lamp, inEmergency: 'on' }],
  });
  const schedule = await post('/schedules', {
    name: 'Werktage',
    timezone: ZONE,
    windows: [],
    exceptions: [],
  });
  await put(`/schedules/${schedule.id}`, {
    exceptions: [{ date: '2030-12-24', mode: 'access_only' }],
  });
  await put(`/users/${site.viewer.id}`, { role: 'service' });

  await signIn(page, site, 'admin', {
    path: 'history?tab=activity&kind=edit',
    language: 'de',
  });
  await expect(page.getByText(/→|entfernt|hinzugefügt/)).toHaveText([
    'Rolle: Betrachter → Service',
    'Ausnahmen: 24. Dez. 2030 (Nur mit Berechtigung) hinzugefügt',
    'Paniktaster sperrt: Gesamter Standort → Perimeter',
    'Hoflicht, bei Notfallsperre: Unverändert → Immer ein',
    'Typ: Tür → Tor',
    'Paniktaster sperrt: (leer) → Gesamter Standort',
    'Nacht, von: (leer) → Sonnenuntergang',
    'Nacht, bis: (leer) → 06:00',
    'Ausgänge: Hoflicht hinzugefügt',
    'Inhaber: Van 4 → true',
    'Zugangsmittel: Kennzeichen B-XY-123 entfernt',
    'Zugangsmittel: Kennzeichen B-XY-124 hinzugefügt',
    'Wochenfenster: Mo.–Mi. 07:00–24:00 hinzugefügt',
    'Fahrzeugklasse: (leer) → Lkw',
    'Zugangsmittel: Kennzeichen B-XY-123 hinzugefügt',
    'Anlagen und Gruppen: Perimeter hinzugefügt',
  ]);
  await expect(page.getByText('Art: Fahrzeug')).toBeVisible();
});
