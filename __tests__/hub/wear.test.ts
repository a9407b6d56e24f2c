import { expect, test } from 'vitest';
import { isSlow } from '../../domain/channelHealth';
import { memoryStore } from '../../hub';
import { WearMeter } from '../../hub/control/wearMeter';
import { noLog } from '../../hub/log';
import { PersistentState } from '../../hub/persistentState';
import { Signal } from '../../hub/signal';
import { FakeClock } from '../support/fakeClock';

function startMeter(store = memoryStore(), more = {}) {
  const persistent = new PersistentState(
    store,
    new FakeClock(),
    noLog,
    () => {},
  );
  const inputs = { closed: new Signal(true), opened: new Signal(false) };
  const wiring: any = { type: 'barrier', travelMs: 12_000, inputs, ...more };
  const meter = new WearMeter('gate', wiring, persistent);
  let now = 0;
  const move = (position: any, afterMs = 0) => {
    meter.notice(position, (now += afterMs));
    persistent.save();
  };
  move('closed');
  const cycle = (openingMs: number) => {
    move('opening', 60_000);
    move('open', openingMs);
    move('closing', 20_000);
    move('closed', 4000);
  };
  return { meter, move, cycle };
}

test('a drive that slows down over months stands out against its first runs', () => {
  const { meter, cycle } = startMeter();
  cycle(3000);
  expect(meter.report.opening).toEqual({ lastMs: 3000, usualMs: null });
  for (let run = 1; run <= 1000; run++) cycle(3000 + run);
  expect(meter.report).toEqual({
    cycles: 1001,
    opening: { lastMs: 4000, usualMs: 3012 },
    closing: { lastMs: 4000, usualMs: 4000 },
  });
  const { opening, closing } = meter.report;
  expect([isSlow(opening!), isSlow(closing!)]).toEqual([true, false]);
});

test('a run that turns back or is lost from sight is not timed, and a device that returns is no cycle', () => {
  const { meter, move } = startMeter();
  for (const position of ['unknown', 'closed']) move(position, 500);
  expect(meter.report.cycles).toBe(0);
  for (const position of ['opening', 'unknown', 'opening', 'open'])
    move(position, 500);
  for (const position of ['closing', 'opening', 'closing', 'closed'])
    move(position, 500);
  expect(meter.report).toEqual({ cycles: 1 });
});

test('a barrier that does not report both ends has cycles and no times', () => {
  const { meter, cycle } = startMeter(undefined, { inputs: {} });
  cycle(3000);
  expect(meter.report).toEqual({ cycles: 1 });
});

test('the figures outlast a restart, and a new travelSeconds starts the timing afresh', () => {
  const store = memoryStore();
  startMeter(store).cycle(3000);
  expect(startMeter(store).meter.report).toMatchObject({
    cycles: 1,
    opening: { lastMs: 3000 },
  });
  expect(startMeter(store, { travelMs: 9000 }).meter.report).toEqual({
    cycles: 1,
  });
});
