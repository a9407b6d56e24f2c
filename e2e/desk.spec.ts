import type { Page } from '@playwright/test';
import {
  button,
  confirm,
  field,
  pin,
  pressByKeyboard,
  question,
} from './steps/app';
import {
  barrierPlan,
  DESKTOP,
  expect,
  PHONE,
  screenshot,
  signIn,
  TABLET,
  test as base,
  type Site,
} from './support';

const plan = {
  hubs: [
    {
      name: 'Main hub',
      barriers: [
        barrierPlan('Lorry gate', 0, { type: 'gate', camera: true }),
        barrierPlan('North gate', 1),
        barrierPlan('Warehouse door', 4, { type: 'door' }),
      ],
    },
  ],
};

const test = base.extend({
  site: async ({ startSite }, use) => use(await startSite({ plan })),
});

const needs = (page: Page) => page.getByRole('region', { name: 'Needs you' });
const card = (page: Page, plate: string) =>
  page.getByRole('group', { name: new RegExp(`^${plate} was denied`) });
const arrive = (site: Site, value: string, barrier = 'Lorry gate') =>
  site.present(barrier, {
    method: 'anpr',
    direction: 'in',
    value,
    vehicleClass: 'truck',
  });
const history = async (site: Site) =>
  (await site.admin.ok.get('/movements')).items;

test('a denied lorry is seen and let in with two taps, and the question closes at the other desk', async ({
  page,
  otherPage,
  site,
}) => {
  await site.admin.ok.post('/permissions', {
    holderName: 'Haulier 7',
    holderKind: 'vehicle',
    credentials: [{ method: 'plate', value: 'PL-WX-4427' }],
    targets: [site.barrier('Lorry gate').id],
    validFrom: '2020-01-01T00:00:00Z',
  });
  await page.setViewportSize(PHONE);
  await signIn(page, site);
  await otherPage.setViewportSize(DESKTOP);
  await signIn(otherPage, site, 'admin');

  await arrive(site, 'PL-WX-4472');
  const lorry = card(page, 'PL-WX-4472');
  await expect(lorry).toContainText('Unknown plate');
  await expect(lorry).toContainText('Close to PL-WX-4427, Haulier 7');
  await expect(lorry).toContainText(/waiting 0:\d\d/);
  await expect(lorry.getByRole('img', { name: /camera saw/ })).toBeAttached();
  await expect(button(lorry, /^Admit today/)).toHaveCount(0);
  await expect(pin(page, 'Lorry gate')).toHaveAccessibleName(/was denied/);
  site.machine('Warehouse door').forceOpen();
  await expect(needs(otherPage)).toContainText('Still open');
  await screenshot(page, 'desk', [PHONE, TABLET, DESKTOP]);

  await button(otherPage, 'Let in: PL-WX-4472').click();
  await expect(question(otherPage)).toContainText(/Taken \d+ s ago/);
  await screenshot(otherPage, 'desk-question', [DESKTOP]);
  await button(lorry, 'Let in: PL-WX-4472').click();
  await confirm(page, 'Let in');

  await expect.poll(() => site.machine('Lorry gate').position).toBe('open');
  await expect(question(otherPage)).toBeHidden();
  await expect(card(otherPage, 'PL-WX-4472')).toBeHidden();
  await expect(pin(page, 'Lorry gate')).not.toHaveAccessibleName(/was denied/);
  const grants = (await history(site)).filter(
    (each: { result: string }) => each.result === 'granted',
  );
  expect(grants).toMatchObject([
    { plate: 'PL-WX-4472', denialId: expect.any(String) },
  ]);
});

test('by keyboard a lorry is let in, and no card moves under the pointer when another desk answers', async ({
  page,
  site,
}) => {
  await signIn(page, site);
  await arrive(site, 'HB-CT-88', 'North gate');
  await arrive(site, 'PL-WX-4472');
  const letIn = button(page, 'Let in: PL-WX-4472');
  await letIn.hover();
  const place = await letIn.boundingBox();

  const [first] = (await site.admin.ok.get('/denials')).items;
  await site.admin.ok.post(`/denials/${first.id}/turn-away`, {});
  await expect(needs(page)).toContainText('No longer needs you');
  await arrive(site, 'K-LM-512', 'North gate');
  await expect(card(page, 'PL-WX-4472')).toContainText(
    /waiting 0:0[4-9]|0:[1-5]\d/,
  );
  await expect(card(page, 'K-LM-512')).toBeVisible();
  expect(await letIn.boundingBox()).toEqual(place);
  await page.mouse.move(300, 500);
  await expect(needs(page)).not.toContainText('No longer needs you');

  await pressByKeyboard(page, letIn);
  await pressByKeyboard(page, button(question(page), 'Let in'));
  await expect.poll(() => site.machine('Lorry gate').position).toBe('open');
});

