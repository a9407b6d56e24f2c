import { startInbox } from '../../cli/demo/inbox';
import { SECOND } from '../../domain/time';
import { expect, expectAccessible, screenshot, signIn, test } from '../support';

test('a controller offline for over 60 s shows on the map and sends one email; a second drop sends nothing', async ({
  page,
  startSite,
}) => {
  const inbox = await startInbox();
  try {
    const site = await startSite({ env: { SMTP_URL: inbox.smtpUrl } });
    const { id } = await site.admin.ok.post('/recipients', {
      channel: 'email',
      address: 'owner@example.org',
      severities: ['warning'],
    });
    await signIn(page, site);
    const pin = page.getByRole('button', { name: /^North gate/ });
    const drop = async () => {
      await site.hub().stop();
      await site.clock.skip(62 * SECOND);
      await expect(pin).toHaveAccessibleName(/Offline/);
      await expect(
        page.getByRole('button', { name: 'Alerts: 5 active' }),
      ).toBeVisible();
    };

    await expect(pin).toHaveAccessibleName(/Closed/);
    await drop();
    await expect
      .poll(() => inbox.messages)
      .toMatchObject([
        {
          to: 'owner@example.org',
          subject: expect.stringContaining('Controller offline'),
          text: expect.stringContaining('North gate'),
        },
      ]);

    site.hub().start();
    await expect(pin).toHaveAccessibleName(/Closed/);
    await expect(
      page.getByRole('button', { name: 'Alerts', exact: true }),
    ).toBeVisible();
    await drop();
    await page.getByRole('button', { name: 'Alerts: 5 active' }).click();
    await expect(
      page.getByRole('group', { name: 'Controller offline, North gate' }),
    ).toContainText('No message sent');
    await screenshot(page, 'alerts-offline');
    await expectAccessible(page);

    await site.clock.skip(30 * SECOND);
    expect(await site.admin.ok.get(`/recipients/${id}`)).toMatchObject({
      waiting: 0,
    });
    expect(inbox.messages).toHaveLength(1);
  } finally {
    await inbox.stop();
  }
});
