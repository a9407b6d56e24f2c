import { v7 } from 'uuid';
import { fromHub, type HubPolicy } from '../../../domain/hubMessages';
import {
  SimulatedHub,
  type Listener,
  type SimulatedSetup,
  type Store,
} from '../../../hub';
import { FakeClock } from '../../support/fakeClock';

const USUAL: HubPolicy = {
  lock: 'none',
  holdOpenUntil: null,
  holdSeconds: 20,
  convoy: false,
  convoyUntil: null,
  exit: 'free',
  escapeRoute: false,
  outputs: {},
};

const settle = () => new Promise(setImmediate);

/** The real hub with one simulated barrier, and a backend played by the test, so that it can misbehave. */
export async function rig(
  setup: SimulatedSetup = {},
  first: Partial<HubPolicy> = {},
  store?: Store,
  { reachable = true } = {},
) {
  const clock = new FakeClock();
  const heard: any[] = [];
  const writes: string[] = [];
  const logs: string[] = [];
  const backend = {
    reachable,
    dateOffMs: 0,
    stores: true,
    stalled: false,
    dials: 0,
    policy: { ...USUAL, ...first } as HubPolicy | null,
  };
  const held: string[] = [];
  let line: Listener | null = null;

  const iso = (ms = 0) =>
    new Date(clock.now() + backend.dateOffMs + ms).toISOString();
  const policyMessage = () => ({
    type: 'policy',
    channel: 'gate',
    policy: backend.policy,
  });
  function deliver(...messages: unknown[]) {
    if (backend.stalled) held.push(JSON.stringify(messages));
    else line?.received(JSON.stringify(messages));
  }
  function answer(message: any) {
    fromHub.parse(message);
    heard.push(message);
    if (message.type === 'hello')
      deliver({ type: 'welcome', now: iso() }, policyMessage());
    if (message.type === 'ping') deliver({ type: 'pong', now: iso() });
    if (
      backend.stores &&
      (message.type === 'event' || message.type === 'ack')
    ) {
      deliver({ type: 'stored', id: message.id, channel: 'gate' });
    }
  }

  const hub = new SimulatedHub({
    clock,
    store,
    channels: { gate: setup },
    log: { info: text => logs.push(text), warn: text => logs.push(text) },
    dial(listener) {
      backend.dials += 1;
      line = backend.reachable ? listener : null;
      queueMicrotask(() =>
        backend.reachable ? listener.opened() : listener.closed('unreachable'),
      );
      return {
        send: frame =>
          queueMicrotask(
            () => line === listener && JSON.parse(frame).forEach(answer),
          ),
        close: () => line === listener && (line = null),
      };
    },
  });
  const gate = hub.barrier('gate');
  gate.onWrite = (relay, action) => writes.push(`${relay} ${action}`);
  await settle();

  const of = (type: string) => heard.filter(message => message.type === type);
  async function send(...messages: unknown[]) {
    deliver(...messages);
    await settle();
  }
  async function wait(ms: number) {
    await settle();
    await clock.advance(ms);
  }
  const order = (action: string, extra = {}) => ({
    type: 'command',
    id: v7(),
    channel: 'gate',
    action,
    expiresAt: iso(8000),
    ...extra,
  });
  await wait(3000);

  return {
    clock,
    hub,
    gate,
    backend,
    logs,
    writes,
    iso,
    of,
    send,
    wait,
    order,
    pulses: () =>
      writes
        .filter(write => write.endsWith('pulse'))
        .map(write => write.split(' ')[0]),
    status: () => of('status').at(-1),
    events: () =>
      of('event')
        .filter(({ kind }) => kind !== 'outcome')
        .map(event =>
          event.kind === 'movement'
            ? `${event.result} ${event.reasonCode}`
            : event.kind,
        ),
    outcomes: () => of('event').flatMap(({ outcome }) => outcome ?? []),
    /** `done`, the reason for a refusal, or undefined with no acknowledgement yet. */
    async command(action: string, extra = {}) {
      const command = order(action, extra);
      await send(command);
      const ack = of('ack').find(({ id }) => id === command.id);
      return ack && (ack.ok ? 'done' : ack.reason);
    },
    async policy(change: Partial<HubPolicy> | null) {
      backend.policy = change && { ...USUAL, ...backend.policy, ...change };
      await send(policyMessage());
    },
    async read(method = 'rfid', value = '040BA906') {
      hub.present('gate', { method: method as 'rfid', direction: 'in', value });
      await settle();
      const id = of('read').at(-1)?.id;
      return (granted: boolean) =>
        send({
          type: 'decision',
          id,
          channel: 'gate',
          granted,
          reasonCode: 'valid_permission',
        });
    },
    async cutLink() {
      backend.reachable = false;
      line?.closed('cut');
      await settle();
    },
    /** Hands over at once all that a stalled link held back. */
    async unstall() {
      backend.stalled = false;
      for (const frame of held.splice(0)) line?.received(frame);
      await settle();
    },
  };
}
