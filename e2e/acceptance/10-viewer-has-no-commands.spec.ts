import type { Locator } from '@playwright/test';
import { openDetail } from '../map/steps';
import { expect, signIn, test } from '../support';

const commandsIn = (detail: Locator) =>
  detail
    .getByRole('button', { name: /^(Open|Close|Lock|Unlock|Emergency lock)$/ })
    .or(detail.getByRole('switch'));

test('a viewer and a service user see Barrier detail with no command buttons', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'operator');
  await expect(commandsIn(await openDetail(page, 'North gate'))).toHaveCount(6);

  for (const role of ['viewer', 'service'] as const) {
    await signIn(page, site, role);
    const detail = await openDetail(page, 'North gate');
    await expect(
      detail.getByRole('group', { name: 'Position: Closed' }),
    ).toBeVisible();
    await expect(
      detail.getByRole('group', { name: 'Noise: 48 dB' }),
    ).toBeVisible();
    await expect(commandsIn(detail)).toHaveCount(0);
    await expect(
      page.getByRole('button', { name: /Emergency lock/ }),
    ).toHaveCount(0);
  }
});
