import { expect, onTestFinished } from 'vitest';
import { startInbox } from '../../demo/inbox';
import { scriptedSite } from './scriptedSite';

/** A scripted site whose mails and texts arrive at real servers on loopback. */
export async function alertingSite<Channel extends string>(
  setups: Record<Channel, object>,
  env: Record<string, string> = {},
) {
  const inbox = await startInbox();
  onTestFinished(() => inbox.stop());
  const site = await scriptedSite(setups, undefined, {
    env: {
      SMTP_URL: inbox.smtpUrl,
      SMS_URL: inbox.smsUrl,
      MAIL_FROM: 'gates@example.org',
      ...env,
    },
  });
  const { admin } = site;
  const recipients = async (): Promise<any[]> =>
    (await admin.ok.get('/recipients')).items;

  /** Commits run in order, and the alerts of one moment take at most two. */
  async function stored() {
    for (let round = 0; round < 2; round += 1)
      await site.backend.context.db.commit([]);
  }

  return Object.assign(site, {
    inbox,
    recipients,
    addRecipient: (address: string, more: object = {}) =>
      admin.ok.post('/recipients', {
        channel: address.includes('@') ? 'email' : 'sms',
        address,
        severities: ['critical', 'warning'],
        ...more,
      }),
    async alerts(query = ''): Promise<any[]> {
      await stored();
      return (await admin.ok.get(`/alerts?${query}`)).items;
    },
    /** Everything sent so far, once the outbox is empty: what is not in it by then was withheld. */
    async delivered() {
      await stored();
      await expect
        .poll(
          async () => (await recipients()).every(each => each.waiting === 0),
          { interval: 20, timeout: 5000 },
        )
        .toBe(true);
      return inbox.messages;
    },
    async report(channel: Channel, status: object) {
      site.hub.status(channel, status);
      await site.hub.settle();
    },
  });
}
