import { command, openDetail } from '../map/steps';
import { button, pin } from '../steps/app';
import { expect, signIn, test } from '../support';

test('a controller that does not answer: timeout after 10 seconds, and the state is unchanged', async ({
  page,
  site,
}) => {
  site.hub().faults.ignoreCommands = true;
  await signIn(page, site, 'operator');
  const detail = await openDetail(page, 'North gate');
  const sent = page.waitForResponse('**/commands');
  await command(page, 'Open', 'North gate');
  await sent;

  await site.clock.skip(6000);
  await expect(detail.getByRole('status')).toContainText('Open: pending');
  await expect(button(detail, 'Open')).toBeDisabled();

  await site.clock.skip(4000);
  await expect(detail.getByRole('status')).toContainText('Open: timeout');
  await expect(detail.getByRole('status')).toContainText(
    'did not answer within 10 seconds',
  );
  await expect(pin(page, 'North gate', 'Closed')).toBeVisible();
  await expect(button(detail, 'Open')).toBeEnabled();
  expect(site.machine('North gate').position).toBe('closed');
  expect((await site.operator.ok.get('/movements')).items).toEqual([]);
});
