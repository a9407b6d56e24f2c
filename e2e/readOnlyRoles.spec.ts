import { openDetail } from './map/steps';
import { button, pin } from './steps/app';
import { expect, screenshot, signIn, test } from './support';

test("a service user sees a barrier's position and sensors, and no command", async ({
  page,
  site,
}) => {
  await signIn(page, site, 'service');
  const detail = await openDetail(page, 'North gate');
  for (const name of ['Position: Closed', 'Noise: 48 dB'])
    await expect(detail.getByRole('group', { name })).toBeVisible();
  await expect(
    button(page, /^(Open|Close|Lock|Unlock|Emergency lock)$/).or(
      page.getByRole('switch'),
    ),
  ).toHaveCount(0);
});

test("a viewer sees another desk's emergency lock come and go, and can silence it", async ({
  page,
  site,
}) => {
  const groupId = site.group('Perimeter').id;
  await signIn(page, site, 'viewer');
  await site.operator.ok.post('/commands', {
    action: 'emergency_lock',
    groupId,
  });
  await expect(pin(page, 'North gate', 'Emergency locked')).toBeVisible();
  await expect(
    button(page, /Emergency lock: Perimeter.*3 of 3 secured/),
  ).toBeVisible();
  await screenshot(page, 'emergency-watcher');
  await button(page, 'Silence the alarm').click();
  await expect(button(page, 'Silence the alarm')).toHaveCount(0);

  await site.operator.ok.post('/commands', {
    action: 'emergency_release',
    groupId,
    confirmName: 'Perimeter',
  });
  await expect(pin(page, 'North gate', 'Closed')).toBeVisible();
  await expect(button(page, /Emergency lock: Perimeter/)).toHaveCount(0);
});
