import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BACKEND_DECIDES_WITHIN_MS } from '../../domain/hubMessages';
import { wasDecidedOffline } from '../../domain/movement';
import type { SimulatedSetup } from '../../hub';
import { startWiredSite } from '../support/wiredSite';

type Site = Awaited<ReturnType<typeof startWiredSite>> & {
  powerCuts: number[];
  heldUntil: number;
  /** When the power came back during an operator's hold. A door that fell shut is then released again. */
  holdsResumed: number[];
};

/** The hub waits this long at most for an earlier pulse to end before it opens. */
const SLACK_MS = 700;
/** A gate with a step contact must finish closing before it can be opened again. */
const LATEST_START_MS = 2100;
/** By then a grant's outcome is known. A hub that loses power sooner never learns it. */
const OUTCOME_WITHIN_MS = 30_000;
const seen: Record<string, number> = {};

/** The clock stands still until the hub has the backend's message, and then runs while the hub acts on it. */
async function onceDelivered(
  site: Site,
  type: string,
  ask: () => Promise<boolean>,
) {
  let delivered = false;
  site.link.onDelivered = message => void (delivered ||= message.type === type);
  if (await ask()) await site.soon(() => delivered).toBe(true);
  await site.wait(SLACK_MS);
}

/** A refusal is an answer too: the model cares only for what the hardware then does. */
async function isAccepted(site: Site, input: object) {
  const { status } = await site.operator.post('/commands', {
    barrierId: site.barrierId,
    confirmName: 'North gate',
    ...input,
  });
  expect([202, 409]).toContain(status);
  return status === 202;
}

function send(site: Site, input: object) {
  return onceDelivered(site, 'command', () => isAccepted(site, input));
}

function present(site: Site, value: string) {
  return onceDelivered(site, 'decision', async () => {
    void site.hub.present('gate', { method: 'rfid', direction: 'in', value });
    return site.hub.connected;
  });
}

async function press(site: Site, input: 'setExit' | 'setKeySwitch') {
  site.gate[input](true);
  await site.wait(200);
  site.gate[input](false);
}

/** The backend hears of the read only later, and the hub decides after a second. */
function presentUnheard(site: Site) {
  site.link.stalled = true;
  void site.hub.present('gate', {
    method: 'rfid',
    direction: 'in',
    value: 'AA11',
  });
}

function openUnheard(site: Site) {
  site.link.stalled = true;
  return isAccepted(site, { action: 'open' });
}

async function powerCut(site: Site) {
  const { clock } = site.backend;
  site.powerCuts.push(clock.now());
  await site.hub.powerCut();
  site.link.stalled = false;
  await site.wait(2000);
  if (clock.now() < site.heldUntil) site.holdsResumed.push(clock.now());
  site.hub.start();
  await site.wait(1000);
}

const STEPS: Record<string, (site: Site) => unknown> = {
  tag: site => present(site, 'AA11'),
  stranger: site => present(site, 'BB22'),
  open: site => send(site, { action: 'open' }),
  async hold(site) {
    site.heldUntil = site.backend.clock.now() + 10_000;
    await send(site, { action: 'open', durationSeconds: 10 });
  },
  close: site => send(site, { action: 'close' }),
  exit: site => press(site, 'setExit'),
  key: site => press(site, 'setKeySwitch'),
  drive: site => site.gate.position === 'open' && site.gate.driveThrough(),
  async locked(site) {
    await send(site, { action: 'emergency_lock' });
    await site.wait(6000);
    await STEPS.force!(site);
    await send(site, { action: 'emergency_passage', note: 'ambulance' });
    await site.wait(1500);
    await send(site, { action: 'emergency_release' });
  },
  async fire(site) {
    site.gate.setFire(true);
    await site.wait(3000);
    site.gate.setFire(false);
  },
  async force(site) {
    // While a grant stands, no sensor can tell its opening from a break-in.
    await site.wait(16_000);
    site.gate.forceOpen();
    await site.wait(3000);
    site.gate.forceOpen(false);
    await site.wait(3000);
  },
  async jammed(site) {
    await site.wait(16_000);
    const relay = Object.keys(site.gate.relays())[0]!;
    site.gate.jam(relay);
    await present(site, 'AA11');
    await site.wait(16_000);
    site.gate.jam(relay, false);
  },
  async outage(site) {
    site.link.down = true;
    site.link.cut();
    await site.wait(1000);
    await present(site, 'AA11');
    await site.wait(1500);
    await press(site, 'setExit');
    await site.wait(1500);
    await STEPS.force!(site);
    site.link.down = false;
    await site.wait(6000);
  },
  async stalledRead(site) {
    presentUnheard(site);
    await site.wait(3500);
    site.link.stalled = false;
    await site.wait(0);
  },
  lateOpen: site =>
    onceDelivered(site, 'command', async () => {
      const isSent = await openUnheard(site);
      await site.wait(3000);
      site.link.stalled = false;
      return isSent;
    }),
  async expiredOpen(site) {
    await openUnheard(site);
    await site.wait(11_000);
    site.link.stalled = false;
    await site.wait(6000);
  },
  powerCut,
  async powerCutInRead(site) {
    presentUnheard(site);
    await site.wait(500);
    await powerCut(site);
  },
  async powerCutAfterOwnGrant(site) {
    presentUnheard(site);
    await site.wait(3500);
    await powerCut(site);
  },
  async restartBackend(site) {
    site.link.cut();
    await site.backend.restart();
    await site.wait(1000);
  },
};

