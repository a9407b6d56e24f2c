import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import { startInbox } from '../demo/inbox';
import { button, confirm, field, fromMenu, heading, link } from './steps/app';
import { expect, expectAccessible, screenshot, signIn, test } from './support';

const card = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true });

const row = (page: Page, start: string) =>
  page.getByRole('button').filter({ hasText: new RegExp(`^${start}`) });

test('a fault shows on the bell, is acknowledged, and moves to the archive when it ends', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'service', { path: 'alerts' });
  await expect(page.getByText('No alerts')).toBeVisible();
  await screenshot(page, 'alerts-empty');
  await button(page, 'Back').click();

  site.machine('South gate').setFault('Motor overheated');
  await site.operator.ok.post('/commands', {
    action: 'emergency_lock',
    barrierId: site.barrier('North gate').id,
    drill: true,
  });
  await link(page, 'Alerts: 2 active').click();
  await expect(row(page, 'DRILL: Emergency lock')).toContainText('Critical');
  const fault = row(page, 'Fault');
  await button(page, 'Acknowledge: Fault, South gate').click();
  await expect(fault).toContainText(/Motor overheated.*Acknowledged/);
  await fault.click();
  await expect(card(page, 'Fault, South gate')).toContainText('Acknowledged');
  await screenshot(page, 'alerts');
  await expectAccessible(page);

  site.machine('South gate').setFault(null);
  await expect(fault).toBeHidden();
  await page.getByRole('radio', { name: 'Archive' }).click();
  await expect(fault).toContainText('Ended');
  await page.reload();
  await expect(fault).toContainText('Ended');
});

test('an admin adds recipients, sends a test, and sees which channel is not configured', async ({
  page,
  startSite,
}) => {
  const inbox = await startInbox();
  try {
    await signIn(
      page,
      await startSite({ env: { SMTP_URL: inbox.smtpUrl } }),
      'admin',
      { path: 'alerts' },
    );
    await button(page, 'Alert recipients').click();
    await button(page, 'Add recipient').click();
    await field(page, 'Email address').fill('owner@example.org');
    await button(page, 'Save').click();
    await row(page, 'owner@example.org').click();
    await card(page, 'owner@example.org')
      .getByRole('button', { name: 'Send a test' })
      .click();
    await expect(card(page, 'owner@example.org')).toContainText(
      'Last message sent',
    );
    expect(inbox.messages).toMatchObject([
      {
        to: 'owner@example.org',
        subject: expect.stringContaining('Test alert'),
      },
    ]);

    await button(page, 'Add recipient').click();
    await page.getByRole('radio', { name: 'SMS' }).click();
    await field(page, 'Mobile number').fill('0170 1234567');
    await page.getByRole('switch', { name: 'Service provider' }).click();
    await button(page, 'Save').click();
    await expect(
      page.getByText('Use a number like +491701234567'),
    ).toBeVisible();
    await screenshot(page, 'recipient-form');
    await expectAccessible(page);
    await field(page, 'Mobile number').fill('+49 170 1234567');
    await field(page, 'Only if not acknowledged within (minutes)').fill('10');
    await button(page, 'Save').click();
    await row(page, '.491701234567').click();
    await expect(card(page, '+491701234567')).toContainText(
      /in 10 min.*Service provider.*Not configured.*SMS_URL/,
    );
    await screenshot(page, 'recipients');
    await expectAccessible(page);

    await card(page, '+491701234567')
      .getByRole('button', { name: 'Edit' })
      .click();
    await button(page, 'Remove recipient').click();
    await confirm(page, 'Delete');
    await expect(row(page, 'owner@example.org')).toBeVisible();
    await expect(page.getByText('+491701234567')).toHaveCount(0);
  } finally {
    await inbox.stop();
  }
});

