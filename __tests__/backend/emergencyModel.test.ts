import fc from 'fast-check';
import { expect, test } from 'vitest';
import { principalOf } from '../../backend/principal';
import { Refusal } from '../../backend/refusal';
import { SimulatedHub } from '../../hub';
import { startTestBackend } from '../support/backend';
import { FakeClock } from '../support/fakeClock';
import { MemoryLink } from '../support/memoryLink';

const HOLD_SECONDS = 5;
const TYPES = { boom: 'barrier', door: 'door', gate: 'gate' } as const;
type Channel = keyof typeof TYPES;
type Target = Channel | 'group' | 'site';
const CHANNELS = Object.keys(TYPES) as Channel[];

const channel = fc.constantFrom(...CHANNELS);
const target = fc.constantFrom<Target>(...CHANNELS, 'group', 'site');
const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ do: fc.constant('lock'), target }) },
  {
    weight: 3,
    arbitrary: fc.record({ do: fc.constant('release'), pick: fc.nat() }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      do: fc.constant('command'),
      target,
      action: fc.constantFrom(
        'open',
        'hold',
        'close',
        'lock',
        'unlock',
        'convoy_on',
      ),
    }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      do: fc.constantFrom(
        'tag',
        'tag',
        'exit',
        'key',
        'passage',
        'join',
        'leave',
        'schedule',
      ),
      channel,
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      do: fc.constantFrom('loop', 'loop', 'fire', 'force'),
      channel,
      on: fc.boolean(),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      do: fc.constantFrom('stall', 'stall', 'down', 'cut', 'powerCut'),
      channel,
      on: fc.boolean(),
    }),
  },
  { weight: 1, arbitrary: fc.record({ do: fc.constant('restart') }) },
  {
    weight: 1,
    arbitrary: fc.record({
      do: fc.constant('setDate'),
      by: fc.constantFrom(-3_600_000, -20_000, 20_000, 3_600_000),
    }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      do: fc.constant('wait'),
      ms: fc.constantFrom(100, 1000, 3000, 16_000),
    }),
  },
);
/** Without a settle, the next step races this one's messages. */
const script = fc.array(fc.tuple(step, fc.boolean()), {
  minLength: 30,
  maxLength: 50,
});

const seen = {
  secured: 0,
  securedOnStalledLink: 0,
  unsecured: 0,
  excusedOpenings: 0,
  denials: 0,
  grants: 0,
};

