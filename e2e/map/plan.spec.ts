import type { Locator, Page } from '@playwright/test';
import { button, pin } from '../steps/app';
import {
  barrierPlan,
  expect,
  expectAccessible,
  PHONE,
  signIn,
  test,
} from '../support';
import { openDetail } from './steps';

const pins = (page: Page) => page.getByRole('button', { name: /, Closed$/ });

async function middle(locator: Locator) {
  await locator.hover();
  const box = (await locator.boundingBox())!;
  return {
    x: Math.round(box.x + box.width / 2),
    y: Math.round(box.y + box.height / 2),
  };
}

test('search and filters narrow the plan and the list alike', async ({
  page,
  site,
}) => {
  await signIn(page, site, 'operator', { kind: 'onprem' });
  await expect(page.getByText('6 barriers')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Group').click();
  await page
    .getByRole('dialog', { name: 'Group' })
    .getByText('Perimeter')
    .click();
  await expect(pins(page)).toHaveCount(3);

  await button(page, 'Show map').click();
  await expect(pins(page)).toHaveCount(3);
  await button(page, 'Type').click();
  await page.getByRole('dialog', { name: 'Type' }).getByText('Door').click();
  await button(page, 'Show all barriers').click();
  await expect(pins(page)).toHaveCount(6);

  await page
    .getByRole('searchbox', { name: 'Find a barrier' })
    .fill('bollard YARD');
  await page.keyboard.press('Enter');
  await expect(
    page.getByRole('dialog', { name: 'Yard bollard' }),
  ).toBeVisible();
  await expect(pins(page)).toHaveCount(1);
  await expectAccessible(page);
});

test('the plan follows the mouse and the keyboard, and a drag from a pin opens nothing', async ({
  page,
  site,
}) => {
  await signIn(page, site);
  const gate = pin(page, 'South gate');
  const home = await middle(gate);
  await page.mouse.down();
  await page.mouse.move(home.x + 100, home.y + 60, { steps: 10 });
  await page.mouse.up();
  const dragged = await middle(gate);
  expect(dragged.x - home.x).toBeGreaterThan(70);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const neighbour = await middle(pin(page, 'North gate'));
  await page.mouse.move(dragged.x, dragged.y);
  await page.mouse.wheel(0, 240);
  await expect
    .poll(async () => (await pin(page, 'North gate').boundingBox())!.x)
    .toBeGreaterThan(neighbour.x + 50);
  expect(Math.abs((await middle(gate)).x - dragged.x)).toBeLessThan(3);

  await button(page, 'Fit to site').click();
  await expect.poll(() => middle(gate)).toEqual(home);
  await gate.focus();
  await page.keyboard.press('ArrowLeft');
  expect((await middle(gate)).x).toBe(home.x + 80);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog', { name: 'South gate' })).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(
    page.getByRole('dialog', { name: 'South gate' }).locator(':focus'),
  ).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(gate).toBeFocused();
});

test('on a phone, a cluster shows its worst state, and turnstiles a metre apart can each be tapped', async ({
  page,
  startSite,
}) => {
  const row = [1, 2, 3, 4, 5].map(n =>
    barrierPlan(`Turnstile ${n}`, n, {
      type: 'turnstile',
      lat: 52.5,
      lng: 13.4 + n * 0.000015,
    }),
  );
  const site = await startSite({
    plan: {
      hubs: [
        { name: 'Main hub', barriers: [...row, barrierPlan('Far gate', 17)] },
      ],
    },
  });
  await page.setViewportSize(PHONE);
  await signIn(page, site);
  await expect(
    page.getByRole('button', { name: /^5 barriers. Closed: 5/ }),
  ).toBeVisible();
  site.machine('Turnstile 4').setFault('Jammed');
  await page.getByRole('button', { name: /^5 barriers. Fault: 1/ }).click();

  for (const { name } of row) {
    const detail = await openDetail(page, name);
    await expect(detail).toBeVisible();
    await expect
      .poll(
        async () =>
          (await detail.boundingBox())!.y -
          (await pin(page, name).boundingBox())!.y,
      )
      .toBeGreaterThan(48);
    await page.keyboard.press('Escape');
  }
});

test('a pinch zooms the plan', async ({ page, site }) => {
  await page.setViewportSize(PHONE);
  const touch = await page.context().newCDPSession(page);
  await touch.send('Emulation.setTouchEmulationEnabled', {
    enabled: true,
    maxTouchPoints: 2,
  });
  await signIn(page, site);
  await expect(pins(page)).toHaveCount(6);
  const fingers = (apart: number) => [
    { x: 195 - apart, y: 620, id: 0 },
    { x: 195 + apart, y: 620, id: 1 },
  ];
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: fingers(160),
  });
  for (const apart of [150, 100, 50, 15]) {
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: fingers(apart),
    });
  }
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expect(page.getByRole('button', { name: /^6 barriers/ })).toBeVisible();
});
