import { expect, signIn, test } from './support';

test('a desk whose browser blocks sound is told so, and hears the alarm after one click', async ({
  page,
  site,
}) => {
  // Playwright's own queries count as a touch, so the browser's refusal has to be played.
  await page.addInitScript(() => {
    const tones: HTMLMediaElement[] = [];
    const wakeLocks: { held: boolean }[] = [];
    Object.assign(window, { tones, wakeLocks });
    let touched = false;
    addEventListener('pointerdown', () => (touched = true), true);
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      tones.push(this);
      return touched
        ? play.call(this)
        : Promise.reject(new DOMException('', 'NotAllowedError'));
    };
    navigator.wakeLock.request = async () => {
      const lock = {
        held: true,
        release: async () => void (lock.held = false),
      };
      wakeLocks.push(lock);
      return lock as never;
    };
  });
  const sounding = () =>
    page.evaluate(
      'tones.filter(tone => !tone.paused && tone.currentTime > 0).length',
    );
  const screenKeptOn = () => page.evaluate('wakeLocks.some(lock => lock.held)');
  const notice = page.getByText('The browser blocks the alarm tone');
  const target = { barrierId: site.barrier('North gate').id };

  await signIn(page, site, 'operator');
  expect(await screenKeptOn()).toBe(false);
  await site.admin.ok.post('/commands', {
    action: 'emergency_lock',
    ...target,
  });
  await expect(notice).toBeVisible();
  await expect(page.locator('#announcements')).toContainText('North gate');
  expect(await screenKeptOn()).toBe(true);

  await page.getByLabel('Find a barrier').click();
  await expect.poll(sounding).toBe(1);
  await expect(notice).toBeHidden();

  await page.getByRole('button', { name: 'Silence the alarm' }).click();
  await expect.poll(sounding).toBe(0);
  await site.admin.ok.post('/commands', {
    action: 'emergency_release',
    confirmName: 'North gate',
    ...target,
  });
  await expect.poll(screenKeptOn).toBe(false);
});