async function play(steps: [any, boolean][]) {
  const clock = new FakeClock();
  const backend = await startTestBackend({ clock });
  const { admin, operator } = backend;
  const violations: string[] = [];

  // The model: which targets are locked, and who is in the group.
  const locks = new Set<Target>();
  const group = new Set<Channel>(['boom']);
  const covered = (name: Channel) =>
    locks.has(name) ||
    locks.has('site') ||
    (locks.has('group') && group.has(name));

  const parts = {} as Record<Channel, Awaited<ReturnType<typeof install>>>;
  async function install(name: Channel) {
    const controller = await admin.ok.post('/controllers', { name });
    const { id } = await admin.ok.post('/barriers', {
      controllerId: controller.id,
      channel: name,
      name,
      type: TYPES[name],
      lat: 53,
      lng: 10,
      holdSeconds: HOLD_SECONDS,
    });
    const link = new MemoryLink(backend, controller.id);
    const hub = new SimulatedHub({
      clock,
      dial: link.dial,
      channels: { [name]: { type: TYPES[name], travelMs: 1000 } },
    });
    const part = {
      id,
      link,
      hub,
      steel: hub.barrier(name),
      toldToLock: false,
      excusedUntil: -1,
      fire: false,
      stalledAt: 0,
    };
    link.onSent = message => {
      const opens =
        message.granted ||
        ['open', 'convoy_on'].includes(message.action) ||
        (message.policy && message.policy.lock !== 'emergency');
      if (opens && covered(name))
        violations.push(
          `the backend sent ${JSON.stringify(message)} under a lock`,
        );
      if (message.type === 'decision')
        seen[message.granted ? 'grants' : 'denials'] += 1;
    };
    link.onDelivered = message => {
      if (message.type === 'policy')
        part.toldToLock = message.policy.lock === 'emergency';
      if (message.action === 'emergency_passage')
        part.excusedUntil = clock.monotonic() + 1000;
    };
    part.steel.onWrite = (relay, write) => {
      if (
        !part.toldToLock ||
        write === 'off' ||
        !['open', 'hold'].includes(relay)
      )
        return;
      if (part.fire || clock.monotonic() <= part.excusedUntil)
        seen.excusedOpenings += 1;
      else violations.push(`${name} was driven open under a lock`);
    };
    return part;
  }
  for (const name of CHANNELS) parts[name] = await install(name);
  const all = Object.values(parts);
  const memberIds = (names: Iterable<Channel>) =>
    [...names].map(name => parts[name].id);
  const groupId = (
    await admin.ok.post('/groups', {
      name: 'group',
      barrierIds: memberIds(group),
    })
  ).id;
  const openDay = await admin.ok.post('/schedules', {
    name: 'Open',
    timezone: 'UTC',
    windows: [],
    exceptions: [{ date: '2027-01-06', mode: 'permanently_open' }],
  });
  await admin.ok.post('/permissions', {
    holderName: 'Badge',
    holderKind: 'person',
    credentials: [{ method: 'rfid', value: 'AA11' }],
    targets: memberIds(CHANNELS),
    validFrom: '2027-01-01T00:00:00Z',
    weeklyWindows: [],
  });

  async function settle() {
    do await new Promise(setImmediate);
    while (all.map(part => part.link.pump()).includes(true));
  }

  async function send(name: Target, input: object) {
    const named =
      name === 'site'
        ? { site: true }
        : name === 'group'
          ? { groupId }
          : { barrierId: parts[name].id };
    const confirmName = name === 'site' ? 'Test site' : name;
    try {
      return await backend.services.commands.send(
        { ...named, confirmName, ...input } as any,
        principalOf(operator),
      );
    } catch (error) {
      if (!(error instanceof Refusal) || error.status !== 409) throw error;
    }
  }

  async function take(next: any) {
    const name: Channel = next.channel;
    const part = parts[name];
    switch (next.do) {
      case 'lock':
        return (
          (await send(next.target, { action: 'emergency_lock' })) &&
          locks.add(next.target)
        );
      case 'release': {
        const standing = [...locks][next.pick % locks.size];
        return (
          locks.delete(standing) &&
          expect(
            await send(standing, { action: 'emergency_release' }),
          ).toBeDefined()
        );
      }
      case 'command':
        return send(
          next.target,
          next.action === 'hold'
            ? { action: 'open', durationSeconds: 600 }
            : { action: next.action },
        );
      case 'passage':
        return send(name, { action: 'emergency_passage', note: 'ambulance' });
      case 'tag':
        return void part.hub.present(name, {
          method: 'rfid',
          direction: 'in',
          value: 'AA11',
        });
      case 'exit':
      case 'key': {
        if (next.do === 'exit' && name === 'door')
          part.excusedUntil = clock.monotonic() + 1000;
        const press = (on: boolean) =>
          next.do === 'exit'
            ? part.steel.setExit(on)
            : part.steel.setKeySwitch(on);
        press(true);
        await clock.advance(200, settle);
        return press(false);
      }
      case 'join':
      case 'leave': {
        const wanted =
          next.do === 'join'
            ? [...group, name]
            : [...group].filter(member => member !== name);
        const { status } = await admin.put(`/groups/${groupId}`, {
          barrierIds: memberIds(wanted),
        });
        expect(status).toBe(
          next.do === 'leave' && group.has(name) && locks.has('group')
            ? 409
            : 200,
        );
        return (
          status === 200 &&
          (next.do === 'join' ? group.add(name) : group.delete(name))
        );
      }
      case 'schedule':
        return admin.ok.put(`/barriers/${part.id}`, { scheduleId: openDay.id });
      case 'loop':
        return part.steel.setLoop(next.on);
      case 'fire':
        part.fire = next.on;
        return part.steel.setFire(next.on);
      case 'force':
        return (
          part.steel.snapshot().forced !== next.on &&
          part.steel.forceOpen(next.on)
        );
      case 'stall':
        if (!part.link.stalled) part.stalledAt = clock.monotonic();
        return (part.link.stalled = next.on);
      case 'down':
        part.link.down = next.on;
        return next.on && part.link.cut();
      case 'cut':
        return part.link.cut();
      case 'powerCut':
        await part.hub.powerCut();
        return part.hub.start();
      case 'restart':
        all.forEach(each => each.link.cut());
        return backend.restart();
      case 'setDate':
        return clock.setDate(clock.now() + next.by);
      case 'wait':
        return clock.advance(next.ms, settle);
    }
  }

  function checkClaims() {
    for (const name of CHANNELS) {
      const { id, link, hub, steel, toldToLock, fire, stalledAt } = parts[name];
      const { lock, emergency } = backend.services.states.get(id)!;
      if ((lock === 'emergency') !== covered(name))
        violations.push(`${name} shows the lock as ${lock}`);
      if (emergency) seen[emergency.secured ? 'secured' : 'unsecured'] += 1;
      if (!emergency?.secured) continue;
      if (link.stalled) seen.securedOnStalledLink += 1;
      // A stalled link can hide a change, but for 15 s at most.
      const justified =
        toldToLock &&
        (link.stalled
          ? clock.monotonic() - stalledAt <= 15_250
          : hub.connected && steel.position === 'closed' && !fire);
      if (!justified)
        violations.push(`${name} is called secured while ${steel.position}`);
    }
  }

  try {
    await clock.advance(1000, settle);
    for (const [next, settles] of steps) {
      await take(next);
      if (!settles) continue;
      await settle();
      // Long enough for a hub to debounce an input and report it.
      await clock.advance(250, settle);
      checkClaims();
    }

    for (const name of CHANNELS) {
      for (const trouble of ['stall', 'down', 'loop', 'fire', 'force'])
        await take({ do: trouble, channel: name, on: false });
    }
    await clock.advance(45_000, settle);
    checkClaims();
    for (const name of CHANNELS.filter(covered)) {
      const { emergency } = backend.services.states.get(parts[name].id)!;
      if (!emergency?.secured)
        violations.push(
          `${name} stays unsecured once all is well: ${emergency?.why}`,
        );
    }
    expect(violations).toEqual([]);
  } finally {
    for (const { hub } of all) await hub.stop();
    await backend.stop();
  }
}

test('whatever happens, a covered barrier opens only for escape, fire or a passage, and "secured" is true', async () => {
  await fc.assert(fc.asyncProperty(script, play), {
    seed: Number(process.env.SEED ?? 4),
    numRuns: Number(process.env.RUNS ?? 15),
  });
  expect(Object.entries(seen).filter(([, count]) => count === 0)).toEqual([]);
}, 600_000);
