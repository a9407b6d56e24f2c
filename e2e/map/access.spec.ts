import type { Locator, Page } from '@playwright/test';
import { button, pin, question } from '../steps/app';
import { expect, PHONE, signIn, test } from '../support';
import { doubleText, expectTextToFit } from '../support/layout';

/** Each stop on the way must be a control that nothing covers. */
async function tabTo(page: Page, control: Locator, within: number) {
  await expect(control).toBeEnabled();
  const focused = page.locator(':focus');
  for (let tabs = 0; !(await control.and(focused).count()); tabs++) {
    expect(tabs, 'presses of Tab').toBeLessThan(within);
    await page.keyboard.press('Tab');
    await focused.hover({ trial: true });
  }
}

async function pressWithin(page: Page, control: Locator, tabs: number) {
  await tabTo(page, control, tabs);
  await page.keyboard.press('Enter');
}

test('by keyboard alone: find a barrier, open it with a reason, lock the site and release it', async ({
  page,
  site,
}) => {
  await signIn(page, site);
  await tabTo(page, button(page, 'Emergency lock'), 1);
  await tabTo(page, page.getByRole('searchbox'), 1);
  await page.keyboard.type('south');
  await page.keyboard.press('Enter');
  const detail = page.getByRole('dialog', { name: 'South gate', exact: true });
  await pressWithin(page, button(detail, 'Open'), 2);
  await tabTo(page, question(page).getByRole('textbox'), 8);
  await page.keyboard.type('Courier');
  await page.keyboard.press('Enter');
  await expect(detail.getByRole('status')).toContainText('South gate opened');
  await expect(detail).toContainText('Courier');
  await expect(detail).toBeFocused();

  await page.keyboard.press('Escape');
  await pressWithin(page, button(page, 'Clear search'), 1);
  await page.getByRole('searchbox').press('Shift+Tab');
  await pressWithin(page, button(page, 'Emergency lock'), 0);
  await pressWithin(page, button(page, /^Whole site/), 2);
  await pressWithin(page, button(question(page), 'Emergency lock'), 2);
  const sheet = page.getByRole('dialog', { name: 'Test site', exact: true });
  await expect(sheet).toBeVisible();
  // The plan makes room for the sheet.
  await pin(page, 'Depot barrier', 'Emergency').hover({ trial: true });

  await pressWithin(page, button(sheet, 'Release'), 8);
  await pressWithin(page, button(question(page), 'Continue'), 2);
  await page.keyboard.type('Test site');
  await page.keyboard.press('Enter');
  await expect(sheet).toContainText('The emergency lock is released');
  await pressWithin(page, button(sheet, 'Dismiss'), 1);
  await expect(pin(page, 'South gate', 'Closed')).toBeVisible();
});

test('the list, the detail and the lock sheet fit a German phone with text at 200%', async ({
  page,
  site,
}) => {
  await site.admin.ok.post('/commands', {
    action: 'emergency_lock',
    groupId: site.group('Perimeter').id,
  });
  await page.setViewportSize(PHONE);
  await signIn(page, site, 'operator', { kind: 'onprem', language: 'de' });
  await button(page, 'Alarmton aus').click();
  await doubleText(page);
  await expectTextToFit(page);

  await pin(page, 'North gate').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectTextToFit(page);

  await button(page, /3 von 3 gesichert/).click();
  await expect(button(page, 'Aufheben')).toBeVisible();
  await expectTextToFit(page);
});