test('from another screen, an admin mutes the chime, turns one away, blocks one and admits one for today', async ({
  page,
  site,
}) => {
  await page.setViewportSize(PHONE);
  await signIn(page, site, 'admin', { path: 'history' });
  for (const plate of ['HB-CT-88', 'K-LM-512', 'PL-WX-4472'])
    await arrive(site, plate);
  await expect(button(page, '3 things need you')).toBeVisible();
  await screenshot(page, 'desk-badge', [PHONE]);
  await button(page, '3 things need you').click();
  await button(page, 'Mute the chime').click();
  await expect(button(page, 'Unmute the chime')).toBeVisible();
  await screenshot(page, 'desk-sheet', [PHONE]);

  await button(page, 'Turn away: HB-CT-88').click();
  await field(page, 'Note (optional)').fill('No delivery note');
  await confirm(page, 'Turn away');
  await expect(card(page, 'HB-CT-88')).toBeHidden();

  await button(card(page, 'K-LM-512'), /^Block/).click();
  await question(page).getByLabel('Reason').fill('Rammed the boom');
  await confirm(page, 'Block');
  await expect(card(page, 'K-LM-512')).toBeHidden();

  await button(page, 'Admit today: PL-WX-4472').click();
  await field(page, 'Holder').fill('Haulier 8');
  await confirm(page, 'Admit and open');
  await expect.poll(() => site.machine('Lorry gate').position).toBe('open');
  expect(await arrive(site, 'PL-WX-4472')).toBe(true);

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(
    button(page, /^HB-CT-88.*No delivery note.*Turned away by/),
  ).toBeVisible();
});

test('on a phone a card stays until the user turns it, and the heading names the most urgent of the others', async ({
  page,
  site,
}) => {
  await page.setViewportSize(PHONE);
  await signIn(page, site);
  site.machine('Warehouse door').forceOpen();
  const acknowledge = button(needs(page), /^Acknowledge: Warehouse door/);
  await expect(acknowledge).toBeVisible();
  const place = await acknowledge.boundingBox();

  await arrive(site, 'PL-WX-4472');
  await expect(needs(page)).toContainText('Next: Denied at Lorry gate');
  site.machine('North gate').setFire(true);
  await expect(needs(page)).toContainText('Next: Fire');
  expect(await acknowledge.boundingBox()).toEqual(place);

  await button(page, 'Show the next card').click();
  await expect(button(needs(page), 'Start roll call')).toHaveCount(1);
  await button(page, 'Show the next card').click();
  await expect(card(page, 'PL-WX-4472')).toBeVisible();

  await button(page, 'Menu').click();
  await button(page.getByRole('dialog'), 'Start roll call').click();
  await expect(button(page, 'End roll call')).toBeVisible();
});

test('an upright tablet keeps its width for the site, marks a forced door for every role, and enlarges a picture', async ({
  page,
  otherPage,
  site,
}) => {
  await page.setViewportSize(TABLET);
  await signIn(page, site);
  await arrive(site, 'PL-WX-4472');
  await button(page, 'Enlarge the picture').click();
  const enlarged = page.getByRole('dialog', { name: /camera saw/ });
  const picture = await enlarged
    .getByRole('img', { name: /camera saw/ })
    .boundingBox();
  expect(picture!.width).toBe(TABLET.width);
  expect(picture!.height).toBeGreaterThan(TABLET.height / 2);
  await page.keyboard.press('Escape');
  await expect(enlarged).toBeHidden();
  expect((await needs(page).boundingBox())!.y).toBeGreaterThan(
    TABLET.height / 2,
  );

  site.machine('Warehouse door').forceOpen();
  const door = pin(page, 'Warehouse door');
  await expect(door).toHaveAccessibleName(/forced open/);
  await signIn(otherPage, site, 'viewer');
  const viewersDoor = pin(otherPage, 'Warehouse door');
  await expect(viewersDoor).toHaveAccessibleName(/forced open/);
  await button(page, 'Show the next card').click();
  await button(needs(page), /^Acknowledge: Warehouse door/).click();
  await expect(door).not.toHaveAccessibleName(/forced open/);
  await expect(viewersDoor).not.toHaveAccessibleName(/forced open/);
});

test('on a phone a lorry behind another card is let in with two taps', async ({
  page,
  site,
}) => {
  await page.setViewportSize(PHONE);
  await signIn(page, site);
  await arrive(site, 'HB-CT-88', 'North gate');
  const first = button(page, 'Let in: HB-CT-88');
  await expect(first).toBeVisible();
  const place = await first.boundingBox();

  await arrive(site, 'PL-WX-4472');
  const second = button(page, 'Let in: PL-WX-4472');
  await expect(second).toBeVisible();
  expect(await first.boundingBox()).toEqual(place);
  await screenshot(page, 'desk-behind', [PHONE]);
  await second.click();
  await expect(question(page)).toContainText('PL-WX-4472 in at Lorry gate?');
  await confirm(page, 'Let in');

  await expect
    .poll(async () => (await history(site))[0])
    .toMatchObject({ result: 'granted', plate: 'PL-WX-4472' });
  expect(site.machine('North gate').position).toBe('closed');
});

test("on a phone a denial's toast keeps clear of an open sheet, and a reload does not repeat it", async ({
  page,
  site,
}) => {
  await page.setViewportSize(PHONE);
  await signIn(page, site);
  await pin(page, 'North gate').click();
  const sheet = page.getByRole('dialog', { name: 'North gate' });
  await expect(button(sheet, 'Open')).toBeVisible();
  await arrive(site, 'HB-CT-88');
  await expect(button(page, '1 thing needs you')).toBeVisible();

  await page.reload();
  await expect(button(page, '1 thing needs you')).toBeVisible();
  await expect(button(sheet, 'Open')).toBeVisible();
  expect(await page.getByTestId('toast').count()).toBe(0);

  // Watched from within the page, as a toast lasts only a few seconds.
  const clear = page.waitForFunction(() => {
    const [toast, dialog] = ['[data-testid=toast]', '[role=dialog]'].map(each =>
      document.querySelector(each)?.getBoundingClientRect(),
    );
    return toast && dialog && toast.top >= 0 && toast.bottom <= dialog.top;
  });
  await arrive(site, 'PL-WX-4472');
  await clear;
  await screenshot(page, 'desk-toast', [PHONE, TABLET]);
});
