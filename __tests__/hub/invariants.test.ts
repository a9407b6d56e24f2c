import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rig } from './support/rig';

type Rig = Awaited<ReturnType<typeof rig>>;

const STEPS: Record<string, (site: Rig) => unknown> = {
  open: site => site.command('open'),
  close: site => site.command('close'),
  convoy: site =>
    site.command('convoy_on').then(() => site.policy({ convoy: true })),
  grant: async site => (await site.read())(true),
  hold: site => site.policy({ holdOpenUntil: site.iso(30_000) }),
  lock: site => site.policy({ lock: 'emergency' }),
  unlock: site => site.policy({ lock: 'none' }),
  arrive: site => site.gate.setLoop(true),
  leave: site => site.gate.setLoop(false),
  breakLoop: site => site.gate.setLoop(null),
  exit: site => [true, false].forEach(on => site.gate.setExit(on)),
  unplug: site => site.gate.setReachable(false),
  plug: site => site.gate.setReachable(true),
  restart: site => site.hub.restart(),
};
const steps = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(STEPS)),
    fc.constantFrom(0, 0, 300, 1500, 6000),
  ),
  { maxLength: 25, size: 'max' },
);

test.each(['open_close', 'step', 'hold'] as const)(
  'whatever happens, no write is unsafe and the barrier ends closed (%s)',
  async drive => {
    let openings = 0;
    await fc.assert(
      fc.asyncProperty(steps, async sequence => {
        const site = await rig({ drive });
        const { gate, backend } = site;
        const unsafe: string[] = [];
        gate.onWrite = (relay, action) => {
          if (action === 'off' && relay !== 'hold') return;
          const { position, loop, relays } = gate.snapshot();
          const opens =
            (relay === 'step' && position === 'closed') ||
            (['open', 'hold'].includes(relay) && action !== 'off');
          const shuts =
            position !== 'closed' &&
            (['step', 'close'].includes(relay) ||
              (relay === 'hold' && action === 'off'));
          if (opens) openings += 1;
          if (opens && backend.policy!.lock !== 'none')
            unsafe.push('opened under a lock');
          if (shuts && loop !== false) unsafe.push('shut blind');
          if ((opens && relays.close?.on) || (shuts && relays.open?.on))
            unsafe.push('open and close together');
          if (relay === 'step' && position !== 'open' && position !== 'closed')
            unsafe.push('stepped while moving');
        };
        for (const [name, pause] of sequence) {
          await STEPS[name]!(site);
          await site.wait(pause);
        }
        gate.setReachable(true);
        gate.setLoop(false);
        await site.wait(100_000);
        expect(unsafe).toEqual([]);
        expect([
          gate.position,
          site.status().fault,
          site.events().includes('forced_open'),
        ]).toEqual(['closed', null, false]);
      }),
      { seed: 8, numRuns: 250 },
    );
    expect(openings).toBeGreaterThan(50);
  },
);

test('a command with a damaged field moves nothing, and the next one is obeyed', async () => {
  const { order, send, command, pulses } = await rig();
  const field = fc.constantFrom('type', 'id', 'channel', 'action', 'expiresAt');
  await fc.assert(
    fc.asyncProperty(field, fc.jsonValue(), async (name, junk) => {
      await send({ ...order('open'), [name]: junk }, junk);
      expect(pulses()).toEqual([]);
    }),
    { seed: 8, numRuns: 300 },
  );
  expect([await command('open'), pulses()]).toEqual(['done', ['open']]);
});
