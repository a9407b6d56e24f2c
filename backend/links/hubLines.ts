import type { HubPolicy, ToHub } from '../../domain/hubMessages';
import { toIso } from '../../domain/time';
import type { ActiveLocks } from '../services/emergency/activeLocks';
import type { BarrierStates } from '../services/barriers/barrierStates';
import type { Connections } from '../services/barriers/connections';
import type { Copies } from '../services/copies/copies';
import type { Layout } from '../services/setup/layout';

interface Deps {
  layout: Layout;
  states: BarrierStates;
  connections: Connections;
  copies: Copies;
  activeLocks: ActiveLocks;
}

/** The part of a WebSocket that a hub's line needs. */
export interface HubSocket {
  readonly bufferedAmount: number;
  send(text: string): void;
  terminate(): void;
  pause(): void;
  resume(): void;
}

const MAX_UNSENT_BYTES = 4 * 1024 * 1024;

/** The outgoing side of one hub's connection: one frame a tick. */
export class HubLine {
  /** Until its hello, a hub gets answers only. */
  greeted = false;
  /** Its hello asked for the copy. */
  worksAlone = false;
  private messages: ToHub[] = [];
  private policiesOwed = new Set<string>();
  /** The channels whose hub is known to enforce no lock beyond those on record. */
  readonly mayUnlock = new Set<string>();
  private flushing = false;

  constructor(
    readonly socket: HubSocket,
    private readonly policyOf: (channel: string) => HubPolicy | null,
  ) {}

  send(message: ToHub): void {
    this.messages.push(message);
    this.flushSoon();
  }

  sendPolicy(channel: string): void {
    if (!this.greeted) return;
    this.policiesOwed.add(channel);
    this.flushSoon();
  }

  /** Goes out at once: the hub needs the time before it can read a policy. */
  welcome(clock: { now: string; timezone: string }): void {
    this.greeted = true;
    this.socket.send(
      JSON.stringify({ type: 'welcome', ...clock } satisfies ToHub),
    );
  }

  private flushSoon(): void {
    if (this.flushing) return;
    this.flushing = true;
    queueMicrotask(() => this.flush());
  }

  /** Policies lead the frame, so a lock reaches the hub before any grant or command of the same tick. */
  private flush(): void {
    const policies = [...this.policiesOwed].flatMap((channel): ToHub[] => {
      const policy = this.policyOf(channel);
      const unlocks = !policy || policy.lock === 'none';
      return unlocks && !this.mayUnlock.has(channel)
        ? []
        : [{ type: 'policy', channel, policy }];
    });
    const frame = [...policies, ...this.messages];
    this.policiesOwed = new Set();
    this.messages = [];
    this.flushing = false;
    if (frame.length === 0) return;
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(frame.length > 1 ? frame : frame[0]));
  }
}

/** The present connection of each controller. Nothing waits here for a hub that is away. */
export class HubLines {
  private readonly lines = new Map<string, HubLine>();

  constructor(private readonly deps: Deps) {
    deps.states.on('policy', (controllerId, channel) =>
      this.lines.get(controllerId)?.sendPolicy(channel),
    );
    // A member that another lock keeps shut must learn which one that is.
    deps.activeLocks.on('change', lock => {
      if (lock.releasedAt !== null)
        for (const member of deps.states.membersOf(lock))
          if (member.lock === 'emergency') deps.states.resendPolicy(member);
    });
  }

  /** A second connection with the same key replaces the first. */
  open(controllerId: string, socket: HubSocket): HubLine {
    this.cut(controllerId);
    const line: HubLine = new HubLine(socket, channel => {
      const barrierId = this.deps.layout.barrierIdAt(controllerId, channel);
      if (!barrierId) return null;
      const policy = this.deps.states.policy(barrierId);
      const lock = this.deps.activeLocks.over(barrierId).at(-1);
      if (!policy || !lock || !line.worksAlone) return policy;
      const lockOrigin = {
        target: { barrierId: lock.barrierId, groupId: lock.groupId },
        since: toIso(lock.startedAt),
        drill: lock.drill === 1,
      };
      return { ...policy, lockOrigin };
    });
    this.lines.set(controllerId, line);
    return line;
  }

  /** On a new connection, a policy with no lock is held back until `allowUnlock`. */
  isHoldingBack(controllerId: string, channel: string): boolean {
    return this.lines.get(controllerId)?.mayUnlock.has(channel) === false;
  }

  allowUnlock(controllerId: string, channel: string): void {
    const line = this.lines.get(controllerId);
    line?.mayUnlock.add(channel);
    line?.sendPolicy(channel);
  }

  isCurrent(controllerId: string, line: HubLine): boolean {
    return this.lines.get(controllerId) === line;
  }

  send(controllerId: string, message: ToHub): void {
    const line = this.lines.get(controllerId);
    if (line?.greeted) line.send(message);
  }

  stop(): void {
    for (const controllerId of this.lines.keys()) this.cut(controllerId);
  }

  cut(controllerId: string): void {
    const line = this.lines.get(controllerId);
    if (!line) return;
    this.lines.delete(controllerId);
    line.socket.terminate();
    this.deps.copies.disconnected(controllerId);
    const known = this.deps.connections.get(controllerId);
    if (!known) return;
    known.connection.disconnect();
    this.deps.connections.checkLink(known);
  }
}
