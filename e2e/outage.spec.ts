import { button } from './steps/app';
import {
  DESKTOP,
  expect,
  expectAccessible,
  PHONE,
  screenshot,
  signIn,
  test,
  type Site,
} from './support';
import { openDetail } from './map/steps';

async function loseLink(site: Site, name: string) {
  await expect
    .poll(async () => {
      const { items } = await site.admin.ok.get('/controllers');
      return items.every(({ copy }: any) => copy?.upToDate);
    })
    .toBe(true);
  site.hub(name).faults.cut = true;
  await site.clock.skip(61_000);
}

test('an offline barrier says what its hub does, and a revocation says whom it has not reached until it has', async ({
  page,
  site,
}) => {
  const barrierId = site.barrier('Depot barrier').id;
  const { id } = await site.admin.ok.post('/permissions', {
    holderName: 'Delivery van 3',
    holderKind: 'vehicle',
    credentials: [{ method: 'plate', value: 'HH-LP-403' }],
    targets: [barrierId],
    validFrom: '2020-01-01T00:00:00Z',
  });
  await expect
    .poll(
      async () => (await site.admin.ok.get(`/permissions/${id}/reach`)).missing,
    )
    .toEqual([]);
  await loseLink(site, 'Depot hub');
  await site.admin.ok.put(`/permissions/${id}`, { revoked: true });
  await site.present('Depot barrier', {
    method: 'anpr',
    direction: 'in',
    value: 'HH-LP-403',
  });

  await page.setViewportSize(PHONE);
  await signIn(page, site);
  const detail = await openDetail(page, 'Depot barrier');
  await expect(detail).toContainText('The hub is set to work alone');
  await expect(detail).toContainText(
    'It does not know that 1 permission was revoked since.',
  );
  await screenshot(page, 'offline-barrier');
  await button(detail, 'Which?').click();
  await expectAccessible(page);
  await detail.getByRole('button', { name: /Delivery van 3/ }).click();

  const reach = page.getByText(/Reached 1 of 2 hubs\. Not yet: Depot hub/);
  await expect(reach).toBeVisible();
  await screenshot(page, 'revocation-not-reached');
  site.hub('Depot hub').faults.cut = false;
  await site.clock.skip(6000);
  await expect(reach).toBeHidden();

  await page.goto(`${site.url}/app/history`);
  await page
    .getByRole('button', { name: /HH-LP-403.*Decided by the hub/ })
    .click();
  await expect(
    page.getByText('the hub decided from its own copy'),
  ).toBeVisible();
  await screenshot(page, 'decided-by-hub');
});

test('after a panic press in an outage the desk locks the rest, and is told who has not heard', async ({
  page,
  site,
}) => {
  await site.admin.ok.put(`/barriers/${site.barrier('Depot barrier').id}`, {
    panicTarget: { site: true },
  });
  await loseLink(site, 'Depot hub');
  site.machine('Depot barrier').setPanic(true);
  await site.clock.skip(20_000);
  site.hub('Main hub').faults.cut = true;
  site.hub('Depot hub').faults.cut = false;
  await site.clock.skip(10_000);

  await page.setViewportSize(DESKTOP);
  await signIn(page, site);
  await page.getByRole('button', { name: /Emergency lock: part of/ }).click();
  await expect(
    page.getByText(
      /it locked only its own barriers\. Not locked: .* and 3 more/,
    ),
  ).toBeVisible();
  await screenshot(page, 'lock-partial');
  await button(page, 'Lock the rest').click();
  await button(
    page.getByRole('dialog', { name: /^Lock all of/ }),
    'Lock the rest',
  ).click();
  await expect(
    page.getByText(/permitted holders may still get in there/),
  ).toBeVisible();
  await expect(button(page, 'Lock the rest')).toBeHidden();
  await screenshot(page, 'lock-not-heard');
});

test('an admin declines the map’s offer for one barrier that only lets out, accepts it for another, and lets its open windows start', async ({
  page,
  site,
}) => {
  const path = `/barriers/${site.barrier('North gate').id}`;
  await site.admin.ok.put(`/barriers/${site.barrier('Depot barrier').id}`, {
    whenOffline: 'exit_only',
  });
  await signIn(page, site, 'admin');
  const offer = page.getByText('1 barrier lets nobody in');
  await expect(offer).toBeVisible();
  await button(page, 'No thanks').click();
  await expect(offer).toBeHidden();
  await site.admin.ok.put(path, { whenOffline: 'exit_only' });
  await page.reload();
  await expect(offer).toBeVisible();
  await screenshot(page, 'offline-offer');
  await button(page, 'Keep working with no link').click();
  await button(
    page.getByRole('dialog', { name: 'Switch 1 barrier?' }),
    'Switch',
  ).click();
  await expect(offer).toBeHidden();

  await page.goto(
    `${site.url}/app/barrier-form/${site.barrier('North gate').id}`,
  );
  await page.getByRole('switch', { name: 'Start open windows' }).click();
  await screenshot(page, 'offline-choices');
  await button(page, 'Save').click();
  await expect
    .poll(() => site.admin.ok.get(path))
    .toMatchObject({ whenOffline: 'permissions', opensWindowsOffline: true });
});
