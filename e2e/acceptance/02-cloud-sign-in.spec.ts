import { addInstance, enterLogin, instanceCard, pin } from '../steps/app';
import {
  barrierPlan,
  expect,
  expectAccessible,
  screenshot,
  test,
} from '../support';

test("an admin of a cloud instance sees that instance's barriers and no others", async ({
  page,
  site,
  startSite,
}) => {
  const harbour = await startSite({
    plan: {
      hubs: [
        {
          name: 'Quay hub',
          barriers: [barrierPlan('Quay gate', 0), barrierPlan('Ferry ramp', 1)],
        },
      ],
      groups: [],
    },
  });

  // The console comes from a site with other barriers.
  await page.goto(site.url);
  await addInstance(page, 'Harbour', harbour.url);
  await expect(instanceCard(page, 'Harbour')).toContainText('Reachable');
  await instanceCard(page, 'Harbour').click();
  await screenshot(page, 'sign-in');
  await expectAccessible(page);
  await enterLogin(page, harbour.admin.email);

  await expect(pin(page, 'Quay gate', 'Closed')).toBeVisible();
  await expect(pin(page, 'Ferry ramp', 'Closed')).toBeVisible();
  await expect(pin(page, '.+', 'Closed')).toHaveCount(2);
  await expect(page.getByText('North gate')).toHaveCount(0);
});
