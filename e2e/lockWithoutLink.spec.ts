import {
  expect,
  expectAccessible,
  NETWORK_ERRORS,
  PHONE,
  screenshot,
  signIn,
  test,
} from './support';

test('with only the live link down, the emergency button still locks, and shows the answers', async ({
  page,
  site,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(NETWORK_ERRORS);
  await page.setViewportSize(PHONE);
  await signIn(page, site);
  await page.routeWebSocket(/\/events$/, socket => socket.close());
  await page.reload();

  await page
    .getByRole('button', { name: 'Emergency lock', exact: true })
    .click();
  await page.getByRole('button', { name: /Perimeter/ }).click();
  await page
    .getByRole('button', { name: 'Emergency lock', exact: true })
    .last()
    .click();
  await expect(page.getByText(/3 of 3/)).toBeVisible();
  await expect(
    page.getByText(/whether each barrier is shut cannot be shown/),
  ).toBeVisible();
  await expect(page.getByText(/Deleted barrier/)).toHaveCount(0);
  expect(site.barrier('North gate').lock).toBe('emergency');
  await expectAccessible(page);
  await screenshot(page, 'lock-without-link', [PHONE]);
});
