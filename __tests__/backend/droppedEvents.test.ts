import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { alertingSite } from '../support/alertingSite';

test('events that a hub had to drop raise an alert with their counts and period, once for each report', async () => {
  const site = await alertingSite({ north: {} });
  await site.addRecipient('desk@example.org', { language: 'de' });
  const report = {
    id: randomUUID(),
    kind: 'dropped',
    at: '2027-01-02T08:00:00Z',
    lastAt: '2027-01-05T17:30:00Z',
    counts: { passages: 1200, denials: 0, alarms: 1 },
  };
  await site.hub.event('north', report);
  await site.hub.event('north', report);
  await site.hub.event('north', {
    kind: 'dropped',
    at: null,
    lastAt: null,
    counts: { passages: 7, denials: 0, alarms: 0 },
  });

  const alerts = await site.alerts('archived=false');
  const gist =
    'History incomplete. north: the hub ran out of room in an outage and dropped events';
  expect(alerts.map(alert => alert.message)).toEqual([
    `${gist} (passages: 7)`,
    `${gist} (passages: 1200, alarms: 1, from 2027-01-02 09:00:00, until 2027-01-05 18:30:00)`,
  ]);
  expect((await site.delivered())[0]?.text).toMatch(
    /^Verlauf unvollständig.*: 1200, Alarme: 1, ab 2027-01-02 09:00:00/s,
  );
});
