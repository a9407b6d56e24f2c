import { alertFor } from '../../domain/alert';
import { barrierFor } from '../../domain/barrier';
import type { LiveMessage } from '../../domain/liveMessages';
import { movementFor } from '../../domain/movement';
import { can, type Caller } from '../../domain/roles';

/** A console reads a frame in one go, and can do nothing else meanwhile. */
const BARRIERS_PER_FRAME = 100;

export interface Listener {
  caller: Caller;
  send(frame: Buffer): void;
}

/**
 * The one way out for changes: a frame a tick, serialised once for each role. A newer message replaces
 * an unsent one about the same thing, so most barriers of a large lock go out once, already secured.
 */
export class Feed {
  readonly listeners = new Set<Listener>();
  private waiting = new Map<string, () => LiveMessage>();
  private flushing = false;

  publish(message: LiveMessage): void {
    this.publishLatest(subjectOf(message), () => message);
  }

  /** For a message that is costly to build and changes many times a tick. */
  publishLatest(subject: string, build: () => LiveMessage): void {
    // What waits would be older than the next listener's snapshot.
    if (this.listeners.size === 0) return this.waiting.clear();
    this.waiting.set(subject, build);
    this.flushSoon();
  }

  private flushSoon(): void {
    if (this.flushing) return;
    this.flushing = true;
    setImmediate(() => this.flush());
  }

  private flush(): void {
    const due = this.waiting;
    // A new map, as V8 holds on to what is deleted from an old one until its next full collection.
    this.waiting = new Map();
    const messages: LiveMessage[] = [];
    let barriers = 0;
    due.forEach((build, subject) => {
      const message = barriers > BARRIERS_PER_FRAME ? null : build();
      if (message?.type === 'barrier') barriers += 1;
      if (message && barriers <= BARRIERS_PER_FRAME) messages.push(message);
      else this.waiting.set(subject, build);
    });
    this.flushing = false;
    if (this.waiting.size > 0) this.flushSoon();

    const frames = new Map<string, Buffer | null>();
    for (const listener of this.listeners) {
      const audience = listener.caller.abilities.join();
      if (!frames.has(audience))
        frames.set(audience, frameFor(listener.caller, messages));
      const frame = frames.get(audience);
      if (frame) listener.send(frame);
    }
  }
}

export function frameFor(
  caller: Caller,
  messages: readonly LiveMessage[],
): Buffer | null {
  const visible = messages
    .map(message => seenBy(caller, message))
    .filter(message => message !== null);
  return visible.length > 0
    ? Buffer.from(JSON.stringify(visible.length > 1 ? visible : visible[0]))
    : null;
}

function seenBy(caller: Caller, message: LiveMessage): LiveMessage | null {
  const readsHistory = can(caller, 'readHistory');
  switch (message.type) {
    case 'snapshot':
      return {
        ...message,
        barriers: message.barriers.map(barrier => barrierFor(caller, barrier)),
        emergencies: readsHistory ? message.emergencies : [],
      };
    case 'barrier':
      return { ...message, barrier: barrierFor(caller, message.barrier) };
    case 'movement':
      return readsHistory
        ? { ...message, movement: movementFor(caller, message.movement) }
        : null;
    case 'alert':
      return can(caller, 'handleAlerts')
        ? { ...message, alert: alertFor(caller, message.alert) }
        : null;
    case 'command':
    case 'emergency':
      return readsHistory ? message : null;
    case 'roll_call':
      return can(caller, 'accountForPeople') ? message : null;
    case 'ping':
    case 'barrier_removed':
    case 'reading':
    case 'changed':
      return message;
  }
}

function subjectOf(message: LiveMessage): string {
  switch (message.type) {
    case 'barrier':
      return message.barrier.id;
    case 'barrier_removed':
      return message.id;
    case 'command':
      return `command ${message.command.id}`;
    case 'movement':
      return `movement ${message.movement.id}`;
    case 'alert':
      return `alert ${message.alert.id}`;
    case 'emergency':
      return `emergency ${message.emergency.id}`;
    case 'roll_call':
      return `roll call ${message.id} ${message.entries[0]?.revision}`;
    case 'reading':
      return `${message.reading.kind} ${message.reading.barrierId}`;
    case 'changed':
      return message.subject;
    case 'snapshot':
    case 'ping':
      return message.type;
  }
}
