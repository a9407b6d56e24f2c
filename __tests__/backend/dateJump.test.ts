import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '../../domain/time';
import { PASSWORD } from '../support/backend';
import { privacySite } from '../support/privacySite';

const TWO_YEARS = 730 * DAY;

async function siteStartedTwoYearsAhead() {
  const site = await privacySite();
  const { backend, clock } = site;
  const validTo = toIso(clock.now() + 30 * DAY);
  await site.permit('Night porter', { rfid: 'AA01' }, { validTo });
  await site.pass('rfid', 'AA01');
  async function restartAfter(jumpMs: number) {
    await backend.halt();
    clock.setDate(clock.now() + jumpMs);
    await backend.start();
    await clock.advance(64 * SECOND);
    await backend.services.retention.purge();
  }
  await restartAfter(TWO_YEARS);

  async function signedIn(role: string) {
    const { token } = await backend.anonymous.ok.post('/auth/login', {
      email: `${role}@example.org`,
      password: PASSWORD,
    });
    return backend.client(token);
  }
  return {
    backend,
    clock,
    restartAfter,
    signedIn,
    async jumps() {
      const { items } = await (
        await signedIn('admin')
      ).ok.get('/alerts?archived=false');
      return items.filter((each: any) => each.code === 'date_jumped');
    },
    async kept() {
      await backend.services.retention.purge();
      const { movements, permissions } = await site.tables();
      return [movements!.length, permissions!.length];
    },
  };
}

test('a start with the date two years ahead deletes nothing, and its alert ends when the date is put right', async () => {
  const site = await siteStartedTwoYearsAhead();
  expect(await site.kept()).toEqual([1, 1]);
  expect(await site.jumps()).toMatchObject([
    { message: expect.stringMatching(/from 2027-01-06 .* to 2029-01-05/) },
  ]);

  await site.restartAfter(0);
  expect(await site.jumps()).toHaveLength(1);
  await site.restartAfter(-TWO_YEARS);
  expect(await site.jumps()).toEqual([]);
  expect(await site.kept()).toEqual([1, 1]);
});

test('only an admin can confirm the new date, and old records then go', async () => {
  const site = await siteStartedTwoYearsAhead();
  const [{ id }] = await site.jumps();
  const operator = await site.signedIn('operator');
  expect((await operator.post(`/alerts/${id}/ack`)).status).toBe(403);
  expect(await site.kept()).toEqual([1, 1]);

  await (await site.signedIn('admin')).ok.post(`/alerts/${id}/ack`);
  expect(await site.kept()).toEqual([0, 0]);
  expect(await site.jumps()).toEqual([]);
});

test('a new date is believed once the backend has run on it for a day, and a further jump starts that day again', async () => {
  const site = await siteStartedTwoYearsAhead();
  const runFor = (ms: number) => site.clock.advance(ms, async () => {});
  await runFor(13 * HOUR);
  await site.kept();
  await site.restartAfter(2 * DAY);
  await runFor(13 * HOUR);
  expect(await site.kept()).toEqual([1, 1]);

  await site.restartAfter(0);
  await runFor(12 * HOUR + MINUTE);
  expect(await site.kept()).toEqual([0, 0]);
  expect(await site.jumps()).toEqual([]);
});
