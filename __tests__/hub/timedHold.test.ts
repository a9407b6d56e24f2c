import { expect, test } from 'vitest';
import { TimedHold } from '../../hub/drivers/timedHold';
import { Signal } from '../../hub/signal';
import { FakeClock } from '../support/fakeClock';

/** A relay module with a timer of its own, and a hub that can be started on it. */
function module() {
  const clock = new FakeClock();
  const state = new Signal(false);
  const trouble = new Signal<string>();
  const fire = new Signal(false);
  const changes: unknown[] = [];
  state.watch(on => changes.push(on));
  let cancel = () => {};
  const write = async (on: boolean, ms?: number) => {
    if (trouble.value) throw new Error(trouble.value);
    cancel();
    state.set(on);
    if (ms) cancel = clock.after(ms, () => state.set(false));
  };
  const device = {
    state,
    trouble,
    // Like Tasmota, it leaves its timer running after a plain write.
    set: async (on: boolean) => state.set(on),
    pulse: (ms: number) => write(true, ms),
    endTimer: (on: boolean) => write(on),
  };
  const startHub = () => {
    const hold = new TimedHold(device, fire, clock);
    hold.start();
    return hold;
  };
  const pass = async (seconds: number) => {
    for (let second = 0; second < seconds; second++) await clock.advance(1000);
  };
  return { changes, trouble, fire, startHub, pass };
}

test('a hold lasts without a break while the hub lives, and ends 30 s after it dies', async () => {
  const { changes, startHub, pass } = module();
  const hub = startHub();
  await hub.relay.set!(true);
  await pass(300);
  expect(changes).toEqual([true]);
  hub.stop();
  await pass(30);
  expect(changes).toEqual([true, false]);
});

test('a hub that restarts takes the hold over, and can end it', async () => {
  const { changes, startHub, pass } = module();
  const first = startHub();
  await first.relay.set!(true);
  first.stop();
  await pass(20);
  const second = startHub();
  await pass(120);
  expect(changes).toEqual([true]);
  await second.relay.set!(false);
  await pass(60);
  expect(changes).toEqual([true, false]);
});

test.each([
  ['before', true],
  ['during', false],
])('a fire %s the hold outlasts the hub', async (_, first) => {
  const { changes, fire, startHub, pass } = module();
  const hub = startHub();
  fire.set(first);
  await hub.relay.set!(true);
  fire.set(true);
  fire.set(null);
  await pass(12);
  hub.stop();
  await pass(120);
  expect(changes).toEqual([true]);
});

test('after the fire the hold is timed again', async () => {
  const { changes, fire, startHub, pass } = module();
  fire.set(true);
  const hub = startHub();
  await hub.relay.set!(true);
  fire.set(false);
  await pass(1);
  hub.stop();
  await pass(30);
  expect(changes).toEqual([true, false]);
});

test('a hold that ran out while its module was away is not made again unasked', async () => {
  const { changes, trouble, startHub, pass } = module();
  await startHub().relay.set!(true);
  trouble.set('away');
  await pass(40);
  trouble.set(null);
  await pass(40);
  expect(changes).toEqual([true, false]);
});

test('a pulse on the same relay does not become a hold', async () => {
  const { changes, startHub, pass } = module();
  await startHub().relay.pulse!(8000);
  await pass(10);
  expect(changes).toEqual([true, false]);
});
