import { alertFor } from '../../domain/alert';
import { barrierFor } from '../../domain/barrier';
import type { LiveMessage } from '../../domain/liveMessages';
import { movementFor } from '../../domain/movement';
import { can, type Role } from '../../domain/roles';

export interface Listener {
  role: Role;
  send(frame: Buffer): void;
}

/**
 * The one way out for changes. Within a tick a newer message replaces an older one about the same
 * thing, and the tick's frame is serialised once for each role, however many clients there are.
 */
export class Feed {
  readonly listeners = new Set<Listener>();
  private waiting = new Map<string, () => LiveMessage>();

  publish(message: LiveMessage): void {
    this.publishLatest(subjectOf(message), () => message);
  }

  /** For a message that is costly to build and changes many times a tick. */
  publishLatest(subject: string, build: () => LiveMessage): void {
    if (this.listeners.size === 0) return;
    if (this.waiting.size === 0) setImmediate(() => this.flush());
    this.waiting.set(subject, build);
  }

  private flush(): void {
    const messages = Array.from(this.waiting.values(), build => build());
    this.waiting = new Map();
    const frames = new Map<Role, Buffer | null>();
    for (const listener of this.listeners) {
      if (!frames.has(listener.role))
        frames.set(listener.role, frameFor(listener.role, messages));
      const frame = frames.get(listener.role);
      if (frame) listener.send(frame);
    }
  }
}

export function frameFor(
  role: Role,
  messages: readonly LiveMessage[],
): Buffer | null {
  const visible = messages.flatMap(message => seenBy(role, message) ?? []);
  return visible.length > 0
    ? Buffer.from(JSON.stringify(visible.length > 1 ? visible : visible[0]))
    : null;
}

function seenBy(role: Role, message: LiveMessage): LiveMessage | null {
  const readsHistory = can(role, 'readHistory');
  switch (message.type) {
    case 'snapshot':
      return {
        ...message,
        barriers: message.barriers.map(barrier => barrierFor(role, barrier)),
        emergencies: readsHistory ? message.emergencies : [],
      };
    case 'barrier':
      return { ...message, barrier: barrierFor(role, message.barrier) };
    case 'movement':
      return readsHistory
        ? { ...message, movement: movementFor(role, message.movement) }
        : null;
    case 'alert':
      return can(role, 'handleAlerts')
        ? { ...message, alert: alertFor(role, message.alert) }
        : null;
    case 'command':
    case 'emergency':
      return readsHistory ? message : null;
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
    case 'reading':
      return `${message.reading.kind} ${message.reading.barrierId}`;
    case 'changed':
      return message.subject;
    case 'snapshot':
    case 'ping':
      return message.type;
  }
}
