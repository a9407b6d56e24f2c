import { expect, test } from 'vitest';
import { alertingSite } from '../support/alertingSite';
import { startKannel } from '../support/kannel';

const MOBILE = '+491701234567';

test('a fault reaches the SMS centre through Kannel, with every letter and the plus of the number', async () => {
  const kannel = await startKannel();
  const site = await alertingSite(
    { north: { name: 'Tor Łódź & Süd' } },
    { SMS_URL: kannel.smsUrl() },
  );
  await site.addRecipient(MOBILE, { isServiceProvider: true });
  site.hub.status('north', { fault: 'Motor at 100% + hot' });

  await expect
    .poll(
      () =>
        kannel
          .parts()
          .map(part => part.text)
          .join(''),
      { timeout: 15_000 },
    )
    .toBe(
      'Fault - Test site\nTor Łódź & Süd: Motor at 100% + hot\n2027-01-06 14:00:00 +01:00\nController Hub 1, Test hub, serial T-1, firmware 1.0',
    );
  expect(new Set(kannel.parts().map(part => part.to))).toEqual(
    new Set([MOBILE]),
  );
  await expect
    .poll(site.recipients)
    .toMatchObject([{ waiting: 0, lastDelivery: { status: 'sent' } }]);
}, 40_000);

test("with a wrong password the message waits, and the admin reads Kannel's answer", async () => {
  const kannel = await startKannel();
  const site = await alertingSite(
    { north: {} },
    { SMS_URL: kannel.smsUrl('outdated') },
  );
  await site.addRecipient(MOBILE);
  site.hub.status('north', { fault: 'Photocell' });
  await expect.poll(site.recipients, { timeout: 5000 }).toMatchObject([
    {
      waiting: 1,
      lastDelivery: {
        status: 'retrying',
        error: expect.stringContaining('403 Authorization failed'),
      },
    },
  ]);
}, 40_000);
