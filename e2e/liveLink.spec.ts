import { button, fromMenu, heading, pin } from './steps/app';
import { expect, NETWORK_ERRORS, screenshot, signIn, test } from './support';

const BANNER = /No live link\. Last update \d\d:\d\d:\d\d/;

test('a socket that stays open but goes silent shows the last update within 15 s, and disables the buttons', async ({
  page,
  site,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(NETWORK_ERRORS);
  await page.clock.install();
  await signIn(page, site, 'operator');
  await pin(page, 'North gate', 'Closed').click();
  await expect(button(page, 'Open')).toBeEnabled();

  site.liveLink.set('silent');
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await page.clock.runFor(14_000);
  await expect(page.getByText(BANNER)).toBeVisible();
  await expect(button(page, 'Open')).toBeDisabled();
  await expect(pin(page, 'North gate', 'Closed')).toBeVisible();
  await page.clock.resume();
  await screenshot(page, 'link-down');
});

test('a dropped link is shown on every screen, and what was missed is there when it returns', async ({
  page,
  site,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(NETWORK_ERRORS);
  await signIn(page, site, 'operator');
  await fromMenu(page, 'Groups');
  await expect(page.getByText('Perimeter')).toBeVisible();

  site.liveLink.set('dropped');
  await expect(page.getByText(BANNER)).toBeVisible();
  await expect(heading(page, 'Groups')).toBeVisible();
  await site.admin.ok.post('/groups', { name: 'Doors', barrierIds: [] });
  await site.admin.ok.post('/commands', {
    action: 'lock',
    barrierId: site.barrier('South gate').id,
  });

  site.liveLink.set('up');
  await expect(page.getByText(BANNER)).toBeHidden({ timeout: 15_000 });
  await expect(page.getByText('Doors')).toBeVisible();
  await button(page, 'Back').click();
  await expect(pin(page, 'South gate', 'Locked')).toBeVisible();
});

test('malformed messages are skipped, and the valid "open" after them turns the pin', async ({
  page,
  site,
}) => {
  const barrierId = site.barrier('North gate').id;
  let sockets = 0;
  await page.routeWebSocket(/\/events$/, socket => {
    sockets += 1;
    socket.connectToServer().onMessage(frame => {
      socket.send('{"type": "barrier", "barr');
      const broken = [
        null,
        { type: 'weather' },
        { type: 'barrier', barrier: { id: barrierId, state: 7 } },
      ];
      socket.send(
        JSON.stringify([...broken, ...[JSON.parse(String(frame))].flat()]),
      );
    });
  });
  await signIn(page, site, 'operator');
  await expect(pin(page, 'North gate', 'Closed')).toBeVisible();

  await site.operator.ok.post('/commands', { action: 'open', barrierId });
  await expect(pin(page, 'North gate', 'Open\\b')).toBeVisible();
  expect(sockets).toBe(1);
});