test('a silent hub is one alert, which names it, its barriers and whom it reached', async ({
  page,
  startSite,
}) => {
  const inbox = await startInbox();
  try {
    const site = await startSite({ env: { SMTP_URL: inbox.smtpUrl } });
    await site.admin.ok.post('/recipients', {
      channel: 'email',
      address: 'owner@example.org',
      severities: ['critical', 'warning'],
    });
    await signIn(page, site, 'operator', { path: 'alerts' });
    for (const fault of ['Lamp failed', 'Photocell', 'Boom torn off']) {
      site.machine('South gate').setFault(fault);
      await expect(row(page, 'Fault')).toHaveText([new RegExp(fault)]);
    }
    await expect(row(page, 'Fault')).toContainText('2 times');

    await site.hub().stop();
    await site.clock.skip(62_000);
    await expect(row(page, 'Controller offline')).toHaveCount(1);
    await row(page, 'Controller offline').click();
    const hub = card(page, 'Controller offline, Main hub');
    await expect(hub).toContainText(
      /North gate: last seen closed.*Sent to owner@example.org/,
    );
    await screenshot(page, 'alerts-offline');
    await expectAccessible(page);
    await hub.getByRole('button', { name: 'Acknowledge' }).click();
    await expect(link(page, 'Alerts: 1 active')).toBeVisible();
  } finally {
    await inbox.stop();
  }
});

test('a hanging mail server is named as the cause of a failed test', async ({
  page,
  startSite,
}) => {
  const mute = createServer(socket => socket.resume().on('error', () => {}));
  await once(mute.listen(0, '127.0.0.1'), 'listening');
  try {
    const { port } = mute.address() as AddressInfo;
    const site = await startSite({
      env: { SMTP_URL: `smtp://127.0.0.1:${port}` },
    });
    await site.admin.ok.post('/recipients', {
      channel: 'email',
      address: 'owner@example.org',
      severities: ['critical'],
    });
    await signIn(page, site, 'admin', { path: 'alerts' });
    await button(page, 'Alert recipients').click();
    await row(page, 'owner@example.org').click();
    await button(page, 'Send a test').click();
    const owner = card(page, 'owner@example.org');
    await expect(owner).toContainText('The mail server did not answer', {
      timeout: 40_000,
    });
    await expect(owner).not.toContainText(/site did not answer/i);
  } finally {
    mute.close();
  }
});

test('the browser notifies of the chosen severities, and opens Alerts on a click', async ({
  page,
  site,
}) => {
  // A headless browser has no desktop on which to show one.
  await page.addInitScript(() => {
    const shown: object[] = [];
    class Recorded {
      static permission = 'default';
      static requestPermission = async () => (Recorded.permission = 'granted');
      constructor(title: string, options: object) {
        shown.push(Object.assign(this, { title }, options));
      }
      close() {}
    }
    Object.assign(window, { Notification: Recorded, shown });
  });
  await signIn(page, site);
  await fromMenu(page, 'Settings');
  await button(page, 'Allow').click();
  await page.getByRole('switch', { name: 'Warning' }).click();
  await page.getByRole('switch', { name: 'Notification sound' }).click();
  await screenshot(page, 'notification-preferences');
  await button(page, 'Back').click();

  for (let tries = 0; tries < 6; tries += 1)
    await site.present('Lobby door', {
      method: 'pin',
      direction: 'in',
      value: `000${tries}`,
    });
  await expect(link(page, 'Alerts: 1 active')).toBeVisible();
  site.machine('South gate').setFault('Motor overheated');
  await expect
    .poll(() => page.evaluate('shown'))
    .toMatchObject([
      {
        title: 'Fault · Test site',
        body: 'South gate: Motor overheated',
        silent: true,
      },
    ]);
  await page.evaluate('shown[0].onclick()');
  await expect(heading(page, 'Alerts')).toBeVisible();
});

test('a new date is confirmed by a button that says so, and by no tick in the table', async ({
  page,
  site,
}) => {
  await site.context.db.commit(
    site.services.alerts.raiseForSite({ code: 'date_jumped', name: 'Depot' }),
  );
  await signIn(page, site, 'admin', { path: 'alerts' });
  await expect(row(page, 'The date has jumped')).toBeVisible();
  await expect(button(page, /^The date is right/)).toHaveCount(0);
  await row(page, 'The date has jumped').click();
  await button(page, /^The date is right/).click();
  await expect(page.getByText('No alerts')).toBeVisible();
});
