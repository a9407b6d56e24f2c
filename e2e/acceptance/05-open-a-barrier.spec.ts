import { openDetail } from '../map/steps';
import { button, pin } from '../steps/app';
import { expect, signIn, test } from '../support';

test('an operator opens a closed barrier: pending, then open, and a cloud movement in History', async ({
  page,
  site,
}) => {
  site.hub().faults.ackDelayMs = 1500;
  await signIn(page, site, 'operator');
  await expect(pin(page, 'North gate', 'Closed')).toBeVisible();
  const detail = await openDetail(page, 'North gate');

  await button(detail, 'Open').click();
  const question = page.getByRole('dialog', { name: 'Open North gate?' });
  await question.getByLabel('Note (optional)').fill('courier');
  expect(site.machine('North gate').position).toBe('closed');
  await button(question, 'Open').click();

  await expect(detail.getByRole('status')).toContainText('Open: pending');
  await expect(detail.getByRole('status')).toContainText('North gate opened');
  await expect(pin(page, 'North gate', 'Open$')).toBeVisible();
  expect(site.machine('North gate').position).toBe('open');

  await button(page, 'Movement history').click();
  await expect(
    page.getByRole('heading', { name: 'History', level: 1 }),
  ).toBeVisible();
  const row = page.getByRole('button', { name: /Desk 2/ });
  await expect(row).toContainText('North gate');
  await expect(row).toContainText('Opened by operator');
  expect((await site.operator.ok.get('/movements')).items).toMatchObject([
    { method: 'cloud', result: 'granted', note: 'courier' },
  ]);
});