const script = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(STEPS)),
    fc.constantFrom(1500, 1500, 4000, 12_000),
  ),
  { minLength: 20, maxLength: 25 },
);

async function play(
  type: string,
  hardware: SimulatedSetup,
  steps: [string, number][],
) {
  const site: Site = {
    ...(await startWiredSite(
      { type, holdSeconds: 5 },
      { travelMs: 1000, ...hardware },
    )),
    powerCuts: [],
    heldUntil: 0,
    holdsResumed: [],
  };
  const { clock } = site.backend;
  const spans: { from: number; to: number; forced: boolean }[] = [];
  site.gate.wiring.inputs.closed!.watch(closed => {
    if (closed) spans.at(-1)!.to = clock.now();
    else
      spans.push({
        from: clock.now(),
        to: Infinity,
        forced: site.gate.snapshot().forced,
      });
  });
  try {
    await site.permit('rfid', 'AA11');
    await site.wait(1000);
    await site
      .soon(() => site.backend.services.controllers.list()[0]!.copy?.upToDate)
      .toBe(true);
    for (const [name, pause] of steps) {
      await STEPS[name]!(site);
      await site.wait(pause);
    }
    await site.wait(40_000);

    const rows = (await site.movements()).map((row: any) => ({
      ...row,
      at: Date.parse(row.at),
      startsBy:
        Date.parse(row.at) +
        LATEST_START_MS +
        (wasDecidedOffline(row) ? BACKEND_DECIDES_WITHIN_MS : 0),
    }));
    const claims = rows.filter((row: any) => row.result !== 'denied');
    for (const { from, forced } of spans) {
      if (!forced && site.holdsResumed.includes(from)) continue;
      const causes = claims.filter(
        (row: any) => row.at <= from && from <= row.startsBy,
      );
      const record = rows
        .map((row: any) => `${row.at - from} ms: ${row.reasonCode}`)
        .join('\n');
      expect(
        causes.map((row: any) => row.reasonCode === 'forced_open'),
        record,
      ).toEqual([forced]);
    }
    for (const row of rows) {
      const wasOpen = spans.some(
        ({ from, to }) => from <= row.startsBy && to > row.at,
      );
      if (claims.includes(row)) expect([row, wasOpen]).toEqual([row, true]);
      const wasCutShort = site.powerCuts.some(
        at => row.at <= at && at <= row.at + OUTCOME_WITHIN_MS,
      );
      if (row.result === 'granted' && !wasCutShort)
        expect([row, row.outcome]).not.toEqual([row, null]);
      if (row.outcome === 'did_not_open')
        expect([row, wasOpen]).toEqual([row, false]);
      const kind = row.outcome ?? row.reasonCode;
      seen[kind] = (seen[kind] ?? 0) + 1;
    }
  } finally {
    await site.stop();
  }
}

test('every opening of the hardware has exactly one explanation, and no record claims one that did not happen', async () => {
  for (const [type, hardware] of [
    ['barrier', {}],
    ['gate', { drive: 'step' }],
    ['door', {}],
  ] as const) {
    await fc.assert(
      fc.asyncProperty(script, steps => play(type, hardware, steps)),
      {
        seed: Number(process.env.SEED ?? 4),
        numRuns: Number(process.env.RUNS ?? 3),
        endOnFailure: true,
      },
    );
  }
  for (const kind of [
    'passed',
    'nobody_passed',
    'opened',
    'did_not_open',
    'forced_open',
    'controller_offline',
  ])
    expect(seen[kind], kind).toBeGreaterThan(0);
}, 600_000);
