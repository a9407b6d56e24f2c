import { expect, test } from 'vitest';
import { permitSite } from '../../support/permitSite';

test('metrics count what happened, and name nobody and nothing', async () => {
  const site = await permitSite();
  await site.admin.ok.post('/controllers', { name: 'Hub 2' });
  await site.permit('plate', 'HH-AB 123');
  await site.reasons('anpr', 'HH-AB 123', 'XX-1', 'XX-2');
  await site.command({ action: 'emergency_lock', barrierId: site.ids.south });

  const { body, headers } = await site.backend.service.get('/metrics');
  expect(headers['content-type']).toMatch(/^text\/plain; version=0\.0\.4/);
  const samples = Object.fromEntries(
    [...body.matchAll(/^barrier_access_(\S+) (\S+)$/gm)].map(
      ([, name, value]) => [name, Number(value)],
    ),
  );
  expect(samples).toMatchObject({
    'barriers{state="closed"}': 1,
    'barriers{state="emergency_locked"}': 1,
    'barriers{state="fault"}': 0,
    emergency_locks: 1,
    hubs: 2,
    hubs_online: 1,
    hubs_up_to_date: 0,
    'decisions_total{result="granted"}': 1,
    'decisions_total{result="denied"}': 2,
    'command_duration_seconds_count{status="done"}': 1,
    alert_messages_waiting: 0,
    webhook_events_waiting: 0,
  });
  expect(samples.disk_free_bytes).toBeGreaterThan(0);
  expect(body).not.toMatch(/gate|HH|Desk|van|Hub \d|[\da-f]{8}-/);
});
