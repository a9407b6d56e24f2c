import { expect, test } from 'vitest';
import { scriptedSite } from '../support/scriptedSite';

const CHANNELS = Array.from({ length: 230 }, (_, index) => `lane-${index}`);

const securedIn = (message: any) =>
  message.emergency.members.filter((member: any) => member.secured).length;

test('a large lock reaches a console in small frames, and neither its end nor a setback waits', async () => {
  const site = await scriptedSite(
    Object.fromEntries(CHANNELS.map(channel => [channel, {}])),
  );
  const live = await site.watch();
  const barriersPerFrame: number[] = [];
  live.socket.on('message', frame =>
    barriersPerFrame.push(
      [JSON.parse(String(frame))].flat().filter(each => each.type === 'barrier')
        .length,
    ),
  );
  async function report(channels: string[], position = 'closed') {
    for (const channel of channels)
      site.hub.status(channel, { lock: 'emergency', position });
    await site.hub.settle();
  }

  site.hub.obedient = false;
  await site.operator.ok.post('/commands', {
    action: 'emergency_lock',
    site: true,
  });
  await live.next('emergency', message => securedIn(message) === 0);
  // The alert follows the commit, and may get a frame of its own.
  expect(barriersPerFrame.filter(count => count > 0)).toEqual([100, 100, 30]);

  await report(CHANNELS.slice(0, 120));
  await site.clock.advance(250);
  await live.next('emergency', message => securedIn(message) === 120);

  // From here on the clock stands still.
  await report(CHANNELS.slice(120));
  await live.next('emergency', message => securedIn(message) === 230);
  await report(['lane-7'], 'open');
  await live.next('emergency', message => securedIn(message) === 229);

  const shown = new Map(
    live.all('barrier').map(({ barrier }) => [barrier.name, barrier.emergency]),
  );
  expect(CHANNELS.filter(name => !shown.get(name).secured)).toEqual(['lane-7']);
});
