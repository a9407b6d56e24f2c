import { button, pin } from '../steps/app';
import {
  expect,
  expectAccessible,
  NETWORK_ERRORS,
  signIn,
  test,
} from '../support';
import { command, openDetail } from './steps';

test('the phone is offline when Open is confirmed, and online a minute later: nothing is sent', async ({
  page,
  context,
  site,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(NETWORK_ERRORS);
  await signIn(page, site);
  const detail = await openDetail(page, 'North gate');
  const attempts: string[] = [];
  await page.route('**/commands', route => {
    attempts.push(route.request().method());
    return route.abort('internetdisconnected');
  });
  await command(page, 'Open', 'North gate');
  await expect(detail.getByRole('status')).toContainText(
    'The command is not sent again',
  );

  await context.setOffline(true);
  site.liveLink.set('dropped');
  await expect(button(detail, 'Open')).toBeDisabled();
  await site.clock.skip(60_000);
  site.liveLink.set('up');
  await context.setOffline(false);
  await expect(button(detail, 'Open')).toBeEnabled();

  expect(attempts).toEqual(['POST']);
  expect(site.machine('North gate').position).toBe('closed');
});

test('an Open that is stuck in the network for a minute moves nothing when it arrives', async ({
  page,
  site,
}) => {
  await signIn(page, site);
  const detail = await openDetail(page, 'North gate');
  await page.route('**/commands', async route => {
    await site.clock.skip(60_000);
    await route.continue();
  });
  await command(page, 'Open', 'North gate');
  await expect(detail.getByRole('status')).toContainText('arrived too late');
  expect(site.machine('North gate').position).toBe('closed');
});

test('a hub that is silent shows a sign, and after 61 s is offline, last seen closed, and no commands', async ({
  page,
  site,
}) => {
  await signIn(page, site);
  const detail = await openDetail(page, 'Depot barrier');
  await button(detail, 'Open').click();
  await expectAccessible(page);
  site.hub('Depot hub').faults.silent = true;
  await site.clock.skip(20_000);
  await expect(
    page.getByLabel('Depot barrier, Closed, controller not answering'),
  ).toBeVisible();
  await site.clock.skip(41_000);

  const question = page.getByRole('dialog', { name: 'Open Depot barrier?' });
  await expect(button(question, 'Open')).toBeDisabled();
  await button(question, 'Cancel').click();
  await expect(pin(page, 'Depot barrier', 'Offline')).toBeVisible();
  await expect(detail).toContainText(/Offline, last seen closed at \d\d:\d\d/);
  await expect(
    detail.getByRole('group', { name: 'Last seen: Closed' }),
  ).toBeVisible();
  for (const word of ['Open', 'Close', 'Lock'])
    await expect(button(detail, word)).toBeDisabled();
});
